import type { DateRange } from '../calendar';
import type { AccountData } from '../records';
import type { BillOccurrence, BillSource } from './bill';
import { listOccurrences } from './listOccurrences';

/** Income and transfers between own wallets are not bills. */
function listOpenExpenses(data: AccountData, range: DateRange): BillOccurrence[] {
  return listOccurrences(data, range).filter(
    ({ isOpen, direction, isOwnTransfer }) => isOpen && direction === 'debit' && !isOwnTransfer,
  );
}

export const BILL_SOURCES: readonly BillSource[] = [listOpenExpenses];
