import { countDaysBetween, type DateRange, type LocalDate } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import type { Bill } from './bill';
import { BILL_SOURCES } from './billSources';

/** Returns the unpaid bills that are due in `range`, earliest first. `today` selects each card's current cycle. */
export function listUnpaidBills(data: AccountData, range: DateRange, today: LocalDate = range.startDate): Bill[] {
  return BILL_SOURCES.flatMap((listOccurrences) => listOccurrences(data, range, today))
    .map((bill) => ({ ...bill, ledgerMinor: convertOnDate(data, bill, data.ledger.currency, bill.dueDate) }))
    .sort((first, second) => countDaysBetween(second.dueDate, first.dueDate));
}
