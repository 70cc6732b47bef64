import { hasBalance, type AlertAnalysis } from './analyzeAlert';
import { findLabel, hasAnyTag, hasTag, type AlertToken } from './token';
import type { Tag } from './vocabulary/tags';

const CODE_TAGS: readonly Tag[] = ['otp', 'code'];
const OTHER_NUMBER_LABELS: readonly Tag[] = ['account', 'card', 'reference', 'identifier', 'dateLabel', 'at', 'to'];
const CODE_DIGITS = /^\d{4,8}$/;
const CODE_HALF = /^\d{3}$/;

/** Matches "482913", "482 913", "482-913" and "A7K2Q9". */
function hasCodeShape(tokens: readonly AlertToken[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind === 'code') return token.text.length <= 8;
  if (token?.kind !== 'number') return false;
  const secondHalf = tokens[tokens[index + 1]?.text === '-' ? index + 2 : index + 1];
  return CODE_DIGITS.test(token.text) || (CODE_HALF.test(token.text) && CODE_HALF.test(secondHalf?.text ?? ''));
}

/** Matches "code: 1234" and "1234 is your Acme code". */
function isCalledCode(tokens: readonly AlertToken[], index: number): boolean {
  if (hasAnyTag(findLabel(tokens, index), CODE_TAGS)) return true;
  return (
    hasTag(tokens[index + 1], 'link') && tokens.slice(index + 2, index + 6).some((token) => hasAnyTag(token, CODE_TAGS))
  );
}

function isUnexplainedNumber({ tokens, amounts, accounts }: AlertAnalysis, index: number): boolean {
  const isPredicate =
    hasTag(tokens[index - 1], 'link') || (hasTag(tokens[index - 2], 'link') && tokens[index - 1]?.text === ':');
  if (amounts.some((amount) => amount.currencies.length > 0 && index >= amount.firstIndex && index <= amount.lastIndex))
    return false;
  if (isPredicate) return !hasAnyTag(findLabel(tokens, index), ['reference', 'balance', 'limit', 'amount']);
  if (accounts.some(({ last4 }) => last4?.start === tokens[index]?.start && tokens[index]?.text.length === 4))
    return false;
  return !hasAnyTag(findLabel(tokens, index), [...OTHER_NUMBER_LABELS, 'balance', 'limit', 'amount']);
}

/** True when the text delivers a secret code. A receipt that only warns "never share your OTP" does not. */
export function isOneTimeCode(analysis: AlertAnalysis): boolean {
  const { tokens, selection, cues } = analysis;
  // The tokens are read instead of the cues because a code can follow a disclaimer.
  const hasOtpPhrase = tokens.some((token) => hasTag(token, 'otp'));
  const hasCodeWord = tokens.some((token) => hasTag(token, 'code'));
  const hasInstruction = tokens.some((token) => hasTag(token, 'codeInstruction'));
  if (!hasOtpPhrase && !hasCodeWord && !hasInstruction) return false;

  const isReceipt = selection !== undefined && (cues.has('completed') || hasBalance(analysis));
  const codeIndexes = tokens.flatMap((_token, index) => (hasCodeShape(tokens, index) ? [index] : []));
  if (codeIndexes.some((index) => isCalledCode(tokens, index))) {
    return !isReceipt || (!hasBalance(analysis) && (hasOtpPhrase || hasInstruction));
  }
  const isAboutCode = cues.has('otp') || cues.has('code');
  if (isReceipt && !isAboutCode) return false;
  if (codeIndexes.some((index) => isUnexplainedNumber(analysis, index))) {
    return hasOtpPhrase || (!isReceipt && !cues.has('promotion')) || (hasCodeWord && hasInstruction);
  }
  return !isReceipt && cues.has('otp') && !cues.has('declined');
}
