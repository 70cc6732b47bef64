import type { LocalDate } from '@safi/core/calendar';
import {
  hasRole,
  parseAmount,
  readCount,
  readCurrencies,
  readDates,
  readNumbers,
  splitWords,
  tagWords,
  type Lexicon,
  type Role,
  type Token,
} from '@safi/core/language';
import { convertOnDate } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { createLexicon } from '@safi/core/wallets';

import { findCategoryMeaning, findMeaning, listStems } from '../vocabulary/lexicon';
import { findNamedMerchant } from './findMerchants';
import { readHolding, readWallet } from './readWallets';
import type { Term, TermMeaning } from './term';

const WEEK_DAY_COUNT = 7;
/** A merchant key ignores punctuation, so "food ?" would be a longer match than the category "food". */
const EDGE_PUNCTUATION = /^\p{P}|\p{P}$/u;
/** Quick Add's date and number readers need these roles, whatever the phrase means in a question. */
const STRUCTURAL_ROLES: readonly Role[] = ['past', 'ago', 'origin', 'period', 'conjunction'];
/** These are also read after an attached Arabic article or preposition. */
const PREFIXED_ROLES: readonly Role[] = ['month', 'numberWord', 'currency'];
const VALUE_ROLES: readonly Role[] = [
  'numberWord',
  'scale',
  'fraction',
  'decimalPoint',
  'currency',
  'wallet',
  'relativeDay',
  'weekday',
  'month',
];

function findPhraseMeaning(data: AccountData, phraseKey: string): TermMeaning | undefined {
  for (const key of [phraseKey, ...listStems(phraseKey)]) {
    const meaning = findMeaning(data.categories, key);
    if (meaning) return meaning;
    const merchant = !EDGE_PUNCTUATION.test(key) && findNamedMerchant(data, key);
    // With the article too, the name of a category comes before a merchant's: "الراتب".
    if (merchant) return findCategoryMeaning(data.categories, key) ?? { kind: 'merchant', merchants: [merchant] };
  }
  return undefined;
}

/** Keeps Quick Add's numbers, dates and wallets, and makes one `word` token of each phrase in Ask's vocabulary. */
function createQuestionLexicon(data: AccountData): Lexicon {
  const quickAddLexicon = createLexicon(data.wallets, data.ledger.currency);
  return (phraseKey) => {
    const stemMeanings = listStems(phraseKey).map(quickAddLexicon);
    const meaning =
      quickAddLexicon(phraseKey) ?? stemMeanings.find((stem) => stem && PREFIXED_ROLES.includes(stem.role));
    // Quick Add reads "two weeks ago" as one day, which a question seldom means.
    const countsWeeks =
      (meaning?.role === 'period' || meaning?.role === 'relativeDay') && (meaning.value ?? 0) >= WEEK_DAY_COUNT;
    if (countsWeeks) return undefined;
    if (meaning && STRUCTURAL_ROLES.includes(meaning.role)) return meaning;
    if (meaning && VALUE_ROLES.includes(meaning.role) && !findMeaning(data.categories, phraseKey)) return meaning;
    return findPhraseMeaning(data, phraseKey) && { role: 'word' };
  };
}

/** Returns minor units of the ledger's currency, or undefined when the token's currency has no rate. */
function readLedgerAmount(data: AccountData, { text, currencies = [] }: Token, today: LocalDate): number | undefined {
  const ledgerCurrency = data.ledger.currency;
  const candidates = currencies.length === 0 || currencies.includes(ledgerCurrency) ? [ledgerCurrency] : currencies;
  return candidates
    .map((currency) => {
      const result = parseAmount(text, currency);
      return result.isValid ? convertOnDate(data, { ...result, currency }, ledgerCurrency, today) : undefined;
    })
    .find(Boolean);
}

function getTokenMeaning(data: AccountData, token: Token, today: LocalDate): TermMeaning {
  if (hasRole(token, 'separator', 'conjunction')) return { kind: 'conjunction' };
  if (token.role === 'date') return { kind: 'date', date: token.text };
  if (token.role === 'month') return { kind: 'month', value: token.value };
  if (token.role === 'number') {
    return { kind: 'number', value: readCount(token, Infinity), amountMinor: readLedgerAmount(data, token, today) };
  }
  if (token.role === 'wallet') return readWallet(data, token);
  // "كام جنيه" asks how much, whereas the English "how many" would be read as a count.
  if (token.currencies?.includes(data.ledger.currency) && !/[a-z]/.test(token.text)) return { kind: 'filler' };
  return findPhraseMeaning(data, token.text) ?? readHolding(data, token) ?? { kind: 'unknown' };
}

/** Gives every word of `question` a term. Numbers, dates and wallets are read by Quick Add's stages. */
export function readTerms(data: AccountData, question: string, today: LocalDate): Term[] {
  const words = tagWords(splitWords(question), createQuestionLexicon(data));
  const numbers = readCurrencies(readNumbers(words, data.ledger.currency));
  const tokens = readDates(numbers, { today, isMonthFirst: data.profile.country === 'US' }, false);
  return tokens.map((token) => ({
    ...getTokenMeaning(data, token, today),
    text: question.slice(token.start, token.end),
    followsConjunction: token.hasConjunction,
  }));
}
