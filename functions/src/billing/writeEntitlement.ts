import { DAY_MS, type Instant } from '@safi/core/calendar';
import type { Entitlement } from '@safi/core/records';

import type { DatabaseTransaction } from '../shared/database';
import { commitServerChanges, getRecord } from '../shared/serverRecords';
import type { Purchase } from './billingDocuments';
import { grantsPro } from './storeApi';

/** Keeps Pro on between the end of a period and the arrival of its renewal. */
export const RENEWAL_MARGIN_MS = DAY_MS;

type PlanFields = Pick<Entitlement, 'plan' | 'proExpiresAt' | 'subscription'>;

function getAccessEnd({ status, endsAt }: Purchase): Instant {
  return status === 'renewing' ? endsAt + RENEWAL_MARGIN_MS : endsAt;
}

/** Returns undefined when none of `purchases` was ever paid. */
function getLapseTime(purchases: readonly Purchase[]): Instant | undefined {
  const endTimes = purchases
    .filter(({ status }) => status !== 'unpaid' && status !== 'replaced')
    .map(({ endsAt, checkedAt }) => Math.min(endsAt, checkedAt));
  return endTimes.length > 0 ? Math.max(...endTimes) : undefined;
}

/** The active purchase that lasts longest decides. */
function derivePlanFields(purchases: readonly Purchase[], now: Instant): PlanFields {
  const activePurchases = purchases
    .filter(grantsPro)
    .filter((purchase) => getAccessEnd(purchase) > now)
    .sort((first, second) => getAccessEnd(second) - getAccessEnd(first));
  const [longestPurchase] = activePurchases;
  if (!longestPurchase) return { plan: 'free', proExpiresAt: getLapseTime(purchases), subscription: undefined };

  const { reference, period, status, endsAt } = longestPurchase;
  const isBilledTwice = activePurchases.filter((purchase) => purchase.status === 'renewing').length > 1;
  return {
    plan: 'pro',
    proExpiresAt: getAccessEnd(longestPurchase),
    subscription: { store: reference.store, period, status, endsAt, isBilledTwice },
  };
}

/** `purchases` are all that the user owns. Like `commitServerChanges`, it reads and then writes. */
export async function writeEntitlement(
  transaction: DatabaseTransaction,
  purchases: readonly Purchase[],
  { userId, now }: { userId: string; now: Instant },
): Promise<void> {
  const entitlement = await getRecord(transaction, 'entitlements', { id: userId }, userId);
  const record = { ...entitlement, id: userId, ...derivePlanFields(purchases, now) };
  await commitServerChanges(transaction, [{ collection: 'entitlements', record }], { userId, now });
}
