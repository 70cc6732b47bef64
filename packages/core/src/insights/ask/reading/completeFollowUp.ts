import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import type { Term } from './term';

const FOLLOW_UP_OPENER = /^\s*(?:what about|how about|ماذا عن|طب|طيب) /i;

function isSubject({ kind }: Term): boolean {
  return kind === 'category' || kind === 'merchant';
}

function isPeriod({ kind }: Term): boolean {
  return kind === 'period';
}

function isIncomeCue({ cue }: Term): boolean {
  return cue === 'income';
}

/** True for "last month?" and "what about fuel?". Without an opener, "fuel last month" is a whole question. */
export function isFollowUp(question: string, terms: readonly Term[]): boolean {
  if (terms.length === 0 || !terms.every((term) => isPeriod(term) || isSubject(term))) return false;
  return terms.every(isPeriod) || terms[0]?.followsConjunction === true || FOLLOW_UP_OPENER.test(question);
}

/** Returns `earlierTerms` with their period or subject replaced by that of `followUpTerms`. */
export function completeFollowUp(
  data: AccountData,
  earlierTerms: readonly Term[],
  followUpTerms: readonly Term[],
): Term[] {
  const replacedPredicates = [isPeriod, isSubject].filter((predicate) => followUpTerms.some(predicate));
  const hasExpenseCategory = followUpTerms.some(
    ({ kind, id = '' }) => kind === 'category' && getCategory(data, id).kind === 'expense',
  );
  // After a question about income, "what about food?" asks about spending.
  if (hasExpenseCategory) replacedPredicates.push(isIncomeCue);
  const keptTerms = earlierTerms.filter((term) => !replacedPredicates.some((predicate) => predicate(term)));
  return [...followUpTerms, ...keptTerms];
}
