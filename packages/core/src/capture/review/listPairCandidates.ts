import {
  memoizeByPartition,
  type Draft,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

import { getCapturedSideKey, getSideKey, listTransactionAmounts } from '../batch/indexKeys';
import { createRecordIndex, type IndexKey } from '../batch/recordIndex';
import { listSideCandidates } from '../matching/listOppositeSides';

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

const indexDebits = memoizeByPartition((partition: Partition) =>
  createRecordIndex<Draft<Transaction>>([partition], ({ occurredAt }) => occurredAt, listDebitKeys),
);

const listCapturedCredits = memoizeByPartition(({ records }: Partition) =>
  records.filter(
    ({ direction, captureId, isRefund, categoryId }) =>
      direction === 'credit' && captureId !== undefined && !isRefund && categoryId !== 'salary',
  ),
);

/** The reader returns the debits of one partition for each credit of `creditPartition`, by the credit's index. */
const createDebitReader = memoizeByPartition((creditPartition: Partition) =>
  memoizeByPartition((debitPartition: Partition) =>
    listCapturedCredits(creditPartition).map((credit) =>
      listSideCandidates({ transactions: indexDebits(debitPartition) }, credit).filter(
        ({ walletId }) => walletId !== credit.walletId,
      ),
    ),
  ),
);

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
