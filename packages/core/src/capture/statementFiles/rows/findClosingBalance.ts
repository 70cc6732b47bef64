import { sumBy } from '@safi/core/primitives';

import { compareBalances, type BalanceStep } from './runningBalance';
import type { StatedBalances } from './statedBalances';

/** `sign` is -1 where the statement prints a debt as a positive balance. */
function listClosingBalances(steps: readonly BalanceStep[], balances: StatedBalances, sign: 1 | -1): number[] {
  const comparison = compareBalances(steps, sign);
  if (comparison.mismatchedRowNumbers.length > 0) return [];
  if (comparison.matchCount > 0) return comparison.steps.flatMap(({ balanceMinor }) => balanceMinor ?? []).slice(-1);
  const changeMinor = sign * sumBy(steps, (step) => step.changeMinor);
  return balances.closingMinors.filter((closingMinor) => balances.openingMinors.includes(closingMinor - changeMinor));
}

/**
 * Returns the balance after `steps`, which are oldest first, with a debt as negative. Undefined unless the rows prove
 * exactly one figure.
 */
export function findClosingBalance(
  steps: readonly BalanceStep[],
  balances: StatedBalances,
  isCard: boolean,
): number | undefined {
  const debts = isCard ? listClosingBalances(steps, balances, -1).map((debtMinor) => 0 - debtMinor) : [];
  const [closingMinor, ...others] = new Set([...listClosingBalances(steps, balances, 1), ...debts]);
  return others.length === 0 ? closingMinor : undefined;
}
