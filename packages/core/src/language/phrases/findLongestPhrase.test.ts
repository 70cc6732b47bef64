import { findLongestPhrase, type PhraseIndex } from './findLongestPhrase';
import { containsPhrase, createPhraseSet } from './phraseSet';

const CATEGORY_BY_KEY = new Map([
  ['uber', 'transport'],
  ['ubereats', 'food'],
]);
const phraseIndex: PhraseIndex<string, string, string> = {
  emptyPrefix: '',
  maxWordCount: 3,
  appendWord: (key, word) => (word === '-' ? key : key + word),
  findValue: (key) => CATEGORY_BY_KEY.get(key),
};

test.each([
  ['prefers the longer phrase', 'uber eats cairo', { phrase: 'ubereats', value: 'food', endIndex: 2 }],
  ['skips a word inside a phrase', 'uber - eats', { phrase: 'ubereats', value: 'food', endIndex: 3 }],
  ['excludes a skipped word after a phrase', 'uber - trip', { phrase: 'uber', value: 'transport', endIndex: 1 }],
  ['reads at most maxWordCount words', 'uber - - eats', { phrase: 'uber', value: 'transport', endIndex: 1 }],
  ['ignores a phrase that starts later', 'paid uber', undefined],
])('findLongestPhrase %s', (_, text, expected) => {
  expect(findLongestPhrase(phraseIndex, text.split(' '))).toEqual(expected);
});

test.each([
  ['branch cash deposit', true],
  ['cash cash deposit', true],
  ['cash deposits', false],
  ['deposit cash', false],
])('containsPhrase finds "cash deposit" in "%s": %s', (text, expected) => {
  expect(containsPhrase(createPhraseSet(['cash deposit']), text.split(' '))).toBe(expected);
});
