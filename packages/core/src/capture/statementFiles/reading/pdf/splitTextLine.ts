import { isPrintedAmount } from '../../cells/amountCell';
import { parseDateCell } from '../../cells/dateCell';
import { parseSectionHeading } from '../../cells/labels';
import { isDirectionSection } from '../../statement';

/** The header of the rows that `splitTextLine` returns. */
export const TEXT_LINE_HEADERS = ['Date', 'Description', 'Amount', 'Balance'];

const DATE_WORD_COUNTS = [3, 2, 1];
const AMOUNT_WORD_COUNTS = [1, 2];
const MIN_NOTE_WORD_COUNT = 5;
const DETACHED_PREFIX = /(^| )([-+]?[$£€]|[-+]) (?=[$£€]?\d)/g;

/** Joins the phrases of a line outside the table. A section heading drops the sentence that is printed beside it. */
export function joinProse(texts: readonly string[]): string {
  const [heading = '', note = ''] = texts;
  const hasNote = note.split(' ').length >= MIN_NOTE_WORD_COUNT && !texts.some(isPrintedAmount);
  return hasNote && isDirectionSection(parseSectionHeading(heading)) ? heading : texts.join(' ');
}

export function splitLeadingDate(text: string): { date: string; rest: string } | undefined {
  const words = text.split(' ');
  // In "03/14 76 FUEL" the number is no year.
  const wordCounts = /\d[-/]\d/.test(words[0] ?? '') ? [1] : DATE_WORD_COUNTS;
  const wordCount = wordCounts.find((count) => parseDateCell(words.slice(0, count).join(' ')));
  return wordCount ? { date: words.slice(0, wordCount).join(' '), rest: words.slice(wordCount).join(' ') } : undefined;
}

/** Removes the amount that ends `words`, and returns it. */
export function popAmount(words: string[]): string | undefined {
  const wordCount = AMOUNT_WORD_COUNTS.find((count) => isPrintedAmount(words.slice(-count).join(' ')));
  return wordCount ? words.splice(-wordCount).join(' ') : undefined;
}

/** Splits the phrases of a line that is under no column headers: a date, a description, an amount and perhaps a balance. */
export function splitTextLine(texts: readonly string[]): string[] | undefined {
  const words = texts.flatMap((text) =>
    isPrintedAmount(text) ? [text] : text.replace(DETACHED_PREFIX, '$1$2').split(' '),
  );
  const lastAmount = popAmount(words);
  const previousAmount = popAmount(words);
  const start = splitLeadingDate(words.join(' '));
  if (!start || !lastAmount) return undefined;
  const description = splitLeadingDate(start.rest)?.rest ?? start.rest;
  if (!/\p{L}/u.test(description)) return undefined;
  return previousAmount
    ? [start.date, description, previousAmount, lastAmount]
    : [start.date, description, lastAmount, ''];
}
