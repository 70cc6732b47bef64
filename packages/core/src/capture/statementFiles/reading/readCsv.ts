import { mapWithProgress, sumBy, type ProgressListener } from '@safi/core/primitives';
import Papa from 'papaparse';

import { cleanCellText } from '../cells/cleanCellText';
import { StatementError } from '../errors';
import type { Sheet } from '../statement';
import { hasDateAndAmount, isHeaderRow } from '../table/rowKinds';
import { MAX_SHEET_ROW_COUNT } from './readOptions';

/** A tie selects the earlier one, because commas also occur inside amounts and descriptions. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 16_000;
const SAMPLE_ROW_COUNT = 80;

function parseRows(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  // Papa Parse takes a quote after a space as text.
  const unpaddedText = text.replace(
    new RegExp(`[${delimiter}] +"(?=[^"\\n${delimiter}]|"[\\n${delimiter}])`, 'g'),
    `${delimiter}"`,
  );
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n', preview: maxRowCount });
}

/** Selects the delimiter that yields the most transactions. Papa Parse's own detection is slow, and title rows mislead it. */
function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = parseRows(sample, delimiter, SAMPLE_ROW_COUNT).data.filter(({ length }) => length > 1);
    return sumBy(
      rows.map((cells) => cells.map(cleanCellText)),
      (cells) => Number(hasDateAndAmount(cells) || isHeaderRow(cells)),
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function readCsv(fileText: string, onProgress?: ProgressListener): Promise<Sheet> {
  const text = fileText.replace(/\r\r?\n|\r/g, '\n');
  const { data, errors } = parseRows(text, detectDelimiter(text.slice(0, SAMPLE_LENGTH)), MAX_SHEET_ROW_COUNT + 1);
  if (data.length > MAX_SHEET_ROW_COUNT) throw new StatementError('tooManyRows');

  // An unclosed quote takes the following rows into one cell.
  const quoteError = errors.find(({ row = 0 }) => data[row]?.some((cell) => cell.includes('\n')));
  if (quoteError) throw new StatementError('corrupt', `row ${(quoteError.row ?? 0) + 1} has an unclosed quote`);
  return { name: '', rows: await mapWithProgress(data, (cells) => cells.map(cleanCellText), onProgress) };
}
