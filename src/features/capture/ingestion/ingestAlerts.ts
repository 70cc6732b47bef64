import { planIngestAlerts, type Alert, type IngestOptions } from '@safi/core/capture';

import type { Clock } from '@/services/clock';
import type { RecordStore } from '@/storage/recordStore';

export interface IngestContext extends Pick<IngestOptions, 'bankPatterns'> {
  store: RecordStore;
  clock: Clock;
}

/** Resolves when the alerts are durable. Idempotent. */
export async function ingestAlerts(
  { store, clock, bankPatterns }: IngestContext,
  alerts: readonly Alert[],
  deviceSource: IngestOptions['deviceSource'],
): Promise<void> {
  if (alerts.length === 0) return;
  await store.commitPersonalChanges(
    (data) => planIngestAlerts(data, alerts, clock.getNow(), { deviceSource, bankPatterns }).changes,
  );
}
