import { getLocalDate, MINUTE_MS, type Instant } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import type { Capture, Direction, Draft, ParsedAlert } from '@safi/core/records';

export type ParsedCapture = Draft<Capture> & { parsed: ParsedAlert };

const MAX_DELIVERY_DELAY_MS = 5 * MINUTE_MS;
const CLOCK_TIME = /\p{Nd}:\p{Nd}{2}/u;

export function isParsedCapture(capture: Draft<Capture> | undefined): capture is ParsedCapture {
  return capture?.parsed !== undefined && !capture.deleted;
}

export function isWaitingCapture({ state }: Pick<Capture, 'state'>): boolean {
  return state === 'pending' || state === 'failed';
}

/** True for a text from the phone's SMS inbox that is older than the account. */
export function isPastText({ deviceSource, receivedAt }: Draft<Capture>, accountCreatedAt: Instant): boolean {
  return deviceSource === 'history' && receivedAt < accountCreatedAt;
}

/** False for what the user pasted or imported, and for a past text. */
export function isAutomaticArrival(capture: Draft<Capture>, accountCreatedAt: Instant): boolean {
  return (capture.channel === 'sms' || capture.channel === 'notification') && !isPastText(capture, accountCreatedAt);
}

/** A total order, so that every device processes captures in the same sequence. */
export function compareArrival(first: Draft<Capture>, second: Draft<Capture>): number {
  return first.receivedAt - second.receivedAt || (first.id < second.id ? -1 : 1);
}

export function getOppositeDirection(direction: Direction): Direction {
  return direction === 'debit' ? 'credit' : 'debit';
}

/** Returns the balance or the available credit that the text states. */
export function getStatedBalance({ parsed, notice }: Draft<Capture>): Money | undefined {
  const fields = parsed ?? notice;
  return fields?.availableLimit ?? fields?.balance;
}

export function getTransactionId(capture: Pick<Capture, 'id'>): string {
  return `capture_${capture.id}`;
}

/** True for a posted capture that joined an existing transaction instead of creating one. */
export function isMatchedCapture(capture: Draft<Capture>): boolean {
  return capture.state === 'posted' && capture.transactionId !== getTransactionId(capture);
}

export function hasClockTime(capture: ParsedCapture): boolean {
  return capture.parsed.occurredAt !== undefined && CLOCK_TIME.test(capture.rawText);
}

/**
 * Returns `receivedAt` wherever it agrees with the stated minute or date. A truncated time could fall before a wallet's
 * `openingBalanceAt` although the payment came after it.
 */
export function getOccurredAt(capture: ParsedCapture, timeZone: string): Instant {
  const { receivedAt } = capture;
  const statedAt = capture.parsed.occurredAt;
  if (statedAt === undefined || receivedAt - statedAt < MAX_DELIVERY_DELAY_MS) return receivedAt;
  if (hasClockTime(capture)) return statedAt;
  return getLocalDate(statedAt, timeZone) === getLocalDate(receivedAt, timeZone) ? receivedAt : statedAt;
}
