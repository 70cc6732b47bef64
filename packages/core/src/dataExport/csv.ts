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

/** Every cell that holds a user's text must have passed through `escapeCsvText`. */
export function serializeCsv(rows: string[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { newline: '\r\n' })}\r\n`;
}
