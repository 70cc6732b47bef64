import { getLocalDate, type Instant } from '@safi/core/calendar';
import {
  assertStatementSize,
  findExportTable,
  readAppExport,
  readStatementFile,
  type AppExport,
  type Sheet,
  type StatementSettings,
  type Table,
} from '@safi/core/capture';
import { scaleProgress, type ProgressListener } from '@safi/core/primitives';
import type { Ledger } from '@safi/core/records';

import type { Files, LocalFile } from '@/services/files';
import { convertReadingError, DECODING_PROGRESS_RATIO, type Answers, type Interruption } from './readingResult';

interface ExportRequest extends Answers {
  ledger: Ledger;
  now: Instant;
  onProgress?: ProgressListener;
}

export interface ExportResult {
  status: 'ready';
  appExport: AppExport;
  settings: StatementSettings;
  /** Present for a file from no known app, whose columns the user can change. */
  table?: Table;
}

/** Returns a function that reads every account of `file`. It decodes the file again only when the encoding changes. */
export function createExportLoader(
  files: Pick<Files, 'readBytes'>,
  file: LocalFile,
): (request: ExportRequest) => Promise<ExportResult | Interruption> {
  const sheetsByEncoding = new Map<StatementSettings['encoding'], Sheet[]>();

  return async ({ settings, password, currency, ledger, now, onProgress }) => {
    const { encoding } = settings;
    const { timeZone } = ledger;
    const options = { encoding, password, onProgress: scaleProgress(onProgress, 0, DECODING_PROGRESS_RATIO) };
    const context = { currency, ledgerCurrency: ledger.currency, timeZone, today: getLocalDate(now, timeZone) };
    let table: Table | undefined;
    try {
      assertStatementSize(file.sizeBytes);
      const sheets =
        sheetsByEncoding.get(encoding) ?? (await readStatementFile(await files.readBytes(file.uri), options));
      sheetsByEncoding.set(encoding, sheets);
      const exportTable = findExportTable(sheets, settings.sheetName);
      table = 'appId' in exportTable ? undefined : exportTable;
      const appExport = await readAppExport(
        exportTable,
        context,
        settings,
        scaleProgress(onProgress, DECODING_PROGRESS_RATIO, 1),
      );
      return { status: 'ready', appExport, settings, table };
    } catch (error) {
      return convertReadingError(error, table);
    }
  };
}
