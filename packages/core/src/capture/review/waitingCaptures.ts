import { sumBy } from '@safi/core/primitives';
import {
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
} from '@safi/core/records';

import { isWaitingCapture } from '../captureFields';

export interface WaitingSummary {
  waitingCount: number;
  hasStatementRows: boolean;
}

type CaptureData = Pick<AccountData, 'captures'>;

const summarizePartition = memoizeByPartition(({ records }: MonthPartition<Capture>) => {
  const captures = records.filter(isWaitingCapture);
  return { captures, alerts: captures.filter(({ channel }) => channel !== 'import') };
});

/** Returns the pending and unreadable captures, newest first. */
export function listWaitingCaptures(data: CaptureData): Capture[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).captures);
}

/** Returns the waiting captures other than statement rows, newest first. */
export function listWaitingAlerts(data: CaptureData): Draft<Capture>[] {
  return data.captures.flatMap((partition) => summarizePartition(partition).alerts);
}

export function getWaitingSummary(data: CaptureData): WaitingSummary {
  const summaries = data.captures.map((partition) => summarizePartition(partition));
  return {
    waitingCount: sumBy(summaries, ({ captures }) => captures.length),
    hasStatementRows: summaries.some(({ captures, alerts }) => captures.length > alerts.length),
  };
}
