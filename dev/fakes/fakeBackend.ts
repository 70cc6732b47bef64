import type { IntakeRequest, IntakeResponse } from '@safi/core/api';
import type { StoredRecord } from '@safi/core/records';

import type { BackendServices } from '@/services/backendServices';
import type { Clock } from '@/services/clock';
import type { Connectivity } from '@/services/connectivity';
import { createAlertReceiver } from '../../functions/src/intake/receiveAlert';
import type { ServerServices } from '../../functions/src/serverServices';
import { createFakeAuth, type FakeAccount, type FakeAuth } from './fakeAuth';
import { createFakeRemoteMediaStore } from './fakeRemoteMediaStore';
import { createFakeRemoteServer, type FakeRemoteServer } from './fakeRemoteServer';
import { createFakeRemoteStore, type FakeRemoteStore } from './fakeRemoteStore';
import { createFakeServerFunctions } from './fakeServerFunctions';
import { createFakeServerServices } from './fakeServerServices';

interface SeededAccount extends FakeAccount {
  records?: readonly StoredRecord[];
}

interface FakeBackendOptions {
  accounts?: readonly SeededAccount[];
  clock?: Clock;
}

interface FakeClientOptions {
  signedInUserId?: string;
  /** Every request of the client fails while it is offline. Without it the client is always online. */
  connectivity?: Connectivity;
}

export interface FakeBackendClient extends BackendServices {
  auth: FakeAuth;
  remoteStore: FakeRemoteStore;
}

export interface FakeBackend {
  server: FakeRemoteServer;
  serverServices: ServerServices;
  addAccount: (account: SeededAccount) => void;
  /** Returns the services of one phone. */
  createClient: (options?: FakeClientOptions) => FakeBackendClient;
  /** Runs the real intake for `userId`, without a token. */
  deliverAlert: (userId: string, request: IntakeRequest) => Promise<IntakeResponse>;
}

/** An in-memory Firebase project that runs the real function handlers. */
export function createFakeBackend(options: FakeBackendOptions = {}): FakeBackend {
  const clock = options.clock ?? { getNow: Date.now };
  const accounts: FakeAccount[] = [];
  const server = createFakeRemoteServer([], clock);
  const services = createFakeServerServices(server, clock, accounts);
  const alertReceiver = createAlertReceiver(services);

  function addAccount({ records = [], ...account }: SeededAccount): void {
    accounts.push(account);
    server.writeRecords(records, { userId: account.userId });
  }

  function createClient({ signedInUserId, connectivity }: FakeClientOptions = {}): FakeBackendClient {
    const isOnline = (): boolean => connectivity?.isOnline() ?? true;
    const auth = createFakeAuth({ accounts, signedInUserId, isOnline });
    const remoteStore = createFakeRemoteStore(server);

    function updateConnection(): void {
      remoteStore.setConnection({ isOnline: isOnline(), isSignedIn: auth.getUser() !== undefined });
    }
    updateConnection();
    auth.subscribeToUser(updateConnection);
    connectivity?.subscribeToStatus(updateConnection);

    return {
      auth,
      remoteStore,
      remoteMediaStore: createFakeRemoteMediaStore(server, auth, isOnline),
      serverFunctions: createFakeServerFunctions({ services, alertReceiver, auth, isOnline }),
    };
  }

  options.accounts?.forEach(addAccount);

  return {
    server,
    serverServices: services,
    addAccount,
    createClient,
    deliverAlert: (userId, request) => alertReceiver.receiveFromUser({ userId }, request),
  };
}
