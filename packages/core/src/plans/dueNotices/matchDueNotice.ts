import { addDays, countDaysBetween } from '@safi/core/calendar';
import { normalizeForSearch } from '@safi/core/language';
import { getTransactionsInRange, isOwnMovement } from '@safi/core/ledger';
import type { Money } from '@safi/core/money';
import type { AccountData, Transaction } from '@safi/core/records';

import { listOccurrences } from '../bills/listOccurrences';
import { MAX_TOLERANCE_DAY_COUNT, type Occurrence } from '../schedule/occurrence';
import type { DueNotice } from './dueNotice';

/** The deviation of a rounded installment or a small collection fee. */
const MAX_AMOUNT_DEVIATION = 0.02;
const MAX_UNNAMED_GAP_DAY_COUNT = 3;
/** Under two weeks, so that the next payment of a fortnightly plan is not taken for a late one. */
const MAX_LATE_DAY_COUNT = 13;
/** The categories that do not show a payment to be for something else. */
const LOAN_CATEGORY_IDS = new Set(['other', 'bills', 'paymentPlans', 'fees']);

function getDeviation(notice: DueNotice, { amountMinor, currency }: Money): number {
  return currency === notice.currency ? Math.abs(amountMinor - notice.amountMinor) / notice.amountMinor : Infinity;
}

function includesName(name: string, ...texts: (string | undefined)[]): boolean {
  return name !== '' && normalizeForSearch(texts.join(' ')).includes(normalizeForSearch(name));
}

function namesLenderOrShop({ lender, merchant = '' }: DueNotice, ...texts: (string | undefined)[]): boolean {
  return includesName(lender, ...texts) || includesName(merchant, ...texts);
}

function isAnnouncedOccurrence(notice: DueNotice, occurrence: Occurrence): boolean {
  const { kind, direction, name, merchant, categoryId, dueDate, hasVaryingAmount } = occurrence;
  if (direction !== 'debit' || kind === 'circle') return false;
  const deviation = getDeviation(notice, occurrence);
  const isNearAmount = deviation <= MAX_AMOUNT_DEVIATION;
  if (namesLenderOrShop(notice, name, merchant)) return isNearAmount || hasVaryingAmount === true;
  if (kind === 'installment') return isNearAmount;
  const isOtherPayee = merchant !== undefined && !LOAN_CATEGORY_IDS.has(categoryId);
  const gapDayCount = Math.abs(countDaysBetween(dueDate, notice.dueDate));
  return deviation === 0 && !isOtherPayee && gapDayCount <= MAX_UNNAMED_GAP_DAY_COUNT;
}

/** Each occurrence covers one of `shops`: the one that it names, or else the first that is not covered yet. */
function listCoveredShops(shops: readonly string[], occurrences: readonly Occurrence[]): string[] {
  const namedShops = shops.filter((shop) =>
    occurrences.some(({ name, merchant }) => includesName(shop, name, merchant)),
  );
  return [...new Set([...namedShops, ...shops])].slice(0, occurrences.length);
}

/** True when an installment plan or a rule already has the payment that `notice` announces. */
export function isPlannedNotice(data: AccountData, notice: DueNotice): boolean {
  const startDate = addDays(notice.dueDate, -MAX_TOLERANCE_DAY_COUNT);
  const endDate = addDays(notice.dueDate, MAX_TOLERANCE_DAY_COUNT);
  const occurrences = listOccurrences(data, { startDate, endDate }).filter((occurrence) =>
    isAnnouncedOccurrence(notice, occurrence),
  );
  const { merchant = '', shops = [merchant] } = notice;
  return listCoveredShops(shops, occurrences).includes(merchant);
}

function isNoticePayment(notice: DueNotice, transaction: Transaction): boolean {
  const { direction, link, merchant, categoryId } = transaction;
  const deviation = getDeviation(notice, transaction);
  if (deviation > MAX_AMOUNT_DEVIATION || direction !== 'debit' || link || isOwnMovement(transaction)) return false;
  return namesLenderOrShop(notice, merchant) || (deviation === 0 && LOAN_CATEGORY_IDS.has(categoryId));
}

/** Returns the transactions that can be the payment of `notice`, oldest first. */
export function listPossiblePayments(data: AccountData, notice: DueNotice): Transaction[] {
  const { noticeDate, dueDate } = notice;
  const earlyDate = addDays(dueDate, -MAX_UNNAMED_GAP_DAY_COUNT);
  const startDate = noticeDate < earlyDate ? noticeDate : earlyDate;
  return getTransactionsInRange(data, { startDate, endDate: addDays(dueDate, MAX_LATE_DAY_COUNT) })
    .filter((transaction) => isNoticePayment(notice, transaction))
    .sort((first, second) => first.occurredAt - second.occurredAt);
}
