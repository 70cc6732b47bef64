import { browserLocalPersistence } from 'firebase/auth';

import type { BackendServices } from '@/services/backendServices';
import { createBrowserDeviceServices, type BrowserDeviceServices } from '../browser/browserDeviceServices';
import { createFakeBackend, type FakeBackend, type FakeBackendClient } from '../fakes/fakeBackend';
import { createFakeSecureStorage } from '../fakes/fakeSecureStorage';
import { createFakeStorage, type FakeStorage } from '../fakes/fakeStorage';
import { createEmulatorServices } from '../firebase/emulatorServices';
import { SEED_ACCOUNTS, type SeedAccountName } from '../seed';
import { buildPreviewAccount } from './previewAccounts';
import type { PreviewOptions } from './previewOptions';

/** The fakes that exist only when the `account` option is set. */
export interface MemoryFakes extends FakeBackendClient {
  backend: FakeBackend;
  storage: FakeStorage;
}

export interface PreviewServices {
  services: BrowserDeviceServices & BackendServices;
  memory?: MemoryFakes;
}

export function createPreviewServices({
  account,
  language,
  platform,
  osVersion,
  now,
}: PreviewOptions): PreviewServices {
  const startTime = now ? Date.parse(now) : Date.now();
  const device = createBrowserDeviceServices({ language, platform, osVersion, now: startTime });
  if (!account) {
    const host = window.location.hostname;
    return { services: { ...device, ...createEmulatorServices({ host, authPersistence: browserLocalPersistence }) } };
  }

  const { clock, connectivity } = device;
  const accountNames = account === 'signedOut' ? (Object.keys(SEED_ACCOUNTS) as SeedAccountName[]) : [account];
  const accounts = accountNames.map((name) => buildPreviewAccount(name, startTime, language));
  const backend = createFakeBackend({ accounts, clock });
  const signedInUserId = account === 'signedOut' ? undefined : accounts[0]?.userId;
  const client = backend.createClient({ signedInUserId, connectivity });
  // A reload resets the backend, so device storage must not outlive it.
  const storage = createFakeStorage();
  const secureStorage = createFakeSecureStorage(createFakeStorage());
  return { services: { ...device, ...client, storage, secureStorage }, memory: { ...client, backend, storage } };
}
