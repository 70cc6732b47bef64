import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasToken } from '../analysis/evidence';
import { findLabel, hasAnyTag, hasTag, isUnknownCommonWord, type AlertToken } from '../tokens/token';
import type { Tag } from '../vocabulary/tags';
import { CODE_TAGS, isCodeCandidate, isFreeStandingNumber, USUAL_CODE_LENGTH } from './codeCandidates';

const ADVICE_TAGS: readonly Tag[] = ['secrecy', 'codeInstruction'];
const MAX_WARNING_DISTANCE = 6;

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

/** Matches "enter 1234 to confirm". */
function isBetweenInstructions(tokens: readonly AlertToken[], index: number): boolean {
  return hasTag(tokens[index - 1], 'codeInstruction') && hasTag(tokens[index + 1], 'codeInstruction');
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

/** Matches "… is 4821", "never share 4821" and "48210937 releases …", where the number is no field's value. */
function isSentenceTopic(tokens: readonly AlertToken[], index: number): boolean {
  const previous = tokens[index - 1];
  if (!previous || hasAnyTag(previous, ['link', 'secrecy'])) return true;
  return (previous.kind === 'break' || previous.text === ':') && isUnknownCommonWord(tokens[index + 1]);
}

/** A record can have fields that the vocabulary lacks, such as "Trace: 482913". */
function canBeRecordField(analysis: AlertAnalysis, index: number): boolean {
  const previous = analysis.tokens[index - 1];
  if (previous?.letterCase === 'lower') return false;
  if (previous?.text === ':' && analysis.allCues.has('amount')) return true;
  return hasAccountDigits(analysis) || hasToken(analysis, 'date');
}

/** A number of another length than `USUAL_CODE_LENGTH` can also be a card's digits or a phone number. */
function isUnnamedCode(analysis: AlertAnalysis, index: number): boolean {
  const { tokens, selection, allCues } = analysis;
  // With no selected amount, the number can be an amount that lacks its currency.
  if (!selection || allCues.has('completed') || hasToken(analysis, 'time')) return false;
  if (!isFreeStandingNumber(analysis, index)) return false;
  if (isSentenceTopic(tokens, index)) return true;
  return tokens[index]?.text.length === USUAL_CODE_LENGTH && !canBeRecordField(analysis, index);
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

  if (hasBalance(analysis) && isReceipt && !isAboutOtp) return false;
  const isAboutCode = allCues.has('code') && isMentionedOutsideWarning(tokens, 'code');
  // The tokens are read instead of the cues because advice often follows a disclaimer.
  const hasAdvice = tokens.some((token) => hasAnyTag(token, ADVICE_TAGS));
  if (isReceipt && !hasAdvice && !isAboutOtp) return false;

  return tokens.some((token, index) => {
    if (token.kind === 'word' || !isCodeCandidate(analysis, index)) return false;
    // A receipt can state a voucher's or a terminal's code.
    if (isReceipt) return isAboutOtp || isCalledCode(tokens, index) || isBetweenInstructions(tokens, index);
    if (isCalledCode(tokens, index) || isUsedAsCode(tokens, index) || isCalledSecret(tokens, index) || isAboutCode)
      return true;
    if (allCues.has('promotion')) return false;
    if (hasAdvice && (token.text.length === USUAL_CODE_LENGTH || !selection)) return true;
    return isUnnamedCode(analysis, index);
  });
}
