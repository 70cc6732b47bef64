import { getPastTextQueueId, type CaptureQueue } from '@/services/bankCapture';

export interface FakeCaptureQueue extends Omit<CaptureQueue, 'enqueueTest'> {
  /** Writes `content` as it is, valid or not. Returns the entry id. */
  addEntry: (accountId: string, content: string) => string;
}

export function createFakeCaptureQueue(): FakeCaptureQueue {
  const entriesByAccountId = new Map<string, Map<string, string>>();
  let entryCount = 0;

  function getEntries(accountId: string): Map<string, string> {
    const entries = entriesByAccountId.get(accountId) ?? new Map<string, string>();
    entriesByAccountId.set(accountId, entries);
    return entries;
  }

  return {
    addEntry: (accountId, content) => {
      entryCount += 1;
      const entryId = `entry-${entryCount}`;
      getEntries(accountId).set(entryId, content);
      return entryId;
    },
    listEntryIds: (accountId) => Promise.resolve([...getEntries(accountId).keys()]),
    readEntries: (accountId, entryIds) => Promise.resolve(entryIds.map((id) => getEntries(accountId).get(id) ?? '')),
    deleteEntries: (accountId, entryIds) => {
      for (const entryId of entryIds) getEntries(accountId).delete(entryId);
      return Promise.resolve();
    },
    deleteQueue: (accountId) => {
      entriesByAccountId.delete(accountId);
      entriesByAccountId.delete(getPastTextQueueId(accountId));
      return Promise.resolve();
    },
  };
}
