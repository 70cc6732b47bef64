import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasNameAt } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';

/** True when the selected amount is a fee, or interest on a credit card. */
export function isBankCharge(analysis: AlertAnalysis): boolean {
  const { cues, selection } = analysis;
  if (selection?.amount.role === 'fee') return true;
  const hasOtherPurpose = hasAnyCue(cues, ['payment', 'withdrawal', 'transfer', 'promotion']);
  return cues.has('interest') && cues.has('creditCard') && !hasOtherPurpose && !hasNameAt(analysis, 'at', 'nameLabel');
}
