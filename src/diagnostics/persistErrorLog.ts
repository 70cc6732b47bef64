import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createErrorReporter, errorEntrySchema, errorLog, mergeEntries } from './errorLog';

const STORAGE_KEY = 'errorLog';
const WRITE_OPERATION = 'writeErrorLog';

async function loadEntries(storage: KeyValueStorage): Promise<void> {
  const storedEntries = z.array(errorEntrySchema).parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '[]'));
  errorLog.setState(({ entries }) => ({ entries: mergeEntries([...entries, ...storedEntries]) }));
}

/** Loads the stored entries and writes each change. Returns a function that waits for the pending write. */
export function persistErrorLog(storage: KeyValueStorage): () => Promise<void> {
  let pendingWrite: Promise<void> = loadEntries(storage).catch(createErrorReporter('loadErrorLog'));
  let isWriteQueued = false;

  function writeEntries(): Promise<void> {
    isWriteQueued = false;
    return storage.setItem(STORAGE_KEY, JSON.stringify(errorLog.getState().entries));
  }

  errorLog.subscribe(({ entries: [latest] }) => {
    // Writing the entry of a failed write would loop while the disk is full.
    if (isWriteQueued || !latest || latest.operation === WRITE_OPERATION) return;
    isWriteQueued = true;
    pendingWrite = pendingWrite.then(writeEntries).catch(createErrorReporter(WRITE_OPERATION));
  });
  return () => pendingWrite;
}
