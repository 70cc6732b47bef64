import { AutoRenewStatus, Environment, Status } from '@apple/app-store-server-library';
import { DAY_MS } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';

import { startBillingBackend } from '~/dev/stores/billingBackend';
import { createCertificateChain } from '~/dev/stores/certificateChain';
import type { AppStoreSubscription } from '~/dev/stores/mockAppStore';
import { PERIOD_END, PRODUCT_IDS } from '~/dev/stores/storeCatalog';
import { handleStoreNotification } from '../../billing/handleStoreNotification';

const untrustedChain = createCertificateChain();

async function buySubscription(changes: AppStoreSubscription = {}) {
  const backend = await startBillingBackend();
  const { appStore, buyer, services } = backend;
  appStore.updateSubscription({ appAccountToken: await buyer.getAccountToken(), ...changes });
  const sendNotification = (body: unknown = appStore.signNotification()) =>
    handleStoreNotification(services, 'appStore', body);
  return { ...backend, proof: appStore.signTransaction(), sendNotification };
}

describe('verification', () => {
  test.each([Environment.PRODUCTION, Environment.SANDBOX])('a %s purchase grants Pro', async (environment) => {
    const { buyer, proof } = await buySubscription({ environment });

    expect(await buyer.verifyPurchase('appStore', proof)).toEqual({ isActive: true });

    expect(await buyer.getEntitlement()).toMatchObject({
      plan: 'pro',
      subscription: { store: 'appStore', period: 'monthly', status: 'renewing', endsAt: PERIOD_END },
    });
  });

  test.each([
    ['another bundle', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'coins_100' }],
    ['the Xcode environment', { environment: Environment.XCODE }],
    ['the local testing environment', { environment: Environment.LOCAL_TESTING }],
  ])('a purchase of %s grants nothing', async (_name, changes) => {
    const { buyer, proof } = await buySubscription(changes);

    await expect(buyer.verifyPurchase('appStore', proof)).rejects.toMatchObject({ code: 'invalidPurchase' });

    expect(await buyer.getEntitlement()).toBeUndefined();
  });

  test('a transaction signed by an untrusted chain is refused', async () => {
    const { buyer, appStore } = await buySubscription();
    const proof = appStore.signTransaction(untrustedChain);

    await expect(buyer.verifyPurchase('appStore', proof)).rejects.toMatchObject({ code: 'invalidPurchase' });
  });

  test('a transaction with an altered payload is refused', async () => {
    const { buyer, appStore, proof } = await buySubscription();
    appStore.updateSubscription({ expiresDate: PERIOD_END + DAY_MS });
    const [header, , signature] = proof.split('.');
    const alteredProof = [header, appStore.signTransaction().split('.')[1], signature].join('.');

    await expect(buyer.verifyPurchase('appStore', alteredProof)).rejects.toMatchObject({ code: 'invalidPurchase' });
  });

  test('text that is not a JWS is refused', async () => {
    const { buyer } = await buySubscription();

    await expect(buyer.verifyPurchase('appStore', 'text')).rejects.toMatchObject({ code: 'invalidPurchase' });
  });

  test.each([
    ['expiry', { status: Status.EXPIRED }],
    ['a refund', { status: Status.REVOKED, revocationDate: TEST_NOW }],
    ['a failed renewal', { status: Status.BILLING_RETRY }],
  ])('a transaction replayed after %s grants nothing', async (_name, changes) => {
    const { buyer, appStore, proof } = await buySubscription();
    appStore.updateSubscription(changes);

    expect(await buyer.verifyPurchase('appStore', proof)).toEqual({ isActive: false });

    expect(await buyer.hasPro()).toBe(false);
  });

  test("another account cannot claim the buyer's transaction", async () => {
    const { otherUser, proof } = await buySubscription();

    await expect(otherUser.verifyPurchase('appStore', proof)).rejects.toMatchObject({
      code: 'purchaseOwnedByOtherAccount',
    });

    expect(await otherUser.hasPro()).toBe(false);
  });

  test('subscribing again under another account moves Pro to it', async () => {
    const { buyer, otherUser, appStore, proof } = await buySubscription();
    await buyer.verifyPurchase('appStore', proof);
    appStore.updateSubscription({ appAccountToken: await otherUser.getAccountToken() });

    await otherUser.verifyPurchase('appStore', appStore.signTransaction());

    expect(await buyer.hasPro()).toBe(false);
    expect(await otherUser.hasPro()).toBe(true);
  });
});

describe('notifications', () => {
  const laterEnd = PERIOD_END + 16 * DAY_MS;

  test('a purchase that the app never sent grants Pro', async () => {
    const { buyer, sendNotification } = await buySubscription();

    expect(await sendNotification()).toBe('handled');

    expect(await buyer.hasPro()).toBe(true);
  });

  test.each([
    ['a renewal', { expiresDate: laterEnd }, { endsAt: laterEnd }],
    ['an upgrade', { productId: PRODUCT_IDS.yearly }, { period: 'yearly' }],
    ['a cancellation', { renewal: { autoRenewStatus: AutoRenewStatus.OFF } }, { status: 'cancelled' }],
    [
      'a grace period',
      { status: Status.BILLING_GRACE_PERIOD, renewal: { gracePeriodExpiresDate: laterEnd } },
      { status: 'gracePeriod', endsAt: laterEnd },
    ],
  ])('%s keeps Pro and updates the subscription', async (_name, changes, subscription) => {
    const { buyer, appStore, sendNotification } = await buySubscription();
    await sendNotification();
    appStore.updateSubscription(changes);

    await sendNotification();

    expect(await buyer.getEntitlement()).toMatchObject({ plan: 'pro', subscription });
  });

  test('a purchase notification that arrives after the refund does not restore Pro', async () => {
    const { buyer, appStore, proof, sendNotification } = await buySubscription();
    await buyer.verifyPurchase('appStore', proof);
    const delayedNotification = appStore.signNotification();
    appStore.updateSubscription({ status: Status.REVOKED, revocationDate: TEST_NOW });
    await sendNotification();

    await sendNotification(delayedNotification);

    expect(await buyer.getEntitlement()).toMatchObject({ plan: 'free', proExpiresAt: TEST_NOW });
  });

  test('a notification signed by an untrusted chain is invalid', async () => {
    const { appStore, sendNotification } = await buySubscription();

    expect(await sendNotification(appStore.signNotification(untrustedChain))).toBe('invalid');
  });

  test('a body without signedPayload is invalid', async () => {
    const { sendNotification } = await buySubscription();

    expect(await sendNotification({})).toBe('invalid');
  });

  test('a store outage asks for redelivery', async () => {
    const { appStore, sendNotification } = await buySubscription();
    appStore.setFailing(true);

    expect(await sendNotification()).toBe('failed');
  });
});
