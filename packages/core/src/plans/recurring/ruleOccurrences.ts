import type { DateRange, LocalDate } from '@safi/core/calendar';
import type { AccountData, RecurringRule } from '@safi/core/records';

import { getNextDueDate, listDueDates } from '../schedule/dueDates';
import { getOccurrenceId, type Occurrence } from '../schedule/occurrence';
import { listLinkedTransactions } from '../schedule/payments';

const WEEKLY_TOLERANCE_DAY_COUNT = 3;

type RuleData = Pick<AccountData, 'recurringRules'>;
type TransactionData = Pick<AccountData, 'transactions'>;

/** Returns the active and the paused rules. */
export function listRules(data: RuleData): RecurringRule[] {
  return data.recurringRules.filter(({ status }) => status !== 'removed');
}

export function findRule(data: RuleData, ruleId: string | undefined): RecurringRule | undefined {
  return listRules(data).find(({ id }) => id === ruleId);
}

/** True when `date` is a due date of `rule` and is not skipped. */
export function isScheduledDate(rule: RecurringRule, date: LocalDate): boolean {
  return getNextDueDate(rule, date) === date && !rule.skippedDates.includes(date);
}

/** Returns the id under which `rule` posts `dueDate`. A deleted id cannot be reused, so each retraction changes it. */
export function getPostingId(data: TransactionData, rule: RecurringRule, dueDate: LocalDate): string {
  const occurrenceId = getOccurrenceId({ kind: 'rule', sourceId: rule.id, dueDate });
  const retractionCount = listLinkedTransactions(data, rule.id).filter(
    ({ id, link }) => link?.dueDate === undefined && id.startsWith(occurrenceId),
  ).length;
  return retractionCount === 0 ? occurrenceId : `${occurrenceId}_${retractionCount}`;
}

/** True when a transaction settles `dueDate`, or when the one that the rule posted was deleted. */
function isRecorded(data: TransactionData, rule: RecurringRule, dueDate: LocalDate): boolean {
  const postedId = getPostingId(data, rule, dueDate);
  return listLinkedTransactions(data, rule.id).some(
    ({ id, link, deleted }) => id === postedId || (!deleted && link?.dueDate === dueDate),
  );
}

export function getRuleOccurrence(data: TransactionData, rule: RecurringRule, dueDate: LocalDate): Occurrence {
  const { kind, ...template } = rule.template;
  const isUnposted = rule.waitsForBank || dueDate >= rule.nextDate;
  const isExpected = rule.status === 'active' && isUnposted && !rule.skippedDates.includes(dueDate);
  return {
    ...template,
    kind: 'rule',
    sourceId: rule.id,
    name: rule.name,
    dueDate,
    direction: kind === 'income' ? 'credit' : 'debit',
    isOwnTransfer: kind === 'transfer' || undefined,
    waitsForBank: rule.waitsForBank,
    hasVaryingAmount: rule.hasVaryingAmount,
    isOpen: isExpected && !isRecorded(data, rule, dueDate),
    toleranceDayCount: rule.frequency === 'weekly' ? WEEKLY_TOLERANCE_DAY_COUNT : undefined,
  };
}

/** A paused rule keeps its processed occurrences, because their bank texts can still arrive. */
export function listRuleOccurrences(data: AccountData, range: DateRange): Occurrence[] {
  return listRules(data).flatMap((rule) =>
    listDueDates(rule, range)
      .filter((dueDate) => rule.status === 'active' || dueDate < rule.nextDate)
      .map((dueDate) => getRuleOccurrence(data, rule, dueDate)),
  );
}
