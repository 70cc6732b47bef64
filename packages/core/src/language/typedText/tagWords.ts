import { createLazyGetter } from '@safi/core/primitives';

import { normalizeForSearch } from '../normalizeForSearch';
import { findLongestPhrase, type PhraseIndex } from '../phrases/findLongestPhrase';
import { parseTermList } from '../termList';
import { WAW_INITIAL_WORDS } from '../vocabulary/grammar';
import type { Lexicon } from './lexicon';
import type { Meaning } from './meaning';
import { hasRole, mergeTokens, type Role, type Token, type TokenMatch } from './token';

const MAX_PHRASE_WORD_COUNT = 5;
const MIN_STEM_LENGTH = 2;
const MIN_CURRENCY_NAME_LENGTH = 4;
const ARTICLE = /^ال/;
/** The roles that can follow the article, or an attached ب or ل. */
const ROLES_AFTER_ARTICLE: readonly Role[] = [
  'wallet',
  'relativeDay',
  'billWord',
  'expenseWord',
  'refundWord',
  'payer',
  'label',
  'word',
];
const ROLES_AFTER_BA: readonly Role[] = ['numberWord', 'scale', 'fraction', 'currency', 'wallet', 'relativeDay'];
const ROLES_AFTER_LAM: readonly Role[] = ['wallet', 'expenseWord'];

const getWawInitialWords = createLazyGetter(() => new Set(parseTermList(WAW_INITIAL_WORDS).map(normalizeForSearch)));

function findMeaning(phraseKey: string, lexicon: Lexicon): Meaning | undefined {
  const exactMeaning = lexicon(phraseKey);
  if (exactMeaning || !ARTICLE.test(phraseKey)) return exactMeaning;
  const meaning = lexicon(phraseKey.replace(ARTICLE, ''));
  return meaning && ROLES_AFTER_ARTICLE.includes(meaning.role) ? meaning : undefined;
}

type MeaningIndex = PhraseIndex<Token, string, Meaning>;

function createMeaningIndex(lexicon: Lexicon): MeaningIndex {
  return {
    emptyPrefix: '',
    maxWordCount: MAX_PHRASE_WORD_COUNT,
    appendWord: (phraseKey, { text }) => (phraseKey === '' ? text : `${phraseKey} ${text}`),
    findValue: (phraseKey) => findMeaning(phraseKey, lexicon),
  };
}

/** Reads "3asha" as one word, and leaves "5k" and "2kg" as a number and its suffix. */
function matchArabiziWord([digit, word]: readonly Token[], lexicon: Lexicon): TokenMatch | undefined {
  if (!digit || digit.end !== word?.start || !/^[235-9][a-z]/.test(digit.text + word.text)) return undefined;
  const text = digit.text + word.text;
  return lexicon(text) || !lexicon(word.text) ? { role: 'word', text, tokenCount: 2 } : undefined;
}

function removeFirstLetter(token: Token): Token {
  return { ...token, text: token.text.slice(1), start: token.start + 1, hasConjunction: false };
}

/** Separates an attached و from any word, and an attached ب or ل from a word of the vocabulary. */
function splitPrefixes(token: Token, nextTokens: readonly Token[], meanings: MeaningIndex): Token[] {
  const [prefix = ''] = token.text;
  if (!'وبل'.includes(prefix) || token.text === prefix || getWawInitialWords().has(token.text)) return [token];
  if (findLongestPhrase(meanings, [token, ...nextTokens])) return [token];

  const stem = removeFirstLetter(token);
  if (prefix === 'و') {
    const isStem = stem.text.length >= MIN_STEM_LENGTH || findLongestPhrase(meanings, [stem]);
    return isStem ? splitPrefixes({ ...stem, hasConjunction: true }, nextTokens, meanings) : [token];
  }
  // ل absorbs the first letter of the article: للبنك.
  const word = prefix === 'ل' ? { ...stem, text: stem.text.replace(/^ل/, 'ال') } : stem;
  const role = findLongestPhrase(meanings, [word, ...nextTokens])?.value.role ?? 'word';
  // An abbreviation takes no prefix: بدل is a word, and not ب before the Libyan dinar's دل.
  if (role === 'currency' && word.text.length < MIN_CURRENCY_NAME_LENGTH) return [token];
  const isPrefixed = (prefix === 'ب' ? ROLES_AFTER_BA : ROLES_AFTER_LAM).includes(role);
  return isPrefixed ? [{ ...token, text: prefix, end: word.start }, word] : [token];
}

/** "k" is a scale only after a number, and "m" only when it touches one: "vitamin K" and "20 M&S" have none. */
function isOrdinaryLetter(tokens: readonly Token[], index: number, lexicon: Lexicon): boolean {
  const [previousToken, token] = [tokens[index - 1], tokens[index]];
  if (token?.text === 'm') return previousToken?.role !== 'digits' || previousToken.end !== token.start;
  return (
    token?.text === 'k' && previousToken?.role !== 'digits' && lexicon(previousToken?.text ?? '')?.role !== 'numberWord'
  );
}

/** The "m" of "2m cable 9" is metres and not a million, because a price follows. */
function isMetreSymbol(tokens: readonly Token[], index: number): boolean {
  if (tokens[index]?.text !== 'm') return false;
  const priceIndex = hasRole(tokens[index + 1], 'word') ? index + 2 : index + 1;
  return hasRole(tokens[priceIndex], 'digits') && !hasRole(tokens[priceIndex + 1], 'word');
}

/** Gives each phrase of the vocabulary one token with its meaning. */
export function tagWords(tokens: readonly Token[], lexicon: Lexicon): Token[] {
  const meanings = createMeaningIndex(lexicon);
  const words = mergeTokens(tokens, (index) => matchArabiziWord(tokens.slice(index, index + 2), lexicon));
  const stems = words.flatMap((word, index) =>
    splitPrefixes(word, words.slice(index + 1, index + MAX_PHRASE_WORD_COUNT), meanings),
  );
  return mergeTokens(stems, (index) => {
    if (isOrdinaryLetter(stems, index, lexicon)) return undefined;
    if (isMetreSymbol(stems, index)) return { role: 'unit', tokenCount: 1 };
    const match = findLongestPhrase(meanings, stems, index);
    return match && { ...match.value, text: match.phrase, tokenCount: match.endIndex - index };
  });
}
