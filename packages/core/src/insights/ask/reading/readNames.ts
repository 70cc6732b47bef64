import { normalizeForSearch, splitIntoTokens } from '@safi/core/language';
import { isAssetWallet } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import { findCategoryId, getMerchantKey } from '@safi/core/reference';

import type { Merchant } from '../query';
import type { Cue } from '../vocabulary/cues';
import { listStems } from '../vocabulary/lexicon';
import { correctSpelling } from './correctSpelling';
import {
  findNamedMerchant,
  includeOtherScript,
  listMerchants,
  listRulePayees,
  MIN_CUED_KEY_LENGTH,
  searchByName,
} from './findMerchants';
import { listGroupMerchants, listPlanNameSynonyms, readUnusedName } from './findNameGroups';
import { readSpender } from './readSpender';
import { toWalletMeaning } from './readWallets';
import type { Term, TermKind } from './term';

const WALLET_NOUN = /^(?:account|wallet|balance|حساب|رصيد)$/i;
const PLACE_PREPOSITION = /^(?:in|during|في|ف)$/i;
const CUED_PLANS: readonly { kind: TermKind; collection: 'debts' | 'goals' | 'installmentPlans'; cues: Cue[] }[] = [
  { kind: 'person', collection: 'debts', cues: ['owe', 'iOwe', 'owedToMe', 'debt'] },
  { kind: 'goal', collection: 'goals', cues: ['goal', 'goalOrTarget', 'net', 'progress'] },
  {
    kind: 'installmentPlan',
    collection: 'installmentPlans',
    cues: ['installment', 'installments', 'owe', 'iOwe', 'end', 'leftToPay'],
  },
];

function isNamePart(term: Term | undefined): term is Term {
  return term?.kind === 'unknown' || term?.kind === 'merchant';
}

function isPurchaseCue({ cue }: Term): boolean {
  return cue === 'can' || cue === 'enough';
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
function searchAnySpelling<Entry extends { name: string }>(
  entries: readonly Entry[],
  text: string,
  minKeyLength?: number,
): Entry[] {
  for (const phrase of [text, ...listStems(normalizeForSearch(text))]) {
    const matches = searchByName(entries, phrase, minKeyLength);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** A whole name also counts the longer names that contain it, such as a branch. */
function listNamedMerchants(data: AccountData, { text, merchants }: Term): Merchant[] {
  const spellings = merchants?.flatMap((merchant) => includeOtherScript(data, merchant));
  const containsSpelling = ({ name }: Merchant): boolean =>
    !spellings || spellings.some((spelling) => normalizeForSearch(name).includes(normalizeForSearch(spelling.name)));
  const matches = searchAnySpelling(listMerchants(data), text).filter(containsSpelling);
  const allMatches = [
    ...(spellings ?? []),
    ...matches,
    ...listRulePayees(data, text),
    ...listGroupMerchants(data, text),
  ];
  return [...new Map(allMatches.map((merchant) => [merchant.merchantKey, merchant])).values()];
}

/** Matches a name of two consonants in the other script: a transfer's payee, or a brand of the same category. */
function searchShortNames(data: AccountData, text: string, terms: readonly Term[]): Merchant[] {
  const isPayee = terms.some(({ cue }) => cue === 'sent');
  const categoryId = findCategoryId(text);
  if (!isPayee && categoryId === undefined) return [];
  return searchAnySpelling(listMerchants(data), text, MIN_CUED_KEY_LENGTH).filter(
    ({ name }) => findCategoryId(name) === categoryId,
  );
}

function findUniqueName(plans: readonly { name: string }[], text: string, minKeyLength?: number): string | undefined {
  const matches = [text, ...listPlanNameSynonyms(text)]
    .map((phrase) => searchAnySpelling(plans, phrase, phrase === text ? minKeyLength : undefined))
    .find((candidates) => candidates.length > 0);
  const names = matches?.map((plan) => plan.name) ?? [];
  const wholeNames = names.filter((name) => splitIntoTokens(name).length === splitIntoTokens(text).length);
  const [name, otherName] = new Set(wholeNames.length > 0 ? wholeNames : names);
  return otherName === undefined ? name : undefined;
}

/** The question's other words say what a name is: "the iPhone installments" is a plan, whatever shops there are. */
function readCuedPlan(data: AccountData, { text }: Term, terms: readonly Term[]): Term | undefined {
  return CUED_PLANS.filter(({ cues }) => terms.some(({ cue }) => cue && cues.includes(cue)))
    .map(({ kind, collection }): Term => ({
      kind,
      planName: findUniqueName(data[collection], text, MIN_CUED_KEY_LENGTH),
      text,
    }))
    .find(({ planName }) => planName !== undefined);
}

/** A trip comes before the shops that have its name in theirs. A shop's whole name needs "in" or "trip" to be one. */
function readTrip(data: AccountData, terms: readonly Term[], term: Term): Term | undefined {
  const previous = terms[terms.indexOf(term) - 1];
  const isPlace = terms.some(({ cue }) => cue === 'trip') || PLACE_PREPOSITION.test(previous?.text ?? '');
  if (!isPlace && (term.kind === 'merchant' || previous?.kind === 'merchantMarker')) return undefined;
  const recordIds = searchAnySpelling(data.trips, term.text, isPlace ? MIN_CUED_KEY_LENGTH : undefined).map(
    ({ id }) => id,
  );
  return recordIds.length > 0 ? { kind: 'trip', recordIds, text: term.text } : undefined;
}

/** Reads a part of a wallet's name, such as "savings". */
function readWalletName(data: AccountData, term: Term, terms: readonly Term[]): Term {
  const minKeyLength = terms.some(({ text }) => WALLET_NOUN.test(text)) ? MIN_CUED_KEY_LENGTH : undefined;
  const wallets = searchAnySpelling(data.wallets, term.text, minKeyLength).filter(({ archived }) => !archived);
  if (wallets.length === 0) return term;
  const recordIds = wallets.map(({ id }) => id);
  return { ...term, ...(wallets.some(isAssetWallet) ? { kind: 'holding', recordIds } : toWalletMeaning(recordIds)) };
}

/** A debt's party replaces the merchant of that name, because a loan is neither spending nor income. */
function readPlanName(data: AccountData, term: Term, terms: readonly Term[]): Term {
  if (!isNamePart(term)) return term;
  const { kind, text, merchants = [] } = term;
  const debt = data.debts.find(({ name }) => merchants.some(({ merchantKey }) => merchantKey === getMerchantKey(name)));
  if (debt && merchants.length > 1) return { kind: 'unsupported', text };
  if (debt) return { kind: 'person', planName: debt.name, text };
  if (kind === 'merchant') return term;

  const person = findUniqueName(data.debts, text);
  if (person) return { kind: 'person', planName: person, text };
  const installmentPlan = findUniqueName(data.installmentPlans, text);
  const isAboutPurchase = terms.some(isPurchaseCue);
  const goal = findUniqueName(data.goals, text);
  if (goal) return { kind: 'goal', planName: goal, text };
  if (installmentPlan && !isAboutPurchase) return { kind: 'installmentPlan', planName: installmentPlan, text };
  return readWalletName(data, term, terms);
}

/** Reads the words outside the vocabulary as the names of records or, after "can I afford", as the item to buy. */
export function readNames(data: AccountData, terms: readonly Term[]): Term[] {
  const isAboutPurchase = terms.some(isPurchaseCue);
  const namedTerms = joinNameParts(terms).map((term, index, joined): Term => {
    const { text } = term;
    const record =
      isNamePart(term) &&
      (readSpender(data, joined, term) ?? readCuedPlan(data, term, joined) ?? readTrip(data, joined, term));
    if (record) return record;
    const markedMerchant = joined[index - 1]?.kind === 'merchantMarker' && findNamedMerchant(data, text);
    if (markedMerchant)
      return { kind: 'merchant', merchants: listNamedMerchants(data, { ...term, merchants: [markedMerchant] }), text };
    if (isAboutPurchase && isNamePart(term) && findCategoryId(text)) return { kind: 'product', text };
    if (!isNamePart(term)) return term;
    const namedMerchants = listNamedMerchants(data, term);
    const merchants = namedMerchants.length > 0 ? namedMerchants : searchShortNames(data, text, joined);
    return merchants.length > 0 ? { ...term, kind: 'merchant', merchants } : term;
  });
  return namedTerms
    .map((term) => readUnusedName(data, readPlanName(data, term, terms)))
    .map((term, index) => correctSpelling(data, term, namedTerms[index - 1]));
}
