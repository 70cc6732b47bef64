import type { Instant } from '@safi/core/calendar';
import { isOwnMovement, rescaleSplits } from '@safi/core/ledger';
import {
  findDeletedInPartitions,
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { applyAnswers } from '../answers/captureAnswers';
import { planPairAnswers } from '../answers/transferAnswers';
import { addChanges, createBatch, listChanges, stageTransaction, type Batch } from '../batch/batch';
import { getLinkedRefundKey } from '../batch/indexKeys';
import { fitsUnrefundedAmount, listLaterRefunds } from '../matching/findRefundedPurchase';
import { hasKnownCategory } from '../matching/match';
import { joinSides, rebuildTransaction } from '../posting/combineTransactions';
import { isStatedByBank, joinTransactions } from '../posting/joinTransactions';

type JoinOrder = [kept: Draft<Transaction>, removed: Draft<Transaction>];

/** An own movement has both wallets, and a bank's record has the true amount. Otherwise `first` is kept. */
function orderSamePayment(first: Draft<Transaction>, second: Draft<Transaction>): JoinOrder {
  const getRank = (transaction: Draft<Transaction>): number =>
    2 * Number(isOwnMovement(transaction)) + Number(isStatedByBank(transaction));
  return getRank(second) > getRank(first) ? [second, first] : [first, second];
}

/** A bank's side joins a typed one, because its capture stores what separating them must restore. */
function orderTransferSides(first: Draft<Transaction>, second: Draft<Transaction>): JoinOrder {
  const [debit, credit] = first.direction === 'debit' ? [first, second] : [second, first];
  return isStatedByBank(debit) && !isStatedByBank(credit) ? [credit, debit] : [debit, credit];
}

/** Returns `kept` with what the user said about `removed`. */
export function mergeLabels(kept: Draft<Transaction>, removed: Draft<Transaction>): Draft<Transaction> {
  const takesCategory =
    hasKnownCategory(removed) && !kept.splits && (!hasKnownCategory(kept) || !isStatedByBank(removed));
  return {
    ...kept,
    ...(takesCategory && rescaleSplits(removed, kept.amountMinor)),
    merchant: kept.merchant ?? removed.merchant,
    link: kept.link ?? removed.link,
    tripId: kept.tripId ?? removed.tripId,
    isExcludedFromBudget: kept.isExcludedFromBudget ?? removed.isExcludedFromBudget,
  };
}

/** Links the refunds of `removed` to `kept`, as far as its amount allows, so that they follow its trip and category. */
function moveRefunds(batch: Batch, kept: Draft<Transaction>, removed: Draft<Transaction>): void {
  for (const refund of listLaterRefunds(batch, removed, [getLinkedRefundKey(removed.id)]))
    if (fitsUnrefundedAmount(batch, refund, kept)) stageTransaction(batch, { ...refund, refundOfId: kept.id });
}

export function stageUserJoin(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): void {
  const isSamePayment = first.direction === second.direction;
  const [kept, removed] = isSamePayment ? orderSamePayment(first, second) : orderTransferSides(first, second);
  if (!isSamePayment && kept.captureId && removed.captureId)
    addChanges(batch, planPairAnswers(batch, kept, removed, { verdict: 'same', captureId: removed.captureId }));
  if (isStatedByBank(removed)) {
    joinTransactions(batch, isSamePayment ? mergeLabels(kept, removed) : kept, removed);
  } else {
    const joined = isSamePayment ? mergeLabels(kept, removed) : joinSides(batch.data, kept, removed);
    joinTransactions(batch, joined, { ...removed, joinedToId: kept.id });
  }
  if (isSamePayment) moveRefunds(batch, kept, removed);
}

/**
 * Makes two transactions one: the same payment when their directions are equal, else a transfer between their wallets.
 * `planSeparateCapture` reverses it for a bank's record, and `planSeparateEntry` for any other.
 */
export function planJoinTransactions(
  data: AccountData,
  first: Transaction,
  second: Transaction,
  now: Instant,
): RecordChange[] {
  const batch = createBatch(data, now);
  stageUserJoin(batch, first, second);
  applyAnswers(batch);
  return listChanges(batch);
}

/** Returns `joined` without what `entry` added to it. */
export function removeJoinedEntry(
  data: AccountData,
  joined: Draft<Transaction>,
  entry: Draft<Transaction>,
): Draft<Transaction> {
  const otherIds = joined.joinedEntryIds?.filter((id) => id !== entry.id);
  const shares = entry.shares ? undefined : joined.shares;
  const kept = { ...joined, shares, joinedEntryIds: otherIds?.length ? otherIds : undefined };
  if (kept.direction === entry.direction)
    return entry.link && entry.link.id === kept.link?.id ? { ...kept, link: undefined, isMatchRejected: true } : kept;
  return rebuildTransaction(data, {
    ...kept,
    type: 'expense',
    counterpartWalletId: undefined,
    counterpartAmountMinor: undefined,
  });
}

/** Makes the joined entry `entryId` a transaction of its own again. */
export function planSeparateEntry(data: AccountData, entryId: string): RecordChange[] {
  const entry = findDeletedInPartitions(data.transactions, entryId);
  if (entry?.joinedToId === undefined || isStatedByBank(entry)) return [];
  const kept = findInPartitions(data.transactions, entry.joinedToId);
  const records = [
    { ...entry, deleted: false, joinedToId: undefined, isMatchRejected: true },
    ...(kept ? [removeJoinedEntry(data, kept, entry)] : []),
  ];
  return records.map((record) => ({ collection: 'transactions', record }));
}
