import { TEST_USER_ID } from '@safi/core/testing';
import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesProvider } from '@/services/services';
import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { createFakeStorage, type FakeStorage } from '~/dev/fakes/fakeStorage';
import { buildTransactionChange, openTestStore } from '~/test/sync/testPhone';
import { RecordStoreProvider, useAccountData, useIsRecordUnsynced, useOpenRecordStore, type RecordStore } from '.';

const coffee = buildTransactionChange({ id: 'coffee' });

function createWrapper(storage: FakeStorage, store?: RecordStore) {
  const services = { ...createFakeDeviceServices(), ...createFakeBackend().createClient(), storage };
  return function Wrapper({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        {store ? <RecordStoreProvider store={store}>{children}</RecordStoreProvider> : children}
      </ServicesProvider>
    );
  };
}

test('useAccountData follows a commit', async () => {
  const { storage, store } = await openTestStore();
  const { result } = renderHook(useAccountData, { wrapper: createWrapper(storage, store) });

  await act(() => store.commitChanges([coffee]));

  expect(result.current.transactions).toMatchObject([{ records: [{ id: 'coffee' }] }]);
});

test('useIsRecordUnsynced turns false on the acknowledgement', async () => {
  const { storage, store } = await openTestStore();
  await store.commitChanges([coffee]);
  const { result } = renderHook(() => useIsRecordUnsynced(coffee), { wrapper: createWrapper(storage, store) });
  expect(result.current).toBe(true);

  await act(() => store.replica.applyRemoteRecords(store.replica.listUnsyncedRecords()));

  expect(result.current).toBe(false);
});

test('a lookup result is available offline after a restart', async () => {
  const { storage, store } = await openTestStore();
  const renderLookup = (queryFn: () => Promise<string>) =>
    renderHook(() => useQuery({ queryKey: ['atms'], queryFn }).data, { wrapper: createWrapper(storage, store) });
  const { unmount } = renderLookup(() => Promise.resolve('Tahrir'));
  await waitFor(() => expect(JSON.stringify(storage.getEntries())).toContain('Tahrir'), { timeout: 10_000 });
  unmount();

  const { result } = renderLookup(() => Promise.reject(new Error('offline')));

  await waitFor(() => expect(result.current).toBe('Tahrir'));
});

test('a lookup with a gcTime of 0 is not stored while it is in use', async () => {
  const { storage, store } = await openTestStore();
  function useLookups() {
    useQuery({ queryKey: ['invites'], queryFn: () => 'invitee@example.com', gcTime: 0 });
    useQuery({ queryKey: ['atms'], queryFn: () => 'Tahrir' });
  }

  renderHook(useLookups, { wrapper: createWrapper(storage, store) });
  await waitFor(() => expect(JSON.stringify(storage.getEntries())).toContain('Tahrir'), { timeout: 10_000 });

  expect(JSON.stringify(storage.getEntries())).not.toContain('invitee@example.com');
});

test('no lookup is stored after the store has closed', async () => {
  const { storage, store } = await openTestStore();
  await store.closeStore();

  const { result } = renderHook(() => useQuery({ queryKey: ['atms'], queryFn: () => 'Tahrir' }).data, {
    wrapper: createWrapper(storage, store),
  });

  await waitFor(() => expect(result.current).toBe('Tahrir'));
  expect(Object.keys(storage.getEntries()).join()).not.toContain('lookups');
});

describe('useOpenRecordStore', () => {
  function renderOpenStore(storage: FakeStorage) {
    return renderHook(useOpenRecordStore, { initialProps: TEST_USER_ID, wrapper: createWrapper(storage) });
  }

  test('drops the previous account as soon as userId changes', async () => {
    const { result, rerender } = renderOpenStore(createFakeStorage());
    await waitFor(() => expect(result.current.status).toBe('open'));

    rerender('user2');

    expect(result.current.status).toBe('opening');
    await waitFor(() => expect(result.current).toMatchObject({ store: { userId: 'user2' } }));
  });

  test('reports a newer format', async () => {
    const { result } = renderOpenStore(createFakeStorage({ 'account/user1/v2/metadata': '{}' }));

    await waitFor(() => expect(result.current).toMatchObject({ status: 'failed', isNewerFormat: true }));
  });

  test('opens on retry after a read failure', async () => {
    const storage = createFakeStorage();
    storage.failReads('deviceId');
    const { result } = renderOpenStore(storage);
    await waitFor(() => expect(result.current.status).toBe('failed'));
    storage.clearFailures();

    act((result.current as { retryOpen: () => void }).retryOpen);

    await waitFor(() => expect(result.current.status).toBe('open'));
  });
});
