import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccountDigits, hasBalance, hasNameAt } from '../analysis/evidence';
import { hasAnyCue, type Cue } from '../analysis/readSentences';
import { hasTag } from '../tokens/token';
import type { SenderKind } from './identifySender';

const BUSINESS_SENDER_KINDS: readonly SenderKind[] = ['institution', 'app', 'unknown'];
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

/** True when the writer narrates or asks. A bank quotes a payer's informal note only after the amount. */
function isWrittenAsChat({ tokens, selection }: AlertAnalysis): boolean {
  if (!selection) return false;
  const hasChatOpening = tokens.slice(0, selection.amount.firstIndex).some((token) => hasTag(token, 'chat'));
  return hasChatOpening || tokens[selection.sentence.lastIndex]?.text === '?';
}

function countChatWords({ tokens }: AlertAnalysis): number {
  return tokens.filter((token) => hasTag(token, 'chat')).length;
}

/** True for a text that may come from a person, and that mentions money but does not read like a bank's. */
export function isPersonalMessage(analysis: AlertAnalysis, senderKind: SenderKind): boolean {
  const { cues, allCues, selection, tokens } = analysis;
  if (BUSINESS_SENDER_KINDS.includes(senderKind)) return false;
  // With account digits, one informal word is too little to discard a text on.
  if (hasAccountDigits(analysis))
    return senderKind === 'person' && isWrittenAsChat(analysis) && countChatWords(analysis) > 1;
  if (senderKind !== 'missing' && isWrittenAsChat(analysis)) return true;
  if (hasBalance(analysis)) return false;

  const hasPersonalSender = senderKind === 'person' || senderKind === 'contactName';
  if (hasAnyCue(cues, RECEIPT_CUES)) return hasPersonalSender && allCues.has('chat');
  if (!selection) return allCues.has('chat');

  const isFormatted = hasFormattedAmount(analysis);
  const hasCounterparty = hasNameAt(analysis, 'at', 'from', 'to', 'subject', 'object');
  const hasBankWording = hasAnyCue(allCues, BANKING_CUES) || (cues.has('movement') && hasCounterparty);
  const isInformal = allCues.has('chat') || tokens[0]?.letterCase === 'lower' || tokens.at(-1)?.text === '?';
  if (hasPersonalSender) return isInformal || !isFormatted || !hasBankWording;
  // A payment alert can quote the payer's informal note.
  return isInformal ? !isFormatted || !hasBankWording : !isFormatted && !hasBankWording;
}
