import type { AccountData } from '../records';

export interface WidgetGoal {
  name: string;
  savedMinor: number;
  /** Greater than 0. */
  targetMinor: number;
  currency: string;
}

/** Each source returns its goals in display order. */
const GOAL_SOURCES: readonly ((data: AccountData) => WidgetGoal[])[] = [];

export function listWidgetGoals(data: AccountData): WidgetGoal[] {
  return GOAL_SOURCES.flatMap((listGoals) => listGoals(data));
}
