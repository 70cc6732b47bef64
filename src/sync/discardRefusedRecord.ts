import { COLLECTIONS, type StoredRecord } from '@safi/core/records';

import { readServerCopy } from './serverCopy';
import type { SyncContext } from './syncContext';

/**
 * Replaces `refused` with the server's copy, or removes it when the server has none. A denied read rejects too:
 * treating it as a missing copy would remove a record that the server holds.
 */
export async function discardRefusedRecord(context: SyncContext, refused: StoredRecord): Promise<void> {
  const serverCopy = await readServerCopy(context, refused);
  if (!serverCopy && COLLECTIONS[refused.collection].scope === 'root') {
    throw new Error(`the only copy of a record of "${refused.collection}" cannot be discarded`);
  }
  await context.store.replica.revertRecord(refused, serverCopy?.stored);
}
