import { isPrintedAmount, parseAmountCell } from '../../cells/amountCell';
import { parseDateCell, parseDateColumnCell } from '../../cells/dateCell';
import { isMarginLabel } from '../../cells/labels';
import { joinCells } from '../../statement';
import { listTexts, MAX_WRAPPED_LINE_GAP, splitBefore, type Phrase } from './buildLines';
import type { TableLine } from './describeLines';
import type { LineGroup } from './groupLines';

const DECIMALS = /[.,]\d{2,3}$/;
const ZERO_PADDED_DECIMALS = /(?:[.,]\d|\.\d{2})0$/;
const PADDED_INTEGER = /(?:[.,]00|\.000)$/;
/** In points. */
const ALIGNMENT_TOLERANCE = 1.5;
const FONT_SIZE_TOLERANCE = 0.5;
const MIN_BODY_ROW_COUNT = 2;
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

function isAligned(first: Phrase, second: Phrase): boolean {
  const [leftOffset, rightOffset] = [first.left - second.left, first.right - second.right];
  const centerOffset = (leftOffset + rightOffset) / 2;
  return [leftOffset, rightOffset, centerOffset].some((offset) => Math.abs(offset) <= ALIGNMENT_TOLERANCE);
}

/** Lists the dated amounts that end a page, or that open a page which does not start with the column headers. */
function listEdgeGroups(groups: readonly LineGroup[]): LineGroup[] {
  return splitBefore(groups, ([{ gapAbove }]) => !Number.isFinite(gapAbove)).flatMap((pageGroups, pageIndex) => {
    const datedGroups = pageGroups.filter(isDatedAmount);
    return datedGroups.filter((_, index) => index === datedGroups.length - 1 || (index === 0 && pageIndex > 0));
  });
}

/** Rows share their font size, their alignment and their number format. A line at a page's edge that does not is no row. */
function listIrregularGroups(groups: readonly LineGroup[], headers: readonly Phrase[]): LineGroup[] {
  const edgeGroups = new Set(listEdgeGroups(groups));
  const bodyGroups = groups.filter((group) => isDatedAmount(group) && !edgeGroups.has(group));
  if (bodyGroups.length < MIN_BODY_ROW_COUNT) return [];
  const bodyLines = bodyGroups.flat();
  const tablePhrases = [...headers, ...bodyLines.flatMap(({ phrases }) => phrases)];
  const padsIntegers =
    bodyGroups.every(hasDecimals) && bodyGroups.some((group) => hasMoneyDigits(group, PADDED_INTEGER));

  const hasRowFontSize = ({ fontSize }: TableLine): boolean =>
    bodyLines.some((line) => line.hasAmount && Math.abs(line.fontSize - fontSize) <= FONT_SIZE_TOLERANCE);
  // A footer's date starts at the page margin, as the dates of the rows do.
  const hasAlignedText = ({ phrases }: TableLine): boolean =>
    phrases.some((phrase) => !parseDateCell(phrase.text) && tablePhrases.some((other) => isAligned(phrase, other)));
  return [...edgeGroups].filter(
    (group) => !group.some(hasRowFontSize) || !group.some(hasAlignedText) || (padsIntegers && !hasDecimals(group)),
  );
}

/** Finds the page headers and footers whose date and number would otherwise be read as a transaction. */
export function findMarginGroups(groups: readonly LineGroup[], headers: readonly Phrase[]): Set<LineGroup> {
  return new Set([
    ...groups.filter(isBrowserMargin),
    ...groups.filter(isLabelledMargin),
    ...listDetachedGroups(groups).filter(isDatedAmount),
    ...listIrregularGroups(groups, headers),
  ]);
}
