import type { LocalDate } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';
import { findMissingRate, getTripSummary, listTrips } from '@safi/core/transactions';

import type { Query } from '../query';
import type { Answer } from './answer';

/** A trip's cost is that of its own screen, whatever the dates of its transactions. */
export function answerTrips(data: AccountData, { measure, recordIds, categoryId }: Query, today: LocalDate): Answer {
  const namedTrips = listTrips(data).filter(({ id }) => recordIds?.includes(id) ?? true);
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
