import { DAY_MS } from '@safi/core/calendar';
import type { AccountData, Draft, Transaction } from '@safi/core/records';

import { createBatch } from '../batch/batch';
import { getPurchaseKey, listTransactionAmounts } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { compareSameSide, isRoundedEntry, isWithinOneDay } from './findRecordedTransaction';
import { getGapMs, hasEqualAmount } from './match';

function canRepeat(entry: Draft<Transaction>, captured: Draft<Transaction>, country: string): boolean {
  if (captured.captureId === undefined || captured.id === entry.id || !isWithinOneDay(captured, entry)) return false;
  // A daily payment has an entry of its own on each day.
  if (captured.joinedEntryIds && captured.localDate !== entry.localDate) return false;
  // A typed entry often keeps the default wallet.
  if (!hasEqualAmount(captured, entry)) return isRoundedEntry(captured, { ...entry, walletId: captured.walletId });
  return captured.direction === entry.direction
    ? compareSameSide(captured, entry, country) !== 'separate'
    : captured.walletId === entry.counterpartWalletId;
}

/** Returns the captured transaction within a day that a typed entry may repeat: an equal amount first, then the nearest. */
export function findCapturedDuplicate(data: AccountData, entry: Draft<Transaction>): Draft<Transaction> | undefined {
  const keys = [...listTransactionAmounts(entry), getPurchaseKey(entry.merchant ?? entry.note)];
  const duplicates = createBatch(data, entry.occurredAt)
    .transactions.listByKeys(keys, getRangeAround(entry.occurredAt, 2 * DAY_MS))
    .filter((captured) => canRepeat(entry, captured, data.profile.country))
    .sort((first, second) => getGapMs(first, entry) - getGapMs(second, entry));
  return duplicates.find((captured) => hasEqualAmount(captured, entry)) ?? duplicates[0];
}
