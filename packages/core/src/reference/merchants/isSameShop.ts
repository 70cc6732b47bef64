import { splitIntoTokens } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';

import type { BuiltInCategoryId } from '../categories';
import { foldSpelling } from './foldSpelling';
import { listNameTerms, type NameTermKind } from './listNameTerms';
import { stripDescriptor } from './stripDescriptor';

const TRADE_KINDS: readonly NameTermKind[] = ['trade', 'truncatedTrade', 'generic'];
const IGNORED_WORDS = new Set(['al', 'el', 'the', 'and', 'for', 'of', 'co', 'company', 'est', 'شركه', 'موسسه']);

interface ShopName {
  /** The folded words that tell the shop from others of its trade. */
  ownWords: string[];
  tradeId: BuiltInCategoryId | undefined;
  /** The folded word that states `tradeId`, or ''. */
  tradeWord: string;
  /** `ownWords` identify the shop even without its trade. */
  isDistinctive: boolean;
}

/** The own words are the first run of words outside a trade word. What follows a later trade word is a branch. */
const parseShopName = memoizeByText((name): ShopName => {
  const tokens = splitIntoTokens(stripDescriptor(name).join(' '));
  const terms = listNameTerms(tokens);
  const trades = terms.filter(({ kind }) => TRADE_KINDS.includes(kind));
  const ownWords: string[] = [];
  for (const [index, token] of tokens.entries()) {
    const isTrade = trades.some(({ startIndex, endIndex }) => startIndex <= index && index < endIndex);
    if (isTrade && ownWords.length > 0) break;
    if (!isTrade && !IGNORED_WORDS.has(token)) ownWords.push(foldSpelling(token));
  }
  const givenNameCount = terms.filter(({ kind }) => kind === 'givenName').length;
  const [trade] = trades;
  const tradeWord = trade ? foldSpelling(tokens.slice(trade.startIndex, trade.endIndex).join('')) : '';
  return {
    ownWords,
    tradeId: trade?.categoryId,
    tradeWord,
    isDistinctive: ownWords.length > Math.max(1, givenNameCount),
  };
});

/** Names that pass `isSameShop` have the same key, so it narrows a search. */
export function getShopIndexKey(name: string): string {
  return parseShopName(name).ownWords[0] ?? '';
}

/** True for two spellings, branches or truncations of one shop's name. It is too loose for the names of people. */
export function isSameShop(name: string, otherName: string): boolean {
  const first = parseShopName(name);
  const second = parseShopName(otherName);
  const firstText = first.ownWords.join(' ');
  const secondText = second.ownWords.join(' ');
  if (firstText !== '' && firstText === secondText && first.tradeId === second.tradeId) return true;
  const hasTradeConflict = first.tradeId && second.tradeId && first.tradeId !== second.tradeId;
  if (hasTradeConflict || !first.isDistinctive || !second.isDistinctive) return false;
  return firstText.startsWith(secondText) || secondText.startsWith(firstText);
}

/** True for "Salam Pharmacy" and "Salam Hospital", which share a category but not a total. */
export function hasDifferentTradeWords(name: string, otherName: string): boolean {
  const firstWord = parseShopName(name).tradeWord;
  const secondWord = parseShopName(otherName).tradeWord;
  return !firstWord.includes(secondWord) && !secondWord.includes(firstWord);
}
