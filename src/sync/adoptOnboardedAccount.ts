import { COLLECTIONS, GENERATED_UPDATED_AT, isNewerRecord, type StoredRecord } from '@safi/core/records';

import { readQueuedWrites } from './serverCopy';
import type { SyncContext } from './syncContext';

function isOnboardingRecord({ collection, record }: StoredRecord): boolean {
  return COLLECTIONS[collection].scope === 'root' && record.updatedAt === GENERATED_UPDATED_AT;
}

/**
 * When two phones onboard one account, their profiles and ledgers tie on `updatedAt`. The server's copy may already be
 * in use, so a queued one that would win the tie takes over the server's fields before it is sent.
 */
export async function adoptOnboardedAccount(context: SyncContext): Promise<void> {
  const queuedRecords = context.store.replica.listUnsyncedRecords().filter(isOnboardingRecord);
  for (const { queued, serverCopy } of await readQueuedWrites(context, queuedRecords)) {
    if (serverCopy && isNewerRecord(queued.record, serverCopy.stored.record)) {
      await context.store.commitChanges([{ ...serverCopy.stored, isGenerated: true }]);
    }
  }
}
