import type { LocalDate } from '../calendar';
import { listGoalProgress } from '../goals';
import type { AccountData } from '../records';

export interface WidgetGoal {
  name: string;
  savedMinor: number;
  /** Greater than 0. */
  targetMinor: number;
  currency: string;
}

/** In display order. */
export function listWidgetGoals(data: AccountData, today: LocalDate): WidgetGoal[] {
  return listGoalProgress(data, today).map(({ goal: { name, targetMinor, currency }, savedMinor }) => ({
    name,
    savedMinor,
    targetMinor,
    currency,
  }));
}
