import { Mutex } from 'async-mutex';

import { reportError } from '@/diagnostics';
import { REMOTE_FILE_LIMIT_BYTES } from '@/services/remoteMediaStore';
import { hasRemoteErrorCode } from '@/services/remoteStore';
import type { Services } from '@/services/services';
import { remoteCopyStates, saveCopyState, type MediaServices } from './accountMediaStore';

type CopyServices = MediaServices & Pick<Services, 'photos'>;

interface SyncOptions {
  userId: string;
  /** The photos of the user's transactions. */
  paths: readonly string[];
  isPro: boolean;
  /** Ends the run, so that it saves no outdated state. */
  signal: AbortSignal;
}

const mutex = new Mutex();

/** Resolves to true when the file of this phone at `path` has a copy afterwards. */
async function uploadFile(
  { mediaStore, remoteMediaStore, photos }: CopyServices,
  path: string,
  isPro: boolean,
): Promise<boolean> {
  const [uri, bytes] = await Promise.all([mediaStore.getDisplayUri(path), mediaStore.getFile(path)]);
  if (uri === undefined || !bytes) return false;
  if (await remoteMediaStore.hasFile(path)) return true;
  if (!isPro) return false;
  const isTooLarge = bytes.length >= REMOTE_FILE_LIMIT_BYTES;
  await remoteMediaStore.createFile(
    path,
    isTooLarge ? await photos.compressPhoto(uri, REMOTE_FILE_LIMIT_BYTES) : bytes,
  );
  return true;
}

/** An unreachable server ends the run. Any other failure concerns one file, which must not block the others. */
function handleFileError(error: unknown): void {
  if (hasRemoteErrorCode(error, 'unavailable')) throw error;
  reportError('syncReceiptCopy', error);
}

/** Sends the pending deletions, then uploads each of `paths` that has no copy. */
export function syncRemoteCopies(services: CopyServices, { userId, paths, isPro, signal }: SyncOptions): Promise<void> {
  async function deleteCopy(path: string): Promise<void> {
    await services.remoteMediaStore.deleteFile(path);
    if (!signal.aborted) await saveCopyState(services, userId, path, 'deleted');
  }

  async function uploadCopy(path: string): Promise<void> {
    if ((await uploadFile(services, path, isPro)) && !signal.aborted)
      await saveCopyState(services, userId, path, 'uploaded');
  }

  return mutex.runExclusive(async () => {
    const states = await remoteCopyStates.readValue(services.storage, userId);
    for (const [path, state] of Object.entries(states)) {
      if (state === 'deleting' && !signal.aborted) await deleteCopy(path).catch(handleFileError);
    }
    for (const path of paths) {
      if (states[path] !== 'uploaded' && !signal.aborted) await uploadCopy(path).catch(handleFileError);
    }
  });
}
