import { validateMediaPath, type MediaStore } from '@/services/mediaStore';

export interface FakeMediaStore extends MediaStore {
  getStoredPaths: () => string[];
  /** While true, `putFile` rejects. */
  setDiskFull: (isDiskFull: boolean) => void;
}

export function createFakeMediaStore(): FakeMediaStore {
  const bytesByPath = new Map<string, Uint8Array>();
  let isDiskFull = false;
  return {
    putFile: async (path, bytes) => {
      await validateMediaPath(path);
      if (isDiskFull) throw new Error('No space left on device.');
      bytesByPath.set(path, bytes);
    },
    getFile: async (path) => {
      await validateMediaPath(path);
      return bytesByPath.get(path);
    },
    getDisplayUri: async (path) => {
      await validateMediaPath(path);
      return bytesByPath.has(path) ? `file:///media/${path}` : undefined;
    },
    deleteFile: async (path) => {
      await validateMediaPath(path);
      bytesByPath.delete(path);
    },
    deleteDirectory: async (path) => {
      await validateMediaPath(path);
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
