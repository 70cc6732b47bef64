import { TEST_PRO_ENTITLEMENT, TEST_USER_ID } from '@safi/core/testing';
import { act, render, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { UnconfiguredApp } from '@/shell/UnconfiguredApp';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp, type RenderedApp } from '~/test/components/renderApp';
import { createTestServices, type TestServices } from '~/test/components/testServices';
import { pressText } from '~/test/components/userActions';
import { findStorageKeys } from '~/test/sync/testPhone';

const t = createTranslator('en');

describe('start-up', () => {
  test('a build without a required setting replaces the splash screen with its name', async () => {
    const { services } = createTestServices();

    render(<UnconfiguredApp services={services} missingVariableNames={['FIREBASE_APP_ID']} />);
    await flushUpdates();

    expect(screen.getByText('FIREBASE_APP_ID')).toBeOnTheScreen();
    expect(services.systemUi.isSplashVisible).toBe(false);
  });

  test('an offline first start waits instead of onboarding', async () => {
    const { services, setOnline } = await renderApp({ isOnline: false });
    expect(screen.getByText(t('account.restore.offline'))).toBeOnTheScreen();

    await setOnline(true);

    expect(services.analytics.screenViews.slice(-2)).toEqual(['Restore', 'Home']);
  });

  test('a failed restore can be retried', async () => {
    const { services } = await renderApp({
      prepareFakes: ({ services }) =>
        void jest.spyOn(services.remoteStore, 'readDocuments').mockRejectedValue(new Error('unavailable')),
    });
    jest.mocked(services.remoteStore.readDocuments).mockRestore();

    await pressText(t('common.actions.retry'));

    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  test('a storage error can be retried', async () => {
    const { services } = await renderApp({ prepareFakes: ({ services }) => services.storage.failReads('deviceId') });
    services.storage.clearFailures();

    await pressText(t('common.actions.retry'));

    expect(screen.getByTestId('home')).toBeOnTheScreen();
  });

  test('signing out of a store in a newer format keeps it', async () => {
    const newerKey = `account/${TEST_USER_ID}/v2/outbox`;
    const { services } = await renderApp({ prepareFakes: ({ services }) => services.storage.setItem(newerKey, '[]') });

    await pressText(t('account.signOut.action'));

    expect(services.auth.getUser()).toBeUndefined();
    expect(findStorageKeys(services.storage, TEST_USER_ID)).toEqual([newerKey]);
  });
});

describe('the active phone', () => {
  async function claimFromOtherPhone({ services }: TestServices) {
    await services.serverFunctions.callFunction('claimDevice', { deviceId: 'otherPhone' });
  }

  async function renderReplacedPhone(options?: Parameters<typeof renderApp>[0]) {
    const app = await renderApp(options);
    await act(() => claimFromOtherPhone(app));
    await flushUpdates();
    return app;
  }

  async function isActivePhone({ getServerData, services }: RenderedApp) {
    return (await getServerData()).entitlement?.activeDeviceId === services.storage.getEntries().deviceId;
  }

  test('a new phone takes over', async () => {
    const app = await renderApp({ prepareFakes: claimFromOtherPhone });

    expect(await isActivePhone(app)).toBe(true);
  });

  test('the old phone does not take over again after a restart', async () => {
    const app = await renderReplacedPhone();

    await app.restartApp();

    expect(await isActivePhone(app)).toBe(false);
  });

  test('"Use this phone" takes over again', async () => {
    const app = await renderReplacedPhone();

    await pressText(t('account.replaced.activate'));

    expect(await isActivePhone(app)).toBe(true);
    expect(screen.queryByText(t('account.replaced.title'))).toBeNull();
  });

  test('a Pro phone is never replaced', async () => {
    await renderReplacedPhone({ records: { entitlements: [TEST_PRO_ENTITLEMENT] } });

    expect(screen.queryByText(t('account.replaced.title'))).toBeNull();
  });
});
