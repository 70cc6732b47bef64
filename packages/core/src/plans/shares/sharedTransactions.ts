import { findActiveShares } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

const listMonthShares = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records
    .filter(({ shares }) => shares !== undefined)
    .flatMap((transaction) => findActiveShares(transaction)?.map(({ debtId }) => ({ debtId, transaction })) ?? []),
);

const groupByDebtId = memoizeByPartition((partitions: MonthPartitions<Transaction>) =>
  groupBy(
    partitions.flatMap((partition) => listMonthShares(partition)),
    ({ debtId }) => debtId,
  ),
);

/** Returns the live purchases and refunds in which `debtId` has a share, newest first. */
export function listSharedTransactions(data: Pick<AccountData, 'transactions'>, debtId: string): Transaction[] {
  return (groupByDebtId(data.transactions).get(debtId) ?? []).map(({ transaction }) => transaction);
}
