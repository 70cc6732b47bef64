import { planSeparateEntry } from '@safi/core/capture';
import { findWallet } from '@safi/core/ledger';
import {
  findDeletedInPartitions,
  findInPartitions,
  type AccountData,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { exceedsUnrefundedAmount, listRefunds } from '../refunds';
import { canChangeTransaction, listChangeableTransactions } from './planUpdateTransaction';

/** False once the capture is back in the inbox or joined to another transaction: restoring would count it twice. */
function ownsCapture(data: AccountData, { id, captureId }: Transaction): boolean {
  if (captureId === undefined) return true;
  const capture = findInPartitions(data.captures, captureId) ?? findDeletedInPartitions(data.captures, captureId);
  return capture === undefined || (capture.state === 'posted' && capture.transactionId === id);
}

/** A wallet with no live transaction can be deleted or change its currency. */
function hasValidWallets(data: AccountData, transaction: Transaction): boolean {
  const { walletId, counterpartWalletId, currency, billedCurrency = currency } = transaction;
  const hasCounterpart = counterpartWalletId === undefined || findWallet(data, counterpartWalletId) !== undefined;
  return hasCounterpart && findWallet(data, walletId)?.currency === billedCurrency;
}

/** True when a refund that was saved after the deletion of `refund` leaves too little of the purchase for it. */
function isSupersededRefund(data: AccountData, refund: Transaction): boolean {
  const purchase = refund.refundOfId === undefined ? undefined : findInPartitions(data.transactions, refund.refundOfId);
  if (!purchase || !exceedsUnrefundedAmount(data, refund, purchase)) return false;
  return listRefunds(data, purchase.id).some(
    ({ id, updatedAt }) => id !== refund.joinedToId && updatedAt > refund.updatedAt,
  );
}

/** Its captures stay posted, so a redelivered text does not add it again, and its refunds stay linked for a restore. */
export function planDeleteTransactions(data: AccountData, transactionIds: readonly string[]): RecordChange[] {
  return listChangeableTransactions(data, transactionIds).map((transaction) => ({
    collection: 'transactions',
    record: { ...transaction, deleted: true },
  }));
}

/** Returns no change for an id that cannot be restored. */
export function planRestoreTransactions(data: AccountData, transactionIds: readonly string[]): RecordChange[] {
  return transactionIds
    .flatMap((id) => findDeletedInPartitions(data.transactions, id) ?? [])
    .filter((transaction) => canChangeTransaction(data, transaction) && ownsCapture(data, transaction))
    .filter((transaction) => hasValidWallets(data, transaction) && !isSupersededRefund(data, transaction))
    .flatMap((transaction): RecordChange[] =>
      transaction.joinedToId === undefined
        ? [{ collection: 'transactions', record: { ...transaction, deleted: false } }]
        : planSeparateEntry(data, transaction.id),
    );
}
