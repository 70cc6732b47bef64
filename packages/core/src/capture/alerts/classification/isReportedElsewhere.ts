import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, isStatedFirst } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import type { SenderKind } from './identifySender';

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

/** The bank reports a deposited cheque again when it clears. */
function isUnclearedDeposit(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  if (!cues.has('uncleared') || !cues.has('deposit') || hasAnyCue(cues, ['debit', 'cash'])) return false;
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

/** True when the money that the text mentions has an alert of its own. */
export function isReportedElsewhere(analysis: AlertAnalysis, senderKind: SenderKind): boolean {
  return (
    isSpendingSummary(analysis) ||
    isUnclearedDeposit(analysis) ||
    (senderKind !== 'institution' && isOrderStatus(analysis))
  );
}
