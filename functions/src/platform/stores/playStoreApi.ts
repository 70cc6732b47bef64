import { ApiError } from '@safi/core/api';
import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import type { PurchaseReference, StoreApi, StoreSubscription } from '../../billing/storeApi';
import { parsePlaySubscription } from './playSubscription';
import { getProductPeriod, parseStoreSettings, productIdsSchema } from './storeSettings';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 15_000;
/** The token is malformed or of another package (400), unknown (404) or long expired (410). */
const INVALID_TOKEN_STATUSES: readonly unknown[] = [400, 404, 410];
/** One URL path segment other than `.` and `..`. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.:=+-]*$/;

const settingsSchema = z.object({
  packageName: z.string().min(1),
  /** The JSON key file of a service account. */
  serviceAccount: z.object({ client_email: z.string().min(1), private_key: z.string().min(1) }),
  productIds: productIdsSchema,
});
type Settings = z.infer<typeof settingsSchema>;

const purchaseEventSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseEventSchema,
  voidedPurchaseNotification: purchaseEventSchema,
});

function readProof(proof: string): Promise<PurchaseReference> {
  if (PURCHASE_TOKEN_PATTERN.test(proof)) return Promise.resolve({ store: 'playStore', id: proof });
  return Promise.reject(new ApiError('invalidPurchase', 'proof is not a purchase token'));
}

async function requestSubscription(client: JWT, url: string): Promise<unknown> {
  // A refused service account also yields status 400, which must not count as an invalid purchase.
  await client.getAccessToken();
  try {
    return (await client.request({ url })).data;
  } catch (error) {
    if (!(error instanceof gaxios.GaxiosError) || !INVALID_TOKEN_STATUSES.includes(error.status)) throw error;
    throw new ApiError('invalidPurchase', `Play refused the purchase token with status ${error.status}`, {
      cause: error,
    });
  }
}

/** `readSettings` runs on each request, because a secret has no value while the functions are being defined. */
export function createPlayStoreApi(readSettings: () => unknown, fetchImplementation: typeof fetch): StoreApi {
  const getSettings = (): Settings => parseStoreSettings(settingsSchema, readSettings());
  let cachedClient: JWT | undefined;

  /** A `JWT` client uses only the given key: it never looks for default credentials or a metadata server. */
  function getClient({ client_email: email, private_key: key }: Settings['serviceAccount']): JWT {
    const transporterOptions = { fetchImplementation, timeout: REQUEST_TIMEOUT_MS };
    cachedClient ??= new JWT({ email, key, scopes: [PUBLISHER_SCOPE], transporterOptions });
    return cachedClient;
  }

  async function readNotification(body: unknown): Promise<PurchaseReference | undefined> {
    const notification = notificationSchema.safeParse(body).data;
    if (notification?.packageName !== getSettings().packageName) {
      throw new ApiError('invalidPurchase', 'the notification is malformed or has another packageName');
    }
    const event = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
    return event && readProof(event.purchaseToken);
  }

  async function fetchSubscription({ id }: PurchaseReference): Promise<StoreSubscription> {
    const { packageName, serviceAccount, productIds } = getSettings();
    const client = getClient(serviceAccount);
    const purchasesUrl = `${APPLICATIONS_URL}/${packageName}/purchases`;
    const tokenPath = `tokens/${encodeURIComponent(id)}`;
    const response = await requestSubscription(client, `${purchasesUrl}/subscriptionsv2/${tokenPath}`);
    const { productId, isAcknowledged, ...subscription } = parsePlaySubscription(response);

    async function acknowledgePurchase(): Promise<void> {
      const url = `${purchasesUrl}/subscriptions/${productId}/${tokenPath}:acknowledge`;
      await client.request({ url, method: 'POST', data: {} });
    }
    return {
      ...subscription,
      period: getProductPeriod(productIds, productId),
      acknowledgePurchase: isAcknowledged ? undefined : acknowledgePurchase,
    };
  }

  return {
    hasCredentials: () => settingsSchema.safeParse(readSettings()).success,
    readProof,
    readNotification,
    fetchSubscription,
  };
}
