import type { Photos } from '@/services/photos';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakePhotos extends Photos, FakePermission {
  /** Sets what the user picks next, from either source. With nothing queued, the user cancels. */
  queuePhoto: (bytes: Uint8Array) => void;
  getPhotoIds: () => string[];
}

export function createFakePhotos(): FakePhotos {
  const permission = createFakePermission();
  const queuedPhotos: Uint8Array[] = [];
  const bytesById = new Map<string, Uint8Array>();
  let pickCount = 0;
  return {
    ...permission,
    pickPhoto: async (source) => {
      if (source === 'camera' && !(await permission.requestPermission())) return { status: 'denied' };
      const bytes = queuedPhotos.shift();
      if (!bytes) return { status: 'cancelled' };
      pickCount += 1;
      const photoId = `photo${pickCount}.jpg`;
      bytesById.set(photoId, bytes);
      return { status: 'picked', photoId, sizeBytes: bytes.length };
    },
    readPhoto: (photoId) => Promise.resolve(bytesById.get(photoId)),
    getPhotoUri: (photoId) => `file:///pickedPhotos/${photoId}`,
    compressPhoto: (_uri, limitBytes) => Promise.resolve(new Uint8Array(limitBytes - 1)),
    deletePhoto: (photoId) => void bytesById.delete(photoId),
    deleteAllPhotos: () => bytesById.clear(),

    queuePhoto: (bytes) => void queuedPhotos.push(bytes),
    getPhotoIds: () => [...bytesById.keys()],
  };
}
