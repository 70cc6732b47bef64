import { countDaysBetween, type DateRange } from '@safi/core/calendar';
import { convertOnDate } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import type { Bill } from './bill';
import { BILL_SOURCES } from './billSources';

/** Returns the unpaid bills that are due in `range`, earliest first. */
export function listUnpaidBills(data: AccountData, range: DateRange): Bill[] {
  return BILL_SOURCES.flatMap((listOccurrences) => listOccurrences(data, range))
    .map((bill) => ({ ...bill, ledgerMinor: convertOnDate(data, bill, data.ledger.currency, bill.dueDate) }))
    .sort((first, second) => countDaysBetween(second.dueDate, first.dueDate));
}
