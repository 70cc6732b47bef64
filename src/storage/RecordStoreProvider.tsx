import type { AccountData, RecordAddress } from '@safi/core/records';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LookupCacheProvider } from './LookupCacheProvider';
import type { RecordStore, RecordStoreState } from './recordStore';

const RecordStoreContext = createContext<RecordStore | undefined>(undefined);

interface RecordStoreProviderProps {
  store: RecordStore;
  children: ReactNode;
}

export function RecordStoreProvider({ store, children }: RecordStoreProviderProps): ReactElement {
  return (
    <RecordStoreContext.Provider value={store}>
      <LookupCacheProvider key={store.userId} store={store}>
        {children}
      </LookupCacheProvider>
    </RecordStoreContext.Provider>
  );
}

export function useRecordStore(): RecordStore {
  const store = useContext(RecordStoreContext);
  if (!store) throw new Error('useRecordStore requires a RecordStoreProvider');
  return store;
}

/** `selectValue` must return a primitive or a part of the state, not a new object. */
export function useRecordStoreState<Value>(selectValue: (state: RecordStoreState) => Value): Value {
  return useStore(useRecordStore().state, selectValue);
}

function requireAccountData(data: AccountData | undefined): AccountData {
  if (!data) throw new Error('account data is undefined before onboarding');
  return data;
}

/** Returns the active ledger. */
export function useAccountData(): AccountData {
  return requireAccountData(useRecordStoreState(({ data }) => data));
}

export function usePersonalAccountData(): AccountData {
  return requireAccountData(useRecordStoreState(({ personalData }) => personalData));
}

/** Returns undefined when this device has no ledger with `ledgerId`. */
export function useLedgerData(ledgerId: string): AccountData | undefined {
  const { getLedgerData } = useRecordStore();
  return useRecordStoreState(() => getLedgerData(ledgerId));
}

/** True while the server does not have this device's version of the record. */
export function useIsRecordUnsynced(address: RecordAddress): boolean {
  const { isRecordUnsynced } = useRecordStore();
  return useRecordStoreState(() => isRecordUnsynced(address));
}
