import {
  COLLECTIONS,
  getCollectionPath,
  getPersonalLedgerId,
  getRecordPath,
  type CollectionName,
  type RecordOf,
  type StoredRecord,
} from '@safi/core/records';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from './emulatorConfig';

const APP_NAME = 'emulatorAdmin';

export interface Login {
  userId: string;
  email: string;
  password: string;
}

/** Throws unless the Admin SDK is pointed at the emulators, so that it never reaches a real project. */
function getAdminApp(): App {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset: use "npm run test:integration"');
  }
  return getApps().find(({ name }) => name === APP_NAME) ?? initializeApp({ projectId: PROJECT_ID }, APP_NAME);
}

function removeUndefinedFields(record: object): object {
  return JSON.parse(JSON.stringify(record)) as object;
}

export async function writeEmulatorRecords(userId: string, records: readonly StoredRecord[]): Promise<void> {
  const firestore = getFirestore(getAdminApp());
  const batch = firestore.batch();
  for (const storedRecord of records) {
    const reference = firestore.doc(getRecordPath(storedRecord, userId));
    batch.set(reference, { ...removeUndefinedFields(storedRecord.record), syncedAt: FieldValue.serverTimestamp() });
  }
  await batch.commit();
}

/** Omits deleted records. From a top-level collection it returns only the records that `userId` created. */
export async function readEmulatorRecords<Name extends CollectionName>(
  userId: string,
  collection: Name,
  ledgerId = getPersonalLedgerId(userId),
): Promise<RecordOf<Name>[]> {
  const reference = getFirestore(getAdminApp()).collection(getCollectionPath(collection, userId, ledgerId));
  const query = reference.parent ? reference : reference.where('createdBy', '==', userId);
  const { docs } = await query.where('deleted', '==', false).get();
  return docs.map((snapshot) => COLLECTIONS[collection].schema.parse(snapshot.data()) as RecordOf<Name>);
}

export async function createEmulatorAccount(login: Login, records: readonly StoredRecord[]): Promise<void> {
  const { userId, email, password } = login;
  await getAuth(getAdminApp()).createUser({ uid: userId, email, password, emailVerified: true });
  await writeEmulatorRecords(userId, records);
}
