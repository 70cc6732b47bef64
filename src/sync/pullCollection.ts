import { getCollectionPath, SCHEMA_VERSION } from '@safi/core/records';

import type { RemoteDocument, RemoteQuery } from '@/services/remoteStore';
import type { PullCursor } from '@/storage/accountMetadata';
import { advanceCursor } from './advanceCursor';
import { applyDocuments } from './applyDocuments';
import type { SyncContext } from './syncContext';

export const PAGE_SIZE = 500;
/** One page can touch every month, so saving after each page would rewrite every partition each time. */
const DOCUMENTS_PER_SAVE = 10 * PAGE_SIZE;

function getQueryPath({ collection, userId, ledgerId }: RemoteQuery): string {
  return getCollectionPath(collection, userId, ledgerId);
}

/** A cursor of version 1 is ignored, so that the pull brings back the fields that version 1 stripped. */
function findCursor({ store }: SyncContext, query: RemoteQuery): PullCursor | undefined {
  const cursor = store.replica.getCursor(getQueryPath(query));
  return cursor?.schemaVersion === undefined ? undefined : cursor;
}

function addRestoreProgress({ status }: SyncContext, documentCount: number): void {
  const { restoreProgress } = status.getState();
  if (!restoreProgress) return;
  const { pulledCount, totalCount } = restoreProgress;
  status.setState({ restoreProgress: { pulledCount: Math.min(pulledCount + documentCount, totalCount), totalCount } });
}

/** Reads until the collection ends or `DOCUMENTS_PER_SAVE` is reached. */
async function readPages(context: SyncContext, query: RemoteQuery): Promise<RemoteDocument[]> {
  const documents: RemoteDocument[] = [];
  while (documents.length < DOCUMENTS_PER_SAVE) {
    const page = await context.remoteStore.readDocuments(
      { ...query, after: documents.at(-1) ?? query.after },
      PAGE_SIZE,
    );
    documents.push(...page);
    addRestoreProgress(context, page.length);
    if (page.length < PAGE_SIZE) break;
  }
  return documents;
}

/** Returns the number of documents that `pullCollection` would read. */
export function countUnpulledDocuments(context: SyncContext, query: RemoteQuery): Promise<number> {
  return context.remoteStore.countDocuments({ ...query, after: findCursor(context, query)?.settled });
}

/** Pulls a paged collection from its cursor to its end. Returns the query for the documents after that end. */
export async function pullCollection(context: SyncContext, query: RemoteQuery): Promise<RemoteQuery> {
  const { store, clock } = context;
  const collectionPath = getQueryPath(query);
  const initialCursor = findCursor(context, query);
  const startedAt = clock.getNow();
  let position = initialCursor?.settled;
  let hasInvalidDocuments = false;
  let documents: RemoteDocument[];

  do {
    documents = await readPages(context, { ...query, after: position });
    const lastDocument = documents.at(-1);
    if (!lastDocument) break;
    position = { syncedAt: lastDocument.syncedAt, id: lastDocument.id };
    if (!(await applyDocuments(context, query, documents))) hasInvalidDocuments = true;
    // The cursor stays before an invalid document, so that an updated app still receives it.
    if (!hasInvalidDocuments) {
      const cursor = advanceCursor(initialCursor, { position, startedAt, now: clock.getNow() });
      await store.replica.saveCursor(collectionPath, { ...cursor, schemaVersion: SCHEMA_VERSION });
    }
  } while (documents.length === DOCUMENTS_PER_SAVE);

  return { ...query, after: position };
}
