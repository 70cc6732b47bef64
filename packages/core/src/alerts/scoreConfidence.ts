import type { AlertAnalysis } from './analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt, hasToken, isConversational } from './evidence';
import type { DirectionReading } from './findDirection';
import type { MoneyFields } from './readMoneyFields';
import { hasAnyCue, type Cue } from './readSentences';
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

/** True when the wording also fits a text that moves no money. */
function isPossiblyNotPosted({ analysis }: Evidence): boolean {
  const { cues, allCues } = analysis;
  if (hasAnyCue(cues, ['request', 'acknowledged']) || (cues.has('planned') && !cues.has('posted'))) return true;
  const hasFailure = allCues.has('declined') || (cues.has('posted') ? cues : allCues).has('negated');
  if (hasFailure && !allCues.has('returned')) return true;
  if (cues.has('spend') && cues.has('period')) return true;
  const hasAccountDetails = hasAccountDigits(analysis) || hasBalance(analysis);
  const hasOtherPurpose = hasAnyCue(cues, OTHER_PURPOSE_CUES);
  if (cues.has('completed'))
    return hasOtherPurpose && !(hasBalance(analysis) || (hasAccountDetails && hasToken(analysis, 'date')));
  if (hasAnyCue(allCues, ['code', 'otp', 'codeInstruction']) && !hasBalance(analysis)) return true;
  if (hasAccountDetails) return hasOtherPurpose && !(hasBalance(analysis) && hasToken(analysis, 'time'));
  const hasReceiptField =
    analysis.selection?.amount.sign !== undefined ||
    hasToken(analysis, 'time') ||
    hasAnyCue(allCues, ['amount', 'reference']) ||
    hasNameAt(analysis, 'at', 'from', 'to', 'with');
  return !hasReceiptField || hasAnyCue(allCues, OTHER_PURPOSE_CUES);
}

/** Returns 0.85 or more only when nothing about the amount, the currency or the direction is in doubt. */
export function scoreConfidence(evidence: Evidence): number {
  const { money, direction } = evidence;
  const signalCount = countBankSignals(evidence);
  const doubtCount = [
    !money.amount.isCertain,
    money.hasCompetingAmount,
    !direction.isCertain,
    signalCount === 0,
    isPossiblyPersonal(evidence),
    isPossiblyNotPosted(evidence),
  ].filter(Boolean).length;
  if (doubtCount === 0) return (UNAMBIGUOUS_PERCENT + PERCENT_PER_BANK_SIGNAL * signalCount) / 100;
  return Math.max(MIN_PERCENT, ONE_DOUBT_PERCENT - PERCENT_PER_FURTHER_DOUBT * (doubtCount - 1)) / 100;
}
