import type { PermissionControl } from './permission';

export type PhotoSource = 'camera' | 'library';

export type PhotoResult =
  { status: 'picked'; uri: string; mimeType: string } | { status: 'cancelled' } | { status: 'denied' };

/** The permission is the camera's: the system photo picker needs none. */
export interface Photos extends PermissionControl {
  /** Prompts for the permission when needed. `uri` is a compressed temporary copy for `Files.readBytes`. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
}
