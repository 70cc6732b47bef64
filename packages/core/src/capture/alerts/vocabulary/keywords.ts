import { CARD_KIND_WORDS } from './functionWords';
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
/** A bill also has the words for a payment, but not these. */
const RECEIPT_TAGS: readonly Tag[] = ['debit', 'credit', 'receive', 'purchase', 'withdrawal', 'refund', 'reversal'];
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

function listTaggedPhrases(candidates: readonly Tag[]): string[] {
  return listPhrases(getLexicon().root, ({ tags }) => candidates.some((tag) => tags?.includes(tag))).filter(
    (phrase) => phrase.length > 2,
  );
}

/** Returns substrings of which a transaction's or a notice's text, after `normalizeForSearch`, holds at least one. */
export function listFinancialKeywords(): string[] {
  const isFinancial = ({ tags, currencies }: PhraseNode): boolean =>
    currencies !== undefined || FINANCIAL_TAGS.some((tag) => tags?.includes(tag));
  return listPhrases(getLexicon().root, isFinancial).filter((phrase) => phrase.length > 4 || !SHORT_WORD.test(phrase));
}

/**
 * Returns normalized substrings that name a one-time code. A receipt can hold one too ("never share your OTP"), so
 * only `parseAlert` may discard a text that also has a financial keyword.
 */
export function listOneTimeCodeKeywords(): string[] {
  return listTaggedPhrases(['otp']);
}

/** Returns normalized substrings that mark a balance or a bill, each list with those that mark a receipt instead. */
export function listNoticeRules(): { keywords: string[]; exceptions: string[] }[] {
  const listExceptions = (tags: readonly Tag[]): string[] =>
    listTaggedPhrases(tags).filter((phrase) => !CARD_KIND_WORDS.has(phrase));
  return [
    { keywords: listTaggedPhrases(['balance', 'limit']), exceptions: listExceptions(['movement', 'fee']) },
    { keywords: listTaggedPhrases(['due', 'statement']), exceptions: listExceptions(RECEIPT_TAGS) },
  ];
}
