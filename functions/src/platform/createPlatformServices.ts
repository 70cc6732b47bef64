import { randomBytes } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerServices } from '../serverServices';
import { createFirestoreDatabase } from './firestoreDatabase';

const SECRET_BYTE_COUNT = 32;

/** Returns the services that Firebase and Node provide, which need no settings. Call it once in a process. */
export function createPlatformServices(): Pick<ServerServices, 'database' | 'getNow' | 'generateSecret'> {
  return {
    database: createFirestoreDatabase(getFirestore(initializeApp())),
    getNow: Date.now,
    generateSecret: () => randomBytes(SECRET_BYTE_COUNT).toString('base64url'),
  };
}
