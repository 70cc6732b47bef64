import { sumBy } from '@safi/core/primitives';
import { deriveId } from '@safi/core/records';

import type { AppExport } from './appExport';
import { APP_IDS, type AppId } from './layouts';

// The id of every record that an import adds starts with the id of that import, so no edit can separate the two.
const PREFIX = 'export-';
const RECORD_SEPARATOR = '_';

/** Equal for two imports of one file. It hashes a digest, because hashing every row takes longer than the import. */
export function deriveExportImportId({ appId, entries }: AppExport): string {
  const checksum = sumBy(entries, ({ amountMinor, rowNumber }) => (amountMinor % 1_000_003) * rowNumber);
  return `${PREFIX}${appId ?? 'file'}-${deriveId(entries.length, checksum, JSON.stringify([entries[0], entries.at(-1)]))}`;
}

export function buildExportRecordId(importId: string, suffix: string): string {
  return `${importId}${RECORD_SEPARATOR}${suffix}`;
}

/** Returns the import that added the record, or undefined when no app's export did. */
export function findExportImportId(recordId: string): string | undefined {
  return recordId.startsWith(PREFIX) ? recordId.slice(0, recordId.indexOf(RECORD_SEPARATOR)) : undefined;
}

export function findImportAppId(importId: string): AppId | undefined {
  return APP_IDS.find((appId) => importId.startsWith(`${PREFIX}${appId}-`));
}
