import { mapInChunks, type Task } from '@safi/core/primitives';
import Papa from 'papaparse';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^[=+\-@]/;
/** A phone or account number, which a spreadsheet would round or strip of its leading zero. */
const NUMBER_PATTERN = /^\d+$/;

/** Prefixes an apostrophe where a spreadsheet would evaluate or convert `text`. */
export function escapeCsvText(text: string): string {
  const trimmedText = text.trim();
  return FORMULA_PATTERN.test(trimmedText) || NUMBER_PATTERN.test(trimmedText) ? `'${trimmedText}` : trimmedText;
}

function serializeRow(cells: string[]): string {
  return `${Papa.unparse([cells])}\r\n`;
}

/** Every cell that holds a user's text must have passed through `escapeCsvText`. */
export function* serializeCsv<Value>(
  headers: string[],
  values: readonly Value[],
  buildCells: (value: Value) => string[],
): Task<string> {
  const lines = yield* mapInChunks(values, (value) => serializeRow(buildCells(value)));
  return `${BYTE_ORDER_MARK}${serializeRow(headers)}${lines.join('')}`;
}
