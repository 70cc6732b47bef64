import { COLLECTION_NAMES, COLLECTIONS, type CollectionDefinition } from '@safi/core/records';

import type { RemoteQuery } from '@/services/remoteStore';

/** Returns one query for each collection of `scope`. */
export function listQueries(scope: CollectionDefinition['scope'], userId: string, ledgerId?: string): RemoteQuery[] {
  const collections = COLLECTION_NAMES.filter((collection) => COLLECTIONS[collection].scope === scope);
  return collections.map((collection) => ({ collection, userId, ledgerId }));
}
