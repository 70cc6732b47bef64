import { addDays, type LocalDate } from '@safi/core/calendar';
import { getPayPeriod, getPaySchedule } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import type { Occurrence } from '../schedule/occurrence';

const MAX_SHIFT_DAY_COUNT = 3;

/** Returns `dueDate`, except that a salary paid on the last working day moves to that day. */
export function getPaymentDate(
  data: AccountData,
  { categoryId, dueDate }: Pick<Occurrence, 'categoryId' | 'dueDate'>,
): LocalDate {
  if (categoryId !== 'salary' || getPaySchedule(data.ledger).kind !== 'lastWorkingDay') return dueDate;
  const payday = getPayPeriod(data, addDays(dueDate, MAX_SHIFT_DAY_COUNT)).startDate;
  return payday >= addDays(dueDate, -MAX_SHIFT_DAY_COUNT) ? payday : dueDate;
}
