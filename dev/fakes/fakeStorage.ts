import type { KeyValueStorage } from '@/services/keyValueStorage';

const MEGABYTE = 1024 * 1024;
/** Android stores a larger value and then cannot read it. */
const MAX_READABLE_VALUE_BYTES = 2 * MEGABYTE;
/** The app raises Android's default of 6 MB to this size. */
const DEFAULT_CAPACITY_BYTES = 256 * MEGABYTE;

export interface FakeStorage extends KeyValueStorage {
  /** Lets `writeCount` more writes succeed and rejects the one after them. */
  failAfterWrites: (writeCount: number) => void;
  /** Lets `writeCount` more writes succeed and rejects all later ones, as if the process had been killed. */
  killAfterWrites: (writeCount: number) => void;
  failReads: (key: string) => void;
  /** Ends every injected failure. */
  clearFailures: () => void;
  setCapacityBytes: (byteCount: number) => void;
  getEntries: () => Record<string, string>;
  /** `writeCount` includes removals. */
  getUsage: () => { storedBytes: number; writtenBytes: number; writeCount: number };
}

/** An in-memory AsyncStorage with Android's size limits. */
export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  const rows = new Map<string, { value: string; byteCount: number }>();
  const unreadableKeys = new Set<string>();
  const usage = { storedBytes: 0, writtenBytes: 0, writeCount: 0 };
  let capacityBytes = DEFAULT_CAPACITY_BYTES;
  let failure: { atWriteCount: number; isPermanent: boolean } | undefined;

  function throwInjectedFailure(): void {
    if (failure?.atWriteCount !== usage.writeCount) return;
    if (!failure.isPermanent) failure = undefined;
    throw new Error(`injected failure after ${usage.writeCount} writes`);
  }

  function readRow(key: string): string | null {
    const row = rows.get(key);
    if (unreadableKeys.has(key)) throw new Error(`injected read failure for key "${key}"`);
    if (row && row.byteCount > MAX_READABLE_VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return row?.value ?? null;
  }

  function writeRow(key: string, value: string): void {
    throwInjectedFailure();
    const byteCount = new TextEncoder().encode(value).length;
    const storedBytes = usage.storedBytes - (rows.get(key)?.byteCount ?? 0) + byteCount;
    if (storedBytes > capacityBytes) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    rows.set(key, { value, byteCount });
    usage.storedBytes = storedBytes;
    usage.writtenBytes += byteCount;
    usage.writeCount += 1;
  }

  function removeRow(key: string): void {
    throwInjectedFailure();
    usage.storedBytes -= rows.get(key)?.byteCount ?? 0;
    usage.writeCount += 1;
    rows.delete(key);
  }

  for (const [key, value] of Object.entries(initialEntries)) writeRow(key, value);

  return {
    getAllKeys: () => Promise.resolve([...rows.keys()]),
    getItem: (key) => Promise.resolve().then(() => readRow(key)),
    setItem: (key, value) => Promise.resolve().then(() => writeRow(key, value)),
    removeItem: (key) => Promise.resolve().then(() => removeRow(key)),
    failAfterWrites(writeCount) {
      failure = { atWriteCount: usage.writeCount + writeCount, isPermanent: false };
    },
    killAfterWrites(writeCount) {
      failure = { atWriteCount: usage.writeCount + writeCount, isPermanent: true };
    },
    failReads(key) {
      unreadableKeys.add(key);
    },
    clearFailures() {
      failure = undefined;
      unreadableKeys.clear();
    },
    setCapacityBytes(byteCount) {
      capacityBytes = byteCount;
    },
    getEntries: () => Object.fromEntries([...rows].map(([key, { value }]) => [key, value])),
    getUsage: () => ({ ...usage }),
  };
}
