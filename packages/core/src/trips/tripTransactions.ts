import { addDays, countDaysBetween, isDateInRange, type DateRange } from '../calendar';
import { getMovementKind, getTransactionsInRange } from '../ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction, type Trip } from '../records';

export const MAX_TRIP_DAY_COUNT = 366;
const BOOKING_DAY_COUNT = 60;
const LATE_CHARGE_DAY_COUNT = 7;

export interface TripSuggestion {
  transaction: Transaction;
  /** Selected by default. */
  isLikely: boolean;
}

/** A deleted trip is not found, so its transactions belong to no trip. */
export function findTrip(data: Pick<AccountData, 'trips'>, tripId: string | undefined): Trip | undefined {
  return data.trips.find(({ id }) => id === tripId);
}

/** Latest start first. */
export function listTrips(data: Pick<AccountData, 'trips'>): Trip[] {
  return [...data.trips].sort((first, second) => countDaysBetween(first.startDate, second.startDate));
}

export function countTripDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

const listAssignedOrRefunds = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter(({ tripId, refundOfId }) => tripId !== undefined || refundOfId !== undefined),
);

/** Newest first. Includes a refund that arrived after its purchase was assigned. */
export function listTripTransactions(data: AccountData, tripId: string): Transaction[] {
  const candidates = data.transactions.flatMap((partition) => listAssignedOrRefunds(partition));
  const assignedIds = new Set<string | undefined>(
    candidates.filter((candidate) => candidate.tripId === tripId).map(({ id }) => id),
  );
  return candidates.filter(
    (candidate) =>
      assignedIds.has(candidate.id) || (assignedIds.has(candidate.refundOfId) && !findTrip(data, candidate.tripId)),
  );
}

/** True when the transaction would change a trip's total. */
export function canJoinTrip(transaction: Transaction): boolean {
  const kind = getMovementKind(transaction);
  return kind === 'spending' || kind === 'refund' || transaction.feeMinor !== undefined;
}

/** Returns the unscheduled spending of the trip's dates, and travel or trip-currency spending around them. */
export function suggestTripTransactions(data: AccountData, trip: Trip): TripSuggestion[] {
  const isAbroad = trip.currency !== data.ledger.currency;
  const searchRange = {
    startDate: addDays(trip.startDate, -BOOKING_DAY_COUNT),
    endDate: addDays(trip.endDate, LATE_CHARGE_DAY_COUNT),
  };
  const includedTransactions = new Set(listTripTransactions(data, trip.id));
  return getTransactionsInRange(data, searchRange)
    .filter(({ createdBy, link, tripId }) => createdBy === data.profile.id && !link && !findTrip(data, tripId))
    .filter((transaction) => canJoinTrip(transaction) && !includedTransactions.has(transaction))
    .flatMap((transaction) => {
      const isDuringTrip = isDateInRange(transaction.localDate, trip);
      const isTravel = transaction.categoryId === 'travel' || (isAbroad && transaction.currency === trip.currency);
      return isDuringTrip || isTravel ? { transaction, isLikely: isDuringTrip && (isTravel || !isAbroad) } : [];
    });
}
