import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasNameAt, hasOwnAccount } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { hasTag } from '../tokens/token';
import { isBankCharge } from './isBankCharge';
import { isRefund } from './isRefund';

function hasCard({ accounts }: AlertAnalysis, side: 'from' | 'to'): boolean {
  return accounts.some((account) => account.isCard && account.side === side);
}

/** Money that reaches a credit card from no merchant or person repays it. */
function isCreditToCard(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  const isUnspecifiedCard = hasCard(analysis, 'to') && !hasAnyCue(cues, ['debitCard', 'transfer', 'topup', 'deposit']);
  return cues.has('credit') && (cues.has('creditCard') || isUnspecifiedCard);
}

/** A card issuer calls the card an account: "Your payment posted to your account". */
function isOwnPaymentToAccount(analysis: AlertAnalysis): boolean {
  const { tokens, cues } = analysis;
  if (!hasOwnAccount(analysis, 'to') || cues.has('posted')) return false;
  return tokens.some((token, index) => hasTag(token, 'own') && hasTag(tokens[index + 1], 'payment'));
}

function isPaymentToCard(analysis: AlertAnalysis): boolean {
  const { cues, allCues, tokens } = analysis;
  if (!cues.has('payment') || hasCard(analysis, 'from')) return false;
  if (hasCard(analysis, 'to') || isOwnPaymentToAccount(analysis)) return true;
  if (hasAnyCue(cues, ['receivedFromUser', 'receive'])) return hasAnyCue(allCues, ['card', 'limit']);
  if (hasTag(tokens[0], 'creditCard')) return true;
  // A payment has one source, so a credit card beside a paying account is the destination.
  if (cues.has('creditCard') && hasAccount(analysis, 'from') && !hasAnyCue(cues, ['via', 'with'])) return true;
  if (cues.has('settlement')) return hasTag(tokens[0], 'card') || (cues.has('creditCard') && !cues.has('via'));
  return cues.has('own') && allCues.has('limit') && !cues.has('card');
}

/** Matches a direct debit "for your credit card", or one from an account to the card. */
function isCardBill(analysis: AlertAnalysis): boolean {
  const { cues, tokens } = analysis;
  if (!cues.has('creditCard') || hasCard(analysis, 'from')) return false;
  if (hasAccount(analysis, 'from') && hasCard(analysis, 'to')) return true;
  return (
    cues.has('payment') &&
    tokens.some(
      (token, index) =>
        hasTag(token, 'for') && hasTag(tokens[index + 1], 'own') && hasTag(tokens[index + 2], 'creditCard'),
    )
  );
}

export function isCardRepayment(analysis: AlertAnalysis): boolean {
  const { cues, allCues } = analysis;
  if (isRefund(analysis) || isBankCharge(analysis) || hasAnyCue(cues, ['earning', 'salary', 'purchase'])) return false;
  if (cues.has('creditCard') && cues.has('deposit') && hasCard(analysis, 'to')) return true;
  if (hasNameAt(analysis, 'at', 'nameLabel', 'from', 'to', 'subject', 'afterAmount')) return false;
  if (cues.has('bill')) return isCardBill(analysis);
  return allCues.has('cardRepayment') || isCreditToCard(analysis) || isPaymentToCard(analysis);
}
