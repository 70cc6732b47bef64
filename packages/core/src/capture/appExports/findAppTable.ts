import { parseTermList } from '@safi/core/language';
import { isCurrencyCode } from '@safi/core/money';

import { normalizeWords } from '../statementFiles/cells/phrases';
import { isFilledCell, type Cell, type Sheet } from '../statementFiles/statement';
import {
  APP_IDS,
  APP_LAYOUTS,
  CURRENCY_CODE_HEADER,
  REPEATED_HEADER_SUFFIX,
  type AppId,
  type ExportField,
} from './layouts';

/** The rows of an app's export under its header. */
export interface AppTable {
  appId: AppId;
  headers: string[];
  rows: { rowNumber: number; cells: Cell[] }[];
  columnIndexes: Partial<Record<ExportField, number[]>>;
}

/** A spreadsheet user may have put a title above the header. */
const MAX_HEADER_ROW_COUNT = 20;

function listHeaderKeys(headers: readonly string[]): string[] {
  const keys = headers.map((header) => (isCurrencyCode(header) ? CURRENCY_CODE_HEADER : normalizeWords(header)));
  return keys.map((key, index) => (keys.indexOf(key) < index ? `${key} ${REPEATED_HEADER_SUFFIX}` : key));
}

function findColumnIndexes(appId: AppId, headerKeys: readonly string[]): AppTable['columnIndexes'] | undefined {
  const { headers, requiredFields } = APP_LAYOUTS[appId];
  const listIndexes = (names: string): number[] =>
    parseTermList(names)
      .map((name) => headerKeys.indexOf(normalizeWords(name)))
      .filter((index) => index >= 0);
  const columnIndexes = Object.fromEntries(
    Object.entries(headers).map(([field, names]) => [field, listIndexes(names)]),
  );
  return requiredFields.every((field) => columnIndexes[field]?.length) ? columnIndexes : undefined;
}

function findSheetTable({ rows: sheetRows }: Sheet): AppTable | undefined {
  for (const [headerIndex, headerCells] of sheetRows.slice(0, MAX_HEADER_ROW_COUNT).entries()) {
    const headers = headerCells.map(String);
    const headerKeys = listHeaderKeys(headers);
    for (const appId of APP_IDS) {
      const columnIndexes = findColumnIndexes(appId, headerKeys);
      if (!columnIndexes) continue;
      const isDataRow = (cells: Cell[]): boolean =>
        cells.some((cell, index) => isFilledCell(cell) && cell !== headers[index]);
      const rows = sheetRows.flatMap((cells, index) =>
        index > headerIndex && isDataRow(cells) ? { rowNumber: index + 1, cells } : [],
      );
      return { appId, headers, rows, columnIndexes };
    }
  }
  return undefined;
}

/** Finds the first sheet whose header is that of a known app. */
export function findAppTable(sheets: readonly Sheet[]): AppTable | undefined {
  return sheets.map(findSheetTable).find(Boolean);
}
