import { act, fireEvent, screen } from '@testing-library/react-native';

import { SUBSCRIPTIONS_URLS } from '@/services/billing';
import { buildOverLimitRecords, buildSubscriberRecords, LAPSED_RECORDS } from '~/dev/fixtures/proRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const SUBSCRIBE_YEARLY = 'Subscribe for EGP 799.00 a year';

async function renderPro(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ route: 'Pro', ...options });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  const { billing } = app.services;
  return {
    ...app,
    billing,
    storeApi: app.backend.serverServices.stores[billing.store],
    getPlan: async () => (await app.getServerData()).entitlement?.plan,
  };
}
type ProApp = Awaited<ReturnType<typeof renderPro>>;

async function subscribeYearly() {
  fireEvent.press(await screen.findByText(SUBSCRIBE_YEARLY));
  await flushUpdates();
}

async function payWhileVerificationFails() {
  const app = await renderPro();
  jest.spyOn(app.storeApi, 'fetchSubscription').mockRejectedValueOnce(new Error('status 500'));
  await subscribeYearly();
  return app;
}

describe('offer', () => {
  test('leads with the tapped feature', async () => {
    const { t } = await renderPro({ route: ['Pro', { feature: 'receipts' }] });

    expect(screen.getByText(t('pro.headlines.receipts'))).toBeOnTheScreen();
  });

  test('states the quota figures for captures', async () => {
    await renderPro({ route: ['Pro', { feature: 'unlimitedCapture' }], records: buildOverLimitRecords() });

    expect(screen.getByText(/25 free captures\. 2 more are waiting/)).toBeOnTheScreen();
  });

  test('cannot be bought before the prices load', async () => {
    const { t } = await renderPro({ prepareFakes: ({ services }) => services.billing.setAvailability('unresponsive') });

    expect(screen.getByRole('button', { name: t('pro.subscribe') })).toBeDisabled();
  });

  test('loads the prices on retry after the store was unavailable', async () => {
    const { t, billing } = await renderPro({
      prepareFakes: ({ services }) => services.billing.setAvailability('unavailable'),
    });
    await screen.findByText(t('pro.missingPrices.storeUnavailable.title'));
    billing.setAvailability('available');

    await pressText(t('common.actions.retry'));

    expect(await screen.findByText(SUBSCRIBE_YEARLY)).toBeOnTheScreen();
  });

  test('shows the prices when the connection returns', async () => {
    const { t, setOnline } = await renderPro();
    await setOnline(false);
    await screen.findByText(t('pro.missingPrices.offline.title'));

    await setOnline(true);

    expect(await screen.findByText(SUBSCRIBE_YEARLY)).toBeOnTheScreen();
  });

  test('links to the terms and the privacy policy', async () => {
    const { t, services, billing } = await renderPro();

    await pressText(t('pro.terms'));
    await pressText(t('pro.privacy'));

    expect(services.links.openedUrls).toEqual([billing.termsUrl, billing.privacyUrl]);
  });

  test('tells a lapsed subscriber that the data is kept', async () => {
    const { t } = await renderPro({ records: LAPSED_RECORDS });

    expect(screen.getByText(t('pro.descriptions.lapsed'))).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('grants the selected period', async () => {
    const { t, getServerData } = await renderPro();
    fireEvent.press(await screen.findByText(t('pro.periods.monthly')));

    await pressText('Subscribe for EGP 99.00 a month');

    await screen.findByText(t('pro.welcome.title'));
    expect((await getServerData()).entitlement).toMatchObject({ plan: 'pro', subscription: { period: 'monthly' } });
  });

  test('with an expired sign-in asks for a new one and charges nothing', async () => {
    const { t, billing, services } = await renderPro();
    await act(() => services.auth.signOut());

    await subscribeYearly();

    expect(screen.getByText(t('pro.outcomes.signInExpired.message'))).toBeOnTheScreen();
    expect(billing.purchases).toEqual([]);
  });

  test.each(['pending', 'cancelled', 'failed', 'storeUnavailable'] as const)(
    'with outcome %s is explained and grants nothing',
    async (outcome) => {
      const { t, billing, getPlan } = await renderPro();
      billing.setOutcome(outcome);

      await subscribeYearly();

      expect(await screen.findByText(t(`pro.outcomes.${outcome}.title`))).toBeOnTheScreen();
      expect(await getPlan()).not.toBe('pro');
    },
  );

  test('that was pending completes when the store approves it', async () => {
    const { t, billing } = await renderPro();
    billing.setOutcome('pending');
    await subscribeYearly();

    act(billing.approvePendingPurchases);

    expect(await screen.findByText(t('pro.welcome.title'))).toBeOnTheScreen();
  });

  test('does not start when the server cannot verify the store', async () => {
    const { t, billing, storeApi } = await renderPro();
    jest.spyOn(storeApi, 'hasCredentials').mockReturnValue(false);

    await subscribeYearly();

    await screen.findByText(t('pro.outcomes.storeUnavailable.title'));
    expect(billing.purchases).toEqual([]);
  });

  test('does not charge a store account that pays for another Safi account', async () => {
    const { t, billing, backend } = await renderPro();
    await backend.serverServices.database.setDocument('billingAccounts/otherUser', { accountToken: 'other' });
    billing.addPurchase('finished', 'other');

    await subscribeYearly();

    await screen.findByText(t('pro.outcomes.otherAccount.title'));
    expect(billing.purchases).toHaveLength(1);
  });

  test('that completed while the app was closed is granted at start', async () => {
    const { getPlan } = await renderPro({
      route: undefined,
      prepareFakes: ({ services }) => void services.billing.addPurchase('unfinished'),
    });

    expect(await getPlan()).toBe('pro');
  });
});

describe('a paid purchase whose verification failed', () => {
  test('stays unfinished', async () => {
    const { t, billing } = await payWhileVerificationFails();

    await screen.findByText(t('pro.outcomes.unverified.title'));
    expect(billing.purchases).toMatchObject([{ state: 'unfinished' }]);
  });

  test.each([
    ['a restart', ({ restartApp }: ProApp) => restartApp()],
    ['"Check again"', ({ t }: ProApp) => pressText(t('pro.checkAgain'))],
    ['a reconnection', ({ setOnline }: ProApp) => setOnline(false).then(() => setOnline(true))],
    [
      'a return to the foreground',
      ({ services }: ProApp) =>
        act(async () => {
          services.appLifecycle.setState('background');
          services.appLifecycle.setState('active');
        }),
    ],
  ])('is granted and finished after %s', async (_name, triggerRetry) => {
    const app = await payWhileVerificationFails();

    await triggerRetry(app);

    expect(await app.getPlan()).toBe('pro');
    expect(app.billing.purchases).toMatchObject([{ state: 'finished' }]);
  });
});

describe('restore', () => {
  test("grants the store account's subscription", async () => {
    const { t, billing, getPlan } = await renderPro();
    billing.addPurchase('finished');

    await pressText(t('pro.restore'));

    expect(await getPlan()).toBe('pro');
  });

  test('says when there is no subscription', async () => {
    const { t } = await renderPro();

    await pressText(t('pro.restore'));

    expect(await screen.findByText(t('pro.outcomes.noPurchase.title'))).toBeOnTheScreen();
  });
});

describe('active plan', () => {
  test('opens the store to manage the subscription', async () => {
    const { services } = await renderPro({ platform: 'ios', records: buildSubscriberRecords() });

    await pressText('Manage in the App Store');

    expect(services.links.openedUrls).toEqual([SUBSCRIPTIONS_URLS.appStore]);
  });

  test.each([
    ['gracePeriod', { status: 'gracePeriod' }],
    ['cancelled', { status: 'cancelled' }],
    ['billedTwice', { isBilledTwice: true }],
    ['otherStore', { store: 'playStore' }],
  ] as const)('shows the %s notice', async (noticeName, subscription) => {
    const { t } = await renderPro({ platform: 'ios', records: buildSubscriberRecords(subscription) });

    expect(screen.getByText(t(`pro.active.${noticeName}`))).toBeOnTheScreen();
  });
});
