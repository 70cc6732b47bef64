import { isDateInRange, type DateRange, type LocalDate } from '@safi/core/calendar';
import { createExclusionTest, getExclusionKey } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';

import { listUnpaidCardBills } from '../cardBills/cardBill';
import { listNoticeOccurrences } from '../dueNotices/noticeOccurrences';
import type { BillOccurrence, BillSource } from './bill';
import { listOccurrences } from './listOccurrences';

/** Income and transfers between own wallets are not bills. */
function listOpenExpenses(data: AccountData, range: DateRange): BillOccurrence[] {
  const isExcluded = createExclusionTest(getExclusionKey(data));
  return listOccurrences(data, range).flatMap((occurrence) => {
    const { kind, sourceId, isOpen, direction, isOwnTransfer } = occurrence;
    if (!isOpen || direction !== 'debit' || isOwnTransfer || kind === 'circlePayout') return [];
    return { ...occurrence, kind, ...(isExcluded({ id: sourceId }) && { isExcludedFromBudget: true }) };
  });
}

/** A card's bill does not reduce safe-to-spend, because its purchases did. */
function listCardOccurrences(data: AccountData, range: DateRange, today: LocalDate): BillOccurrence[] {
  return listUnpaidCardBills(data, today)
    .filter(({ dueDate }) => isDateInRange(dueDate, range))
    .map(({ wallet, dueDate, remainingMinor, remainingMinimumMinor, isEstimate }) => ({
      kind: 'card',
      sourceId: wallet.id,
      name: wallet.name,
      categoryId: 'bills',
      dueDate,
      amountMinor: remainingMinor,
      currency: wallet.currency,
      minimumMinor: remainingMinimumMinor || undefined,
      isEstimate,
      isExcludedFromBudget: true,
    }));
}

export const BILL_SOURCES: readonly BillSource[] = [listOpenExpenses, listCardOccurrences, listNoticeOccurrences];
