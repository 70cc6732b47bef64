import { getDayOfMonth, getLocalDate, type Instant, type LocalDate } from '../calendar';
import {
  findInPartitions,
  MAX_SKIPPED_DATE_COUNT,
  type AccountData,
  type RecordChange,
  type RecurringRule,
} from '../records';
import { getNextDueDate } from '../schedule';
import { buildRuleTransaction } from './planPostings';
import { findRule } from './ruleOccurrences';

/** What the user states about a rule. `anchorDay` defaults to the day of `nextDate`. */
export interface RuleInput extends Pick<RecurringRule, 'name' | 'template' | 'frequency' | 'interval' | 'nextDate'> {
  anchorDay?: number;
}

function getRule(data: AccountData, ruleId: string): RecurringRule {
  const rule = findRule(data, ruleId);
  if (!rule) throw new RangeError(`ruleId "${ruleId}" is unknown or removed`);
  return rule;
}

function planEdit(rule: RecurringRule, fields: Partial<RecurringRule>, now: Instant): RecordChange[] {
  return [{ collection: 'recurringRules', record: { ...rule, ...fields, editedAt: Math.max(now, rule.editedAt + 1) } }];
}

/** Creates or edits a rule. Transactions that are already posted stay as they are. */
export function planSaveRule(data: AccountData, ruleId: string, input: RuleInput, now: Instant): RecordChange[] {
  const { template, nextDate, anchorDay = getDayOfMonth(nextDate) } = input;
  if (template.counterpartWalletId === template.walletId)
    throw new RangeError('counterpartWalletId must differ from walletId');
  const fields = { ...input, startDate: nextDate, anchorDay, skippedDates: [] };
  const rule = findRule(data, ruleId);
  if (!rule) {
    const record = { ...fields, id: ruleId, ledgerId: data.ledger.id, status: 'active' as const, editedAt: now };
    return [{ collection: 'recurringRules', record }];
  }
  const isSameSchedule =
    input.frequency === rule.frequency &&
    input.interval === rule.interval &&
    getNextDueDate(rule, nextDate) === nextDate;
  return planEdit(rule, isSameSchedule ? { name: input.name, template, nextDate } : fields, now);
}

/** Pauses, resumes or removes a rule. Resuming continues from today, so nothing posts for the paused time. */
export function planSetRuleStatus(
  data: AccountData,
  ruleId: string,
  status: RecurringRule['status'],
  now: Instant,
): RecordChange[] {
  const rule = getRule(data, ruleId);
  if (rule.status === status) return [];
  const today = getLocalDate(now, data.ledger.timeZone);
  const nextDate = status === 'active' && rule.nextDate < today ? getNextDueDate(rule, today) : rule.nextDate;
  return planEdit(rule, { status, nextDate }, now);
}

export function planSetSkipped(
  data: AccountData,
  { ruleId, dueDate, isSkipped }: { ruleId: string; dueDate: LocalDate; isSkipped: boolean },
  now: Instant,
): RecordChange[] {
  const rule = getRule(data, ruleId);
  const otherDates = rule.skippedDates.filter((date) => date !== dueDate);
  const skippedDates = isSkipped ? [...otherDates, dueDate].sort().slice(-MAX_SKIPPED_DATE_COUNT) : otherDates;
  return planEdit(rule, { skippedDates }, now);
}

/**
 * Makes a payment an ordinary transaction. Its occurrence is open again, or is posted when a rule has passed it.
 * Its captures are marked, so that they are not linked again without the user.
 */
export function planUnlinkPayment(data: AccountData, transactionId: string): RecordChange[] {
  const payment = findInPartitions(data.transactions, transactionId);
  if (payment?.link?.dueDate === undefined) return [];
  const changes: RecordChange[] = [{ collection: 'transactions', record: { ...payment, link: undefined } }];

  for (const captureId of [payment.captureId, ...(payment.matchedCaptureIds ?? [])]) {
    const capture = captureId === undefined ? undefined : findInPartitions(data.captures, captureId);
    if (capture) changes.push({ collection: 'captures', record: { ...capture, isMatchRejected: true } });
  }

  const { id: ruleId, dueDate } = payment.link;
  const rule = findRule(data, ruleId);
  if (rule && dueDate < rule.nextDate && !rule.skippedDates.includes(dueDate)) {
    changes.push({ collection: 'transactions', record: buildRuleTransaction(data, rule, dueDate) });
  }
  return changes;
}
