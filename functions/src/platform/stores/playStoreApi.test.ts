import { TEST_NOW } from '@safi/core/testing';

import { startBillingBackend } from '~/dev/stores/billingBackend';
import { APPLICATION_ID, PERIOD_END, PRODUCT_IDS } from '~/dev/stores/storeCatalog';
import { handleStoreNotification } from '../../billing/handleStoreNotification';

const TOKEN = 'first.AO-J1_token';
const UPGRADE_TOKEN = 'second.AO-J1_token';
const UPGRADE = { productId: PRODUCT_IDS.yearly, linkedPurchaseToken: TOKEN };

async function buySubscription(changes = {}) {
  const backend = await startBillingBackend();
  const { playStore, buyer, services } = backend;
  playStore.setSubscription(TOKEN, { accountToken: await buyer.getAccountToken(), ...changes });
  const sendNotification = (fields: object) =>
    handleStoreNotification(services, 'playStore', { packageName: APPLICATION_ID, ...fields });
  return { ...backend, sendNotification };
}

async function buyAndVerify(changes = {}) {
  const backend = await buySubscription(changes);
  await backend.buyer.verifyPurchase('playStore', TOKEN);
  return backend;
}

describe('verification', () => {
  test.each([
    ['ACTIVE', 'renewing'],
    ['CANCELED', 'cancelled'],
    ['IN_GRACE_PERIOD', 'gracePeriod'],
  ])('state %s grants Pro', async (state, status) => {
    const { buyer } = await buyAndVerify({ state });

    expect(await buyer.getEntitlement()).toMatchObject({
      plan: 'pro',
      subscription: { store: 'playStore', period: 'monthly', status, endsAt: PERIOD_END },
    });
  });

  test.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'UNSPECIFIED'])('state %s grants nothing', async (state) => {
    const { buyer } = await buyAndVerify({ state });

    expect(await buyer.hasPro()).toBe(false);
  });

  test('a granted purchase is acknowledged once', async () => {
    const { buyer, playStore } = await buyAndVerify();

    await buyer.verifyPurchase('playStore', TOKEN);

    expect(playStore.acknowledgedTokens).toEqual([TOKEN]);
  });

  test('an unpaid purchase is not acknowledged', async () => {
    const { playStore } = await buyAndVerify({ state: 'PENDING', expiresAt: undefined });

    expect(playStore.acknowledgedTokens).toEqual([]);
  });

  test.each([
    ['an unknown token', 'unknownToken', {}],
    ['a token with a path', `../${TOKEN}`, {}],
    ['a purchase of another package', TOKEN, { packageName: 'com.example.other' }],
    ['a purchase of another product', TOKEN, { productId: 'coins_100' }],
  ])('%s grants nothing', async (_name, proof, changes) => {
    const { buyer } = await buySubscription(changes);

    await expect(buyer.verifyPurchase('playStore', proof)).rejects.toMatchObject({ code: 'invalidPurchase' });

    expect(await buyer.getEntitlement()).toBeUndefined();
  });

  test('a purchase without an account token stays with the first account that sent it', async () => {
    const { buyer, otherUser } = await buyAndVerify({ accountToken: undefined });

    await expect(otherUser.verifyPurchase('playStore', TOKEN)).rejects.toMatchObject({
      code: 'purchaseOwnedByOtherAccount',
    });

    expect(await buyer.hasPro()).toBe(true);
    expect(await otherUser.hasPro()).toBe(false);
  });

  test('a token replayed after its replacement grants nothing', async () => {
    const { buyer, otherUser, playStore } = await buySubscription({ accountToken: undefined });
    playStore.setSubscription(UPGRADE_TOKEN, UPGRADE);
    await buyer.verifyPurchase('playStore', UPGRADE_TOKEN);

    await otherUser.verifyPurchase('playStore', TOKEN);

    expect(await otherUser.hasPro()).toBe(false);
  });
});

describe('notifications', () => {
  test.each([
    ['a paid upgrade replaces', 'ACTIVE', 'yearly'],
    ['an unpaid upgrade keeps', 'PENDING', 'monthly'],
  ])('%s the old subscription', async (_name, state, period) => {
    const { buyer, playStore, sendNotification } = await buyAndVerify();
    playStore.setSubscription(UPGRADE_TOKEN, { ...UPGRADE, state });

    await sendNotification({ subscriptionNotification: { purchaseToken: UPGRADE_TOKEN } });

    expect(await buyer.getEntitlement()).toMatchObject({ subscription: { period, isBilledTwice: false } });
  });

  test('a refund ends Pro', async () => {
    const { buyer, playStore, sendNotification } = await buyAndVerify();
    playStore.setSubscription(TOKEN, { state: 'EXPIRED', expiresAt: TEST_NOW });

    await sendNotification({ voidedPurchaseNotification: { purchaseToken: TOKEN } });

    expect(await buyer.hasPro()).toBe(false);
  });

  test('a purchase of no known account is left unacknowledged', async () => {
    const { playStore, sendNotification } = await buySubscription({ accountToken: undefined });

    expect(await sendNotification({ subscriptionNotification: { purchaseToken: TOKEN } })).toBe('handled');

    expect(playStore.acknowledgedTokens).toEqual([]);
  });

  test.each([
    ['a test notification', { testNotification: { version: '1.0' } }, 'handled'],
    ['a notification of another package', { packageName: 'com.example.other' }, 'invalid'],
  ])('%s is not redelivered', async (_name, fields, expectedOutcome) => {
    const { sendNotification } = await buySubscription();

    expect(await sendNotification(fields)).toBe(expectedOutcome);
  });

  test('a store outage asks for redelivery', async () => {
    const { playStore, sendNotification } = await buyAndVerify();
    playStore.setFailing(true);

    expect(await sendNotification({ subscriptionNotification: { purchaseToken: TOKEN } })).toBe('failed');
  });
});

describe('a resubscription in the Play Store', () => {
  async function resubscribeInStore() {
    const backend = await buySubscription({ accountToken: undefined });
    backend.playStore.setSubscription(TOKEN, { expiredAccountToken: await backend.buyer.getAccountToken() });
    await backend.sendNotification({ subscriptionNotification: { purchaseToken: TOKEN } });
    return backend;
  }

  test('grants Pro to the previous buyer', async () => {
    const { buyer } = await resubscribeInStore();

    expect(await buyer.hasPro()).toBe(true);
  });

  test('is acknowledged with the app closed', async () => {
    const { playStore } = await resubscribeInStore();

    expect(playStore.acknowledgedTokens).toEqual([TOKEN]);
  });
});
