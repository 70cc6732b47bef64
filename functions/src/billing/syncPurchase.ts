import type { Instant } from '@safi/core/calendar';

import type { ServerServices } from '../serverServices';
import type { DatabaseTransaction } from '../shared/database';
import {
  findUserIdByAccountToken,
  getBillingAccountPath,
  getPurchasePath,
  readBillingAccount,
  readOwnedPurchases,
  readPurchase,
  type Purchase,
} from './billingDocuments';
import { grantsPro, type PurchaseReference } from './storeApi';
import { writeEntitlement } from './writeEntitlement';

/** Stores `changedPurchases` under `userId`, and derives the entitlement from all purchases of that user. */
async function savePurchases(
  transaction: DatabaseTransaction,
  changedPurchases: readonly Purchase[],
  { userId, now }: { userId: string; now: Instant },
): Promise<void> {
  const account = await readBillingAccount(transaction, userId);
  const changedPaths = changedPurchases.map(({ reference }) => getPurchasePath(reference));
  const otherPaths = account.purchasePaths.filter((path) => !changedPaths.includes(path));
  const otherPurchases = await readOwnedPurchases(transaction, userId, otherPaths);

  await writeEntitlement(transaction, [...otherPurchases, ...changedPurchases], { userId, now });
  for (const purchase of changedPurchases) transaction.setDocument(getPurchasePath(purchase.reference), purchase);
  transaction.setDocument(getBillingAccountPath(userId), {
    ...account,
    purchasePaths: [...otherPaths, ...changedPaths],
  });
}

/**
 * Fetches the current state of a purchase and applies it to its one owner. Every path (app, notification, re-check)
 * runs this, so the order and repetition of events do not matter. Returns undefined when no account owns the purchase.
 *
 * The owner is the account whose token the store holds, else the stored owner, else `claimantId`.
 */
export async function syncPurchase(
  { database, stores, getNow }: ServerServices,
  reference: PurchaseReference,
  claimantId?: string,
): Promise<Purchase | undefined> {
  const checkedAt = getNow();
  const subscription = await stores[reference.store].fetchSubscription(reference);
  const { accountToken, replacedId, acknowledgePurchase, ...state } = subscription;
  const buyerId = await findUserIdByAccountToken(database, accountToken);
  const replacedReference = replacedId ? { ...reference, id: replacedId } : undefined;

  const { purchase, previousOwnerIds = [] } = await database.runTransaction(async (transaction) => {
    const stored = await readPurchase(transaction, getPurchasePath(reference));
    if (stored && (stored.status === 'replaced' || stored.checkedAt > checkedAt)) return { purchase: stored };

    const replaced = replacedReference && (await readPurchase(transaction, getPurchasePath(replacedReference)));
    const userId = buyerId ?? stored?.userId ?? replaced?.userId ?? claimantId;
    if (!userId) return {};

    const current: Purchase = { ...state, reference, userId, checkedAt, isOpen: state.status !== 'ended' };
    const changedPurchases = [current];
    if (replacedReference) {
      changedPurchases.push({ ...current, reference: replacedReference, status: 'replaced', isOpen: false });
    }
    await savePurchases(transaction, changedPurchases, { userId, now: getNow() });
    return { purchase: current, previousOwnerIds: [stored?.userId, replaced?.userId] };
  });

  // A store account that subscribes again under another Safi account takes the purchase with it.
  for (const userId of previousOwnerIds) {
    if (!userId || userId === purchase?.userId) continue;
    await database.runTransaction((transaction) => savePurchases(transaction, [], { userId, now: getNow() }));
  }
  if (purchase && grantsPro(purchase)) await acknowledgePurchase?.();
  return purchase;
}
