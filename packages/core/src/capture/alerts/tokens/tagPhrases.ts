import { CURRENCY_BY_UPPERCASE_NAME, findLongestPhrase, type PhraseIndex } from '@safi/core/language';
import { isCurrencyCode } from '@safi/core/money';
import { createLazyGetter, memoizeByText } from '@safi/core/primitives';

import { COMPOUND_CODE_WORD } from '../vocabulary/functionWords';
import { getLexicon, type PhraseNode } from '../vocabulary/lexicon';
import type { Tag } from '../vocabulary/tags';
import { analyzeArabicWord, splitArabicCompound, type ArabicWord } from './analyzeArabicWord';
import type { AlertToken } from './token';

const WORD_JOINERS = new Set(['.', '-', '/', "'", '&']);
const NOUN_TAGS: readonly Tag[] = ['account', 'card', 'bill', 'digitsLink'];

/** Returns the known words that an Arabic word consists of: none, one, or the two of a compound. */
const splitIntoKnownWords = memoizeByText((text): readonly ArabicWord[] => {
  const { firstWords, words } = getLexicon();
  const word = analyzeArabicWord(text, firstWords) ?? analyzeArabicWord(text, words);
  return word ? [word] : splitArabicCompound(text, words);
});

function isArabicWord(token: AlertToken): boolean {
  return token.letterCase === 'none' && token.kind === 'word';
}

function findChild(node: PhraseNode, token: AlertToken): PhraseNode | undefined {
  const exactChild = node.children?.get(token.text);
  if (exactChild || !isArabicWord(token)) return exactChild;
  const parts = splitIntoKnownWords(token.text);
  if (parts.length < 2) return parts[0] && node.children?.get(parts[0].stem);
  // A compound carries the tags of both of its words, and continues no phrase.
  if (node !== getLexicon().root) return undefined;
  return { tags: parts.flatMap(({ stem }) => node.children?.get(stem)?.tags ?? []) };
}

function appendToken(node: PhraseNode, token: AlertToken): PhraseNode | undefined {
  if (!node.children) return undefined;
  if (isJoiner(token) && node !== getLexicon().root) return node;
  return token.kind === 'word' || token.kind === 'symbol' || token.text.length === 1
    ? findChild(node, token)
    : undefined;
}

const getPhraseIndex = createLazyGetter((): PhraseIndex<AlertToken, PhraseNode, readonly Tag[]> => ({
  emptyPrefix: getLexicon().root,
  maxWordCount: Infinity,
  appendWord: appendToken,
  findValue: ({ tags }) => tags,
}));

function isJoiner(token: AlertToken | undefined): boolean {
  return token?.kind === 'symbol' && token.isAttached && WORD_JOINERS.has(token.text);
}

/** Adds what the clitics of an account noun say: لحسابك is "to your account". */
function addCliticTags(token: AlertToken, tags: readonly Tag[]): readonly Tag[] {
  if (!isArabicWord(token) || !tags.some((tag) => NOUN_TAGS.includes(tag))) return tags;
  const word = splitIntoKnownWords(token.text).at(-1);
  if (!(word?.hasToPrefix || word?.hasOwnSuffix)) return tags;
  const cliticTags: Tag[] = [];
  if (word.hasToPrefix) cliticTags.push('to');
  if (word.hasOwnSuffix) cliticTags.push('own');
  return [...tags, ...cliticTags];
}

function tagUnlistedWord(token: AlertToken): readonly Tag[] {
  return token.letterCase !== 'none' && token.text.length > 3 && COMPOUND_CODE_WORD.test(token.text)
    ? ['code']
    : token.tags;
}

function findUppercaseCurrency(token: AlertToken): string[] | undefined {
  if (token.letterCase !== 'upper' || token.text.length > 3 || token.text === 'xxx') return undefined;
  const name = token.text.toUpperCase();
  const code = CURRENCY_BY_UPPERCASE_NAME.get(name) ?? name;
  return isCurrencyCode(code) ? [code] : undefined;
}

/** Merges the words of each vocabulary phrase into one token that carries the phrase's tags and currencies. */
export function tagPhrases(tokens: readonly AlertToken[]): AlertToken[] {
  const taggedTokens: AlertToken[] = [];
  const phraseIndex = getPhraseIndex();
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index] as AlertToken;
    const { kind, text, start, isAttached, letterCase } = token;
    const match = kind === 'word' || kind === 'symbol' ? findLongestPhrase(phraseIndex, tokens, index) : undefined;
    index = match?.endIndex ?? index + 1;
    const currencies = match?.phrase.currencies ?? findUppercaseCurrency(token);
    const tags = match ? addCliticTags(token, match.value) : tagUnlistedWord(token);
    const { end } = tokens[index - 1] ?? token;
    const isUnchanged = tags === token.tags && !currencies;
    // An object literal is several times faster than a spread, and this runs for every token.
    taggedTokens.push(isUnchanged ? token : { kind, text, start, end, isAttached, letterCase, tags, currencies });
  }
  return taggedTokens;
}
