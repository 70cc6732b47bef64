import type { RunningBalanceCheck } from '../statement';

export interface BalanceStep {
  rowNumber: number;
  /** Positive for money in. */
  changeMinor: number;
  /** The balance after the change, where the row states one. */
  balanceMinor?: number;
}

interface BalanceComparison {
  matchCount: number;
  mismatchedRowNumbers: number[];
}

export function compareInOrder(steps: readonly BalanceStep[], changeSign: 1 | -1): BalanceComparison {
  const comparison: BalanceComparison = { matchCount: 0, mismatchedRowNumbers: [] };
  let previousMinor: number | undefined;
  let pendingChangeMinor: number | undefined;
  for (const { rowNumber, changeMinor, balanceMinor } of steps) {
    if (changeMinor !== 0) pendingChangeMinor = (pendingChangeMinor ?? 0) + changeSign * changeMinor;
    if (balanceMinor === undefined) continue;
    if (previousMinor !== undefined && pendingChangeMinor !== undefined) {
      if (previousMinor + pendingChangeMinor === balanceMinor) comparison.matchCount += 1;
      else comparison.mismatchedRowNumbers.push(rowNumber);
    }
    previousMinor = balanceMinor;
    pendingChangeMinor = undefined;
  }
  return comparison;
}

function selectBetter(first: BalanceComparison, second: BalanceComparison): BalanceComparison {
  return second.matchCount > first.matchCount ? second : first;
}

/** Tests each stated balance against the one before it, oldest or newest first. A `changeSign` of -1 negates the changes. */
export function compareBalances(steps: readonly BalanceStep[], changeSign: 1 | -1 = 1): BalanceComparison {
  const comparison = compareInOrder(steps, changeSign);
  if (comparison.matchCount > 0 && comparison.mismatchedRowNumbers.length === 0) return comparison;
  return selectBetter(comparison, compareInOrder(steps.toReversed(), changeSign));
}

/** A card's statement may print the debt as a positive balance. */
export function checkRunningBalance(steps: readonly BalanceStep[], isCard: boolean): RunningBalanceCheck {
  const comparison = compareBalances(steps);
  const { matchCount, mismatchedRowNumbers } = isCard
    ? selectBetter(comparison, compareBalances(steps, -1))
    : comparison;
  const [firstRowNumber] = mismatchedRowNumbers;
  if (firstRowNumber === undefined) return { status: matchCount > 0 ? 'matches' : 'absent' };
  return { status: 'differs', firstRowNumber };
}
