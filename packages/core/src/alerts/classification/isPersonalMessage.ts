import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import type { SenderKind } from './identifySender';

const RECEIPT_CUES: readonly Cue[] = ['success', 'amount', 'reference', 'transaction'];
const BANKING_CUES: readonly Cue[] = [
  'account',
  'card',
  'own',
  'credit',
  'purchase',
  'payment',
  'withdrawal',
  'deposit',
  'refund',
  'topup',
  'earning',
  'fee',
  'promotion',
  'reminder',
];

/** A program writes "12.50", "1,200" or "EGP 50" where a person writes "$12" or "50 جنيه". */
function hasFormattedAmount({ amounts, tokens }: AlertAnalysis): boolean {
  return amounts.some(
    ({ digits, firstIndex, lastIndex }) =>
      /[.,]/.test(digits) || tokens[firstIndex]?.letterCase === 'upper' || tokens[lastIndex]?.letterCase === 'upper',
  );
}

/** True for a text from a person, or from no sender, that mentions money but does not read like a bank's. */
export function isPersonalMessage(analysis: AlertAnalysis, senderKind: SenderKind): boolean {
  const { cues, allCues, selection, tokens } = analysis;
  if (senderKind !== 'person' && senderKind !== 'missing') return false;
  if (hasAccountDigits(analysis) || hasBalance(analysis) || hasAnyCue(cues, RECEIPT_CUES)) return false;
  if (!selection) return allCues.has('chat');

  const isFormatted = hasFormattedAmount(analysis);
  const hasCounterparty = hasNameAt(analysis, 'at', 'from', 'to', 'subject', 'object');
  const hasBankWording = hasAnyCue(allCues, BANKING_CUES) || (cues.has('movement') && hasCounterparty);
  const isInformal = allCues.has('chat') || tokens[0]?.letterCase === 'lower' || tokens.at(-1)?.text === '?';
  if (senderKind === 'person') return isInformal || !isFormatted || !hasBankWording;
  // A payment alert can quote the payer's informal note.
  return isInformal ? !isFormatted || !hasBankWording : !isFormatted && !hasBankWording;
}
