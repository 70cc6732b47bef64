import { normalizeForSearch, parseTermList } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { parseAmountCell } from '../cells/amountCell';
import { splitAtFullDates } from '../cells/dateCell';
import { normalizeWords } from '../cells/phrases';
import { CARD_SUMMARY_LABELS } from '../vocabulary/cardSummary';

export type SummaryField = keyof typeof CARD_SUMMARY_LABELS;

/** A label has a `field`, and a figure has none. */
interface Token {
  field?: SummaryField;
  isDate: boolean;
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

function tokenizeWords(text: string): Token[] {
  const words = text.replace(SPACE_IN_AMOUNT, '').split(/[ :]+/);
  const tokens: Token[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    const label = findLabel(words.slice(index, index + MAX_LABEL_WORD_COUNT));
    if (label) tokens.push({ field: label.field, isDate: label.field.endsWith('Date'), text: word });
    else if (parseAmountCell(word)) tokens.push({ isDate: false, text: word });
    index += label?.wordCount ?? 1;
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
    return [true, false].flatMap((isDate) => pairTokens(tokens.filter((token) => token.isDate === isDate)));
  });
  return new Map(pairs.reverse());
}
