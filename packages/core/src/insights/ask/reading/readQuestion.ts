import { findFirstTransactionDate } from '@safi/core/budgets';
import type { LocalDate } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';

import type { Query } from '../query';
import { findCategoryMeaning } from '../vocabulary/lexicon';
import { buildQuery } from './buildQuery';
import { completeFollowUp, isFollowUp } from './completeFollowUp';
import { joinSubjects } from './joinSubjects';
import type { QuestionContext } from './periodRanges';
import { readNames } from './readNames';
import { readPeriods } from './readPeriods';
import { readTerms } from './readTerms';
import { toWalletMeaning } from './readWallets';
import type { Term, TermKind } from './term';

export const MAX_QUESTION_LENGTH = 200;
/** Emoji, which the tokenizer would skip like punctuation. */
const PICTOGRAPH = /\p{So}/u;
const LIFETIME_PHRASE = /in total|altogether|overall|to date|[إا]جمالا|بالمجمل/i;
const CREDIT_WORD = /credit|ائتمان/i;
const RECENT_MONTH_COUNT = 4;
const MAX_QUANTITY = 99;
const SUBJECT_KINDS: TermKind[] = ['category', 'merchant'];
const LINKING_KINDS: TermKind[] = ['since', 'from', 'until', 'this', 'merchantMarker'];

/** `unknownPhrases` is empty when every word is known and no measure fits them together. */
export type Reading = { isRead: true; query: Query; terms: Term[] } | { isRead: false; unknownPhrases: string[] };

/**
 * True for a linking word with nothing after it, for "until 10 January", which has no start, for "since" without a
 * date, and for "paid to my card".
 */
function hasDanglingLink(terms: readonly Term[]): boolean {
  const isComparison = terms.some(({ cue }) => cue === 'compare');
  // "علي" (I owe) normalizes to the filler "على", so "كم علي للبطاقة" has no cue.
  const isAboutDebt =
    terms.every(({ cue }) => !cue) ||
    terms.some(({ cue }) => cue === 'owe' || cue === 'iOwe' || cue === 'minimum' || cue === 'due');
  return terms.some(({ kind, text }, index) => {
    const nextTerm = terms[index + 1];
    // "Which shop do I spend the most at" ends with its preposition.
    if (!nextTerm) return LINKING_KINDS.includes(kind) && !terms.some(({ cue }) => cue === 'merchant');
    if (kind === 'since' && /^(?:since|منذ)$/i.test(text)) return true;
    return (
      kind === 'until' &&
      ((nextTerm.kind === 'wallet' && !isAboutDebt) || (nextTerm.kind === 'period' && !isComparison))
    );
  });
}

/** True for "2 pizzas" and "iPhone 15", whose number is not a price. */
function hasQuantity(terms: readonly Term[]): boolean {
  const isGoods = (term: Term | undefined): boolean =>
    term?.kind === 'product' || term?.kind === 'unusedName' || term?.kind === 'category';
  return terms.some(
    ({ kind, value = Infinity }, index) =>
      kind === 'number' && value <= MAX_QUANTITY && (isGoods(terms[index - 1]) || isGoods(terms[index + 1])),
  );
}

/** True for "can I pay my bills", which the budget of the Bills category does not answer. */
function isAboutCoveringBills(terms: readonly Term[]): boolean {
  return terms.some(({ cue }) => cue === 'can') && terms.some(({ cue }) => cue === 'bills');
}

/** True for "my biggest bill last month": the Bills category omits rent and installments. */
function isAboutLargestBill(terms: readonly Term[]): boolean {
  return terms.some(({ cue }) => cue === 'largest') && terms.some(({ cue }) => cue === 'bills');
}

/** Outside a period, "next" asks what is due: "my next bills". */
function readNextAsDue(term: Term): Term {
  return term.kind === 'next' ? { ...term, kind: 'cue', cue: 'due' } : term;
}

/** Outside a period, "last" before a word for payments asks for the newest: "my last 5 purchases". */
function readLastAsNewest(term: Term, index: number, terms: readonly Term[]): Term {
  const isBeforeItem = terms.slice(index + 1).some(({ cue }) => cue === 'item');
  return (term.kind === 'past' || term.kind === 'recent') && isBeforeItem
    ? { ...term, kind: 'cue', cue: 'newest' }
    : term;
}

/** "More on food or transport?" is answered by listing both. */
function readAlternativesAsList(terms: readonly Term[]): readonly Term[] {
  const separatorIndex = terms.findIndex(
    ({ cue }, index) =>
      cue === 'compare' &&
      SUBJECT_KINDS.some((kind) => terms[index - 1]?.kind === kind && terms[index + 1]?.kind === kind),
  );
  if (separatorIndex < 0 || terms.slice(separatorIndex + 1).some(({ cue }) => cue === 'compare')) return terms;
  return terms
    .map((term, index) => (index === separatorIndex + 1 ? { ...term, followsConjunction: true } : term))
    .filter(({ cue }) => cue !== 'compare' && cue !== 'moreOrMost');
}

function readCueAsCategory(data: AccountData, term: Term): Term {
  const meaning = term.cue && findCategoryMeaning(data.categories, term.text);
  return meaning ? { ...meaning, text: term.text, followsConjunction: term.followsConjunction } : term;
}

/** The merchants of the whole history are indexed only for a question that appears to name one. */
function readWords(data: AccountData, question: string, today: LocalDate): Term[] {
  const terms = readTerms({ ...data, transactions: data.transactions.slice(0, RECENT_MONTH_COUNT) }, question, today);
  const hasName = terms.some(({ kind }) => kind === 'unknown' || kind === 'merchant' || kind === 'merchantMarker');
  return hasName ? readNames(data, readTerms(data, question, today)) : terms;
}

/** Drops fillers and conjunctions, and marks the term after each conjunction. */
function omitFillers(words: readonly Term[]): Term[] {
  const terms: Term[] = [];
  let followsConjunction = false;
  for (const word of words) {
    followsConjunction ||= word.kind === 'conjunction' || word.followsConjunction === true;
    if (word.kind === 'filler' || word.kind === 'conjunction') continue;
    terms.push({ ...word, followsConjunction });
    followsConjunction = false;
  }
  return terms;
}

/** "My available credit" names no wallet, so it is about the only credit card. */
function addImpliedCard(data: AccountData, terms: readonly Term[]): readonly Term[] {
  const isAboutCredit = terms.some(({ cue, text }) => cue === 'available' && CREDIT_WORD.test(text));
  if (!isAboutCredit || terms.some(({ recordIds }) => recordIds)) return terms;
  const cardIds = data.wallets
    .filter(({ cardKind, archived }) => cardKind === 'credit' && !archived)
    .map(({ id }) => id);
  return [...terms, { ...toWalletMeaning(cardIds), text: '' }];
}

/** "At Talabat in total" covers the whole history unless the question has a period. */
function isLifetimeTotal(question: string, query: Query, terms: readonly Term[]): boolean {
  const isMerchantTotal = query.measure === 'spending' && query.merchants !== undefined && !query.comparisonRange;
  return isMerchantTotal && LIFETIME_PHRASE.test(question) && terms.every(({ period }) => !period);
}

function findQuery(context: QuestionContext, terms: readonly Term[]): Query | undefined {
  const { data } = context;
  const categoryTerms = terms.map((term) => readCueAsCategory(data, term));
  // With no other cue, "my card bill last month" is a statement, not spending in the Bills category.
  const isAboutStatement = terms.some(({ kind }) => kind === 'wallet') && categoryTerms.every(({ cue }) => !cue);
  const query = buildQuery(context, joinSubjects(data, terms));
  if (query || isAboutStatement || isAboutLargestBill(terms)) return query;
  return buildQuery(context, joinSubjects(data, categoryTerms));
}

/** Reads `question` only when every part of it is understood. `previous` completes a follow-up: "and last month?". */
export function readQuestion(data: AccountData, question: string, today: LocalDate, previous?: Reading): Reading {
  if (question.length > MAX_QUESTION_LENGTH || PICTOGRAPH.test(question)) return { isRead: false, unknownPhrases: [] };
  const words = readWords(data, question, today);
  const unknownPhrases = words
    .filter(({ kind }) => kind === 'unknown' || kind === 'unsupported')
    .map(({ text }) => text);
  if (unknownPhrases.length > 0) return { isRead: false, unknownPhrases };

  const context = { data, today };
  const phrases = readPeriods(context, omitFillers(words));
  if (hasDanglingLink(phrases)) return { isRead: false, unknownPhrases };
  const statedTerms = phrases
    .filter(({ kind }) => !LINKING_KINDS.includes(kind))
    .map(readNextAsDue)
    .map(readLastAsNewest);
  const terms =
    previous?.isRead && isFollowUp(question, statedTerms)
      ? completeFollowUp(data, previous.terms, statedTerms)
      : statedTerms;
  const query = findQuery(context, addImpliedCard(data, readAlternativesAsList(terms)));
  if (!query || (query.measure === 'affordability' && hasQuantity(words))) return { isRead: false, unknownPhrases };
  if (query.measure === 'budget' && isAboutCoveringBills(terms)) return { isRead: false, unknownPhrases };
  if (!isLifetimeTotal(question, query, terms)) return { isRead: true, query, terms };
  const range = { startDate: findFirstTransactionDate(data) ?? today, endDate: today };
  return { isRead: true, query: { ...query, range }, terms };
}
