import { isBlankAmount, parseAmountCell } from '../cells/amountCell';
import { parseDateColumnCell } from '../cells/dateCell';
import { parseSectionHeading } from '../cells/labels';
import { normalizeWords } from '../cells/phrases';
import { AmbiguityError, StatementError } from '../errors';
import { isDirectionSection, type Cell, type Sheet, type Table, type TableRow } from '../statement';
import { convertChequeList } from './convertChequeList';
import { hasDateAndAmount, parseHeader } from './rowKinds';
import { splitSegments, type Segment } from './splitSegments';

const SAMPLE_ROW_COUNT = 200;

function hasDescription({ headers }: Segment): boolean {
  return headers.some((header) => parseHeader(header)?.role === 'description');
}

/** Some statements head the descriptions with the name of their section, such as "Payments and credits". */
function nameDescriptionColumn(segment: Segment): Segment {
  if (!segment.headers.some((header) => parseHeader(header)?.role === 'amount')) return segment;
  const firstCells = segment.rows.find(({ cells }) => hasDateAndAmount(cells))?.cells ?? [];
  const headers = segment.headers.map((header, index) => {
    const cell = firstCells[index];
    const hasText = !isBlankAmount(cell) && !parseAmountCell(cell);
    return hasText && isDirectionSection(parseSectionHeading(header)) ? 'Description' : header;
  });
  return { ...segment, headers };
}

/** Returns keys that are equal for the columns of two segments that hold the same field. */
function getColumnKeys(headers: readonly string[]): string[] {
  const names = headers.map((header) => {
    const role = parseHeader(header)?.role;
    return role === 'date' || role === 'description' ? role : normalizeWords(header);
  });
  return names.map((name, index) => `${name} ${names.slice(0, index).filter((other) => other === name).length}`);
}

/** Puts the rows of all segments under one header. A segment that alone lacks descriptions lists balances or repeats cheques. */
function mergeSegments(segments: readonly Segment[]): Segment {
  const mainSegment = segments.find(hasDescription);
  const headers = [...((mainSegment ?? segments[0])?.headers ?? [])];
  const keys = getColumnKeys(headers);
  const rows = segments.flatMap((segment): TableRow[] => {
    if (mainSegment && !hasDescription(segment)) return segment.rows.map((row) => ({ ...row, section: 'summary' }));
    const segmentKeys = getColumnKeys(segment.headers);
    if (segmentKeys.every((key, index) => key === keys[index])) return segment.rows;
    headers.push(...segment.headers.filter((_, index) => !keys.includes(segmentKeys[index] ?? '')));
    keys.push(...segmentKeys.filter((key) => !keys.includes(key)));
    const sourceIndexes = keys.map((key) => segmentKeys.indexOf(key));
    return segment.rows.map((row) => ({ ...row, cells: sourceIndexes.map((index) => row.cells[index] ?? '') }));
  });
  return { headers, rows };
}

function selectSampleRows({ headers, rows }: Segment): Cell[][] {
  const dateIndex = headers.findIndex((header) => parseHeader(header)?.role === 'date');
  const isDated = ({ cells, section }: TableRow): boolean =>
    section !== 'summary' && (parseDateColumnCell(cells[dateIndex]) !== undefined || hasDateAndAmount(cells));
  const step = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  const sampleRows: Cell[][] = [];
  for (let index = 0; index < rows.length; index += step) {
    const row = rows.slice(index, index + step).find(isDated);
    if (row) sampleRows.push(row.cells);
  }
  return sampleRows;
}

function buildCandidate({ name, rows, doubtfulRowNumbers, closingBalance }: Sheet): {
  name: string;
  table: Table;
  hasKnownHeader: boolean;
} {
  const { segments: writtenSegments, surroundingLines, hasKnownHeader } = splitSegments(rows);
  const segments = writtenSegments.map(nameDescriptionColumn);
  const describedSegments = segments.filter(hasDescription);
  const segment = mergeSegments(segments.map((other) => convertChequeList(other, describedSegments)));
  const sampleRows = selectSampleRows(segment);
  const length = Math.max(segment.headers.length, ...sampleRows.map((cells) => cells.length));
  const headers = Array.from({ length }, (_, index) => segment.headers[index] ?? '');
  const table = {
    headers,
    rows: segment.rows,
    sampleRows,
    surroundingText: surroundingLines.join('\n'),
    doubtfulRowNumbers,
    closingBalance,
  };
  return { name, table, hasKnownHeader };
}

/** Finds the transactions among the titles, totals and other sheets of a file. */
export function findTable(sheets: readonly Sheet[], sheetName?: string): Table {
  const datedSheets = sheets.map(buildCandidate).filter(({ table }) => table.sampleRows.length > 0);
  const headedSheets = datedSheets.filter(({ hasKnownHeader }) => hasKnownHeader);
  const candidates = headedSheets.length > 0 ? headedSheets : datedSheets;
  if (candidates.length === 0) throw new StatementError('noTable');
  const selected = candidates.length === 1 ? candidates[0] : candidates.find(({ name }) => name === sheetName);
  if (selected) return selected.table;
  const options = candidates.map(({ name }) => ({ answer: { sheetName: name }, reading: name }));
  throw new AmbiguityError({ setting: 'sheetName', example: '', options });
}

/** Returns a key that is equal for statements with the same columns. */
export function getLayoutKey({ headers }: Table): string {
  return headers.map(normalizeWords).join('|');
}
