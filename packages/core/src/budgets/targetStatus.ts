import type { BudgetOverview } from './budgetOverview';

/** The share of the target by which spending can pass the pace mark and still be on track. */
const PACE_TOLERANCE = 0.05;

export type TargetStatus = 'onTrack' | 'abovePace' | 'warning' | 'overWithBills' | 'over' | 'withinTarget';

/** Returns undefined when the period has no target. */
export function getTargetStatus({ target, current }: BudgetOverview): TargetStatus | undefined {
  if (!target) return undefined;
  if (target.state === 'over') return 'over';
  if (!current) return 'withinTarget';
  if (current.safeToSpend.unpaidBillsMinor > target.remainingMinor) return 'overWithBills';
  if (target.state === 'warning') return 'warning';
  return target.spentRatio > current.targetPaceRatio + PACE_TOLERANCE ? 'abovePace' : 'onTrack';
}
