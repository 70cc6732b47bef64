import { read, type CellObject, type WorkBook, type WorkSheet } from '@e965/xlsx';
import { mapWithProgress, type ProgressListener } from '@safi/core/primitives';
import { decodeHTMLStrict } from 'entities/decode';

import { cleanCellText } from '../cells/cleanCellText';
import { StatementError } from '../errors';
import type { Cell, Sheet } from '../statement';
import { createRowCollector } from './createRowCollector';
import { MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT, type ReadOptions } from './readOptions';

/** A date cell is a binary fraction of a day, so midnight can be stored as an instant just before it. */
const DATE_ROUNDING_MS = 500;

function parseWorkbook(content: Uint8Array | string, isSample = false): WorkBook {
  try {
    return read(content, {
      type: typeof content === 'string' ? 'string' : 'array',
      dense: true,
      cellDates: true,
      UTC: true,
      // Keeps the text of an HTML table, whose dates would otherwise be read month first.
      raw: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: isSample ? SAMPLE_ROW_COUNT : 0,
    });
  } catch (error) {
    const reason = /password|encrypt/i.test(String(error)) ? 'encryptedWorkbook' : 'corrupt';
    throw new StatementError(reason, undefined, { cause: error });
  }
}

function convertCell(cell: CellObject | undefined): Cell {
  if (cell?.t === 'e') return '#ERROR';
  const value = cell?.v ?? '';
  if (typeof value === 'number') return value;
  if (typeof value !== 'object') return cleanCellText(String(value));
  return Number.isNaN(value.getTime())
    ? '#ERROR'
    : new Date(value.getTime() + DATE_ROUNDING_MS).toISOString().slice(0, 10);
}

/** SheetJS decodes only a few named entities, and leaves ones such as `&pound;` in the text. */
function decodeEntities(cell: Cell): Cell {
  return typeof cell === 'string' ? cleanCellText(decodeHTMLStrict(cell)) : cell;
}

async function readRows(worksheet: WorkSheet | undefined, onProgress?: ProgressListener): Promise<Cell[][]> {
  const cellRows: (CellObject[] | undefined)[] = worksheet?.['!data'] ?? [];
  const { rows, addRow } = createRowCollector();
  const convertRow = (cells: CellObject[] = []): void =>
    addRow(Array.from(cells.slice(0, MAX_COLUMN_COUNT), convertCell));
  await mapWithProgress(cellRows, convertRow, onProgress);
  return rows;
}

/** Reads the visible sheets of XLSX or XLS bytes, or of the HTML or XML text that some banks save as ".xls". */
export async function readWorkbook(
  content: Uint8Array | string,
  { isSample, onProgress }: ReadOptions,
): Promise<Sheet[]> {
  const workbook = parseWorkbook(content, isSample);
  const sheets: Sheet[] = [];
  for (const [index, name] of workbook.SheetNames.entries()) {
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[index]?.Hidden);
    if (!isHidden) sheets.push({ name, rows: await readRows(workbook.Sheets[name], onProgress) });
  }
  if (workbook.bookType !== 'html') return sheets;
  // The tables of one HTML page are parts of one statement.
  return [{ name: '', rows: sheets.flatMap(({ rows }) => rows).map((cells) => cells.map(decodeEntities)) }];
}
