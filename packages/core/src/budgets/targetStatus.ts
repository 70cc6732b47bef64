import type { BudgetOverview } from './budgetOverview';
import { getBudgetState } from './budgetProgress';

/** The share of the target by which spending can pass the pace mark and still be on track. */
const PACE_TOLERANCE = 0.05;

export type TargetStatus = 'onTrack' | 'abovePace' | 'warning' | 'overWithBills' | 'over' | 'withinTarget';

/** Returns undefined when the period has no target. */
export function getTargetStatus({ target, current }: BudgetOverview): TargetStatus | undefined {
  if (!target) return undefined;
  if (!current) return target.state === 'over' ? 'over' : 'withinTarget';
  const { targetMinor, spentMinor, waitingMinor, availableMinor } = current.safeToSpend;
  const state = getBudgetState(spentMinor + waitingMinor, targetMinor);
  if (state === 'over') return 'over';
  if (availableMinor < 0) return 'overWithBills';
  if (state === 'warning') return 'warning';
  return (spentMinor + waitingMinor) / targetMinor > current.targetPaceRatio + PACE_TOLERANCE ? 'abovePace' : 'onTrack';
}
