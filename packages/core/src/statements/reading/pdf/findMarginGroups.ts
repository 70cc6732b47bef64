import { parseAmountCell } from '../../cells/amountCell';
import { parseDateColumnCell } from '../../cells/dateCell';
import { isMarginLabel } from '../../cells/labels';
import { joinCells } from '../../statement';
import { listTexts, MAX_WRAPPED_LINE_GAP, splitBefore } from './buildLines';
import type { LineGroup } from './groupLines';
import { isPrintedAmount } from './splitTextLine';

const DECIMALS = /[.,]\d{2,3}$/;
const ZERO_PADDED_DECIMALS = /(?:[.,]\d|\.\d{2})0$/;
/** How much larger than the median spacing of rows the spacing above a footer is, at least. */
const MARGIN_GAP_FACTOR = 1.3;

function hasMoneyDigits(group: LineGroup, pattern: RegExp): boolean {
  return group.some(({ moneyCells }) => moneyCells.some((cell) => pattern.test(parseAmountCell(cell)?.digits ?? '')));
}

function hasDecimals(group: LineGroup): boolean {
  return hasMoneyDigits(group, DECIMALS);
}

function isDatedAmount(group: LineGroup): boolean {
  return group.some(({ hasDate }) => hasDate) && group.some(({ hasAmount }) => hasAmount);
}

/** A browser prints the date, the address and the page number on every page. */
function isBrowserMargin(group: LineGroup): boolean {
  if (group[0].gapAbove <= MAX_WRAPPED_LINE_GAP) return false;
  const texts = group.flatMap(({ phrases }) => listTexts(phrases));
  return texts.some((text) => text.includes('://')) && !texts.some(isPrintedAmount);
}

/** A known label beside a date and integers marks a footer at any distance from the table. */
function isLabelledMargin(group: LineGroup): boolean {
  const datedLine = group.find(({ hasDate }) => hasDate);
  if (!datedLine || hasDecimals(group)) return false;
  return isMarginLabel(joinCells(datedLine.cells.filter((cell) => !parseDateColumnCell(cell))));
}

/** Splits `groups` at page breaks and at gaps that exceed the spacing of the rows. */
function splitAtWideGaps(groups: readonly LineGroup[]): LineGroup[][] {
  const rowGaps = groups
    .filter(hasDecimals)
    .map(([{ gapAbove }]) => gapAbove)
    .filter(Number.isFinite)
    .sort((first, second) => first - second);
  const medianGap = rowGaps[Math.floor(rowGaps.length / 2)] ?? 0;
  const maxRowGap = Math.max(MAX_WRAPPED_LINE_GAP, medianGap * MARGIN_GAP_FACTOR);
  return splitBefore(groups, ([{ gapAbove }]) => gapAbove > maxRowGap);
}

/** Where every row has a fixed number of decimals, an integer apart from the rows is a phone or page number. */
function listDetachedGroups(groups: readonly LineGroup[]): LineGroup[] {
  const blocks = splitAtWideGaps(groups);
  const tableGroups = blocks.filter((block) => block.some(hasDecimals)).flat();
  const hasFixedDecimals =
    tableGroups.filter(isDatedAmount).every(hasDecimals) &&
    tableGroups.some((group) => hasMoneyDigits(group, ZERO_PADDED_DECIMALS));
  return hasFixedDecimals ? blocks.filter((block) => !block.some(hasDecimals)).flat() : [];
}

/** Finds the page headers and footers whose date and number would otherwise be read as a transaction. */
export function findMarginGroups(groups: readonly LineGroup[]): Set<LineGroup> {
  return new Set([
    ...groups.filter(isBrowserMargin),
    ...groups.filter(isLabelledMargin),
    ...listDetachedGroups(groups).filter(isDatedAmount),
  ]);
}
