import { groupBy, splitIntoChunks, sumBy, type Task } from '@safi/core/primitives';
import type { StoredRecord } from '@safi/core/records';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import {
  assertBackupSize,
  assertRecordCount,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_ENTRY,
  type Backup,
  type Manifest,
} from './format';

const RECORDS_PER_CHUNK = 250;

/** Yields the bytes of one JSON array in pieces. */
function* encodeRecords(records: readonly StoredRecord[]): Generator<Uint8Array> {
  yield strToU8('[');
  for (const [index, chunk] of splitIntoChunks(records, RECORDS_PER_CHUNK).entries()) {
    if (index > 0) yield strToU8(',');
    yield strToU8(chunk.map(({ record }) => JSON.stringify(record)).join(','));
  }
  yield strToU8(']');
}

function joinArchiveChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const sizeBytes = sumBy(chunks, ({ length }) => length);
  assertBackupSize(sizeBytes);
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Builds a ZIP archive. Throws `BackupError` rather than write a file that `readBackup` would refuse for its size. */
export function* writeBackup({ createdAt, userId, records, photosByFileName }: Backup): Task<Uint8Array> {
  assertRecordCount(records.length);
  const contentEntries = [
    ...[...groupBy(records, ({ collection }) => collection)].map(([collection, group]) => ({
      name: `records/${collection}.json`,
      chunks: encodeRecords(group),
    })),
    ...[...photosByFileName].map(([fileName, bytes]) => ({ name: `receipts/${fileName}`, chunks: [bytes] })),
  ];
  const archiveChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    archiveChunks.push(chunk);
  });

  /** Returns the signed CRC-32 of the entry. */
  function* addEntry(name: string, chunks: Iterable<Uint8Array>, progressRatio: number): Task<number> {
    // Without a JIT, deflating takes longer than every other step together.
    const entry = new ZipPassThrough(name);
    entry.mtime = createdAt;
    archive.add(entry);
    for (const chunk of chunks) {
      entry.push(chunk);
      yield progressRatio;
    }
    entry.push(new Uint8Array(), true);
    return entry.crc;
  }

  const manifest: Manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, userId, checksums: {} };
  for (const [index, { name, chunks }] of contentEntries.entries())
    manifest.checksums[name] = yield* addEntry(name, chunks, index / contentEntries.length);
  yield* addEntry(MANIFEST_ENTRY, [strToU8(JSON.stringify(manifest))], 1);
  archive.end();
  return joinArchiveChunks(archiveChunks);
}
