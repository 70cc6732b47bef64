import type { Photos } from '../../src/services/photos';
import type { FakeFiles } from './fakeFiles';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakePhotos extends Photos, FakePermission {
  /** Sets what the user picks next, from either source. With nothing queued, the user cancels. */
  queuePhoto: (bytes: Uint8Array) => void;
}

export function createFakePhotos(files: FakeFiles): FakePhotos {
  const permission = createFakePermission();
  const queuedUris: string[] = [];
  return {
    ...permission,
    pickPhoto: async (source) => {
      if (source === 'camera' && !(await permission.requestPermission())) return { status: 'denied' };
      const uri = queuedUris.shift();
      return uri ? { status: 'picked', uri, mimeType: 'image/jpeg' } : { status: 'cancelled' };
    },
    queuePhoto: (bytes) => void queuedUris.push(files.addFile('photo.jpg', bytes).uri),
  };
}
