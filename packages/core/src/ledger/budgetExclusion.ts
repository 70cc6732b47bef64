import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

type TripData = Pick<AccountData, 'trips' | 'transactions'>;
type ExclusionTest = (transaction: Pick<Transaction, 'id' | 'isExcludedFromBudget' | 'tripId' | 'link'>) => boolean;

/** No id contains it. */
const ID_SEPARATOR = '/';

/** Returns the month's transactions that can belong to a trip: directly, or as the refund of one that does. */
export const listTripCandidates = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ tripId, refundOfId }) => tripId !== undefined || refundOfId !== undefined),
);

const appendDependentIds = memoizeByPartition((transactions: MonthPartitions<Transaction>, ...tripIds: string[]) => {
  const candidates = transactions.flatMap((partition) => listTripCandidates(partition));
  const purchases = candidates.filter(({ tripId = '' }) => tripIds.includes(tripId));
  const purchaseIds = new Set(purchases.map(({ id }) => id));
  const planIds = purchases.flatMap(({ installmentPlanId }) => installmentPlanId ?? []);
  const refunds = candidates.filter(({ tripId, refundOfId = '' }) => !tripId && purchaseIds.has(refundOfId));
  return [...tripIds, ...planIds, ...refunds.map(({ id }) => id)].join(ID_SEPARATOR);
});

/** Joins the ids of the excluded trips, their installment plans and their later refunds into a memoization key. */
export function getExclusionKey({ trips, transactions }: TripData): string {
  const tripIds = trips.filter(({ isExcludedFromBudget }) => isExcludedFromBudget).map(({ id }) => id);
  return tripIds.length === 0 ? '' : appendDependentIds(transactions, ...tripIds);
}

/** Returns a test for the transactions that budgets leave out, by their own setting or by their trip's. */
export function createExclusionTest(exclusionKey: string): ExclusionTest {
  const ids = new Set<string | undefined>(exclusionKey.split(ID_SEPARATOR));
  return ({ id, isExcludedFromBudget, tripId, link }) =>
    isExcludedFromBudget === true || ids.has(tripId ?? id) || ids.has(link?.id);
}

/** True when the trip of `transaction` keeps it out of budgets, whatever its own setting. */
export function isExcludedByTrip(data: TripData, { id, tripId, link }: Transaction): boolean {
  return createExclusionTest(getExclusionKey(data))({ id, tripId, link });
}
