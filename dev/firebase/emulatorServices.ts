import { getApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import type { BackendServices } from '@/services/backendServices';
import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';
import { EMULATOR_PORTS, getFunctionsUrl, PROJECT_ID } from '../emulators/emulatorConfig';

interface EmulatorOptions {
  /** The host name or IP address of the machine that runs the emulators. */
  host: string;
  authPersistence: Persistence;
  /** Each client in one process needs a name of its own. */
  appName?: string;
}

/** Returns the production adapters, connected to the Firebase emulators. */
export function createEmulatorServices({ host, authPersistence, appName }: EmulatorOptions): BackendServices {
  const settings = {
    apiKey: 'emulator',
    appId: 'emulator',
    projectId: PROJECT_ID,
    functionsUrl: getFunctionsUrl(host),
  };
  const services = createFirebaseServices(settings, authPersistence, appName);

  // Both calls must precede the first request, so nothing may be awaited before them.
  const app = getApp(appName);
  connectAuthEmulator(getAuth(app), `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(getFirestore(app), host, EMULATOR_PORTS.firestore);
  return services;
}
