import { addDays, countDaysInRange, isDateInRange, type LocalDate } from '@safi/core/calendar';
import { findPrice, getTransactionEffect, type CategoryAmount, type RatePair } from '@safi/core/ledger';
import { convertAmount, scaleAmount } from '@safi/core/money';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction, Trip } from '@safi/core/records';

import { findMissingRate } from '../missingRate';
import { listTripTransactions, MAX_TRIP_DAY_COUNT, omitInstallmentPlan } from './tripTransactions';

/** Spending in the trip's currency and in the ledger's. Each leaves out the amounts that have no rate to it. */
export interface TripAmounts {
  tripMinor: number;
  ledgerMinor: number;
}

export interface TripGroup extends TripAmounts {
  /** A date or a category id. */
  key: string;
  /** The group's part of the trip's total. */
  ratio: number;
  transactionIds: string[];
}

export interface TripSummary {
  transactions: Transaction[];
  total: TripAmounts;
  /** False when `total.tripMinor` leaves out a transaction. */
  isTripTotalComplete: boolean;
  /** Earliest first. Includes dates outside the trip, such as that of a booking. */
  days: TripGroup[];
  /** Largest first. */
  categories: TripGroup[];
  /** One entry for each transaction that is left out of either currency. */
  missingRates: (RatePair & { date: LocalDate })[];
}

interface TripPart extends TripAmounts {
  transaction: Transaction;
  categoryId: string;
}

/** Prefers the amounts that the transaction states to a stored rate. Returns undefined when no rate is known. */
function findSpending(data: AccountData, transaction: Transaction, currency: string): CategoryAmount[] | undefined {
  for (const sourceCurrency of [currency, transaction.currency, data.ledger.currency]) {
    const { spending, isRateMissing } = getTransactionEffect(transaction, sourceCurrency);
    if (isRateMissing) continue;
    if (sourceCurrency === currency) return spending;
    const rate = findPrice(data, sourceCurrency, currency, transaction.localDate);
    if (!rate) continue;
    return spending.map(({ categoryId, amountMinor }) => ({
      categoryId,
      amountMinor: convertAmount({ amountMinor, currency: sourceCurrency }, currency, rate.price),
    }));
  }
  return undefined;
}

function sumAmounts(parts: readonly TripAmounts[]): TripAmounts {
  return { tripMinor: sumBy(parts, (part) => part.tripMinor), ledgerMinor: sumBy(parts, (part) => part.ledgerMinor) };
}

function getRatio(amounts: TripAmounts, total: TripAmounts): number {
  if (total.ledgerMinor > 0) return amounts.ledgerMinor / total.ledgerMinor;
  return total.tripMinor > 0 ? amounts.tripMinor / total.tripMinor : 0;
}

function groupParts(parts: readonly TripPart[], getKey: (part: TripPart) => string): TripGroup[] {
  const total = sumAmounts(parts);
  return [...groupBy(parts, getKey)].map(([key, group]) => {
    const amounts = sumAmounts(group);
    const transactionIds = [...new Set(group.map(({ transaction }) => transaction.id))];
    return { ...amounts, key, ratio: getRatio(amounts, total), transactionIds };
  });
}

export function getTripSummary(data: AccountData, trip: Trip): TripSummary {
  const transactions = listTripTransactions(data, trip.id);
  const tripPair = { asset: trip.currency, currency: data.ledger.currency };
  const parts: TripPart[] = [];
  const missingRates: TripSummary['missingRates'] = [];
  let isTripTotalComplete = true;

  for (const transaction of transactions.map(omitInstallmentPlan)) {
    const ledgerSpending = findSpending(data, transaction, data.ledger.currency);
    const tripSpending = findSpending(data, transaction, trip.currency);
    for (const { categoryId, amountMinor } of ledgerSpending ?? [])
      parts.push({ transaction, categoryId, tripMinor: 0, ledgerMinor: amountMinor });
    for (const { categoryId, amountMinor } of tripSpending ?? [])
      parts.push({ transaction, categoryId, tripMinor: amountMinor, ledgerMinor: 0 });
    if (!tripSpending) isTripTotalComplete = false;
    if (!ledgerSpending || !tripSpending)
      missingRates.push({ ...(findMissingRate(data, transaction) ?? tripPair), date: transaction.localDate });
  }

  const days = groupParts(parts, ({ transaction }) => transaction.localDate);
  const categories = groupParts(parts, ({ categoryId }) => categoryId);
  return {
    transactions,
    total: sumAmounts(parts),
    isTripTotalComplete,
    days: days.sort((first, second) => (first.key < second.key ? -1 : 1)),
    categories: categories.sort((first, second) => second.ratio - first.ratio),
    missingRates,
  };
}

/** Returns the spending of each trip day up to `today`, and their average, in the trip's currency. */
export function getDailySpending(
  trip: Trip,
  { days }: TripSummary,
  today: LocalDate,
): { points: { date: LocalDate; amountMinor: number }[]; averageMinor: number } {
  const dayCount = Math.min(countDaysInRange(trip), MAX_TRIP_DAY_COUNT);
  const points = Array.from({ length: dayCount }, (_, index) => addDays(trip.startDate, index))
    .filter((date) => isDateInRange(date, { startDate: trip.startDate, endDate: today }))
    .map((date) => ({ date, amountMinor: days.find(({ key }) => key === date)?.tripMinor ?? 0 }));
  const totalMinor = sumBy(points, ({ amountMinor }) => amountMinor);
  return { points, averageMinor: scaleAmount(totalMinor, 1, Math.max(points.length, 1)) };
}
