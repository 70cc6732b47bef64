import type { AccountData } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';

import { toWalletMeaning } from './readWallets';
import type { Term, TermMeaning } from './term';

function listExpenseCategoryIds(data: AccountData, { kind, id = '', categoryIds = [] }: Term): string[] {
  return kind === 'category' && getCategory(data, id).kind === 'expense' ? [id] : categoryIds;
}

/** Without the conjunction, "food shopping" would be read as two categories. */
function readList(data: AccountData, previous: Term, term: Term): TermMeaning | undefined {
  if (!term.followsConjunction || previous.kind === 'exclusion') return undefined;
  if (previous.merchants && term.merchants) {
    return { kind: 'merchantList', merchants: [...previous.merchants, ...term.merchants] };
  }
  const previousIds = listExpenseCategoryIds(data, previous);
  const ids = listExpenseCategoryIds(data, term);
  if (previousIds.length === 0 || ids.length === 0) return undefined;
  return { kind: 'categoryList', categoryIds: [...new Set([...previousIds, ...ids])] };
}

function readExclusion(data: AccountData, previous: Term, term: Term): TermMeaning | undefined {
  const isSubject = term.kind === 'merchant' || listExpenseCategoryIds(data, term).length > 0;
  return previous.kind === 'except' && isSubject
    ? { kind: 'exclusion', id: term.id, merchants: term.merchants }
    : undefined;
}

/** In "CIB card" and "grams of gold", each word narrows the other. */
function readNarrowedWallets(previous: Term, term: Term): TermMeaning | undefined {
  const recordIds = previous.recordIds?.filter((id) => term.recordIds?.includes(id)) ?? [];
  if (recordIds.length === 0 || term.followsConjunction) return undefined;
  return previous.kind === term.kind && term.kind !== 'walletList'
    ? { ...term, recordIds }
    : toWalletMeaning(recordIds);
}

/** Makes one term of a list, such as "food and transport", and of an exclusion, such as "except rent". */
export function joinSubjects(data: AccountData, terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((joined, term) => {
    const previous = joined.at(-1);
    const meaning =
      previous &&
      (readExclusion(data, previous, term) ?? readList(data, previous, term) ?? readNarrowedWallets(previous, term));
    if (!meaning) return [...joined, term];
    return [...joined.slice(0, -1), { ...meaning, text: `${previous.text} ${term.text}` }];
  }, []);
}
