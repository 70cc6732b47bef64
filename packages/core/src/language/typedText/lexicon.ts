import { CURRENCY_CODES } from '@safi/core/money';
import { createLazyGetter } from '@safi/core/primitives';

import { parseTermList, type TermList } from '../termList';
import { CURRENCY_NAMES, WORD_LIKE_CURRENCY_CODES } from '../vocabulary/currencies';
import { MERIDIEMS, PERIODS, RELATIVE_DAYS, WEEKDAYS } from '../vocabulary/dates';
import { GRAMMAR_PHRASES } from '../vocabulary/grammar';
import { MONTH_NAMES } from '../vocabulary/months';
import { FRACTION_WORDS, NUMBER_WORDS, SCALE_WORDS } from '../vocabulary/numbers';
import { DUAL_CURRENCY_NAMES, SPOKEN_CURRENCY_NAMES, SUBUNIT_NAMES } from '../vocabulary/spokenCurrencies';
import { WALLET_TYPE_NAMES } from '../vocabulary/walletTypes';
import type { GrammarRole, Meaning, NumericRole } from './meaning';
import { splitWords } from './splitWords';

/** `phraseKey` is the normalized words of a phrase, joined by spaces. */
export type Lexicon = (phraseKey: string) => Meaning | undefined;
export type LexiconEntry = [phraseKey: string, meaning: Meaning];

const NUMERIC_PHRASES: Record<NumericRole, Record<number, TermList>> = {
  numberWord: NUMBER_WORDS,
  scale: SCALE_WORDS,
  fraction: FRACTION_WORDS,
  subunit: SUBUNIT_NAMES,
  relativeDay: RELATIVE_DAYS,
  period: PERIODS,
  weekday: WEEKDAYS,
  month: Object.fromEntries(MONTH_NAMES.map((names, index) => [index + 1, names.replaceAll('|', ',')])),
  meridiem: MERIDIEMS,
};

/** "saudi riyal|riyals" in the vocabulary of bank texts. */
const LAST_WORD_ALTERNATIVE = /(\w+) (\w+)\|(\w+)/g;

export function getPhraseKey(phrase: string): string {
  return splitWords(phrase)
    .map(({ text }) => text)
    .join(' ');
}

function listEntries(phrases: TermList, meaning: Meaning): LexiconEntry[] {
  return parseTermList(phrases).map((phrase) => [getPhraseKey(phrase), meaning]);
}

function listCurrencyEntries(names: typeof CURRENCY_NAMES, value?: number): LexiconEntry[] {
  return names.flatMap(([codes, phrases]) =>
    listEntries(phrases.replace(LAST_WORD_ALTERNATIVE, '$1 $2, $1 $3'), {
      role: 'currency',
      currencies: codes.split(' '),
      value,
    }),
  );
}

export function createCodeEntry(code: string): LexiconEntry {
  return [code.toLowerCase(), { role: 'currency', currencies: [code] }];
}

/** A later entry replaces an earlier one with the same key. */
export const getBuiltInMeanings = createLazyGetter(
  () =>
    new Map([
      ...CURRENCY_CODES.filter((code) => !WORD_LIKE_CURRENCY_CODES.has(code)).map(createCodeEntry),
      ...listCurrencyEntries([...CURRENCY_NAMES, ...SPOKEN_CURRENCY_NAMES]),
      ...listCurrencyEntries(DUAL_CURRENCY_NAMES, 2),
      ...WALLET_TYPE_NAMES.flatMap(([type, phrases]) => listEntries(phrases, { role: 'wallet', wallet: { type } })),
      ...Object.entries(NUMERIC_PHRASES).flatMap(([role, phrasesByValue]) =>
        Object.entries(phrasesByValue).flatMap(([value, phrases]) =>
          listEntries(phrases, { role: role as NumericRole, value: Number(value) }),
        ),
      ),
      ...Object.entries(GRAMMAR_PHRASES).flatMap(([role, phrases]) =>
        listEntries(phrases, { role: role as GrammarRole }),
      ),
    ]),
);
