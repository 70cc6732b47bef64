import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasNameAt } from '../analysis/evidence';
import { hasAnyTag, hasTag, isCapitalized, isProperNoun, type AlertToken } from '../tokens/token';
import { HEADING_WORDS } from '../vocabulary/headingWords';
import type { Tag } from '../vocabulary/tags';

export const CREDIT_WORD_TAGS: readonly Tag[] = [
  'credit',
  'refund',
  'reversal',
  'deposit',
  'earning',
  'salary',
  'topup',
];

const MAX_NAME_WORD_DISTANCE = 2;
const VALUE_CHARACTER = /[\d:#]/;
/** What can stand between two words of a name: "Planet Tax Refund", "Deposit Of Dreams". */
const NAME_FILLER_TAGS: readonly Tag[] = ['fee', 'link', 'promotion', 'bill'];

function isNameWord(tokens: readonly AlertToken[], index: number): boolean {
  const token = tokens[index];
  if (!token || !isCapitalized(token) || HEADING_WORDS.has(token.text)) return false;
  // "Store" and "Phone" are labels only before a value.
  return isProperNoun(token) || (hasTag(token, 'identifier') && !VALUE_CHARACTER.test(tokens[index + 1]?.text ?? ''));
}

function isNearNameWord(tokens: readonly AlertToken[], index: number, step: 1 | -1): boolean {
  for (let distance = 1; distance <= MAX_NAME_WORD_DISTANCE; distance++) {
    if (isNameWord(tokens, index + step * distance)) return true;
    const token = tokens[index + step * distance];
    if (!isCapitalized(token) || !hasAnyTag(token, NAME_FILLER_TAGS)) break;
  }
  return false;
}

function canBeInName(tokens: readonly AlertToken[], index: number): boolean {
  if (!isCapitalized(tokens[index]) || hasAnyTag(tokens[index], ['past', 'atm'])) return false;
  return isNearNameWord(tokens, index, -1) || isNearNameWord(tokens, index, 1);
}

/** True when the text names no other merchant, and each of its words for a credit can be part of a name. */
export function isCreditWordInName(analysis: AlertAnalysis): boolean {
  const { tokens, remarkIndexes } = analysis;
  if (hasNameAt(analysis, 'at', 'nameLabel', 'from')) return false;
  const isCreditWord = (token: AlertToken, index: number): boolean =>
    hasAnyTag(token, CREDIT_WORD_TAGS) && !remarkIndexes.has(index);
  return (
    tokens.every((token, index) => !isCreditWord(token, index) || canBeInName(tokens, index)) &&
    tokens.some(isCreditWord)
  );
}
