/** Private, durable files. A path is relative, such as `user1/receipts/a1.jpg`; see `validateMediaPath`. */
export interface MediaStore {
  /** Replaces any file at `path`. */
  putFile: (path: string, bytes: Uint8Array) => Promise<void>;
  getFile: (path: string) => Promise<Uint8Array | undefined>;
  /** A URI for `Image`, or undefined when there is no file. Store the path, not the URI: an app update can change it. */
  getDisplayUri: (path: string) => Promise<string | undefined>;
  /** Does nothing when there is no file. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes every file below `path`. */
  deleteDirectory: (path: string) => Promise<void>;
}

const PATH_SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/** Paths arrive in synced records and backup files, so one that could leave the store's directory rejects. */
export function validateMediaPath(path: string): Promise<void> {
  return path.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment))
    ? Promise.resolve()
    : Promise.reject(new Error(`Each segment of a media path must match ${PATH_SEGMENT_PATTERN.source}.`));
}
