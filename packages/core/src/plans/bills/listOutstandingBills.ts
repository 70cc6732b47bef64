import { addDays, type DateRange, type LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import { listCircleProgress } from '../circles/circleProgress';
import { listInstallmentProgress } from '../installments/installmentProgress';
import type { Bill } from './bill';
import { listUnpaidBills } from './listUnpaidBills';

/** `listUnpaidBills`, after the installments and circle contributions due before `range`: a debt does not expire. */
export function listOutstandingBills(data: AccountData, range: DateRange, today: LocalDate): Bill[] {
  const bills = listUnpaidBills(data, range, today);
  const [startDate] = [
    ...listInstallmentProgress(data).flatMap(({ nextInstallment }) => nextInstallment?.dueDate ?? []),
    ...listCircleProgress(data).flatMap(({ nextContribution }) => nextContribution?.dueDate ?? []),
  ].sort();
  if (startDate === undefined || startDate >= range.startDate) return bills;
  return listUnpaidBills(data, { startDate, endDate: addDays(range.startDate, -1) }, today)
    .filter(({ kind }) => kind === 'installment' || kind === 'circle')
    .concat(bills);
}
