import { hashSecret } from '@safi/core/api';
import { instantSchema } from '@safi/core/records';
import { z } from 'zod';

import type { Database, DocumentReader } from '../shared/database';
import { purchaseReferenceSchema, subscriptionStateSchema, type PurchaseReference } from './storeApi';

export const PURCHASES_PATH = 'purchases';
const BILLING_ACCOUNTS_PATH = 'billingAccounts';

export const purchaseSchema = subscriptionStateSchema.extend({
  reference: purchaseReferenceSchema,
  userId: z.string(),
  /** The start of the store request that returned this state. */
  checkedAt: instantSchema,
  /** True while the state can change without a new purchase. The scheduled re-check queries by it. */
  isOpen: z.boolean(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

const billingAccountSchema = z.object({
  accountToken: z.string().optional(),
  /** Lets a transaction read the user's purchases without a query. */
  purchasePaths: z.array(z.string()).default([]),
});
type BillingAccount = z.infer<typeof billingAccountSchema>;

/** The id is hashed, because a purchase token has no documented length limit. */
export function getPurchasePath({ store, id }: PurchaseReference): string {
  return `${PURCHASES_PATH}/${store}_${hashSecret(id)}`;
}

export function getBillingAccountPath(userId: string): string {
  return `${BILLING_ACCOUNTS_PATH}/${userId}`;
}

export async function readPurchase(reader: DocumentReader, path: string): Promise<Purchase | undefined> {
  return purchaseSchema.optional().parse(await reader.getDocument(path));
}

export async function readBillingAccount(reader: DocumentReader, userId: string): Promise<BillingAccount> {
  return billingAccountSchema.parse((await reader.getDocument(getBillingAccountPath(userId))) ?? {});
}

/** Omits a purchase that has since moved to another account. */
export async function readOwnedPurchases(reader: DocumentReader, userId: string, paths: string[]): Promise<Purchase[]> {
  const purchases = await Promise.all(paths.map((path) => readPurchase(reader, path)));
  return purchases.filter((purchase): purchase is Purchase => purchase?.userId === userId);
}

export async function findUserIdByAccountToken(database: Database, accountToken?: string): Promise<string | undefined> {
  if (!accountToken) return undefined;
  const filter = { field: 'accountToken', operator: '==', value: accountToken.toLowerCase() } as const;
  const [account] = await database.listDocuments(BILLING_ACCOUNTS_PATH, filter);
  return account?.id;
}
