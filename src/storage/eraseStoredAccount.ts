import type { KeyValueStorage } from '@/services/keyValueStorage';
import { METADATA_KEY } from './accountMetadata';
import { createAccountStorage, getAccountPrefix, removeByPrefix } from './accountStorage';

/** Removes every stored value of `userId`, unsynced writes included. Close its record store first. */
export async function eraseStoredAccount(storage: KeyValueStorage, userId: string): Promise<void> {
  // The cursors go first, so that a kill in between causes a full pull instead of a gap.
  await createAccountStorage(storage, userId).removeItem(METADATA_KEY);
  await removeByPrefix(storage, getAccountPrefix(userId));
}
