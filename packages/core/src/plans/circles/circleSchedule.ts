import type { LocalDate } from '@safi/core/calendar';
import type { Circle } from '@safi/core/records';

import { listNextDueDates } from '../schedule/dueDates';

type CircleTerm = Pick<Circle, 'startDate' | 'memberCount'>;

/** Index 0 is month 1. */
export function listCircleDueDates({ startDate, memberCount }: CircleTerm): LocalDate[] {
  return listNextDueDates({ frequency: 'monthly', interval: 1, startDate }, startDate, memberCount);
}

/** Returns the count of months that were due before `today`. */
export function countElapsedMonths(term: CircleTerm, today: LocalDate): number {
  return listCircleDueDates(term).filter((dueDate) => dueDate < today).length;
}

export function calculatePayout(
  circle: Pick<Circle, 'contributionMinor' | 'memberCount' | 'skipsOwnContribution'>,
): number {
  return circle.contributionMinor * (circle.memberCount - (circle.skipsOwnContribution ? 1 : 0));
}
