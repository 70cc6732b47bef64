import type { LocalDate } from '@safi/core/calendar';
import type { AccountData, Debt } from '@safi/core/records';

import { listMovements, sumMovements, type PlanMovement } from '../movements/movements';
import { sortOldestFirst } from '../movements/planRecords';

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
