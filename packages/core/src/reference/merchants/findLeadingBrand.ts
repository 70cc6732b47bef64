import { getTermKey } from '@safi/core/language';

import { getTermIndex, MAX_TERM_TOKEN_COUNT } from './termIndex';

interface BrandMatch {
  brandName: string;
  wordCount: number;
}

/** Returns the longest known brand that `words` start with. */
export function findLeadingBrand(words: readonly string[]): BrandMatch | undefined {
  let match: BrandMatch | undefined;
  let key = '';
  words.slice(0, MAX_TERM_TOKEN_COUNT).forEach((word, index) => {
    const wordKey = getTermKey(word);
    if (wordKey === '') return;
    key += wordKey;
    const term = getTermIndex().get(key);
    const wordCount = index + 1;
    if (term?.brandName && (term.scope !== 'standalone' || wordCount === words.length)) {
      match = { brandName: term.brandName, wordCount };
    }
  });
  return match;
}
