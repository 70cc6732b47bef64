import { FieldPath, FieldValue, GrpcStatus, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

import type { Database, DocumentData } from '../shared/database';

function addSyncedAt(data: DocumentData): DocumentData {
  return { ...data, syncedAt: FieldValue.serverTimestamp() };
}

function omitSyncedAt({ syncedAt, ...data }: DocumentData): DocumentData {
  return data;
}

function readSnapshot(snapshot: DocumentSnapshot): DocumentData | undefined {
  const data = snapshot.data();
  return data && omitSyncedAt(data);
}

function isDocumentPath(path: string): boolean {
  return path.split('/').length % 2 === 0;
}

function isAlreadyExistsError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

/** `firestore` must be unused so far, because this changes its settings. */
export function createFirestoreDatabase(firestore: Firestore): Database {
  firestore.settings({ ignoreUndefinedProperties: true });

  return {
    getDocument: async (path) => readSnapshot(await firestore.doc(path).get()),
    async listDocuments(collectionPath, filter) {
      const collection = firestore.collection(collectionPath);
      const query = filter ? collection.where(filter.field, filter.operator, filter.value) : collection;
      const { docs } = await query.get();
      return docs.map((snapshot) => ({ id: snapshot.id, data: omitSyncedAt(snapshot.data()) }));
    },
    async listGroupPage({ collectionId, filters, orderField, maxValue, startAfter, limit }) {
      let query = firestore.collectionGroup(collectionId).where(orderField, '<=', maxValue);
      for (const { field, operator, value } of filters) query = query.where(field, operator, value);
      query = query.orderBy(orderField).orderBy(FieldPath.documentId());
      if (startAfter) query = query.startAfter(startAfter.data[orderField], firestore.doc(startAfter.path));
      const { docs } = await query.limit(limit).get();
      return docs.map((snapshot) => ({ path: snapshot.ref.path, data: omitSyncedAt(snapshot.data()) }));
    },
    async setDocument(path, data) {
      await firestore.doc(path).set(addSyncedAt(data));
    },
    async createDocument(path, data) {
      try {
        await firestore.doc(path).create(addSyncedAt(data));
        return true;
      } catch (error) {
        if (isAlreadyExistsError(error)) return false;
        throw error;
      }
    },
    async incrementField(path, counterField, data) {
      await firestore.doc(path).set(addSyncedAt({ ...data, [counterField]: FieldValue.increment(1) }), { merge: true });
    },
    deleteRecursively: (path) =>
      firestore.recursiveDelete(isDocumentPath(path) ? firestore.doc(path) : firestore.collection(path)),
    runTransaction: (update) =>
      firestore.runTransaction((transaction) =>
        update({
          getDocument: async (path) => readSnapshot(await transaction.get(firestore.doc(path))),
          setDocument: (path, data) => transaction.set(firestore.doc(path), addSyncedAt(data)),
          deleteDocument: (path) => transaction.delete(firestore.doc(path)),
        }),
      ),
  };
}
