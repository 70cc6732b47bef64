import { createContext, useContext, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { subscribeToForeground } from '@/services/appLifecycle';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import type { SyncStatus } from './syncContext';
import { createSyncEngine, type SyncEngine } from './syncEngine';

const SyncEngineContext = createContext<SyncEngine | undefined>(undefined);

/** Syncs the store of the enclosing `RecordStoreProvider` while it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const { remoteStore, connectivity, clock, appLifecycle } = useServices();
  const store = useRecordStore();
  const engine = useMemo(
    () => createSyncEngine({ remoteStore, connectivity, clock }, store),
    [remoteStore, connectivity, clock, store],
  );
  useEffect(() => engine.startSync(), [engine]);
  // The system closes the connections of a suspended app without an event.
  useEffect(() => subscribeToForeground(appLifecycle, () => void engine.syncNow()), [appLifecycle, engine]);
  return <SyncEngineContext.Provider value={engine}>{children}</SyncEngineContext.Provider>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider');
  return engine;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine().status);
}

/** Returns the action behind pull-to-refresh and Retry. */
export function useSyncNow(): SyncEngine['syncNow'] {
  return useSyncEngine().syncNow;
}

export function useDiscardRefusedRecord(): SyncEngine['discardRefusedRecord'] {
  return useSyncEngine().discardRefusedRecord;
}
