import { DAY_MS } from '@safi/core/calendar';
import { getPersonalLedgerId, type StoredRecord, type Transaction } from '@safi/core/records';
import { createTestAccount } from '@safi/core/testing';
import { deleteApp, getApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createConnectivityState } from '@/services/connectivity';
import type { RemoteQuery, RemoteStore } from '@/services/remoteStore';
import { openRecordStore } from '@/storage/openRecordStore';
import { createSyncEngine } from '@/sync/syncEngine';
import { createEmulatorAccount, type Login } from '../../dev/emulators/emulatorAdmin';
import { LOOPBACK_HOST } from '../../dev/emulators/emulatorConfig';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createEmulatorServices } from '../../dev/firebase/emulatorServices';
import { waitUntil } from '../browser/waitUntil';
import { buildServerRecord, buildTransactionChange } from './testPhone';

const cleanups: (() => Promise<void>)[] = [];

export function buildProEntitlement({ userId }: Login) {
  const record = { id: userId, plan: 'pro', proExpiresAt: Date.now() + DAY_MS } as const;
  return buildServerRecord({ collection: 'entitlements', record });
}

export function buildAccountRecords({ userId }: Login) {
  return createTestAccount({}, { userId }).getRecords();
}

export function buildEntry({ userId }: Login, overrides: Partial<Transaction>) {
  return buildTransactionChange({ ledgerId: getPersonalLedgerId(userId), ...overrides });
}

export async function createAccount(buildRecords: (login: Login) => StoredRecord[] = buildAccountRecords) {
  const userId = randomUUID();
  const login = { userId, email: `${userId}@example.com`, password: randomUUID() };
  await createEmulatorAccount(login, buildRecords(login));
  return login;
}

export function createProAccount() {
  return createAccount((login) => [...buildAccountRecords(login), buildProEntitlement(login)]);
}

/** The emulator can lose a write that overlaps the start of a listener, so tests wait for each first snapshot. */
function trackSubscriptions(remoteStore: RemoteStore) {
  const { subscribeToQuery } = remoteStore;
  const hasSnapshotByQuery = new Map<RemoteQuery, boolean>();
  remoteStore.subscribeToQuery = (query, { onChange, onError }) => {
    hasSnapshotByQuery.set(query, false);
    const unsubscribe = subscribeToQuery(query, {
      onError,
      onChange(changes) {
        hasSnapshotByQuery.set(query, true);
        onChange(changes);
      },
    });
    return () => {
      hasSnapshotByQuery.delete(query);
      unsubscribe();
    };
  };
  return (collection: RemoteQuery['collection']) =>
    waitUntil(() => {
      expect([...hasSnapshotByQuery.keys()]).toContainEqual(expect.objectContaining({ collection }));
      expect([...hasSnapshotByQuery.values()]).not.toContain(false);
    });
}

/** Returns a signed-in phone on the real Firebase SDK, whose sync has not started. */
export async function signInPhone({ userId, email, password }: Login, clockOffsetMs = 0) {
  const appName = randomUUID();
  const services = {
    ...createEmulatorServices({ host: LOOPBACK_HOST, authPersistence: inMemoryPersistence, appName }),
    storage: createFakeStorage(),
    connectivity: createConnectivityState(),
    clock: { getNow: () => Date.now() + clockOffsetMs },
    idGenerator: { createId: randomUUID },
  };
  await services.auth.signIn({ provider: 'password', email, password });
  const waitUntilListening = trackSubscriptions(services.remoteStore);
  const store = await openRecordStore(services, userId);
  const engine = createSyncEngine(services, store);
  const firestore = getFirestore(getApp(appName));

  async function startSync() {
    const stopSync = engine.startSync();
    cleanups.push(() => {
      stopSync();
      return deleteApp(getApp(appName));
    });
    await engine.syncNow();
  }

  async function setOnline(isOnline: boolean) {
    await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    services.connectivity.setOnline(isOnline);
  }

  return { ...services, store, firestore, startSync, setOnline, waitUntilListening, getStatus: engine.status.getState };
}

export async function startPhone(login: Login) {
  const phone = await signInPhone(login);
  await phone.startSync();
  await phone.waitUntilListening('ledgers');
  return phone;
}

export function setUpEmulatorPhones() {
  beforeAll(() => setLogLevel('silent'));
  afterEach(() => Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp())));
}
