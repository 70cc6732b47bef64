import { generateKeyPairSync } from 'node:crypto';

import type { Instant } from '@safi/core/calendar';
import { verify } from 'jsonwebtoken';

import type { StoreApi } from '../../functions/src/billing/storeApi';
import { createPlayStoreApi } from '../../functions/src/platform/stores/playStoreApi';
import { startMockServer, type MockRequest, type MockResponse, type MockServer } from './mockServer';
import { APPLICATION_ID, PERIOD_END, PRODUCT_IDS } from './storeCatalog';

const ACCESS_TOKEN = 'accessToken1';
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const SETTINGS = {
  packageName: APPLICATION_ID,
  serviceAccount: {
    client_email: 'billing@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  },
  productIds: PRODUCT_IDS,
};

interface PlaySubscription {
  packageName: string;
  productId: string;
  /** Without the prefix `SUBSCRIPTION_STATE_`. */
  state: string;
  expiresAt?: Instant;
  accountToken?: string;
  /** The `accountToken` of the expired subscription, for a resubscription in the Play Store. */
  expiredAccountToken?: string;
  linkedPurchaseToken?: string;
}

const DEFAULT_SUBSCRIPTION: PlaySubscription = {
  packageName: APPLICATION_ID,
  productId: PRODUCT_IDS.monthly,
  state: 'ACTIVE',
  expiresAt: PERIOD_END,
};

export interface MockPlayStore extends MockServer {
  /** The production adapter, connected to this server. */
  api: StoreApi;
  acknowledgedTokens: string[];
  /** A new subscription starts as an active monthly one. */
  setSubscription: (purchaseToken: string, changes?: Partial<PlaySubscription>) => void;
}

function serializeSubscription(subscription: PlaySubscription, isAcknowledged: boolean): unknown {
  const { productId, state, expiresAt, accountToken, expiredAccountToken, linkedPurchaseToken } = subscription;
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken,
    externalAccountIdentifiers: accountToken && { obfuscatedExternalAccountId: accountToken },
    outOfAppPurchaseContext: expiredAccountToken && {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: expiredAccountToken },
    },
    lineItems: [{ productId, expiryTime: expiresAt && new Date(expiresAt).toISOString() }],
  };
}

/** Serves Google's token endpoint, `subscriptionsv2.get` and `subscriptions.acknowledge`. */
export async function startMockPlayStore(settings: unknown = SETTINGS): Promise<MockPlayStore> {
  const subscriptions = new Map<string, PlaySubscription>();
  const acknowledgedTokens: string[] = [];

  function handleRequest({ path, bearerToken, body }: MockRequest): MockResponse {
    if (path === '/token') {
      verify(new URLSearchParams(body).get('assertion') ?? '', publicKey);
      return [200, { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3600 }];
    }
    if (bearerToken !== ACCESS_TOKEN) return [401, {}];

    for (const [token, subscription] of subscriptions) {
      const purchasesPath = `/androidpublisher/v3/applications/${subscription.packageName}/purchases`;
      if (path === `${purchasesPath}/subscriptionsv2/tokens/${token}`) {
        return [200, serializeSubscription(subscription, acknowledgedTokens.includes(token))];
      }
      if (path === `${purchasesPath}/subscriptions/${subscription.productId}/tokens/${token}:acknowledge`) {
        acknowledgedTokens.push(token);
        return [200, {}];
      }
    }
    return [400, { error: { code: 400, message: 'Invalid Value' } }];
  }

  const server = await startMockServer(handleRequest);
  const fetchFromMock: typeof fetch = (url, init) =>
    fetch(server.origin + new URL(new Request(url).url).pathname, init);
  return {
    ...server,
    api: createPlayStoreApi(() => settings, fetchFromMock),
    acknowledgedTokens,
    setSubscription: (token, changes) =>
      subscriptions.set(token, { ...DEFAULT_SUBSCRIPTION, ...subscriptions.get(token), ...changes }),
  };
}
