import type { Direction } from '@safi/core/records';

import { isBlankAmount } from '../../statementFiles/cells/amountCell';
import { parseDateColumnCell } from '../../statementFiles/cells/dateCell';
import { isSummaryLabel } from '../../statementFiles/cells/labels';
import type { DateSample } from '../../statementFiles/decisions/decideDateOrder';
import {
  isFilledCell,
  joinCells,
  skipRow,
  type Cell,
  type SkippedRow,
  type SkipReason,
  type TableRow,
} from '../../statementFiles/statement';
import type { EntryKind } from '../appExport';
import type { AppTable } from '../findAppTable';
import { APP_LAYOUTS, type ExportField } from '../layouts';

type FieldCells = Partial<Record<ExportField, Cell>>;

/** A row after the rules of its layout. Its date order, decimal separator and currency are still undecided. */
export interface AppRow extends DateSample {
  row: TableRow;
  cells: FieldCells;
  /** The rest of the date cell, or the time cell. */
  timeText: string;
  kind?: EntryKind;
  direction?: Direction;
}

const TIME = /(?:T|,? )(\d{1,2}:\d{2}.*)$/;

function explainUndatedRow(row: TableRow, { date, dueDate, amount, outflow }: FieldCells): SkipReason {
  if (date === undefined && dueDate !== undefined) return 'pending';
  const text = joinCells(row.cells);
  if (!/\d/.test(String(date)) && isSummaryLabel(text)) return 'summary';
  return (date ?? amount ?? outflow) === undefined || !/\d/.test(text) ? 'noAmount' : 'unreadableDate';
}

export function createAppRowReader({
  appId,
  headers,
  columnIndexes,
}: AppTable): (row: TableRow) => AppRow | SkippedRow {
  const { rules } = APP_LAYOUTS[appId];
  const columns = Object.entries(columnIndexes) as [ExportField, number[]][];
  const readingsByText = new Map<string, DateSample['dateReadings'] | undefined>();

  function readCells(row: TableRow): FieldCells {
    const cells: FieldCells = {};
    for (const [field, indexes] of columns) {
      const index = indexes.find((candidate) => !isBlankAmount(row.cells[candidate]));
      if (index !== undefined) cells[field] = row.cells[index];
    }
    return cells;
  }

  function applyRules(appRow: AppRow): AppRow {
    for (const { field, pattern, kind, direction, isPlaceholder } of rules) {
      const match = pattern.exec(String(appRow.cells[field] ?? ''));
      if (!match) continue;
      appRow.kind ??= kind;
      appRow.direction ??= direction;
      if (isPlaceholder) appRow.cells = { ...appRow.cells, [field]: undefined };
      if (match[1] && appRow.kind) appRow.cells = { ...appRow.cells, [field]: undefined, otherAccount: match[1] };
    }
    return appRow;
  }

  return (row) => {
    if (row.cells.slice(headers.length).some(isFilledCell)) return skipRow(row, 'misaligned');
    const cells = readCells(row);
    const [dateText = '', timeText = String(cells.time ?? '')] = String(cells.date ?? '').split(TIME);
    if (!readingsByText.has(dateText)) readingsByText.set(dateText, parseDateColumnCell(dateText));
    const dateReadings = readingsByText.get(dateText);
    if (!dateReadings) return skipRow(row, explainUndatedRow(row, cells));
    return applyRules({ row, cells, dateText, dateReadings, timeText });
  };
}
