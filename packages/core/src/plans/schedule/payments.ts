import { groupBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

import type { OccurrenceKey } from './occurrence';

type TransactionData = Pick<AccountData, 'transactions'>;

const listLinkedRecords = memoizeByPartition(({ records, deletedRecords }: MonthPartition<Transaction>) =>
  records.concat(deletedRecords).filter(({ link }) => link !== undefined),
);

const groupBySourceId = memoizeByPartition((partitions: MonthPartitions<Transaction>) =>
  groupBy(
    partitions.flatMap((partition) => listLinkedRecords(partition)),
    ({ link }) => link?.id,
  ),
);

/** Returns the transactions whose `link.id` is `sourceId`, deleted ones included. */
export function listLinkedTransactions(data: TransactionData, sourceId: string): readonly Transaction[] {
  return groupBySourceId(data.transactions).get(sourceId) ?? [];
}

/** Returns the live transactions that settle the occurrences of one rule, plan or circle, newest first. */
export function listPayments(data: TransactionData, { kind, sourceId }: Omit<OccurrenceKey, 'dueDate'>): Transaction[] {
  return listLinkedTransactions(data, sourceId).filter(({ link, deleted }) => !deleted && link?.kind === kind);
}

/** Returns the live transactions that settle an occurrence of any rule, plan or circle. */
export function listAllPayments(data: TransactionData): Transaction[] {
  return data.transactions
    .flatMap((partition) => listLinkedRecords(partition))
    .filter(({ link, deleted }) => !deleted && link?.dueDate !== undefined);
}

export function findPayment(data: TransactionData, occurrence: OccurrenceKey): Transaction | undefined {
  return listPayments(data, occurrence).find(({ link }) => link?.dueDate === occurrence.dueDate);
}

/** True for a transaction that was built from its occurrence, by a rule or by "Mark as paid". */
export function isBuiltFromOccurrence({ id, link }: Draft<Transaction>): boolean {
  return link?.dueDate !== undefined && id.startsWith(`${link.id}_`);
}

/** True while the amount and the date are those of the schedule, with no bank text or statement row behind them. */
export function isUnconfirmedPayment(transaction: Draft<Transaction>): boolean {
  return isBuiltFromOccurrence(transaction) && transaction.matchedCaptureIds === undefined;
}
