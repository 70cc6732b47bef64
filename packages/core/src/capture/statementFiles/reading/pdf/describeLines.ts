import { isBlankAmount, parseAmountCell } from '../../cells/amountCell';
import { parseDateColumnCell } from '../../cells/dateCell';
import { parseDirectionMark } from '../../cells/labels';
import { isAmountRole } from '../../settings';
import { assignColumns, isMoneyColumn, type PdfColumn } from './assignColumns';
import { getOverlap, type Line, type Phrase } from './buildLines';

export interface TableLine extends Line {
  cells: string[];
  /** The filled cells of the amount, fee and balance columns. */
  moneyCells: string[];
  hasDate: boolean;
  hasAmount: boolean;
  hasBalance: boolean;
  /** A heading, a total or a footer, which ignores the columns. */
  isProse: boolean;
}

const DATE_FRAGMENT = /^(?=.*\d).{1,12}$/;
const YEAR = /^20\d{2}$/;

export function describeLine(line: Line, cells: string[], columns: readonly PdfColumn[]): TableLine {
  const listCells = (predicate: (column: PdfColumn) => boolean): string[] =>
    columns.flatMap((column, index) => (predicate(column) && !isBlankAmount(cells[index]) ? (cells[index] ?? []) : []));
  const hasDate = listCells(({ role }) => role === 'date').some(parseDateColumnCell);
  const hasAmount = listCells(({ role }) => isAmountRole(role)).some((cell) => hasDate || parseAmountCell(cell));
  const hasBalance = listCells(({ role }) => role === 'balance').some(parseAmountCell);
  const coversDateColumn = (phrase: Phrase): boolean =>
    !DATE_FRAGMENT.test(phrase.text) &&
    columns.some((column) => column.role === 'date' && getOverlap(phrase, column) > 0);
  const moneyCells = listCells(isMoneyColumn);
  const hasTextAsMoney = moneyCells.some((cell) => !parseAmountCell(cell) && !parseDirectionMark(cell));
  const isProse = !hasDate && (line.phrases.some(coversDateColumn) || (hasTextAsMoney && !hasAmount));
  return { ...line, cells, moneyCells, hasDate, hasAmount, hasBalance, isProse };
}

/** A year under most dates is the wrapped end of each. An occasional year heads the rows below it, and is removed. */
function removeYearHeadings(cellsByLine: string[][], columns: readonly PdfColumn[]): string[][] {
  const dateIndex = columns.findIndex(({ role }) => role === 'date');
  const dateCells = cellsByLine.map((cells) => cells[dateIndex] ?? '');
  const yearCount = dateCells.filter((cell) => YEAR.test(cell)).length;
  if (yearCount === 0 || yearCount * 2 > dateCells.filter(parseDateColumnCell).length) return cellsByLine;
  return cellsByLine.map((cells) => cells.map((cell, index) => (index === dateIndex && YEAR.test(cell) ? '' : cell)));
}

export function describeLines(lines: readonly Line[], columns: readonly PdfColumn[]): TableLine[] {
  const cellsByLine = removeYearHeadings(assignColumns(lines, columns), columns);
  return lines.map((line, index) => describeLine(line, cellsByLine[index] ?? [], columns));
}
