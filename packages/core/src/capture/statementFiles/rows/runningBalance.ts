import type { BalanceCheck } from '../statement';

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
  /** The steps in the order in which they were compared. */
  steps: readonly BalanceStep[];
}

export function compareInOrder(steps: readonly BalanceStep[], changeSign: 1 | -1): BalanceComparison {
  const comparison: BalanceComparison = { matchCount: 0, mismatchedRowNumbers: [], steps };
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

function selectByMatchCount(first: BalanceComparison, second: BalanceComparison): BalanceComparison {
  return second.matchCount > first.matchCount ? second : first;
}

/** Tests each stated balance against the one before it, oldest or newest first. A `changeSign` of -1 negates the changes. */
export function compareBalances(steps: readonly BalanceStep[], changeSign: 1 | -1 = 1): BalanceComparison {
  const comparison = compareInOrder(steps, changeSign);
  if (comparison.matchCount > 0 && comparison.mismatchedRowNumbers.length === 0) return comparison;
  return selectByMatchCount(comparison, compareInOrder(steps.toReversed(), changeSign));
}

/** Finds the first transaction after a balance that moved without one: a second account, or a row whose amount was lost. */
function findStepAfterJump(steps: readonly BalanceStep[]): BalanceStep | undefined {
  let hasTransaction = false;
  let balancesSinceTransaction: number[] = [];
  for (const step of steps) {
    if (step.changeMinor !== 0) {
      if (hasTransaction && balancesSinceTransaction[0] !== balancesSinceTransaction.at(-1)) return step;
      hasTransaction = true;
      balancesSinceTransaction = [];
    }
    if (step.balanceMinor !== undefined) balancesSinceTransaction.push(step.balanceMinor);
  }
  return undefined;
}

/** Finds the first transaction that no later balance includes: a pending row or a footer. */
function findStepAfterLastBalance(steps: readonly BalanceStep[]): BalanceStep | undefined {
  const lastIndex = steps.findLastIndex(({ balanceMinor }) => balanceMinor !== undefined);
  return steps.slice(lastIndex + 1).find(({ changeMinor }) => changeMinor !== 0);
}

/** A card's statement may print the debt as a positive balance. */
function compareWithEitherSign(steps: readonly BalanceStep[], isCard: boolean): BalanceComparison {
  const comparison = compareBalances(steps);
  return isCard ? selectByMatchCount(comparison, compareBalances(steps, -1)) : comparison;
}

/** Returns the numbers of the rows that lead from one balance to the next without a difference. */
export function listConfirmedRowNumbers(steps: readonly BalanceStep[], isCard: boolean): Set<number> {
  const comparison = compareWithEitherSign(steps, isCard);
  const mismatchedRowNumbers = new Set(comparison.mismatchedRowNumbers);
  const confirmedRowNumbers = new Set<number>();
  let intervalSteps: BalanceStep[] | undefined;
  for (const step of comparison.steps) {
    intervalSteps?.push(step);
    if (step.balanceMinor === undefined) continue;
    const isConfirmed =
      !mismatchedRowNumbers.has(step.rowNumber) && intervalSteps?.some(({ changeMinor }) => changeMinor);
    if (isConfirmed) intervalSteps?.forEach(({ rowNumber }) => confirmedRowNumbers.add(rowNumber));
    intervalSteps = [];
  }
  return confirmedRowNumbers;
}

export function checkRunningBalance(steps: readonly BalanceStep[], isCard: boolean): BalanceCheck {
  const { matchCount, mismatchedRowNumbers, steps: orderedSteps } = compareWithEitherSign(steps, isCard);
  if (matchCount === 0 && mismatchedRowNumbers.length === 0) return { status: 'absent' };
  const firstRowNumber =
    mismatchedRowNumbers[0] ?? (findStepAfterJump(orderedSteps) ?? findStepAfterLastBalance(orderedSteps))?.rowNumber;
  return firstRowNumber === undefined ? { status: 'matches' } : { status: 'differs', firstRowNumber };
}
