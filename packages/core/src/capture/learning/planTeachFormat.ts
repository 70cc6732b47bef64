import type { Instant } from '@safi/core/calendar';
import { findInPartitions, type AccountData, type RecordChange } from '@safi/core/records';

import { addChanges, createBatch, listChanges } from '../batch/batch';
import { CaptureError } from '../posting/captureError';
import { processCaptures } from '../posting/processCaptures';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { applySenderFormats, buildSenderFormat, type FormatSample } from './senderFormats';

/**
 * Stores the format of an unreadable capture, and reads it and the sender's other unreadable captures with it.
 * Throws a `CaptureError` when `sample.amountSpan` is not an amount.
 */
export function planTeachFormat(
  data: AccountData,
  captureId: string,
  sample: FormatSample,
  now: Instant,
): RecordChange[] {
  const capture = findInPartitions(data.captures, captureId);
  if (capture?.state !== 'failed') return [];
  const format = buildSenderFormat(capture, sample);
  if (!applySenderFormats(capture, [format])) throw new CaptureError('missingAmount', captureId);

  const batch = createBatch(data, now);
  addChanges(batch, [{ collection: 'senderFormats', record: format }]);
  processCaptures(
    batch,
    listWaitingAlerts(data).filter(({ state }) => state === 'failed'),
  );
  return listChanges(batch);
}
