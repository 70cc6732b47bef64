import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { storeNameSchema } from '@safi/core/records';

import { startBillingBackend } from '~/dev/stores/billingBackend';
import { PERIOD_END } from '~/dev/stores/storeCatalog';
import { claimDevice } from '../account/claimDevice';
import { createDeletionJob, runDeletionPass } from '../account/deletionJob';
import { recheckPurchases } from './recheckPurchases';
import { RENEWAL_MARGIN_MS } from './writeEntitlement';

const TOKEN = 'token1';

async function startWithSubscriber(changes = {}) {
  const backend = await startBillingBackend();
  backend.playStore.setSubscription(TOKEN, { accountToken: await backend.buyer.getAccountToken(), ...changes });
  await backend.buyer.verifyPurchase('playStore', TOKEN);
  return backend;
}

describe('account token', () => {
  test('is the same for both stores', async () => {
    const { buyer } = await startBillingBackend();

    expect(await buyer.getAccountToken('appStore')).toBe(await buyer.getAccountToken('playStore'));
  });

  test('differs between users', async () => {
    const { buyer, otherUser } = await startBillingBackend();

    expect(await buyer.getAccountToken()).not.toBe(await otherUser.getAccountToken());
  });
});

describe.each(storeNameSchema.options)('%s without credentials', (store) => {
  test('refuses to start a purchase', async () => {
    const { buyer } = await startBillingBackend({});

    await expect(buyer.getAccountToken(store)).rejects.toMatchObject({ code: 'billingUnavailable' });
  });

  test('grants nothing for a valid purchase', async () => {
    const { buyer, appStore, playStore } = await startBillingBackend({});
    playStore.setSubscription(TOKEN);
    const proof = store === 'appStore' ? appStore.signTransaction() : TOKEN;

    await expect(buyer.verifyPurchase(store, proof)).rejects.toMatchObject({ code: 'billingUnavailable' });

    expect(await buyer.getEntitlement()).toBeUndefined();
  });
});

describe('entitlement', () => {
  test('keeps activeDeviceId', async () => {
    const { buyer, appStore, services } = await startBillingBackend();
    await claimDevice({ deviceId: 'phoneA' }, buyer, services);

    await buyer.verifyPurchase('appStore', appStore.signTransaction());

    expect(await buyer.getEntitlement()).toMatchObject({ plan: 'pro', activeDeviceId: 'phoneA' });
  });

  test.each([
    ['ACTIVE', PERIOD_END + RENEWAL_MARGIN_MS],
    ['CANCELED', PERIOD_END],
  ])('in state %s has a renewal margin only if it renews', async (state, proExpiresAt) => {
    const { buyer } = await startWithSubscriber({ state });

    expect(await buyer.getEntitlement()).toMatchObject({ proExpiresAt });
  });

  test('drops the subscription details when Pro ends', async () => {
    const { buyer, playStore } = await startWithSubscriber();
    playStore.setSubscription(TOKEN, { state: 'EXPIRED' });

    await buyer.verifyPurchase('playStore', TOKEN);

    expect((await buyer.getEntitlement())?.subscription).toBeUndefined();
  });

  test('reports subscriptions that renew in both stores', async () => {
    const { buyer, appStore } = await startWithSubscriber({ expiresAt: PERIOD_END + DAY_MS });

    await buyer.verifyPurchase('appStore', appStore.signTransaction());

    expect(await buyer.getEntitlement()).toMatchObject({ subscription: { store: 'playStore', isBilledTwice: true } });
  });

  test('stays Pro when only one of two stores ends', async () => {
    const { buyer, appStore, playStore } = await startWithSubscriber();
    await buyer.verifyPurchase('appStore', appStore.signTransaction());
    playStore.setSubscription(TOKEN, { state: 'EXPIRED' });

    await buyer.verifyPurchase('playStore', TOKEN);

    expect(await buyer.getEntitlement()).toMatchObject({ plan: 'pro', subscription: { store: 'appStore' } });
  });

  test('goes to one of two accounts that send the same purchase concurrently', async () => {
    const { buyer, otherUser, playStore } = await startBillingBackend();
    playStore.setSubscription(TOKEN);

    await Promise.allSettled([buyer, otherUser].map((user) => user.verifyPurchase('playStore', TOKEN)));

    expect(await buyer.hasPro()).not.toBe(await otherUser.hasPro());
  });

  test('ignores a slow store response that a newer one has superseded', async () => {
    const { buyer, playStore, clock } = await startWithSubscriber();
    const { fetchSubscription } = playStore.api;
    jest.spyOn(playStore.api, 'fetchSubscription').mockImplementationOnce(async (reference) => {
      const staleSubscription = await fetchSubscription(reference);
      clock.advanceTime(1000);
      playStore.setSubscription(TOKEN, { state: 'EXPIRED' });
      await buyer.verifyPurchase('playStore', TOKEN);
      return staleSubscription;
    });

    await buyer.verifyPurchase('playStore', TOKEN);

    expect(await buyer.hasPro()).toBe(false);
  });
});

describe('scheduled re-check', () => {
  test('finds a missed renewal', async () => {
    const { buyer, playStore, clock, services } = await startWithSubscriber();
    const endsAt = PERIOD_END + 30 * DAY_MS;
    playStore.setSubscription(TOKEN, { expiresAt: endsAt });
    clock.setNow(PERIOD_END + HOUR_MS);

    await recheckPurchases(services);

    expect(await buyer.getEntitlement()).toMatchObject({ subscription: { endsAt } });
  });

  test('finds a missed refund after a day', async () => {
    const { buyer, playStore, clock, services } = await startWithSubscriber();
    playStore.setSubscription(TOKEN, { state: 'EXPIRED' });
    clock.advanceTime(DAY_MS);

    await recheckPurchases(services);

    expect(await buyer.hasPro()).toBe(false);
  });

  test('keeps Pro during a store outage', async () => {
    const { buyer, appStore, clock, services } = await startBillingBackend();
    await buyer.verifyPurchase('appStore', appStore.signTransaction());
    appStore.setFailing(true);
    clock.advanceTime(DAY_MS);

    await recheckPurchases(services);

    expect(services.logFailure).toHaveBeenCalledTimes(1);
    expect(await buyer.hasPro()).toBe(true);
  });
});

describe('account deletion', () => {
  async function deleteSubscriber() {
    const backend = await startWithSubscriber();
    await createDeletionJob(backend.services, backend.buyer.userId);
    await runDeletionPass(backend.services, backend.buyer.userId);
    return backend;
  }

  test.each(['purchases', 'billingAccounts'])('empties %s', async (collectionPath) => {
    const { services } = await deleteSubscriber();

    expect(await services.database.listDocuments(collectionPath)).toEqual([]);
  });

  test('lets a new account restore the subscription', async () => {
    const { otherUser } = await deleteSubscriber();

    await otherUser.verifyPurchase('playStore', TOKEN);

    expect(await otherUser.hasPro()).toBe(true);
  });
});
