import type { Instant } from '@safi/core/calendar';
import { memoizeByPartition, type AccountData, type Capture, type MonthPartition } from '@safi/core/records';

import { listCaptureKeys } from '../batch/indexKeys';
import { createRecordIndex } from '../batch/recordIndex';
import { isAutomaticArrival } from '../captureFields';

export type HandledState = Extract<Capture['state'], 'posted' | 'discarded'>;

type CaptureData = Pick<AccountData, 'captures'>;

const MAX_RECENT_COUNT = 200;

/** The `updatedAt` of an auto-posted capture is a version counter and not a time. */
function getHandledAt({ updatedAt, receivedAt }: Capture): Instant {
  return Math.max(updatedAt, receivedAt);
}

function selectRecent(captures: Capture[]): Capture[] {
  return captures.sort((first, second) => getHandledAt(second) - getHandledAt(first)).slice(0, MAX_RECENT_COUNT);
}

const selectRecentInPartition = memoizeByPartition(({ records }: MonthPartition<Capture>, state: HandledState) =>
  selectRecent(records.filter((capture) => capture.state === state)),
);

/** Returns the captures that most recently entered `state`, latest first. */
export function listRecentCaptures(data: CaptureData, state: HandledState): Capture[] {
  return selectRecent(data.captures.flatMap((partition) => selectRecentInPartition(partition, state)));
}

/** Returns the newest capture other than a statement row. */
export function findLatestAlert(data: CaptureData): Capture | undefined {
  for (const { records } of data.captures) {
    const capture = records.find(({ channel }) => channel !== 'import');
    if (capture) return capture;
  }
  return undefined;
}

/** Returns a function that finds a live capture by id. Unlike `findInPartitions`, it suits thousands of lookups. */
export function createCaptureLookup({ captures }: CaptureData): (captureId: string) => Capture | undefined {
  const { findById } = createRecordIndex(captures, ({ receivedAt }) => receivedAt, listCaptureKeys);
  return (captureId) => {
    const capture = findById(captureId);
    return capture?.deleted ? undefined : capture;
  };
}

/** Returns the texts and notifications that `previousData` lacks, without those that the user pasted or imported. */
export function listArrivedCaptures(previousData: CaptureData, data: AccountData): Capture[] {
  const findPreviousCapture = createCaptureLookup(previousData);
  return data.captures
    .filter((partition) => !previousData.captures.includes(partition))
    .flatMap(({ records }) => records)
    .filter((capture) => isAutomaticArrival(capture, data.profile.createdAt) && !findPreviousCapture(capture.id));
}
