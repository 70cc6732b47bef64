import { parseAmountCell } from '../cells/amountCell';
import { parseDateColumnCell } from '../cells/dateCell';
import { isSummaryLabel } from '../cells/labels';
import { isAmountRole, type ColumnRole } from '../settings';
import { joinCells, type Cell, type TableRow } from '../statement';

/** Gives an undated row with a description, an amount and a balance the date of the row directly above it. */
export function fillRepeatedDates(rows: readonly TableRow[], columns: readonly ColumnRole[]): TableRow[] {
  const dateIndex = columns.indexOf('date');

  function isUndatedTransaction({ cells }: TableRow): boolean {
    if (cells[dateIndex] || !cells[columns.indexOf('description')] || isSummaryLabel(joinCells(cells))) return false;
    const hasAmount = columns.some((role, index) => isAmountRole(role) && parseAmountCell(cells[index]));
    return hasAmount && parseAmountCell(cells[columns.indexOf('balance')]) !== undefined;
  }

  let previousDate: Cell = '';
  return rows.map((row) => {
    if (isUndatedTransaction(row) && parseDateColumnCell(previousDate))
      return { ...row, cells: row.cells.map((cell, index) => (index === dateIndex ? previousDate : cell)) };
    previousDate = row.cells[dateIndex] ?? '';
    return row;
  });
}
