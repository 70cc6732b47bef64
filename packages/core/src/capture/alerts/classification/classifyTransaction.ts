import type { ParsedAlert } from '@safi/core/records';
import type { InstitutionKind } from '@safi/core/reference';

import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasAccount, hasNameAt, hasOwnAccount, isToOwnBank } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { hasTag } from '../tokens/token';
import { isBankCharge } from './isBankCharge';
import { isCardRepayment } from './isCardRepayment';
import { isCashDeposit } from './isCashDeposit';
import { isRefund } from './isRefund';

type Classification = Pick<
  ParsedAlert,
  'type' | 'categoryId' | 'isRefund' | 'isCardRepayment' | 'isCashDeposit' | 'isBareDebit'
>;

const CARD_REPAYMENT: Classification = { type: 'transfer', isCardRepayment: true };

/** A wallet's or a card's alert often ends with advice about ATMs, so only the receipt's own sentences count. */
function markCashSource(analysis: AlertAnalysis, classification: Classification): Classification {
  const isFromCash = analysis.cues.has('atm') && !hasAccount(analysis, 'from') && isCashDeposit(analysis);
  return isFromCash ? { ...classification, isCashDeposit: true } : classification;
}

function classifyCredit(analysis: AlertAnalysis): Classification {
  const { cues } = analysis;
  if (isCardRepayment(analysis)) return markCashSource(analysis, CARD_REPAYMENT);
  // The reversal of an ATM withdrawal takes the cash back.
  if (isRefund(analysis) && cues.has('atm') && !cues.has('fee') && cues.has('withdrawal'))
    return { type: 'income', isRefund: true, isCashDeposit: true };
  if (isRefund(analysis)) return { type: 'income', isRefund: true };
  if (cues.has('salary')) return { type: 'income', categoryId: 'salary' };
  if (cues.has('earning')) return { type: 'income' };
  if (hasAnyCue(cues, ['topup', 'airtime'])) return markCashSource(analysis, { type: 'topup' });
  if (cues.has('transfer')) return { type: 'transfer' };
  if (cues.has('deposit') && cues.has('wallet')) return markCashSource(analysis, { type: 'topup' });
  if (isCashDeposit(analysis)) return { type: 'income', isCashDeposit: true };
  // The user's own payment is never income.
  if (cues.has('receivedFromUser') && cues.has('payment') && !hasNameAt(analysis, 'from')) return CARD_REPAYMENT;
  const hasPayer = hasNameAt(analysis, 'from', 'by', 'subject', 'object');
  if (cues.has('wallet') && cues.has('credit') && !hasPayer && !cues.has('receive')) return { type: 'topup' };
  // Only a merchant credits a card.
  if (cues.has('card') && !cues.has('receive') && (hasPayer || hasNameAt(analysis, 'at')))
    return { type: 'income', isRefund: true };
  const isFromPerson = hasPayer && hasAnyCue(cues, ['completed', 'deposit', 'payment', 'account']);
  return cues.has('receive') || isFromPerson || !cues.has('movement') ? { type: 'transfer' } : { type: 'income' };
}

/** Matches شحن محفظة, but not airtime that is paid from a wallet. */
function isWalletLoad({ cues, tokens }: AlertAnalysis): boolean {
  return (
    cues.has('topup') && tokens.some((token, index) => hasTag(token, 'topup') && hasTag(tokens[index + 1], 'wallet'))
  );
}

/** A payment app writes "You paid Sam" and "Sam received your $5" of a person, and "at" or "to" of a merchant. */
function isPaymentToPerson(analysis: AlertAnalysis): boolean {
  const { cues } = analysis;
  if (hasAnyCue(cues, ['card', 'order'])) return false;
  return hasNameAt(analysis, cues.has('receivedFromUser') ? 'subject' : 'object');
}

function classifyDebit(analysis: AlertAnalysis, institutionKind: InstitutionKind | undefined): Classification {
  const { cues, allCues } = analysis;
  if (isCardRepayment(analysis)) return CARD_REPAYMENT;
  if (isBankCharge(analysis)) return { type: 'expense', categoryId: 'fees' };
  if (isToOwnBank(analysis) && !cues.has('purchase') && !hasNameAt(analysis, 'at')) return { type: 'transfer' };
  if (institutionKind === 'paymentApp' && isPaymentToPerson(analysis)) return { type: 'transfer' };
  if (cues.has('atm') && !cues.has('transfer')) return { type: 'atm' };
  // A payment app calls a payout to the user's bank a withdrawal.
  if (cues.has('byUser') && hasOwnAccount(analysis, 'to')) return { type: 'transfer' };
  // Some banks call a card purchase a withdrawal.
  if (cues.has('withdrawal') && !cues.has('purchase') && !cues.has('transfer')) {
    const hasMerchant = hasNameAt(analysis, 'at', 'nameLabel', 'to', 'from', 'in');
    const isThroughAgent = cues.has('wallet') && cues.has('via');
    return { type: hasMerchant && !isThroughAgent && !hasAnyCue(allCues, ['atm', 'branch']) ? 'expense' : 'atm' };
  }
  if (isWalletLoad(analysis)) return { type: 'topup' };
  if (hasAnyCue(cues, ['airtime', 'bill'])) return { type: 'expense', categoryId: 'bills' };
  if (cues.has('purchase') || hasNameAt(analysis, 'at')) return { type: 'expense' };
  if (cues.has('transfer')) return { type: 'transfer' };
  const hasPurpose =
    hasAnyCue(cues, ['card', 'payment', 'topup', 'fee']) ||
    hasNameAt(analysis, 'nameLabel', 'from', 'to', 'with', 'for', 'in', 'business');
  if (hasPurpose || !cues.has('debit') || !allCues.has('account')) return { type: 'expense' };
  // A later field can state the purpose: "Narration: ONLINE TRANSFER".
  return hasNameAt(analysis, 'field') && allCues.has('transfer')
    ? { type: 'transfer' }
    : { type: 'expense', isBareDebit: true };
}

export function classifyTransaction(
  analysis: AlertAnalysis,
  direction: ParsedAlert['direction'],
  institutionKind?: InstitutionKind,
): Classification {
  return direction === 'credit' ? classifyCredit(analysis) : classifyDebit(analysis, institutionKind);
}
