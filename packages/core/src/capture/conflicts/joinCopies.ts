import { hasPro } from '@safi/core/account';
import { isGeneratedRecord, type Draft, type Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { isParsedCapture } from '../captureFields';
import { mergeLabels } from '../linking/planJoinTransactions';
import { stageJoin } from '../posting/joinTransactions';
import { preparePosting } from '../posting/preparePosting';
import { rematchRefunds } from '../posting/rematchRefunds';
import { getSyncFields } from './captureLinks';

type TransactionPair = [kept: Draft<Transaction>, removed: Draft<Transaction>];

/** Returns what the capture that created `transaction` states, with no match, edit or learned correction. */
export function findStatedTransaction(batch: Batch, transaction: Draft<Transaction>): Draft<Transaction> | undefined {
  const capture = batch.captures.findById(transaction.captureId);
  if (!isParsedCapture(capture)) return undefined;
  return preparePosting({ ...batch, data: { ...batch.data, merchantRules: [] } }, capture).transaction;
}

/** True when the user changed how much `transaction` counts, or as what. */
export function hasAmountEdit(batch: Batch, transaction: Draft<Transaction>): boolean {
  if (isGeneratedRecord(getSyncFields(transaction))) return false;
  const { installmentPlanId, link, splits, shares, amountMinor } = transaction;
  if ((installmentPlanId ?? link ?? splits ?? shares) !== undefined) return true;
  const stated = findStatedTransaction(batch, transaction);
  return stated !== undefined && stated.amountMinor !== amountMinor;
}

/** True when posting its capture again would not bring back all that `transaction` holds. */
export function hasUserDetails(batch: Batch, transaction: Draft<Transaction>): boolean {
  const { receiptPath, tripId, warrantyUntil, joinedEntryIds, note } = transaction;
  if ((receiptPath ?? tripId ?? warrantyUntil ?? joinedEntryIds) !== undefined) return true;
  return hasAmountEdit(batch, transaction) || note !== findStatedTransaction(batch, transaction)?.note;
}

/** Prefers a purchase with a plan, a typed entry, an edited amount, the user's last change, then the lower id. */
function orderByEdits(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): TransactionPair {
  const getEditTime = (transaction: Draft<Transaction>): number => {
    const record = getSyncFields(transaction);
    return isGeneratedRecord(record) ? 0 : record.updatedAt;
  };
  const order =
    Number(first.installmentPlanId !== undefined) - Number(second.installmentPlanId !== undefined) ||
    Number(first.captureId === undefined) - Number(second.captureId === undefined) ||
    Number(hasAmountEdit(batch, first)) - Number(hasAmountEdit(batch, second)) ||
    getEditTime(first) - getEditTime(second) ||
    (first.id < second.id ? 1 : -1);
  return order > 0 ? [first, second] : [second, first];
}

/** Returns `kept` with what the user changed only on `removed`. */
function mergeEdits(batch: Batch, kept: Draft<Transaction>, removed: Draft<Transaction>): Draft<Transaction> {
  if (isGeneratedRecord(getSyncFields(removed))) return kept;
  const isEdited = (transaction: Draft<Transaction>, field: 'categoryId' | 'merchant'): boolean =>
    transaction[field] !== findStatedTransaction(batch, transaction)?.[field];
  const selectSource = (field: 'categoryId' | 'merchant'): Draft<Transaction> =>
    isEdited(removed, field) && !isEdited(kept, field) ? removed : kept;
  return {
    ...mergeLabels(kept, removed),
    categoryId: selectSource('categoryId').categoryId,
    merchant: selectSource('merchant').merchant,
    // The access rules refuse a new `tripId` without Pro.
    ...(!hasPro(batch.data, batch.now) && { tripId: kept.tripId }),
  };
}

/** Deletes and returns one of two transactions that record the same movement. Moves no capture. */
export function joinCopies(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): Draft<Transaction> {
  const [kept, removed] = orderByEdits(batch, first, second);
  stageJoin(batch, kept.direction === removed.direction ? mergeEdits(batch, kept, removed) : kept, removed);
  rematchRefunds(batch, removed.id);
  return removed;
}
