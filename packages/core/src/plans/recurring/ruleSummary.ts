import { addDays, countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Frequency, RecurringRule, RuleTemplate } from '@safi/core/records';

import { getNextDueDate, getPreviousDueDate } from '../schedule/dueDates';
import { listPayments } from '../schedule/payments';
import { getRuleOccurrence, listRules } from './ruleOccurrences';

const YEARLY_COUNTS: Record<Frequency, number> = { weekly: 52, monthly: 12, yearly: 1 };

/** The average month of the active rules, in the ledger's currency. */
export interface MonthlyRuleTotals {
  incomeMinor: number;
  expenseMinor: number;
  /** `expenseMinor ÷ incomeMinor`; undefined without income. */
  expenseRatio: number | undefined;
  isRateMissing: boolean;
}

/** Returns the date with which the schedule of `rule` continues: its last passed one while that awaits the bank. */
export function getCurrentDueDate(data: AccountData, rule: RecurringRule): LocalDate {
  const previousDate = getPreviousDueDate(rule, rule.nextDate);
  return getRuleOccurrence(data, rule, previousDate).isOpen ? previousDate : getNextDueDate(rule, rule.nextDate);
}

/** Returns the first due date that is neither skipped nor paid early, or undefined for a paused rule. */
export function findNextOpenDate(data: AccountData, rule: RecurringRule): LocalDate | undefined {
  if (rule.status !== 'active') return undefined;
  let dueDate = getCurrentDueDate(data, rule);
  while (!getRuleOccurrence(data, rule, dueDate).isOpen) dueDate = getNextDueDate(rule, addDays(dueDate, 1));
  return dueDate;
}

export function listRulesByNextDate(data: AccountData): RecurringRule[] {
  return listRules(data)
    .map((rule) => ({ rule, date: findNextOpenDate(data, rule) ?? rule.nextDate }))
    .sort((first, second) => countDaysBetween(second.date, first.date))
    .map(({ rule }) => rule);
}

/** Returns the amount of the latest payment when it differs from a fixed rule's and came after the rule's last edit. */
export function findChangedAmount(data: AccountData, rule: RecurringRule): number | undefined {
  const { id, template, editedAt, hasVaryingAmount } = rule;
  if (hasVaryingAmount) return undefined;
  const [payment] = listPayments(data, { kind: 'rule', sourceId: id });
  if (payment?.currency !== template.currency || payment.occurredAt <= editedAt) return undefined;
  return payment.amountMinor === template.amountMinor ? undefined : payment.amountMinor;
}

export function getYearlyAmount(
  amountMinor: number,
  { frequency, interval }: Pick<RecurringRule, 'frequency' | 'interval'>,
): number {
  return scaleAmount(amountMinor, YEARLY_COUNTS[frequency], interval);
}

export function getMonthlyRuleTotals(data: AccountData, today: LocalDate): MonthlyRuleTotals {
  function listMonthlyAmounts(kind: RuleTemplate['kind']): (number | undefined)[] {
    return data.recurringRules
      .filter(({ status, template }) => status === 'active' && template.kind === kind)
      .map((rule) => ({
        amountMinor: scaleAmount(getYearlyAmount(rule.template.amountMinor, rule), 1, 12),
        currency: rule.template.currency,
      }))
      .map((money) => convertOnDate(data, money, data.ledger.currency, today));
  }
  const incomes = listMonthlyAmounts('income');
  const expenses = listMonthlyAmounts('expense');
  const incomeMinor = sumBy(incomes, (amountMinor) => amountMinor ?? 0);
  const expenseMinor = sumBy(expenses, (amountMinor) => amountMinor ?? 0);
  return {
    incomeMinor,
    expenseMinor,
    expenseRatio: incomeMinor > 0 ? expenseMinor / incomeMinor : undefined,
    isRateMissing: [...incomes, ...expenses].includes(undefined),
  };
}
