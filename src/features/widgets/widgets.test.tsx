import {
  buildTestBudget,
  buildTestData,
  buildTestGoal,
  buildTestWallet,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useQuickAddStore } from '@/features/quickAdd/quickAddStore';
import { createTranslator } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { usePreferences } from '@/preferences';
import { getCurrentEntry } from '@/services/widgetSnapshot';
import { resetAccountStores } from '@/session/accountStores';
import type { FakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const t = createTranslator('en');
const records = { wallets: [buildTestWallet()], budgets: [buildTestBudget({ monthlyLimitMinor: 340_000 })] };

afterEach(() => act(resetAccountStores));

async function runEvent(emitEvent: () => void) {
  act(emitEvent);
  await flushUpdates();
}

function listStackRoutes() {
  return navigationRef.getRootState()?.routes.map(({ name }) => name);
}

function getPublishedWidgets({ widgets }: FakeDeviceServices) {
  return getCurrentEntry(widgets.latestSnapshot!, TEST_NOW).widgets;
}

describe('deep links', () => {
  afterEach(() => {
    jest.useRealTimers();
  });

  test.each(['links', 'push'] as const)('a cold start from %s opens the target', async (source) => {
    await renderApp({ prepareFakes: ({ services }) => services[source].setInitialUrl('safi://inbox') });

    expect(listStackRoutes()).toEqual(['Tabs', 'ReviewInbox']);
  });

  test('a cold start opens a tab', async () => {
    await renderApp({ prepareFakes: ({ services }) => services.links.setInitialUrl('safi://budgets') });

    expect(navigationRef.getCurrentRoute()?.name).toBe('Budgets');
  });

  test('a notification tap returns to the existing tabs', async () => {
    const { services } = await renderApp({ route: 'Widgets' });
    const notification = { id: 'test', title: '', body: '', url: 'safi://budgets', deliverAt: TEST_NOW + 1 };
    await services.push.scheduleNotification({ ...notification, channelId: 'budgets' });

    await runEvent(() => services.push.tapNotification('test'));

    expect(listStackRoutes()).toEqual(['Tabs']);
    expect(navigationRef.getCurrentRoute()?.name).toBe('Budgets');
  });

  test('a repeated quick action opens its screen once', async () => {
    const { services } = await renderApp();

    await runEvent(() => services.quickActions.selectAction(t('widgets.actions.inbox.title')));
    await runEvent(() => services.quickActions.selectAction(t('widgets.actions.inbox.title')));

    expect(listStackRoutes()).toEqual(['Tabs', 'ReviewInbox']);
  });

  test('text opens a preview and posts nothing', async () => {
    const { services, getServerData } = await renderApp({ records });

    await runEvent(() => services.links.receiveUrl('safi://add?text=coffee%2045'));

    expect(screen.getByText(/^Save 1 entry/)).toBeTruthy();
    expect((await getServerData()).transactions).toEqual([]);
  });

  test('a link to a screen closes Quick Add and keeps its draft', async () => {
    const { services } = await renderApp({ records });
    await runEvent(() => services.links.receiveUrl('safi://add?text=coffee%2045'));

    await runEvent(() => services.links.receiveUrl('safi://inbox'));

    expect(useQuickAddStore.getState()).toMatchObject({ isOpen: false, draft: { text: 'coffee 45' } });
  });

  test('a link waits for sign-in, and an unknown URL does not replace it', async () => {
    const { services } = await renderApp({ isSignedIn: false });
    await runEvent(() => services.links.receiveUrl('safi://inbox'));
    await runEvent(() => services.links.receiveUrl('safi://expo-sharing'));

    await act(() => services.auth.signIn({ provider: 'password', ...TEST_LOGIN }));
    await flushUpdates();

    expect(listStackRoutes()).toEqual(['Tabs', 'ReviewInbox']);
  });

  test('a link waits for onboarding', async () => {
    await renderApp({ account: 'new', prepareFakes: ({ services }) => services.links.setInitialUrl('safi://inbox') });

    fireEvent.changeText(screen.getByLabelText(t('onboarding.profile.name')), 'Omar');
    await pressText(t('common.actions.continue'));
    await pressText(t('onboarding.start.type'));
    await pressText(t('common.actions.continue'));
    fireEvent.changeText(screen.getByLabelText(t('wallets.form.name')), 'Bank');
    jest.useFakeTimers();
    await pressText(t('onboarding.wallet.finish'));

    expect(listStackRoutes()).toEqual(['Tabs', 'CaptureSetup', 'ReviewInbox']);
  });

  test('a link waits for the unlock', async () => {
    const { services } = await renderApp({
      records: { users: [{ ...buildTestData().profile, biometricLock: true }] },
      prepareFakes: ({ services }) => services.biometrics.setOutcome('pending'),
    });

    await runEvent(() => services.links.receiveUrl('safi://inbox'));
    expect(listStackRoutes()).toEqual(['Tabs']);

    await runEvent(() => services.biometrics.completePrompt('success'));
    expect(listStackRoutes()).toEqual(['Tabs', 'ReviewInbox']);
  });
});

describe('publishing', () => {
  test('a saved expense updates the widgets', async () => {
    const { services } = await renderApp({ records });
    await runEvent(() => services.links.receiveUrl('safi://add?text=coffee%2045'));

    fireEvent.press(screen.getByText(/^Save 1 entry/));
    await flushUpdates();

    expect(getPublishedWidgets(services).SpentToday).toHaveProperty('figure.amount', '45');
  });

  test("the Goals widget lists the account's goals", async () => {
    const { services } = await renderApp({
      records: { ...records, goals: [buildTestGoal({ name: 'Laptop' })], entitlements: [TEST_PRO_ENTITLEMENT] },
    });

    expect(getPublishedWidgets(services).Goals).toMatchObject({ rows: [{ name: 'Laptop', ratio: 0 }] });
  });

  test('a change that alters no widget publishes nothing', async () => {
    const { services, sendAlert } = await renderApp({
      records: { ...records, users: [{ ...buildTestData().profile, autoPost: false }] },
    });
    const { publishCount } = services.widgets;

    await sendAlert({ sender: 'CIB', text: 'Your account 4417 available balance is EGP 9,100.00' });

    expect(services.widgets.publishCount).toBe(publishCount);
  });

  test('a failed publish is retried when the app leaves the foreground', async () => {
    const { services } = await renderApp({ records, route: 'Widgets' });
    jest.spyOn(services.widgets, 'publishSnapshot').mockRejectedValueOnce(new Error('disk full'));
    await runEvent(() => usePreferences.setState({ language: 'ar' }));

    await runEvent(() => services.appLifecycle.setState('background'));

    expect(services.widgets.latestSnapshot?.direction).toBe('rtl');
  });

  test('hiding amounts masks the widgets', async () => {
    const { services } = await renderApp({ records, route: 'Widgets' });

    await pressText(t('widgets.gallery.hideAmounts'));

    expect(getPublishedWidgets(services).SafeToSpend).toHaveProperty('figure.amount', '••••');
  });

  test('signing out clears the widgets', async () => {
    const { services } = await renderApp({ records, route: 'Settings' });

    await pressText(t('account.signOut.action'));
    await pressText(t('account.signOut.action'));

    expect(services.widgets.latestSnapshot?.entries).toMatchObject([{ spokenAnswer: t('widgets.messages.signedOut') }]);
  });
});

describe('the screen', () => {
  test("previews the account's figures", async () => {
    await renderApp({ records, route: 'Widgets' });

    expect(screen.getByLabelText(/^Safe to spend widget/)).toHaveTextContent(/200/);
  });

  test('locks the three Pro widgets for a free account', async () => {
    await renderApp({ records, route: 'Widgets' });

    expect(screen.getAllByText(t('widgets.messages.locked'))).toHaveLength(3);
  });

  test('asks the Android launcher to add a widget', async () => {
    const entitlements = [TEST_PRO_ENTITLEMENT];
    const { services } = await renderApp({ records: { entitlements }, route: 'Widgets', platform: 'android' });

    await pressText(t('widgets.gallery.pin'));

    expect(services.widgets.pinnedNames).toEqual(['QuickLog']);
  });

  test('explains when the launcher cannot add a widget', async () => {
    const { services } = await renderApp({ route: 'Widgets', platform: 'android' });
    services.widgets.isPinSupported = false;

    await pressText(t('widgets.gallery.pin'));

    expect(screen.getByText(t('widgets.gallery.pinUnsupported'))).toBeTruthy();
  });

  test('says on iOS 17 that the control needs iOS 18', async () => {
    await renderApp({ route: 'Widgets', platform: 'ios', osVersion: '17.5' });

    await pressText(t('widgets.tabs.shortcuts'));

    expect(screen.getByText(t('widgets.guides.requiresIos', { version: 18 }))).toBeTruthy();
  });
});
