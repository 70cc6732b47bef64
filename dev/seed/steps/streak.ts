import { planActiveDay } from '@safi/core/ledger';
import type { RecordChange } from '@safi/core/records';

import { getPastInstant, type SeedContext } from '../seedContext';

const STREAK_DAY_COUNT = 12;

export function seedStreak(context: SeedContext): RecordChange[] {
  const instants = Array.from({ length: STREAK_DAY_COUNT }, (_, daysAgo) => getPastInstant(context, daysAgo, '08:00'));
  return instants.flatMap((instant) => planActiveDay(context.data, instant));
}
