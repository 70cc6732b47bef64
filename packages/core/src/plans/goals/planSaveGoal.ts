import { getLocalDate, type Instant } from '@safi/core/calendar';
import { deriveId, type AccountData, type Goal, type RecordChange } from '@safi/core/records';

import { planAddMovement } from '../movements/planMovements';
import { findPlan, getImmutableFields, type PlanInput } from '../movements/planRecords';

export interface GoalInput extends Omit<PlanInput<Goal>, 'isDone'> {
  /** The amount that was saved before the goal was created. It becomes the first entry. */
  openingMinor?: number;
}

export function planSaveGoal(data: AccountData, { openingMinor, ...input }: GoalInput, now: Instant): RecordChange[] {
  const goal = {
    isDone: findPlan(data.goals, input.id)?.isDone,
    ...input,
    ...getImmutableFields(data, 'goals', input, now),
  };
  const change: RecordChange = { collection: 'goals', record: goal };
  if (!openingMinor) return [change];
  const date = getLocalDate(now, data.ledger.timeZone);
  const opening = { id: deriveId(goal.id, 'opening'), isIncrease: true, amountMinor: openingMinor, date };
  return [change, ...planAddMovement(data, goal, opening, now)];
}

export function planSetGoalDone(data: AccountData, goalId: string, isDone: boolean): RecordChange[] {
  const goal = findPlan(data.goals, goalId);
  return goal ? [{ collection: 'goals', record: { ...goal, isDone } }] : [];
}
