import { MINUTE_MS } from '@safi/core/calendar';
import {
  Bytes,
  deleteDoc,
  doc,
  documentId,
  getCountFromServer,
  getDocFromServer,
  query,
  setDoc,
  where,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';

import { rejectAfterTimeout } from '../rejectAfterTimeout';
import type { RemoteMediaStore } from '../remoteMediaStore';
import { RemoteStoreError } from '../remoteStore';
import { throwConvertedError } from './firestoreRemoteStore';

/** Enough for the largest file at 64 kbit/s. Offline, a write would otherwise stay pending. */
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

function awaitTransfer<Result>(request: Promise<Result>): Promise<Result> {
  return rejectAfterTimeout(
    request.catch(throwConvertedError),
    TRANSFER_TIMEOUT_MS,
    () => new RemoteStoreError('unavailable'),
  );
}

/** Stores the file `{userId}/receipts/{fileName}` in the document `users/{userId}/receipts/{fileName}`. */
export function createFirestoreMediaStore(getFirestore: () => Firestore): RemoteMediaStore {
  function getReference(path: string): DocumentReference {
    return doc(getFirestore(), 'users', path);
  }

  return {
    createFile: (path, bytes) => awaitTransfer(setDoc(getReference(path), { content: Bytes.fromUint8Array(bytes) })),
    async getFile(path) {
      const snapshot = await awaitTransfer(getDocFromServer(getReference(path)));
      return (snapshot.get('content') as Bytes | undefined)?.toUint8Array();
    },
    async hasFile(path) {
      const { parent, id } = getReference(path);
      const snapshot = await awaitTransfer(getCountFromServer(query(parent, where(documentId(), '==', id))));
      return snapshot.data().count > 0;
    },
    deleteFile: (path) => awaitTransfer(deleteDoc(getReference(path))),
  };
}
