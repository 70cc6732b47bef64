import type { RejectionReason } from './alert';
import { hasAccountDigits, hasBalance, hasNameAt, type AlertAnalysis } from './analyzeAlert';
import { isOneTimeCode } from './isOneTimeCode';
import { hasAnyCue } from './readSentences';

function isDeclined({ cues, allCues }: AlertAnalysis): boolean {
  const hasFailed = allCues.has('declined') || allCues.has('negated') || cues.has('cancelled');
  // A failed payment whose money came back is a refund.
  const isReturned =
    hasAnyCue(allCues, ['refund', 'reversal']) &&
    (allCues.has('completed') || !hasAnyCue(allCues, ['declined', 'negated']));
  const isCancelledAndCredited = cues.has('cancelled') && allCues.has('credit') && !allCues.has('transfer');
  return hasFailed && !isReturned && !isCancelledAndCredited;
}

/** Classifies a text that has no amount that could be a transaction's. */
function classifyWithoutAmount(analysis: AlertAnalysis): RejectionReason {
  const { allCues, amounts, tokens } = analysis;
  if (allCues.has('request')) return 'request';
  const isAnnouncement = hasAnyCue(allCues, ['notice', 'acknowledged', 'chat', 'unit']);
  const isFinancial =
    amounts.length > 0 ||
    hasAnyCue(allCues, ['account', 'card', 'amount', 'transaction', 'payment', 'salary', 'refund', 'transfer']);
  if (allCues.has('completed') && isFinancial && !isAnnouncement) return 'unparseable';
  if (hasAnyCue(allCues, ['reminder', 'planned'])) return 'reminder';
  if (allCues.has('promotion')) return 'promotion';
  if (
    allCues.has('movement') &&
    !isAnnouncement &&
    hasAccountDigits(analysis) &&
    tokens.some(({ kind }) => kind === 'number')
  )
    return 'unparseable';
  return allCues.has('balance') && amounts.length > 0 ? 'balance' : 'notice';
}

function hasCounterpartyBesideAmount({ names, selection }: AlertAnalysis): boolean {
  const lastIndex = selection?.sentence.lastIndex ?? -1;
  return names.some(({ position, firstIndex }) => firstIndex <= lastIndex && ['at', 'from', 'to'].includes(position));
}

/** Classifies a text that has an amount but no verb that reports a finished movement. */
function classifyWithoutCompletion(analysis: AlertAnalysis): RejectionReason | undefined {
  const { cues, allCues } = analysis;
  if (allCues.has('request')) return 'request';
  if (cues.has('planned')) return allCues.has('promotion') ? 'promotion' : 'reminder';
  // A receipt in the form of a list has no verb, and can end with a due date or an advertisement.
  const hasReceiptFields =
    hasAccountDigits(analysis) && (hasBalance(analysis) || hasNameAt(analysis, 'at', 'nameLabel'));
  if (hasReceiptFields && cues.has('movement') && !cues.has('promotion')) return undefined;
  const isReceiptLike = (cues.has('movement') && hasAccountDigits(analysis)) || hasBalance(analysis);
  const relevantCues = isReceiptLike ? cues : allCues;
  if (relevantCues.has('reminder')) return 'reminder';
  if (cues.has('promotion')) return 'promotion';
  if (cues.has('notice')) return 'notice';
  return relevantCues.has('promotion') && !hasCounterpartyBesideAmount(analysis) ? 'promotion' : undefined;
}

/** Returns why the text is not a transaction, or undefined when it may be one. */
export function findRejection(analysis: AlertAnalysis): RejectionReason | undefined {
  const { cues, allCues, selection } = analysis;
  if (isOneTimeCode(analysis)) return 'otp';
  if (isDeclined(analysis)) return 'declined';
  if (!selection) return classifyWithoutAmount(analysis);
  const hasPostedVerb = cues.has('completed') && hasAnyCue(cues, ['debit', 'credit']);
  if (cues.has('acknowledged') && !hasPostedVerb) return 'notice';
  if (cues.has('request') && !hasPostedVerb) return 'request';
  if (!cues.has('completed')) return classifyWithoutCompletion(analysis);
  const isAwaitedCredit = hasAnyCue(cues, ['refund', 'earning']) && allCues.has('future') && !cues.has('past');
  return isAwaitedCredit && !hasPostedVerb ? 'notice' : undefined;
}
