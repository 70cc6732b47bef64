import { CURRENCY_NAMES, normalizeForSearch, REFUND_WORDS, REVERSAL_WORDS, SALARY_WORDS } from '@safi/core/language';
import { CURRENCY_CODES } from '@safi/core/money';
import { createLazyGetter } from '@safi/core/primitives';
import { getLocalizedCurrencyName } from '@safi/core/reference';

import { ARABIC } from './arabic';
import { ENGLISH } from './english';
import { FRENCH } from './french';
import { MOVEMENT_TAGS, type Tag, type Vocabulary } from './tags';

/** A trie of words. A node with `tags` ends a phrase. */
export interface PhraseNode {
  children?: Map<string, PhraseNode>;
  tags?: readonly Tag[];
  currencies?: readonly string[];
}

interface Lexicon {
  root: PhraseNode;
  words: Set<string>;
  /** The words that start a phrase. */
  firstWords: Set<string>;
}

const VOCABULARY: Vocabulary = [
  ...ENGLISH,
  ...ARABIC,
  ...FRENCH,
  [['refund'], REFUND_WORDS],
  [['reversal'], REVERSAL_WORDS],
  [['salary'], SALARY_WORDS],
];

function createNode(): PhraseNode {
  return { children: undefined, tags: undefined, currencies: undefined };
}

/** Returns the normalized words of each phrase, with `a|b` alternatives expanded. */
function expandPhrases(phrases: string): string[][] {
  return normalizeForSearch(phrases)
    .split(',')
    .flatMap((phrase) =>
      phrase
        .trim()
        .split(/\s+/)
        .reduce<string[][]>(
          (prefixes, words) => prefixes.flatMap((prefix) => words.split('|').map((word) => [...prefix, word])),
          [[]],
        ),
    );
}

function insertPhrase(lexicon: Lexicon, words: readonly string[], tags: readonly Tag[]): PhraseNode {
  let node = lexicon.root;
  for (const word of words) {
    lexicon.words.add(word);
    if (node === lexicon.root) lexicon.firstWords.add(word);
    node.children ??= new Map();
    const child = node.children.get(word) ?? createNode();
    node.children.set(word, child);
    node = child;
  }
  node.tags = node.tags ? [...node.tags, ...tags] : tags;
  return node;
}

function listFullArabicCurrencyNames(): typeof CURRENCY_NAMES {
  return CURRENCY_CODES.map((code) => [code, getLocalizedCurrencyName(code, 'ar')] as const).filter(([, name]) =>
    name.includes(' '),
  );
}

function buildLexicon(): Lexicon {
  const lexicon: Lexicon = { root: createNode(), words: new Set(), firstWords: new Set() };
  for (const [tags, phrases] of VOCABULARY) {
    const allTags = tags.some((tag) => MOVEMENT_TAGS.includes(tag)) ? tags.concat('movement') : tags;
    for (const words of expandPhrases(phrases)) insertPhrase(lexicon, words, allTags);
  }
  for (const [codes, phrases] of [...CURRENCY_NAMES, ...listFullArabicCurrencyNames()]) {
    for (const words of expandPhrases(phrases)) {
      const node = insertPhrase(lexicon, words, []);
      node.currencies = [...new Set([...(node.currencies ?? []), ...codes.split(' ')])];
    }
  }
  return lexicon;
}

export const getLexicon = createLazyGetter(buildLexicon);
