import type { Instant } from '@safi/core/calendar';
import type { AccountData, Capture, Draft, RecordChange } from '@safi/core/records';

import type { Alert, AlertContext } from '../alerts/alert';
import { createBatch, listGeneratedChanges, stageCapture, type Batch } from '../batch/batch';
import { createAffectedTest } from '../batch/createAffectedTest';
import { isMatchedCapture } from '../captureFields';
import { processCaptures } from '../posting/processCaptures';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { listUnassignedNotices } from '../routing/assignWallet';
import { skipErasedIds } from '../trust/eraseCapture';
import { isIgnoredCapture } from '../trust/isTrustedCapture';
import { reconcileSenderTrust } from '../trust/reconcileSenderTrust';
import { findRepeatedRunId, markRepeatedRuns } from './automationRuns';
import { buildAlertContext, createCapture, type CaptureRejection, type CaptureResult } from './createCapture';
import { reparseCaptures } from './reparseCaptures';

export type IngestOptions = Pick<AlertContext, 'bankPatterns'> & Pick<Capture, 'deviceSource'>;

/**
 * - `posted`: it created a transaction.
 * - `matched`: it joined an existing transaction.
 * - `duplicate`: the account already had this alert.
 */
export type AlertOutcome =
  | { status: 'posted' | 'matched' | 'duplicate' | 'pending' | 'failed' | 'informational'; captureId: string }
  | { status: 'ignored'; reason: CaptureRejection };

export interface IngestPlan {
  changes: RecordChange[];
  /** One per alert, in the order of the alerts. */
  outcomes: AlertOutcome[];
}

function getOutcome(batch: Batch, result: CaptureResult, newCaptures: ReadonlySet<Draft<Capture>>): AlertOutcome {
  if (!result.isKept) return { status: 'ignored', reason: result.reason };
  const capture = batch.captures.findById(result.capture.id) ?? result.capture;
  const { id: captureId, state } = capture;
  if (!newCaptures.has(result.capture) || state === 'merged' || state === 'discarded')
    return { status: 'duplicate', captureId };
  return { status: isMatchedCapture(capture) ? 'matched' : state, captureId };
}

/** Ingests a batch of texts and notifications. An alert that was ingested before changes nothing. */
export function planIngestAlerts(
  data: AccountData,
  alerts: readonly Alert[],
  now: Instant,
  options: IngestOptions = {},
): IngestPlan {
  const batch = createBatch(data, now);
  const context = buildAlertContext(data, options.bankPatterns);
  const newCaptures = new Set<Draft<Capture>>();
  const results = alerts.map((alert): CaptureResult => {
    const result = createCapture(alert, context);
    if (!result.isKept) return result;
    if (isIgnoredCapture(data, result.capture)) return { isKept: false, reason: 'notice' };
    const id = skipErasedIds(batch, findRepeatedRunId(batch, alert) ?? result.capture.id);
    const capture = { ...result.capture, id, deviceSource: options.deviceSource };
    if (batch.captures.findById(id)) return { isKept: true, capture };
    stageCapture(batch, capture);
    newCaptures.add(capture);
    return { isKept: true, capture };
  });
  processCaptures(batch, [...newCaptures]);
  markRepeatedRuns(batch, alerts);
  return {
    changes: listGeneratedChanges(batch),
    outcomes: results.map((result) => getOutcome(batch, result, newCaptures)),
  };
}

/**
 * Processes the waiting texts, such as those that the intake function stored. Every device plans the same changes.
 * With `processedData`, the snapshot of the previous run, it skips the texts that no change since then affects.
 */
export function planAutoPost(
  data: AccountData,
  now: Instant,
  processedData?: AccountData,
  bankPatterns?: AlertContext['bankPatterns'],
): RecordChange[] {
  const batch = createBatch(data, now);
  const hasOutdatedCaptures = reparseCaptures(batch, bankPatterns);
  if (hasOutdatedCaptures) return listGeneratedChanges(batch);
  const reparsed = [...batch.changedCaptures.values()].filter(({ deleted }) => !deleted);
  reconcileSenderTrust(batch);
  const captures = [...listWaitingAlerts(data), ...listUnassignedNotices(data), ...reparsed];
  const isIncremental = processedData && reparsed.length === 0;
  processCaptures(batch, isIncremental ? captures.filter(createAffectedTest(processedData, data)) : captures);
  return listGeneratedChanges(batch);
}
