import { DEBT_NOUNS, hasRole, isNamePart, RETURNED_OR_REPAID_WORD, type Role, type Token } from '@safi/core/language';
import type { Debt } from '@safi/core/records';
import { findCategoryId } from '@safi/core/reference';

import { listPersonDebts, RECIPIENT_PREFIX } from '../personDebts';
import type { ItemTokens } from './splitItems';

export interface LoanReading {
  direction: Debt['direction'];
  isRepayment: boolean;
  /** The first run of ordinary words, as typed. Empty when the item names nobody. */
  personName: string;
  /** The verb has another meaning, so it states a repayment only when the person has a debt. */
  isAmbiguous: boolean;
}

const LOAN_BY_ROLE: Partial<Record<Role, Pick<LoanReading, 'direction' | 'isRepayment'>>> = {
  lendVerb: { direction: 'owedToMe', isRepayment: false },
  borrowVerb: { direction: 'iOwe', isRepayment: false },
  lentToMeVerb: { direction: 'iOwe', isRepayment: false },
  repayVerb: { direction: 'iOwe', isRepayment: true },
  repaidToMeVerb: { direction: 'owedToMe', isRepayment: true },
  // "Omar returned 40" repays a debt of that name, and is otherwise a refund.
  refundWord: { direction: 'owedToMe', isRepayment: true },
};

function readPersonName(text: string, tokens: readonly Token[]): string {
  const firstToken = tokens.find(isNamePart);
  const lastToken = tokens.find((token, index) => isNamePart(token) && !isNamePart(tokens[index + 1]));
  if (!firstToken || !lastToken) return '';
  return text.slice(firstToken.start, lastToken.end).replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** The subject is the debtor in "Omar borrowed 100" and "Omar repaid 40", but not in "mortgage repaid 900". */
function isDebtorSubject(subject: Token | undefined, verb: Token, isKnownDebtor: boolean): boolean {
  if (!subject || !isNamePart(subject) || !hasRole(verb, 'borrowVerb', 'repayVerb')) return false;
  if (verb.role === 'borrowVerb' || isKnownDebtor) return true;
  const isPerson = !DEBT_NOUNS.includes(subject.text) && findCategoryId(subject.text) === undefined;
  return isPerson && verb.text !== RETURNED_OR_REPAID_WORD;
}

/** Returns the loan or repayment that `tokens` state, if any. */
export function readLoan(text: string, { tokens }: ItemTokens, debts: readonly Debt[]): LoanReading | undefined {
  const verbIndex = tokens.findIndex(({ role }) => role in LOAN_BY_ROLE);
  const verb = tokens[verbIndex];
  const loan = verb && LOAN_BY_ROLE[verb.role];
  if (!verb || !loan) return undefined;
  const personName = readPersonName(text, tokens);
  const isKnownDebtor = listPersonDebts(debts, personName, 'owedToMe').length > 0;
  return {
    ...loan,
    personName,
    direction: isDebtorSubject(tokens[verbIndex - 1], verb, isKnownDebtor) ? 'owedToMe' : loan.direction,
    isAmbiguous:
      verb.role === 'refundWord' || (verb.text === RETURNED_OR_REPAID_WORD && !RECIPIENT_PREFIX.test(personName)),
  };
}
