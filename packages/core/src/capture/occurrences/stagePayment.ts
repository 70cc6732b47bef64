import {
  findPayment,
  getOccurrenceLink,
  isUnconfirmedPayment,
  linkToOccurrence,
  type Occurrence,
} from '@safi/core/plans';
import { isGeneratedRecord, type Draft, type Transaction } from '@safi/core/records';

import { listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import { joinTransactions } from '../posting/joinTransactions';
import { findBatchPayment, listOccurrenceCandidates, type OccurrenceCandidate } from './findScheduledOccurrence';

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
export function stagePayment(
  batch: Batch,
  stated: Draft<Transaction>,
  occurrence: Occurrence,
  answerId?: string,
): void {
  const replaced = findBatchPayment(batch, occurrence);
  const link = { ...getOccurrenceLink(occurrence), answerId };
  const payment = { ...linkToOccurrence(batch.data, stated, occurrence), link };
  if (replaced && replaced.id !== stated.id) joinTransactions(batch, payment, replaced);
  else stageTransaction(batch, payment);
}
