import { countDaysBetween, isDateInRange, type DateRange } from '@safi/core/calendar';
import type { AccountData, Circle, Transaction } from '@safi/core/records';

import type { Occurrence } from '../schedule/occurrence';
import { getCircleTransfers, type CircleTransfer } from './circleProgress';

/** The occurrence has no `walletId`, because a transfer from any wallet can settle it. */
export function toCircleOccurrence(circle: Circle, transfer: CircleTransfer): Occurrence {
  const { kind, dueDate, amountMinor } = transfer;
  return {
    kind,
    sourceId: circle.id,
    name: circle.name,
    merchant: circle.organizerName,
    direction: kind === 'circle' ? 'debit' : 'credit',
    categoryId: kind === 'circle' ? 'paymentPlans' : 'otherIncome',
    amountMinor,
    currency: circle.currency,
    dueDate,
    sequence: { number: transfer.monthNumber, count: circle.memberCount },
    isOpen: !transfer.isSettled,
  };
}

function listAllOccurrences(data: AccountData, circle: Circle): Occurrence[] {
  return getCircleTransfers(data, circle).transfers.map((transfer) => toCircleOccurrence(circle, transfer));
}

export function listCircleOccurrences(data: AccountData, range: DateRange): Occurrence[] {
  return data.circles
    .flatMap((circle) => listAllOccurrences(data, circle))
    .filter(({ dueDate }) => isDateInRange(dueDate, range));
}

/** Returns the open occurrence of `circle` in the direction of `transaction` whose due date is nearest to it. */
export function findNearestOccurrence(
  data: AccountData,
  circle: Circle,
  transaction: Transaction,
): Occurrence | undefined {
  const getGapDayCount = ({ dueDate }: Occurrence): number =>
    Math.abs(countDaysBetween(dueDate, transaction.localDate));
  return listAllOccurrences(data, circle)
    .filter(({ isOpen, direction }) => isOpen && direction === transaction.direction)
    .sort((first, second) => getGapDayCount(first) - getGapDayCount(second))[0];
}
