import type { ServerServices } from '../serverServices';
import { deleteDocuments } from '../shared/deleteDocuments';
import { getRecord } from '../shared/serverRecords';
import { INVITES_PATH } from './inviteDocuments';
import { writeLedger } from './ledgerAccess';
import { getJoinedLedgersPath, removeMemberName, revokeMembership } from './membership';

/**
 * Removes a deleted account and its name from the ledgers of others, including those that it left earlier.
 * Its transactions stay, because the balances depend on them. Idempotent.
 */
export async function removeMemberships({ database, getNow }: ServerServices, userId: string): Promise<void> {
  const documents = [
    ...(await database.listDocuments('ledgers', { field: 'memberIds', operator: 'array-contains', value: userId })),
    ...(await database.listDocuments(getJoinedLedgersPath(userId))),
  ];
  for (const ledgerId of new Set(documents.map(({ id }) => id))) {
    await database.runTransaction(async (transaction) => {
      const ledger = await getRecord(transaction, 'ledgers', { id: ledgerId }, userId);
      if (!ledger || ledger.ownerId === userId) return;
      await writeLedger(transaction, removeMemberName(revokeMembership(ledger, userId), userId), getNow());
    });
  }
  await deleteDocuments(database, INVITES_PATH, 'acceptedBy', userId);
}
