import { CURRENCY_NAMES, WORD_LIKE_CURRENCY_CODES } from '../../alerts/vocabulary/currencies';
import { MONTH_NAMES } from '../../alerts/vocabulary/months';
import { getInstitution } from '../../institutions';
import { createLazyGetter } from '../../lazy';
import { listPaymentWallets } from '../../ledger';
import { parseTermList, type TermList } from '../../merchants/termList';
import { CURRENCY_CODES } from '../../money';
import { memoizeByPartition, type Wallet } from '../../records';
import { splitWords } from '../parsing/splitWords';
import { DUAL_CURRENCY_NAMES, SPOKEN_CURRENCY_NAMES, SUBUNIT_NAMES } from './currencies';
import { MERIDIEMS, PERIODS, RELATIVE_DAYS, WEEKDAYS } from './dates';
import { GRAMMAR_PHRASES } from './grammar';
import type { GrammarRole, Meaning, NumericRole } from './meaning';
import { FRACTION_WORDS, NUMBER_WORDS, SCALE_WORDS } from './numbers';
import { WALLET_TYPE_NAMES } from './wallets';

/** `phraseKey` is the normalized words of a phrase, joined by spaces. */
export type Lexicon = (phraseKey: string) => Meaning | undefined;
type LexiconEntry = [phraseKey: string, meaning: Meaning];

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

function createCodeEntry(code: string): LexiconEntry {
  return [code.toLowerCase(), { role: 'currency', currencies: [code] }];
}

/** A later entry replaces an earlier one with the same key. */
const getBuiltInMeanings = createLazyGetter(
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

/** A name without a letter is left out, because it would hide an amount. */
function listWalletEntries({ id, type, name, institutionId }: Wallet): LexiconEntry[] {
  const institution = institutionId === undefined ? undefined : getInstitution(institutionId);
  return [name, institution?.name ?? '', institution?.shortName ?? '', institution?.nameAr ?? '']
    .filter((phrase) => /\p{L}/u.test(phrase))
    .map((phrase) => [getPhraseKey(phrase), { role: 'wallet', wallet: { id, type } }]);
}

const getOwnMeanings = memoizeByPartition((wallets: readonly Wallet[], ledgerCurrency: string) => {
  const entriesByWallet = listPaymentWallets({ wallets }).map(listWalletEntries).reverse();
  const ownNameEntries = entriesByWallet.flatMap((entries) => entries.slice(0, 1));
  return new Map([...entriesByWallet.flat(), ...ownNameEntries, createCodeEntry(ledgerCurrency)]);
});

/** The user's wallet names come before the built-in vocabulary. */
export function createLexicon(wallets: readonly Wallet[], ledgerCurrency: string): Lexicon {
  const ownMeanings = getOwnMeanings(wallets, ledgerCurrency);
  return (phraseKey) => ownMeanings.get(phraseKey) ?? getBuiltInMeanings().get(phraseKey);
}
