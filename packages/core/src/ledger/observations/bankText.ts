import { DAY_MS, getLocalDate, MINUTE_MS, type Instant } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import type { Capture, Draft, ParsedAlert, Wallet } from '@safi/core/records';

export type TextWallet = Pick<Wallet, 'type' | 'currency' | 'cardKind'>;

/** What one capture, a text or a statement row, states about its wallet. Amounts are in the wallet's currency. */
export interface BankText<Value extends Draft<Capture> = Draft<Capture>> {
  capture: Value;
  occurredAt: Instant;
  /** The bounds of its true time. Balances may reorder two texts whose bounds overlap. */
  earliestAt: Instant;
  latestAt: Instant;
  /** Signed, fee included. 0 for a notice, and undefined for a foreign amount with no billed one. */
  changeMinor: number | undefined;
  /** The balance or available credit after the change, as printed. */
  statedMinor: number | undefined;
}

const MAX_DELIVERY_DELAY_MS = 5 * MINUTE_MS;
const CLOCK_TIME = /\p{Nd}:\p{Nd}{2}/u;

function getStatedAt({ parsed, notice }: Draft<Capture>): Instant | undefined {
  return (parsed ?? notice)?.occurredAt;
}

export function hasClockTime(capture: Draft<Capture>): boolean {
  return getStatedAt(capture) !== undefined && CLOCK_TIME.test(capture.rawText);
}

/**
 * Returns `receivedAt` wherever it agrees with the stated minute or date. A truncated time could fall before an
 * observation although the payment came after it.
 */
export function getOccurredAt(capture: Draft<Capture>, timeZone: string): Instant {
  const { receivedAt } = capture;
  const statedAt = getStatedAt(capture);
  if (statedAt === undefined || receivedAt - statedAt < MAX_DELIVERY_DELAY_MS) return receivedAt;
  if (hasClockTime(capture)) return statedAt;
  return getLocalDate(statedAt, timeZone) === getLocalDate(receivedAt, timeZone) ? receivedAt : statedAt;
}

/** Returns the amount of `money` only when it is in the wallet's currency. */
export function getAmountIn(wallet: Pick<Wallet, 'currency'>, money: Money | undefined): number | undefined {
  return money?.currency === wallet.currency ? money.amountMinor : undefined;
}

function getStatedChange(parsed: ParsedAlert, wallet: TextWallet): number | undefined {
  const amountMinor = getAmountIn(wallet, parsed) ?? getAmountIn(wallet, parsed.billed);
  if (amountMinor === undefined) return undefined;
  // A repayment credits its card, however the bank words it.
  const isCredit = parsed.direction === 'credit' || (parsed.isCardRepayment && wallet.type === 'card');
  return (isCredit ? amountMinor : -amountMinor) - (getAmountIn(wallet, parsed.fee) ?? 0);
}

function getStatedBalance(capture: Draft<Capture>, wallet: TextWallet): number | undefined {
  const fields = capture.parsed ?? capture.notice;
  const isUndatedPaste = capture.channel === 'share' && fields?.occurredAt === undefined;
  if (!fields || isUndatedPaste || capture.notice?.kind === 'dueNotice') return undefined;
  const { balance, availableLimit, isCreditCard } = fields;
  if (wallet.type !== 'card') return isCreditCard ? undefined : getAmountIn(wallet, balance);
  // The "balance" of a card's statement is its total.
  if (capture.notice?.kind === 'cardStatement') return undefined;
  const isPrepaid = wallet.cardKind === 'prepaid' || capture.parsed?.isDebitCard;
  return getAmountIn(wallet, isPrepaid ? (balance ?? availableLimit) : (availableLimit ?? balance));
}

/** Reads `capture` as a text of `wallet`, whatever its `walletId` and `state`. */
export function readBankText<Value extends Draft<Capture>>(
  capture: Value,
  wallet: TextWallet,
  timeZone: string,
): BankText<Value> {
  const occurredAt = getOccurredAt(capture, timeZone);
  const clockAt = hasClockTime(capture) ? getStatedAt(capture) : undefined;
  return {
    capture,
    occurredAt,
    earliestAt: clockAt ?? occurredAt - DAY_MS,
    latestAt: clockAt === undefined ? occurredAt : clockAt + MINUTE_MS,
    changeMinor: capture.parsed ? getStatedChange(capture.parsed, wallet) : 0,
    statedMinor: getStatedBalance(capture, wallet),
  };
}
