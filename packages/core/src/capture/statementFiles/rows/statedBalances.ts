import type { DecimalSeparator } from '@safi/core/language';

import { getBalanceMinor, isPrintedAmount, parseAmountCell } from '../cells/amountCell';
import { parseDateCell } from '../cells/dateCell';
import { isSummaryLabel } from '../cells/labels';
import { createContainsMatcher, normalizeWords } from '../cells/phrases';
import { CLOSING_BALANCE_TITLES, OPENING_BALANCE_LABELS } from '../vocabulary/rowWords';

/** Every figure with an opening or a closing label. A rewards summary or a second account adds further ones. */
export interface StatedBalances {
  openingMinors: number[];
  closingMinors: number[];
}

type LabelMatcher = (words: string) => boolean;

/** The length of a label such as "Previous balance", and of a figure with its currency. */
const CELL_WORD_COUNT = 2;
const MAX_LINE_LENGTH = 300;
const SPACE_BEFORE_MARK = / (?=(?:CR|DR|OD)\b)/gi;

const hasOpeningLabel = createContainsMatcher(OPENING_BALANCE_LABELS);
const hasClosingLabel = createContainsMatcher(CLOSING_BALANCE_TITLES);

function isFigure(word: string): boolean {
  return isPrintedAmount(word) && !parseDateCell(word);
}

function hasBothLabels(text: string): boolean {
  const words = normalizeWords(text);
  return hasOpeningLabel(words) && hasClosingLabel(words);
}

function findLabelledFigure(words: string[], nextWords: string[], matchesLabel: LabelMatcher): string | undefined {
  const hasLabel = (startIndex: number, endIndex?: number): boolean =>
    matchesLabel(normalizeWords(words.slice(startIndex, endIndex).join(' ')));
  if (!hasLabel(0)) return undefined;

  // In a right-to-left line, the figure comes before its label.
  const figures = words.filter(isFigure);
  if (figures.length === 1) return hasBothLabels(words.join(' ')) ? undefined : figures[0];
  if (figures.length > 1) return words.find((word, index) => isFigure(word) && hasLabel(0, index));

  // A summary box has a line of labels above a line of figures. Word order pairs only its outer columns.
  if (nextWords.filter(isFigure).length < 2) return undefined;
  if (hasLabel(0, CELL_WORD_COUNT)) return nextWords.slice(0, CELL_WORD_COUNT).find(isFigure);
  return hasLabel(-CELL_WORD_COUNT) ? nextWords.slice(-CELL_WORD_COUNT).findLast(isFigure) : undefined;
}

/** Finds the opening and closing balances in `lines`, the text of a statement without its transactions. */
export function findStatedBalances(
  lines: readonly string[],
  currency: string,
  separator?: DecimalSeparator,
): StatedBalances {
  const wordsByLine = lines
    .filter((line) => line.length <= MAX_LINE_LENGTH)
    .map((line) => line.replace(SPACE_BEFORE_MARK, '').split(/[ :]+/));
  const listMinors = (matchesLabel: LabelMatcher): number[] =>
    wordsByLine.flatMap((words, index) => {
      const amount = parseAmountCell(findLabelledFigure(words, wordsByLine[index + 1] ?? [], matchesLabel));
      return (amount && getBalanceMinor(amount, currency, separator)) ?? [];
    });
  return { openingMinors: listMinors(hasOpeningLabel), closingMinors: listMinors(hasClosingLabel) };
}

/** Returns the unsigned figures of the lines that have a label such as "Total". */
export function listStatedTotals(lines: readonly string[], currency: string, separator?: DecimalSeparator): number[] {
  return lines
    .filter((line) => line.length <= MAX_LINE_LENGTH && isSummaryLabel(line))
    .flatMap((line) => line.split(' ').filter(isFigure))
    .flatMap((figure) => parseAmountCell(figure) ?? [])
    .map((amount) => Math.abs(getBalanceMinor(amount, currency, separator) ?? 0));
}

/** Returns true when `changeMinor` leads from an opening to a closing balance. A card's debt may have either sign. */
export function explainsChange(
  { openingMinors, closingMinors }: StatedBalances,
  changeMinor: number,
  isCard: boolean,
): boolean {
  const closingMagnitudes = new Set(closingMinors.map(Math.abs));
  const signedChanges = isCard ? [changeMinor, -changeMinor] : [changeMinor];
  return openingMinors.some((openingMinor) =>
    signedChanges.some((signedMinor) => closingMagnitudes.has(Math.abs(openingMinor + signedMinor))),
  );
}
