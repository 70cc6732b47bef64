import { splitMediaPath, type MediaStore } from '../../src/services/mediaStore';

export interface FakeMediaStore extends MediaStore {
  getStoredPaths: () => string[];
  /** While true, `putFile` rejects. */
  setDiskFull: (isDiskFull: boolean) => void;
}

/** Rejects, as the real store does, when `path` is invalid. */
function validatePath(path: string): Promise<string[]> {
  return Promise.resolve(path).then(splitMediaPath);
}

export function createFakeMediaStore(): FakeMediaStore {
  const bytesByPath = new Map<string, Uint8Array>();
  let isDiskFull = false;
  return {
    putFile: async (path, bytes) => {
      await validatePath(path);
      if (isDiskFull) throw new Error('No space left on device.');
      bytesByPath.set(path, bytes);
    },
    getFile: async (path) => {
      await validatePath(path);
      return bytesByPath.get(path);
    },
    getDisplayUri: async (path) => {
      await validatePath(path);
      return bytesByPath.has(path) ? `file:///media/${path}` : undefined;
    },
    deleteFile: async (path) => {
      await validatePath(path);
      bytesByPath.delete(path);
    },
    deleteDirectory: async (path) => {
      await validatePath(path);
      for (const storedPath of bytesByPath.keys()) {
        if (storedPath.startsWith(`${path}/`)) bytesByPath.delete(storedPath);
      }
    },

    getStoredPaths: () => [...bytesByPath.keys()],
    setDiskFull: (nextIsDiskFull) => {
      isDiskFull = nextIsDiskFull;
    },
  };
}
