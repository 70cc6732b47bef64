import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt, hasToken, isAmountField } from '../analysis/evidence';
import { EXPLICIT_POSITIONS } from '../analysis/nameMention';
import { hasAnyCue } from '../analysis/readSentences';
import { hasAnyTag, hasTag, isInRange, isUnknownCommonWord, type AlertToken } from '../tokens/token';
import { ADVERB } from '../vocabulary/functionWords';

const MAX_UNKNOWN_WORD_COUNT = 3;
const FULL_RECORD_FIELD_COUNT = 3;

function isOutsideNamesAndRemarks({ names, remarkIndexes }: AlertAnalysis, index: number): boolean {
  if (remarkIndexes.has(index)) return false;
  return !names.some((name) => isInRange(name, index) && EXPLICIT_POSITIONS.includes(name.position));
}

/** After a verb that reports the movement, the later sentences are closing remarks. */
function getLastRelevantIndex({ cues, selection, tokens }: AlertAnalysis): number {
  return selection && cues.has('completed') ? selection.sentence.lastIndex : tokens.length - 1;
}

/** A record that states its kind and enough fields goes on with other fields and remarks, in any words. */
function isFullRecord(analysis: AlertAnalysis): boolean {
  return (
    analysis.cues.has('movement') &&
    countRecordFields(analysis) + Number(hasBalance(analysis)) >= FULL_RECORD_FIELD_COUNT
  );
}

/** Counts the words that are neither in the vocabulary nor part of a name. */
function countUnknownWords(analysis: AlertAnalysis): number {
  const { selection } = analysis;
  const lastIndex = selection && isFullRecord(analysis) ? selection.sentence.lastIndex : getLastRelevantIndex(analysis);
  let wordCount = 0;
  for (let index = 0; index <= lastIndex; index++) {
    const token = analysis.tokens[index];
    if (token?.kind !== 'word' || token.tags.length > 0) continue;
    if (isUnknownCommonWord(token) && isOutsideNamesAndRemarks(analysis, index)) wordCount++;
  }
  return wordCount;
}

function isUnknownPredicate(tokens: readonly AlertToken[], index: number): boolean {
  const token = tokens[index];
  if (token?.kind !== 'word') return false;
  if (tokens[index - 1]?.text === ':')
    return hasTag(tokens[index - 2], 'statusLabel') && !hasAnyTag(token, ['success', 'past', 'pending']);
  if (!isUnknownCommonWord(token) || ADVERB.test(token.text)) return false;
  return hasTag(tokens[ADVERB.test(tokens[index - 1]?.text ?? '') ? index - 2 : index - 1], 'auxiliary');
}

/** Matches "was missed", تم تعليق and "Status: Queued". The verbs that move money are few and listed; others are not. */
function hasUnknownPredicate(analysis: AlertAnalysis): boolean {
  if (!analysis.allCues.has('auxiliary') && !analysis.allCues.has('statusLabel')) return false;
  const lastIndex = getLastRelevantIndex(analysis);
  // After "was debited", only what follows the amount can take the movement back.
  const firstIndex = analysis.cues.has('posted') ? (analysis.selection?.amount.lastIndex ?? 0) : 0;
  for (let index = firstIndex; index <= lastIndex; index++) {
    if (isUnknownPredicate(analysis.tokens, index) && isOutsideNamesAndRemarks(analysis, index)) return true;
  }
  return false;
}

/** Counts the fields that a record of a transaction has, and a sentence about one often lacks. */
function countRecordFields(analysis: AlertAnalysis): number {
  const isAmountAtLineEnd = analysis.tokens[(analysis.selection?.amount.lastIndex ?? 0) + 1]?.text === '\n';
  return [
    hasAccountDigits(analysis),
    hasToken(analysis, 'time'),
    isAmountAtLineEnd,
    analysis.allCues.has('reference'),
    analysis.cues.has('amount'),
    hasNameAt(analysis, 'at', 'nameLabel'),
  ].filter(Boolean).length;
}

/** Any unknown word can change the meaning of a text with no verb, so each needs a record field against it. */
function getUnknownWordLimit(analysis: AlertAnalysis): number {
  if (analysis.cues.has('completed'))
    return hasBalance(analysis) || hasAccountDigits(analysis)
      ? Infinity
      : MAX_UNKNOWN_WORD_COUNT + countRecordFields(analysis);
  if (isAmountField(analysis) || hasBalance(analysis)) return MAX_UNKNOWN_WORD_COUNT;
  return Math.min(MAX_UNKNOWN_WORD_COUNT, countRecordFields(analysis));
}

/** True when a known verb or the fields of a record show that the money has moved. */
export function hasMovementEvidence(analysis: AlertAnalysis): boolean {
  if (hasUnknownPredicate(analysis)) return false;
  const wordLimit = getUnknownWordLimit(analysis);
  return wordLimit === Infinity || countUnknownWords(analysis) <= wordLimit;
}

/** Returns how many unknown words past the limit still leave a reading that is worth the user's review. */
function getReviewMargin({ cues }: AlertAnalysis): number {
  if (hasAnyCue(cues, ['future', 'negation'])) return 0;
  return hasAnyCue(cues, ['from', 'to', 'amount']) ? 2 : 1;
}

/** True for prose that has an amount, but no sign of a record and no known verb: any reading would be a guess. */
export function isUnknownProse(analysis: AlertAnalysis): boolean {
  const { cues, selection } = analysis;
  if (cues.has('completed') || selection?.amount.sign || hasBalance(analysis) || hasAccountDigits(analysis))
    return false;
  if (hasUnknownPredicate(analysis)) return !hasNameAt(analysis, 'at');
  // A notification's body can open with the amount and go on in any words.
  if (hasToken(analysis, 'time') || selection?.amount.firstIndex === selection?.sentence.firstIndex) return false;
  return countUnknownWords(analysis) > getUnknownWordLimit(analysis) + getReviewMargin(analysis);
}
