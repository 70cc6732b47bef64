import { randomUUID } from 'node:crypto';

import * as adminApp from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators/emulatorConfig';
import { createEmulatorServices } from '../../dev/firebase/emulatorServices';
import { createFirestoreDatabase } from '../../functions/src/platform/firestoreDatabase';

export const PASSWORD = 'test-password';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function createEmulatorClient() {
  return createEmulatorServices({ host: LOOPBACK_HOST, authPersistence: inMemoryPersistence, appName: randomUUID() });
}

export function createEmulatorDatabase() {
  return createFirestoreDatabase(getFirestore(adminApp.initializeApp({ projectId: PROJECT_ID }, randomUUID())));
}

export async function deleteApps() {
  await Promise.all([...getApps().map(deleteApp), ...adminApp.getApps().map(adminApp.deleteApp)]);
}
