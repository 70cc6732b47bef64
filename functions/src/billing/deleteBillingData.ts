import type { ServerServices } from '../serverServices';
import { getBillingAccountPath, PURCHASES_PATH } from './billingDocuments';

/** The store subscription continues, and a new account can restore it. */
export async function deleteBillingData({ database }: ServerServices, userId: string): Promise<void> {
  const purchases = await database.listDocuments(PURCHASES_PATH, { field: 'userId', operator: '==', value: userId });
  for (const { id } of purchases) await database.deleteRecursively(`${PURCHASES_PATH}/${id}`);
  await database.deleteRecursively(getBillingAccountPath(userId));
}
