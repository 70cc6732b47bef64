import {
  BYTES_PER_MEGABYTE,
  listReceiptPaths,
  MAX_PHOTO_MEGABYTES,
  selectBackupRecords,
  type Backup,
} from '@safi/core/backup';
import { getReceiptFileName } from '@safi/core/transactions';

import { createErrorReporter } from '@/diagnostics';
import type { DeviceServices } from '@/services/deviceServices';
import type { RecordStore } from '@/storage/recordStore';

export interface CollectedBackup {
  backup: Backup;
  /** The photos that this device cannot read, or that exceed `maxPhotoBytes`. */
  omittedPhotoCount: number;
}

/** Reads every record of the user, and the newest photos that fit in `maxPhotoBytes`. */
export async function collectBackup(
  { mediaStore, clock }: Pick<DeviceServices, 'mediaStore' | 'clock'>,
  store: RecordStore,
  maxPhotoBytes = MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE,
): Promise<CollectedBackup> {
  const records = selectBackupRecords(store.listRecords(), store.userId);
  const paths = listReceiptPaths(records);
  const photosByFileName = new Map<string, Uint8Array>();
  let totalBytes = 0;
  for (const path of paths) {
    const bytes = await mediaStore.getFile(path).catch(createErrorReporter('readReceiptFile'));
    totalBytes += bytes?.length ?? 0;
    if (totalBytes > maxPhotoBytes) break;
    if (bytes) photosByFileName.set(getReceiptFileName(path), bytes);
  }
  return {
    backup: { createdAt: clock.getNow(), userId: store.userId, records, photosByFileName },
    omittedPhotoCount: paths.length - photosByFileName.size,
  };
}
