import { clampDate, countDaysInRange, type LocalDate } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import type { AccountData, Trip } from '@safi/core/records';

import type { TripSummary } from './tripSummary';

/** In the ledger's currency. */
export interface TripBudget {
  limitMinor: number;
  spentMinor: number;
  /** Negative when over the budget. */
  remainingMinor: number;
  spentRatio: number;
  /** The trip's days from today on. 0 once it has ended. */
  remainingDayCount: number;
  /** What is left for each of those days. */
  dailyMinor: number;
}

/** Returns undefined when the trip has no budget, or its budget has no rate to the ledger's currency. */
export function findTripBudget(
  data: AccountData,
  trip: Trip,
  { total }: TripSummary,
  today: LocalDate,
): TripBudget | undefined {
  const limitMinor = trip.budget && convertOnDate(data, trip.budget, data.ledger.currency, trip.startDate);
  if (!limitMinor) return undefined;
  const spentMinor = total.ledgerMinor;
  const remainingMinor = limitMinor - spentMinor;
  const remainingDayCount = today > trip.endDate ? 0 : countDaysInRange({ ...trip, startDate: clampDate(today, trip) });
  const dailyMinor = remainingDayCount > 0 ? Math.max(0, Math.floor(remainingMinor / remainingDayCount)) : 0;
  return { limitMinor, spentMinor, remainingMinor, spentRatio: spentMinor / limitMinor, remainingDayCount, dailyMinor };
}
