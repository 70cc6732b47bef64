import { getApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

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
  const services = createFirebaseServices(settings, authPersistence, appName, (firestore) =>
    connectFirestoreEmulator(firestore, host, EMULATOR_PORTS.firestore),
  );

  // This must precede the first request, so nothing may be awaited before it.
  connectAuthEmulator(getAuth(getApp(appName)), `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  return services;
}
