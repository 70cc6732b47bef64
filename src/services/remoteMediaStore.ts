/** Exclusive, and well under Firestore's 1 MiB for a document. rules/receipts.rules repeats the value. */
export const REMOTE_FILE_LIMIT_BYTES = 700_000;

/**
 * The account's copy of the files of `MediaStore`, under the same paths. Only their owner has access.
 * Every request rejects with `RemoteStoreError`.
 */
export interface RemoteMediaStore {
  /** Needs Pro. A stored file cannot be replaced. */
  createFile: (path: string, bytes: Uint8Array) => Promise<void>;
  getFile: (path: string) => Promise<Uint8Array | undefined>;
  /** Downloads no content. */
  hasFile: (path: string) => Promise<boolean>;
  /** Does nothing when there is no file. */
  deleteFile: (path: string) => Promise<void>;
}
