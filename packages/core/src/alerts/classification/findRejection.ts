import type { RejectionReason } from '../alert';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import {
  hasAccountDigits,
  hasBalance,
  hasLabelledAmount,
  hasNameAt,
  hasToken,
  isStatedFirst,
} from '../analysis/evidence';
import { hasAnyCue, isAdvertisement } from '../analysis/readSentences';
import type { Tag } from '../vocabulary/tags';
import type { SenderKind } from './identifySender';
import { isOneTimeCode } from './isOneTimeCode';
import { isPersonalMessage } from './isPersonalMessage';

const FAILURE_TAGS: readonly Tag[] = ['declined', 'cancelled', 'negation'];

function isDeclined(analysis: AlertAnalysis): boolean {
  const { cues, allCues } = analysis;
  // A failed payment whose money came back is a refund.
  if (
    allCues.has('returned') ||
    (hasAnyCue(cues, ['refund', 'reversal']) && !hasAnyCue(cues, ['declined', 'negated', 'cancelled']))
  )
    return false;
  // A cancelled card purchase returns money; a cancelled transfer or order moves none.
  if (cues.has('cancelled') && !hasAnyCue(allCues, ['credit', 'refund', 'reversal', 'card', 'purchase'])) return true;
  // A receipt can warn of failures in its closing remarks, or charge a fee for one.
  if (cues.has('posted')) return cues.has('declined') && !cues.has('fee');
  if (cues.has('past') && hasBalance(analysis)) return cues.has('declined');
  return allCues.has('declined') || (cues.has('negated') && !cues.has('past'));
}

/** In "was charged … for a declined cheque" and "Reversal of failed purchase", what failed is another transaction. */
function isFailureDisputed(analysis: AlertAnalysis): boolean {
  if (isStatedFirst(analysis, ['refund', 'reversal'], FAILURE_TAGS)) return true;
  return analysis.cues.has('posted') && isStatedFirst(analysis, ['debit', 'credit'], FAILURE_TAGS);
}

/** "You spent £400 last month" repeats what other alerts have reported. */
function isSpendingSummary(analysis: AlertAnalysis): boolean {
  const { cues, selection, amounts } = analysis;
  // In "£4.20 🛍 You've spent £31 today", the total only follows the purchase.
  if (amounts.length > 1 && selection?.amount.firstIndex === selection?.sentence.firstIndex) return false;
  return (
    cues.has('spend') &&
    hasAnyCue(cues, ['period', 'today']) &&
    !hasAnyCue(cues, ['at', 'with']) &&
    !hasAccountDigits(analysis)
  );
}

/** True for a refund or a reward that is promised but has not arrived. */
function isAwaitedCredit({ cues, allCues }: AlertAnalysis): boolean {
  if (cues.has('inTransit')) return !hasAnyCue(cues, ['send', 'transfer', 'payment']);
  return hasAnyCue(cues, ['refund', 'earning']) && cues.has('completed') && allCues.has('future');
}

/** The bank reports a deposited cheque again when it clears. */
function isUnclearedDeposit(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  if (!cues.has('uncleared') || !cues.has('deposit') || cues.has('debit')) return false;
  // After the balance, "subject to clearing" is a standard closing remark.
  return isStatedFirst(analysis, ['uncleared'], ['balance']);
}

/** A shop or a courier states the price of an order. Its payment has an alert of its own. */
function isOrderStatus(analysis: AlertAnalysis): boolean {
  const { cues, allCues } = analysis;
  const isAboutOrder =
    allCues.has('delivery') ||
    (cues.has('order') && cues.has('own') && !hasAnyCue(allCues, ['movement', 'card', 'account']));
  return (
    isAboutOrder && !hasAnyCue(allCues, ['posted', 'past']) && !hasAccountDigits(analysis) && !hasBalance(analysis)
  );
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
  if (relevantCues.has('reminder')) return 'reminder';
  if (relevantCues.has('promotion')) return hasIrregularFraction(analysis) ? 'unparseable' : 'promotion';
  if (isReceiptLike) return undefined;
  if (cues.has('notice')) return cues.has('movement') && hasNameAt(analysis, 'at') ? 'unparseable' : 'notice';
  return cues.has('bill') && cues.has('own') && !allCues.has('movement') ? 'reminder' : undefined;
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
  if (isSpendingSummary(analysis) || isUnclearedDeposit(analysis)) return 'notice';
  if (senderKind !== 'institution' && isOrderStatus(analysis)) return 'notice';
  if (isOfferAfterQuantity(analysis)) return 'promotion';
  if (hasAnyCue(cues, ['posted', 'past'])) return undefined;
  if (cues.has('acknowledged') || isAwaitedCredit(analysis)) return 'notice';
  if (cues.has('request')) return analysis.allCues.has('completed') ? 'unparseable' : 'request';
  return cues.has('completed') ? undefined : classifyWithoutCompletion(analysis);
}
