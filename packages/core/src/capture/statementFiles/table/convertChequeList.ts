import { parseAmountCell } from '../cells/amountCell';
import { parseDateCell } from '../cells/dateCell';
import { createContainsMatcher, normalizeWords } from '../cells/phrases';
import type { ColumnRole } from '../settings';
import { isDirectionSection, isSkippedSection, joinCells, type Cell, type TableRow } from '../statement';
import { CHEQUE_NUMBER_HEADERS } from '../vocabulary/headers';
import { hasDateAndAmount, parseHeader } from './rowKinds';
import type { Segment } from './splitSegments';

const CHEQUE_ROLES = ['date', 'description', 'amount'] as const;

const hasChequeWord = createContainsMatcher(CHEQUE_NUMBER_HEADERS);

function findRoleIndex({ headers }: Segment, role: ColumnRole): number {
  return headers.findIndex((header) => parseHeader(header)?.role === role);
}

function getCell(segment: Segment, { cells }: TableRow, role: ColumnRole): Cell {
  return cells[findRoleIndex(segment, role)] ?? '';
}

function hasDirectionSection({ rows }: Segment): boolean {
  return rows.some(({ section, cells }) => isDirectionSection(section) && hasDateAndAmount(cells));
}

function getDateAndAmountKey(segment: Segment, row: TableRow): string {
  const readings = parseDateCell(getCell(segment, row, 'date'));
  const date = readings?.MDY ?? readings?.DMY;
  return joinCells([date?.month, date?.day, parseAmountCell(getCell(segment, row, 'amount'))?.digits]);
}

/**
 * A statement with deposit and withdrawal sections may list its cheques apart, by number and without descriptions.
 * Converts such a list to debits, except for the cheques that `describedSegments` repeat. Returns any other `segment` unchanged.
 */
export function convertChequeList(segment: Segment, describedSegments: readonly Segment[]): Segment {
  const [mainSegment] = describedSegments;
  const numberIndex = segment.headers.findIndex(
    (header) => !parseHeader(header) && hasChequeWord(normalizeWords(header)),
  );
  if (!mainSegment || numberIndex < 0 || describedSegments.includes(segment)) return segment;

  const headers = CHEQUE_ROLES.map((role) => mainSegment.headers[findRoleIndex(mainSegment, role)] ?? '');
  if (headers.includes('') || !describedSegments.some(hasDirectionSection)) return segment;
  const debitKeys = new Set(
    describedSegments.flatMap((other) =>
      other.rows.filter(({ section }) => section !== 'credit').map((row) => getDateAndAmountKey(other, row)),
    ),
  );

  const rows = segment.rows.map((row): TableRow => {
    if (isSkippedSection(row.section)) return row;
    if (!hasDateAndAmount(row.cells) || debitKeys.has(getDateAndAmountKey(segment, row)))
      return { ...row, section: 'summary' };
    const cells = [
      getCell(segment, row, 'date'),
      `Check ${row.cells[numberIndex] ?? ''}`.trim(),
      getCell(segment, row, 'amount'),
    ];
    return { ...row, cells, section: 'debit' };
  });
  return { ...segment, headers, rows };
}
