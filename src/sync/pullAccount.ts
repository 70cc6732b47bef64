import { sumBy } from '@safi/core/primitives';
import { getPersonalLedgerId } from '@safi/core/records';

import { hasRemoteErrorCode, type RemoteDocument, type RemoteQuery } from '@/services/remoteStore';
import { filterJoinedLedgers, isActiveDevice } from './activeDevice';
import { applyDocuments } from './applyDocuments';
import { assertSignedIn } from './assertSignedIn';
import { countUnpulledDocuments, PAGE_SIZE, pullCollection } from './pullCollection';
import { listQueries } from './remoteQueries';
import type { SyncContext } from './syncContext';

interface QueryResult {
  query: RemoteQuery;
  documents: RemoteDocument[];
}

function readResults({ remoteStore }: SyncContext, queries: RemoteQuery[]): Promise<QueryResult[]> {
  return Promise.all(
    queries.map(async (query) => ({ query, documents: await remoteStore.readDocuments(query, PAGE_SIZE) })),
  );
}

async function applyResults(context: SyncContext, results: QueryResult[]): Promise<void> {
  for (const { query, documents } of results) await applyDocuments(context, query, documents);
}

async function startRestoreProgress(context: SyncContext, queries: RemoteQuery[]): Promise<void> {
  const counts = await Promise.all(queries.map((query) => countUnpulledDocuments(context, query)));
  context.status.setState({ restoreProgress: { pulledCount: 0, totalCount: sumBy(counts, (count) => count) } });
}

async function pullCollections(context: SyncContext, queries: RemoteQuery[]): Promise<RemoteQuery[]> {
  const pulls = queries.map((query) => pullCollection(context, query));
  // After a failure, no pull may still be running when the retry begins.
  await Promise.allSettled(pulls);
  return Promise.all(pulls);
}

async function eraseInaccessibleLedgers({ store }: SyncContext, accessibleIds: readonly string[]): Promise<void> {
  const keptIds = [getPersonalLedgerId(store.userId), ...accessibleIds];
  for (const ledgerId of store.replica.listLedgerIds()) {
    if (!keptIds.includes(ledgerId)) await store.eraseLedger(ledgerId);
  }
}

async function pullJoinedLedgers(context: SyncContext): Promise<RemoteQuery[]> {
  const { userId } = context.store;
  const ledgerQuery: RemoteQuery = { collection: 'ledgers', userId };
  const ledgers = await context.remoteStore.readDocuments(ledgerQuery, PAGE_SIZE);
  const ledgerIds = ledgers.map(({ id }) => id);
  await eraseInaccessibleLedgers(context, ledgerIds);

  const joinedLedgers = filterJoinedLedgers(ledgers, userId);
  const pagedQueries = joinedLedgers.flatMap(({ id }) => listQueries('ledger', userId, id));
  const followingQueries = await pullCollections(context, pagedQueries);
  await applyDocuments(context, ledgerQuery, joinedLedgers);
  return [ledgerQuery, ...followingQueries];
}

async function pullRecords(context: SyncContext, isRestore: boolean): Promise<RemoteQuery[]> {
  const { store, status } = context;
  const rootQueries = listQueries('root', store.userId);
  const rootResults = await readResults(context, rootQueries);
  const ledgerIds = rootResults
    .filter(({ query }) => query.collection === 'ledgers')
    .flatMap(({ documents }) => documents.map(({ id }) => id));
  await eraseInaccessibleLedgers(context, ledgerIds);

  const pagedQueries = [
    ...listQueries('user', store.userId),
    ...ledgerIds.flatMap((ledgerId) => listQueries('ledger', store.userId, ledgerId)),
  ];
  if (isRestore) await startRestoreProgress(context, pagedQueries);
  const followingQueries = await pullCollections(context, pagedQueries);
  // A ledger is stored after its records, so that no screen shows the totals of a partial one.
  await applyResults(context, rootResults);

  // An invalid profile or ledger must not look like a new account.
  if (status.getState().hasInvalidRecords && !store.state.getState().personalData) {
    throw new Error('the server holds an invalid profile or personal ledger');
  }
  await store.replica.markPullComplete();
  return [...rootQueries, ...followingQueries];
}

/** Pulls what this device may sync, and returns the queries that report later changes. */
export async function pullAccount(context: SyncContext): Promise<RemoteQuery[]> {
  const { store, status } = context;
  const { hasCompletedFirstPull, hasUnreadableValues } = store.state.getState();
  const isRestore = !hasCompletedFirstPull || hasUnreadableValues;
  const serverQueries = listQueries('server', store.userId);
  try {
    const serverResults = await readResults(context, serverQueries);
    status.setState({ hasInvalidRecords: false });
    await applyResults(context, serverResults);
    // A new phone restores the account before it takes over as the active one.
    const recordQueries = isRestore || isActiveDevice(context) ? await pullRecords(context, isRestore) : [];
    return [...serverQueries, ...(isActiveDevice(context) ? recordQueries : await pullJoinedLedgers(context))];
  } catch (error) {
    if (hasRemoteErrorCode(error, 'denied')) await assertSignedIn(context);
    throw error;
  } finally {
    status.setState({ restoreProgress: undefined });
  }
}
