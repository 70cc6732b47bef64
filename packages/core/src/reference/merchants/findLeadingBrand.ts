import { findLongestPhrase, getTermKey, type PhraseIndex } from '@safi/core/language';

import { getTermIndex, MAX_TERM_TOKEN_COUNT } from './termIndex';

interface BrandMatch {
  brandName: string;
  wordCount: number;
}

const BRAND_INDEX: PhraseIndex<string, string, string> = {
  emptyPrefix: '',
  maxWordCount: MAX_TERM_TOKEN_COUNT,
  appendWord: (key, word) => key + getTermKey(word),
  findValue(key, _startsText, endsText) {
    const term = getTermIndex().get(key);
    return term?.scope !== 'standalone' || endsText ? term?.brandName : undefined;
  },
};

/** Returns the longest known brand that `words` start with. */
export function findLeadingBrand(words: readonly string[]): BrandMatch | undefined {
  const match = findLongestPhrase(BRAND_INDEX, words);
  return match && { brandName: match.value, wordCount: match.endIndex };
}
