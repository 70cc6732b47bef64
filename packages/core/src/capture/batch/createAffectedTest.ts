import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  listMissingRecords,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartitions,
} from '@safi/core/records';

import { findCategoryRule } from '../learning/categoryRules';
import { findMerchantRule } from '../learning/merchantRules';
import { listCaptureAmounts, listTransactionAmounts } from './indexKeys';

/** What adding, discarding or recategorizing one capture changes. A change to anything else can affect every capture. */
const TRACKED_KEYS: readonly string[] = [
  'captures',
  'transactions',
  'rates',
  'merchantRules',
  'activeDays',
  'intakeStatus',
];

function getDayIndex(instant: Instant): number {
  return Math.floor(instant / DAY_MS);
}

/** Returns the old and the new version of each changed record. */
export function listChangedRecords<Value>(previous: MonthPartitions<Value>, current: MonthPartitions<Value>): Value[] {
  return [...listMissingRecords(previous, current), ...listMissingRecords(current, previous)];
}

/** Returns a test for the captures whose evaluation can differ between `previousData` and `data`. */
export function createAffectedTest(previousData: AccountData, data: AccountData): (capture: Draft<Capture>) => boolean {
  const keys = Object.keys(data) as (keyof AccountData)[];
  if (keys.some((key) => !TRACKED_KEYS.includes(key) && data[key] !== previousData[key])) return () => true;

  const captures = listChangedRecords(previousData.captures, data.captures);
  const transactions = listChangedRecords(previousData.transactions, data.transactions);
  // A credit of any amount can repay a share.
  if (transactions.some(({ shares }) => shares)) return () => true;
  const amounts = new Set([...captures.flatMap(listCaptureAmounts), ...transactions.flatMap(listTransactionAmounts)]);
  // Neighbouring texts confirm each other through their balances.
  const dayIndexes = new Set(captures.map(({ receivedAt }) => getDayIndex(receivedAt)));
  const hasNewRates = data.rates !== previousData.rates;
  const hasNewRule = ({ parsed }: Draft<Capture>): boolean =>
    parsed !== undefined &&
    data.merchantRules !== previousData.merchantRules &&
    (findMerchantRule(data, parsed.merchant) !== findMerchantRule(previousData, parsed.merchant) ||
      findCategoryRule(data, parsed) !== findCategoryRule(previousData, parsed));

  return (capture) =>
    dayIndexes.has(getDayIndex(capture.receivedAt)) ||
    listCaptureAmounts(capture).some((amountMinor) => amounts.has(amountMinor)) ||
    hasNewRule(capture) ||
    (hasNewRates && capture.parsed?.currency !== data.ledger.currency);
}
