import {
  GENERATED_UPDATED_AT,
  type Capture,
  type Draft,
  type SyncedRecord,
  type Transaction,
} from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { getTransactionId, isParsedCapture, type ParsedCapture } from '../captureFields';

/** A draft keeps the sync fields of the stored version that it was copied from. A new one counts as generated. */
export function getSyncFields(draft: Draft<SyncedRecord>): SyncedRecord {
  return { createdBy: '', deviceId: '', updatedAt: GENERATED_UPDATED_AT, deleted: false, ...draft };
}

/** A transaction claims the capture that created it and those that were matched to it. */
export function claimsCapture({ captureId, matchedCaptureIds }: Draft<Transaction>, id: string): boolean {
  return captureId === id || matchedCaptureIds?.includes(id) === true;
}

/**
 * Follows `duplicateOfId` to its end. Returns undefined while a capture is missing, and a `merged` one where two phones
 * merged two captures into each other.
 */
export function findOriginal(
  batch: Batch,
  capture: ParsedCapture,
  visitedIds: string[] = [],
): ParsedCapture | undefined {
  if (capture.state !== 'merged' || visitedIds.includes(capture.id)) return capture;
  const original = batch.captures.findById(capture.duplicateOfId);
  return isParsedCapture(original) ? findOriginal(batch, original, [...visitedIds, capture.id]) : undefined;
}

/** True when the user said that the capture is a payment of its own. */
export function isSeparatedCapture(capture: Draft<Capture>): boolean {
  return capture.isMatchRejected === true && capture.transactionId === getTransactionId(capture);
}

/** Returns the instant at which the user deleted the transaction of a posted capture, knowing that it had the capture. */
export function findDeletionTime(batch: Batch, capture: Draft<Capture>): number | undefined {
  const transaction = batch.transactions.findById(capture.transactionId);
  const isDeletedByUser =
    transaction?.deleted && transaction.joinedToId === undefined && claimsCapture(transaction, capture.id);
  return isDeletedByUser ? getSyncFields(transaction).updatedAt : undefined;
}
