import type { Direction } from '@safi/core/records';

import type { Section } from '../statement';
import * as vocabulary from '../vocabulary/rowWords';
import { parseCurrencyName } from './currencyNames';
import { createContainsMatcher, createEqualsMatcher, normalizeWords } from './phrases';

const PERIOD_SUFFIX = / from .{5,20} to .{4,20}\d$/i;
const RATE_NAME = '\\D{0,12}[Rr]ate';
const CURRENCY_UNIT = '\\D{0,5}1(?:[.,]0+)?(?: [A-Z]{3})?';
const RATE_EQUATION = new RegExp(`^(?:${RATE_NAME})?${CURRENCY_UNIT} ?=`);
const LABELLED_FIGURE = /^([^:\d]+): ?\D{0,4}\d/;
const MAX_RATE_LABEL_WORD_COUNT = 3;
const MAX_HEADING_WORD_COUNT = 5;

const isDebitMark = createEqualsMatcher(vocabulary.DEBIT_MARKS);
const isCreditMark = createEqualsMatcher(vocabulary.CREDIT_MARKS);
const isDebitType = createEqualsMatcher(vocabulary.DEBIT_TYPES);
const isCreditType = createEqualsMatcher(vocabulary.CREDIT_TYPES);
const hasDebitTypeWord = createContainsMatcher(vocabulary.DEBIT_TYPE_WORDS);
const hasCreditTypeWord = createContainsMatcher(vocabulary.CREDIT_TYPE_WORDS);
const hasInvertingTypePhrase = createContainsMatcher(vocabulary.INVERTING_TYPE_PHRASES);
const isAffirmativeValue = createEqualsMatcher(vocabulary.AFFIRMATIVE_VALUES);
const hasPendingStatus = createContainsMatcher(vocabulary.PENDING_STATUSES);
const hasCancelledStatus = createContainsMatcher(vocabulary.CANCELLED_STATUSES);
// A bilingual statement follows one label with its translation.
const equalsBalanceLabel = createEqualsMatcher(
  vocabulary.BALANCE_LABELS,
  `${vocabulary.BALANCE_LABEL_SUFFIXES}, ${vocabulary.BALANCE_LABELS}`,
);
const isTotalLabel = createEqualsMatcher(vocabulary.TOTAL_LABELS);
const hasCardStatementPhrase = createContainsMatcher(vocabulary.CARD_STATEMENT_PHRASES);
const hasExchangeRatePhrase = createContainsMatcher(vocabulary.EXCHANGE_RATE_PHRASES);
const hasChargeWord = createContainsMatcher(vocabulary.CHARGE_WORDS);
const hasSummaryWord = createContainsMatcher(vocabulary.SUMMARY_WORDS);
const hasNoticeWord = createContainsMatcher(vocabulary.NOTICE_WORDS);
const hasCardRepaymentPhrase = createContainsMatcher(vocabulary.CARD_REPAYMENT_PHRASES);
const isSummaryQualifier = createEqualsMatcher(
  [
    vocabulary.SUMMARY_WORDS,
    vocabulary.SUMMARY_QUALIFIERS,
    vocabulary.BALANCE_LABEL_SUFFIXES,
    vocabulary.DEBIT_TYPES,
    vocabulary.CREDIT_TYPES,
    vocabulary.DEBIT_SECTION_WORDS,
    vocabulary.CREDIT_SECTION_WORDS,
    vocabulary.NEUTRAL_SECTION_WORDS,
  ].join(),
);
const equalsMarginLabel = createEqualsMatcher(vocabulary.MARGIN_LABELS, vocabulary.MARGIN_LABEL_SUFFIXES);
const isDebitSectionWord = createEqualsMatcher(vocabulary.DEBIT_SECTION_WORDS);
const isCreditSectionWord = createEqualsMatcher(vocabulary.CREDIT_SECTION_WORDS);
const isNeutralSectionWord = createEqualsMatcher(vocabulary.NEUTRAL_SECTION_WORDS);
const isPendingSection = createEqualsMatcher(vocabulary.PENDING_SECTIONS);
const isCancelledSection = createEqualsMatcher(vocabulary.CANCELLED_SECTIONS);
const isSummarySection = createEqualsMatcher(vocabulary.SUMMARY_SECTIONS);

/** Reads the "DR" or "CR" beside an amount. */
export function parseDirectionMark(text: string): Direction | undefined {
  const words = normalizeWords(text);
  if (isDebitMark(words)) return 'debit';
  return isCreditMark(words) ? 'credit' : undefined;
}

/** Reads a cell of a direction or type column. */
export function parseDirectionType(text: string): Direction | undefined {
  const words = normalizeWords(text);
  if (isDebitType(words)) return 'debit';
  return isCreditType(words) ? 'credit' : undefined;
}

/** Reads a type such as "POS debit" or "Incoming transfer", which is weaker evidence than a sign or a balance. */
export function parseDirectionPhrase(text: string): Direction | undefined {
  const words = normalizeWords(text);
  const hasDebitWord = hasDebitTypeWord(words);
  if (hasInvertingTypePhrase(words) || hasDebitWord === hasCreditTypeWord(words)) return undefined;
  return hasDebitWord ? 'debit' : 'credit';
}

/** Returns undefined for the status of a completed transaction. "Yes" represents the status that `header` names. */
export function parseStatus(text: string, header = ''): 'pending' | 'cancelled' | undefined {
  const cellWords = normalizeWords(text);
  const words = isAffirmativeValue(cellWords) ? normalizeWords(header) : cellWords;
  if (hasPendingStatus(words)) return 'pending';
  return hasCancelledStatus(words) ? 'cancelled' : undefined;
}

/** Returns true for a label that is no merchant even in a dated row: "Closing balance", "Total debits". */
export function isBalanceLabel(text: string): boolean {
  const words = normalizeWords(text);
  return equalsBalanceLabel(words) || isTotalLabel(words);
}

export function isCardStatementText(text: string): boolean {
  return hasCardStatementPhrase(normalizeWords(text));
}

export function isCardRepaymentText(text: string): boolean {
  return hasCardRepaymentPhrase(normalizeWords(text));
}

export function isNoticeText(text: string): boolean {
  return hasNoticeWord(normalizeWords(text));
}

/** Applies only to a row without a date. */
export function isSummaryLabel(text: string): boolean {
  return hasSummaryWord(normalizeWords(text));
}

/** Returns true when an unknown word follows the first summary word: "TOTAL Fuel", but not "Total fees". */
export function isAmbiguousSummaryLabel(text: string): boolean {
  const words = normalizeWords(text).split(' ');
  const summaryIndex = words.findIndex(hasSummaryWord);
  const nextWord = words[summaryIndex + 1];
  if (summaryIndex < 0 || !nextWord || isBalanceLabel(text)) return false;
  return !isSummaryQualifier(nextWord) && !parseCurrencyName(nextWord);
}

/** Returns true when a summary word and a known word open the text: "Total fees", but not "TOTAL" or "Total Maadi". */
export function isQualifiedSummaryLabel(text: string): boolean {
  const [firstWord = '', secondWord = ''] = normalizeWords(text).split(' ');
  return hasSummaryWord(firstWord) && isSummaryQualifier(secondWord);
}

/** Returns true for the text of a page header or footer: "Call us on 19555", "Page 1 of 2". */
export function isMarginLabel(text: string): boolean {
  return equalsMarginLabel(normalizeWords(text));
}

/** Returns true for text that opens with a charge, a colon and a figure: "Fee: 0.12". */
export function isFeeDetail(text: string): boolean {
  return hasChargeWord(normalizeWords(LABELLED_FIGURE.exec(text)?.[1] ?? ''));
}

/** Returns true for text that opens with a rate, and not with a merchant: "Visa exchange rate", "£1.00 = €1.17". */
export function isExchangeRateLabel(text: string): boolean {
  const words = normalizeWords(text);
  const leadingWords = normalizeWords(text.split(' ', MAX_RATE_LABEL_WORD_COUNT).join(' '));
  return (hasExchangeRatePhrase(leadingWords) || RATE_EQUATION.test(text)) && !hasChargeWord(words);
}

/** Returns true for a heading with unknown words, such as "Promotional purchases", that ends in the opposite of `direction`. */
export function isOppositeHeading(text: string, direction: Direction): boolean {
  const words = normalizeWords(text).split(' ');
  const isOppositeWord = direction === 'debit' ? isCreditSectionWord : isDebitSectionWord;
  return !/\d/.test(text) && words.length <= MAX_HEADING_WORD_COUNT && isOppositeWord(words.at(-1) ?? '');
}

export function parseSectionHeading(text: string): Section | undefined {
  const title = text.replace(PERIOD_SUFFIX, '');
  const heading = normalizeWords(title);
  if (heading === '' || /\d/.test(title)) return undefined;
  if (isPendingSection(heading)) return 'pending';
  if (isCancelledSection(heading)) return 'cancelled';
  if (isSummarySection(heading)) return 'summary';
  const words = heading.split(' ').filter((word) => !isNeutralSectionWord(word));
  if (!words.every((word) => isDebitSectionWord(word) || isCreditSectionWord(word))) return undefined;
  const hasDebitWord = words.some(isDebitSectionWord);
  if (hasDebitWord === words.some(isCreditSectionWord)) return 'transactions';
  return hasDebitWord ? 'debit' : 'credit';
}
