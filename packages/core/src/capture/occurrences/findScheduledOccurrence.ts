import { addDays, DAY_MS, type LocalDate } from '@safi/core/calendar';
import { isOwnMovement } from '@safi/core/ledger';
import {
  canSettleOccurrence,
  findPayment,
  getLinkKey,
  getOccurrenceLink,
  getPaidAmount,
  isUnconfirmedPayment,
  linkToOccurrence,
  listOccurrences,
  type Occurrence,
  type OccurrenceKey,
} from '@safi/core/plans';
import { memoizeByPartition, type AccountData, type Draft, type Transaction } from '@safi/core/records';

import { findLiveTransaction, type Batch } from '../batch/batch';
import { getRangeAround } from '../batch/recordIndex';
import type { ParsedCapture } from '../captureFields';
import { findConflictingCapture } from '../matching/findRecordedTransaction';
import {
  compareVerdicts,
  hasEqualAmount,
  type MatchVerdict,
  type ScheduledMatch,
  type TransactionMatch,
} from '../matching/match';
import { compareOccurrence } from './compareOccurrence';
import { collectEvidence, getGapDayCount, type OccurrenceEvidence } from './occurrenceEvidence';

/** Half of a month, so that every date is within reach of a monthly occurrence. */
const MAX_GAP_DAY_COUNT = 15;
/** The factor by which a payment can exceed, or fall short of, the scheduled amount. */
const MAX_AMOUNT_FACTOR = 2;
/** A utility bill follows the season. */
const MAX_VARYING_AMOUNT_FACTOR = 4;

export interface OccurrenceCandidate extends Pick<OccurrenceEvidence, 'occurrence' | 'deviation' | 'gapDayCount'> {
  verdict: MatchVerdict;
  /** The transaction that settles `occurrence` so far. */
  payment?: Draft<Transaction>;
}

const listOccurrencesAround = memoizeByPartition((data: AccountData, date: LocalDate) =>
  listOccurrences(data, { startDate: addDays(date, -MAX_GAP_DAY_COUNT), endDate: addDays(date, MAX_GAP_DAY_COUNT) }),
);

/** Sees the payments that the batch has added or removed. */
export function findBatchPayment(batch: Batch, occurrence: OccurrenceKey): Draft<Transaction> | undefined {
  const range = getRangeAround(Date.parse(occurrence.dueDate), 2 * MAX_GAP_DAY_COUNT * DAY_MS);
  const [payment] = batch.transactions.listByKeys([getLinkKey(getOccurrenceLink(occurrence))], range);
  if (payment) return payment;
  const distantPayment = findLiveTransaction(batch, findPayment(batch.data, occurrence)?.id);
  return distantPayment?.link && distantPayment;
}

/** The limits of direction, date and amount outside which no evidence is collected. */
function isWithinLimits(data: AccountData, stated: Draft<Transaction>, occurrence: Occurrence): boolean {
  const { direction, isOwnTransfer, hasVaryingAmount, categoryId, toleranceDayCount } = occurrence;
  if (!isOwnTransfer && (stated.direction !== direction || isOwnMovement(stated))) return false;
  if (toleranceDayCount !== undefined && getGapDayCount(stated, occurrence) > toleranceDayCount) return false;
  const maxFactor = hasVaryingAmount || categoryId === 'bills' ? MAX_VARYING_AMOUNT_FACTOR : MAX_AMOUNT_FACTOR;
  const factor = (getPaidAmount(data, stated, occurrence.currency) ?? 0) / occurrence.amountMinor;
  return factor <= maxFactor && factor >= 1 / maxFactor;
}

function findCandidate(
  batch: Batch,
  stated: Draft<Transaction>,
  occurrence: Occurrence,
): OccurrenceCandidate | undefined {
  if (!isWithinLimits(batch.data, stated, occurrence)) return undefined;
  const evidence = collectEvidence(batch, stated, occurrence);
  const verdict = compareOccurrence(evidence);
  return verdict === 'separate' ? undefined : { ...evidence, verdict, payment: findBatchPayment(batch, occurrence) };
}

/** Returns the occurrences that `stated` may pay: `same` first, then by amount, then by date. */
export function listOccurrenceCandidates(batch: Batch, stated: Draft<Transaction>): OccurrenceCandidate[] {
  if (!canSettleOccurrence(stated)) return [];
  return listOccurrencesAround(batch.data, stated.localDate)
    .flatMap((occurrence) => findCandidate(batch, stated, occurrence) ?? [])
    .sort(
      (first, second) =>
        compareVerdicts(first, second) || first.deviation - second.deviation || first.gapDayCount - second.gapDayCount,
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
      return { kind: 'scheduled', verdict, occurrence, transaction: linkToOccurrence(batch.data, stated, occurrence) };
    if (payment.id === stated.id || findConflictingCapture(batch, capture, stated, payment)) continue;
    const isAmountAccepted = isUnconfirmedPayment(payment) || hasEqualAmount(stated, payment);
    return { kind: 'recorded', verdict: isAmountAccepted ? verdict : 'ask', transaction: payment };
  }
  return undefined;
}
