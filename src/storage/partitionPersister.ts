import { groupBy } from '@safi/core/primitives';
import { isSyncedRecord, migrateRecord, type SyncedRecord } from '@safi/core/records';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { readChunks, writeChunk, type Chunk } from './chunks';
import {
  createPartition,
  getCollectionName,
  listPartitionRecords,
  type Partition,
  type PartitionKey,
} from './partition';
import { listChunkWrites } from './listChunkWrites';

/** A key is `{collectionPath}:{month}:{chunkNumber}`. */
const KEY_SEPARATOR = ':';

interface StoredPartition {
  /** The partition that the chunks last held in full. */
  partition?: Partition;
  chunksByKey: Map<string, Chunk<SyncedRecord>>;
}

interface PartitionPersister extends Persister {
  /** The values that `restoreClient` could not read. They are never overwritten. */
  getUnreadableKeys: () => readonly string[];
}

/** Partitions are never fetched, collected or compared: the record cache alone replaces them. */
export function createPartitionClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, staleTime: Infinity, networkMode: 'always', structuralSharing: false },
    },
  });
}

function splitLastSegment(key: string): [prefix: string, lastSegment: string] {
  const index = key.lastIndexOf(KEY_SEPARATOR);
  return [key.slice(0, index), key.slice(index + 1)];
}

/** Stores each partition in small values and writes only those that changed. Write errors reach the caller. */
export function createPartitionPersister(storage: KeyValueStorage): PartitionPersister {
  const storedPartitions = new Map<string, StoredPartition>();
  let unreadableKeys: readonly string[] = [];
  let lastChunkNumber = 0;
  let isRestored = false;

  async function restoreClient(): Promise<PersistedClient> {
    const keys = await storage.getAllKeys();
    const result = await readChunks(storage, keys, isSyncedRecord);
    const queryClient = createPartitionClient();
    for (const [partitionName, chunks] of groupBy(result.chunks, ({ key }) => splitLastSegment(key)[0])) {
      const [collectionPath, month] = splitLastSegment(partitionName);
      const collection = getCollectionName(collectionPath);
      const migratedChunks = chunks.map(({ key, items }) => ({
        key,
        items: items.map((item) => migrateRecord(collection, item)),
      }));
      const records = migratedChunks.flatMap(({ items }) => items);
      const partition = createPartition(month, records);
      queryClient.setQueryData([collectionPath, month], partition);
      storedPartitions.set(partitionName, {
        partition,
        chunksByKey: new Map(migratedChunks.map((chunk) => [chunk.key, chunk])),
      });
    }
    unreadableKeys = result.unreadableKeys;
    lastChunkNumber = Math.max(0, ...keys.map((key) => Number(splitLastSegment(key)[1])));
    isRestored = true;
    return { timestamp: Date.now(), buster: '', clientState: dehydrate(queryClient) };
  }

  function createChunkKey(partitionName: string): string {
    lastChunkNumber += 1;
    return [partitionName, lastChunkNumber].join(KEY_SEPARATOR);
  }

  async function persistPartition(partitionName: string, partition: Partition): Promise<void> {
    const stored: StoredPartition = storedPartitions.get(partitionName) ?? { chunksByKey: new Map() };
    if (stored.partition === partition) return;
    storedPartitions.set(partitionName, stored);

    const storedChunks = [...stored.chunksByKey.values()];
    const records = listPartitionRecords(partition);
    for (const chunk of listChunkWrites(storedChunks, records, () => createChunkKey(partitionName))) {
      await writeChunk(storage, chunk);
      if (chunk.items.length === 0) stored.chunksByKey.delete(chunk.key);
      else stored.chunksByKey.set(chunk.key, chunk);
    }
    stored.partition = partition;
  }

  async function persistClient({ clientState }: PersistedClient): Promise<void> {
    if (!isRestored) throw new Error('persistClient was called before restoreClient succeeded');
    for (const { queryKey, state } of clientState.queries) {
      await persistPartition((queryKey as PartitionKey).join(KEY_SEPARATOR), state.data as Partition);
    }
  }

  return {
    restoreClient,
    persistClient,
    // TanStack Query calls this after any restore error, which must not cost the user their records.
    removeClient: () => undefined,
    getUnreadableKeys: () => unreadableKeys,
  };
}
