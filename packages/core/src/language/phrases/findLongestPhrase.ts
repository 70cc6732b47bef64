/** A vocabulary that is searched one word at a time. A `Prefix` identifies the words so far: a key or a trie node. */
export interface PhraseIndex<Word, Prefix, Value> {
  emptyPrefix: Prefix;
  maxWordCount: number;
  /** Returns undefined to end the search, and `prefix` itself to skip `word`. */
  appendWord: (prefix: Prefix, word: Word) => Prefix | undefined;
  /** Returns undefined when `prefix` is not a whole phrase, or does not count at this position in the text. */
  findValue: (prefix: Prefix, startsText: boolean, endsText: boolean) => Value | undefined;
}

export interface PhraseMatch<Prefix, Value> {
  phrase: Prefix;
  value: Value;
  /** The index after the last word of the phrase. */
  endIndex: number;
}

/** Returns the longest phrase of `phraseIndex` that starts at `words[startIndex]`. */
export function findLongestPhrase<Word, Prefix, Value>(
  phraseIndex: PhraseIndex<Word, Prefix, Value>,
  words: readonly Word[],
  startIndex = 0,
): PhraseMatch<Prefix, Value> | undefined {
  const maxEndIndex = startIndex + phraseIndex.maxWordCount;
  let prefix = phraseIndex.emptyPrefix;
  let match: PhraseMatch<Prefix, Value> | undefined;
  for (let endIndex = startIndex + 1; endIndex <= maxEndIndex; endIndex += 1) {
    const word = words[endIndex - 1];
    const phrase = word === undefined ? undefined : phraseIndex.appendWord(prefix, word);
    if (phrase === undefined) break;
    if (phrase === prefix) continue;
    prefix = phrase;
    const value = phraseIndex.findValue(phrase, startIndex === 0, endIndex === words.length);
    if (value !== undefined) match = { phrase, value, endIndex };
  }
  return match;
}
