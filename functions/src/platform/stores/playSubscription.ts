import { z } from 'zod';

import type { StoreSubscription, SubscriptionState } from '../../billing/storeApi';

/** A state that is missing here grants nothing and is checked again. */
const STATUS_BY_STATE: Record<string, SubscriptionState['status']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'renewing',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'gracePeriod',
  SUBSCRIPTION_STATE_PENDING: 'unpaid',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'unpaid',
  SUBSCRIPTION_STATE_ON_HOLD: 'suspended',
  SUBSCRIPTION_STATE_PAUSED: 'suspended',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
};

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent before the first payment, and on the item that a deferred plan change will start. */
  expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
});

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

/** The used part of the Play Developer API's `SubscriptionPurchaseV2`. */
const responseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  /** Names the previous buyer after a resubscription in the Play Store, until the purchase is acknowledged. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }).optional(),
  lineItems: z.array(lineItemSchema).min(1),
});

interface PlaySubscription extends Omit<StoreSubscription, 'period'> {
  productId: string;
  isAcknowledged: boolean;
}

export function parsePlaySubscription(body: unknown): PlaySubscription {
  const response = responseSchema.parse(body);
  const lineItem = response.lineItems.reduce((latest, item) => (item.expiryTime > latest.expiryTime ? item : latest));
  const status = STATUS_BY_STATE[response.subscriptionState] ?? 'suspended';
  return {
    productId: lineItem.productId,
    status,
    endsAt: lineItem.expiryTime,
    accountToken:
      response.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      response.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId,
    // The old subscription stays in force until its replacement is paid.
    replacedId: status === 'unpaid' ? undefined : response.linkedPurchaseToken,
    isAcknowledged: response.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  };
}
