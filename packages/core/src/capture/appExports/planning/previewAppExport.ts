import type { DateRange } from '@safi/core/calendar';
import { groupBy } from '@safi/core/primitives';
import type { AccountData } from '@safi/core/records';

import type { AppEntry, AppExport } from '../appExport';
import { deriveExportImportId } from '../importIds';
import type { ExportChoices } from './choices';
import { findRecordedEntries } from './findRecordedEntries';
import { mapAccounts, type AccountMapping } from './mapAccounts';
import { mapCategories, type CategoryMapping } from './mapCategories';

/** What becomes one transaction. For a transfer with both sides, `entry` is the money out. */
export interface ExportMovement {
  entry: AppEntry;
  counterpart?: AppEntry;
}

export interface AppExportPreview {
  importId: string;
  accounts: AccountMapping[];
  /** Those of the new movements, the most used first. */
  categories: CategoryMapping[];
  /** Newest first. */
  newMovements: ExportMovement[];
  knownMovements: ExportMovement[];
  /** Absent without rows. */
  range?: DateRange;
}

function listMovements(entries: readonly AppEntry[]): ExportMovement[] {
  return [...groupBy(entries, ({ transferNumber, rowNumber }) => transferNumber ?? rowNumber).values()]
    .flatMap((sides) => {
      const [entry, counterpart] = sides.sort((first, second) => first.amountMinor - second.amountMinor);
      return entry ? { entry, counterpart } : [];
    })
    .sort((first, second) => second.entry.occurredAt - first.entry.occurredAt);
}

/** Maps the accounts and categories of `appExport`, and matches its rows with the ledger. Nothing is written. */
export function previewAppExport(data: AccountData, appExport: AppExport, choices: ExportChoices): AppExportPreview {
  const importId = deriveExportImportId(appExport);
  const accounts = mapAccounts(data, appExport, importId, choices.walletIds);
  const entries = appExport.entries.filter(({ kind }) => kind !== 'opening');
  const recordedEntries = findRecordedEntries(data, entries, accounts, importId);
  const newEntries = entries.filter((entry) => !recordedEntries.has(entry));
  const [startDate, ...laterDates] = [...new Set(entries.map(({ date }) => date))].sort();
  return {
    importId,
    accounts,
    categories: mapCategories(
      data,
      newEntries.flatMap((entry) => entry.parts ?? entry),
      importId,
      choices.categoryIds,
    ),
    newMovements: listMovements(newEntries),
    knownMovements: listMovements([...recordedEntries]),
    range: startDate ? { startDate, endDate: laterDates.at(-1) ?? startDate } : undefined,
  };
}
