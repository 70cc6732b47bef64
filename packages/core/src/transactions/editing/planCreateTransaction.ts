import type { Instant } from '../../calendar';
import { planTypedEntries } from '../../captures';
import { planActiveDay } from '../../ledger';
import { findInPartitions, type AccountData, type Draft, type RecordChange, type Transaction } from '../../records';
import { buildEntryTransaction } from './buildEntryTransaction';
import { getEntryInstant, type TransactionEntry } from './entry';
import { getRefundSplits } from './planUpdateTransaction';

export interface NewTransaction {
  id: string;
  entry: TransactionEntry;
  /** The purchase that a `refund` entry returns. */
  refundOfId?: string;
}

export function buildNewTransaction(
  data: AccountData,
  { id, entry, refundOfId }: NewTransaction,
  now: Instant,
): Draft<Transaction> {
  const occurredAt = getEntryInstant(entry, data.ledger.timeZone, now);
  const transaction = buildEntryTransaction(data, entry, { id, source: 'manual', occurredAt });
  const purchase = refundOfId === undefined ? undefined : findInPartitions(data.transactions, refundOfId);
  if (!purchase || entry.kind !== 'refund') return transaction;
  return {
    ...transaction,
    refundOfId,
    isExcludedFromBudget: purchase.isExcludedFromBudget,
    splits: entry.categoryId === purchase.categoryId ? getRefundSplits(transaction, purchase) : undefined,
  };
}

export function planCreateTransaction(data: AccountData, newTransaction: NewTransaction, now: Instant): RecordChange[] {
  const transaction = buildNewTransaction(data, newTransaction, now);
  return [...planTypedEntries(data, [transaction], now), ...planActiveDay(data, now)];
}
