import type { ProgressListener } from '@safi/core/primitives';

import { MAX_IMPORTED_ACCOUNT_COUNT, StatementError } from '../statementFiles/errors';
import { detectBinaryFormat } from '../statementFiles/reading/detectFormat';
import { readStatementFile } from '../statementFiles/reading/readStatementFile';
import type { StatementSettings } from '../statementFiles/settings';
import type { Sheet, Table } from '../statementFiles/statement';
import { findTable } from '../statementFiles/table/findTable';
import { getAccountKey, type AppExport, type ExportContext } from './appExport';
import { findAppTable, type AppTable } from './findAppTable';
import { readAppTable } from './reading/readAppTable';
import { readTableByRoles } from './reading/readTableByRoles';

/** Tests the first rows of a file for the header of a known app. */
export async function isAppExportFile(bytes: Uint8Array): Promise<boolean> {
  if (detectBinaryFormat(bytes) === 'pdf') return false;
  return findAppTable(await readStatementFile(bytes, { encoding: 'utf-8', isSample: true })) !== undefined;
}

export function findExportTable(sheets: readonly Sheet[], sheetName?: string): AppTable | Table {
  return findAppTable(sheets) ?? findTable(sheets, sheetName);
}

/** Reads every account of a file: by its app's layout, or else by the roles of its columns. */
export async function readAppExport(
  table: AppTable | Table,
  context: ExportContext,
  settings: StatementSettings,
  onProgress?: ProgressListener,
): Promise<AppExport> {
  const appExport =
    'appId' in table
      ? await readAppTable(table, context, settings, onProgress)
      : await readTableByRoles(table, context, settings, onProgress);
  if (new Set(appExport.entries.map(getAccountKey)).size > MAX_IMPORTED_ACCOUNT_COUNT)
    throw new StatementError('tooManyAccounts');
  return appExport;
}
