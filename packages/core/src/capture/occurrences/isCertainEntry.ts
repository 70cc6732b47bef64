import { addDays } from '@safi/core/calendar';
import { getTransactionsInRange } from '@safi/core/ledger';
import {
  getAmountDeviation,
  getPaidAmount,
  isNameOfBill,
  isUnambiguousBillName,
  MAX_TOLERANCE_DAY_COUNT,
  type Occurrence,
} from '@safi/core/plans';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { getGapDayCount, isNearAmount } from './compareOccurrence';
import type { OccurrenceCandidate } from './findScheduledOccurrence';
import { isUtilityBill, MAX_AMOUNT_FACTOR } from './varyingPayments';

const PURCHASE_LOOKBACK_DAY_COUNT = 90;
/** The deviation of a rounded price, such as 70 for 69.99. */
const ROUNDING_DEVIATION = 0.005;

type Entry = Draft<Transaction>;

/** True when the user also pays the merchant of `entry` amounts that are far from that of `occurrence`. */
function hasOtherPurchases(data: AccountData, { merchant, localDate }: Entry, occurrence: Occurrence): boolean {
  const range = { startDate: addDays(localDate, -PURCHASE_LOOKBACK_DAY_COUNT), endDate: localDate };
  return getTransactionsInRange(data, range)
    .filter((transaction) => transaction.merchant === merchant && !transaction.link)
    .some((transaction) => !isNearAmount(occurrence, getAmountDeviation(data, transaction, occurrence)));
}

/** Under the name of a utility, a smaller amount can be a top-up and a much larger one a purchase. */
function fitsUtilityBill(data: AccountData, entry: Entry, { occurrence, deviation }: OccurrenceCandidate): boolean {
  const factor = (getPaidAmount(data, entry, occurrence.currency) ?? 0) / occurrence.amountMinor;
  return isUtilityBill(occurrence) && (factor > 1 ? factor <= MAX_AMOUNT_FACTOR : isNearAmount(occurrence, deviation));
}

/** "Plumber" and "Doorman" can share a category and a round amount, whereas "Landlord" and "Rent" are one payment. */
function namesOtherService({ merchant }: Entry, { occurrence, isSamePayee }: OccurrenceCandidate): boolean {
  if (merchant === undefined || isSamePayee || occurrence.categoryId !== 'housing') return false;
  return ![merchant, occurrence.name].some(isUnambiguousBillName);
}

/** A ride can cost about as much as "Uber One", so the entry needs the whole name of a rule that is its merchant's only charge. */
function isOnlyCharge(data: AccountData, entry: Entry, occurrence: Occurrence): boolean {
  return (
    getGapDayCount(entry, occurrence) <= MAX_TOLERANCE_DAY_COUNT &&
    isNameOfBill(occurrence.name, entry.merchant ?? '') &&
    !hasOtherPurchases(data, entry, occurrence)
  );
}

/**
 * True when a typed or spoken `entry` is the payment of `candidate` beyond doubt. A false match would remove a real
 * expense from the totals. The wallet is not evidence, because an entry often keeps the default one.
 */
export function isCertainEntry(data: AccountData, entry: Entry, candidate: OccurrenceCandidate): boolean {
  const { occurrence, deviation, verdict, isSamePayee, isNamedByUser } = candidate;
  const isNamedBill = isUnambiguousBillName(entry.merchant ?? '') || fitsUtilityBill(data, entry, candidate);
  if (isNamedByUser && (isNamedBill || deviation <= ROUNDING_DEVIATION)) return true;
  if (deviation === 0) return verdict === 'same' && !namesOtherService(entry, candidate);
  if (!isSamePayee || entry.categoryId !== occurrence.categoryId || !isNearAmount(occurrence, deviation)) return false;
  return occurrence.kind !== 'rule' || isOnlyCharge(data, entry, occurrence);
}
