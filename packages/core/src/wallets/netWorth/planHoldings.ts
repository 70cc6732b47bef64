import { listCircleProgress, listMovements, sumMovements, type PlanMovement } from '@safi/core/plans';
import { memoizeByPartition, type AccountData, type PlanRecord } from '@safi/core/records';

import { getMoneyValuation, type Cutoff } from '../valuation';
import type { Holding } from './holding';

interface PlanBalance {
  plan: PlanRecord;
  movements: readonly PlanMovement[];
  /** A positive balance is owed by the user. */
  isLiability?: boolean;
}

/** Returns the plan's balance at `cutoff`, and an unpriced holding for each movement whose exchange rate is missing. */
function listPlanHoldings(
  data: AccountData,
  { plan: { name, currency }, movements, isLiability }: PlanBalance,
  cutoff: Cutoff,
): Holding[] {
  const countedMovements = movements.filter(({ occurredAt }) => occurredAt <= cutoff.instant);
  const amountMinor = (isLiability ? -1 : 1) * sumMovements(countedMovements);
  const valuations = [
    ...(amountMinor === 0 ? [] : [getMoneyValuation(data, { amountMinor, currency }, cutoff.date)]),
    ...countedMovements.filter(({ missingRate }) => missingRate).map(({ missingRate }) => ({ missingRate })),
  ];
  // A foreign plan needs Pro, like the foreign wallet that its money came from.
  return valuations.map((valuation) => ({ ...valuation, name, requiresPro: currency !== data.ledger.currency }));
}

// The trend values one snapshot at six cutoffs, so the movements are listed once per snapshot.
const listDebtBalances = memoizeByPartition((data: AccountData): PlanBalance[] =>
  data.debts.map((plan) => ({ plan, movements: listMovements(data, plan), isLiability: plan.direction === 'iOwe' })),
);
const listCircleBalances = memoizeByPartition((data: AccountData): PlanBalance[] =>
  listCircleProgress(data).map(({ circle, movements }) => ({ plan: circle, movements })),
);

/** Returns each debt's balance at `cutoff`: positive when it is owed to the user. */
export function listDebtHoldings(data: AccountData, cutoff: Cutoff): Holding[] {
  return listDebtBalances(data).flatMap((balance) => listPlanHoldings(data, balance, cutoff));
}

/** Returns each circle's contributions paid less its payout received, up to `cutoff`. */
export function listCircleHoldings(data: AccountData, cutoff: Cutoff): Holding[] {
  return listCircleBalances(data).flatMap((balance) => listPlanHoldings(data, balance, cutoff));
}
