import type { Instant } from '../calendar';
import { findPlan, getImmutableFields, type PlanInput } from '../plans';
import type { AccountData, Circle, RecordChange } from '../records';
import { getCircleTransfers } from './circleProgress';
import { listCircleDueDates } from './circleSchedule';

export type CircleInput = PlanInput<Circle>;

/** A contribution keeps its month number and the payout follows `payoutMonth`. One past the new end is unlinked. */
function planRelinkTransactions(data: AccountData, original: Circle, edited: CircleInput): RecordChange[] {
  const dueDates = listCircleDueDates(edited);
  return getCircleTransfers(data, original).transfers.flatMap(({ kind, monthNumber, transaction }) => {
    const dueDate = dueDates[(kind === 'circle' ? monthNumber : edited.payoutMonth) - 1];
    if (!transaction || transaction.link?.dueDate === dueDate) return [];
    const link = dueDate === undefined ? undefined : { kind, id: original.id, dueDate };
    return { collection: 'transactions', record: { ...transaction, link } };
  });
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
