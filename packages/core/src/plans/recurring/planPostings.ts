import { addDays, getInstant, getLocalDate, type Instant, type LocalDate } from '@safi/core/calendar';
import { findWallet, isLedgerOwner } from '@safi/core/ledger';
import {
  isGeneratedRecord,
  type AccountData,
  type Draft,
  type RecordChange,
  type RecurringRule,
  type Transaction,
} from '@safi/core/records';

import { getNextDueDate, listDueDates } from '../schedule/dueDates';
import type { OccurrenceKey } from '../schedule/occurrence';
import { isUnconfirmedPayment, listPayments } from '../schedule/payments';
import { buildOccurrenceTransaction, type PostingData } from '../schedule/planPayments';
import { findRule, getPostingId, getRuleOccurrence, isScheduledDate } from './ruleOccurrences';

/** Bounds one commit. A rule with a longer backlog stays due, and the next call continues it. */
export const MAX_POSTING_COUNT = 200;

function hasWallets(data: PostingData, { template }: RecurringRule): boolean {
  return [template.walletId, template.counterpartWalletId].every((id) => id === undefined || findWallet(data, id));
}

/** Dated at the start of `dueDate`, or at an edit on that date so that it follows an opening balance of the same day. */
function buildRuleTransaction(data: PostingData, rule: RecurringRule, dueDate: LocalDate): Draft<Transaction> {
  const { timeZone } = data.ledger;
  const isEditDate = getLocalDate(rule.editedAt, timeZone) === dueDate;
  const transaction = buildOccurrenceTransaction(data, getRuleOccurrence(data, rule, dueDate), {
    source: 'recurring',
    occurredAt: isEditDate ? rule.editedAt : getInstant(dueDate, '00:00', timeZone),
    ruleEditedAt: rule.editedAt,
  });
  return { ...transaction, id: getPostingId(data, rule, dueDate) };
}

/**
 * Returns the transactions of the open occurrences that are due at `now`, then the rule with its `nextDate` advanced.
 * A rule with `waitsForBank` only advances.
 * The phone and the scheduled function both call it. `data.transactions` must hold those linked to `rule`.
 */
export function planRulePostings(data: PostingData, rule: RecurringRule, now: Instant): RecordChange[] {
  const today = getLocalDate(now, data.ledger.timeZone);
  if (rule.status !== 'active' || rule.nextDate > today || !hasWallets(data, rule)) return [];
  const dueDates = listDueDates(rule, { startDate: rule.nextDate, endDate: today }).slice(0, MAX_POSTING_COUNT);
  const nextDate = getNextDueDate(rule, addDays(dueDates.at(-1) ?? today, 1));
  const postings = dueDates
    .filter((dueDate) => !rule.waitsForBank && getRuleOccurrence(data, rule, dueDate).isOpen)
    .map((dueDate): RecordChange => ({
      collection: 'transactions',
      record: buildRuleTransaction(data, rule, dueDate),
      isGenerated: true,
    }));
  return [...postings, { collection: 'recurringRules', record: { ...rule, nextDate }, isGenerated: true }];
}

/** Returns the transaction to post when a payment leaves an occurrence that its rule has already passed. */
export function buildPassedPosting(
  data: AccountData,
  { sourceId, dueDate }: Omit<OccurrenceKey, 'kind'>,
): Draft<Transaction> | undefined {
  const rule = findRule(data, sourceId);
  if (!rule || rule.waitsForBank) return undefined;
  if (dueDate >= rule.nextDate || !isScheduledDate(rule, dueDate) || !hasWallets(data, rule)) return undefined;
  return buildRuleTransaction(data, rule, dueDate);
}

/** True for an untouched transaction that was posted after the rule's last edit, from the version before that edit. */
function isStalePosting(payment: Transaction, { editedAt }: RecurringRule): boolean {
  const { ruleEditedAt = editedAt, occurredAt } = payment;
  return (
    ruleEditedAt < editedAt && editedAt < occurredAt && isGeneratedRecord(payment) && isUnconfirmedPayment(payment)
  );
}

/** Applies an edit, skip, pause or removal to what the server or another phone posted before that change synced. */
function planStaleCorrections(data: PostingData, rule: RecurringRule): RecordChange[] {
  if (!hasWallets(data, rule)) return [];
  return listPayments(data, { kind: 'rule', sourceId: rule.id })
    .filter((payment) => isStalePosting(payment, rule))
    .map((payment) => {
      const dueDate = payment.link?.dueDate ?? payment.localDate;
      const isStillDue = rule.status === 'active' && !rule.waitsForBank && isScheduledDate(rule, dueDate);
      const record = isStillDue ? buildRuleTransaction(data, rule, dueDate) : { ...payment, deleted: true };
      return { collection: 'transactions', record, isGenerated: true };
    });
}

/** The phone's pass over every rule of a ledger. Idempotent; returns no change for a member of a shared ledger. */
export function planCatchUp(data: AccountData, now: Instant): RecordChange[] {
  if (!isLedgerOwner(data)) return [];
  return data.recurringRules.flatMap((rule) => [
    ...planStaleCorrections(data, rule),
    ...planRulePostings(data, rule, now),
  ]);
}
