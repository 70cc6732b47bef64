import { rescaleSplits } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { findLiveTransaction, listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { pickMovement } from '../posting/combineTransactions';
import { reattachCapture } from '../posting/detachCapture';
import { rematchRefunds } from '../posting/rematchRefunds';
import { claimsCapture, findDeletionTime, findOriginal, getSyncFields, isSeparatedCapture } from './captureLinks';
import { findStatedTransaction, joinCopies } from './joinCopies';
import { followClaim } from './relinkCapture';

export function listClaimants(
  batch: Batch,
  captureId: string,
  transactionIds: readonly string[],
): Draft<Transaction>[] {
  return transactionIds
    .flatMap((id) => findLiveTransaction(batch, id) ?? [])
    .filter((transaction) => claimsCapture(transaction, captureId));
}

/** Returns the instant at which the user discarded or undid the capture. */
function findWithdrawalTime(capture: ParsedCapture): number | undefined {
  const isWithdrawn = capture.state === 'discarded' || (capture.state === 'pending' && capture.isAutoPostBlocked);
  return isWithdrawn ? getSyncFields(capture).updatedAt : undefined;
}

/** A capture's own transaction survives a withdrawal or a deletion only when the user changed it afterwards. */
function isRevokedClaim(batch: Batch, transaction: Draft<Transaction>, capture: ParsedCapture): boolean {
  const original = findOriginal(batch, capture) ?? capture;
  const withdrawnAt = findWithdrawalTime(original);
  if (transaction.captureId === capture.id)
    return (withdrawnAt ?? findDeletionTime(batch, original) ?? -Infinity) > getSyncFields(transaction).updatedAt;
  // The transaction's own capture decides for its copies.
  if (transaction.captureId === original.id) return false;
  return withdrawnAt !== undefined || isSeparatedCapture(original);
}

/** Builds the movement again from `stated` and the captures that name `transaction`, and drops its other claims. */
function rebuildMovement(batch: Batch, transaction: Draft<Transaction>, stated: Draft<Transaction>): void {
  const [creator, ...matched] = listSourceCaptures(batch, transaction);
  // A hold is recognized only by its posted capture.
  if (creator && !isRevokedClaim(batch, transaction, creator)) followClaim(batch, creator, transaction);
  const sources = matched.filter((source) => findOriginal(batch, source)?.transactionId === transaction.id);
  stageTransaction(batch, {
    ...transaction,
    ...rescaleSplits(transaction, stated.amountMinor),
    ...pickMovement(stated),
    matchedCaptureIds: undefined,
  });
  for (const source of sources) reattachCapture(batch, source, transaction.id);
}

/** Takes `capture` and its copies out of `transaction`, with its effect where it is another side or another amount. */
function removeClaim(batch: Batch, transaction: Draft<Transaction>, capture: ParsedCapture): void {
  if (transaction.captureId === capture.id) {
    // Without a `joinedToId` this would read as the user's deletion, which holds even if the capture is posted again.
    const joinedToId = findOriginal(batch, capture)?.transactionId ?? transaction.id;
    stageTransaction(batch, { ...transaction, matchedCaptureIds: undefined, joinedToId, deleted: true });
    return rematchRefunds(batch, transaction.id);
  }
  const remainingIds = transaction.matchedCaptureIds?.filter(
    (id) => id !== capture.id && batch.captures.findById(id)?.duplicateOfId !== capture.id,
  );
  const remaining = { ...transaction, matchedCaptureIds: remainingIds?.length ? remainingIds : undefined };
  const stated = findStatedTransaction(batch, transaction);
  const { direction, amountMinor } = capture.parsed;
  if (stated && (stated.direction !== direction || stated.amountMinor !== amountMinor))
    rebuildMovement(batch, remaining, stated);
  else stageTransaction(batch, remaining);
}

/** Leaves at most one of `transactionIds` claiming `capture`. */
export function resolveClaims(batch: Batch, capture: ParsedCapture, transactionIds: readonly string[]): void {
  for (const claimant of listClaimants(batch, capture.id, transactionIds))
    if (isRevokedClaim(batch, claimant, capture)) removeClaim(batch, claimant, capture);

  const claimants = listClaimants(batch, capture.id, transactionIds);
  const created = claimants.find(({ captureId }) => captureId === capture.id);
  const matched = claimants.filter((claimant) => claimant !== created);
  const { transactionId } = findOriginal(batch, capture) ?? capture;
  const preferred = matched.find(({ id }) => id === transactionId) ?? matched[0];
  // Two payments can both have been matched with one capture, so only its own transaction is a copy of another.
  for (const claimant of matched) if (claimant !== preferred) removeClaim(batch, claimant, capture);
  if (created && preferred) joinCopies(batch, created, preferred);
}
