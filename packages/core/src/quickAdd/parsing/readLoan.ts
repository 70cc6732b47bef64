import type { Debt } from '../../records';
import { listPersonDebts } from '../personDebts';
import type { ItemTokens } from './splitItems';
import { hasRole, type Role, type Token } from './token';

export interface LoanReading {
  direction: Debt['direction'];
  isRepayment: boolean;
  /** The first run of ordinary words, as typed. Empty when the item names nobody. */
  personName: string;
}

const LOAN_BY_ROLE: Partial<Record<Role, Omit<LoanReading, 'personName'>>> = {
  lendVerb: { direction: 'owedToMe', isRepayment: false },
  borrowVerb: { direction: 'iOwe', isRepayment: false },
  lentToMeVerb: { direction: 'iOwe', isRepayment: false },
  repayVerb: { direction: 'iOwe', isRepayment: true },
  repaidToMeVerb: { direction: 'owedToMe', isRepayment: true },
  // "Omar returned 40" repays a debt of that name, and is otherwise a refund.
  refundWord: { direction: 'owedToMe', isRepayment: true },
};

function readPersonName(text: string, tokens: readonly Token[]): string {
  const nameTokens = tokens.slice(
    Math.max(
      0,
      tokens.findIndex(({ role }) => role === 'word'),
    ),
  );
  const lastToken = nameTokens.find((token, index) => token.role === 'word' && !hasRole(nameTokens[index + 1], 'word'));
  if (!lastToken) return '';
  return text.slice(nameTokens[0]?.start, lastToken.end).replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** Returns the loan or repayment that `tokens` state, if any. */
export function readLoan(text: string, { tokens }: ItemTokens, debts: readonly Debt[]): LoanReading | undefined {
  const verbIndex = tokens.findIndex(({ role }) => role in LOAN_BY_ROLE);
  const loan = LOAN_BY_ROLE[tokens[verbIndex]?.role ?? 'word'];
  if (!loan) return undefined;
  const personName = readPersonName(text, tokens);
  const isKnownDebtor = listPersonDebts(debts, personName, 'owedToMe').length > 0;
  // The subject is the debtor in "Omar borrowed 100" and "Omar repaid 40", but not in "mortgage repaid 900".
  const canFollowDebtor =
    hasRole(tokens[verbIndex], 'borrowVerb') || (hasRole(tokens[verbIndex], 'repayVerb') && isKnownDebtor);
  const hasDebtorSubject = canFollowDebtor && hasRole(tokens[verbIndex - 1], 'word');
  return { ...loan, personName, direction: hasDebtorSubject ? 'owedToMe' : loan.direction };
}
