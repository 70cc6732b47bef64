import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';

type TripData = Pick<AccountData, 'trips' | 'transactions'>;
type ExclusionTest = (transaction: Pick<Transaction, 'id' | 'isExcludedFromBudget' | 'tripId'>) => boolean;

/** No id contains it. */
const ID_SEPARATOR = '/';

/** Returns the month's transactions that can belong to a trip: directly, or as the refund of one that does. */
export const listTripCandidates = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ tripId, refundOfId }) => tripId !== undefined || refundOfId !== undefined),
);

const appendRefundIds = memoizeByPartition((transactions: MonthPartitions<Transaction>, ...tripIds: string[]) => {
  const candidates = transactions.flatMap((partition) => listTripCandidates(partition));
  const purchaseIds = new Set(candidates.filter(({ tripId = '' }) => tripIds.includes(tripId)).map(({ id }) => id));
  const refunds = candidates.filter(({ tripId, refundOfId = '' }) => !tripId && purchaseIds.has(refundOfId));
  return [...tripIds, ...refunds.map(({ id }) => id)].join(ID_SEPARATOR);
});

/** Joins the ids of the excluded trips and of their later refunds into a string, which can be a memoization key. */
export function getExclusionKey({ trips, transactions }: TripData): string {
  const tripIds = trips.filter(({ isExcludedFromBudget }) => isExcludedFromBudget).map(({ id }) => id);
  return tripIds.length === 0 ? '' : appendRefundIds(transactions, ...tripIds);
}

/** Returns a test for the transactions that budgets leave out, by their own setting or by their trip's. */
export function createExclusionTest(exclusionKey: string): ExclusionTest {
  const ids = new Set<string | undefined>(exclusionKey.split(ID_SEPARATOR));
  return ({ id, isExcludedFromBudget, tripId }) => isExcludedFromBudget === true || ids.has(tripId ?? id);
}

/** True when the trip of `transaction` keeps it out of budgets, whatever its own setting. */
export function isExcludedByTrip(data: TripData, { id, tripId }: Transaction): boolean {
  return createExclusionTest(getExclusionKey(data))({ id, tripId });
}
