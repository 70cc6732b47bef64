import { isSummaryLabel, parseSectionHeading } from '../cells/labels';
import type { ColumnRole } from '../settings';
import { isFilledCell, joinCells, type TableRow } from '../statement';

/** Appends a row that holds nothing but description text to the dated row directly above it. */
export function joinWrappedRows(rows: readonly TableRow[], columns: readonly ColumnRole[]): readonly TableRow[] {
  const dateIndex = columns.indexOf('date');
  const descriptionIndex = columns.indexOf('description');
  // Headings and footers also stand alone in the first column.
  if (descriptionIndex <= 0) return rows;

  function isWrappedText({ cells }: TableRow): boolean {
    if (cells[dateIndex] || !cells[descriptionIndex] || cells.filter(isFilledCell).length > 1) return false;
    const text = joinCells(cells);
    return !isSummaryLabel(text) && !parseSectionHeading(text);
  }

  const joinedRows: TableRow[] = [];
  rows.forEach((row, index) => {
    const previousRow = joinedRows.at(-1);
    const isAdjacent = rows[index - 1]?.rowNumber === row.rowNumber - 1;
    if (isAdjacent && previousRow?.cells[dateIndex] && isWrappedText(row)) {
      const cells = [...previousRow.cells];
      cells[descriptionIndex] = joinCells([cells[descriptionIndex], row.cells[descriptionIndex]]);
      joinedRows[joinedRows.length - 1] = { ...previousRow, cells };
    } else {
      joinedRows.push(row);
    }
  });
  return joinedRows;
}
