import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasAccountDigits, hasNameAt, hasOwnAccount, isToOwnBank } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { DEBIT, LIKELY_CREDIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import type { SenderIdentity } from './identifySender';
import { isRefund } from './isRefund';

/** "You transferred $5 to your account" is a credit when a bank writes it, and a payout when a payment app does. */
function readUserTransfer(analysis: AlertAnalysis, { institutionKind }: SenderIdentity): DirectionReading | undefined {
  const { cues } = analysis;
  if (institutionKind === 'bank' || !cues.has('byUser') || !hasOwnAccount(analysis, 'to')) return undefined;
  if (cues.has('wallet') || hasAccount(analysis, 'from') || hasNameAt(analysis, 'from')) return undefined;
  return institutionKind && hasAccountDigits(analysis) ? DEBIT : LIKELY_DEBIT;
}

/** A sender that writes "to your bank account" does not hold that account, so the money leaves the sender. */
function readPayoutToBank(analysis: AlertAnalysis, { institutionKind }: SenderIdentity): DirectionReading | undefined {
  const { cues, allCues } = analysis;
  if (!isToOwnBank(analysis) || isRefund(analysis) || cues.has('salary')) return undefined;
  if (hasNameAt(analysis, 'from', 'subject', 'by') || hasAnyCue(cues, ['receive', 'sentToUser'])) return undefined;
  const isSent = hasAnyCue(cues, ['transfer', 'withdrawal']);
  if (institutionKind === 'wallet') return isSent ? DEBIT : LIKELY_DEBIT;
  // The directory lists some wallets under their bank.
  if (institutionKind === 'bank') return cues.has('credit') || hasAccountDigits(analysis) ? undefined : LIKELY_CREDIT;
  // Some payment apps hold no money, and report on the bank account itself.
  if (institutionKind && hasAnyCue(cues, ['byUser', 'withdrawal'])) return DEBIT;
  return isSent || allCues.has('wallet') ? LIKELY_DEBIT : undefined;
}

/** A lender holds no money for the user, so what it receives, the user paid. */
function readLenderReceipt(analysis: AlertAnalysis, { institutionKind }: SenderIdentity): DirectionReading | undefined {
  const { cues } = analysis;
  const isPayment = institutionKind === 'bnpl' && cues.has('receive') && !cues.has('earning') && !isRefund(analysis);
  return isPayment ? LIKELY_DEBIT : undefined;
}

/** Reads the wordings whose direction depends on the kind of sender. */
export function readSenderDirection(analysis: AlertAnalysis, sender: SenderIdentity): DirectionReading | undefined {
  return (
    readPayoutToBank(analysis, sender) ?? readUserTransfer(analysis, sender) ?? readLenderReceipt(analysis, sender)
  );
}
