import { FUNCTIONS_REGION } from '@safi/core/api';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { BackendServices } from '../backendServices';
import { createFirebaseAuth } from './firebaseAuth';
import { createFirebaseServerFunctions } from './firebaseServerFunctions';
import type { FirebaseSettings } from './firebaseSettings';
import { createFirestoreMediaStore } from './firestoreMediaStore';
import { createFirestoreRemoteStore } from './firestoreRemoteStore';

/** Initializes the Firebase app named `appName`, or the default app. `configureFirestore` receives each new client. */
export function createFirebaseServices(
  settings: FirebaseSettings,
  authPersistence: Persistence,
  appName?: string,
  configureFirestore?: (firestore: Firestore) => void,
): BackendServices {
  const { apiKey, projectId, appId } = settings;
  const app = initializeApp({ apiKey, projectId, appId }, appName);
  const auth = createFirebaseAuth(initializeAuth(app, { persistence: authPersistence }));
  const functionsUrl = settings.functionsUrl ?? `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  let firestore = createFirestore();

  function createFirestore(): Firestore {
    // The record store is the cache. By default the SDK would keep a second copy of every pulled record in memory.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    const client = initializeFirestore(app, { localCache });
    configureFirestore?.(client);
    return client;
  }

  /** A client keeps a user's unacknowledged writes, and would send the discarded ones at their next sign-in. */
  async function signOut(): Promise<void> {
    const termination = terminate(firestore);
    firestore = createFirestore();
    await Promise.all([termination, auth.signOut()]);
  }

  return {
    auth: { ...auth, signOut },
    remoteStore: createFirestoreRemoteStore(() => firestore),
    remoteMediaStore: createFirestoreMediaStore(() => firestore),
    serverFunctions: createFirebaseServerFunctions(getFunctions(app), functionsUrl),
  };
}
