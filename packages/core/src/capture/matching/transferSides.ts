import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import type { Draft, Transaction } from '@safi/core/records';

import { listSourceCaptures, type Batch } from '../batch/batch';

/** Both banks report an instant transfer within this window. */
export const INSTANT_WINDOW_MS = 10 * MINUTE_MS;
/** A payment to another bank can take a weekend and a holiday to clear. */
export const CLEARING_WINDOW_MS = 5 * DAY_MS;

/** Returns the debit, then the credit. */
export function orderSides(
  first: Draft<Transaction>,
  second: Draft<Transaction>,
): [Draft<Transaction>, Draft<Transaction>] {
  return first.direction === 'debit' ? [first, second] : [second, first];
}

export function isStatedRepayment(batch: Batch, { captureId }: Draft<Transaction>): boolean {
  return batch.captures.findById(captureId)?.parsed?.isCardRepayment === true;
}

/** Returns the name that the bank states on `side`, which a rename does not change. */
export function getStatedName(batch: Batch, side: Draft<Transaction>): string | undefined {
  const parsed = batch.captures.findById(side.captureId)?.parsed;
  return (parsed ?? side).merchant;
}

/** Returns the other wallet that a text or the user named. An inferred one yields to any text. */
export function getStatedCounterpartId(side: Draft<Transaction>): string | undefined {
  return side.counterpartWalletId === side.inferredWalletId ? undefined : side.counterpartWalletId;
}

/** True when either side names the wallet of the other. */
export function namesOtherAccount(first: Draft<Transaction>, second: Draft<Transaction>): boolean {
  return getStatedCounterpartId(first) === second.walletId || getStatedCounterpartId(second) === first.walletId;
}

/** True when a capture of the counterpart wallet states the other side of `movement`. */
export function isConfirmedMovement(batch: Batch, movement: Draft<Transaction>): boolean {
  if (movement.counterpartWalletId === undefined || !movement.matchedCaptureIds) return false;
  const walletIds = listSourceCaptures(batch, movement).map(({ walletId }) => walletId);
  return walletIds.includes(movement.counterpartWalletId);
}

/** A paste, a statement row and a typed entry have no reliable time of day. */
export function hasExactTime({ source }: Draft<Transaction>): boolean {
  return source === 'sms' || source === 'notification';
}
