import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { verify } from 'jsonwebtoken';
import nodeFetch from 'node-fetch';

import type { StoreApi } from '../../functions/src/billing/storeApi';
import { createAppStoreApi } from '../../functions/src/platform/stores/appStoreApi';
import { createCertificateChain, generateEcKeyPair, type CertificateChain } from './certificateChain';
import { startMockServer, type MockRequest, type MockResponse, type MockServer } from './mockServer';
import { APPLICATION_ID, PERIOD_END, PRODUCT_IDS } from './storeCatalog';

const APP_APPLE_ID = 1234567890;
const ORIGINAL_TRANSACTION_ID = '2000000111';
const trustedChain = createCertificateChain();
const apiKeys = generateEcKeyPair();

const SETTINGS = {
  bundleId: APPLICATION_ID,
  appAppleId: APP_APPLE_ID,
  issuerId: 'issuer1',
  keyId: 'KEY1234567',
  privateKey: apiKeys.privateKey,
  rootCertificates: [trustedChain.rootCertificate],
  productIds: PRODUCT_IDS,
};

export interface AppStoreSubscription extends JWSTransactionDecodedPayload {
  status?: Status;
  renewal?: JWSRenewalInfoDecodedPayload;
}

export interface MockAppStore extends MockServer {
  /** The production adapter, connected to this server. */
  api: StoreApi;
  updateSubscription: (changes: AppStoreSubscription) => void;
  signTransaction: (chain?: CertificateChain) => string;
  signNotification: (chain?: CertificateChain) => { signedPayload: string };
}

/** Sends the library's requests to `<origin>/<environment>`. */
function createClientClass(origin: string): typeof AppStoreServerAPIClient {
  return class extends AppStoreServerAPIClient {
    private readonly baseUrl: string;

    constructor(signingKey: string, keyId: string, issuerId: string, bundleId: string, environment: Environment) {
      super(signingKey, keyId, issuerId, bundleId, environment);
      this.baseUrl = `${origin}/${environment}`;
    }

    protected override makeFetchRequest: AppStoreServerAPIClient['makeFetchRequest'] = (
      path,
      _query,
      method,
      body,
      headers,
    ) => nodeFetch(this.baseUrl + path, { method, body, headers });
  };
}

/** Serves "Get All Subscription Statuses" for one subscription, which starts as an active monthly one. */
export async function startMockAppStore(settings: unknown = SETTINGS): Promise<MockAppStore> {
  const subscription: AppStoreSubscription = {
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    bundleId: APPLICATION_ID,
    environment: Environment.PRODUCTION,
    productId: PRODUCT_IDS.monthly,
    expiresDate: PERIOD_END,
    status: Status.ACTIVE,
  };

  function signTransaction(chain = trustedChain): string {
    const { status, renewal, ...transaction } = subscription;
    return chain.signPayload(transaction);
  }

  function handleRequest({ path, bearerToken }: MockRequest): MockResponse {
    verify(bearerToken, apiKeys.publicKey, { audience: 'appstoreconnect-v1', issuer: SETTINGS.issuerId });
    const { environment, originalTransactionId, status, renewal } = subscription;
    if (path !== `/${environment}/inApps/v1/subscriptions/${originalTransactionId}`) return [404, {}];

    const signedRenewalInfo = trustedChain.signPayload({
      environment,
      autoRenewStatus: AutoRenewStatus.ON,
      ...renewal,
    });
    const latest = { originalTransactionId, status, signedTransactionInfo: signTransaction(), signedRenewalInfo };
    return [200, { data: [{ lastTransactions: [latest] }] }];
  }

  const server = await startMockServer(handleRequest);
  return {
    ...server,
    api: createAppStoreApi(() => settings, { ApiClient: createClientClass(server.origin), hasOnlineChecks: false }),
    updateSubscription: (changes) => Object.assign(subscription, changes),
    signTransaction,
    signNotification(chain = trustedChain) {
      const { bundleId, environment } = subscription;
      const data = { bundleId, environment, appAppleId: APP_APPLE_ID, signedTransactionInfo: signTransaction() };
      return { signedPayload: chain.signPayload({ version: '2.0', data }) };
    },
  };
}
