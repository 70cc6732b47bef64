import { getLexicon, type PhraseNode } from './lexicon';
import type { Tag } from './tags';

/**
 * Guesses, without the parser, whether a text reports a payment. It decides only the banner, never what is kept.
 * The patterns apply after `normalizeForSearch`, and use only syntax that JavaScript, Java and ICU share.
 */
export interface BannerRule {
  /** Its matches are replaced by a space before the other patterns apply. */
  ignoredPattern: string;
  /** A banner needs a match of each. */
  requiredPatterns: string[];
  /** A match means no banner. */
  silentPattern: string;
}

interface Phrase {
  words: string[];
  tags: readonly Tag[];
}

const PAYMENT_TAGS: readonly Tag[] = ['movement', 'fee', 'at'];
const FOOTER_TAGS: readonly Tag[] = ['disclaimer', 'secrecy'];
/** "Credit card" is no credit, and an "approval code" no one-time code. */
const NEUTRAL_TAGS: readonly Tag[] = ['card', 'reference'];
const SILENT_TAGS: readonly Tag[] = [
  'otp',
  'code',
  'codeInstruction',
  'declined',
  'possibleFailure',
  'negation',
  'future',
  'inTransit',
  'reminder',
  'request',
  'acknowledged',
  'promotion',
  'notice',
  'period',
  'delivery',
  'chat',
];

/** "XX" masks the digits of a card. */
const WORD = /^(?!xx$)\p{L}+$/u;
const PHRASE_START = '(?<!\\p{L})و?(?:[بل]|ب?ال|لل)?';
const WORD_SEPARATOR = '\\P{L}{1,2}(?:ال)?';
const PHRASE_END = '(?:كم?|ها?)?(?!\\p{L})';
const AFTER_NUMBER = '(?<=\\p{Nd}\\P{Nd}{0,200})';
const DIGIT = '\\p{Nd}';
const PERCENTAGE = '\\p{Nd} ?[%٪]';

function listPhrases({ tags, children }: PhraseNode, words: string[] = []): Phrase[] {
  const longerPhrases = [...(children ?? [])].flatMap(([word, child]) =>
    WORD.test(word) ? listPhrases(child, [...words, word]) : [],
  );
  return tags ? [...longerPhrases, { words, tags }] : longerPhrases;
}

function hasAnyTag({ tags }: Phrase, candidates: readonly Tag[]): boolean {
  return candidates.some((tag) => tags.includes(tag));
}

/** True for a phrase that overrides the meaning of its words. */
function isNeutral(phrase: Phrase): boolean {
  if (phrase.words.length === 1 || hasAnyTag(phrase, [...PAYMENT_TAGS, ...SILENT_TAGS])) return false;
  return phrase.tags.length === 0 || hasAnyTag(phrase, NEUTRAL_TAGS);
}

function joinPhrases(phrases: Phrase[]): string {
  return `${PHRASE_START}(?:${phrases.map(({ words }) => words.join(WORD_SEPARATOR)).join('|')})${PHRASE_END}`;
}

export function buildBannerRule(): BannerRule {
  const phrases = listPhrases(getLexicon().root);
  const buildPattern = (tags: readonly Tag[]): string =>
    joinPhrases(phrases.filter((phrase) => hasAnyTag(phrase, tags)));
  const footerPattern = `${AFTER_NUMBER}${buildPattern(FOOTER_TAGS)}[\\s\\S]*`;
  return {
    ignoredPattern: `${footerPattern}|${joinPhrases(phrases.filter(isNeutral))}`,
    requiredPatterns: [DIGIT, buildPattern(PAYMENT_TAGS)],
    silentPattern: `${buildPattern(SILENT_TAGS)}|${PERCENTAGE}`,
  };
}
