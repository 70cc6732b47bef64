import { createTransliterationPredicate, normalizeForSearch, parseAmount, parseTermList } from '@safi/core/language';
import { getCurrencyExponent } from '@safi/core/money';
import { memoizeByText } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Ledger, type Transaction } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';

import { hasCategory } from './hasCategory';
import { KIND_WORDS } from './kindWords';

export type SearchData = Pick<AccountData, 'ledger' | 'categories' | 'wallets'>;
export type TransactionPredicate = (transaction: Transaction) => boolean;

interface SearchTerm {
  /** The categories that the term names. */
  categoryIds?: ReadonlySet<string>;
  /** Tests every field except the category. */
  matchesWhole: TransactionPredicate;
}

/** Each distinct merchant and note is normalized once, and the cache is released with the ledger record. */
const getNormalizer = memoizeByPartition<Ledger, [], (text: string) => string>(() =>
  memoizeByText(normalizeForSearch, Infinity),
);

/** "280" matches 280.00 to 280.99, and "280.5" matches 280.50 only. `endMinor` is exclusive. */
function getAmountRange(term: string, currency: string): { startMinor: number; endMinor: number } {
  const result = parseAmount(term, currency);
  if (!result.isValid) return { startMinor: 0, endMinor: 0 };
  const unitMinor = 10 ** getCurrencyExponent(currency);
  const hasFraction = result.amountMinor % unitMinor !== 0 || /\.\d+$/.test(term);
  return { startMinor: result.amountMinor, endMinor: result.amountMinor + (hasFraction ? 1 : unitMinor) };
}

function createAmountPredicate(term: string): TransactionPredicate {
  const getRange = memoizeByText((currency) => getAmountRange(term, currency));
  function isInRange(amountMinor: number, currency: string): boolean {
    const { startMinor, endMinor } = getRange(currency);
    return amountMinor >= startMinor && amountMinor < endMinor;
  }
  return ({ amountMinor, currency, billedMinor, billedCurrency }) =>
    isInRange(amountMinor, currency) ||
    (billedMinor !== undefined && billedCurrency !== undefined && isInRange(billedMinor, billedCurrency));
}

/** A wallet and a kind need a whole word, so that "car" does not list everything on a card. */
function listWordPredicates({ wallets }: SearchData, term: string): TransactionPredicate[] {
  const kinds = KIND_WORDS.filter(({ words }) =>
    parseTermList(words).some((word) => normalizeForSearch(word) === term),
  );
  const namedWallets = wallets.filter(({ name }) => splitQuery(name).includes(term));
  return [
    ...kinds.map(({ hasKind }) => hasKind),
    ...namedWallets.map(
      ({ id }): TransactionPredicate =>
        ({ walletId, counterpartWalletId }) =>
          walletId === id || counterpartWalletId === id,
    ),
  ];
}

function splitQuery(query: string): string[] {
  return [...new Set(normalizeForSearch(query).match(/\S+/g))];
}

function createSearchTerm(data: SearchData, term: string): SearchTerm {
  const normalizeText = getNormalizer(data.ledger);
  const includesTerm = memoizeByText((text) => normalizeText(text).includes(term), Infinity);
  const categories = listCategories(data).filter(({ name, nameAr }) => includesTerm(name) || includesTerm(nameAr));
  const categoryIds = categories.length > 0 ? new Set(categories.map(({ id }) => id)) : undefined;
  // A term that names a category is not transliterated, so that unrelated merchants stay out of its total.
  const hasTransliteration = categoryIds ? undefined : createTransliterationPredicate(term);
  const matchesMerchant = memoizeByText(
    (name) => includesTerm(name) || hasTransliteration?.(normalizeText(name)) === true,
    Infinity,
  );
  const predicates = listWordPredicates(data, term);
  if (/\d/.test(term)) predicates.push(createAmountPredicate(term));

  function matchesWhole(transaction: Transaction): boolean {
    const { merchant, note } = transaction;
    return (
      (merchant !== undefined && matchesMerchant(merchant)) ||
      (note !== undefined && includesTerm(note)) ||
      (predicates.length > 0 && predicates.some((predicate) => predicate(transaction)))
    );
  }
  return { categoryIds, matchesWhole };
}

/** Returns a predicate for each word of `query`. It matches merchant, note, amount, wallet, kind or category. */
export function createSearchPredicates(data: SearchData, query: string): TransactionPredicate[] {
  return splitQuery(query).map((term) => {
    const { categoryIds, matchesWhole } = createSearchTerm(data, term);
    return categoryIds
      ? (transaction) => matchesWhole(transaction) || hasCategory(transaction, categoryIds)
      : matchesWhole;
  });
}

/** Returns a function that gives the category of the one split or fee through which `query` matches a transaction. */
export function createMatchedPartFinder(
  data: SearchData,
  query: string,
): (transaction: Transaction) => string | undefined {
  const terms = splitQuery(query).map((term) => createSearchTerm(data, term));
  return (transaction) => {
    const { splits, feeMinor } = transaction;
    if (!splits && feeMinor === undefined) return undefined;
    const partIds = new Set((splits ?? [transaction]).map(({ categoryId }) => categoryId));
    if (feeMinor !== undefined) partIds.add('fees');
    const categoryTerms = terms.filter(({ matchesWhole }) => !matchesWhole(transaction));
    const matchedIds = [...partIds].filter((id) => categoryTerms.some(({ categoryIds }) => categoryIds?.has(id)));
    return matchedIds.length === 1 ? matchedIds[0] : undefined;
  };
}
