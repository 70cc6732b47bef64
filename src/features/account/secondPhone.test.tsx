import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { buildTestData, TEST_NOW, TEST_PRO_ENTITLEMENT, TEST_USER_ID } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { usePreferences } from '@/preferences';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp, type RenderedApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';
import { buildServerRecord, findStorageKeys } from '~/test/sync/testPhone';

const t = createTranslator('en');
const EXPIRING_PRO = { entitlements: [{ ...TEST_PRO_ENTITLEMENT, proExpiresAt: TEST_NOW + MINUTE_MS }] };

async function callFromOtherPhone({ backend }: RenderedApp, name: 'claimDevice' | 'releaseDevice' | 'deleteAccount') {
  const { serverFunctions } = backend.createClient({ signedInUserId: TEST_USER_ID });
  await act(() => serverFunctions.callFunction(name, { deviceId: 'otherPhone' }));
  await flushUpdates();
}

async function saveProfileOnOtherPhone({ backend, services }: RenderedApp, changes: object) {
  services.clock.advanceTime(1000);
  const record = { ...buildTestData().profile, ...changes };
  act(() => backend.server.writeRecords([buildServerRecord({ collection: 'users', record }, services.clock.getNow())]));
  services.clock.advanceTime(1000);
  await flushUpdates();
}

async function reopenNextDay({ services }: RenderedApp) {
  act(() => services.appLifecycle.setState('background'));
  services.clock.advanceTime(DAY_MS);
  act(() => services.appLifecycle.setState('active'));
  await flushUpdates();
}

describe('the lock', () => {
  test('stays on when a stale phone saves the profile', async () => {
    const app = await renderApp({ route: 'Settings' });
    await pressText(t('lock.setting'));

    await saveProfileOnOtherPhone(app, { biometricLock: false });
    await app.restartApp();

    expect(app.services.screenPrivacy.isAppSwitcherProtected).toBe(true);
  });

  test('stays on when the phone took it from the profile', async () => {
    const app = await renderApp({ records: { users: [{ ...buildTestData().profile, biometricLock: true }] } });

    await saveProfileOnOtherPhone(app, { biometricLock: false });

    expect(app.services.screenPrivacy.isAppSwitcherProtected).toBe(true);
  });
});

describe("an edit on a free account's former phone", () => {
  async function toggleAutoPost() {
    const app = await renderApp({ route: 'Settings' });
    await callFromOtherPhone(app, 'claimDevice');
    await saveProfileOnOtherPhone(app, { displayName: 'Corrected', autoPost: false });
    await pressText(t('inbox.options.autoPost'));
    return app;
  }

  test('takes over first, and keeps the newer correction', async () => {
    const { getServerData } = await toggleAutoPost();

    await pressText(t('account.replaced.activate'));

    expect((await getServerData()).profile).toMatchObject({ displayName: 'Corrected', autoPost: true });
  });

  test('is not saved when the user declines', async () => {
    const { getServerData } = await toggleAutoPost();

    await pressText(t('common.actions.cancel'));

    expect(screen.getByText(t('account.replaced.notSaved.declined'))).toBeOnTheScreen();
    expect((await getServerData()).profile.autoPost).toBe(false);
  });

  test('asks for a connection when offline', async () => {
    const { setOnline } = await toggleAutoPost();
    await setOnline(false);

    await pressText(t('account.replaced.activate'));

    expect(screen.getByText(t('account.replaced.notSaved.unreachable'))).toBeOnTheScreen();
  });
});

describe('when Pro lapses', () => {
  test('the phone stays active if another one only signed in and out', async () => {
    const app = await renderApp({ records: EXPIRING_PRO });
    await callFromOtherPhone(app, 'claimDevice');
    await callFromOtherPhone(app, 'releaseDevice');

    await reopenNextDay(app);

    expect((await app.getServerData()).entitlement?.activeDeviceId).toBe(app.services.storage.getEntries().deviceId);
  });

  test('the phone that was started last stays active', async () => {
    const app = await renderApp({ records: EXPIRING_PRO });
    await callFromOtherPhone(app, 'claimDevice');
    await app.restartApp();

    await reopenNextDay(app);

    expect(screen.queryByText(t('account.replaced.title'))).toBeNull();
  });

  test('a phone that stops receiving says so', async () => {
    const app = await renderApp({ records: EXPIRING_PRO });
    await callFromOtherPhone(app, 'claimDevice');

    await reopenNextDay(app);

    expect(screen.getByText(t('account.replaced.title'))).toBeOnTheScreen();
  });
});

test('sign-out gives up being the active phone', async () => {
  const { getServerData } = await renderApp({ route: 'Settings' });

  await pressText(t('account.signOut.action'));
  await pressText(t('account.signOut.action'));

  expect((await getServerData()).entitlement).toMatchObject({ activeDeviceId: undefined });
});

describe('after another phone deleted the account', () => {
  async function reconnectAfterDeletion({ isSignInExpired = false } = {}) {
    const app = await renderApp({ route: 'Settings' });
    await app.services.mediaStore.putFile('user1/receipts/a.jpg', new Uint8Array(1));
    await app.setOnline(false);
    await pressText(t('inbox.options.autoPost'));
    await callFromOtherPhone(app, 'deleteAccount');
    if (isSignInExpired) await act(() => app.services.auth.signOut());
    await app.setOnline(true);
    return app;
  }

  test.each([false, true])('the phone says so (sign-in expired: %s)', async (isSignInExpired) => {
    await reconnectAfterDeletion({ isSignInExpired });

    expect(screen.getByText(t('account.deletion.done'))).toBeOnTheScreen();
  });

  test('it uploads nothing', async () => {
    const { getServerData } = await reconnectAfterDeletion();

    expect((await getServerData()).profile.autoPost).toBe(false);
  });

  test('it clears its records and photos', async () => {
    const { services } = await reconnectAfterDeletion();

    expect(findStorageKeys(services.storage, TEST_USER_ID)).toEqual([]);
    expect(services.mediaStore.getStoredPaths()).toEqual([]);
  });
});

describe('a sign-in on a new phone', () => {
  async function signIn({ services }: RenderedApp) {
    await act(() => services.auth.signIn({ provider: 'password', ...TEST_LOGIN }));
    await flushUpdates();
  }

  test("offers to set up bank texts despite the old phone's arrivals", async () => {
    const intakeStatuses = [{ id: TEST_USER_ID, tokenCreatedAt: 1, lastReceivedAt: TEST_NOW - MINUTE_MS }];

    await signIn(await renderApp({ isSignedIn: false, records: { intakeStatuses } }));

    expect(screen.getByText(t('captureSetup.hints.notSetUp.title'))).toBeOnTheScreen();
  });

  test("switches to the account's language", async () => {
    await signIn(await renderApp({ isSignedIn: false, profile: { language: 'ar' } }));

    expect(usePreferences.getState().language).toBe('ar');
  });
});
