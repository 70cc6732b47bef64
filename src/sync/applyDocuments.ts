import { COLLECTIONS, parseRecord, type RecordAddress, type StoredRecord } from '@safi/core/records';

import type { RemoteDocument, RemoteQuery } from '@/services/remoteStore';
import type { SyncContext } from './syncContext';

type DocumentSource = Pick<RemoteQuery, 'collection' | 'ledgerId'>;

/** Returns undefined when the fields break the schema or name another path than the document's own. */
export function parseDocument(source: DocumentSource, { id, data }: RemoteDocument): StoredRecord | undefined {
  const { collection, ledgerId } = source;
  const { scope } = COLLECTIONS[collection];
  const record: RecordAddress['record'] | undefined = parseRecord(collection, data);
  if (record?.id !== id || (scope === 'ledger' && record.ledgerId !== ledgerId)) return undefined;
  return { collection, record } as StoredRecord;
}

/** Stores the valid documents and reports the others in the status. Resolves to true when all are valid. */
export async function applyDocuments(
  { store, status }: SyncContext,
  source: DocumentSource,
  documents: readonly RemoteDocument[],
): Promise<boolean> {
  const records = documents.flatMap((remoteDocument) => parseDocument(source, remoteDocument) ?? []);
  const areAllValid = records.length === documents.length;
  if (!areAllValid) status.setState({ hasInvalidRecords: true });
  await store.replica.applyRemoteRecords(records);
  return areAllValid;
}
