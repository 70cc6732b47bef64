import { getPhoneticKey } from '@safi/core/language';
import { createLazyGetter } from '@safi/core/primitives';

import type { BuiltInCategoryId } from '../../categories';
import { getTradeVocabulary, type NameTerm } from '../listNameTerms';
import { getTermIndex } from '../termIndex';

/** Features are hashed into this many weights a category, so the model holds no name. */
export const FEATURE_COUNT = 40_000;

const NGRAM_LENGTHS = [3, 4, 5];
/** A word has many n-grams, which would otherwise outweigh its other features. */
const NGRAM_VALUE = 0.45;
const MIN_PHONETIC_KEY_LENGTH = 3;
const MIN_INNER_WORD_LENGTH = 4;
const MAX_TOKEN_COUNT = 8;
const MAX_TOKEN_LENGTH = 20;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const ARABIC_LETTER = /[\u0620-\u06d3]/;

/** Maps the index of a weight to the value that multiplies it. */
export type Features = ReadonlyMap<number, number>;

const getTradesBySound = createLazyGetter(
  () => new Map([...getTradeVocabulary().trades].map(([key, { categoryId }]) => [getPhoneticKey(key), categoryId])),
);

/** FNV-1a. */
function hashFeature(feature: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < feature.length; index += 1) hash = Math.imul(hash ^ feature.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0) % FEATURE_COUNT;
}

function listSubstrings(text: string, length: number): string[] {
  const substrings = [];
  for (let index = 0; index + length <= text.length; index += 1) substrings.push(text.slice(index, index + length));
  return substrings;
}

function findWordCategoryId(word: string): BuiltInCategoryId | undefined {
  const { trades, hints } = getTradeVocabulary();
  const term = getTermIndex().get(word);
  return (trades.get(word) ?? hints.get(word) ?? (term?.scope === 'anywhere' ? term : undefined))?.categoryId;
}

/** Finds a known word inside a coined one, such as "clinic" in "myclinic". */
function listInnerWordFeatures(token: string): string[] {
  const features: string[] = [];
  if (findWordCategoryId(token)) return features;
  for (let length = MIN_INNER_WORD_LENGTH; length < token.length; length += 1) {
    for (const categoryId of listSubstrings(token, length).map(findWordCategoryId)) {
      if (categoryId) features.push(`contains:${categoryId}:${Math.min(length, MIN_INNER_WORD_LENGTH + 2)}`);
    }
  }
  return features;
}

/** The consonants link a word with its misspellings and with its spelling in the other script. */
function listSoundFeatures(token: string): string[] {
  const key = getPhoneticKey(token);
  if (key.length < MIN_PHONETIC_KEY_LENGTH) return [];
  const tradeId = getTradesBySound().get(key);
  const length = Math.min(key.length, MIN_PHONETIC_KEY_LENGTH + 2);
  return tradeId ? [`sound:${key}`, `soundsLike:${tradeId}:${length}`] : [`sound:${key}`];
}

/** Returns the model's input for a name that is found in `region`. A change here needs a regenerated model. */
export function extractFeatures(allTokens: readonly string[], terms: readonly NameTerm[], region: string): Features {
  const tokens = allTokens.slice(0, MAX_TOKEN_COUNT).map((token) => token.slice(0, MAX_TOKEN_LENGTH));
  const isArabic = ARABIC_LETTER.test(tokens[0] ?? '');
  const isUnknown = terms.every(({ kind }) => kind === 'givenName');
  const hasGivenName = terms.some(({ kind }) => kind === 'givenName');
  const shape = `${isArabic}:${Math.min(tokens.length, 3)}`;
  const features = new Map<number, number>();
  for (const token of tokens) {
    for (const length of NGRAM_LENGTHS) {
      for (const ngram of listSubstrings(` ${token} `, length)) features.set(hashFeature(ngram), NGRAM_VALUE);
    }
  }
  for (const feature of [
    'bias:',
    `shape:${shape}:${isUnknown}`,
    `region:${region}`,
    `regionScript:${region}:${isArabic}:${isUnknown}`,
    `regionShape:${region}:${shape}:${hasGivenName}`,
    `first:${tokens[0]}`,
    `last:${tokens.at(-1)}`,
    `firstTerm:${terms[0]?.categoryId}`,
    `lastTerm:${terms.at(-1)?.categoryId}`,
    ...terms.map(({ kind, categoryId }) => `${kind}:${categoryId}`),
    ...tokens.flatMap((token) => [`word:${token}`, ...listSoundFeatures(token), ...listInnerWordFeatures(token)]),
  ]) {
    features.set(hashFeature(feature), 1);
  }
  return features;
}
