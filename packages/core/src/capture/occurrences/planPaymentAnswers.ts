import type { Instant } from '@safi/core/calendar';
import {
  getOccurrenceLink,
  isUnconfirmedPayment,
  listOccurrences,
  planUnlinkPayment,
  type Occurrence,
} from '@safi/core/plans';
import type { AccountData, Draft, MatchAnswer, RecordChange, Transaction, TransactionLink } from '@safi/core/records';

import { planAnswer, type AnswerKey } from '../answers/matchAnswers';
import {
  addChanges,
  createBatch,
  findLiveTransaction,
  listChanges,
  stageTransaction,
  type Batch,
} from '../batch/batch';
import type { CaptureEdits } from '../posting/captureEdits';
import type { Evaluation } from '../posting/evaluateCapture';
import { linkAnsweredPayments } from './answeredPayments';
import { findBatchPayment } from './findScheduledOccurrence';
import { findOccurrenceAnswerKey } from './occurrenceEvidence';
import { findOpenCandidate, stagePayment } from './stagePayment';
import { findLoanAnswerKey } from './typedLoans';

function findLinkAnswerKey(batch: Batch, stated: Draft<Transaction>, link: TransactionLink): AnswerKey | undefined {
  if (link.kind === 'debt') return findLoanAnswerKey(batch, stated, link.id);
  if (link.dueDate === undefined) return undefined;
  const occurrence = listOccurrences(batch.data, { startDate: link.dueDate, endDate: link.dueDate }).find(
    ({ kind, sourceId }) => kind === link.kind && sourceId === link.id,
  );
  return occurrence && findOccurrenceAnswerKey(batch, stated, occurrence);
}

/** Remembers for the payee of `stated` whether it pays the occurrence or the debt of `link`. */
export function planLinkAnswer(
  batch: Batch,
  stated: Draft<Transaction>,
  link: TransactionLink | undefined,
  verdict: MatchAnswer['verdict'],
): RecordChange[] {
  const answerKey = link && findLinkAnswerKey(batch, stated, link);
  if (!answerKey) return [];
  return [planAnswer(answerKey, { verdict, targetId: link.id, label: stated.merchant, captureId: stated.captureId })];
}

/** Remembers the user's `decision` on a capture's match with a scheduled payment or a loan. */
export function planPaymentAnswer(
  batch: Batch,
  { posting, suggestion, match }: Evaluation,
  decision: CaptureEdits['matchDecision'],
): RecordChange[] {
  const answered = suggestion ?? match;
  if (!decision || !posting.transaction || (answered?.kind !== 'scheduled' && answered?.kind !== 'recorded')) return [];
  return planLinkAnswer(
    batch,
    posting.transaction,
    answered.transaction.link,
    decision === 'confirm' ? 'same' : 'separate',
  );
}

/** Returns the occurrence that an unlinked transaction appears to pay, so that its screen can ask. */
export function suggestOccurrence(data: AccountData, transaction: Draft<Transaction>): Occurrence | undefined {
  return findOpenCandidate(createBatch(data, transaction.occurredAt), transaction)?.occurrence;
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
  addChanges(batch, planLinkAnswer(batch, stated, getOccurrenceLink(occurrence), verdict));
  linkAnsweredPayments(batch);
}

export interface OccurrenceAnswer extends Pick<MatchAnswer, 'verdict'> {
  transactionId: string;
  occurrence: Occurrence;
}

/** Returns no change when the transaction is linked already, or when another one was stated for the occurrence. */
export function planAnswerOccurrence(data: AccountData, answer: OccurrenceAnswer, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const stated = findLiveTransaction(batch, answer.transactionId);
  const payment = findBatchPayment(batch, answer.occurrence);
  if (!stated || stated.link || (payment && !isUnconfirmedPayment(payment))) return [];
  stageOccurrenceAnswer(batch, stated, answer.occurrence, answer.verdict);
  return listChanges(batch);
}

/** Unlinks a payment from its occurrence, and replaces the answer that may have linked it. */
export function planRejectPayment(data: AccountData, transactionId: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const payment = findLiveTransaction(batch, transactionId);
  if (!payment) return [];
  return [...planUnlinkPayment(data, transactionId), ...planLinkAnswer(batch, payment, payment.link, 'separate')];
}
