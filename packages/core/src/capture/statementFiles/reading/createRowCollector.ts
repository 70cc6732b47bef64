import { StatementError } from '../errors';
import { isFilledCell, type Cell } from '../statement';
import { MAX_CELL_COUNT, MAX_SHEET_ROW_COUNT } from './readOptions';

interface RowCollector {
  rows: Cell[][];
  addRow: (cells: Cell[]) => void;
}

const EMPTY_ROW: Cell[] = [];

/** Collects the rows of one sheet, and throws at the first one past a limit. An empty row counts toward none. */
export function createRowCollector(): RowCollector {
  const rows: Cell[][] = [];
  let rowCount = 0;
  let cellCount = 0;

  function addRow(cells: Cell[]): void {
    const isEmpty = !cells.some(isFilledCell);
    rows.push(isEmpty ? EMPTY_ROW : cells);
    if (isEmpty) return;
    rowCount += 1;
    cellCount += cells.length;
    if (rowCount > MAX_SHEET_ROW_COUNT) throw new StatementError('tooManyRows');
    if (cellCount > MAX_CELL_COUNT) throw new StatementError('tooManyCells');
  }

  return { rows, addRow };
}
