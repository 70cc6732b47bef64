import type { Instant } from '@safi/core/calendar';
import type { Money } from '@safi/core/money';
import type { Capture, Direction, Draft, ParsedAlert } from '@safi/core/records';

export type ParsedCapture = Draft<Capture> & { parsed: ParsedAlert };

export function isParsedCapture(capture: Draft<Capture> | undefined): capture is ParsedCapture {
  return capture?.parsed !== undefined && !capture.deleted;
}

export function isWaitingCapture({ state }: Pick<Capture, 'state'>): boolean {
  return state === 'pending' || state === 'failed';
}

/** True for an inbox text that is older than the account, and for any text from the iPhone shortcut, which has no sender. */
export function isPastText(
  { deviceSource, channel, sender, receivedAt }: Draft<Capture>,
  accountCreatedAt: Instant,
): boolean {
  const isFromShortcut = channel === 'sms' && sender === '';
  return deviceSource === 'history' && (isFromShortcut || receivedAt < accountCreatedAt);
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

/** Returns the imports whose files list the row. Empty for a text. */
export function listImportIds({
  importId,
  otherImportIds = [],
}: Pick<Capture, 'importId' | 'otherImportIds'>): string[] {
  return importId === undefined ? [] : [importId, ...otherImportIds];
}

export function getTransactionId(capture: Pick<Capture, 'id'>): string {
  return `capture_${capture.id}`;
}

/** True for a posted capture that joined an existing transaction instead of creating one. */
export function isMatchedCapture(capture: Draft<Capture>): boolean {
  return capture.state === 'posted' && capture.transactionId !== getTransactionId(capture);
}
