import { addDays, type LocalDate } from '@safi/core/calendar';
import type { AccountData, RecordChange, RecurringRule } from '@safi/core/records';

import { getNextDueDate } from '../schedule/dueDates';
import { isUnconfirmedPayment, listLinkedTransactions } from '../schedule/payments';

/**
 * Deletes what `rule` posted for the dates after `today` and moves its `nextDate` back, so that each posts on its date.
 * A retracted transaction has no `link.dueDate`, unlike one that the user deleted to end its occurrence.
 */
export function planRetractions(data: AccountData, rule: RecurringRule, today: LocalDate): RecordChange[] {
  const retractions = listLinkedTransactions(data, rule.id)
    .filter((posting) => posting.source === 'recurring' && posting.localDate > today && isUnconfirmedPayment(posting))
    .map((posting): RecordChange => ({
      collection: 'transactions',
      record: { ...posting, link: { kind: 'rule', id: rule.id }, deleted: true },
    }));
  const nextDate = getNextDueDate(rule, addDays(today, 1));
  if (nextDate >= rule.nextDate) return retractions;
  return [...retractions, { collection: 'recurringRules', record: { ...rule, nextDate } }];
}
