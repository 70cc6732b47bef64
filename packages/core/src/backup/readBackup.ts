import type { Task } from '@safi/core/primitives';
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
  assertRecordCount,
  BackupError,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  manifestHeaderSchema,
  manifestSchema,
  type Backup,
  type Manifest,
} from './format';
import { selectBackupRecords } from './selectRecords';
import { splitJsonArray } from './splitJsonArray';

const ZIP_SIGNATURE = 'PK';
const CHECKSUM_CHUNK_BYTES = 250_000;
/** Safi compresses nothing, and an archiver shrinks records to about a twentieth. */
const MAX_COMPRESSION_RATIO = 100;
const MAX_ENTRY_COUNT = 50_000;
const MAX_MANIFEST_BYTES = 4_000_000;
const PHOTO_ENTRY_PATTERN = /^receipts\/([\w-][\w.-]*)$/;

function extractEntries(bytes: Uint8Array): Unzipped {
  assertBackupSize(bytes.length);
  if (String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE)
    throw new BackupError('notBackup');
  let totalBytes = 0;
  let entryCount = 0;
  return unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      totalBytes += Math.max(size, originalSize);
      entryCount += 1;
      assertBackupSize(totalBytes);
      if (totalBytes > bytes.length * MAX_COMPRESSION_RATIO || entryCount > MAX_ENTRY_COUNT)
        throw new BackupError('damaged');
      return true;
    },
  });
}

function parseManifest(bytes: Uint8Array | undefined): Manifest {
  if (bytes && bytes.length > MAX_MANIFEST_BYTES) throw new BackupError('notBackup');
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
function createRecordParser(entryName: string): (value: unknown) => StoredRecord {
  const collection = COLLECTION_NAMES.find((name) => entryName === `records/${name}.json`);
  if (!collection) throw new BackupError('newerVersion');
  const schema: z.ZodObject = COLLECTIONS[collection].schema;
  const strictSchema = schema.strict();
  return (value) => {
    if (!isSyncedRecord(value)) throw new BackupError('damaged');
    if (getSchemaVersion(value) > SCHEMA_VERSION) throw new BackupError('newerVersion');
    const { data: record, error } = strictSchema.safeParse(migrateRecord(collection, value));
    if (!error) return { collection, record } as StoredRecord;
    const isNewer = error.issues.every(({ code }) => code === 'unrecognized_keys');
    throw new BackupError(isNewer ? 'newerVersion' : 'damaged');
  };
}

/** Stops at the first invalid record, so a hostile entry costs no more than one chunk. */
function* appendRecords(records: StoredRecord[], entryName: string, bytes: Uint8Array): Task<void> {
  const parseRecord = createRecordParser(entryName);
  for (const { json, endOffset } of splitJsonArray(bytes)) {
    const values: unknown = JSON.parse(json);
    if (!Array.isArray(values)) throw new BackupError('damaged');
    records.push(...values.map(parseRecord));
    assertRecordCount(records.length);
    yield endOffset / bytes.length;
  }
}

function* parseEntries(entries: Unzipped): Task<Backup> {
  const { createdAt, userId, checksums } = parseManifest(entries[MANIFEST_ENTRY]);
  const fileRecords: StoredRecord[] = [];
  const photosByFileName = new Map<string, Uint8Array>();
  for (const [entryName, checksum] of Object.entries(checksums)) {
    const bytes = entries[entryName];
    if (!bytes || (yield* calculateChecksum(bytes)) !== checksum) throw new BackupError('damaged');
    const fileName = PHOTO_ENTRY_PATTERN.exec(entryName)?.[1];
    if (fileName === undefined) yield* appendRecords(fileRecords, entryName, bytes);
    else photosByFileName.set(fileName, bytes);
  }
  const records = selectBackupRecords(fileRecords, userId);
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
