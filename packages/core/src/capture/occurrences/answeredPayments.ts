import { addDays, getLocalDate } from '@safi/core/calendar';
import { getTransactionsInRange, isEditableBy } from '@safi/core/ledger';
import { getLinkKey, isUnconfirmedPayment, listAllPayments, listLinkedTransactions } from '@safi/core/plans';
import type { RecordChange } from '@safi/core/records';

import { findLiveTransaction, stageTransaction, type Batch } from '../batch/batch';
import { findOpenCandidate, stagePayment } from './stagePayment';

const LOOKBACK_DAY_COUNT = 366;

function linkPayeePayments(batch: Batch, merchant: string | undefined, answerId: string): void {
  const { data, now } = batch;
  const endDate = getLocalDate(now, data.ledger.timeZone);
  for (const stored of getTransactionsInRange(data, { startDate: addDays(endDate, -LOOKBACK_DAY_COUNT), endDate })) {
    if (stored.merchant !== merchant || !isEditableBy(stored, data.profile.id)) continue;
    const stated = findLiveTransaction(batch, stored.id);
    const candidate = stated && findOpenCandidate(batch, stated);
    if (stated && candidate?.verdict === 'same') stagePayment(batch, stated, candidate.occurrence, answerId);
  }
}

/** Links the last year's unlinked payments to each payee that an answer in the batch confirms. */
export function linkAnsweredPayments(batch: Batch): void {
  for (const { collection, record } of [...batch.otherChanges]) {
    if (collection === 'matchAnswers' && record.kind === 'scheduled' && record.verdict === 'same' && !record.deleted)
      linkPayeePayments(batch, record.label, record.id);
  }
}

/** Reverses `linkAnsweredPayments` for the answers in `deletions`, and restores the postings that it replaced. */
export function unlinkAnsweredPayments(batch: Batch, deletions: readonly RecordChange[]): void {
  if (deletions.length === 0) return;
  const answerIds = new Set<string | undefined>(deletions.map(({ record }) => record.id));
  for (const { link, ...payment } of listAllPayments(batch.data)) {
    if (!link || !answerIds.has(link.answerId)) continue;
    stageTransaction(batch, { ...payment, link: undefined });
    const replaced = listLinkedTransactions(batch.data, link.id).find(
      (other) => other.link && getLinkKey(other.link) === getLinkKey(link) && isUnconfirmedPayment(other),
    );
    if (replaced) stageTransaction(batch, { ...replaced, deleted: false });
  }
}
