import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { EXPLICIT_POSITIONS } from '../analysis/nameMention';
import {
  findLabel,
  hasAnyTag,
  hasDecimals,
  hasTag,
  isCapitalized,
  isInRange,
  isProperNoun,
  type AlertToken,
} from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

export const CODE_TAGS: readonly Tag[] = ['otp', 'code'];
export const USUAL_CODE_LENGTH = 6;

const FIGURE_LABELS: readonly Tag[] = ['reference', 'balance', 'limit', 'amount'];
const IDENTIFIER_LABELS: readonly Tag[] = ['account', 'card', 'identifier', 'dateLabel'];
/** "Payment 48210" and "Loan no. 48210" state references. */
const NUMBERED_NOUN_TAGS: readonly Tag[] = ['movement', 'bill', 'atm', 'branch', 'identifier'];
const CODE_DIGITS = /^\d{4,8}$/;
const CODE_HALF = /^\d{3}$/;
const YEAR_OR_COMPACT_DATE = /^(20[23]\d(\d{4})?|\d{4}20[23]\d)$/;
const HOTLINE = /^(1[5679]\d{3}|18\d{5}|800\d+)$/;
const MAX_CODE_LENGTH = 8;

/** Matches "482913", "482 913", "482-913" and "A7K2Q9". */
function hasCodeShape(tokens: readonly AlertToken[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'code') return token.text.length <= MAX_CODE_LENGTH;
  if (token?.kind !== 'number') return false;
  const secondHalf = tokens[tokens[index + 1]?.text === '-' ? index + 2 : index + 1];
  return CODE_DIGITS.test(token.text) || (CODE_HALF.test(token.text) && CODE_HALF.test(secondHalf?.text ?? ''));
}

/** True for a number that belongs to no other field. */
function isUnexplained({ tokens, amounts, names }: AlertAnalysis, index: number): boolean {
  if (amounts.some((amount) => amount.currencies.length > 0 && isInRange(amount, index))) return false;
  const label = findLabel(tokens, index);
  if (hasAnyTag(label, FIGURE_LABELS)) return false;
  // In "the OTP for your card is 1234", the noun before "is" labels nothing.
  if (hasAnyTag(label, CODE_TAGS) || hasTag(tokens[tokens[index - 1]?.text === ':' ? index - 2 : index - 1], 'link'))
    return true;
  if (hasAnyTag(label, IDENTIFIER_LABELS)) return false;
  const isDigitGroup = CODE_DIGITS.test(tokens[index + 1]?.text ?? '');
  if (isDigitGroup || tokens[index]?.text.length === USUAL_CODE_LENGTH) return true;
  return !hasAnyTag(label, ['at', 'from', 'to', 'via', 'by']) && !names.some((name) => isInRange(name, index));
}

/** True for a token that has the shape of a code, and that no label explains. */
export function isCodeCandidate(analysis: AlertAnalysis, index: number): boolean {
  return hasCodeShape(analysis.tokens, index) && isUnexplained(analysis, index);
}

function isInNameOrAddress({ tokens, names }: AlertAnalysis, index: number): boolean {
  if (isProperNoun(tokens[index + 1]) || (isProperNoun(tokens[index - 1]) && tokens[index - 1]?.letterCase === 'upper'))
    return true;
  return names.some(
    (name) =>
      isInRange(name, index) && (EXPLICIT_POSITIONS.includes(name.position) || isCapitalized(tokens[name.firstIndex])),
  );
}

/** Matches "4821" in "no. 4821", "#4821", "4821-A" and "+971 4 555 4821". */
function isPartOfIdentifier(tokens: readonly AlertToken[], index: number): boolean {
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  if (hasTag(previous, 'digitsLink') || (previous?.kind === 'number' && !hasDecimals(previous))) return true;
  const isJoinedBefore = tokens[index]?.isAttached === true && previous?.text !== ':' && previous?.kind !== 'break';
  return isJoinedBefore || (next?.isAttached === true && next.text !== ',' && next.kind !== 'break');
}

/** True for a code candidate that is also no date, hotline, quantity or account, and no part of a name. */
export function isFreeStandingNumber(analysis: AlertAnalysis, index: number): boolean {
  const { tokens, accounts, amounts } = analysis;
  const token = tokens[index];
  if (token?.kind !== 'number' || !isCodeCandidate(analysis, index)) return false;
  if (YEAR_OR_COMPACT_DATE.test(token.text) || HOTLINE.test(token.text)) return false;
  if (hasTag(tokens[index + 1], 'unit') || hasAnyTag(findLabel(tokens, index), NUMBERED_NOUN_TAGS)) return false;
  if (accounts.some(({ last4 }) => last4?.start === token.start) || amounts.some((amount) => isInRange(amount, index)))
    return false;
  return !isPartOfIdentifier(tokens, index) && !isInNameOrAddress(analysis, index);
}
