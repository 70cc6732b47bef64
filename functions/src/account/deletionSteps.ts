import { COLLECTION_NAMES, COLLECTIONS, getAccountTombstonePath, getPersonalLedgerId } from '@safi/core/records';

import { deleteBillingData } from '../billing/deleteBillingData';
import { eraseLedger } from '../ledgers/deleteLedger';
import { removeMemberships } from '../ledgers/removeMemberships';
import { deletePriceFlags } from '../places/priceFlags';
import { deletePriceReports } from '../places/priceReports';
import type { ServerServices } from '../serverServices';

/** Must be idempotent: every pass of a deletion job runs every step. */
type DeletionStep = (services: ServerServices, userId: string) => Promise<void>;

/** Stops bank texts, sign-ins and token refreshes, and tells other phones. Issued ID tokens stay valid. */
export const revokeAccess: DeletionStep = async ({ database, authAdmin }, userId) => {
  await database.deleteRecursively(`intakeTokens/${userId}`);
  await database.setDocument(getAccountTombstonePath(userId), {});
  await authAdmin.deleteUser(userId);
};

const deleteOwnedLedgers: DeletionStep = async (services, userId) => {
  const { database } = services;
  // The rules accept writes below the personal ledger even when its document is missing.
  await database.deleteRecursively(`ledgers/${getPersonalLedgerId(userId)}`);

  for (const { id } of await database.listDocuments('ledgers', { field: 'ownerId', operator: '==', value: userId })) {
    await eraseLedger(services, id, userId);
  }
};

const deleteUserRecords: DeletionStep = async ({ database }, userId) => {
  const serverCollections = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].scope === 'server');
  for (const collection of ['users', ...serverCollections]) await database.deleteRecursively(`${collection}/${userId}`);
};

/** In order. A feature that stores a user's data outside `COLLECTIONS` adds a step here. */
export const DELETION_STEPS: readonly DeletionStep[] = [
  revokeAccess,
  // Before `deleteUserRecords`, which deletes the list of the ledgers that the user joined.
  removeMemberships,
  deleteOwnedLedgers,
  deletePriceReports,
  deletePriceFlags,
  // Before `deleteUserRecords`, so that no store notification writes the entitlement again.
  deleteBillingData,
  deleteUserRecords,
];
