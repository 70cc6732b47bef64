import { deriveId, type AccountData, type Capture, type Draft } from '@safi/core/records';

import type { Alert } from '../alerts/alert';
import { stageCapture, type Batch } from '../batch/batch';
import { deriveCaptureId, derivePreviousRunId } from './createCapture';

const RECENT_MONTH_COUNT = 2;
/** This many consecutive texts with one run each show that only one automation handles their sender. */
const SINGLE_RUN_TEXT_COUNT = 5;

/** Returns the capture that another automation run made of the text of `alert`, seconds earlier. */
function findEarlierRun(batch: Batch, alert: Alert): Draft<Capture> | undefined {
  if (!alert.isFromAutomation) return undefined;
  const capture =
    batch.captures.findById(derivePreviousRunId(alert)) ?? batch.captures.findById(deriveCaptureId(alert));
  return capture?.receivedAt === alert.receivedAt ? undefined : capture;
}

function hasSingleAutomation({ captures }: AccountData, { channel, sender, receivedAt }: Draft<Capture>): boolean {
  const recentTexts = captures
    .slice(0, RECENT_MONTH_COUNT)
    .flatMap(({ records }) => records)
    .filter((text) => text.deviceSource === 'queue' && text.receivedAt < receivedAt)
    .filter((text) => text.channel === channel && text.sender === sender)
    .slice(0, SINGLE_RUN_TEXT_COUNT);
  return recentTexts.length === SINGLE_RUN_TEXT_COUNT && !recentTexts.some(({ hasRepeatedRun }) => hasRepeatedRun);
}

/**
 * Returns the capture id of a run that repeats a text, or undefined for a first run. With a single automation, the bank
 * sent the text twice, so the repeat gets its own id and matching decides whether it is a second payment.
 */
export function findRepeatedRunId(batch: Batch, alert: Alert): string | undefined {
  const earlierRun = findEarlierRun(batch, alert);
  if (!earlierRun) return undefined;
  return hasSingleAutomation(batch.data, earlierRun) ? deriveId(earlierRun.id, alert.receivedAt) : earlierRun.id;
}

export function markRepeatedRuns(batch: Batch, alerts: readonly Alert[]): void {
  for (const alert of alerts) {
    const earlierRun = findEarlierRun(batch, alert);
    if (earlierRun && !earlierRun.deleted && !earlierRun.hasRepeatedRun)
      stageCapture(batch, { ...earlierRun, hasRepeatedRun: true });
  }
}
