import { createTransliterationPredicate, getTermKey, splitIntoTokens } from '@safi/core/language';
import { isNameOfBill, listPayments, listRules } from '@safi/core/plans';
import {
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type MonthPartitions,
  type Transaction,
} from '@safi/core/records';
import { findCategoryId, getMerchantKey } from '@safi/core/reference';

import type { Merchant } from '../query';

/** When the question says what kind of record it names, two consonants identify one in the other script: "دبي". */
export const MIN_CUED_KEY_LENGTH = 2;
const MIN_WORD_LENGTH = 3;
const LATIN_LETTER = /[a-z]/;

const listNames = memoizeByPartition(({ records }: MonthPartition<Transaction>) => [
  ...new Set(records.map((transaction) => transaction.merchant)),
]);

/** Maps each merchant key to its latest spelling. */
const indexNames = memoizeByPartition((partitions: MonthPartitions<Transaction>) => {
  const names = [...new Set(partitions.flatMap((partition) => listNames(partition)))];
  const nameByKey = new Map(names.reverse().map((name = '') => [getMerchantKey(name), name]));
  nameByKey.delete('');
  return nameByKey;
});

export function listMerchants(data: AccountData): Merchant[] {
  return [...indexNames(data.transactions)].map(([merchantKey, name]) => ({ merchantKey, name }));
}

/** Returns the user's merchant whose whole name is `phrase`. */
export function findNamedMerchant(data: AccountData, phrase: string): Merchant | undefined {
  const merchantKey = getMerchantKey(phrase);
  const name = indexNames(data.transactions).get(merchantKey);
  // A merchant key drops the words after a brand, which may be the rest of the question.
  const isWholeName = name !== undefined && [merchantKey, getTermKey(name)].includes(getTermKey(phrase));
  return isWholeName ? { merchantKey, name } : undefined;
}

/** Returns the entries whose names have every word of `phrase`, in either script. */
export function searchByName<Entry extends { name: string }>(
  entries: readonly Entry[],
  phrase: string,
  minKeyLength?: number,
): Entry[] {
  const words = splitIntoTokens(phrase);
  if (!words.some((word) => word.length >= MIN_WORD_LENGTH)) return [];
  const predicates = words.map((word) => {
    const isTransliteration = createTransliterationPredicate(word, minKeyLength);
    return (nameWord: string): boolean => [nameWord, `${nameWord}s`].includes(word) || isTransliteration(nameWord);
  });
  return entries.filter(({ name }) => predicates.every((predicate) => splitIntoTokens(name).some(predicate)));
}

/** Adds the spellings of a known brand in the other script, such as a typed "أوبر" to the bank's "Uber". */
export function includeOtherScript(data: AccountData, merchant: Merchant): Merchant[] {
  const categoryId = findCategoryId(merchant.name);
  if (categoryId === undefined) return [merchant];
  const isLatin = LATIN_LETTER.test(merchant.merchantKey);
  const isTransliteration = createTransliterationPredicate(merchant.merchantKey);
  const spellings = listMerchants(data)
    .filter(({ merchantKey }) => LATIN_LETTER.test(merchantKey) !== isLatin && isTransliteration(merchantKey))
    .filter(({ name }) => findCategoryId(name) === categoryId);
  return [merchant, ...spellings];
}

/** Returns the rules that `phrase` names and their payees, so that "rent" counts the transfers to the landlord. */
export function listRulePayees(data: AccountData, phrase: string): Merchant[] {
  return listRules(data)
    .filter(({ name }) => isNameOfBill(phrase, name))
    .flatMap(({ id, name }) => [
      name,
      ...listPayments(data, { kind: 'rule', sourceId: id }).map(({ merchant }) => merchant ?? name),
    ])
    .map((name) => ({ merchantKey: getMerchantKey(name), name }))
    .filter(({ merchantKey }) => merchantKey !== '');
}
