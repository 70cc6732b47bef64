import { FUNCTIONS_REGION } from '@safi/core/api';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { BackendServices } from '../backendServices';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebaseServerFunctions } from './firebaseServerFunctions';
import type { FirebaseSettings } from './firebaseSettings';
import { createFirestoreRemoteStore } from './firestoreRemoteStore';

/** Initializes the Firebase app named `appName`, or the default app. */
export function createFirebaseServices(
  settings: FirebaseSettings,
  authPersistence: Persistence,
  appName?: string,
): BackendServices {
  const { apiKey, projectId, appId } = settings;
  const app = initializeApp({ apiKey, projectId, appId }, appName);
  // The record store is the cache. By default the SDK would keep a second copy of every pulled record in memory.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const firestore = initializeFirestore(app, { localCache });
  const functionsUrl = settings.functionsUrl ?? `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;

  return {
    auth: createFirebaseAuth(initializeAuth(app, { persistence: authPersistence })),
    remoteStore: createFirestoreRemoteStore(firestore),
    serverFunctions: createFirebaseServerFunctions(getFunctions(app), functionsUrl),
  };
}
