import { parseDateColumnCell } from '../../cells/dateCell';
import type { Sheet } from '../../statement';
import { hasDateAndAmount, isHeaderRow } from '../../table/rowKinds';
import { listTexts, splitBefore, type Line, type Phrase } from './buildLines';
import { buildTableRows } from './buildTableRows';
import { findHeader } from './findHeader';
import { splitTouchingAmounts, splitTouchingHeaders } from './splitPhrases';
import { joinProse, splitTextLine, TEXT_LINE_HEADERS } from './splitTextLine';

interface Block {
  /** Empty for the lines above the first header. */
  headers: Phrase[];
  lines: Line[];
}

/** More dated amounts than this above the first header are transactions whose header was not recognized. */
const MAX_DATED_TITLE_COUNT = 2;

function splitBlocks(lines: readonly Line[]): Block[] {
  const blocks: Block[] = [{ headers: [], lines: [] }];
  let nextIndex = 0;
  lines.forEach((line, index) => {
    if (index < nextIndex) return;
    const header = findHeader(lines, index);
    if (header) blocks.push({ headers: header.headers, lines: [] });
    else blocks.at(-1)?.lines.push(line);
    nextIndex = index + (header?.lineCount ?? 1);
  });
  return blocks;
}

function isDatedRow(cells: readonly string[]): boolean {
  return hasDateAndAmount(cells) || (cells.length > 1 && parseDateColumnCell(cells[0]) !== undefined);
}

function buildProseRow({ phrases }: Line): string[] {
  return [joinProse(listTexts(phrases))];
}

/** Returns the header and the rows. Where the headers repeat side by side, each line holds several rows. */
function stackRepeatedColumns(headers: string[], rows: string[][]): string[][] {
  const columnCount = headers.indexOf(headers[0] ?? '', 1);
  const isRepeated = columnCount > 1 && headers.every((header, index) => header === headers[index % columnCount]);
  if (!isRepeated || headers.length % columnCount !== 0) return [headers, ...rows];
  const stackedRows = rows.flatMap((cells) => splitBefore(cells, (_cell, _group, index) => index % columnCount === 0));
  return [headers.slice(0, columnCount), ...stackedRows];
}

function buildColumnRows(allLines: readonly Line[], doubtfulRows: Set<string[]>): string[][] {
  const rows: string[][] = [];
  for (const { headers: headerPhrases, lines } of splitBlocks(allLines)) {
    const headers = splitTouchingHeaders(headerPhrases, lines);
    const previousRow = rows.findLast((cells) => cells.length === headers.length && isDatedRow(cells));
    const blockRows =
      headers.length === 0
        ? lines.map(buildProseRow)
        : stackRepeatedColumns(listTexts(headers), buildTableRows(lines, headers, { previousRow, doubtfulRows }));
    for (const row of blockRows) rows.push(row);
  }
  return rows;
}

function buildTextRows(lines: readonly Line[]): string[][] {
  // Where the header is one run of text, a dated line above it belongs to the account summary.
  const headerIndex = lines.findIndex(({ phrases }) => {
    const words = listTexts(phrases).join(' ').split(' ');
    return (
      words.length <= TEXT_LINE_HEADERS.length * 2 && /description|details/i.test(words.join()) && isHeaderRow(words)
    );
  });
  const rows = lines.map(
    (line, index) => (index > headerIndex && splitTextLine(listTexts(line.phrases))) || buildProseRow(line),
  );
  const firstIndex = rows.findIndex(({ length }) => length > 1);
  if (firstIndex >= 0) rows.splice(firstIndex, 0, TEXT_LINE_HEADERS);
  return rows;
}

/** Turns the lines of a PDF into rows: by the positions of the column headers, or by word order where there are none. */
export function buildRows(printedLines: readonly Line[]): Omit<Sheet, 'name'> {
  const lines = printedLines.map(splitTouchingAmounts);
  const doubtfulRows = new Set<string[]>();
  const rows = buildColumnRows(lines, doubtfulRows);
  const titleRows = rows.slice(0, Math.max(0, rows.findIndex(isHeaderRow)));
  const coversTransactions = rows.some(isDatedRow) && titleRows.filter(splitTextLine).length <= MAX_DATED_TITLE_COUNT;
  if (!coversTransactions) return { rows: buildTextRows(lines), doubtfulRowNumbers: new Set() };
  return {
    rows,
    doubtfulRowNumbers: new Set(rows.flatMap((row, index) => (doubtfulRows.has(row) ? [index + 1] : []))),
  };
}
