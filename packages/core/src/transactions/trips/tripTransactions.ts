import { addDays, countDaysBetween, isDateInRange } from '@safi/core/calendar';
import { affectsSpending, getTransactionsInRange, isEditableBy, listTripCandidates } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type Transaction, type Trip } from '@safi/core/records';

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

/** Returns the trip of the purchase that `refund` refunds. */
export function findPurchaseTrip(data: AccountData, refund: Pick<Transaction, 'refundOfId'>): Trip | undefined {
  if (refund.refundOfId === undefined) return undefined;
  return findTrip(data, findInPartitions(data.transactions, refund.refundOfId)?.tripId);
}

/** Latest start first. */
export function listTrips(data: Pick<AccountData, 'trips'>): Trip[] {
  return [...data.trips].sort((first, second) => countDaysBetween(first.startDate, second.startDate));
}

/** Removes the installment payments whose purchase is also in `transactions`, which would count it twice. */
function omitCoveredPayments(transactions: Transaction[]): Transaction[] {
  const planIds = new Set(transactions.map(({ installmentPlanId }) => installmentPlanId));
  return transactions.filter(({ link }) => !(link?.kind === 'installment' && planIds.has(link.id)));
}

/** Newest first. Includes a refund that arrived after its purchase was assigned. */
export function listTripTransactions(data: AccountData, tripId: string): Transaction[] {
  const candidates = data.transactions.flatMap((partition) => listTripCandidates(partition));
  const assignedIds = new Set<string | undefined>(
    candidates.filter((candidate) => candidate.tripId === tripId).map(({ id }) => id),
  );
  const transactions = candidates.filter(
    (candidate) =>
      assignedIds.has(candidate.id) || (assignedIds.has(candidate.refundOfId) && !findTrip(data, candidate.tripId)),
  );
  return omitCoveredPayments(transactions);
}

/** Budgets count the payments of an installment plan. A trip counts the whole purchase, on its date. */
export function omitInstallmentPlan(transaction: Transaction): Transaction {
  return { ...transaction, installmentPlanId: undefined };
}

/** True when the transaction would change a trip's total. */
export function canJoinTrip(transaction: Transaction): boolean {
  return affectsSpending(omitInstallmentPlan(transaction));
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
    .filter((transaction) => isEditableBy(transaction, data.profile.id))
    .filter(({ link, tripId }) => !link && !findTrip(data, tripId))
    .filter((transaction) => canJoinTrip(transaction) && !includedTransactions.has(transaction))
    .flatMap((transaction) => {
      const isDuringTrip = isDateInRange(transaction.localDate, trip);
      const isTravel = transaction.categoryId === 'travel' || (isAbroad && transaction.currency === trip.currency);
      return isDuringTrip || isTravel ? { transaction, isLikely: isDuringTrip && (isTravel || !isAbroad) } : [];
    });
}
