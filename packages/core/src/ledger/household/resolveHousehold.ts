import { groupBy } from '@safi/core/primitives';
import {
  findInPartitions,
  isNewerRecord,
  memoizeByPartition,
  type AccountData,
  type Budget,
  type Exclusion,
  type Ledger,
  type MonthPartition,
  type MonthPartitions,
  type Rate,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { completeTransaction, isUnconverted } from '../completeTransaction';
import { applyCurrencyChanges } from '../currencyChanges';
import { MAX_REPORT_GAP_MS, mergeReports, type TransactionPatch } from './mergeReports';
import { isEditableBy, isProjection } from './projection';

type Partition = MonthPartition<Transaction>;
type Partitions = MonthPartitions<Transaction>;

function patchPartition(partition: Partition, { hiddenIds, replacements }: TransactionPatch): Partition {
  if (hiddenIds.length + replacements.length === 0) return partition;
  const hiddenIdSet = new Set(hiddenIds);
  const replacementsById = new Map(replacements.map((transaction) => [transaction.id, transaction]));
  const records = partition.records
    .filter(({ id }) => !hiddenIdSet.has(id))
    .map((transaction) => replacementsById.get(transaction.id) ?? transaction);
  return { ...partition, records };
}

/** The patch is a memoization key as JSON, so a month keeps its identity while other months change. */
const applySerializedPatch = memoizeByPartition((partition: Partition, patchJson: string) =>
  patchPartition(partition, JSON.parse(patchJson) as TransactionPatch),
);

function hideTransactions(partition: Partition, hidden: readonly { id: string }[]): Partition {
  return applySerializedPatch(partition, JSON.stringify({ hiddenIds: hidden.map(({ id }) => id), replacements: [] }));
}

const createExclusionFilter = memoizeByPartition((exclusions: readonly Exclusion[]) =>
  memoizeByPartition((partitions: Partitions) =>
    partitions.map((partition) =>
      hideTransactions(
        partition,
        exclusions.filter(({ id }) => findInPartitions([partition], id)),
      ),
    ),
  ),
);

const listPayments = memoizeByPartition(({ records }: Partition) =>
  records
    .filter(({ link }) => link?.dueDate !== undefined)
    .map(({ id, walletId, link }) => ({ id, walletId, billKey: [link?.kind, link?.id, link?.dueDate].join(' ') })),
);

/** A member's payment of a bill replaces what the shared ledger itself recorded for that due date. */
function hideSettledPayments(partitions: Partitions): Partitions {
  const projections = partitions.flatMap((partition) => listPayments(partition)).filter(isProjection);
  const settledKeys = new Set(projections.map(({ billKey }) => billKey));
  return partitions.map((partition) =>
    hideTransactions(
      partition,
      listPayments(partition).filter((payment) => !isProjection(payment) && settledKeys.has(payment.billKey)),
    ),
  );
}

const mergeWithinMonth = memoizeByPartition((partition: Partition) => {
  const patch = mergeReports(partition.records.some(isProjection) ? partition.records : []);
  const merged = patchPartition(partition, patch);
  const replacements = new Set(patch.replacements);
  return { merged, unmerged: merged.records.filter((transaction) => !replacements.has(transaction)) };
});

const createBoundaryMerger = memoizeByPartition((newer: Partition) =>
  memoizeByPartition((older: Partition) => {
    const boundaryAt = older.records[0]?.occurredAt ?? 0;
    const nearby = [newer, older].flatMap((partition) =>
      mergeWithinMonth(partition).unmerged.filter(
        ({ occurredAt }) => Math.abs(occurredAt - boundaryAt) <= MAX_REPORT_GAP_MS,
      ),
    );
    return JSON.stringify(mergeReports(nearby));
  }),
);

const mergePartitions = memoizeByPartition((reported: Partitions): Partitions =>
  hideSettledPayments(reported).map((partition, index, partitions) => {
    const [newer, older] = [partitions[index - 1], partitions[index + 1]];
    let { merged } = mergeWithinMonth(partition);
    if (newer) merged = applySerializedPatch(merged, createBoundaryMerger(newer)(partition));
    if (older) merged = applySerializedPatch(merged, createBoundaryMerger(partition)(older));
    return merged;
  }),
);

/** The reader's own entries are left to `planCompleteTransactions`, which stores their rates. */
function createRateCompleter(
  data: Pick<AccountData, 'ledger' | 'rates' | 'wallets'>,
): (partitions: Partitions, userId: string) => Partitions {
  const completePartition = memoizeByPartition((partition: Partition, userId: string) => {
    const replacements = partition.records
      .filter((transaction) => isUnconverted(transaction, data.ledger.currency) && !isEditableBy(transaction, userId))
      .map((transaction) => completeTransaction(data, transaction));
    return patchPartition(partition, { hiddenIds: [], replacements });
  });
  return memoizeByPartition((partitions: Partitions, userId: string) =>
    partitions.map((partition) => completePartition(partition, userId)),
  );
}

const getRateCompleter = memoizeByPartition((ledger: Ledger) =>
  memoizeByPartition((rates: readonly Rate[]) =>
    memoizeByPartition((wallets: readonly Wallet[]) => createRateCompleter({ ledger, rates, wallets })),
  ),
);

const selectLatestBudgets = memoizeByPartition((budgets: readonly Budget[]) =>
  [...groupBy(budgets, ({ categoryId, startDate }) => `${categoryId} ${startDate}`).values()].map((versions) =>
    versions.reduce((latest, budget) => (isNewerRecord(budget, latest) ? budget : latest)),
  ),
);

/** Derives whatever spans the members of a shared ledger, so that nobody writes another's record. */
function resolveHousehold(data: AccountData): AccountData {
  const { ledger, rates, wallets, exclusions, transactions, budgets, profile } = data;
  const merged = mergePartitions(createExclusionFilter(exclusions)(transactions));
  return {
    ...data,
    storedTransactions: transactions,
    transactions: getRateCompleter(ledger)(rates)(wallets)(merged, profile.id),
    budgets: selectLatestBudgets(budgets),
  };
}

/** Turns stored records into the snapshot that calculations read. Each part keeps its identity until it changes. */
export function resolveAccountData(storedData: AccountData): AccountData {
  const data = applyCurrencyChanges(storedData);
  return data.ledger.isShared ? resolveHousehold(data) : data;
}
