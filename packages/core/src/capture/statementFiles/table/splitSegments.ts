import { groupBy } from '@safi/core/primitives';

import { parseAmountCell } from '../cells/amountCell';
import { parseDateCell } from '../cells/dateCell';
import { isCardStatementText, isOppositeHeading, parseDirectionMark, parseSectionHeading } from '../cells/labels';
import {
  isDirectionSection,
  isFilledCell,
  isSkippedSection,
  joinCells,
  type Cell,
  type Section,
  type TableRow,
} from '../statement';
import { findTitleAccount } from './findTitleAccount';
import { findTitleCurrencies } from './findTitleCurrencies';
import { hasDateAndAmount, hasNumericCell, isHeaderRow, parseHeader } from './rowKinds';

/** A header and the rows up to the next header. */
export interface Segment {
  headers: string[];
  rows: TableRow[];
  currencies?: readonly string[];
  account?: string;
}

export interface SegmentedSheet {
  segments: Segment[];
  surroundingLines: string[];
  hasKnownHeader: boolean;
}

const SPLIT_NUMBER = /(?:^|\t)\D{0,2}\d+\t\d{1,3}(?:\.\d+)?(?:\t|$)/;
const SECTION_TOTAL = /^total\b/i;

/** Flags the rows that have more cells than the table has columns. */
function flagMisalignedRows({ headers, rows }: Segment): void {
  const rowsByLength = [...groupBy(rows, ({ cells }) => cells.length)];
  const [usualLength = 0] =
    rowsByLength.sort((first, second) => second[1].length - first[1].length || first[0] - second[0])[0] ?? [];
  const columnCount = headers.length || usualLength;
  for (const row of rows) {
    if (row.cells.length <= columnCount) continue;
    const extraText = joinCells(row.cells.slice(columnCount));
    row.isMisaligned = extraText
      ? /\d/.test(extraText) || !parseDirectionMark(extraText)
      : row.cells.length > usualLength && SPLIT_NUMBER.test(row.cells.join('\t'));
  }
}

/** Joins a header of two rows: a translation, or "Debit" and "Credit" under "Amount". */
function joinHeaderRows(upperCells: readonly Cell[], lowerCells: readonly Cell[]): string[] {
  const length = Math.max(upperCells.length, lowerCells.length);
  return Array.from({ length }, (_, index) => joinCells([...new Set([upperCells[index], lowerCells[index]])]));
}

function isHeaderContinuation(cells: readonly Cell[]): boolean {
  return !hasNumericCell(cells) && !/\d/.test(joinCells(cells)) && cells.filter(parseHeader).length >= 2;
}

/** Without a known header, the table starts at the first transaction, and a row of words above it names the columns. */
function findUnknownHeader(rows: readonly Cell[][]): { startIndex: number; headers: string[] } {
  // A title can hold a date and a balance too, but in other columns.
  const middleCells = rows.slice(rows.length / 2).find(hasDateAndAmount) ?? rows.findLast(hasDateAndAmount) ?? [];
  const dateIndex = middleCells.findIndex(parseDateCell);
  const startIndex = rows.findIndex((cells) => parseDateCell(cells[dateIndex]) && hasDateAndAmount(cells));
  const previousCells = rows.slice(0, Math.max(0, startIndex)).findLast((cells) => cells.some(isFilledCell)) ?? [];
  const isFullRow = previousCells.filter(isFilledCell).length >= (rows[startIndex]?.filter(isFilledCell).length ?? 0);
  if (!isFullRow || hasDateAndAmount(previousCells)) return { startIndex, headers: [] };
  // A full row with numbers is a transaction that cannot be read, and must be reported.
  if (hasNumericCell(previousCells)) return { startIndex: rows.indexOf(previousCells), headers: [] };
  return { startIndex, headers: previousCells.map(String) };
}

/** Returns true for the dates and amounts under labels such as "Due date" and "Minimum payment". */
function isCardSummaryRow(filledCells: readonly Cell[], previousCells: readonly Cell[] = []): boolean {
  if (hasNumericCell(previousCells) || !isCardStatementText(joinCells(previousCells))) return false;
  return filledCells.every((cell) => parseDateCell(cell) ?? parseAmountCell(cell));
}

/** A skipped section that has rows ends at the next table. Only pending or cancelled rows continue under a repeated header. */
function endsSkippedSection(section: Section | undefined, headerCells: readonly Cell[], segment?: Segment): boolean {
  if (!isSkippedSection(section)) return false;
  return section === 'summary' || joinCells(headerCells) !== joinCells(segment?.headers ?? []);
}

function endsDirectionSection(section: Section | undefined, filledCells: readonly Cell[]): boolean {
  return isDirectionSection(section) && filledCells.length === 1 && isOppositeHeading(joinCells(filledCells), section);
}

export function splitSegments(rows: readonly Cell[][]): SegmentedSheet {
  const unknownHeader = rows.some(isHeaderRow) ? undefined : findUnknownHeader(rows);
  const segments: Segment[] = [];
  const surroundingLines: string[] = [];
  let section: Section | undefined;
  let hasSectionRows = false;
  let currencies: readonly string[] | undefined;
  let account: string | undefined;

  rows.forEach((cells, index) => {
    const filledCells = cells.filter(isFilledCell);
    if (filledCells.length === 0) return;
    if (index === unknownHeader?.startIndex)
      segments.push({ headers: unknownHeader.headers, rows: [], currencies, account });
    const segment = segments.at(-1);

    if (segment?.rows.length === 0 && isHeaderContinuation(cells)) {
      segment.headers = joinHeaderRows(segment.headers, cells);
    } else if (isHeaderRow(cells)) {
      if (hasSectionRows && endsSkippedSection(section, cells, segment)) section = undefined;
      segments.push({ headers: cells.map(String), rows: [], currencies, account });
    } else {
      if (!segment || filledCells.length === 1) surroundingLines.push(joinCells(cells));
      const isTitle = !segment || (filledCells.length <= 2 && !filledCells.some(parseDateCell));
      if (isTitle) {
        currencies = findTitleCurrencies(joinCells(cells)) ?? currencies;
        account = findTitleAccount(joinCells(cells), account) ?? account;
      }
      const heading = filledCells.length === 1 ? parseSectionHeading(joinCells(cells)) : undefined;
      if (endsDirectionSection(section, filledCells)) section = undefined;
      section = heading ?? section;
      hasSectionRows = !heading && (hasSectionRows || /\d/.test(joinCells(cells)));
      if (section && SECTION_TOTAL.test(String(filledCells[0])) && !hasDateAndAmount(cells)) section = undefined;
      const rowSection = isCardSummaryRow(filledCells, rows[index - 1]) ? 'summary' : section;
      segment?.rows.push({
        rowNumber: index + 1,
        cells,
        section: rowSection,
        currencies: segment.currencies,
        account: segment.account,
      });
    }
  });

  segments.forEach(flagMisalignedRows);
  return { segments, surroundingLines, hasKnownHeader: !unknownHeader };
}
