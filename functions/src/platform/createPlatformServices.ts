import { randomBytes } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerServices } from '../serverServices';
import { createFirebaseAuthAdmin } from './firebaseAuthAdmin';
import { createFirestoreDatabase } from './firestoreDatabase';
import { logFailure } from './logging';

const SECRET_BYTE_COUNT = 32;

type PlatformServices = Pick<ServerServices, 'database' | 'authAdmin' | 'getNow' | 'generateSecret' | 'logFailure'>;

/** Returns the services that Firebase and Node provide, which need no settings. Call it once in a process. */
export function createPlatformServices(): PlatformServices {
  const app = initializeApp();
  return {
    database: createFirestoreDatabase(getFirestore(app)),
    authAdmin: createFirebaseAuthAdmin(getAuth(app)),
    getNow: Date.now,
    generateSecret: () => randomBytes(SECRET_BYTE_COUNT).toString('base64url'),
    logFailure,
  };
}
