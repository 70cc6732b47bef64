import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAnyCue } from '../analysis/readSentences';

/** True for a refund, a reversal, a cancelled purchase, and a failed payment whose money came back. */
export function isRefund({ cues, allCues }: AlertAnalysis): boolean {
  if (hasAnyCue(cues, ['refund', 'reversal', 'cancelled'])) return true;
  return allCues.has('returned') && hasAnyCue(allCues, ['refund', 'reversal', 'declined', 'negated', 'cancelled']);
}
