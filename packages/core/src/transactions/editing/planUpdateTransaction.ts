import { isEditableBy } from '@safi/core/ledger';
import { planUnlinkRefund } from '@safi/core/capture';
import {
  findInPartitions,
  type AccountData,
  type Draft,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { listRefunds } from '../refunds';
import { getEntryKind } from './entry';

/** In a shared ledger only the author changes a transaction, whoever owns the ledger. */
export function canChangeTransaction(data: Pick<AccountData, 'profile'>, transaction: Transaction): boolean {
  return isEditableBy(transaction, data.profile.id);
}

/** Leaves out the ids that are unknown, deleted or another member's. */
export function listChangeableTransactions(data: AccountData, transactionIds: readonly string[]): Transaction[] {
  return transactionIds
    .flatMap((id) => findInPartitions(data.transactions, id) ?? [])
    .filter((transaction) => canChangeTransaction(data, transaction));
}

export function getChangeableTransaction(data: AccountData, transactionId: string): Transaction {
  const [transaction] = listChangeableTransactions(data, [transactionId]);
  if (!transaction) throw new RangeError(`transactionId "${transactionId}" is unknown, deleted or another user's`);
  return transaction;
}

/** A whole refund reverses every split. Which split a partial refund returns is unknown. */
export function getRefundSplits(refund: Draft<Transaction>, purchase: Draft<Transaction>): Transaction['splits'] {
  const isWholeRefund = refund.currency === purchase.currency && refund.amountMinor === purchase.amountMinor;
  return isWholeRefund ? purchase.splits : refund.splits;
}

/** Keeps `refund` offsetting its purchase, except in the fields where the user made the two differ. */
function planFollowPurchase(refund: Transaction, original: Transaction, edited: Draft<Transaction>): RecordChange[] {
  const followsCategory =
    refund.categoryId === original.categoryId &&
    (edited.categoryId !== original.categoryId || edited.splits !== original.splits);
  const followsExclusion = edited.isExcludedFromBudget !== original.isExcludedFromBudget;
  if (!followsCategory && !followsExclusion && edited.shares === original.shares) return [];
  const record = {
    ...refund,
    shares: edited.shares,
    ...(followsCategory && { categoryId: edited.categoryId, splits: getRefundSplits(refund, edited) }),
    ...(followsExclusion && { isExcludedFromBudget: edited.isExcludedFromBudget }),
  };
  return [{ collection: 'transactions', record }];
}

/** Replaces `original` with `edited` and updates the refunds that are linked to it. */
export function planReplaceTransaction(
  data: AccountData,
  original: Transaction,
  edited: Draft<Transaction>,
): RecordChange[] {
  const isSameKind = getEntryKind(edited) === getEntryKind(original);
  const refundChanges = listRefunds(data, original.id)
    .filter((refund) => canChangeTransaction(data, refund))
    .flatMap((refund) =>
      isSameKind ? planFollowPurchase(refund, original, edited) : planUnlinkRefund(data, refund.id),
    );
  return [{ collection: 'transactions', record: edited }, ...refundChanges];
}

type IndependentField = 'isExcludedFromBudget' | 'isDoubleChargeDismissed' | 'tripId' | 'receiptPath' | 'warrantyUntil';

/** Sets fields that no amount, rate or split depends on. */
export function planUpdateTransaction(
  data: AccountData,
  transactionId: string,
  fields: Pick<Transaction, IndependentField>,
): RecordChange[] {
  const original = getChangeableTransaction(data, transactionId);
  return planReplaceTransaction(data, original, { ...original, ...fields });
}
