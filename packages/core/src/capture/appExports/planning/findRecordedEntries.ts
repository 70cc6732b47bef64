import { DAY_MS } from '@safi/core/calendar';
import { getBalanceChange, isOwnMovement } from '@safi/core/ledger';
import type { AccountData, Draft, Transaction } from '@safi/core/records';
import { findCategoryIdByName } from '@safi/core/reference';

import { createRecordIndex, getRangeAround } from '../../batch/recordIndex';
import { BOOKING_DAY_COUNT } from '../../matching/findRecordedTransaction';
import { hasFractionalAmount, hasKnownCategory, isFromStatement } from '../../matching/match';
import { areNamesSimilar } from '../../names/compareNames';
import { findMaximumMatching } from '../../statementRows/findMaximumMatching';
import { getAccountKey, getEntryChange, getEntryLabel, type AppEntry } from '../appExport';
import { buildExportRecordId } from '../importIds';
import type { AccountMapping } from './mapAccounts';
import { getCategoryKind } from './mapCategories';

const WINDOW_MS = BOOKING_DAY_COUNT * DAY_MS;

/** The two sides of a transfer are one transaction. */
export function getEntryTransactionId(importId: string, { transferNumber, rowNumber }: AppEntry): string {
  return buildExportRecordId(importId, String(transferNumber ?? rowNumber));
}

function listChangeKeys(transaction: Draft<Transaction>): string[] {
  return [transaction.walletId, transaction.counterpartWalletId].flatMap((walletId) =>
    walletId === undefined ? [] : `${walletId} ${getBalanceChange(transaction, walletId)}`,
  );
}

function hasSamePurpose(entry: AppEntry, transaction: Draft<Transaction>): boolean {
  if (!getCategoryKind(entry)) return isOwnMovement(transaction) || transaction.type === 'transfer';
  return areNamesSimilar(getEntryLabel(entry), transaction.merchant ?? transaction.note);
}

/** A statement books a payment days later, under a name that the user's own title need not resemble. */
function isLaterBooking(data: AccountData, entry: AppEntry, row: Draft<Transaction>): boolean {
  if (!isFromStatement(row) || row.localDate < entry.date) return false;
  const kind = getCategoryKind(entry);
  const categoryId = kind && findCategoryIdByName(data, entry.category, kind);
  return hasFractionalAmount(row) || !hasKnownCategory(row) || row.categoryId === categoryId;
}

/**
 * Finds the entries that the ledger has: each transaction accounts for one equal change of its wallet on its date.
 * The bank's own record may be a few days off, if its purpose agrees.
 */
export function findRecordedEntries(
  data: AccountData,
  entries: readonly AppEntry[],
  accounts: readonly AccountMapping[],
  importId: string,
): Set<AppEntry> {
  const walletIds = new Map(accounts.filter(({ isNew }) => !isNew).map(({ key, wallet }) => [key, wallet.id]));
  const importedIds = new Set(
    data.transactions.flatMap(({ records }) => records.filter(({ id }) => id.startsWith(importId)).map(({ id }) => id)),
  );
  const isImported = (entry: AppEntry): boolean => importedIds.has(getEntryTransactionId(importId, entry));
  const index = createRecordIndex<Draft<Transaction>>(
    data.transactions,
    ({ occurredAt }) => occurredAt,
    listChangeKeys,
  );

  const edges = entries.flatMap((entry, entryIndex) => {
    const walletId = walletIds.get(getAccountKey(entry));
    if (walletId === undefined || isImported(entry)) return [];
    const keys = [`${walletId} ${getEntryChange(entry)}`];
    return index
      .listNearest(keys, entry.occurredAt, getRangeAround(entry.occurredAt, WINDOW_MS))
      .flatMap((transaction) => {
        const isSamePurpose = hasSamePurpose(entry, transaction);
        const isSame =
          transaction.localDate === entry.date ||
          (isSamePurpose && transaction.captureId !== undefined) ||
          isLaterBooking(data, entry, transaction);
        const cost = Math.abs(transaction.occurredAt - entry.occurredAt) + (isSamePurpose ? 0 : WINDOW_MS);
        return isSame && !importedIds.has(transaction.id)
          ? { rowId: String(entryIndex), targetId: `${transaction.id} ${walletId}`, cost, entry }
          : [];
      });
  });
  return new Set([...entries.filter(isImported), ...findMaximumMatching(edges).map(({ entry }) => entry)]);
}
