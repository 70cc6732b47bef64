import type { ServerServices } from '../serverServices';
import { deleteDocuments } from '../shared/deleteDocuments';
import { getBillingAccountPath, PURCHASES_PATH } from './billingDocuments';

/** The store subscription continues, and a new account can restore it. */
export async function deleteBillingData({ database }: ServerServices, userId: string): Promise<void> {
  await deleteDocuments(database, PURCHASES_PATH, 'userId', userId);
  await database.deleteRecursively(getBillingAccountPath(userId));
}
