import { addDays, addMonths, getDayOfMonth, type Instant, type LocalDate } from '@safi/core/calendar';
import { isProjection } from '@safi/core/ledger';
import {
  deriveId,
  MAX_CIRCLE_MEMBER_COUNT,
  type AccountData,
  type RecordChange,
  type RuleTemplate,
  type Transaction,
} from '@safi/core/records';

import { planSaveCircle } from '../circles/planSaveCircle';
import { planSaveInstallmentPlan } from '../installments/planInstallments';
import { planSaveRule } from '../recurring/planRule';
import { proposeRule, replacePrivateWallet, type RuleInput } from '../recurring/proposeRule';
import { getNextDueDate } from '../schedule/dueDates';
import { isMonthly } from './cadences';
import { detectRepeatingPayments, type RepeatingPayment } from './detectRepeatingPayments';
import { getOldestPayment } from './series';

/** What bank texts do not tell about a gam'eya or installments. Both counts include the payments found so far. */
export interface PlanTerm {
  paymentCount: number;
  /** The month in which the user collects a gam'eya, from 1. */
  payoutMonth: number;
}

/** Returns the plan that the payee suggests. Both kinds have a fixed monthly payment. */
export function getSuggestedPlanKind(payment: RepeatingPayment): 'circle' | 'installment' | undefined {
  const { kind, hasVaryingAmount } = payment;
  return isMonthly(payment) && !hasVaryingAmount && (kind === 'circle' || kind === 'installment') ? kind : undefined;
}

/** Returns the lengths that leave at least one payment to come. */
export function listPaymentCounts({ charges }: RepeatingPayment): number[] {
  return Array.from({ length: MAX_CIRCLE_MEMBER_COUNT - charges.length }, (_, index) => charges.length + index + 1);
}

export function proposePlanTerm({ charges }: RepeatingPayment): PlanTerm {
  const paymentCount = (Math.floor(charges.length / 12) + 1) * 12;
  return { paymentCount, payoutMonth: paymentCount };
}

/** Returns the rule that expects the next payments. `name` is empty when the bank names nobody. */
export function proposeRepeatingRule(payment: RepeatingPayment): RuleInput {
  const { merchant, direction, expectedAmountMinor, currency, categoryId, frequency, interval, charges } = payment;
  const [latest] = charges;
  const isUnsortedPlan = categoryId === 'other' && (payment.kind === 'circle' || payment.kind === 'installment');
  const template: RuleTemplate = {
    kind: direction === 'debit' ? 'expense' : 'income',
    amountMinor: expectedAmountMinor,
    currency,
    categoryId: isUnsortedPlan ? 'paymentPlans' : categoryId,
    walletId: latest.walletId,
    merchant: latest.merchant,
    isExcludedFromBudget: latest.isExcludedFromBudget,
  };
  return {
    name: merchant,
    template,
    frequency,
    interval,
    nextDate: payment.nextChargeDate,
    anchorDay: getDayOfMonth(latest.localDate),
    waitsForBank: true,
    hasVaryingAmount: payment.hasVaryingAmount,
  };
}

/** Returns the rule that repeats `transaction`, on the schedule of its series if it has one. */
export function proposeRuleFromHistory(data: AccountData, transaction: Transaction, today: LocalDate): RuleInput {
  const payment = detectRepeatingPayments(data, today).find(
    ({ status, charges }) => status === 'active' && charges.includes(transaction),
  );
  if (!payment) return replacePrivateWallet(data, proposeRule(transaction, today));
  const rule = replacePrivateWallet(data, proposeRepeatingRule(payment));
  if (transaction.captureId !== undefined || isProjection(transaction)) return rule;
  // No bank reports it, so the rule posts it, and saving must post nothing at once.
  const nextDate = getNextDueDate({ ...payment, startDate: rule.nextDate }, addDays(today, 1));
  return { ...rule, nextDate, waitsForBank: false, hasVaryingAmount: false };
}

/** Saves `rule` for `payment`, or with a `term` the gam'eya or installment plan that its payee suggests. */
export function planTrackPayment(
  data: AccountData,
  { payment, rule: proposedRule, term }: { payment: RepeatingPayment; rule: RuleInput; term?: PlanTerm },
  now: Instant,
): RecordChange[] {
  const id = deriveId('repeating', getOldestPayment(payment.charges).id);
  const rule = replacePrivateWallet(data, proposedRule);
  const planKind = getSuggestedPlanKind(payment);
  if (!term || !planKind) return planSaveRule(data, id, rule, now);

  const { amountMinor, currency, categoryId, walletId } = rule.template;
  const { paymentCount, payoutMonth } = term;
  const priorPaymentCount = payment.charges.length;
  if (paymentCount <= priorPaymentCount)
    throw new RangeError(`paymentCount ${paymentCount} must exceed the ${priorPaymentCount} payments found`);
  const startDate = addMonths(rule.nextDate, -priorPaymentCount);
  const fields = { id, name: rule.name, currency, walletId, startDate, priorPaymentCount };
  if (planKind === 'installment') {
    return planSaveInstallmentPlan(data, {
      ...fields,
      ledgerId: data.ledger.id,
      categoryId,
      principalMinor: amountMinor * paymentCount,
      feeMinor: 0,
      paymentCount,
      anchorDay: getDayOfMonth(rule.nextDate),
    });
  }
  const circle = {
    ...fields,
    memberCount: paymentCount,
    contributionMinor: amountMinor,
    payoutMonth,
    skipsOwnContribution: false,
    hasPriorPayout: payoutMonth <= priorPaymentCount,
    memberNames: [],
  };
  return planSaveCircle(data, circle, now);
}
