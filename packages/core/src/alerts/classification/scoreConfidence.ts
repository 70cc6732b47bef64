import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt, hasToken, isConversational } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import type { MoneyFields } from '../fields/readMoneyFields';
import type { DirectionReading } from './directionReading';
import type { SenderKind } from './identifySender';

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
  const hasFailure = allCues.has('declined') || (cues.has('posted') ? cues : allCues).has('negated');
  const isQuestion = tokens[selection?.sentence.lastIndex ?? -1]?.text === '?';
  const isSummary = cues.has('spend') && cues.has('period');
  const isWithinAccount = cues.has('savingsPot') && hasAnyCue(cues, ['transfer', 'withdrawal', 'topup']);
  return isPending || (hasFailure && !allCues.has('returned')) || isQuestion || isSummary || isWithinAccount;
}

/** The weaker the verb, or the more the wording fits an offer or a reminder, the more details a receipt needs. */
function lacksReceiptDetails(analysis: AlertAnalysis): boolean {
  const { cues, allCues, selection } = analysis;
  const hasOtherPurpose = hasAnyCue(cues, OTHER_PURPOSE_CUES);
  if (cues.has('completed')) {
    return hasOtherPurpose && !hasBalance(analysis) && !(hasAccountDigits(analysis) && hasToken(analysis, 'date'));
  }
  if (hasBalance(analysis)) return hasOtherPurpose && !hasToken(analysis, 'time');
  if (hasAnyCue(allCues, ['code', 'otp', 'codeInstruction'])) return true;
  if (hasAccountDigits(analysis)) return hasOtherPurpose;
  const hasDetail =
    selection?.amount.sign !== undefined ||
    hasToken(analysis, 'time') ||
    hasAnyCue(allCues, ['amount', 'reference']) ||
    hasNameAt(analysis, 'at', 'from', 'to', 'with');
  return !hasDetail || hasAnyCue(allCues, OTHER_PURPOSE_CUES);
}

/** Returns 0.85 or more only when nothing about the amount, the currency or the direction is in doubt. */
export function scoreConfidence(evidence: Evidence): number {
  const { analysis, money, direction } = evidence;
  const signalCount = countBankSignals(evidence);
  const doubtCount = [
    !money.amount.isCertain,
    money.hasCompetingAmount,
    !direction.isCertain,
    signalCount === 0,
    isPossiblyPersonal(evidence),
    hasContraryWording(analysis),
    lacksReceiptDetails(analysis),
  ].filter(Boolean).length;
  if (doubtCount === 0) return (UNAMBIGUOUS_PERCENT + PERCENT_PER_BANK_SIGNAL * signalCount) / 100;
  return Math.max(MIN_PERCENT, ONE_DOUBT_PERCENT - PERCENT_PER_FURTHER_DOUBT * (doubtCount - 1)) / 100;
}
