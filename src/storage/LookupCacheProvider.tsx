import { DAY_MS } from '@safi/core/calendar';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement, type ReactNode } from 'react';

import { createErrorReporter } from '@/diagnostics';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { useServices } from '@/services/services';
import { createAccountStorage } from './accountStorage';
import type { RecordStore } from './recordStore';

const MAX_LOOKUP_AGE_MS = 30 * DAY_MS;

interface LookupCacheProviderProps {
  store: RecordStore;
  children: ReactNode;
}

/** A lookup whose refresh failed offline keeps its last result. One with a `gcTime` of 0 is never stored. */
function shouldStoreLookup({ state, gcTime }: Query): boolean {
  return gcTime > 0 && state.data !== undefined && Date.now() - state.dataUpdatedAt < MAX_LOOKUP_AGE_MS;
}

/** The persister throttles its writes, so one can come due after sign-out has erased the account. */
function createLookupStorage(storage: KeyValueStorage, store: RecordStore): KeyValueStorage {
  const accountStorage = createAccountStorage(storage, store.userId);
  return {
    ...accountStorage,
    setItem: (key, value) => (store.isClosed() ? Promise.resolve() : accountStorage.setItem(key, value)),
  };
}

function createLookupCache(storage: KeyValueStorage): PersistQueryClientProviderProps {
  return {
    // Offline, a lookup fails at once instead of pausing, so that its screen can say "Needs connection".
    client: new QueryClient({
      queryCache: new QueryCache({ onError: createErrorReporter('runQuery') }),
      mutationCache: new MutationCache({ onError: createErrorReporter('runMutation') }),
      defaultOptions: {
        queries: { gcTime: Infinity, networkMode: 'always', retry: false },
        mutations: { gcTime: 0, networkMode: 'always' },
      },
    }),
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: 'lookups' }),
      maxAge: MAX_LOOKUP_AGE_MS,
      dehydrateOptions: { shouldDehydrateQuery: shouldStoreLookup },
    },
  };
}

/** Provides the query client behind `useQuery`, for results that can be fetched again: prices, ATMs, bank patterns. */
export function LookupCacheProvider({ store, children }: LookupCacheProviderProps): ReactElement {
  const { storage } = useServices();
  const [lookupCache] = useState(() => createLookupCache(createLookupStorage(storage, store)));
  return <PersistQueryClientProvider {...lookupCache}>{children}</PersistQueryClientProvider>;
}
