import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasBalance, hasToken } from '../analysis/evidence';
import { collectIndexes, findLabel, hasAnyTag, hasTag, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';

const CODE_TAGS: readonly Tag[] = ['otp', 'code'];
const ADVICE_TAGS: readonly Tag[] = ['secrecy', 'codeInstruction'];
const FIGURE_LABELS: readonly Tag[] = ['reference', 'balance', 'limit', 'amount'];
const IDENTIFIER_LABELS: readonly Tag[] = ['account', 'card', 'identifier', 'dateLabel'];
const CODE_DIGITS = /^\d{4,8}$/;
const CODE_HALF = /^\d{3}$/;
const USUAL_CODE_LENGTH = 6;
const MAX_CODE_LENGTH = 8;
const MAX_WARNING_DISTANCE = 6;

/** Matches "482913", "482 913", "482-913" and "A7K2Q9". */
function hasCodeShape(tokens: readonly AlertToken[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'code') return token.text.length <= MAX_CODE_LENGTH;
  if (token?.kind !== 'number') return false;
  const secondHalf = tokens[tokens[index + 1]?.text === '-' ? index + 2 : index + 1];
  return CODE_DIGITS.test(token.text) || (CODE_HALF.test(token.text) && CODE_HALF.test(secondHalf?.text ?? ''));
}

/** True for a number that belongs to no other field. */
function isUnexplained(tokens: readonly AlertToken[], index: number, isInName: boolean): boolean {
  const label = findLabel(tokens, index);
  if (hasAnyTag(label, FIGURE_LABELS)) return false;
  // In "the OTP for your card is 1234", the noun before "is" labels nothing.
  if (hasAnyTag(label, CODE_TAGS) || hasTag(tokens[tokens[index - 1]?.text === ':' ? index - 2 : index - 1], 'link'))
    return true;
  if (hasAnyTag(label, IDENTIFIER_LABELS)) return false;
  const isDigitGroup = CODE_DIGITS.test(tokens[index + 1]?.text ?? '');
  if (isDigitGroup || tokens[index]?.text.length === USUAL_CODE_LENGTH) return true;
  return !hasAnyTag(label, ['at', 'from', 'to', 'via', 'by']) && !isInName;
}

/** Matches "code: 1234" and "1234 is your Acme code". */
function isCalledCode(tokens: readonly AlertToken[], index: number): boolean {
  if (hasAnyTag(findLabel(tokens, index), CODE_TAGS)) return true;
  return (
    hasTag(tokens[index + 1], 'link') && tokens.slice(index + 2, index + 6).some((token) => hasAnyTag(token, CODE_TAGS))
  );
}

/** Matches "enter 1234", "1234 to confirm" and an opening "1234 is …", whatever the code is called. */
function isUsedAsCode(tokens: readonly AlertToken[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    hasTag(findLabel(tokens, index), 'codeInstruction') ||
    hasTag(next, 'codeInstruction') ||
    (index === 0 && hasTag(next, 'link'))
  );
}

/** Matches "Never share this: 1234". */
function isCalledSecret(tokens: readonly AlertToken[], index: number): boolean {
  if (tokens[index - 1]?.text !== ':') return false;
  const nearestFirst = tokens.slice(Math.max(0, index - MAX_WARNING_DISTANCE), index).reverse();
  return hasTag(
    nearestFirst.find((token) => token.kind === 'break' || token.text === ',' || hasTag(token, 'secrecy')),
    'secrecy',
  );
}

/** True when a word with `tag` stands outside a warning such as "never share your PIN or OTP". */
function isMentionedOutsideWarning(tokens: readonly AlertToken[], tag: Tag): boolean {
  let isInWarning = false;
  return tokens.some((token) => {
    isInWarning = token.kind !== 'break' && (isInWarning || hasAnyTag(token, ['secrecy', 'disclaimer', 'negation']));
    return !isInWarning && hasTag(token, tag);
  });
}

/** True when the text delivers a secret code. A receipt that only warns "never share your OTP" does not. */
export function isOneTimeCode(analysis: AlertAnalysis): boolean {
  const { tokens, selection, cues, allCues } = analysis;
  const isReceipt = selection !== undefined && (cues.has('completed') || hasBalance(analysis));
  const isAboutOtp = allCues.has('otp') && isMentionedOutsideWarning(tokens, 'otp');
  if (isAboutOtp && !isReceipt && !allCues.has('declined')) return true;

  // The approval code of a receipt is no secret.
  const isSecretApproval = allCues.has('approvalCode') && tokens.some((token) => hasTag(token, 'secrecy'));
  if (isSecretApproval && !isReceipt && !hasToken(analysis, 'time')) return true;

  const isAboutCode = allCues.has('code') && isMentionedOutsideWarning(tokens, 'code');
  // The tokens are read instead of the cues because advice often follows a disclaimer.
  const hasAdvice = tokens.some((token) => hasAnyTag(token, ADVICE_TAGS));
  const hasCodeWord = tokens.some((token) => hasAnyTag(token, CODE_TAGS));
  if (!hasAdvice && !hasCodeWord) return !isReceipt && hasCodeShape(tokens, 0) && isUsedAsCode(tokens, 0);

  const moneyIndexes = collectIndexes(analysis.amounts.filter(({ currencies }) => currencies.length > 0));
  const nameIndexes = collectIndexes(analysis.names);
  return tokens.some((token, index) => {
    if (moneyIndexes.has(index) || !hasCodeShape(tokens, index)) return false;
    if (!isUnexplained(tokens, index, nameIndexes.has(index))) return false;
    // A receipt can state a voucher's or a terminal's code.
    if (isReceipt) return isAboutOtp || (isCalledCode(tokens, index) && !hasBalance(analysis) && hasAdvice);
    if (isCalledCode(tokens, index) || isUsedAsCode(tokens, index) || isCalledSecret(tokens, index) || isAboutCode)
      return true;
    return hasAdvice && (token.text.length === USUAL_CODE_LENGTH || !selection) && !allCues.has('promotion');
  });
}
