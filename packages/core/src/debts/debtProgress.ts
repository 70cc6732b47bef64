import type { LocalDate } from '../calendar';
import type { RatePair } from '../ledger';
import { sumBy } from '../lists';
import { listDebtHoldings } from '../netWorth';
import { listMovements, sortOldestFirst, sumMovements, type PlanMovement } from '../plans';
import type { AccountData, Debt } from '../records';
import { getCurrentCutoff } from '../wallets';

export interface DebtProgress {
  debt: Debt;
  status: 'open' | 'overdue' | 'settled' | 'overpaid';
  /** Who is owed `remainingMinor`: the opposite of `debt.direction` when the debt is overpaid. */
  direction: Debt['direction'];
  /** Newest first. */
  movements: PlanMovement[];
  principalMinor: number;
  /** Includes write-offs. */
  repaidMinor: number;
  /** Never negative. */
  remainingMinor: number;
  /** `repaidMinor ÷ principalMinor`, at most 1. */
  ratio: number;
}

/** Positive amounts in the ledger's currency, without the amounts that wait for `missingRates`. */
export type DebtTotals = Record<Debt['direction'], number> & { missingRates: RatePair[] };

const OPPOSITE_DIRECTIONS = { owedToMe: 'iOwe', iOwe: 'owedToMe' } as const;

function getStatus({ dueDate }: Debt, balanceMinor: number, today: LocalDate): DebtProgress['status'] {
  if (balanceMinor === 0) return 'settled';
  if (balanceMinor < 0) return 'overpaid';
  return dueDate !== undefined && dueDate < today ? 'overdue' : 'open';
}

export function getDebtProgress(data: AccountData, debt: Debt, today: LocalDate): DebtProgress {
  const movements = listMovements(data, debt);
  const balanceMinor = sumMovements(movements);
  const principalMinor = sumMovements(movements.filter(({ isIncrease }) => isIncrease));
  const repaidMinor = principalMinor - balanceMinor;
  return {
    debt,
    status: getStatus(debt, balanceMinor, today),
    direction: balanceMinor < 0 ? OPPOSITE_DIRECTIONS[debt.direction] : debt.direction,
    movements,
    principalMinor,
    repaidMinor,
    remainingMinor: Math.abs(balanceMinor),
    ratio: balanceMinor <= 0 ? 1 : repaidMinor / principalMinor,
  };
}

export function listDebtProgress(data: AccountData, today: LocalDate): DebtProgress[] {
  return sortOldestFirst(data.debts).map((debt) => getDebtProgress(data, debt, today));
}

export function getDebtTotals(data: AccountData, today: LocalDate): DebtTotals {
  const holdings = listDebtHoldings(data, getCurrentCutoff(today));
  return {
    owedToMe: sumBy(holdings, ({ ledgerMinor = 0 }) => Math.max(0, ledgerMinor)),
    iOwe: sumBy(holdings, ({ ledgerMinor = 0 }) => Math.max(0, -ledgerMinor)),
    missingRates: holdings.flatMap(({ missingRate }) => missingRate ?? []),
  };
}
