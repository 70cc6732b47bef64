import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import { deriveId, type InstallmentPlan, type Transaction } from '@safi/core/records';

import type { Installment } from './installmentSchedule';

const ID_INFIX = '_refund_';

export function getSettlementIdPrefix(planId: string, refundId: string): string {
  return planId + ID_INFIX + deriveId(refundId);
}

/** A settlement is the payment by which a refund of a converted purchase cancels the price that is still owed. */
export function isRefundSettlement(payment: Pick<Transaction, 'id'> | undefined): boolean {
  return payment?.id.includes(ID_INFIX) === true;
}

/** Returns the principal that ordinary payments have not repaid. Each repays principal and fee in proportion. */
export function getRefundablePrincipal(plan: InstallmentPlan, installments: readonly Installment[]): number {
  const totalMinor = plan.principalMinor + plan.feeMinor;
  const paidMinor = sumBy(installments, ({ isPaid, payment, amountMinor }) =>
    isPaid && !isRefundSettlement(payment) ? amountMinor : 0,
  );
  return scaleAmount(Math.max(0, totalMinor - paidMinor), plan.principalMinor, totalMinor);
}

export function isClosedByRefund(plan: InstallmentPlan, installments: readonly Installment[]): boolean {
  const settledMinor = sumBy(installments, ({ payment, amountMinor }) =>
    isRefundSettlement(payment) ? amountMinor : 0,
  );
  return settledMinor > 0 && settledMinor >= getRefundablePrincipal(plan, installments);
}
