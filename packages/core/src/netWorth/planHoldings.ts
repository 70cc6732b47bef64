import { listCircleProgress } from '../circles';
import { listMovements, sumMovements, type PlanMovement } from '../plans';
import type { AccountData, PlanRecord } from '../records';
import { getMoneyValuation, type Cutoff } from '../wallets';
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
    ...countedMovements.flatMap(({ missingRate }) => (missingRate ? { missingRate } : [])),
  ];
  // A foreign plan needs Pro, like the foreign wallet that its money came from.
  return valuations.map((valuation) => ({ ...valuation, name, requiresPro: currency !== data.ledger.currency }));
}

/** Returns each debt's balance at `cutoff`: positive when it is owed to the user. */
export function listDebtHoldings(data: AccountData, cutoff: Cutoff): Holding[] {
  return data.debts.flatMap((plan) =>
    listPlanHoldings(
      data,
      { plan, movements: listMovements(data, plan), isLiability: plan.direction === 'iOwe' },
      cutoff,
    ),
  );
}

/** Returns each circle's contributions paid less its payout received, up to `cutoff`. */
export function listCircleHoldings(data: AccountData, cutoff: Cutoff): Holding[] {
  return listCircleProgress(data).flatMap(({ circle, movements }) =>
    listPlanHoldings(data, { plan: circle, movements }, cutoff),
  );
}
