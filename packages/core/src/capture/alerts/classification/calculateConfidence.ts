import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt, hasToken, isConversational } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import type { MoneyFields } from '../fields/readMoneyFields';
import { isFreeStandingNumber, USUAL_CODE_LENGTH } from './codeCandidates';
import type { DirectionReading } from './directionReading';
import type { SenderKind } from './identifySender';
import { hasMovementEvidence } from './movementEvidence';

interface Evidence {
  analysis: AlertAnalysis;
  money: MoneyFields;
  direction: DirectionReading;
  senderKind: SenderKind;
}

const OTHER_PURPOSE_CUES: readonly Cue[] = ['promotion', 'notice', 'reminder'];
const UNAMBIGUOUS_PERCENT = 87;
const PERCENT_PER_BANK_SIGNAL = 3;
const ONE_DOUBT_PERCENT = 70;
const PERCENT_PER_FURTHER_DOUBT = 15;
const MIN_PERCENT = 20;

/** Counts what a bank's text has and a friend's message lacks. */
function countBankSignals({ analysis, senderKind }: Evidence): number {
  const hasBankWording = hasAnyCue(analysis.allCues, [
    'amount',
    'account',
    'card',
    'reference',
    'transaction',
    'success',
    'purchase',
    'payment',
    'withdrawal',
    'refund',
    'credit',
  ]);
  return [
    senderKind === 'institution' || senderKind === 'app',
    hasAccountDigits(analysis),
    hasBalance(analysis),
    hasBankWording,
  ].filter(Boolean).length;
}

function isPossiblyPersonal({ analysis, senderKind }: Evidence): boolean {
  return senderKind === 'person' || (senderKind !== 'institution' && isConversational(analysis));
}

/** True when something in the text speaks against money having moved just now. */
function hasContraryWording({ cues, allCues, tokens, selection }: AlertAnalysis): boolean {
  const isPending = hasAnyCue(cues, ['request', 'acknowledged']) || (cues.has('planned') && !cues.has('posted'));
  // A pending card purchase already holds the money; a pending transfer may never happen.
  const isPendingTransfer =
    allCues.has('pending') && !cues.has('at') && hasAnyCue(cues, ['transfer', 'payment', 'deposit', 'withdrawal']);
  const hasFailure =
    hasAnyCue(allCues, ['declined', 'memoFailure']) || (cues.has('posted') ? cues : allCues).has('negated');
  const isQuestion = tokens[selection?.sentence.lastIndex ?? -1]?.text === '?';
  const isSummary = cues.has('spend') && cues.has('period');
  const isWithinAccount = cues.has('savingsPot') && hasAnyCue(cues, ['transfer', 'withdrawal', 'topup']);
  return (
    isPending ||
    isPendingTransfer ||
    (hasFailure && !allCues.has('returned')) ||
    isQuestion ||
    isSummary ||
    isWithinAccount
  );
}

/** A decline can use a receipt's template, so without a verb that posts the money, any sign of trouble counts. */
function hasPossibleFailure({ cues, allCues, tokens }: AlertAnalysis): boolean {
  if (hasAnyCue(cues, ['posted', 'fee', 'refund', 'reversal'])) return false;
  // منتهية means "ending in" before digits, and "expired" at the end of a sentence.
  if (tokens.some(({ text }, index) => text === 'منتهيه' && (tokens[index + 1]?.kind ?? 'break') === 'break'))
    return true;
  return hasAnyCue(cues.has('completed') ? cues : allCues, ['possibleFailure', 'negation']);
}

/** Beside account digits or a time, a stray number is usually a reference or a phone number. */
function hasPossibleCode(analysis: AlertAnalysis): boolean {
  if (hasToken(analysis, 'time')) return false;
  const isAnyLength = !hasAccountDigits(analysis);
  return analysis.tokens.some(
    ({ text }, index) => (isAnyLength || text.length === USUAL_CODE_LENGTH) && isFreeStandingNumber(analysis, index),
  );
}

/** The weaker the verb, or the more the wording fits an offer or a reminder, the more details a receipt needs. */
function lacksReceiptDetails(analysis: AlertAnalysis): boolean {
  const { cues, allCues, selection } = analysis;
  const hasOtherPurpose = hasAnyCue(cues, OTHER_PURPOSE_CUES);
  if (cues.has('completed')) {
    return hasOtherPurpose && !hasBalance(analysis) && !(hasAccountDigits(analysis) && hasToken(analysis, 'date'));
  }
  if (hasBalance(analysis)) return hasOtherPurpose && !hasToken(analysis, 'time');
  if (hasAnyCue(allCues, ['code', 'otp', 'codeInstruction']) || hasPossibleCode(analysis)) return true;
  if (hasAccountDigits(analysis)) return hasOtherPurpose;
  const hasDetail =
    selection?.amount.sign !== undefined ||
    hasToken(analysis, 'time') ||
    hasAnyCue(allCues, ['amount', 'reference']) ||
    hasNameAt(analysis, 'at', 'from', 'to', 'with');
  return !hasDetail || hasAnyCue(allCues, OTHER_PURPOSE_CUES);
}

/** Returns 0.85 or more only when nothing about the amount, the currency or the direction is in doubt. */
export function calculateConfidence(evidence: Evidence): number {
  const { analysis, money, direction } = evidence;
  const signalCount = countBankSignals(evidence);
  const doubtCount = [
    !money.amount.isCertain,
    money.hasCompetingAmount,
    !direction.isCertain || (direction.direction === 'debit' && analysis.allCues.has('possibleRefund')),
    signalCount === 0,
    isPossiblyPersonal(evidence),
    hasContraryWording(analysis) || hasPossibleFailure(analysis),
    !hasMovementEvidence(analysis),
    lacksReceiptDetails(analysis),
  ].filter(Boolean).length;
  if (doubtCount === 0) return (UNAMBIGUOUS_PERCENT + PERCENT_PER_BANK_SIGNAL * signalCount) / 100;
  return Math.max(MIN_PERCENT, ONE_DOUBT_PERCENT - PERCENT_PER_FURTHER_DOUBT * (doubtCount - 1)) / 100;
}
