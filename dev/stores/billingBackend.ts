import { hasPro } from '@safi/core/account';
import type { Entitlement, StoreName } from '@safi/core/records';
import { TEST_NOW } from '@safi/core/testing';

import { runCallable } from '../../functions/src/runCallable';
import type { ServerServices } from '../../functions/src/serverServices';
import type { Caller } from '../../functions/src/shared/callableHandler';
import { getRecord } from '../../functions/src/shared/serverRecords';
import { createFakeBackend } from '../fakes/fakeBackend';
import { createFakeClock, type FakeClock } from '../fakes/fakeClock';
import { startMockAppStore, type MockAppStore } from './mockAppStore';
import { startMockPlayStore, type MockPlayStore } from './mockPlayStore';

interface BillingUser extends Caller {
  getAccountToken: (store?: StoreName) => Promise<string>;
  verifyPurchase: (store: StoreName, proof: string) => Promise<{ isActive: boolean }>;
  getEntitlement: () => Promise<Entitlement | undefined>;
  hasPro: () => Promise<boolean>;
}

interface BillingBackend {
  services: ServerServices;
  clock: FakeClock;
  appStore: MockAppStore;
  playStore: MockPlayStore;
  buyer: BillingUser;
  otherUser: BillingUser;
}

const shutdownCallbacks: (() => void)[] = [];
afterEach(() => shutdownCallbacks.splice(0).forEach((stopServer) => stopServer()));

function createBillingUser(userId: string, services: ServerServices): BillingUser {
  const caller = { userId, email: '', authenticatedAt: TEST_NOW };
  const getEntitlement: BillingUser['getEntitlement'] = () =>
    getRecord(services.database, 'entitlements', { id: userId }, userId);
  return {
    ...caller,
    getAccountToken: async (store = 'appStore') =>
      (await runCallable('getAccountToken', { store }, caller, services)).accountToken,
    verifyPurchase: (store, proof) => runCallable('verifyPurchase', { store, proof }, caller, services),
    getEntitlement,
    hasPro: async () => hasPro({ entitlement: await getEntitlement() }, services.getNow()),
  };
}

/** Runs the real handlers and store adapters against mock stores, until the test ends. `settings` replaces both secrets. */
export async function startBillingBackend(settings?: unknown): Promise<BillingBackend> {
  const [appStore, playStore] = await Promise.all([startMockAppStore(settings), startMockPlayStore(settings)]);
  shutdownCallbacks.push(appStore.stopServer, playStore.stopServer);

  const clock = createFakeClock(() => TEST_NOW);
  const stores = { appStore: appStore.api, playStore: playStore.api };
  const services = { ...createFakeBackend({ clock }).serverServices, stores, logFailure: jest.fn() };
  return {
    services,
    clock,
    appStore,
    playStore,
    buyer: createBillingUser('buyer', services),
    otherUser: createBillingUser('otherUser', services),
  };
}
