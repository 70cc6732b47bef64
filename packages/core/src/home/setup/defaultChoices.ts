import {
  addMonths,
  getLocalDate,
  hasPayday,
  inferPaySchedule,
  type LocalDate,
  type PaySchedule,
} from '@safi/core/calendar';
import { findWallet, getMovementKind, getPaySchedule, getTransactionsInRange } from '@safi/core/ledger';
import { isMonthly, proposeRepeatingRule, type RepeatingPayment, type RuleInput } from '@safi/core/plans';
import { getWeekendDays } from '@safi/core/reference';
import { inferCreditLimit } from '@safi/core/wallets';

import { getDefaultAccountChoices } from './accountChoices';
import type { SetupChoices, SetupProposal } from './setup';

const RULE_NAMES = {
  en: { salary: 'Salary', rent: 'Rent', credit: 'Regular income', debit: 'Regular transfer' },
  ar: { salary: 'الراتب', rent: 'الإيجار', credit: 'دخل منتظم', debit: 'تحويل منتظم' },
};
const MIN_RENT_INCOME_RATIO = 0.1;
const SALARY_MONTH_COUNT = 8;

/** Returns the income that the bank calls a salary, or else the largest. */
function findSalary(payments: readonly RepeatingPayment[]): RepeatingPayment | undefined {
  return payments.find(({ kind }) => kind === 'salary') ?? payments.find(({ kind }) => kind === 'income');
}

/** Returns the largest payment if it is a fixed monthly transfer to nobody, and no other payment is for housing. */
export function findLikelyRent(payments: readonly RepeatingPayment[]): RepeatingPayment | undefined {
  const largest = payments.find(({ direction }) => direction === 'debit');
  if (!largest || payments.some(({ categoryId }) => categoryId === 'housing')) return undefined;
  const isLarge =
    (largest.yearlyLedgerMinor ?? 0) >= (findSalary(payments)?.yearlyLedgerMinor ?? 0) * MIN_RENT_INCOME_RATIO;
  const isUnnamed = largest.merchant === '' && largest.categoryId === 'other';
  return isLarge && isUnnamed && isMonthly(largest) && !largest.hasVaryingAmount ? largest : undefined;
}

function proposeNamedRule({ data, payments }: SetupProposal, payment: RepeatingPayment): RuleInput {
  const names = RULE_NAMES[data.profile.language];
  const rule = proposeRepeatingRule(payment);
  if (payment === findLikelyRent(payments))
    return { ...rule, name: names.rent, template: { ...rule.template, categoryId: 'housing' } };
  return { ...rule, name: payment.kind === 'salary' ? names.salary : rule.name || names[payment.direction] };
}

/** Returns the recent credits that the bank calls a salary, without small ones such as an advance. */
function listSalaryDates({ preview, now }: SetupProposal): LocalDate[] {
  const today = getLocalDate(now, preview.ledger.timeZone);
  const credits = getTransactionsInRange(preview, { startDate: addMonths(today, -SALARY_MONTH_COUNT), endDate: today })
    .filter((transaction) => transaction.categoryId === 'salary' && getMovementKind(transaction) === 'income')
    .sort((first, second) => first.amountMinor - second.amountMinor);
  const medianMinor = credits[Math.floor(credits.length / 2)]?.amountMinor ?? 0;
  return credits.filter(({ amountMinor }) => amountMinor * 2 >= medianMinor).map(({ localDate }) => localDate);
}

/** A schedule that the user chose, or budgets by, stays. */
function proposePaySchedule(proposal: SetupProposal): PaySchedule {
  const { data, payments } = proposal;
  const current = getPaySchedule(data.ledger);
  if (hasPayday(current) || data.budgets.length > 0) return current;
  const weekendDays = getWeekendDays(data.profile.country);
  const salarySchedule = inferPaySchedule(listSalaryDates(proposal), weekendDays);
  if (salarySchedule) return salarySchedule;

  // A period can follow only credits in the Salary category.
  const incomeDates = findSalary(payments)?.charges.map(({ localDate }) => localDate) ?? [];
  const incomeSchedule = inferPaySchedule(incomeDates, weekendDays);
  return incomeSchedule ? { ...incomeSchedule, followsSalary: false } : current;
}

function proposeAccountChoices({ data, preview, accounts }: SetupProposal): SetupChoices['accounts'] {
  return Object.fromEntries(
    Object.entries(getDefaultAccountChoices(data, accounts)).map(([accountId, choice]) => {
      const wallet = findWallet(preview, choice.targetWalletId);
      return [accountId, { ...choice, creditLimitMinor: wallet && inferCreditLimit(preview, wallet) }];
    }),
  );
}

/** Returns the default choices with the user's `edits` laid over them. */
export function resolveChoices(proposal: SetupProposal, edits: Partial<SetupChoices> = {}): SetupChoices {
  const { data, payments } = proposal;
  const paymentChoices = payments.map(
    (payment) => [payment.id, { isIncluded: true, rule: proposeNamedRule(proposal, payment) }] as const,
  );
  // Someone who has been reviewing each text keeps doing so unless they say otherwise.
  const hasReviewedTexts = data.captures.some(({ records }) => records.some(({ state }) => state === 'posted'));
  return {
    paySchedule: proposePaySchedule(proposal),
    autoPost: data.profile.autoPost || !hasReviewedTexts,
    ...edits,
    accounts: { ...proposeAccountChoices(proposal), ...edits.accounts },
    payments: { ...Object.fromEntries(paymentChoices), ...edits.payments },
  };
}
