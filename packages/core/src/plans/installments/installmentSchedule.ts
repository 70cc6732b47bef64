import { addMonths, type LocalDate } from '@safi/core/calendar';
import { getCurrencyExponent } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, InstallmentPlan, Transaction } from '@safi/core/records';

import { getDueDate } from '../schedule/dueDates';
import { getPaidAmount } from '../schedule/linkCandidates';
import { listPayments } from '../schedule/payments';
import { splitIntoPayments } from './splitIntoPayments';

export interface Installment {
  /** Starts at 1. */
  number: number;
  dueDate: LocalDate;
  /** In the plan's currency: what was paid, or else what is due. */
  amountMinor: number;
  isPaid: boolean;
  /** Absent while unpaid, and for one of `priorPaymentCount`. */
  payment?: Transaction;
}

export function getInstallmentDate(
  { startDate, anchorDay }: Pick<InstallmentPlan, 'startDate' | 'anchorDay'>,
  index: number,
): LocalDate {
  return getDueDate({ frequency: 'monthly', interval: 1, startDate, anchorDay }, index);
}

/**
 * Maps installment indexes to payments by `link.dueDate`. A restore or a second phone can leave a payment whose date is
 * taken or is not in the schedule. It gets the lowest unpaid index, which can be past the end of the schedule.
 */
function assignPayments(plan: InstallmentPlan, payments: readonly Transaction[]): Map<number, Transaction> {
  const dueDates = Array.from({ length: plan.paymentCount }, (_, index) => getInstallmentDate(plan, index));
  const paymentsByIndex = new Map<number, Transaction>();
  const unmatchedPayments: Transaction[] = [];
  for (const payment of payments) {
    const index = dueDates.findIndex((dueDate) => dueDate === payment.link?.dueDate);
    if (index === -1 || paymentsByIndex.has(index)) unmatchedPayments.push(payment);
    else paymentsByIndex.set(index, payment);
  }

  let unpaidIndex = plan.priorPaymentCount;
  for (const payment of unmatchedPayments) {
    while (paymentsByIndex.has(unpaidIndex)) unpaidIndex += 1;
    paymentsByIndex.set(unpaidIndex, payment);
  }
  return paymentsByIndex;
}

function listScheduledInstallments(data: AccountData, plan: InstallmentPlan): Installment[] {
  const oldestFirstPayments = listPayments(data, { kind: 'installment', sourceId: plan.id }).reverse();
  const paymentsByIndex = assignPayments(plan, oldestFirstPayments);
  const scheduledAmounts = splitIntoPayments(plan.principalMinor + plan.feeMinor, plan.paymentCount);
  const lastIndex = Math.max(plan.paymentCount - 1, ...paymentsByIndex.keys());

  return Array.from({ length: lastIndex + 1 }, (_, index) => {
    const payment = paymentsByIndex.get(index);
    return {
      number: index + 1,
      dueDate: getInstallmentDate(plan, index),
      amountMinor: (payment && getPaidAmount(data, payment, plan.currency)) ?? scheduledAmounts[index] ?? 0,
      payment,
      isPaid: payment !== undefined || index < plan.priorPaymentCount,
    };
  });
}

/** Its date follows every linked date, because `planPayOccurrence` skips a date that has a payment. */
function buildExtraInstallment(plan: InstallmentPlan, installments: Installment[], amountMinor: number): Installment {
  const dates = installments.flatMap(({ dueDate, payment }) => [dueDate, payment?.link?.dueDate ?? dueDate]);
  const dueDate = addMonths(dates.sort().at(-1) ?? plan.startDate, 1, plan.anchorDay);
  return { number: installments.length + 1, dueDate, amountMinor, isPaid: false };
}

/**
 * Returns the paid installments, and unpaid ones that sum to what is owed. An overpayment shortens the schedule.
 * An underpayment goes to the last unpaid installment, or to an extra one unless it is less than one major unit.
 */
export function listInstallments(data: AccountData, plan: InstallmentPlan): Installment[] {
  const installments = listScheduledInstallments(data, plan);
  const paidMinor = sumBy(installments, ({ isPaid, amountMinor }) => (isPaid ? amountMinor : 0));
  let owedMinor = plan.principalMinor + plan.feeMinor - paidMinor;

  const lastUnpaid = installments.filter(({ isPaid }) => !isPaid).at(-1);
  if (!lastUnpaid && owedMinor >= 10 ** getCurrencyExponent(plan.currency))
    return [...installments, buildExtraInstallment(plan, installments, owedMinor)];

  return installments.flatMap((installment) => {
    if (installment.isPaid) return installment;
    const amountMinor = installment === lastUnpaid ? owedMinor : Math.min(installment.amountMinor, owedMinor);
    owedMinor -= amountMinor;
    return amountMinor > 0 ? { ...installment, amountMinor } : [];
  });
}
