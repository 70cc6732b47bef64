import { parseDateCell, parseDateColumnCell } from '../../cells/dateCell';
import { isAmbiguousSummaryLabel, isFeeDetail, isSummaryLabel } from '../../cells/labels';
import { isAmountRole } from '../../settings';
import { joinCells } from '../../statement';
import { parseHeader } from '../../table/rowKinds';
import { VALUE_DATE_RANK } from '../../vocabulary/headers';
import { isMoneyColumn, type PdfColumn } from './assignColumns';
import { listTexts, type Line, type Phrase } from './buildLines';
import { describeLine, describeLines, type TableLine } from './describeLines';
import { findMarginGroups } from './findMarginGroups';
import { groupLines, type LineGroup } from './groupLines';
import { realignCells } from './realignCells';
import { removeSidebar } from './removeSidebar';
import { joinProse, splitTextLine } from './splitTextLine';

function joinLines(lines: readonly TableLine[], columns: readonly PdfColumn[]): string[] {
  // The figures after the first amount are exchange rates and foreign amounts.
  const amountLine = lines.find(({ hasAmount }) => hasAmount);
  const linesWithoutConversions = lines.filter((line) => line === amountLine || !line.hasAmount);
  return columns.map(({ role }, index) => {
    const parts = (isAmountRole(role) ? linesWithoutConversions : lines).map(({ cells }) => cells[index]);
    const text = joinCells(parts);
    const hasNonDateText = role === 'date' && lines.length > 1 && !parseDateColumnCell(text);
    return hasNonDateText ? (parts.find(parseDateColumnCell) ?? text) : text;
  });
}

/** A line that opens with a date in an unknown form is reported, and not dropped as prose. */
function hasUnreadableDate(cells: readonly string[], columns: readonly PdfColumn[]): boolean {
  return /^\d/.test(cells[columns.findIndex(({ role }) => role === 'date')] ?? '');
}

/** Fills a blank date from the row's other date. Beside a value date, a blank repeats the date of `previousRow`. */
function fillBlankDates(cells: readonly string[], columns: readonly PdfColumn[], previousRow?: string[]): string[] {
  const sourceIndex = columns.findIndex(({ role }, index) => role === 'date' && parseDateColumnCell(cells[index]));
  return cells.map((cell, index) => {
    if (cell || columns[index]?.role !== 'date') return cell;
    const isValueDate = parseHeader(columns[sourceIndex]?.text ?? '')?.rank === VALUE_DATE_RANK;
    return (isValueDate ? previousRow?.[index] : cells[sourceIndex]) ?? '';
  });
}

/** Returns true when `group` is a transaction on the same page as the group before it. */
function continuesTransactions(group: LineGroup | undefined): boolean {
  if (!group || group[0].isProse || !Number.isFinite(group[0].gapAbove)) return false;
  return group.some(({ hasAmount }) => hasAmount) && !isSummaryLabel(joinCells(group.flatMap(({ cells }) => cells)));
}

/** Returns true for a date on a line of its own, above the undated transactions of that day. */
function isDateHeading(group: LineGroup, nextGroup: LineGroup | undefined): boolean {
  const hasOnlyDate = group[0].hasDate && parseDateCell(joinCells(group.flatMap(({ cells }) => cells))) !== undefined;
  return hasOnlyDate && continuesTransactions(nextGroup) && !nextGroup?.some(({ hasDate }) => hasDate);
}

/** Classifies the `text` of a row that has an amount, but neither a date nor a balance. */
function isUndatedTransaction(text: string, nextGroup: LineGroup | undefined): boolean {
  if (isFeeDetail(text)) return false;
  return !isSummaryLabel(text) || (isAmbiguousSummaryLabel(text) && continuesTransactions(nextGroup));
}

/**
 * Builds the rows under one header. Text outside the table becomes rows of one cell.
 * `previousRow` is the last dated row of the previous page, for statements that print each date once.
 * A row that takes its date or its amount from outside its columns is added to `doubtfulRows`.
 */
export function buildTableRows(
  lines: readonly Line[],
  headers: readonly Phrase[],
  { previousRow, doubtfulRows }: { previousRow?: string[]; doubtfulRows: Set<string[]> },
): string[][] {
  const columns = headers.map((header) => ({ ...header, role: parseHeader(header.text)?.role }));
  const groups = groupLines(describeLines(removeSidebar(lines, columns), columns));
  const marginGroups = findMarginGroups(groups, headers);
  const dateHeadings = new Set(groups.filter((group, index) => isDateHeading(group, groups[index + 1])));
  // Under a lone amount column, an undated figure may be a subtotal or a foreign amount.
  const canInheritDate = columns.filter(isMoneyColumn).length > 1 || dateHeadings.size > 0;
  let datedRow = previousRow;
  let isInsideTable = true;

  return groups.map((group, groupIndex) => {
    const cells = joinLines(group, columns);
    const texts = group.flatMap(({ phrases }) => listTexts(phrases));
    const text = texts.join(' ');
    if (marginGroups.has(group)) return [text];
    const { isProse } = group[0];
    const { hasDate, hasAmount, hasBalance } = describeLine(group[0], cells, columns);
    if (hasDate && (hasAmount || hasBalance || (isInsideTable && splitTextLine([text])))) {
      const alignedCells = realignCells(cells, columns);
      datedRow = fillBlankDates(alignedCells, columns, datedRow);
      if (alignedCells !== cells) doubtfulRows.add(datedRow);
      isInsideTable = true;
      return datedRow;
    }
    if (dateHeadings.has(group)) {
      datedRow = cells;
      isInsideTable = true;
      return [];
    }
    // A page's footer does not end a table that continues at the top of the next page.
    if (hasAmount && !Number.isFinite(group[0].gapAbove)) isInsideTable = true;
    if (isProse && datedRow !== previousRow) isInsideTable = false;
    if (isProse || !isInsideTable || !(hasAmount || hasBalance))
      return hasAmount && hasBalance && hasUnreadableDate(cells, columns) ? cells : [joinProse(texts)];

    const isTransaction = hasAmount && (hasBalance || isUndatedTransaction(text, groups[groupIndex + 1]));
    if (!isTransaction || !canInheritDate || !/\p{L}/u.test(text)) return cells;
    const datedCells = cells.map((cell, index) =>
      columns[index]?.role === 'date' ? cell || (datedRow?.[index] ?? '') : cell,
    );
    if (dateHeadings.size === 0) doubtfulRows.add(datedCells);
    return datedCells;
  });
}
