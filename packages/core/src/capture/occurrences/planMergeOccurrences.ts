import { addDays, getLocalDate, type Instant } from '@safi/core/calendar';
import { getTransactionsInRange, isLedgerOwner, isEditableBy } from '@safi/core/ledger';
import {
  getLinkKey,
  isBuiltFromOccurrence,
  isPayoff,
  linkToOccurrence,
  listAllPayments,
  MAX_TOLERANCE_DAY_COUNT,
} from '@safi/core/plans';
import { groupBy } from '@safi/core/primitives';
import {
  isGeneratedRecord,
  isNewerRecord,
  type AccountData,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { createBatch, listGeneratedChanges, listSourceCaptures, stageTransaction, type Batch } from '../batch/batch';
import { joinTransactions } from '../posting/joinTransactions';
import type { OccurrenceCandidate } from './findScheduledOccurrence';
import { findOpenCandidate } from './stagePayment';

const LATE_LINK_DAY_COUNT = 14;

/** Leaves one of `built`, which was built from the occurrence, and `stated`, which came from the bank or the user. */
function mergePayments(batch: Batch, built: Transaction, stated: Transaction): void {
  const sharedCapture = listSourceCaptures(batch, stated).find(({ id }) => built.matchedCaptureIds?.includes(id));
  if (sharedCapture) {
    // Two phones posted one text differently. The version of the capture that won decides.
    stageTransaction(batch, { ...(sharedCapture.transactionId === built.id ? stated : built), deleted: true });
  } else if (!isGeneratedRecord(built) && isNewerRecord(built, stated)) {
    joinTransactions(batch, built, stated);
  } else {
    joinTransactions(batch, stated, built);
  }
}

function mergeDuplicatePayments(batch: Batch): void {
  const ownPayments = listAllPayments(batch.data).filter(
    (payment) => isEditableBy(payment, batch.data.profile.id) && !isPayoff(payment),
  );
  for (const payments of groupBy(ownPayments, ({ link }) => link && getLinkKey(link)).values()) {
    if (payments.length < 2) continue;
    const builtPayments = payments.filter(isBuiltFromOccurrence);
    const built = builtPayments.find(({ source }) => source === 'recurring') ?? builtPayments[0];
    const stated = payments.find((payment) => payment !== built);
    if (built && stated) mergePayments(batch, built, stated);
  }
}

/**
 * A payment that is dated over `MAX_TOLERANCE_DAY_COUNT` days before the due date is left alone: the user who then
 * created the rule meant that date as the next payment.
 */
function findLateCandidate(batch: Batch, transaction: Transaction): OccurrenceCandidate | undefined {
  if (!isEditableBy(transaction, batch.data.profile.id)) return undefined;
  const candidate = findOpenCandidate(batch, transaction);
  const maxDueDate = addDays(transaction.localDate, MAX_TOLERANCE_DAY_COUNT);
  return candidate?.verdict === 'same' && candidate.occurrence.dueDate <= maxDueDate ? candidate : undefined;
}

/** Links the payments that were saved with no link: before the rule existed, or before an edit made them match. */
function linkRecentPayments(batch: Batch): void {
  const { data, now } = batch;
  const endDate = getLocalDate(now, data.ledger.timeZone);
  const generatedIds = new Set(
    listAllPayments(data)
      .filter(isGeneratedRecord)
      .map(({ id }) => id),
  );
  for (const transaction of getTransactionsInRange(data, {
    startDate: addDays(endDate, -LATE_LINK_DAY_COUNT),
    endDate,
  })) {
    const candidate = findLateCandidate(batch, transaction);
    if (candidate?.occurrence.kind !== 'rule') continue;
    const { occurrence, payment } = candidate;
    if (payment && !generatedIds.has(payment.id)) continue;
    if (payment) stageTransaction(batch, { ...payment, deleted: true });
    stageTransaction(batch, { ...linkToOccurrence(data, transaction, occurrence), categoryId: transaction.categoryId });
  }
}

/** Restores one transaction per occurrence after devices and the server acted without seeing each other. Idempotent. */
export function planMergeOccurrences(data: AccountData, now: Instant): RecordChange[] {
  if (!isLedgerOwner(data)) return [];
  const batch = createBatch(data, now);
  mergeDuplicatePayments(batch);
  if (data.recurringRules.length > 0) linkRecentPayments(batch);
  return listGeneratedChanges(batch);
}
