import type { RejectionReason } from '../alert';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasAccountDigits, hasBalance, hasLabelledAmount, hasNameAt, hasToken } from '../analysis/evidence';
import { hasAnyCue, isAdvertisement } from '../analysis/readSentences';
import type { SenderKind } from './identifySender';
import { isDeclined, isFailureDisputed } from './isDeclined';
import { isOneTimeCode } from './isOneTimeCode';
import { isPersonalMessage } from './isPersonalMessage';
import { isReportedElsewhere } from './isReportedElsewhere';
import { isUnknownProse } from './movementEvidence';

/** True for a refund or a reward that is promised but has not arrived. */
function isAwaitedCredit({ cues, allCues }: AlertAnalysis): boolean {
  if (cues.has('inTransit')) return !hasAnyCue(cues, ['send', 'transfer', 'payment']);
  return hasAnyCue(cues, ['refund', 'earning']) && cues.has('completed') && allCues.has('future');
}

/** In "500 MB was added. Get double for $5", the verb reports a quantity, and the only amount is advertised. */
function isOfferAfterQuantity(analysis: AlertAnalysis): boolean {
  const { cues, selection } = analysis;
  if (!selection || !cues.has('unit') || selection.sentence.cues.has('unit')) return false;
  return isAdvertisement(selection.sentence) && !hasAccountDigits(analysis) && !hasBalance(analysis);
}

/** Classifies a text that has no amount that could be a transaction's. */
function classifyWithoutAmount(analysis: AlertAnalysis): RejectionReason {
  const { allCues, amounts } = analysis;
  if (allCues.has('request')) return 'request';
  const isAnnouncement = hasAnyCue(allCues, ['notice', 'acknowledged', 'chat', 'unit']);
  const isFinancial =
    amounts.length > 0 ||
    hasAnyCue(allCues, ['account', 'card', 'amount', 'transaction', 'payment', 'salary', 'refund', 'transfer']);
  if (allCues.has('completed') && isFinancial && !isAnnouncement) return 'unparseable';
  if (hasAnyCue(allCues, ['reminder', 'planned'])) return 'reminder';
  if (allCues.has('promotion')) return 'promotion';
  const hasOtherAmount = amounts.length > 0 && !allCues.has('balance');
  const hasPossibleMovement = allCues.has('movement') || hasNameAt(analysis, 'at');
  if (hasPossibleMovement && !isAnnouncement && (hasAccountDigits(analysis) || hasOtherAmount)) return 'unparseable';
  // An amount beside a balance can belong to a verb that the vocabulary lacks.
  if (amounts.length > 1 && !isAnnouncement && hasLabelledAmount(analysis)) return 'unparseable';
  return allCues.has('balance') && amounts.length > 0 ? 'balance' : 'notice';
}

function hasCounterpartyBesideAmount({ names, selection }: AlertAnalysis): boolean {
  const lastIndex = selection?.sentence.lastIndex ?? -1;
  return names.some(({ position, firstIndex }) => firstIndex <= lastIndex && ['at', 'from', 'to'].includes(position));
}

/** A receipt in the form of a list has no verb, and can run on into a due date or an advertisement. */
function isListReceipt(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  if (!cues.has('movement') || !hasAccountDigits(analysis)) return false;
  if (hasToken(analysis, 'time')) return true;
  return (
    !cues.has('due') && (hasBalance(analysis) || (hasNameAt(analysis, 'at', 'nameLabel') && !cues.has('promotion')))
  );
}

/** An advertised price is round or ends in 95 or 99, so "$54.20, 2% back" may be a purchase and its reward. */
function hasIrregularFraction({ selection }: AlertAnalysis): boolean {
  return /\.(?!00|95|99)\d\d$/.test(selection?.amount.digits ?? '');
}

/** Classifies a text that has an amount but no verb that reports a finished movement. */
function classifyWithoutCompletion(analysis: AlertAnalysis): RejectionReason | undefined {
  const { cues, allCues } = analysis;
  if (allCues.has('request') && !hasBalance(analysis)) return isListReceipt(analysis) ? 'unparseable' : 'request';
  if (cues.has('planned')) return allCues.has('promotion') ? 'promotion' : 'reminder';
  if (isListReceipt(analysis)) return undefined;
  const isReceiptLike =
    hasBalance(analysis) || (cues.has('movement') && (hasAccountDigits(analysis) || hasToken(analysis, 'time')));
  const relevantCues = isReceiptLike || hasCounterpartyBesideAmount(analysis) ? cues : allCues;
  // With account digits, one stray word is too little to discard a text on.
  const isDisputed = isReceiptLike && hasAccountDigits(analysis) && cues.has('movement') && !cues.has('due');
  if (isDisputed && hasAnyCue(cues, ['reminder', 'promotion'])) return 'unparseable';
  // An advertisement in another sentence says nothing about a labelled amount.
  const isLabelledMovement = cues.has('movement') && cues.has('amount') && !hasAnyCue(cues, ['promotion', 'notice']);
  if (isLabelledMovement && !relevantCues.has('reminder')) return undefined;
  if (relevantCues.has('reminder')) return cues.has('refund') ? 'unparseable' : 'reminder';
  if (relevantCues.has('promotion')) return hasIrregularFraction(analysis) ? 'unparseable' : 'promotion';
  if (isReceiptLike) return undefined;
  if (cues.has('notice')) return cues.has('movement') && hasNameAt(analysis, 'at') ? 'unparseable' : 'notice';
  const isUnpaidBill = cues.has('bill') && cues.has('own') && !allCues.has('movement') && !hasAccount(analysis, 'from');
  return isUnpaidBill ? 'reminder' : undefined;
}

/** A text that reads as a notice is kept for the user when it also has the marks of a receipt. */
function classifyNotice(analysis: AlertAnalysis): RejectionReason {
  const { cues } = analysis;
  if (!cues.has('movement') || hasAnyCue(cues, ['period', 'uncleared', 'planned'])) return 'notice';
  const isCardPurchase = hasAccountDigits(analysis) && hasNameAt(analysis, 'at') && !cues.has('bill');
  const isCompletedPayment =
    cues.has('completed') && !cues.has('acknowledged') && hasNameAt(analysis, 'to', 'in', 'on', 'business');
  return hasBalance(analysis) || isCardPurchase || isCompletedPayment ? 'unparseable' : 'notice';
}

/** Returns why the text is not a transaction, or undefined when it may be one. */
export function findRejection(analysis: AlertAnalysis, senderKind: SenderKind): RejectionReason | undefined {
  const { cues, selection } = analysis;
  if (isOneTimeCode(analysis)) return 'otp';
  const isPersonal = isPersonalMessage(analysis, senderKind);
  if (isDeclined(analysis)) return isFailureDisputed(analysis) && !isPersonal ? 'unparseable' : 'declined';
  if (isPersonal) return analysis.allCues.has('request') && !cues.has('completed') ? 'request' : 'notice';
  // A changed total may repeat a purchase that is already in the ledger, so the user decides.
  if (analysis.allCues.has('adjusted') && analysis.amounts.length > 0) return 'unparseable';
  if (!selection) return classifyWithoutAmount(analysis);
  if (isReportedElsewhere(analysis, senderKind)) return classifyNotice(analysis);
  if (isOfferAfterQuantity(analysis)) return 'promotion';
  if (hasAnyCue(cues, ['posted', 'past'])) return undefined;
  if (cues.has('acknowledged') || isAwaitedCredit(analysis)) return classifyNotice(analysis);
  if (cues.has('request')) return analysis.allCues.has('completed') ? 'unparseable' : 'request';
  if (cues.has('completed')) return undefined;
  return classifyWithoutCompletion(analysis) ?? (isUnknownProse(analysis) ? 'unparseable' : undefined);
}
