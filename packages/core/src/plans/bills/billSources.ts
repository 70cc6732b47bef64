import type { DateRange } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { BillOccurrence, BillSource } from './bill';
import { listOccurrences } from './listOccurrences';

/** Income and transfers between own wallets are not bills. */
function listOpenExpenses(data: AccountData, range: DateRange): BillOccurrence[] {
  return listOccurrences(data, range).flatMap((occurrence) => {
    const { kind, isOpen, direction, isOwnTransfer } = occurrence;
    return isOpen && direction === 'debit' && !isOwnTransfer && kind !== 'circlePayout' ? { ...occurrence, kind } : [];
  });
}

export const BILL_SOURCES: readonly BillSource[] = [listOpenExpenses];
