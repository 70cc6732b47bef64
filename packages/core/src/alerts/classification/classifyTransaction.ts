import type { ParsedAlert } from '../../records';
import type { AlertAnalysis } from '../analysis/analyzeAlert';
import { hasNameAt } from '../analysis/evidence';
import { hasAnyCue } from '../analysis/readSentences';
import { hasTag } from '../tokens/token';
import { isCardRepayment } from './isCardRepayment';
import { isRefund } from './isRefund';

type Classification = Pick<
  ParsedAlert,
  'type' | 'categoryId' | 'isRefund' | 'isCardRepayment' | 'isCashDeposit' | 'isBareDebit'
>;

function classifyCredit(analysis: AlertAnalysis): Classification {
  const { cues, allCues } = analysis;
  // The reversal of an ATM withdrawal takes the cash back.
  if (isRefund(analysis) && cues.has('atm') && !cues.has('fee') && cues.has('withdrawal'))
    return { type: 'income', isRefund: true, isCashDeposit: true };
  if (isRefund(analysis)) return { type: 'income', isRefund: true };
  if (cues.has('salary')) return { type: 'income', categoryId: 'salary' };
  if (cues.has('earning')) return { type: 'income' };
  if (hasAnyCue(cues, ['topup', 'airtime'])) return { type: 'topup' };
  if (cues.has('transfer')) return { type: 'transfer' };
  if (cues.has('deposit') && cues.has('wallet')) return { type: 'topup' };
  if (allCues.has('atm')) return { type: 'income', isCashDeposit: true };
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

function classifyDebit(analysis: AlertAnalysis): Classification {
  const { cues, allCues, selection } = analysis;
  if (selection?.amount.role === 'fee') return { type: 'expense', categoryId: 'fees' };
  if (cues.has('atm') && !cues.has('transfer')) return { type: 'atm' };
  // Some banks call a card purchase a withdrawal.
  if (cues.has('withdrawal') && !cues.has('purchase') && !cues.has('transfer')) {
    const hasMerchant = hasNameAt(analysis, 'at', 'nameLabel', 'to', 'from', 'in');
    return { type: hasMerchant && !hasAnyCue(allCues, ['atm', 'branch']) ? 'expense' : 'atm' };
  }
  if (isWalletLoad(analysis)) return { type: 'topup' };
  if (hasAnyCue(cues, ['airtime', 'bill'])) return { type: 'expense', categoryId: 'bills' };
  if (cues.has('purchase') || hasNameAt(analysis, 'at')) return { type: 'expense' };
  if (cues.has('transfer')) return { type: 'transfer' };
  const hasPurpose =
    hasAnyCue(cues, ['card', 'payment', 'topup', 'fee']) ||
    hasNameAt(analysis, 'nameLabel', 'from', 'to', 'with', 'for', 'in');
  return cues.has('debit') && allCues.has('account') && !hasPurpose
    ? { type: 'expense', isBareDebit: true }
    : { type: 'expense' };
}

export function classifyTransaction(analysis: AlertAnalysis, direction: ParsedAlert['direction']): Classification {
  if (isCardRepayment(analysis)) return { type: 'transfer', isCardRepayment: true };
  return direction === 'credit' ? classifyCredit(analysis) : classifyDebit(analysis);
}
