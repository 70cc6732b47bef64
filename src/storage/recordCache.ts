import { resolveAccountData } from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  COLLECTION_NAMES,
  createAccountData,
  getCollectionPath,
  type AccountData,
  type CollectionData,
  type RecordAddress,
  type StoredRecord,
  type SyncedRecord,
} from '@safi/core/records';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/vanilla/shallow';

import type { KeyValueStorage } from '@/services/keyValueStorage';
import { removeByPrefix } from './accountStorage';
import { createCachedCollection, type CachedCollection } from './cachedCollection';
import { findLedgerId, getLedgerPathPrefix, type PartitionKey } from './partition';
import { createPartitionClient, createPartitionPersister } from './partitionPersister';

/** Every record of one account, in a query cache. Changes stay in memory until `savePartitions`. */
export interface RecordCache {
  unreadableKeys: readonly string[];
  /** Includes deleted records. */
  findRecord: (address: RecordAddress) => SyncedRecord | undefined;
  listRecords: () => StoredRecord[];
  /** Includes a ledger of which only some records have arrived. */
  listLedgerIds: () => string[];
  /** The result keeps its identity until one of its collections changes. */
  getAccountData: (ledgerId: string) => AccountData | undefined;
  putRecords: (records: readonly StoredRecord[]) => void;
  /** Leaves no tombstone. */
  removeRecord: (address: RecordAddress) => void;
  savePartitions: () => Promise<void>;
  eraseLedger: (ledgerId: string) => Promise<void>;
}

export async function openRecordCache(storage: KeyValueStorage, userId: string): Promise<RecordCache> {
  const queryClient = createPartitionClient();
  const persister = createPartitionPersister(storage);
  const collectionsByPath = new Map<string, CachedCollection>();
  const dataByLedgerId = new Map<string, AccountData | undefined>();

  function getCollection(collectionPath: string): CachedCollection {
    const collection = collectionsByPath.get(collectionPath) ?? createCachedCollection(queryClient, collectionPath);
    collectionsByPath.set(collectionPath, collection);
    return collection;
  }

  function getParentPath({ collection, record }: RecordAddress): string {
    return getCollectionPath(collection, userId, record.ledgerId);
  }

  function listIds(collectionPath: string): string[] {
    const records = getCollection(collectionPath).listRecords();
    return records.map(({ record }) => record.id);
  }

  function listLedgerIds(): string[] {
    const usedPaths = [...collectionsByPath.keys()].filter((path) => !getCollection(path).isEmpty());
    return [...new Set([...listIds('ledgers'), ...usedPaths.flatMap((path) => findLedgerId(path) ?? [])])];
  }

  function getAccountData(ledgerId: string): AccountData | undefined {
    const entries = COLLECTION_NAMES.map((name) => [
      name,
      getCollection(getCollectionPath(name, userId, ledgerId)).getSnapshot(),
    ]);
    const storedData = createAccountData(Object.fromEntries(entries) as CollectionData, ledgerId);
    const data = storedData && resolveAccountData(storedData);
    if (!shallow(data, dataByLedgerId.get(ledgerId))) dataByLedgerId.set(ledgerId, data);
    return dataByLedgerId.get(ledgerId);
  }

  function putRecords(records: readonly StoredRecord[]): void {
    for (const [collectionPath, siblings] of groupBy(records, getParentPath)) {
      getCollection(collectionPath).putRecords(siblings.map(({ record }) => record));
    }
  }

  function savePartitions(): Promise<void> {
    return persistQueryClientSave({ queryClient, persister });
  }

  async function eraseLedger(ledgerId: string): Promise<void> {
    getCollection('ledgers').removeRecords([ledgerId]);
    dataByLedgerId.delete(ledgerId);
    for (const [collectionPath, collection] of collectionsByPath) {
      if (findLedgerId(collectionPath) === ledgerId) collection.removeRecords(listIds(collectionPath));
    }
    // Saving would leave the ledger's unreadable values behind.
    await removeByPrefix(storage, getLedgerPathPrefix(ledgerId));
    await savePartitions();
  }

  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity });
  for (const { queryKey } of queryClient.getQueryCache().getAll()) getCollection((queryKey as PartitionKey)[0]);

  return {
    unreadableKeys: persister.getUnreadableKeys(),
    findRecord: (address) => getCollection(getParentPath(address)).findRecord(address.record.id),
    listRecords: () => [...collectionsByPath.values()].flatMap((collection) => collection.listRecords()),
    listLedgerIds,
    getAccountData,
    putRecords,
    removeRecord: (address) => getCollection(getParentPath(address)).removeRecords([address.record.id]),
    savePartitions,
    eraseLedger,
  };
}
