import { mapInChunks, type Task } from '@safi/core/primitives';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getSchemaVersion,
  isSyncedRecord,
  migrateRecord,
  SCHEMA_VERSION,
  type StoredRecord,
} from '@safi/core/records';
import { buf as calculateCrc32 } from 'crc-32';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import type { z } from 'zod';

import {
  assertBackupSize,
  BackupError,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  manifestHeaderSchema,
  manifestSchema,
  type Backup,
  type Manifest,
} from './format';
import { selectBackupRecords } from './selectRecords';

const ZIP_SIGNATURE = 'PK';
const CHECKSUM_CHUNK_BYTES = 250_000;
const PHOTO_ENTRY_PATTERN = /^receipts\/([\w-][\w.-]*)$/;

function extractEntries(bytes: Uint8Array): Unzipped {
  assertBackupSize(bytes.length);
  if (String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE)
    throw new BackupError('notBackup');
  let totalBytes = 0;
  return unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      totalBytes += Math.max(size, originalSize);
      assertBackupSize(totalBytes);
      return true;
    },
  });
}

function parseManifest(bytes: Uint8Array | undefined): Manifest {
  const value: unknown = bytes && JSON.parse(strFromU8(bytes));
  const header = manifestHeaderSchema.safeParse(value);
  if (!header.success) throw new BackupError('notBackup');
  if (header.data.version > FORMAT_VERSION) throw new BackupError('newerVersion');
  return manifestSchema.parse(value);
}

function* calculateChecksum(bytes: Uint8Array): Task<number> {
  let checksum = 0;
  for (let offset = 0; offset < bytes.length; offset += CHECKSUM_CHUNK_BYTES) {
    checksum = calculateCrc32(bytes.subarray(offset, offset + CHECKSUM_CHUNK_BYTES), checksum);
    yield offset / bytes.length;
  }
  return checksum;
}

/** An unknown collection or field comes from a newer app, and restoring without it would lose data. */
function* parseRecords(entryName: string, bytes: Uint8Array): Task<StoredRecord[]> {
  const collection = COLLECTION_NAMES.find((name) => entryName === `records/${name}.json`);
  if (!collection) throw new BackupError('newerVersion');
  const schema: z.ZodObject = COLLECTIONS[collection].schema;
  const strictSchema = schema.strict();
  const values: unknown = JSON.parse(strFromU8(bytes));
  if (!Array.isArray(values)) throw new BackupError('damaged');
  if (values.some((value) => isSyncedRecord(value) && getSchemaVersion(value) > SCHEMA_VERSION))
    throw new BackupError('newerVersion');
  const results = yield* mapInChunks(values, (value) =>
    strictSchema.safeParse(isSyncedRecord(value) ? migrateRecord(collection, value) : value),
  );
  const issues = results.flatMap(({ error }) => error?.issues ?? []);
  if (issues.length === 0) return results.map(({ data }) => ({ collection, record: data }) as StoredRecord);
  throw new BackupError(issues.every(({ code }) => code === 'unrecognized_keys') ? 'newerVersion' : 'damaged');
}

function* parseEntries(entries: Unzipped): Task<Backup> {
  const { createdAt, userId, checksums } = parseManifest(entries[MANIFEST_ENTRY]);
  const recordLists: StoredRecord[][] = [];
  const photosByFileName = new Map<string, Uint8Array>();
  for (const [entryName, checksum] of Object.entries(checksums)) {
    const bytes = entries[entryName];
    if (!bytes || (yield* calculateChecksum(bytes)) !== checksum) throw new BackupError('damaged');
    const fileName = PHOTO_ENTRY_PATTERN.exec(entryName)?.[1];
    if (fileName === undefined) recordLists.push(yield* parseRecords(entryName, bytes));
    else photosByFileName.set(fileName, bytes);
  }
  const records = selectBackupRecords(recordLists.flat(), userId);
  if (!records.some(({ collection }) => collection === 'ledgers')) throw new BackupError('damaged');
  return { createdAt, userId, records, photosByFileName };
}

/**
 * Validates the whole file and drops the records that its user may not write. Throws only `BackupError`.
 * The yielded progress is that of the current step, not of the file.
 */
export function* readBackup(bytes: Uint8Array): Task<Backup> {
  try {
    return yield* parseEntries(extractEntries(bytes));
  } catch (error) {
    throw error instanceof BackupError ? error : new BackupError('damaged', { cause: error });
  }
}
