import { buf as calculateCrc32 } from 'crc-32';
import { strToU8, zipSync } from 'fflate';

import { groupBy } from '../lists';
import { assertBackupSize, FORMAT_NAME, FORMAT_VERSION, MANIFEST_ENTRY, type Backup, type Manifest } from './format';

interface Entry {
  name: string;
  bytes: Uint8Array;
}

function buildJsonEntry(name: string, value: unknown): Entry {
  return { name, bytes: strToU8(JSON.stringify(value)) };
}

/** Returns a ZIP archive. Throws `BackupError` rather than write a file that `readBackup` would refuse for its size. */
export function writeBackup({ createdAt, userId, records, photosByFileName }: Backup): Uint8Array {
  const contentEntries = [
    ...[...groupBy(records, ({ collection }) => collection)].map(([collection, group]) =>
      buildJsonEntry(
        `records/${collection}.json`,
        group.map(({ record }) => record),
      ),
    ),
    ...[...photosByFileName].map(([fileName, bytes]): Entry => ({ name: `receipts/${fileName}`, bytes })),
  ];
  const checksums = Object.fromEntries(contentEntries.map(({ name, bytes }) => [name, calculateCrc32(bytes)]));
  const manifest: Manifest = { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, userId, checksums };
  const entries = [buildJsonEntry(MANIFEST_ENTRY, manifest), ...contentEntries];

  // Without a JIT, deflating takes longer than every other step together.
  const archive = zipSync(Object.fromEntries(entries.map(({ name, bytes }) => [name, bytes])), {
    level: 0,
    mtime: createdAt,
  });
  assertBackupSize(archive.length);
  return archive;
}
