import { addDays, type LocalDate } from '@safi/core/calendar';
import { getTransactionsInRange } from '@safi/core/ledger';
import { findPayment, isUnconfirmedPayment, linkToOccurrence, type Occurrence } from '@safi/core/plans';
import { isGeneratedRecord, type Draft, type MatchAnswer, type Transaction } from '@safi/core/records';

import { planAnswer } from '../answers/matchAnswers';
import { addChanges, findLiveTransaction, listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import { joinTransactions } from '../posting/joinTransactions';
import { findBatchPayment, listOccurrenceCandidates, type OccurrenceCandidate } from './findScheduledOccurrence';
import { findOccurrenceAnswerKey } from './occurrenceEvidence';

/** An answer also links the payee's unlinked payments within this many days. */
const ANSWER_RANGE_DAY_COUNT = 366;

function canTakePayment(
  batch: Batch,
  stated: Draft<Transaction>,
  { occurrence, payment }: OccurrenceCandidate,
): boolean {
  const stored = findPayment(batch.data, occurrence);
  // A repeated save finds `stated` itself as the stored payment.
  if (!payment) return occurrence.isOpen || stored?.id === stated.id;
  if (!isUnconfirmedPayment(payment)) return false;
  // A posting whose amount the user corrected is the real bill, so another amount is a second one.
  return (
    !stored || isGeneratedRecord(stored) || [occurrence.amountMinor, stated.amountMinor].includes(stored.amountMinor)
  );
}

/** Returns the best occurrence for `stated` among those that neither the bank nor the user has stated a payment for. */
export function findOpenCandidate(batch: Batch, stated: Draft<Transaction>): OccurrenceCandidate | undefined {
  const candidate = listOccurrenceCandidates(batch, stated).find((other) => canTakePayment(batch, stated, other));
  if (!candidate) return undefined;
  const isRejected = [stated, ...listSourceCaptures(batch, stated)].some(({ isMatchRejected }) => isMatchRejected);
  return isRejected ? undefined : candidate;
}

/** Makes `stated` the payment of `occurrence`, in place of the transaction that was built from the schedule. */
export function stagePayment(batch: Batch, stated: Draft<Transaction>, occurrence: Occurrence): void {
  const replaced = findBatchPayment(batch, occurrence);
  const payment = linkToOccurrence(batch.data, stated, occurrence);
  if (replaced && replaced.id !== stated.id) joinTransactions(batch, payment, replaced);
  else stageTransaction(batch, payment);
}

function linkPayeePayments(batch: Batch, merchant: string | undefined, date: LocalDate, sourceId: string): void {
  const range = { startDate: addDays(date, -ANSWER_RANGE_DAY_COUNT), endDate: addDays(date, ANSWER_RANGE_DAY_COUNT) };
  for (const stored of getTransactionsInRange(batch.data, range)) {
    if (stored.merchant !== merchant || stored.createdBy !== batch.data.profile.id) continue;
    const stated = findLiveTransaction(batch, stored.id);
    const candidate = stated && findOpenCandidate(batch, stated);
    if (stated && candidate?.verdict === 'same' && candidate.occurrence.sourceId === sourceId)
      stagePayment(batch, stated, candidate.occurrence);
  }
}

/** Applies the user's `verdict` to `stated`, remembers it for the payee, and applies it to the payee's other payments. */
export function stageOccurrenceAnswer(
  batch: Batch,
  stated: Draft<Transaction>,
  occurrence: Occurrence,
  verdict: MatchAnswer['verdict'],
): void {
  if (verdict === 'same') stagePayment(batch, stated, occurrence);
  else stageTransaction(batch, { ...stated, isMatchRejected: true });
  const answerKey = findOccurrenceAnswerKey(batch, stated, occurrence);
  if (!answerKey) return;
  addChanges(batch, [planAnswer(answerKey, { verdict, label: stated.merchant, captureId: stated.captureId })]);
  if (verdict === 'same') linkPayeePayments(batch, stated.merchant, stated.localDate, occurrence.sourceId);
}
