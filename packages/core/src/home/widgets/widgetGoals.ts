import type { LocalDate } from '@safi/core/calendar';
import { listGoalProgress } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

export interface WidgetGoal {
  name: string;
  savedMinor: number;
  /** Greater than 0. */
  targetMinor: number;
  currency: string;
}

/** In display order. Omits a spent goal, whose `savedMinor` of 0 would draw an empty bar. */
export function listWidgetGoals(data: AccountData, today: LocalDate): WidgetGoal[] {
  return listGoalProgress(data, today)
    .filter(({ isSpent }) => !isSpent)
    .map(({ goal: { name, targetMinor, currency }, savedMinor }) => ({
      name,
      savedMinor,
      targetMinor,
      currency,
    }));
}
