import { DAY_MS, type Instant } from '@safi/core/calendar';

import type { PlanMovement } from '../movements/movements';

/** People often pay their share before the bill is charged. */
export const MAX_PREPAYMENT_MS = DAY_MS;
/** People round what they send. */
const ROUNDING_RATIO = 0.01;

/** One increase of a debt, in the debt's currency. */
export interface LoanBalance {
  /** The id of the transaction or entry. */
  id: string;
  occurredAt: Instant;
  isShare: boolean;
  /** Less its part of the purchase's refunds. */
  amountMinor: number;
  remainingMinor: number;
}

export function isRoundedAmount(paidMinor: number, owedMinor: number): boolean {
  return Math.abs(paidMinor - owedMinor) <= owedMinor * ROUNDING_RATIO;
}

function listLoans(oldestFirstMovements: readonly PlanMovement[]): LoanBalance[] {
  const loanById = new Map<string | undefined, LoanBalance>();
  for (const { id, occurredAt, amountMinor, isIncrease, isShare = false } of oldestFirstMovements) {
    if (isIncrease) loanById.set(id, { id, occurredAt, isShare, amountMinor, remainingMinor: amountMinor });
  }
  for (const { amountMinor, isShare, transaction } of oldestFirstMovements) {
    const refundedLoan = isShare ? loanById.get(transaction?.refundOfId) : undefined;
    if (!refundedLoan) continue;
    refundedLoan.amountMinor = Math.max(0, refundedLoan.amountMinor + amountMinor);
    refundedLoan.remainingMinor = refundedLoan.amountMinor;
  }
  return [...loanById.values()];
}

/**
 * Returns what is left of each share among one debt's `movements`, oldest first. A repayment settles the oldest loan
 * of its amount. Any other repayment goes to the oldest loans.
 */
export function settleShares(movements: readonly PlanMovement[]): LoanBalance[] {
  const oldestFirstMovements = [...movements].sort((first, second) => first.occurredAt - second.occurredAt);
  const loans = listLoans(oldestFirstMovements);
  const openLoans = new Set(loans);
  let unassignedMinor = 0;
  for (const { isIncrease, isShare, amountMinor, occurredAt } of oldestFirstMovements) {
    if (isIncrease || isShare) continue;
    const repaidLoan = findRepaidLoan(openLoans, -amountMinor, occurredAt);
    if (repaidLoan) {
      repaidLoan.remainingMinor = 0;
      openLoans.delete(repaidLoan);
    } else {
      unassignedMinor -= amountMinor;
    }
  }
  for (const loan of openLoans) {
    const paidMinor = Math.min(unassignedMinor, loan.amountMinor);
    unassignedMinor -= paidMinor;
    loan.remainingMinor = isRoundedAmount(paidMinor, loan.amountMinor) ? 0 : loan.amountMinor - paidMinor;
  }
  return loans.filter(({ isShare }) => isShare);
}

function findRepaidLoan(
  oldestFirstLoans: Iterable<LoanBalance>,
  paidMinor: number,
  paidAt: Instant,
): LoanBalance | undefined {
  for (const loan of oldestFirstLoans) {
    if (loan.occurredAt > paidAt + MAX_PREPAYMENT_MS) break;
    if (isRoundedAmount(paidMinor, loan.amountMinor)) return loan;
  }
  return undefined;
}
