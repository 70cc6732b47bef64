import { COLLECTION_NAMES, COLLECTIONS } from '@safi/core/records';

import type { ServerServices } from '../serverServices';
import type { CallableHandler } from '../shared/callableHandler';
import { deleteDocuments } from '../shared/deleteDocuments';
import { getRecord } from '../shared/serverRecords';
import { INVITES_PATH } from './inviteDocuments';
import { requireOwnership, writeLedger } from './ledgerAccess';

const LEDGER_COLLECTIONS = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === 'ledger');

/** Idempotent. After a failure the owner still has the ledger, and can delete it again. */
export async function eraseLedger(services: ServerServices, ledgerId: string, ownerId: string): Promise<void> {
  const { database, getNow } = services;
  // Invites and members go first, so that nobody joins or writes during the deletion.
  await deleteDocuments(database, INVITES_PATH, 'ledgerId', ledgerId);
  await database.runTransaction(async (transaction) => {
    const ledger = await getRecord(transaction, 'ledgers', { id: ledgerId }, ownerId);
    if (ledger) await writeLedger(transaction, { ...ledger, memberIds: [ownerId] }, getNow());
  });
  // The ledger document is deleted last: after a failure, it is the only way to find the remaining records.
  for (const collection of LEDGER_COLLECTIONS) await database.deleteRecursively(`ledgers/${ledgerId}/${collection}`);
  await database.deleteRecursively(`ledgers/${ledgerId}`);
}

export const deleteLedger: CallableHandler<'deleteLedger'> = async ({ ledgerId }, { userId }, services) => {
  await requireOwnership(services.database, ledgerId, userId);
  await eraseLedger(services, ledgerId, userId);
  return {};
};
