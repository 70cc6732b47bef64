import { planPriorSpending } from '@safi/core/account';
import type { Instant } from '@safi/core/calendar';
import { splitIntoChunks } from '@safi/core/primitives';
import type { AccountData, Capture, Draft, RecordChange } from '@safi/core/records';

import type { AlertContext } from '../alerts/alert';
import { createBatch, listChanges } from '../batch/batch';
import { compareArrival } from '../captureFields';
import { getCaptureAlert } from '../intake/createCapture';
import { planAutoPost, planIngestAlerts } from '../intake/planIngestAlerts';
import { postConfidentCaptures } from '../review/planAcceptCapture';
import { listWaitingAlerts } from '../review/waitingCaptures';

/** Bounds the time for which one commit blocks the JavaScript thread. */
export const ALERTS_PER_COMMIT = 200;

/** Plans one commit of a longer job. Repeating it changes nothing. */
export type CommitStep = (data: AccountData, now: Instant) => RecordChange[];

interface History extends Pick<AlertContext, 'bankPatterns'> {
  /** The wallets that only a balance chain gives. Each holds where the wording leaves a choice. */
  walletIdByCaptureId: ReadonlyMap<string, string>;
  newTexts: readonly Draft<Capture>[];
  /** The stored texts and statement rows that wait for review. */
  waitingCaptures: readonly Draft<Capture>[];
}

function enableAutoPost(data: AccountData): AccountData {
  return { ...data, profile: { ...data.profile, autoPost: true } };
}

function planAssignWallets(data: AccountData, walletIdByCaptureId: History['walletIdByCaptureId']): RecordChange[] {
  return listWaitingAlerts(data).flatMap((capture): RecordChange[] => {
    const walletId = walletIdByCaptureId.get(capture.id);
    return walletId && !capture.walletId
      ? [{ collection: 'captures', record: { ...capture, walletId }, isGenerated: true }]
      : [];
  });
}

function planPostRows(data: AccountData, rows: readonly Draft<Capture>[], now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  postConfidentCaptures(batch, rows);
  return listChanges(batch);
}

function splitByArrival(captures: readonly Draft<Capture>[]): Draft<Capture>[][] {
  return splitIntoChunks([...captures].sort(compareArrival), ALERTS_PER_COMMIT);
}

/** Returns the commits that post all of a history that looks right, whether or not auto-post is on. */
export function listIngestSteps({
  newTexts,
  waitingCaptures,
  walletIdByCaptureId,
  bankPatterns,
}: History): CommitStep[] {
  const options = { deviceSource: 'history', bankPatterns } as const;
  const rows = waitingCaptures.filter(({ channel, isAutoPostBlocked }) => channel === 'import' && !isAutoPostBlocked);
  return [
    ...splitByArrival(newTexts).map(
      (texts): CommitStep =>
        (data, now) =>
          planIngestAlerts(enableAutoPost(data), texts.map(getCaptureAlert), now, options).changes,
    ),
    (data) => planAssignWallets(data, walletIdByCaptureId),
    (data, now) => planAutoPost(enableAutoPost(data), now),
    ...splitByArrival(rows).map(
      (chunk): CommitStep =>
        (data, now) =>
          planPostRows(data, chunk, now),
    ),
    (data) => planPriorSpending(data),
  ];
}
