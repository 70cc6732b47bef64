import { normalizeForSearch, parseTermList } from '@safi/core/language';
import { isCurrencyCode } from '@safi/core/money';
import { createLazyGetter } from '@safi/core/primitives';

import { parseAmountCell } from '../cells/amountCell';
import { parseDateCell, splitAtFullDates } from '../cells/dateCell';
import { normalizeWords } from '../cells/phrases';
import { CARD_SUMMARY_LABELS } from '../vocabulary/cardSummary';

/** `unknown` is a run of words that the vocabulary lacks, which may be a label. */
export type SummaryField = keyof typeof CARD_SUMMARY_LABELS | 'unknown';

/** A label has a `field`, and a figure has none. */
interface Token {
  field?: SummaryField;
  isDate: boolean;
  isYearless?: boolean;
  text: string;
}

interface Label {
  field: SummaryField;
  wordCount: number;
}

const MAX_LINE_LENGTH = 300;
const MAX_LABEL_WORD_COUNT = 4;
const WORD = /^\p{L}+$/u;
const SPACE_IN_AMOUNT = /(?<=\d) (?=(?:cr|dr)\b)|(?<=(?<![\d.,])\d{1,3}) (?=\d{3},\d{2}\b)/g;

const KIND_FILTERS: readonly ((token: Token) => boolean)[] = [
  // A line with full dates can also hold a period such as "21 Nov - 20 Dec", which no label stands for.
  ({ isDate, isYearless }) => isDate && !isYearless,
  ({ isDate }) => isDate,
  ({ isDate }) => !isDate,
];

const getFieldsByLabel = createLazyGetter(
  () =>
    new Map(
      Object.entries(CARD_SUMMARY_LABELS).flatMap(([field, labels]) =>
        parseTermList(labels).map((label) => [normalizeWords(label), field as SummaryField] as const),
      ),
    ),
);

function findLongestLabel(
  lineWords: readonly string[],
  index: number,
  maxWordCount = MAX_LABEL_WORD_COUNT,
): Label | undefined {
  const words = lineWords.slice(index, index + maxWordCount);
  const figureIndex = words.findIndex((word) => /\d/.test(word));
  for (let wordCount = figureIndex < 0 ? words.length : figureIndex; wordCount > 0; wordCount -= 1) {
    const field = getFieldsByLabel().get(normalizeWords(words.slice(0, wordCount).join(' ')));
    if (field) return { field, wordCount };
  }
  return undefined;
}

/** In "Minimum payment Due date", the last word of the longest label belongs to the next one. */
function findLabel(words: readonly string[], index: number): Label | undefined {
  const label = findLongestLabel(words, index);
  if (!label) return undefined;
  const nextLabel = findLongestLabel(words, index + label.wordCount - 1);
  const isLastWordShared = nextLabel !== undefined && nextLabel.wordCount > 1;
  return isLastWordShared ? (findLongestLabel(words, index, label.wordCount - 1) ?? label) : label;
}

/** Returns the words of a date such as "10/01" or "Jan 10" that starts at `index`. */
function findYearlessDate(words: readonly string[], index: number): string[] | undefined {
  return [1, 2]
    .map((wordCount) => words.slice(index, index + wordCount))
    .find((dateWords) => !dateWords.every(parseAmountCell) && parseDateCell(dateWords.join(' ')));
}

function tokenizeWords(text: string): Token[] {
  const words = text.replace(SPACE_IN_AMOUNT, '').split(/[ :]+/);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const label = findLabel(words, index);
    const dateWords = findYearlessDate(words, index);
    if (label) tokens.push({ field: label.field, isDate: label.field.endsWith('Date'), text: word });
    else if (dateWords) tokens.push({ isDate: true, isYearless: true, text: dateWords.join(' ') });
    else if (parseAmountCell(word)) tokens.push({ isDate: false, text: word });
    else if (WORD.test(word) && !isCurrencyCode(word.toUpperCase()) && tokens.at(-1)?.field !== 'unknown')
      tokens.push({ field: 'unknown', isDate: false, text: word });
    index += label?.wordCount ?? dateWords?.length ?? 1;
  }
  return tokens;
}

function tokenizeLine(line: string): Token[] {
  if (line.length > MAX_LINE_LENGTH) return [];
  return splitAtFullDates(normalizeForSearch(line)).flatMap((part) => (part.isDate ? part : tokenizeWords(part.text)));
}

/** Pairs by order, which also fits a right-to-left line. With unequal counts no figure is certain. */
function pairTokens(tokens: readonly Token[]): [SummaryField, string][] {
  const fields = tokens.flatMap(({ field }) => field ?? []);
  // A bilingual statement follows a label with its translation.
  const labels = fields.filter((field, index) => field !== fields[index - 1] || field.startsWith('other'));
  const figures = tokens.filter(({ field }) => !field);
  return labels.length === figures.length ? labels.map((field, index) => [field, figures[index]?.text ?? '']) : [];
}

function isKnownToken({ field }: Token): boolean {
  return field !== 'unknown';
}

/** Pairs dates and amounts separately. An unknown label in `tokens` takes one surplus figure of either kind. */
function pairByKind(tokens: readonly Token[]): [SummaryField, string][] {
  return KIND_FILTERS.flatMap((isOfKind) => {
    const kindTokens = tokens.filter((token) => !isKnownToken(token) || isOfKind(token));
    return [kindTokens.filter(isKnownToken), kindTokens].flatMap(pairTokens);
  });
}

/** Returns the first figure for each label in `lines`: beside the label, or in a line of figures under it. */
export function readSummaryFields(lines: readonly string[]): Map<SummaryField, string> {
  const tokensByLine = lines.map(tokenizeLine);
  const pairs = tokensByLine.flatMap((lineTokens, index) => {
    const nextTokens = tokensByLine[index + 1]?.filter(isKnownToken) ?? [];
    const isHeading = lineTokens.every(({ field }) => field) && nextTokens.every(({ field }) => !field);
    const tokens = isHeading ? [...lineTokens, ...nextTokens] : lineTokens;
    const isAlternating = tokens.every(({ field }, tokenIndex) => (field !== undefined) === (tokenIndex % 2 === 0));
    // In prose, or with several unknown runs, a surplus figure has no certain position.
    const hasOneUnknownLabel = (isHeading || isAlternating) && tokens.filter(isKnownToken).length === tokens.length - 1;
    return pairByKind(hasOneUnknownLabel ? tokens : tokens.filter(isKnownToken));
  });
  return new Map(pairs.reverse());
}
