import { addMonths, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { getCurrencyExponent } from '@safi/core/money';
import type { AccountData, Goal, Transaction } from '@safi/core/records';

import { listMovements, sumMovements, type PlanMovement } from '../movements/movements';
import { sortOldestFirst } from '../movements/planRecords';
import { getPaidAmount } from '../schedule/linkCandidates';

const MAX_MONTH_DAY_COUNT = 31;

export interface GoalFigures {
  status: 'active' | 'overdue' | 'reached';
  remainingMinor: number;
  /** `savedMinor ÷ targetMinor`, at most 1 and rounded down to a whole percent. */
  ratio: number;
  /** Set for an active goal with a due date. */
  monthlyMinor?: number;
}

export interface GoalProgress extends GoalFigures {
  goal: Goal;
  /** Newest first. */
  movements: PlanMovement[];
  savedMinor: number;
  /** The target was reached and then withdrawn: wholly, or partly with `goal.isDone`. The status stays `reached`. */
  isSpent: boolean;
  /** The target was reached, and a withdrawal has reopened the goal. */
  canMarkDone: boolean;
}

function countWholeMonths(startDate: LocalDate, endDate: LocalDate): number {
  let monthCount = Math.floor(countDaysBetween(startDate, endDate) / MAX_MONTH_DAY_COUNT);
  while (addMonths(startDate, monthCount + 1) <= endDate) monthCount += 1;
  return monthCount;
}

/** Divides `remainingMinor` over the whole months until `dueDate` (at least one), rounded up to a major unit. */
export function calculateMonthlyAmount(
  { remainingMinor, currency, dueDate }: { remainingMinor: number; currency: string; dueDate: LocalDate },
  today: LocalDate,
): number {
  const unitMinor = 10 ** getCurrencyExponent(currency);
  const monthCount = Math.max(1, countWholeMonths(today, dueDate));
  return Math.min(remainingMinor, Math.ceil(remainingMinor / (monthCount * unitMinor)) * unitMinor);
}

/** `targetMinor` must be positive. */
export function calculateGoalFigures(
  { targetMinor, currency, dueDate }: Pick<Goal, 'targetMinor' | 'currency' | 'dueDate'>,
  savedMinor: number,
  today: LocalDate,
): GoalFigures {
  const remainingMinor = Math.max(0, targetMinor - savedMinor);
  const ratio = Math.min(1, Math.floor((100 * savedMinor) / targetMinor) / 100);
  const figures = { remainingMinor, ratio };

  if (remainingMinor === 0) return { ...figures, status: 'reached' };
  if (dueDate === undefined) return { ...figures, status: 'active' };
  if (dueDate < today) return { ...figures, status: 'overdue' };
  const monthlyMinor = calculateMonthlyAmount({ remainingMinor, currency, dueDate }, today);
  return { ...figures, status: 'active', monthlyMinor };
}

function calculatePeakBalance(newestFirstMovements: readonly PlanMovement[]): number {
  let balanceMinor = 0;
  let peakMinor = 0;
  for (const { amountMinor } of [...newestFirstMovements].reverse()) {
    balanceMinor += amountMinor;
    peakMinor = Math.max(peakMinor, balanceMinor);
  }
  return peakMinor;
}

export function getGoalProgress(data: AccountData, goal: Goal, today: LocalDate): GoalProgress {
  const movements = listMovements(data, goal);
  // Deleting a contribution can leave more withdrawn than contributed.
  const savedMinor = Math.max(0, sumMovements(movements));
  const isWithdrawn = savedMinor < goal.targetMinor && calculatePeakBalance(movements) >= goal.targetMinor;
  const isSpent = isWithdrawn && (savedMinor === 0 || goal.isDone === true);
  const figures = calculateGoalFigures(goal, isSpent ? goal.targetMinor : savedMinor, today);
  return { ...figures, goal, movements, savedMinor, isSpent, canMarkDone: isWithdrawn && !isSpent };
}

/** Oldest first, with reached goals last. */
export function listGoalProgress(data: AccountData, today: LocalDate): GoalProgress[] {
  return sortOldestFirst(data.goals)
    .map((goal) => getGoalProgress(data, goal, today))
    .sort((first, second) => Number(first.status === 'reached') - Number(second.status === 'reached'));
}

/** Returns the most that the withdrawal `movementId` can take: the savings without it. */
export function getMaxWithdrawal(movements: readonly PlanMovement[], movementId: string): number {
  return sumMovements(movements.filter(({ id }) => id !== movementId));
}

/** True when the savings of `goal` cover `transaction`. An amount with no exchange rate counts as 0. */
export function canWithdrawFromGoal(data: AccountData, goal: Goal, transaction: Transaction): boolean {
  const amountMinor = getPaidAmount(data, transaction, goal.currency) ?? 0;
  return amountMinor <= getMaxWithdrawal(listMovements(data, goal), transaction.id);
}
