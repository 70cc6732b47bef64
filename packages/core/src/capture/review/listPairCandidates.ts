import {
  memoizeByPartition,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

import { getCapturedSideKey, getSideKey, listTransactionAmounts } from '../batch/indexKeys';
import { createRecordIndex, type IndexKey, type RecordIndex } from '../batch/recordIndex';
import { listSideCandidates } from '../matching/listOppositeSides';
import { hasEqualAmount, hasSameReference } from '../matching/match';
import { namesOtherAccount } from '../matching/transferSides';

interface PairCandidate {
  credit: Transaction;
  debits: Draft<Transaction>[];
}

type Partition = MonthPartition<Transaction>;

function listDebitKeys(transaction: Draft<Transaction>): IndexKey[] {
  if (transaction.direction !== 'debit') return [];
  const keys = listTransactionAmounts(transaction).map((amountMinor) => getSideKey('debit', amountMinor));
  return transaction.captureId === undefined ? keys : [...keys, getCapturedSideKey('debit')];
}

/** Omits the purchases whose amount no credit has, which are most of a month's records. */
function indexDebits(
  partition: Partition,
  creditAmounts: ReadonlySet<number | undefined>,
): RecordIndex<Draft<Transaction>> {
  const records = partition.records.filter(
    ({ type, amountMinor, billedMinor }) =>
      type !== 'expense' || creditAmounts.has(amountMinor) || creditAmounts.has(billedMinor),
  );
  return createRecordIndex<Draft<Transaction>>(
    [{ ...partition, records }],
    ({ occurredAt }) => occurredAt,
    listDebitKeys,
  );
}

const listCapturedCredits = memoizeByPartition(({ records }: Partition) =>
  records.filter(
    ({ direction, captureId, isRefund, categoryId }) =>
      direction === 'credit' && captureId !== undefined && !isRefund && categoryId !== 'salary',
  ),
);

/** Tests what depends on the two records alone, so that the result can be cached with their partitions. */
function canBePair(debit: Draft<Transaction>, credit: Transaction): boolean {
  if (debit.walletId === credit.walletId) return false;
  return hasEqualAmount(debit, credit) || namesOtherAccount(debit, credit) || hasSameReference(debit, credit);
}

/** The reader returns the debits of one partition for each credit of `creditPartition`, by the credit's index. */
const createDebitReader = memoizeByPartition((creditPartition: Partition) => {
  const credits = listCapturedCredits(creditPartition);
  const creditAmounts = new Set(credits.flatMap(listTransactionAmounts));
  return memoizeByPartition((debitPartition: Partition) => {
    const transactions = indexDebits(debitPartition, creditAmounts);
    return credits.map((credit) =>
      listSideCandidates({ transactions }, credit).filter((debit) => canBePair(debit, credit)),
    );
  });
});

/** Returns each captured credit with the other wallets' debits near it. An edit searches only its adjacent months again. */
export function listPairCandidates(partitions: MonthPartitions<Transaction>): PairCandidate[] {
  return partitions.flatMap((partition, partitionIndex) => {
    const readDebits = createDebitReader(partition);
    const adjacentPartitions = partitions.slice(Math.max(0, partitionIndex - 1), partitionIndex + 2);
    const debitTables = adjacentPartitions.map((adjacent) => readDebits(adjacent));
    return listCapturedCredits(partition)
      .map((credit, creditIndex) => ({ credit, debits: debitTables.flatMap((table) => table[creditIndex] ?? []) }))
      .filter(({ debits }) => debits.length > 0);
  });
}
