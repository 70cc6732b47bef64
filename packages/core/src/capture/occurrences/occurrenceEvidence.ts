import { countDaysBetween, DAY_MS } from '@safi/core/calendar';
import {
  getAmountDeviation,
  isNameOfBill,
  isUnconfirmedPayment,
  listLinkedTransactions,
  type Occurrence,
} from '@safi/core/plans';
import type { Draft, MatchAnswer, Transaction } from '@safi/core/records';

import { findAnswer, type AnswerKey } from '../answers/matchAnswers';
import { findLiveTransaction, listSourceCaptures, type Batch } from '../batch/batch';
import { getPlanKey } from '../batch/indexKeys';
import { getRangeAround } from '../batch/recordIndex';
import { hasCertainCategory } from '../matching/match';
import { comparePayees, findPayee, getPayeeKey, isTypedEntry, type PayeeComparison } from './comparePayees';

/** The deviation of a rounding or a small charge. */
export const CLOSE_DEVIATION = 0.02;
/** The deviation of a bill or a salary in an ordinary month. */
const NEAR_RULE_DEVIATION = 0.1;
const RECENT_PAYMENT_COUNT = 3;
const MIN_MONTH_GAP_MS = 20 * DAY_MS;
const MAX_MONTH_GAP_MS = 40 * DAY_MS;

type Payment = Draft<Transaction>;

/** What speaks for and against `stated` being the payment of `occurrence`. */
export interface OccurrenceEvidence {
  stated: Payment;
  occurrence: Occurrence;
  /** `unknown` also when the source has no known payee to compare with. */
  payee: PayeeComparison | 'unnamed';
  hasKnownPayee: boolean;
  /** The bank names no counterparty in the payments of this source. */
  isUsuallyUnnamed: boolean;
  /** A payee other than the known one also got this amount in an adjacent month. */
  isRepeatedPayee: boolean;
  /** `stated` is typed, and has the name of the rule and no other word: "Shop rent" does not name "Rent". */
  namesRule: boolean;
  category: 'same' | 'other' | 'unknown';
  /** The difference from the scheduled amount, or from a recent payment to the same payee, as a share of it. */
  deviation: number;
  gapDayCount: number;
  isSameWallet: boolean;
  answer?: MatchAnswer['verdict'];
}

export function getGapDayCount(stated: Payment, { dueDate }: Pick<Occurrence, 'dueDate'>): number {
  return Math.abs(countDaysBetween(dueDate, stated.localDate));
}

export function isNearAmount({ occurrence, deviation }: Pick<OccurrenceEvidence, 'occurrence' | 'deviation'>): boolean {
  return deviation <= (occurrence.kind === 'rule' ? NEAR_RULE_DEVIATION : CLOSE_DEVIATION);
}

/**
 * Returns undefined when `stated` names no counterparty. The usual amount and other amounts have an answer each, so
 * that "no" for a bonus says nothing about the same employer's salary.
 */
export function findOccurrenceAnswerKey(batch: Batch, stated: Payment, occurrence: Occurrence): AnswerKey | undefined {
  const payee = findPayee(batch, stated);
  if (payee === undefined) return undefined;
  const isUsualAmount = isNearAmount({ occurrence, deviation: getAmountDeviation(batch.data, stated, occurrence) });
  const amountClass = isUsualAmount ? 'usualAmount' : 'otherAmount';
  return { kind: 'scheduled', subject: [occurrence.kind, occurrence.sourceId, getPayeeKey(payee), amountClass] };
}

/** Returns the latest payments that the bank or the user stated, with those of the adjacent months in `batch`. */
function listRecentPayments(batch: Batch, stated: Payment, { sourceId }: Occurrence): Payment[] {
  const isStated = (payment: Payment): boolean =>
    !payment.deleted && payment.id !== stated.id && !isUnconfirmedPayment(payment);
  const latestPayments = listLinkedTransactions(batch.data, sourceId)
    .filter(isStated)
    .slice(0, RECENT_PAYMENT_COUNT)
    .filter(({ id }) => findLiveTransaction(batch, id)?.link);
  const range = getRangeAround(stated.occurredAt, MAX_MONTH_GAP_MS);
  return [
    ...new Set([...latestPayments, ...batch.transactions.listByKeys([getPlanKey(sourceId)], range).filter(isStated)]),
  ];
}

/** The `merchant` of an installment plan is its shop, and that of a rule made from a typed entry is the user's word. */
function hasStatedPayee(batch: Batch, { kind, sourceId, merchant }: Occurrence): boolean {
  const isTypedName = (payment: Payment): boolean =>
    payment.merchant === merchant && isTypedEntry(payment) && !isUnconfirmedPayment(payment);
  return kind !== 'installment' && !listLinkedTransactions(batch.data, sourceId).some(isTypedName);
}

function gradePayee(
  batch: Batch,
  stated: Payment,
  occurrence: Occurrence,
  knownPayees: readonly string[],
): OccurrenceEvidence['payee'] {
  const payees = [...new Set([findPayee(batch, stated), stated.merchant])].filter((name) => name !== undefined);
  if (payees.length === 0) return 'unnamed';
  const compareWith = (names: readonly string[]): PayeeComparison[] =>
    payees.flatMap((payee) => names.map((name) => comparePayees(payee, name, stated.type === 'transfer')));
  const knownComparisons = compareWith(knownPayees);
  const comparisons = [...knownComparisons, ...compareWith([occurrence.name, occurrence.merchant ?? occurrence.name])];
  if (comparisons.includes('same')) return 'same';
  if (comparisons.includes('similar')) return 'similar';
  return knownComparisons.includes('other') && !isTypedEntry(stated) ? 'other' : 'unknown';
}

function gradeCategory(batch: Batch, stated: Payment, { categoryId }: Occurrence): OccurrenceEvidence['category'] {
  if (!hasCertainCategory(stated, batch.data.profile.country)) return 'unknown';
  return stated.categoryId === categoryId ? 'same' : 'other';
}

function repeatsMonthly(batch: Batch, { amountMinor, merchant, occurredAt }: Payment): boolean {
  return batch.transactions
    .listByKeys([amountMinor], getRangeAround(occurredAt, MAX_MONTH_GAP_MS))
    .some((other) => other.merchant === merchant && Math.abs(other.occurredAt - occurredAt) >= MIN_MONTH_GAP_MS);
}

export function collectEvidence(batch: Batch, stated: Payment, occurrence: Occurrence): OccurrenceEvidence {
  const payments = listRecentPayments(batch, stated, occurrence);
  const paidNames = payments
    .flatMap((payment) => listSourceCaptures(batch, payment))
    .map(({ parsed }) => parsed.merchant);
  const knownPayees = [
    ...new Set([hasStatedPayee(batch, occurrence) ? occurrence.merchant : undefined, ...paidNames]),
  ].filter((name) => name !== undefined);
  const isRule = occurrence.kind === 'rule';
  const namesRule =
    isRule &&
    isTypedEntry(stated) &&
    [occurrence.name, occurrence.merchant ?? ''].some((name) => isNameOfBill(stated.merchant ?? '', name));
  const payee = namesRule ? 'same' : gradePayee(batch, stated, occurrence, knownPayees);
  const usualAmounts = isRule && payee === 'same' ? [occurrence, ...payments] : [occurrence];
  const deviation = Math.min(...usualAmounts.map((money) => getAmountDeviation(batch.data, stated, money)));
  const answerKey = findOccurrenceAnswerKey(batch, stated, occurrence);
  return {
    stated,
    occurrence,
    payee,
    hasKnownPayee: knownPayees.length > 0,
    isUsuallyUnnamed: paidNames.includes(undefined) || (occurrence.waitsForBank === true && knownPayees.length === 0),
    isRepeatedPayee: payee === 'other' && deviation <= CLOSE_DEVIATION && repeatsMonthly(batch, stated),
    namesRule,
    category: gradeCategory(batch, stated, occurrence),
    deviation,
    gapDayCount: getGapDayCount(stated, occurrence),
    isSameWallet: (occurrence.walletId ?? stated.walletId) === stated.walletId,
    answer: answerKey && findAnswer(batch.data, answerKey)?.verdict,
  };
}
