import { mapWithProgress, sumBy } from '@safi/core/primitives';
import Papa from 'papaparse';

import { cleanCellText } from '../cells/cleanCellText';
import { StatementError } from '../errors';
import type { Cell, Sheet } from '../statement';
import { hasDateAndAmount, isHeaderRow } from '../table/rowKinds';
import { createRowCollector } from './createRowCollector';
import { MAX_COLUMN_COUNT, SAMPLE_ROW_COUNT, type ReadOptions } from './readOptions';

/** A tie selects the earlier one, because commas also occur inside amounts and descriptions. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 16_000;
/** The rows of an Excel sheet, which can all be saved as empty lines. */
const MAX_LINE_COUNT = 1_048_576;
const MAX_LINE_LENGTH = 50_000;
const LINE_BREAK = /\r\r?\n|\r|\n/g;

/** Papa Parse takes a quote after a space as text. */
function removePadding(text: string, delimiter: string): string {
  return text.replace(new RegExp(`[${delimiter}] +"(?=[^"\\n${delimiter}]|"[\\n${delimiter}])`, 'g'), `${delimiter}"`);
}

/** Runs before parsing, which allocates every cell of a line at once. */
function assertLineLimits(text: string): void {
  let lineCount = 0;
  let lineStartIndex = 0;
  for (const { index } of text.matchAll(LINE_BREAK)) {
    if (index - lineStartIndex > MAX_LINE_LENGTH) break;
    lineStartIndex = index;
    lineCount += 1;
    if (lineCount > MAX_LINE_COUNT) throw new StatementError('tooManyRows');
  }
  if (text.length - lineStartIndex > MAX_LINE_LENGTH)
    throw new StatementError('tooManyCells', `line ${lineCount + 1} has more than ${MAX_LINE_LENGTH} characters`);
}

/** Selects the delimiter that yields the most transactions. Papa Parse's own detection is slow, and title rows mislead it. */
function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT } as const;
    const rows = Papa.parse<string[]>(removePadding(sample, delimiter), options).data.filter(
      ({ length }) => length > 1,
    );
    return sumBy(
      rows.map((cells) => cells.map(cleanCellText)),
      (cells) => Number(hasDateAndAmount(cells) || isHeaderRow(cells)),
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function readCsv(fileText: string, { isSample, onProgress }: ReadOptions = {}): Promise<Sheet> {
  assertLineLimits(fileText);
  const text = fileText.replace(LINE_BREAK, '\n');
  const delimiter = detectDelimiter(text.slice(0, SAMPLE_LENGTH));
  const { rows, addRow } = createRowCollector();
  Papa.parse<string[]>(removePadding(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: isSample ? SAMPLE_ROW_COUNT : 0,
    step: ({ data: cells, errors }) => {
      // An unclosed quote takes the following rows into one cell.
      if (errors.length > 0 && cells.some((cell) => cell.includes('\n')))
        throw new StatementError('corrupt', `row ${rows.length + 1} has an unclosed quote`);
      if (cells.some(({ length }) => length > MAX_LINE_LENGTH)) throw new StatementError('tooManyCells');
      addRow(cells.slice(0, MAX_COLUMN_COUNT));
    },
  });
  const cleanRow = (cells: Cell[]): Cell[] =>
    cells.length > 0 ? cells.map((cell) => cleanCellText(String(cell))) : cells;
  return { name: '', rows: await mapWithProgress(rows, cleanRow, onProgress) };
}
