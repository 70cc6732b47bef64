import { getLocalDate, getMonth, type Instant, type LocalDate } from '@safi/core/calendar';
import type { AccountData, Circle, RecordChange, Transaction } from '@safi/core/records';

import { findPlan, getImmutableFields, type PlanInput } from '../movements/planRecords';
import { isUnconfirmedPayment, listPayments } from '../schedule/payments';
import { countElapsedMonths, listCircleDueDates } from './circleSchedule';

export type CircleInput = PlanInput<Circle>;

/** An undefined `dueDate` unlinks the transaction. */
function planRelink(transaction: Transaction, dueDate: LocalDate | undefined): RecordChange[] {
  if (!transaction.link || transaction.link.dueDate === dueDate) return [];
  const link = dueDate === undefined ? undefined : { ...transaction.link, dueDate };
  return [{ collection: 'transactions', record: { ...transaction, link } }];
}

/**
 * A contribution keeps its month number, and one past the new end is unlinked. The payout follows `payoutMonth`, except
 * that one which was only marked as collected is deleted when the turn moves to a future month.
 */
function planRelinkTransactions(
  data: AccountData,
  original: Circle,
  edited: CircleInput,
  today: LocalDate,
): RecordChange[] {
  const dueDates = listCircleDueDates(edited);
  const originalDueDates = listCircleDueDates(original);
  const contributionChanges = listPayments(data, { kind: 'circle', sourceId: original.id }).flatMap((payment) => {
    const monthIndex = originalDueDates.findIndex((dueDate) => dueDate === payment.link?.dueDate);
    return monthIndex === -1 ? [] : planRelink(payment, dueDates[monthIndex]);
  });
  const payoutDate = dueDates[edited.payoutMonth - 1] ?? today;
  const isPostponed = edited.payoutMonth !== original.payoutMonth && getMonth(payoutDate) > getMonth(today);
  const payoutChanges = listPayments(data, { kind: 'circlePayout', sourceId: original.id }).flatMap(
    (payout): RecordChange[] =>
      isPostponed && isUnconfirmedPayment(payout)
        ? [{ collection: 'transactions', record: { ...payout, deleted: true } }]
        : planRelink(payout, payoutDate),
  );
  return [...contributionChanges, ...payoutChanges];
}

/** Throws when `payoutMonth` exceeds `memberCount`. */
export function planSaveCircle(data: AccountData, input: CircleInput, now: Instant): RecordChange[] {
  if (input.payoutMonth > input.memberCount)
    throw new RangeError(`payoutMonth ${input.payoutMonth} exceeds memberCount ${input.memberCount}`);
  const original = findPlan(data.circles, input.id);
  const today = getLocalDate(now, data.ledger.timeZone);
  const hasPriorPayout = input.hasPriorPayout && input.payoutMonth <= countElapsedMonths(input, today);
  return [
    { collection: 'circles', record: { ...input, hasPriorPayout, ...getImmutableFields(data, 'circles', input, now) } },
    ...(original ? planRelinkTransactions(data, original, input, today) : []),
  ];
}
