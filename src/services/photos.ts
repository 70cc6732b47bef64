import type { PermissionControl } from './permission';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  { status: 'picked'; photoId: string; sizeBytes: number } | { status: 'cancelled' } | { status: 'denied' };

/**
 * A picked photo is a downscaled copy outside the system's cache, and exists until it is deleted.
 * The permission is the camera's: the system photo picker needs none.
 */
export interface Photos extends PermissionControl {
  /** Prompts for the permission when needed. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Resolves to undefined when the photo no longer exists. */
  readPhoto: (photoId: string) => Promise<Uint8Array | undefined>;
  /** A URI for `Image`. Store `photoId`, not the URI: an app update can change it. */
  getPhotoUri: (photoId: string) => string;
  /** Returns a JPEG of the image at `uri` with fewer than `limitBytes`. Rejects when that would be illegible. */
  compressPhoto: (uri: string, limitBytes: number) => Promise<Uint8Array>;
  deletePhoto: (photoId: string) => void;
  deleteAllPhotos: () => void;
}
