import type { Instant } from '@safi/core/calendar';
import { planActiveDay, planRevokeActiveDay } from '@safi/core/ledger';
import type { AccountData, RecordChange } from '@safi/core/records';

import { withdrawAnswers } from '../answers/captureAnswers';
import { addChanges, createBatch, listChanges, stageCapture } from '../batch/batch';
import { isParsedCapture, isWaitingCapture } from '../captureFields';
import { planForgetMerchantRules } from '../learning/merchantRules';
import { unpostCapture } from '../posting/unpostCapture';

/** Returns the ids that Undo needs after `changes` were committed. */
export function listPostedCaptureIds(changes: readonly RecordChange[]): string[] {
  return changes.flatMap(({ collection, record }) =>
    collection === 'captures' && record.state === 'posted' ? [record.id] : [],
  );
}

export function planDiscardCaptures(data: AccountData, captureIds: readonly string[], now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  for (const capture of captureIds.map(batch.captures.findById)) {
    if (capture && isWaitingCapture(capture)) stageCapture(batch, { ...capture, state: 'discarded' });
  }
  if (batch.changedCaptures.size > 0) addChanges(batch, planActiveDay(data, now));
  return listChanges(batch);
}

/** Returns posted, merged or discarded captures to the inbox, restores their quota and blocks them from auto-posting. */
export function planUndoCaptures(data: AccountData, captureIds: readonly string[], now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  withdrawAnswers(batch, captureIds);
  addChanges(batch, planForgetMerchantRules(data, captureIds));
  for (const captureId of captureIds) {
    const capture = batch.captures.findById(captureId);
    if (capture?.state === 'discarded') {
      stageCapture(batch, { ...capture, state: capture.parsed ? 'pending' : 'failed', isAutoPostBlocked: true });
    } else if (isParsedCapture(capture) && (capture.state === 'posted' || capture.state === 'merged')) {
      unpostCapture(batch, { ...capture, isMatchRejected: undefined });
    }
  }
  const changes = listChanges(batch);
  return [...changes, ...planRevokeActiveDay(data, changes, now)];
}
