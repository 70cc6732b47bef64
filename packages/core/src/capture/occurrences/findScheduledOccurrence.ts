import { addDays, DAY_MS, type LocalDate } from '@safi/core/calendar';
import {
  canSettleOccurrence,
  findPayment,
  getAmountDeviation,
  getLinkKey,
  getOccurrenceLink,
  getPaidAmount,
  isUnconfirmedPayment,
  linkToOccurrence,
  listOccurrences,
  listPayments,
  omitGenericBillWords,
  type Occurrence,
  type OccurrenceKey,
} from '@safi/core/plans';
import { memoizeByPartition, type AccountData, type Draft, type Transaction } from '@safi/core/records';

import { findLiveTransaction, listSourceCaptures, type Batch } from '../batch/batch';
import { getRangeAround } from '../batch/recordIndex';
import type { ParsedCapture } from '../captureFields';
import { findCompetingCapture } from '../matching/findRecordedTransaction';
import {
  compareVerdicts,
  hasEqualAmount,
  type MatchVerdict,
  type ScheduledMatch,
  type TransactionMatch,
} from '../matching/match';
import { hasNameConflict } from '../names/compareNames';
import { compareOccurrence, getGapDayCount, MAX_DEVIATION, type OccurrenceEvidence } from './compareOccurrence';
import {
  fitsVaryingPayment,
  isTypedEntry,
  isUtilityBill,
  namesOccurrence,
  VARYING_TOLERANCE_DAY_COUNT,
} from './varyingPayments';

/** The count of a source's latest payments whose payees are recognized. */
const KNOWN_PAYEE_COUNT = 3;

export interface OccurrenceCandidate extends OccurrenceEvidence {
  occurrence: Occurrence;
  verdict: MatchVerdict;
  /** A typed entry has the name and the category of the rule, with an amount and a date that can be its payment's. */
  isNamedByUser: boolean;
  /** The transaction that settles `occurrence` so far. */
  payment?: Draft<Transaction>;
}

const listOccurrencesAround = memoizeByPartition((data: AccountData, date: LocalDate) =>
  listOccurrences(data, {
    startDate: addDays(date, -VARYING_TOLERANCE_DAY_COUNT),
    endDate: addDays(date, VARYING_TOLERANCE_DAY_COUNT),
  }),
);

/** Sees the payments that the batch has added or removed. */
export function findBatchPayment(batch: Batch, occurrence: OccurrenceKey): Draft<Transaction> | undefined {
  const range = getRangeAround(Date.parse(occurrence.dueDate), 2 * VARYING_TOLERANCE_DAY_COUNT * DAY_MS);
  const [payment] = batch.transactions.listByKeys([getLinkKey(getOccurrenceLink(occurrence))], range);
  return payment ?? findLiveTransaction(batch, findPayment(batch.data, occurrence)?.id);
}

function isKnownPayee(batch: Batch, { merchant }: Draft<Transaction>, occurrence: Occurrence): boolean {
  if (merchant === undefined) return false;
  const earlierPayees = listPayments(batch.data, occurrence)
    .slice(0, KNOWN_PAYEE_COUNT)
    .flatMap((payment) => listSourceCaptures(batch, payment))
    .map(({ parsed }) => parsed.merchant);
  return [occurrence.name, occurrence.merchant, ...earlierPayees].some(
    (name) => name !== undefined && !hasNameConflict(omitGenericBillWords(merchant), omitGenericBillWords(name)),
  );
}

function findCandidate(
  batch: Batch,
  stated: Draft<Transaction>,
  occurrence: Occurrence,
): OccurrenceCandidate | undefined {
  const deviation = getAmountDeviation(batch.data, stated, occurrence);
  // A bank text names a payee that also sells other products, whereas a typed entry names the bill itself.
  const isVarying =
    (isTypedEntry(stated) || isUtilityBill(occurrence)) &&
    fitsVaryingPayment(stated, occurrence, getPaidAmount(batch.data, stated, occurrence.currency));
  if (deviation > MAX_DEVIATION && !isVarying) return undefined;

  const evidence = { deviation, isSamePayee: isKnownPayee(batch, stated, occurrence) };
  const verdict = compareOccurrence(stated, occurrence, evidence);
  const isNamedByUser = isVarying && isTypedEntry(stated) && namesOccurrence(stated, occurrence);
  if (verdict === 'separate' && !isNamedByUser && !(isVarying && evidence.isSamePayee)) return undefined;
  const payment = findBatchPayment(batch, occurrence);
  return { ...evidence, occurrence, verdict: verdict === 'same' ? 'same' : 'ask', isNamedByUser, payment };
}

/** Returns the occurrences that `stated` may pay: the certain ones first, then by amount, then by date. */
export function listOccurrenceCandidates(batch: Batch, stated: Draft<Transaction>): OccurrenceCandidate[] {
  if (!canSettleOccurrence(stated)) return [];
  return listOccurrencesAround(batch.data, stated.localDate)
    .flatMap((occurrence) => findCandidate(batch, stated, occurrence) ?? [])
    .sort(
      (first, second) =>
        compareVerdicts(first, second) ||
        first.deviation - second.deviation ||
        getGapDayCount(stated, first.occurrence) - getGapDayCount(stated, second.occurrence),
    );
}

/**
 * Matches `stated`, the transaction that `capture` would create, with an occurrence of a rule, plan or circle.
 * The match is `scheduled` while the occurrence has no transaction, and `recorded` once it has one.
 */
export function findScheduledOccurrence(
  batch: Batch,
  capture: ParsedCapture,
  stated: Draft<Transaction>,
): ScheduledMatch | TransactionMatch | undefined {
  for (const { occurrence, verdict, payment } of listOccurrenceCandidates(batch, stated)) {
    if (!payment)
      return {
        kind: 'scheduled',
        verdict,
        occurrence,
        transaction: linkToOccurrence(batch.data, stated, occurrence),
      };
    if (payment.id === stated.id || findCompetingCapture(batch, capture, stated, payment)) continue;
    const isAmountAccepted = isUnconfirmedPayment(payment) || hasEqualAmount(stated, payment);
    return { kind: 'recorded', verdict: isAmountAccepted ? verdict : 'ask', transaction: payment };
  }
  return undefined;
}
