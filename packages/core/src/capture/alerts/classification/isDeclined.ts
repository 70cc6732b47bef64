import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasBalance, isStatedFirst } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { FAILURE_TAGS } from '../vocabulary/tags';

export function isDeclined(analysis: AlertAnalysis): boolean {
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
export function isFailureDisputed(analysis: AlertAnalysis): boolean {
  const { cues, selection } = analysis;
  if (isStatedFirst(analysis, ['refund', 'reversal'], FAILURE_TAGS)) return true;
  if (selection?.amount.role === 'fee' && hasBalance(analysis)) return true;
  // The sentence of the amount reports a success, and only a later one a failure.
  if (cues.has('completed') && !hasAnyCue(cues, FAILURE_TAGS)) return true;
  return cues.has('posted') && isStatedFirst(analysis, ['debit', 'credit', 'receive', 'sentToUser'], FAILURE_TAGS);
}
