import { getPhraseKey, padTokens, parseTermList, type TermList } from '@safi/core/language';
import { findItemCategoryId } from '@safi/core/quickAdd';
import type { AccountData } from '@safi/core/records';
import { findCategoryId, findLeadingBrand, getCategory } from '@safi/core/reference';

import type { Merchant } from '../query';
import { listStems } from '../vocabulary/lexicon';
import { MERCHANT_GROUPS, PLAN_NAME_GROUPS } from '../vocabulary/nameGroups';
import { findNamedMerchant, listMerchants } from './findMerchants';
import type { Term } from './term';

function includesPhrase(phrases: TermList, text: string): boolean {
  const phraseKey = getPhraseKey(text);
  const keys = [phraseKey, ...listStems(phraseKey)];
  return parseTermList(phrases).some((phrase) => keys.includes(getPhraseKey(phrase)));
}

/** Returns the user's merchants of the group that `text` names, such as Starbucks for "coffee". */
export function listGroupMerchants(data: AccountData, text: string): Merchant[] {
  const group = MERCHANT_GROUPS.find(({ phrases }) => includesPhrase(phrases, text));
  if (!group) return [];
  const keywords = [group.phrases, group.brands].flatMap(parseTermList).map(padTokens);
  return listMerchants(data).filter(({ name }) => {
    const paddedName = padTokens(name);
    const hasKeyword = keywords.some((keyword) => paddedName.includes(keyword));
    return hasKeyword && (findCategoryId(name) ?? group.categoryId) === group.categoryId;
  });
}

export function listPlanNameSynonyms(text: string): string[] {
  return PLAN_NAME_GROUPS.filter((phrases) => includesPhrase(phrases, text)).flatMap(parseTermList);
}

/** Reads an unknown term that is wholly a known brand or item, such as "IKEA" or "pizza", with its expense category. */
export function readUnusedName(data: AccountData, term: Term): Term {
  if (term.kind !== 'unknown') return term;
  const id = findItemCategoryId(term.text);
  if (id === undefined || getCategory(data, id).kind !== 'expense') return term;
  const words = term.text.split(' ');
  const isWholeName =
    findLeadingBrand(words)?.wordCount === words.length ||
    words.every((word) => findItemCategoryId(word) === id && !findNamedMerchant(data, word));
  return isWholeName ? { ...term, kind: 'unusedName', id } : term;
}
