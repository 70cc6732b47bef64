import { splitIntoTokens } from '@safi/core/language';
import {
  DEFAULT_REGION,
  extractFeatures,
  getTermIndex,
  getTradeVocabulary,
  listNameTerms,
  stripDescriptor,
} from '@safi/core/reference';

import type { Example } from './trainModel';

/** Most users live in Egypt and the Gulf, which have few of the mapped names. */
const WEIGHT_BY_REGION: Partial<Record<string, number>> = { EG: 1.5, SA: 2, [DEFAULT_REGION]: 0.5 };
const DEFAULT_WEIGHT = 0.75;

interface Business {
  name: string;
  country: string;
  categories: readonly string[];
}

/** A name is also learned without its trade words, so that "Shifa Pharmacy" teaches what "Shifa" alone is. */
export function listBusinessExamples({ name, country, categories: categoryIds }: Business): Example[] {
  const tokens = splitIntoTokens(stripDescriptor(name).join(' '));
  const terms = listNameTerms(tokens);
  const sampleWeight = WEIGHT_BY_REGION[country] ?? DEFAULT_WEIGHT;
  const example = { features: extractFeatures(tokens, terms, country), categoryIds, sampleWeight };
  const ownTokens = tokens.filter(
    (_, index) =>
      !terms.some(({ kind, startIndex, endIndex }) => kind === 'trade' && startIndex <= index && index < endIndex),
  );
  if (ownTokens.length === 0 || ownTokens.length === tokens.length) return [example];
  // A region of their own keeps these examples from shifting the country's base rates.
  const features = extractFeatures(ownTokens, listNameTerms(ownTokens), `${country} without trade`);
  return [example, { features, categoryIds, sampleWeight: DEFAULT_WEIGHT }];
}

/** Teaches the spelling and the sound of each listed word, so that a misspelling of it counts too. */
export function listVocabularyExamples(): Example[] {
  const { trades, chains, hints } = getTradeVocabulary();
  const keywords = [...getTermIndex()].filter(([, { scope }]) => scope === 'anywhere');
  return [...keywords, ...trades, ...chains, ...hints].flatMap(([key, { categoryId }]) =>
    categoryId
      ? { features: extractFeatures([key], [], 'vocabulary'), categoryIds: [categoryId], sampleWeight: 1 }
      : [],
  );
}
