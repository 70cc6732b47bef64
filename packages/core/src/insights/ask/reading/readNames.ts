import { normalizeForSearch } from '@safi/core/language';
import type { AccountData } from '@safi/core/records';
import { findCategoryId, getMerchantKey } from '@safi/core/reference';

import type { Merchant } from '../query';
import { listStems } from '../vocabulary/lexicon';
import { findNamedMerchant, includeOtherScript, listMerchants, listRulePayees, searchByName } from './findMerchants';
import type { Term } from './term';

function isNamePart(term: Term | undefined): term is Term {
  return term?.kind === 'unknown' || term?.kind === 'merchant';
}

/** Adjacent words are one name, so "Uber Eats" is never answered as "Uber". */
function joinNameParts(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((joined, term) => {
    const previous = joined.at(-1);
    if (!isNamePart(previous) || !isNamePart(term) || term.followsConjunction) return [...joined, term];
    return [
      ...joined.slice(0, -1),
      { kind: 'unknown', text: `${previous.text} ${term.text}`, followsConjunction: previous.followsConjunction },
    ];
  }, []);
}

/** Tries `text` as typed, then without an attached Arabic preposition. */
function searchAnySpelling<Entry extends { name: string }>(entries: readonly Entry[], text: string): Entry[] {
  for (const phrase of [text, ...listStems(normalizeForSearch(text))]) {
    const matches = searchByName(entries, phrase);
    if (matches.length > 0) return matches;
  }
  return [];
}

function listNamedMerchants(data: AccountData, { text, merchants }: Term): Merchant[] {
  const matches =
    merchants?.flatMap((merchant) => includeOtherScript(data, merchant)) ??
    searchAnySpelling(listMerchants(data), text);
  const allMatches = [...matches, ...listRulePayees(data, text)];
  return [...new Map(allMatches.map((merchant) => [merchant.merchantKey, merchant])).values()];
}

function findUniqueName(plans: readonly { name: string }[], text: string): string | undefined {
  const [name, otherName] = new Set(searchAnySpelling(plans, text).map((plan) => plan.name));
  return otherName === undefined ? name : undefined;
}

/** A debt's party replaces the merchant of that name, because a loan is neither spending nor income. */
function readPlanName(data: AccountData, term: Term): Term {
  if (!isNamePart(term)) return term;
  const { kind, text, merchants = [] } = term;
  const debt = data.debts.find(({ name }) => merchants.some(({ merchantKey }) => merchantKey === getMerchantKey(name)));
  if (debt && merchants.length > 1) return { kind: 'unsupported', text };
  if (debt) return { kind: 'person', planName: debt.name, text };
  if (kind === 'merchant') return term;

  const person = findUniqueName(data.debts, text);
  if (person) return { kind: 'person', planName: person, text };
  const goal = findUniqueName(data.goals, text);
  return goal ? { kind: 'goal', planName: goal, text } : term;
}

/** Reads the words outside the vocabulary as merchants, people and goals or, after "can I afford", as the item to buy. */
export function readNames(data: AccountData, terms: readonly Term[]): Term[] {
  const isAboutPurchase = terms.some(({ cue }) => cue === 'can' || cue === 'enough');
  const namedTerms = joinNameParts(terms).map((term, index, joined): Term => {
    const { text } = term;
    const markedMerchant = joined[index - 1]?.kind === 'merchantMarker' && findNamedMerchant(data, text);
    if (markedMerchant) return { kind: 'merchant', merchants: includeOtherScript(data, markedMerchant), text };
    if (isAboutPurchase && isNamePart(term) && findCategoryId(text)) return { kind: 'product', text };
    const merchants = isNamePart(term) ? listNamedMerchants(data, term) : [];
    return merchants.length > 0 ? { ...term, kind: 'merchant', merchants } : term;
  });
  return namedTerms.map((term) => readPlanName(data, term));
}
