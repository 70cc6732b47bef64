import { isPrintedAmount } from '../../cells/amountCell';
import { parseDateCell, parseDateColumnCell } from '../../cells/dateCell';
import { isAmountRole, type ColumnRole } from '../../settings';
import { joinCells } from '../../statement';
import { getOverlap, type Line, type Phrase } from './buildLines';
import { splitLeadingDate } from './splitTextLine';

export interface PdfColumn extends Phrase {
  role?: ColumnRole;
}

type Alignment = 'left' | 'right' | undefined;

const DETACHED_SIGN = /^[-+\u2212]$/;
const TIME_OR_SERIAL_NUMBER = /^[\d:]{1,8}$/;

export function isMoneyColumn({ role }: PdfColumn): boolean {
  return isAmountRole(role) || role === 'balance' || role === 'fee';
}

/** Amounts of different widths share the edge that they are aligned to. */
function detectAlignment(amounts: readonly Phrase[]): Alignment {
  const leftEdgeCount = new Set(amounts.map(({ left }) => Math.round(left))).size;
  const rightEdgeCount = new Set(amounts.map(({ right }) => Math.round(right))).size;
  if (leftEdgeCount === rightEdgeCount) return undefined;
  return leftEdgeCount < rightEdgeCount ? 'left' : 'right';
}

function findNearestColumn(phrase: Phrase, columns: readonly PdfColumn[]): PdfColumn | undefined {
  const overlaps = columns.map((column) => getOverlap(phrase, column));
  return columns[overlaps.indexOf(Math.max(...overlaps))];
}

function findColumn(phrase: Phrase, columns: readonly PdfColumn[], alignment: Alignment): PdfColumn | undefined {
  const nearestColumn = findNearestColumn(phrase, columns);
  if (nearestColumn && getOverlap(phrase, nearestColumn) > 0) return nearestColumn;
  if (DETACHED_SIGN.test(phrase.text)) return nearestColumn;
  if (parseDateCell(phrase.text))
    return findNearestColumn(
      phrase,
      columns.filter(({ role }) => role === 'date' || role === undefined),
    );
  if (!isPrintedAmount(phrase.text)) {
    if (nearestColumn && TIME_OR_SERIAL_NUMBER.test(phrase.text)) return nearestColumn;
    return (
      findNearestColumn(
        phrase,
        columns.filter((column) => column.role !== 'date' && !isMoneyColumn(column)),
      ) ?? nearestColumn
    );
  }
  // An amount between two headers is at the aligned edge of its cell, so its header is on the other side.
  const sideColumn =
    alignment === 'right'
      ? columns.findLast(({ right }) => right <= phrase.left)
      : columns.find(({ left }) => left >= phrase.right);
  const isBesideMoneyColumn = nearestColumn && isMoneyColumn(nearestColumn);
  return alignment && sideColumn && isMoneyColumn(sideColumn) && (isBesideMoneyColumn || alignment === 'right')
    ? sideColumn
    : nearestColumn;
}

/** Moves a date that is printed close to its description, and so joined to it, back to the date column. */
function separateDate(phrases: readonly Phrase[], dateColumn: PdfColumn): Phrase[] {
  return phrases.flatMap((phrase) => {
    const isJoined = getOverlap(phrase, dateColumn) > 0 && !parseDateColumnCell(phrase.text);
    const parts = isJoined ? splitLeadingDate(phrase.text) : undefined;
    if (!parts) return [phrase];
    const dateWidth = ((phrase.right - phrase.left) * parts.date.length) / phrase.text.length;
    const isDateOnLeft = dateColumn.left - phrase.left < phrase.right - dateColumn.right;
    const restExtent = isDateOnLeft
      ? { left: Math.max(phrase.left + dateWidth, dateColumn.right) }
      : { right: Math.min(phrase.right - dateWidth, dateColumn.left) };
    return [
      { ...dateColumn, text: parts.date },
      { ...phrase, ...restExtent, text: parts.rest },
    ];
  });
}

/** Returns the cells of each line, one per column. */
export function assignColumns(lines: readonly Line[], columns: readonly PdfColumn[]): string[][] {
  const alignment = detectAlignment(
    lines.flatMap(({ phrases }) => phrases.filter(({ text }) => isPrintedAmount(text))),
  );
  const dateColumns = columns.filter(({ role }) => role === 'date');
  return lines.map(({ phrases }) => {
    const cells = columns.map(() => '');
    for (const phrase of dateColumns.reduce(separateDate, phrases)) {
      const column = findColumn(phrase, columns, alignment);
      const index = column ? columns.indexOf(column) : 0;
      cells[index] = joinCells([cells[index], phrase.text]);
    }
    return cells;
  });
}
