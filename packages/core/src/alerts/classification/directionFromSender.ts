import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasAccountDigits, hasNameAt, hasOwnAccount } from '../analysis/evidence';
import { DEBIT, LIKELY_DEBIT, type DirectionReading } from './directionReading';
import type { SenderIdentity } from './identifySender';

/** "You transferred $5 to your account" is a credit when a bank writes it, and a payout when a payment app does. */
export function readPayout(analysis: AlertAnalysis, { institutionKind }: SenderIdentity): DirectionReading | undefined {
  const { cues } = analysis;
  if (institutionKind === 'bank' || !cues.has('byUser') || !hasOwnAccount(analysis, 'to')) return undefined;
  if (cues.has('wallet') || hasAccount(analysis, 'from') || hasNameAt(analysis, 'from')) return undefined;
  return institutionKind && hasAccountDigits(analysis) ? DEBIT : LIKELY_DEBIT;
}
