import { isBlankAmount, parseAmountCell } from '../../cells/amountCell';
import { parseDateColumnCell } from '../../cells/dateCell';
import { isSummaryLabel, parseDirectionMark } from '../../cells/labels';
import { isAmountRole } from '../../settings';
import { joinCells } from '../../statement';
import { parseHeader } from '../../table/rowKinds';
import { isPrintedAmount, splitTextLine } from './splitTextLine';
import { assignColumns, isMoneyColumn, type PdfColumn } from './assignColumns';
import { getOverlap, listTexts, MAX_WRAPPED_LINE_GAP, splitBefore, type Line, type Phrase } from './buildLines';

interface TableLine extends Line {
  cells: string[];
  hasDate: boolean;
  hasAmount: boolean;
  hasBalance: boolean;
  /** A heading, a total or a footer, which ignores the columns. */
  isProse: boolean;
}

const DATE_FRAGMENT = /^(?=.*\d).{1,12}$/;
/** How much larger than the spacing of wrapped lines the spacing between rows is, at least. */
const ROW_GAP_FACTOR = 1.15;

function describeLine(line: Line, cells: string[], columns: readonly PdfColumn[]): TableLine {
  const listCells = (predicate: (column: PdfColumn) => boolean): string[] =>
    columns.flatMap((column, index) => (predicate(column) && !isBlankAmount(cells[index]) ? (cells[index] ?? []) : []));
  const hasDate = listCells(({ role }) => role === 'date').some(parseDateColumnCell);
  const hasAmount = listCells(({ role }) => isAmountRole(role)).some((cell) => hasDate || parseAmountCell(cell));
  const hasBalance = listCells(({ role }) => role === 'balance').some(parseAmountCell);
  const coversDateColumn = (phrase: Phrase): boolean =>
    !DATE_FRAGMENT.test(phrase.text) &&
    columns.some((column) => column.role === 'date' && getOverlap(phrase, column) > 0);
  const hasTextAsMoney = listCells(isMoneyColumn).some((cell) => !parseAmountCell(cell) && !parseDirectionMark(cell));
  const isProse = !hasDate && (line.phrases.some(coversDateColumn) || (hasTextAsMoney && !hasAmount));
  return { ...line, cells, hasDate, hasAmount, hasBalance, isProse };
}

/** Groups the lines of each row. The amount may be on the row's first, middle or last line. */
function groupLines(lines: readonly TableLine[]): [TableLine, ...TableLine[]][] {
  const datedLines = lines.filter(({ hasDate, hasAmount, hasBalance }) => hasDate && (hasAmount || !hasBalance));
  const isAmountOnLastLine = datedLines.filter(({ hasAmount }) => !hasAmount).length * 2 > datedLines.length;
  return splitBefore(lines, (line, group, index) => {
    if (line.isProse || group[0].isProse || line.gapAbove > MAX_WRAPPED_LINE_GAP) return true;
    if (line.hasDate && group.some(({ hasDate }) => hasDate)) return true;
    if (!group.some(({ hasAmount, hasBalance }) => hasAmount || hasBalance)) return false;
    if (line.hasAmount || line.hasDate || line.hasBalance || isAmountOnLastLine) return true;
    return line.gapAbove > (lines[index + 1]?.gapAbove ?? Infinity) * ROW_GAP_FACTOR;
  });
}

function joinLines(lines: readonly TableLine[], columns: readonly PdfColumn[]): string[] {
  return columns.map(({ role }, index) => {
    const parts = lines.map(({ cells }) => cells[index]);
    const text = joinCells(parts);
    const hasStrayText = role === 'date' && lines.length > 1 && !parseDateColumnCell(text);
    return hasStrayText ? (parts.find(parseDateColumnCell) ?? text) : text;
  });
}

/** A line that opens with a date in an unknown form is reported, and not dropped as prose. */
function hasUnreadableDate(cells: readonly string[], columns: readonly PdfColumn[]): boolean {
  return /^\d/.test(cells[columns.findIndex(({ role }) => role === 'date')] ?? '');
}

/** A browser prints the date, the address and the page number on every page. */
function isPrintMargin(texts: readonly string[]): boolean {
  return texts.some((text) => text.includes('://')) && !texts.some(isPrintedAmount);
}

/**
 * Builds the rows under one header. Text outside the table becomes rows of one cell.
 * `previousRow` is the last dated row of the previous page, for statements that print each date once.
 */
export function buildTableRows(lines: readonly Line[], headers: readonly Phrase[], previousRow?: string[]): string[][] {
  const columns = headers.map((header) => ({ ...header, role: parseHeader(header.text)?.role }));
  const cellsByLine = assignColumns(lines, columns);
  const groups = groupLines(lines.map((line, index) => describeLine(line, cellsByLine[index] ?? [], columns)));
  // Under a lone amount column, an undated figure may be a subtotal or a foreign amount.
  const canInheritDate = columns.filter(isMoneyColumn).length > 1;
  let datedRow = previousRow;
  let isInsideTable = true;

  return groups.map((group) => {
    const cells = joinLines(group, columns);
    const texts = group.flatMap(({ phrases }) => listTexts(phrases));
    const text = texts.join(' ');
    if (group[0].gapAbove > MAX_WRAPPED_LINE_GAP && isPrintMargin(texts)) return [text];
    const { isProse } = group[0];
    const { hasDate, hasAmount, hasBalance } = describeLine(group[0], cells, columns);
    if (hasDate && (hasAmount || hasBalance || (isInsideTable && splitTextLine([text])))) {
      datedRow = cells;
      isInsideTable = true;
      return cells;
    }
    if (isProse && datedRow !== previousRow) isInsideTable = false;
    if (isProse || !isInsideTable || !(hasAmount || hasBalance))
      return hasAmount && hasBalance && hasUnreadableDate(cells, columns) ? cells : [text];

    const isSummary = isSummaryLabel(text) && !(hasAmount && hasBalance);
    if (!hasAmount || !canInheritDate || isSummary || !/\p{L}/u.test(text)) return cells;
    return cells.map((cell, index) => (columns[index]?.role === 'date' ? cell || (datedRow?.[index] ?? '') : cell));
  });
}
