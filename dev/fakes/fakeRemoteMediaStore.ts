import { REMOTE_FILE_LIMIT_BYTES, type RemoteMediaStore } from '@/services/remoteMediaStore';
import { RemoteStoreError } from '@/services/remoteStore';
import type { FakeAuth } from './fakeAuth';
import type { FakeRemoteServer } from './fakeRemoteServer';

/** One client's view of the receipt documents of `server`, with their access rules. */
export function createFakeRemoteMediaStore(
  server: FakeRemoteServer,
  auth: FakeAuth,
  isOnline: () => boolean,
): RemoteMediaStore {
  const documents = server.otherDocuments;

  function sendRequest<Result>(
    path: string,
    handleRequest: (documentPath: string, userId: string) => Result,
  ): Promise<Result> {
    return Promise.resolve().then(() => {
      const userId = auth.getUser()?.id;
      if (!isOnline()) throw new RemoteStoreError('unavailable');
      if (userId === undefined || !path.startsWith(`${userId}/`)) throw new RemoteStoreError('denied');
      return handleRequest(`users/${path}`, userId);
    });
  }

  return {
    createFile: (path, content) =>
      sendRequest(path, (documentPath, userId) => {
        const isAllowed = server.isProUser(userId) && content.length < REMOTE_FILE_LIMIT_BYTES;
        if (!isAllowed || documents.has(documentPath)) throw new RemoteStoreError('denied');
        documents.set(documentPath, { content });
      }),
    getFile: (path) =>
      sendRequest(path, (documentPath) => documents.get(documentPath)?.content as Uint8Array | undefined),
    hasFile: (path) => sendRequest(path, (documentPath) => documents.has(documentPath)),
    deleteFile: (path) => sendRequest(path, (documentPath) => void documents.delete(documentPath)),
  };
}
