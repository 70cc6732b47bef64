import type { Instant } from '@safi/core/calendar';
import { idSchema, instantSchema, type StoredRecord } from '@safi/core/records';
import { z } from 'zod';

export const FORMAT_NAME = 'safi-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'manifest.json';

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_PHOTO_MEGABYTES = 150;
/** Limits both the file and its uncompressed content, which are held in memory. */
export const MAX_BACKUP_MEGABYTES = 250;
const MAX_RECORD_COUNT = 500_000;

/** The fields that every version of the manifest has. */
export const manifestHeaderSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: instantSchema,
  userId: idSchema,
  /** The signed CRC-32 of every other entry, by entry name. */
  checksums: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Backup {
  createdAt: Instant;
  userId: string;
  records: StoredRecord[];
  photosByFileName: Map<string, Uint8Array>;
}

type BackupErrorReason = 'notBackup' | 'damaged' | 'newerVersion' | 'tooLarge';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;

  constructor(reason: BackupErrorReason, options?: ErrorOptions) {
    super(`the backup was refused with reason "${reason}"`, options);
    this.name = 'BackupError';
    this.reason = reason;
  }
}

export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) throw new BackupError('tooLarge');
}

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) throw new BackupError('tooLarge');
}
