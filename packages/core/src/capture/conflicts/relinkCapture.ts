import type { Draft, Transaction } from '@safi/core/records';

import { stageCapture, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { findDuplicate } from '../matching/findDuplicate';
import { findConflictingCapture } from '../matching/findRecordedTransaction';
import { isSameMovement, pickMovement } from '../posting/combineTransactions';
import { PENDING_FIELDS, reattachCapture } from '../posting/detachCapture';
import { repostCapture } from '../posting/postCapture';
import { preparePosting } from '../posting/preparePosting';
import { markPosted, stageMerge } from '../posting/stagePosting';
import { claimsCapture, findDeletionTime, findOriginal, isSeparatedCapture } from './captureLinks';
import { findStatedTransaction, hasAmountEdit } from './joinCopies';

/** Merges `capture` into the capture of `transaction` that it repeats. Returns false when there is none. */
function mergeIntoSource(batch: Batch, capture: ParsedCapture, transaction: Draft<Transaction>): boolean {
  const pendingCapture = { ...capture, ...PENDING_FIELDS };
  const original = findDuplicate(batch, pendingCapture)?.capture;
  if (original?.transactionId !== transaction.id) return false;
  stageMerge(batch, pendingCapture, original);
  return true;
}

/** Makes `capture` agree with the one transaction that claims it. */
export function followClaim(batch: Batch, capture: ParsedCapture, transaction: Draft<Transaction>): void {
  const isCreator = transaction.captureId === capture.id;
  if ((isCreator ? capture : findOriginal(batch, capture))?.transactionId === transaction.id) return;
  if (!isCreator && mergeIntoSource(batch, capture, transaction)) return;

  const { walletId, counterpartWalletId = walletId, direction } = transaction;
  const posted = {
    ...capture,
    ...PENDING_FIELDS,
    transactionId: transaction.id,
    walletId: capture.walletId ?? (capture.parsed.direction === direction ? walletId : counterpartWalletId),
  };
  if (isCreator) return markPosted(batch, posted);
  const stated = findStatedTransaction(batch, transaction);
  const previousMovement = stated && !isSameMovement(stated, transaction) ? pickMovement(stated) : undefined;
  markPosted(batch, { ...posted, previousMovement }, { kind: 'recorded', verdict: 'same', transaction });
}

/** Follows `joinedToId` to its end. Returns a joined transaction where two phones joined two into each other. */
function findJoinTarget(
  batch: Batch,
  id: string | undefined,
  visitedIds: string[] = [],
): Draft<Transaction> | undefined {
  const transaction = batch.transactions.findById(id);
  if (!transaction?.deleted || transaction.joinedToId === undefined || visitedIds.includes(transaction.id))
    return transaction;
  return findJoinTarget(batch, transaction.joinedToId, [...visitedIds, transaction.id]);
}

/** False where another capture has taken the side since, or the user has made the other side a payment of its own. */
function canReattach(batch: Batch, capture: ParsedCapture, target: Draft<Transaction>): boolean {
  const stated = preparePosting(batch, capture).transaction;
  if (target.deleted || !stated || isSeparatedCapture(capture)) return false;
  if (stated.direction !== target.direction && !target.counterpartWalletId && hasAmountEdit(batch, target))
    return false;
  const conflicting = findConflictingCapture(batch, capture, stated, target);
  const former = batch.transactions.findById(capture.transactionId);
  if (!conflicting || !former) return true;
  return former.deleted ? claimsCapture(former, conflicting.id) : former.captureId === conflicting.id;
}

/** Gives a merged capture whose original is itself merged an original that can be posted. */
function relinkCopy(batch: Batch, copy: ParsedCapture): void {
  const original = findOriginal(batch, copy);
  if (!original || (original.state !== 'merged' && original.id === copy.duplicateOfId)) return;
  if (original.state !== 'merged') return stageCapture(batch, { ...copy, duplicateOfId: original.id });
  stageCapture(batch, { ...original, ...PENDING_FIELDS });
}

/** Makes a capture that no transaction claims count again, unless the user deleted it. A missing record is waited for. */
export function relinkUnclaimedCapture(batch: Batch, capture: ParsedCapture): void {
  if (capture.state === 'merged') return relinkCopy(batch, capture);
  const target = capture.state === 'posted' ? findJoinTarget(batch, capture.transactionId) : undefined;
  if (!target || findDeletionTime(batch, { ...capture, transactionId: target.id }) !== undefined) return;
  if (!target.deleted && claimsCapture(target, capture.id)) return followClaim(batch, capture, target);
  if (!canReattach(batch, capture, target)) return repostCapture(batch, capture);
  if (!mergeIntoSource(batch, capture, target)) reattachCapture(batch, capture, target.id);
}
