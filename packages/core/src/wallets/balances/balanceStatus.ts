import type { Instant } from '@safi/core/calendar';
import {
  findAvailableCreditText,
  findObservation,
  getCreditLimit,
  getTextCreditLimit,
  getWalletBalance,
  isCreditWallet,
  listGaps,
  type Gap,
  type Observation,
} from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';

/** A credit card's limit and its unused part, in the card's currency. */
export interface CreditStatus {
  limitMinor?: number;
  availableMinor?: number;
  /** The debt as a share of the limit, from 0. */
  usedRatio?: number;
  /** The card's texts state available credit, and its limit is unknown or lower than that. */
  needsLimit: boolean;
  /** A large unexplained rise in available credit, with the limit that would explain it. */
  limitRise?: { gap: Gap; limitMinor: number };
}

export interface BalanceStatus {
  /** Undefined exactly when `observation` is. */
  balanceMinor?: number;
  /** The observation that the balance follows. */
  observation?: Observation;
  /** The balance is the bank's own figure, and no gap is open. */
  matchesBank: boolean;
  /** Newest first. */
  gaps: Gap[];
  /** Set for a credit card. */
  credit?: CreditStatus;
}

const MIN_LIMIT_RISE_RATIO = 0.1;

function getCreditStatus(
  data: AccountData,
  wallet: Wallet,
  balanceMinor: number | undefined,
  gaps: Gap[],
): CreditStatus {
  const text = findAvailableCreditText(data, wallet);
  const statedMinor = text?.statedMinor;
  const limitMinor = getCreditLimit(wallet) ?? (text && getTextCreditLimit(wallet, text));
  if (!limitMinor) return { availableMinor: statedMinor, needsLimit: statedMinor !== undefined };
  const gap =
    statedMinor === undefined
      ? undefined
      : gaps.find(({ amountMinor }) => amountMinor >= limitMinor * MIN_LIMIT_RISE_RATIO);
  const isLimitOutdated = statedMinor !== undefined && statedMinor > limitMinor + Math.max(0, balanceMinor ?? 0);
  return {
    limitMinor,
    availableMinor:
      balanceMinor === undefined || isLimitOutdated ? statedMinor : Math.max(0, limitMinor + balanceMinor),
    usedRatio: balanceMinor === undefined ? undefined : Math.max(0, -balanceMinor / limitMinor),
    needsLimit: !gap && isLimitOutdated,
    limitRise: gap && { gap, limitMinor: limitMinor + gap.amountMinor },
  };
}

/** Says what a wallet's balance rests on, and what is left to ask about it. An archived wallet has no gaps. */
export function getBalanceStatus(data: AccountData, wallet: Wallet, now: Instant): BalanceStatus {
  const observation = findObservation(data, wallet);
  const balanceMinor = getWalletBalance(data, wallet);
  const gaps = wallet.archived ? [] : listGaps(data, wallet, now);
  const matchesBank =
    (observation?.kind === 'text' || observation?.kind === 'statement') &&
    observation.amountMinor === balanceMinor &&
    gaps.length === 0;
  const credit = isCreditWallet(data, wallet) ? getCreditStatus(data, wallet, balanceMinor, gaps) : undefined;
  return { balanceMinor, observation, matchesBank, gaps, credit };
}
