import { isEditableBy } from '@safi/core/ledger';
import { getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import {
  findInPartitions,
  MAX_SKIPPED_DATE_COUNT,
  type AccountData,
  type RecordChange,
  type RecurringRule,
} from '@safi/core/records';

import { getNextDueDate, resolveAnchorDay } from '../schedule/dueDates';
import { buildPassedPosting } from './planPostings';
import { canMakeRecurring, type RuleInput } from './proposeRule';
import { findRule } from './ruleOccurrences';
import { findNextOpenDate } from './ruleSummary';

function getRule(data: AccountData, ruleId: string): RecurringRule {
  const rule = findRule(data, ruleId);
  if (!rule) throw new RangeError(`ruleId "${ruleId}" is unknown or removed`);
  return rule;
}

function planEdit(rule: RecurringRule, fields: Partial<RecurringRule>, now: Instant): RecordChange[] {
  return [{ collection: 'recurringRules', record: { ...rule, ...fields, editedAt: Math.max(now, rule.editedAt + 1) } }];
}

/** Returns the fields with which the form of an existing rule starts. */
export function toRuleInput(data: AccountData, rule: RecurringRule, today: LocalDate): RuleInput {
  const { name, template, frequency, interval, anchorDay, waitsForBank, hasVaryingAmount } = rule;
  const nextDate = findNextOpenDate(data, rule) ?? getNextDueDate(rule, rule.nextDate < today ? today : rule.nextDate);
  return { name, template, frequency, interval, anchorDay, nextDate, waitsForBank, hasVaryingAmount };
}

/** Creates or edits a rule. Transactions that are already posted stay as they are. */
export function planSaveRule(data: AccountData, ruleId: string, input: RuleInput, now: Instant): RecordChange[] {
  const { name, template, frequency, interval, nextDate, waitsForBank, hasVaryingAmount } = input;
  if (template.counterpartWalletId === template.walletId)
    throw new RangeError('counterpartWalletId must differ from walletId');
  const rule = findRule(data, ruleId);
  const skippedDates = rule?.skippedDates.filter((date) => date > nextDate) ?? [];
  const fields = {
    ...input,
    startDate: nextDate,
    anchorDay: resolveAnchorDay(nextDate, input.anchorDay),
    skippedDates,
  };
  if (!rule) {
    const record = { ...fields, id: ruleId, ledgerId: data.ledger.id, status: 'active' as const, editedAt: now };
    return [{ collection: 'recurringRules', record }];
  }
  const isSameSchedule =
    frequency === rule.frequency && interval === rule.interval && nextDate === findNextOpenDate(data, rule);
  return planEdit(rule, isSameSchedule ? { name, template, waitsForBank, hasVaryingAmount } : fields, now);
}

/** Makes the transaction that a new rule repeats the first entry of that rule's history. */
export function planLinkRuleOrigin(data: AccountData, ruleId: string, transactionId: string): RecordChange[] {
  const origin = findInPartitions(data.transactions, transactionId);
  if (!origin || !isEditableBy(origin, data.profile.id) || !canMakeRecurring(data, origin)) return [];
  return [
    {
      collection: 'transactions',
      record: { ...origin, link: { kind: 'rule', id: ruleId, dueDate: origin.localDate } },
    },
  ];
}

/** An active rule never posts into an archived wallet. */
function planRestoreWallets(data: AccountData, { template }: RecurringRule): RecordChange[] {
  return data.wallets
    .filter(({ id, archived }) => archived && [template.walletId, template.counterpartWalletId].includes(id))
    .map((wallet) => ({ collection: 'wallets', record: { ...wallet, archived: false } }));
}

/** Pauses, resumes or removes a rule. Resuming restarts the schedule from today, so the paused time has no occurrence. */
export function planSetRuleStatus(
  data: AccountData,
  ruleId: string,
  status: RecurringRule['status'],
  now: Instant,
): RecordChange[] {
  const rule = getRule(data, ruleId);
  if (rule.status === status) return [];
  const today = getLocalDate(now, data.ledger.timeZone);
  if (status !== 'active') return planEdit(rule, { status }, now);
  const nextDate = getNextDueDate(rule, today);
  const schedule = rule.nextDate < today && { startDate: nextDate, nextDate };
  return [...planEdit(rule, { status, ...schedule }, now), ...planRestoreWallets(data, rule)];
}

export function planSetRuleAmount(
  data: AccountData,
  ruleId: string,
  amountMinor: number,
  now: Instant,
): RecordChange[] {
  const rule = getRule(data, ruleId);
  return planEdit(rule, { template: { ...rule.template, amountMinor } }, now);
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
 * It and its captures get `isMatchRejected`, so that they are not linked again without the user.
 */
export function planUnlinkPayment(data: AccountData, transactionId: string): RecordChange[] {
  const payment = findInPartitions(data.transactions, transactionId);
  if (payment?.link?.dueDate === undefined) return [];
  const record = { ...payment, link: undefined, isMatchRejected: true };
  const changes: RecordChange[] = [{ collection: 'transactions', record }];

  for (const captureId of [payment.captureId, ...(payment.matchedCaptureIds ?? [])]) {
    const capture = captureId === undefined ? undefined : findInPartitions(data.captures, captureId);
    if (capture) changes.push({ collection: 'captures', record: { ...capture, isMatchRejected: true } });
  }

  const posting = buildPassedPosting(data, { sourceId: payment.link.id, dueDate: payment.link.dueDate });
  if (posting) changes.push({ collection: 'transactions', record: posting });
  return changes;
}
