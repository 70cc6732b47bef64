import { COLLECTION_NAMES, COLLECTIONS, getPersonalLedgerId } from '@safi/core/records';

import { deleteBillingData } from '../billing/deleteBillingData';
import type { ServerServices } from '../serverServices';
import { commitServerChanges, getRecord } from '../shared/serverRecords';

/** Must be idempotent: every pass of a deletion job runs every step. */
type DeletionStep = (services: ServerServices, userId: string) => Promise<void>;

/** Stops new bank texts, sign-ins and token refreshes. ID tokens that were already issued stay valid. */
export const revokeAccess: DeletionStep = async ({ database, authAdmin }, userId) => {
  await database.deleteRecursively(`intakeTokens/${userId}`);
  await authAdmin.deleteUser(userId);
};

/**
 * Removes the user from the ledgers of others, and all others from the ledgers of the user. The transactions that the
 * user added to the ledger of another stay, because its balances depend on them.
 */
const removeMemberships: DeletionStep = async ({ database, getNow }, userId) => {
  const filter = { field: 'memberIds', operator: 'array-contains', value: userId } as const;
  for (const { id } of await database.listDocuments('ledgers', filter)) {
    await database.runTransaction(async (transaction) => {
      const ledger = await getRecord(transaction, 'ledgers', { id }, userId);
      if (!ledger?.isShared) return;
      const isOwner = ledger.ownerId === userId;
      const memberIds = isOwner ? [userId] : ledger.memberIds.filter((memberId) => memberId !== userId);
      const record = { ...ledger, memberIds };
      await commitServerChanges(transaction, [{ collection: 'ledgers', record }], { userId, now: getNow() });
    });
  }
};

const deleteOwnedLedgers: DeletionStep = async ({ database }, userId) => {
  // The rules accept writes below the personal ledger even when its document is missing.
  await database.deleteRecursively(`ledgers/${getPersonalLedgerId(userId)}`);

  const ledgerCollections = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === 'ledger');
  for (const { id } of await database.listDocuments('ledgers', { field: 'ownerId', operator: '==', value: userId })) {
    // The ledger document goes last: after a failure, it is the only way to find the remaining records.
    for (const collection of ledgerCollections) await database.deleteRecursively(`ledgers/${id}/${collection}`);
    await database.deleteRecursively(`ledgers/${id}`);
  }
};

const deleteUserRecords: DeletionStep = async ({ database }, userId) => {
  const serverCollections = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === 'server');
  for (const collection of ['users', ...serverCollections]) await database.deleteRecursively(`${collection}/${userId}`);
};

/** In order. A feature that stores a user's data outside `COLLECTIONS` adds a step here. */
export const DELETION_STEPS: readonly DeletionStep[] = [
  revokeAccess,
  // Before `deleteOwnedLedgers`, so that no member writes to a ledger during its deletion.
  removeMemberships,
  deleteOwnedLedgers,
  // Before `deleteUserRecords`, so that no store notification writes the entitlement again.
  deleteBillingData,
  deleteUserRecords,
];
