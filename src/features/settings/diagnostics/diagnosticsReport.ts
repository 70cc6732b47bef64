import type { Instant } from '@safi/core/calendar';
import type { ErrorSummary } from '@safi/core/primitives';
import {
  captureSchema,
  memoizeByPartition,
  type Capture,
  type MonthPartition,
  type MonthPartitions,
} from '@safi/core/records';

import type { ErrorEntry } from '@/diagnostics';
import type { SyncState } from '@/features/account';

interface TextCount {
  state: Capture['state'];
  count: number;
}

/** Holds no amount, name, text or account id. */
export interface DiagnosticsReport {
  appVersion: string;
  operatingSystem: string;
  textCounts: TextCount[];
  sync: { state: SyncState; unsyncedCount: number; refusedCount: number; lastSyncedAt: Instant | undefined };
  errors: readonly ErrorEntry[];
}

const countPartitionTexts = memoizeByPartition(({ records }: MonthPartition<Capture>) => {
  const countByState = new Map<Capture['state'], number>();
  for (const { channel, state } of records) {
    if (channel !== 'import') countByState.set(state, (countByState.get(state) ?? 0) + 1);
  }
  return countByState;
});

/** Returns the number of bank texts in each capture state. Statement rows are excluded. */
export function countTextsByState(captures: MonthPartitions<Capture>): TextCount[] {
  return captureSchema.shape.state.options.map((state) => ({
    state,
    count: captures.reduce((count, partition) => count + (countPartitionTexts(partition).get(state) ?? 0), 0),
  }));
}

function formatErrorType({ type, code }: ErrorSummary): string {
  return code === undefined ? type : `${type} (${code})`;
}

export function formatErrorChain(chain: readonly ErrorSummary[]): string {
  return chain.map((summary) => [formatErrorType(summary), ...summary.frames].join('\n    at ')).join('\nCaused by ');
}

function formatErrorEntry({ operation, chain, occurrenceCount, lastOccurredAt }: ErrorEntry): string {
  return `\n${new Date(lastOccurredAt).toISOString()} ${operation} x${occurrenceCount}\n${formatErrorChain(chain)}`;
}

/** Returns the content of the shared file. Developers read it, so it is always in English. */
export function formatReport({ appVersion, operatingSystem, textCounts, sync, errors }: DiagnosticsReport): string {
  return [
    `Safi ${appVersion} on ${operatingSystem}`,
    `Bank texts: ${textCounts.map(({ state, count }) => `${count} ${state}`).join(', ')}`,
    `Sync: ${sync.state}, ${sync.unsyncedCount} unsynced, ${sync.refusedCount} refused`,
    `Last sync: ${sync.lastSyncedAt === undefined ? 'none since app start' : new Date(sync.lastSyncedAt).toISOString()}`,
    `Errors: ${errors.length}`,
    ...errors.map(formatErrorEntry),
  ].join('\n');
}
