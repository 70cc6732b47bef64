import { normalizeForSearch, parseTermList } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { parseAmountCell } from '../cells/amountCell';
import { parseDateCell, splitAtFullDates } from '../cells/dateCell';
import { normalizeWords } from '../cells/phrases';
import { CARD_SUMMARY_LABELS } from '../vocabulary/cardSummary';

export type SummaryField = keyof typeof CARD_SUMMARY_LABELS;

/** A label has a `field`, and a figure has none. */
interface Token {
  field?: SummaryField;
  isDate: boolean;
  isYearless?: boolean;
  text: string;
}

const MAX_LINE_LENGTH = 300;
const MAX_LABEL_WORD_COUNT = 4;
const SPACE_IN_AMOUNT = /(?<=\d) (?=(?:cr|dr)\b)|(?<=(?<![\d.,])\d{1,3}) (?=\d{3},\d{2}\b)/g;

const getFieldsByLabel = createLazyGetter(
  () =>
    new Map(
      Object.entries(CARD_SUMMARY_LABELS).flatMap(([field, labels]) =>
        parseTermList(labels).map((label) => [normalizeWords(label), field as SummaryField] as const),
      ),
    ),
);

function findLabel(words: readonly string[]): { field: SummaryField; wordCount: number } | undefined {
  const figureIndex = words.findIndex((word) => /\d/.test(word));
  for (let wordCount = figureIndex < 0 ? words.length : figureIndex; wordCount > 0; wordCount -= 1) {
    const field = getFieldsByLabel().get(normalizeWords(words.slice(0, wordCount).join(' ')));
    if (field) return { field, wordCount };
  }
  return undefined;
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
    const label = findLabel(words.slice(index, index + MAX_LABEL_WORD_COUNT));
    const dateWords = findYearlessDate(words, index);
    if (label) tokens.push({ field: label.field, isDate: label.field.endsWith('Date'), text: word });
    else if (dateWords) tokens.push({ isDate: true, isYearless: true, text: dateWords.join(' ') });
    else if (parseAmountCell(word)) tokens.push({ isDate: false, text: word });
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

/** Returns the first figure for each label in `lines`: beside the label, or in a line of figures under it. */
export function readSummaryFields(lines: readonly string[]): Map<SummaryField, string> {
  const tokensByLine = lines.map(tokenizeLine);
  const pairs = tokensByLine.flatMap((lineTokens, index) => {
    const nextTokens = tokensByLine[index + 1] ?? [];
    const isHeading = lineTokens.every(({ field }) => field) && nextTokens.every(({ field }) => !field);
    const tokens = isHeading ? [...lineTokens, ...nextTokens] : lineTokens;
    const dateTokens = tokens.filter(({ isDate }) => isDate);
    // A line with full dates can also hold a period such as "21 Nov - 20 Dec", which no label stands for.
    const fullDateTokens = dateTokens.filter(({ isYearless }) => !isYearless);
    return [fullDateTokens, dateTokens, tokens.filter(({ isDate }) => !isDate)].flatMap(pairTokens);
  });
  return new Map(pairs.reverse());
}
