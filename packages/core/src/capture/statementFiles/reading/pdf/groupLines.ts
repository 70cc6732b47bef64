import { parseAmountCell } from '../../cells/amountCell';
import { isExchangeRateLabel, isFeeDetail, isSummaryLabel } from '../../cells/labels';
import { joinCells } from '../../statement';
import { MAX_WRAPPED_LINE_GAP, splitBefore } from './buildLines';
import type { TableLine } from './describeLines';

export type LineGroup = [TableLine, ...TableLine[]];

/** How much larger than the spacing of wrapped lines the spacing between rows is, at least. */
const ROW_GAP_FACTOR = 1.15;

function listCurrencies({ moneyCells }: TableLine): string[] {
  return moneyCells.flatMap((cell) => parseAmountCell(cell)?.currencies ?? []);
}

/** Returns true for a line whose figure is the exchange rate or the foreign amount of the row in `group`. */
function isConversionLine(line: TableLine, group: LineGroup, tableCurrencies: ReadonlySet<string>): boolean {
  const amountLine = group.find(({ hasAmount }) => hasAmount);
  if (!amountLine || !line.hasAmount || line.hasDate || line.hasBalance) return false;
  const text = joinCells(line.cells);
  const currencies = listCurrencies(line);
  const rowCurrencies = listCurrencies(amountLine);
  const isForeign =
    currencies.length > 0 && !currencies.some((code) => tableCurrencies.has(code) || rowCurrencies.includes(code));
  return isExchangeRateLabel(text) || (isForeign && !isSummaryLabel(text));
}

/** A fee without a balance of its own, under a row with a balance, itemizes the amount of that row. */
function isIncludedFeeLine(line: TableLine, group: LineGroup): boolean {
  if (line.hasDate || line.hasBalance) return false;
  return group.some(({ hasAmount, hasBalance }) => hasAmount && hasBalance) && isFeeDetail(joinCells(line.cells));
}

/** Groups the lines of each row. The amount may be on the row's first, middle or last line. */
export function groupLines(lines: readonly TableLine[]): LineGroup[] {
  const datedLines = lines.filter(({ hasDate, hasAmount, hasBalance }) => hasDate && (hasAmount || !hasBalance));
  const isAmountOnLastLine = datedLines.filter(({ hasAmount }) => !hasAmount).length * 2 > datedLines.length;
  const tableCurrencies = new Set(lines.filter((line) => line.hasDate || line.hasBalance).flatMap(listCurrencies));
  return splitBefore(lines, (line, group, index) => {
    if (line.isProse || group[0].isProse || line.gapAbove > MAX_WRAPPED_LINE_GAP) return true;
    if (line.hasDate && group.some(({ hasDate }) => hasDate)) return true;
    if (!group.some(({ hasAmount, hasBalance }) => hasAmount || hasBalance)) return false;
    if (isConversionLine(line, group, tableCurrencies) || isIncludedFeeLine(line, group)) return false;
    if (line.hasAmount || line.hasDate || line.hasBalance || isAmountOnLastLine) return true;
    return line.gapAbove > (lines[index + 1]?.gapAbove ?? Infinity) * ROW_GAP_FACTOR;
  });
}
