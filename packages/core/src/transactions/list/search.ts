import { createTransliterationPredicate, normalizeForSearch, parseAmount } from '@safi/core/language';
import { getCurrencyExponent } from '@safi/core/money';
import { memoizeByText } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Ledger, type Transaction } from '@safi/core/records';
import { listCategories } from '@safi/core/reference';

import { hasCategory } from './hasCategory';

export type SearchData = Pick<AccountData, 'ledger' | 'categories'>;
export type TransactionPredicate = (transaction: Transaction) => boolean;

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

function createTermPredicate(data: SearchData, term: string): TransactionPredicate {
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
  const matchesAmount = /\d/.test(term) ? createAmountPredicate(term) : undefined;

  return (transaction) => {
    const { merchant, note } = transaction;
    return (
      (merchant !== undefined && matchesMerchant(merchant)) ||
      (note !== undefined && includesTerm(note)) ||
      (categoryIds !== undefined && hasCategory(transaction, categoryIds)) ||
      (matchesAmount !== undefined && matchesAmount(transaction))
    );
  };
}

/** Returns a predicate for each word of `query`. It matches merchant, note, amount, or category in either language. */
export function createSearchPredicates(data: SearchData, query: string): TransactionPredicate[] {
  const terms = new Set(normalizeForSearch(query).match(/\S+/g));
  return [...terms].map((term) => createTermPredicate(data, term));
}
