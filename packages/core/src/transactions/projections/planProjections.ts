import { hasSharingChoice, listSharedSources } from '@safi/core/account';
import { getMonth, type Month } from '@safi/core/calendar';
import { getStoredTransactions, isProjection, PRIVATE_WALLET_ID } from '@safi/core/ledger';
import {
  memoizeByPartition,
  previewChanges,
  type AccountData,
  type CollectionName,
  type Draft,
  type MonthPartition,
  type RecordAddress,
  type RecordChange,
  type StoredRecord,
  type Transaction,
} from '@safi/core/records';

import { buildProjection } from './buildProjection';
import { getProjectionId, type Household } from './household';
import { buildStatedPayment, findBillFields } from './sharedBills';

/** Every field of a projection, nested ones included. */
const PROJECTION_FIELDS =
  `id walletId type direction amountMinor feeMinor currency categoryId splits occurredAt localDate
  source merchant isRefund isExcludedFromBudget otherMemberId isOwnTransfer link kind dueDate`.split(/\s+/);

/** The collections that decide which transactions are shared. */
const SOURCE_COLLECTIONS: readonly CollectionName[] = [
  'transactions',
  'sharingChoices',
  'merchantRules',
  'installmentPlans',
];

const indexProjections = memoizeByPartition(({ records }: MonthPartition<Transaction>, userId: string) => {
  const projections = records.filter((transaction) => transaction.createdBy === userId && isProjection(transaction));
  return new Map(projections.map((projection) => [projection.id, projection]));
});

/** Returns the user's stored projections of `month` by id. */
export function getOwnProjections(shared: AccountData, month: Month): ReadonlyMap<string, Transaction> {
  const partition = getStoredTransactions(shared).find((candidate) => candidate.month === month);
  return partition ? indexProjections(partition, shared.profile.id) : new Map();
}

export function hasOwnProjections(shared: AccountData): boolean {
  return shared.transactions.some(({ month }) => getOwnProjections(shared, month).size > 0);
}

function isUpToDate(stored: Transaction | undefined, projection: Draft<Transaction>): boolean {
  return JSON.stringify(stored, PROJECTION_FIELDS) === JSON.stringify(projection, PROJECTION_FIELDS);
}

/** Members can read a deleted record, so it keeps nothing but its month. */
function planWithdrawal({ ledger }: AccountData, { id, localDate }: Transaction): RecordChange {
  const monthStartDate = `${getMonth(localDate)}-01`;
  const record: Draft<Transaction> = {
    id,
    ledgerId: ledger.id,
    walletId: PRIVATE_WALLET_ID,
    type: 'expense',
    direction: 'debit',
    amountMinor: 1,
    currency: ledger.currency,
    categoryId: 'other',
    occurredAt: Date.parse(monthStartDate),
    localDate: monthStartDate,
    source: 'manual',
    deleted: true,
  };
  return { collection: 'transactions', record };
}

/** Writes the projections of `sources` that differ from `storedById`, and withdraws those of `staleIds`. */
function planDifferences(
  household: Household,
  storedById: ReadonlyMap<string, Transaction>,
  sources: readonly Transaction[],
  staleIds: Iterable<string>,
): RecordChange[] {
  const projections = sources.flatMap((source) => {
    const projection = buildProjection(household, source);
    if (!projection) return [];
    const stated = buildStatedPayment(household.shared, projection, source);
    return { ...projection, ...findBillFields(household.shared, stated, storedById.get(projection.id)) };
  });
  const currentIds = new Set(projections.map(({ id }) => id));
  const withdrawals = [...staleIds]
    .filter((id) => !currentIds.has(id))
    .flatMap((id) => storedById.get(id) ?? [])
    .map((stored) => planWithdrawal(household.shared, stored));
  const writes = projections
    .filter((projection) => !isUpToDate(storedById.get(projection.id), projection))
    .map((record): RecordChange => ({ collection: 'transactions', record }));
  return [...withdrawals, ...writes];
}

/** Makes the user's projections of `month` agree with the personal ledger, which must be up to date. Idempotent. */
export function planMonthProjections(household: Household, month: Month): RecordChange[] {
  const { personal, shared } = household;
  const storedById = getOwnProjections(shared, month);
  const sources = listSharedSources(personal, shared.ledger.id, month);
  return planDifferences(household, storedById, sources, storedById.keys());
}

function subtractSources(sources: readonly Transaction[], others: readonly Transaction[]): Transaction[] {
  if (sources.every((source, index) => source === others[index])) return [];
  const otherSet = new Set(others);
  return sources.filter((source) => !otherSet.has(source));
}

/** A refund or an installment follows its purchase, so a changed month can affect the later ones. */
function listAffectedMonths(previous: AccountData, personal: AccountData): Month[] {
  const previousPartitions = new Set(previous.transactions);
  const changesEveryMonth = SOURCE_COLLECTIONS.some(
    (name) => name !== 'transactions' && personal[name as keyof AccountData] !== previous[name as keyof AccountData],
  );
  const oldestIndex = personal.transactions.findLastIndex(
    (partition) => changesEveryMonth || !previousPartitions.has(partition),
  );
  return personal.transactions.slice(0, oldestIndex + 1).map(({ month }) => month);
}

/** Leaves every other projection alone: this phone may not have the latest version of its source. */
function planChangedProjections(household: Household, previous: AccountData): RecordChange[] {
  const { personal, shared } = household;
  const changes = listAffectedMonths(previous, personal).flatMap((month) => {
    const previousSources = listSharedSources(previous, shared.ledger.id, month);
    const sources = listSharedSources(personal, shared.ledger.id, month);
    const added = subtractSources(sources, previousSources);
    const staleIds = subtractSources(previousSources, sources).map(({ id }) => getProjectionId(personal, id));
    if (added.length + staleIds.length === 0) return [];
    return planDifferences(household, getOwnProjections(shared, month), added, staleIds);
  });
  // A source that moved to another month is both withdrawn and written, and the later change holds.
  return [...changes.filter(({ record }) => record.deleted), ...changes.filter(({ record }) => !record.deleted)];
}

/** Returns the changes to the user's shared ledgers that follow from committing `records` on `previous`. */
export function planCommitProjections(
  previous: AccountData,
  records: readonly StoredRecord[],
  getLedgerData: (ledgerId: string) => AccountData | undefined,
): RecordChange[] {
  const sharedLedgers = previous.ledgers.filter(({ isShared }) => isShared);
  if (sharedLedgers.length === 0) return [];
  const sourceRecords = records.filter(
    ({ collection, record }: RecordAddress) =>
      SOURCE_COLLECTIONS.includes(collection) && (record.ledgerId ?? previous.ledger.id) === previous.ledger.id,
  );
  const [firstRecord] = sourceRecords;
  if (!firstRecord) return [];

  const personal = previewChanges(previous, sourceRecords, firstRecord.record.updatedAt);
  return sharedLedgers
    .filter(({ id }) => hasSharingChoice(previous, id) || hasSharingChoice(personal, id))
    .flatMap(({ id }) => getLedgerData(id) ?? [])
    .flatMap((shared) => planChangedProjections({ personal, shared }, previous));
}
