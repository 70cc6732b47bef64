import { getLexicon, type PhraseNode } from './lexicon';
import { MOVEMENT_TAGS, type Tag } from './tags';

const FINANCIAL_TAGS: readonly Tag[] = [
  ...MOVEMENT_TAGS,
  'amount',
  'balance',
  'limit',
  'due',
  'statement',
  'loan',
  'fee',
  'card',
  'account',
];
/** One or two letters would occur inside almost any text. */
const SHORT_WORD = /^[a-zء-ي]{1,2}( |$)/;

/** The vocabulary omits the Arabic article, which a text may have. */
function joinWords(word: string, rest: string): string[] {
  return /^[ء-ي]/.test(rest) ? [`${word} ${rest}`, `${word} ال${rest}`] : [`${word} ${rest}`];
}

/** Returns the shortest phrases that pass `isIncluded`: a longer one that starts with the same words adds nothing. */
function listPhrases(node: PhraseNode, isIncluded: (node: PhraseNode) => boolean): string[] {
  return [...(node.children ?? [])].flatMap(([word, child]) =>
    isIncluded(child) ? [word] : listPhrases(child, isIncluded).flatMap((rest) => joinWords(word, rest)),
  );
}

/** Returns substrings of which a transaction's or a notice's text, after `normalizeForSearch`, holds at least one. */
export function listFinancialKeywords(): string[] {
  const isFinancial = ({ tags, currencies }: PhraseNode): boolean =>
    currencies !== undefined || FINANCIAL_TAGS.some((tag) => tags?.includes(tag));
  return listPhrases(getLexicon().root, isFinancial).filter((phrase) => phrase.length > 4 || !SHORT_WORD.test(phrase));
}
