import type { LocalDate } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Trip } from '@safi/core/records';
import { findMissingRate, findTripBudget, getTripSummary, listTrips } from '@safi/core/transactions';

import type { Query } from '../query';
import type { Answer } from './answer';

function listNamedTrips(data: AccountData, recordIds: Query['recordIds']): Trip[] {
  return listTrips(data).filter(({ id }) => recordIds?.includes(id) ?? true);
}

/** A trip's cost is that of its own screen, whatever the dates of its transactions. */
export function answerTrips(data: AccountData, { measure, recordIds, categoryId }: Query, today: LocalDate): Answer {
  const namedTrips = listNamedTrips(data, recordIds);
  const queriedTrips =
    measure === 'lastTrip' ? namedTrips.filter(({ startDate }) => startDate <= today).slice(0, 1) : namedTrips;
  if (queriedTrips.length === 0) return { outcome: 'noTrips' };

  const trips = queriedTrips.map((trip) => {
    const { total, categories, transactions } = getTripSummary(data, trip);
    const amounts = categoryId === undefined ? total : categories.find(({ key }) => key === categoryId);
    const isRateMissing = transactions.some((transaction) => findMissingRate(data, transaction));
    return { trip, amountMinor: amounts?.ledgerMinor ?? 0, isRateMissing };
  });
  return {
    outcome: 'trips',
    amountMinor: sumBy(trips, ({ amountMinor }) => amountMinor),
    isRateMissing: trips.some(({ isRateMissing }) => isRateMissing),
    trips,
  };
}

/** Of several trips, selects the current or next one, else the latest. */
export function answerTripBudget(data: AccountData, { recordIds }: Query, today: LocalDate): Answer {
  const namedTrips = listNamedTrips(data, recordIds);
  const trip = namedTrips.filter(({ endDate }) => endDate >= today).at(-1) ?? namedTrips[0];
  if (!trip) return { outcome: 'noTrips' };
  const { trips, isRateMissing } = answerTrips(data, { measure: 'trips', recordIds: [trip.id] }, today);
  const budget = findTripBudget(data, trip, getTripSummary(data, trip), today);
  if (!budget) return { outcome: 'noTripBudget', trips, isRateMissing };
  return {
    outcome: budget.remainingMinor < 0 ? 'overLimit' : 'withinLimit',
    amountMinor: Math.abs(budget.remainingMinor),
    detailMinor: budget.limitMinor,
    isRateMissing,
    trips,
  };
}
