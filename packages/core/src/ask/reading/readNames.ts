import { findCategoryId, getMerchantKey } from '../../merchants';
import type { AccountData } from '../../records';
import { normalizeForSearch } from '../../text';
import type { Merchant } from '../query';
import { listStems } from '../vocabulary/lexicon';
import { findNamedMerchant, includeOtherScript, searchMerchants } from './findMerchants';
import type { Term } from './term';

function isNamePart(term: Term | undefined): term is Term {
  return term?.kind === 'unknown' || term?.kind === 'merchant';
}

/** Adjacent words are one name, so "Uber Eats" is never answered as "Uber". */
function joinNameParts(terms: readonly Term[]): Term[] {
  return terms.reduce<Term[]>((joined, term) => {
    const previous = joined.at(-1);
    if (!isNamePart(previous) || !isNamePart(term)) return [...joined, term];
    return [...joined.slice(0, -1), { kind: 'unknown', text: `${previous.text} ${term.text}` }];
  }, []);
}

/** Tries `text` as typed, then without an attached Arabic preposition. */
function searchAnySpelling(data: AccountData, text: string): Merchant[] {
  for (const phrase of [text, ...listStems(normalizeForSearch(text))]) {
    const merchants = searchMerchants(data, phrase);
    if (merchants.length > 0) return merchants;
  }
  return [];
}

/** A loan is neither spending nor income, so no total answers a question about its other party. */
function isDebtParty(data: AccountData, { merchantKey }: Merchant): boolean {
  return data.debts.some(({ name }) => getMerchantKey(name) === merchantKey);
}

/** Reads the words outside the vocabulary as merchants or, after "can I afford", as the item to buy. */
export function readNames(data: AccountData, terms: readonly Term[]): Term[] {
  const isAboutPurchase = terms.some(({ cue }) => cue === 'can' || cue === 'enough');
  const namedTerms = joinNameParts(terms).map((term, index, joined): Term => {
    const { kind, text } = term;
    const markedMerchant = joined[index - 1]?.kind === 'merchantMarker' && findNamedMerchant(data, text);
    if (markedMerchant) return { kind: 'merchant', merchants: includeOtherScript(data, markedMerchant), text };
    if (isAboutPurchase && isNamePart(term) && findCategoryId(text)) return { kind: 'product', text };
    const merchants =
      kind === 'unknown'
        ? searchAnySpelling(data, text)
        : (term.merchants ?? []).flatMap((merchant) => includeOtherScript(data, merchant));
    return merchants.length > 0 ? { kind: 'merchant', merchants, text } : term;
  });
  return namedTerms.map((term) =>
    term.merchants?.some((merchant) => isDebtParty(data, merchant)) ? { kind: 'unsupported', text: term.text } : term,
  );
}
