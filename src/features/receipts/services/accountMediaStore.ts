import { getReceiptFileName, getReceiptPath } from '@safi/core/transactions';
import { z } from 'zod';

import { defineLocalValue } from '@/preferences/localValue';
import type { MediaStore } from '@/services/mediaStore';
import type { Services } from '@/services/services';

export type MediaServices = Pick<Services, 'mediaStore' | 'remoteMediaStore' | 'storage'>;

const copyStateSchema = z.enum(['uploaded', 'deleting', 'deleted']);
type CopyState = z.infer<typeof copyStateSchema>;

/** What this phone knows of the account's copy of each photo, by path. */
export const remoteCopyStates = defineLocalValue('receiptCopies', z.record(z.string(), copyStateSchema), {});

export function saveCopyState(
  { storage }: MediaServices,
  userId: string,
  path: string,
  state: CopyState,
): Promise<void> {
  return remoteCopyStates.updateValue(storage, userId, (states) => ({ ...states, [path]: state }));
}

export function isOwnReceiptPath(path: string, userId: string): boolean {
  return path === getReceiptPath(userId, getReceiptFileName(path));
}

/**
 * Returns the phone's files together with the account's copies. Reading downloads a file that the phone lacks, and
 * rejects when the server is unreachable. `syncRemoteCopies` sends the uploads and deletions.
 */
export function createAccountMediaStore(services: MediaServices, userId: string): MediaStore {
  const { mediaStore, remoteMediaStore, storage } = services;

  async function downloadMissingFile(path: string): Promise<void> {
    if ((await mediaStore.getDisplayUri(path)) !== undefined || !isOwnReceiptPath(path, userId)) return;
    const bytes = await remoteMediaStore.getFile(path);
    if (!bytes) return;
    await mediaStore.putFile(path, bytes);
    await saveCopyState(services, userId, path, 'uploaded');
  }

  async function deleteFile(path: string): Promise<void> {
    await mediaStore.deleteFile(path);
    const isDeleted = (await remoteCopyStates.readValue(storage, userId))[path] === 'deleted';
    if (!isDeleted && isOwnReceiptPath(path, userId)) await saveCopyState(services, userId, path, 'deleting');
  }

  return {
    ...mediaStore,
    getFile: (path) => downloadMissingFile(path).then(() => mediaStore.getFile(path)),
    getDisplayUri: (path) => downloadMissingFile(path).then(() => mediaStore.getDisplayUri(path)),
    deleteFile,
  };
}
