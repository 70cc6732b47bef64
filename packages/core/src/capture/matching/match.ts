import { getCurrencyExponent } from '@safi/core/money';
import type { Occurrence } from '@safi/core/plans';
import type { Debt, Draft, Transaction } from '@safi/core/records';
import { categorizeMerchant } from '@safi/core/reference';

import type { ParsedCapture } from '../captureFields';
import { isShopPayment } from '../learning/categoryRules';

// A reference such as "RENT" is a label, not an identifier.
const IDENTIFYING_REFERENCE = /(?:\d\D*){3}/;
const UNKNOWN_CATEGORY_IDS = ['other', 'otherIncome'];

/**
 * - `same`: there is positive evidence and none against, so posting applies the match.
 * - `ask`: a near miss, which only the user can decide.
 * - `separate`: two payments.
 */
export type Verdict = 'same' | 'ask' | 'separate';

/** A matcher returns no match for `separate`. */
export type MatchVerdict = Exclude<Verdict, 'separate'>;

/** One row of a matcher's table. */
export interface MatchRule<Evidence> {
  id: string;
  verdict: Verdict;
  applies: (evidence: Evidence) => boolean;
}

/** Another text or notification states the same payment. */
export interface DuplicateMatch {
  kind: 'duplicate';
  verdict: MatchVerdict;
  capture: ParsedCapture;
}

export interface TransactionMatch {
  /**
   * - `recorded`: the ledger already has this payment, from a manual entry, a statement, a text or a hold.
   * - `counterpart`: the other side of a movement between own wallets.
   * - `refund`: the payment that this one returns.
   */
  kind: 'recorded' | 'counterpart' | 'refund';
  verdict: MatchVerdict;
  transaction: Draft<Transaction>;
  /** `transaction` is part of a weaker match, from which posting first detaches this capture. */
  displacedCapture?: ParsedCapture;
}

/** The capture pays an occurrence of a rule, plan or circle, or an entry of a debt, that has no transaction yet. */
export interface ScheduledMatch {
  kind: 'scheduled';
  verdict: MatchVerdict;
  occurrence: Pick<Occurrence, 'name' | 'amountMinor' | 'currency' | 'dueDate'>;
  /** The capture's own transaction, linked to `occurrence`. */
  transaction: Draft<Transaction>;
  /** For a share of a purchase: the debts of the people who may have sent it. */
  shareDebts?: Debt[];
  /** No entry records this repayment, and `occurrence.amountMinor` is what remains of the loan. */
  isLoanRepayment?: boolean;
}

export type CaptureMatch = DuplicateMatch | TransactionMatch | ScheduledMatch;

/** True when posting with `match` adds a transaction instead of joining one. */
export function createsTransaction(match: CaptureMatch | undefined): boolean {
  return match === undefined || match.kind === 'refund' || match.kind === 'scheduled';
}

/** An amount such as 52.35 rarely recurs by chance, unlike a whole one. */
export function hasFractionalAmount({ amountMinor, currency }: Draft<Transaction>): boolean {
  return amountMinor % 10 ** getCurrencyExponent(currency) !== 0;
}

/** Another app's export also has the source `import`, but its entries were typed and have no capture. */
export function isFromStatement({ source, captureId }: Draft<Transaction>): boolean {
  return source === 'import' && captureId !== undefined;
}

export function hasKnownCategory({ categoryId }: Draft<Transaction>): boolean {
  return !UNKNOWN_CATEGORY_IDS.includes(categoryId);
}

/** False also for a category that the model only guessed, which must neither join nor separate two payments. */
export function hasCertainCategory(transaction: Draft<Transaction>, country: string): boolean {
  if (!hasKnownCategory(transaction)) return false;
  if (transaction.captureId === undefined || !isShopPayment(transaction)) return true;
  const { categoryId, isGuess } = categorizeMerchant(transaction.merchant, country);
  return !isGuess || categoryId !== transaction.categoryId;
}

export function getGapMs(first: Draft<Transaction>, second: Draft<Transaction>): number {
  return Math.abs(first.occurredAt - second.occurredAt);
}

/** Returns the verdict of the first rule that applies, and `separate` where none does. */
export function selectVerdict<Evidence>(rules: readonly MatchRule<Evidence>[], evidence: Evidence): Verdict {
  return rules.find(({ applies }) => applies(evidence))?.verdict ?? 'separate';
}

/** Sorts `same` before `ask`. */
export function compareVerdicts(first: { verdict: Verdict }, second: { verdict: Verdict }): number {
  return Number(second.verdict === 'same') - Number(first.verdict === 'same');
}

/** Prefers `same`, then the lowest cost. The id breaks a tie, so that every device selects the same. */
export function selectBestMatch(
  matches: readonly (TransactionMatch | undefined)[],
  getCost: (transaction: Draft<Transaction>) => number,
): TransactionMatch | undefined {
  return matches
    .filter((match) => match !== undefined)
    .sort(
      (first, second) =>
        compareVerdicts(first, second) ||
        getCost(first.transaction) - getCost(second.transaction) ||
        (first.transaction.id < second.transaction.id ? -1 : 1),
    )[0];
}

/** Compares the original amounts, or the original amount of one with the billed amount of the other. */
export function hasEqualAmount(first: Draft<Transaction>, second: Draft<Transaction>): boolean {
  if (first.currency === second.currency) return first.amountMinor === second.amountMinor;
  return (
    (first.billedCurrency === second.currency && first.billedMinor === second.amountMinor) ||
    (second.billedCurrency === first.currency && second.billedMinor === first.amountMinor)
  );
}

export function hasSameReference(
  first: Pick<Transaction, 'reference'>,
  second: Pick<Transaction, 'reference'>,
): boolean {
  if (first.reference === undefined || !IDENTIFYING_REFERENCE.test(first.reference)) return false;
  return first.reference.toLowerCase() === second.reference?.toLowerCase();
}
