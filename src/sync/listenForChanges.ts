import type { RemoteChanges, RemoteQuery } from '@/services/remoteStore';
import { filterJoinedLedgers, isActiveDevice } from './activeDevice';
import { applyDocuments } from './applyDocuments';
import type { SyncContext } from './syncContext';

interface ListenHandlers {
  /** The user's ledgers, plan or active phone changed, so the queries are out of date. */
  onAccessChange: () => void;
  onError: (error: unknown) => void;
}

/**
 * Stores the changes of `queries` as they arrive. Cursors stay where they are, so the next pull repeats whatever
 * fails here. Returns the function that unsubscribes.
 */
export function listenForChanges(
  context: SyncContext,
  queries: readonly RemoteQuery[],
  { onAccessChange, onError }: ListenHandlers,
): () => void {
  const { store, remoteStore } = context;
  const ledgerIds = new Set(queries.map(({ ledgerId }) => ledgerId));
  const initialAccess = getAccessKey();

  function getAccessKey(): string {
    return JSON.stringify([store.state.getState().personalData?.entitlement, isActiveDevice(context)]);
  }

  function hasMembershipChange({ collection }: RemoteQuery, { documents, removedIds }: RemoteChanges): boolean {
    return collection === 'ledgers' && (removedIds.length > 0 || documents.some(({ id }) => !ledgerIds.has(id)));
  }

  function selectSyncedChanges({ collection }: RemoteQuery, changes: RemoteChanges): RemoteChanges {
    if (collection !== 'ledgers' || isActiveDevice(context)) return changes;
    return { ...changes, documents: filterJoinedLedgers(changes.documents, store.userId) };
  }

  async function handleChanges(query: RemoteQuery, reportedChanges: RemoteChanges): Promise<void> {
    const changes = selectSyncedChanges(query, reportedChanges);
    if (hasMembershipChange(query, changes)) return onAccessChange();
    await applyDocuments(context, query, changes.documents);
    if (getAccessKey() !== initialAccess) onAccessChange();
  }

  const unsubscribers = queries.map((query) =>
    remoteStore.subscribeToQuery(query, {
      onChange: (changes) => void handleChanges(query, changes).catch(onError),
      onError,
    }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
