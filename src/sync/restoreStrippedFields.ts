import { FIRST_SCHEMA_VERSION, overlayRecord } from '@safi/core/records';

import { readQueuedWrites } from './serverCopy';
import type { SyncContext } from './syncContext';

/**
 * An edit made between the upgrade from version 1 and the next complete pull can start from a stripped record. It has
 * the current version, so the rules would accept it. It therefore gets the fields of another phone's copy first.
 */
export async function restoreStrippedFields(context: SyncContext): Promise<void> {
  const { replica, deviceId } = context.store;
  if (!replica.mayHaveStrippedFields()) return;
  const writes = await readQueuedWrites(context, replica.listUnsyncedRecords());
  const revisions = writes.flatMap(({ queued, serverCopy }) => {
    const base = serverCopy?.stored.record;
    const revised = base && base.deviceId !== deviceId ? overlayRecord(queued, base, FIRST_SCHEMA_VERSION) : queued;
    return revised === queued ? [] : { queued, revised };
  });
  await replica.reviseRecords(revisions);
}
