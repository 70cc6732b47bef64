import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { ApiError } from '@safi/core/api';
import { z } from 'zod';

import type { PurchaseReference, StoreApi, StoreSubscription } from '../../billing/storeApi';
import { getAppStoreState } from './appStoreState';
import { getProductPeriod, parseStoreSettings, productIdsSchema } from './storeSettings';

const settingsSchema = z.object({
  bundleId: z.string().min(1),
  appAppleId: z.int(),
  issuerId: z.string().min(1),
  keyId: z.string().min(1),
  /** The contents of the In-App Purchase `.p8` key file. */
  privateKey: z.string().min(1),
  /** Apple's root certificates as base64 DER. */
  rootCertificates: z.array(z.base64()).min(1),
  productIds: productIdsSchema,
});

const notificationBodySchema = z.object({ signedPayload: z.string() });

/** App Review buys in Sandbox. The library skips signature checks in its other environments, so they are never used. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

interface AppStoreApiOptions {
  ApiClient?: typeof AppStoreServerAPIClient;
  /** Whether certificates are checked for revocation over OCSP. */
  hasOnlineChecks?: boolean;
}

function isVerificationRefusal(error: unknown): boolean {
  return error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
}

/** `readSettings` runs on each request, because a secret has no value while the functions are being defined. */
export function createAppStoreApi(
  readSettings: () => unknown,
  { ApiClient = AppStoreServerAPIClient, hasOnlineChecks = true }: AppStoreApiOptions = {},
): StoreApi {
  const getSettings = (): z.infer<typeof settingsSchema> => parseStoreSettings(settingsSchema, readSettings());

  function createVerifier(environment: Environment): SignedDataVerifier {
    const { rootCertificates, bundleId, appAppleId } = getSettings();
    const certificates = rootCertificates.map((certificate) => Buffer.from(certificate, 'base64'));
    return new SignedDataVerifier(certificates, hasOnlineChecks, environment, bundleId, appAppleId);
  }

  async function verifyInAnyEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    let cause: unknown;
    for (const environment of ENVIRONMENTS) {
      try {
        return await verify(createVerifier(environment));
      } catch (error) {
        if (!isVerificationRefusal(error)) throw error;
        cause ??= error;
      }
    }
    throw new ApiError('invalidPurchase', 'the signature, bundleId or environment of the signed data is invalid', {
      cause,
    });
  }

  async function readProof(proof: string): Promise<PurchaseReference> {
    const transaction = await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeTransaction(proof));
    const id = z.string().parse(transaction.originalTransactionId);
    return { store: 'appStore', id, isSandbox: transaction.environment === Environment.SANDBOX };
  }

  async function readNotification(body: unknown): Promise<PurchaseReference | undefined> {
    const signedPayload = notificationBodySchema.safeParse(body).data?.signedPayload;
    if (!signedPayload) throw new ApiError('invalidPurchase', 'the notification has no signedPayload');
    const { data } = await verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
    return data?.signedTransactionInfo ? readProof(data.signedTransactionInfo) : undefined;
  }

  async function fetchSubscription({ id, isSandbox }: PurchaseReference): Promise<StoreSubscription> {
    const { privateKey, keyId, issuerId, bundleId, productIds } = getSettings();
    const environment = isSandbox ? Environment.SANDBOX : Environment.PRODUCTION;
    const client = new ApiClient(privateKey, keyId, issuerId, bundleId, environment);
    const { data: groups = [] } = await client.getAllSubscriptionStatuses(id);
    const latest = groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
      throw new ApiError('invalidPurchase', 'originalTransactionId identifies no subscription');
    }

    const verifier = createVerifier(environment);
    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    return {
      period: getProductPeriod(productIds, transaction.productId),
      ...getAppStoreState(latest.status, transaction, renewal),
      accountToken: transaction.appAccountToken,
    };
  }

  return {
    hasCredentials: () => settingsSchema.safeParse(readSettings()).success,
    readProof,
    readNotification,
    fetchSubscription,
  };
}
