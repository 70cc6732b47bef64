import type { Instant, LocalDate } from '@safi/core/calendar';
import type { AccountData, Circle, RecordChange, Transaction } from '@safi/core/records';

import { findPlan, getImmutableFields, type PlanInput } from '../movements/planRecords';
import { listPayments } from '../schedule/payments';
import { listCircleDueDates } from './circleSchedule';

export type CircleInput = PlanInput<Circle>;

/** An undefined `dueDate` unlinks the transaction. */
function planRelink(transaction: Transaction, dueDate: LocalDate | undefined): RecordChange[] {
  if (!transaction.link || transaction.link.dueDate === dueDate) return [];
  const link = dueDate === undefined ? undefined : { ...transaction.link, dueDate };
  return [{ collection: 'transactions', record: { ...transaction, link } }];
}

/** A contribution keeps its month number and the payout follows `payoutMonth`. One past the new end is unlinked. */
function planRelinkTransactions(data: AccountData, original: Circle, edited: CircleInput): RecordChange[] {
  const dueDates = listCircleDueDates(edited);
  const originalDueDates = listCircleDueDates(original);
  const contributionChanges = listPayments(data, { kind: 'circle', sourceId: original.id }).flatMap((payment) => {
    const monthIndex = originalDueDates.findIndex((dueDate) => dueDate === payment.link?.dueDate);
    return monthIndex === -1 ? [] : planRelink(payment, dueDates[monthIndex]);
  });
  const payoutChanges = listPayments(data, { kind: 'circlePayout', sourceId: original.id }).flatMap((payout) =>
    planRelink(payout, dueDates[edited.payoutMonth - 1]),
  );
  return [...contributionChanges, ...payoutChanges];
}

/** Throws when `payoutMonth` exceeds `memberCount`. */
export function planSaveCircle(data: AccountData, input: CircleInput, now: Instant): RecordChange[] {
  if (input.payoutMonth > input.memberCount)
    throw new RangeError(`payoutMonth ${input.payoutMonth} exceeds memberCount ${input.memberCount}`);
  const original = findPlan(data.circles, input.id);
  return [
    { collection: 'circles', record: { ...input, ...getImmutableFields(data, 'circles', input, now) } },
    ...(original ? planRelinkTransactions(data, original, input) : []),
  ];
}
