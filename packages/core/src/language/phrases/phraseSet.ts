import { findLongestPhrase, type PhraseIndex } from './findLongestPhrase';

interface TrieNode {
  children: Map<string, TrieNode>;
  endsPhrase?: true;
}

export type PhraseSet = PhraseIndex<string, TrieNode, true>;

/** Each of `phrases` is normalized words joined by single spaces. */
export function createPhraseSet(phrases: readonly string[]): PhraseSet {
  const root: TrieNode = { children: new Map() };
  for (const phrase of phrases) {
    let node = root;
    for (const word of phrase.split(' ')) {
      const child = node.children.get(word) ?? { children: new Map() };
      node.children.set(word, child);
      node = child;
    }
    node.endsPhrase = true;
  }
  return {
    emptyPrefix: root,
    maxWordCount: Infinity,
    appendWord: (node, word) => node.children.get(word),
    findValue: (node) => node.endsPhrase,
  };
}

export function containsPhrase(phraseSet: PhraseSet, words: readonly string[]): boolean {
  const firstWords = phraseSet.emptyPrefix.children;
  return words.some((word, index) => firstWords.has(word) && findLongestPhrase(phraseSet, words, index));
}
