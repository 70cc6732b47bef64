import { getPhraseKey, hasRole, isLinkingWord, parseTermList, type TermList, type Token } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import { FARE_WORDS, FUEL_WORDS, LONG_DISTANCE_WORDS, OCTANE_RATINGS, TRANSIT_WORDS } from '../vocabulary/transport';

const ROUTE_NUMBER = /^\d{1,4}$/;
/** Four digits may identify a card instead: "gas 90 4417". */
const SHORT_PRICE = /^\d{1,3}(?!\d)/;

function createWordMatcher(words: TermList): (token: Token | undefined) => boolean {
  const getKeys = createLazyGetter(() => new Set(parseTermList(words).map(getPhraseKey)));
  return (token) => token !== undefined && getKeys().has(token.text);
}

const isTransitWord = createWordMatcher(TRANSIT_WORDS);
const isLongDistanceWord = createWordMatcher(LONG_DISTANCE_WORDS);
const isFareWord = createWordMatcher(FARE_WORDS);
const isFuelWord = createWordMatcher(FUEL_WORDS);

function startsWithPrice(tokens: readonly Token[]): boolean {
  const token = tokens.find((candidate) => !isLinkingWord(candidate));
  return hasRole(token, 'digits', 'numberWord', 'scale', 'currency') && !token?.hasConjunction;
}

function isTransportLabel(previousToken: Token | undefined, digits: string, nextTokens: readonly Token[]): boolean {
  const [nextToken, ...laterTokens] = nextTokens;
  if (!ROUTE_NUMBER.test(digits) || nextToken?.hasConjunction) return false;
  if (isFareWord(nextToken))
    return (isTransitWord(previousToken) || isLongDistanceWord(previousToken)) && startsWithPrice(laterTokens);
  // In "bus 15 2 cakes 60", the next digits start another item.
  const startsItem =
    hasRole(laterTokens[0], 'word', 'unit', 'period', 'month', 'meridiem', 'times') && !laterTokens[0]?.hasConjunction;
  if (nextToken?.role !== 'digits' || !SHORT_PRICE.test(nextToken.text) || startsItem) return false;
  return isFuelWord(previousToken)
    ? OCTANE_RATINGS.includes(digits)
    : isTransitWord(previousToken) && digits.length > 1;
}

/** Turns a route number or an octane rating before a price into a `word`: "bus 42 fare 3", "petrol 95 400". */
export function readTransportLabels(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index): Token => {
    const isLabel = token.role === 'digits' && isTransportLabel(tokens[index - 1], token.text, tokens.slice(index + 1));
    return isLabel ? { ...token, role: 'word' } : token;
  });
}
