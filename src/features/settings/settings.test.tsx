import { buildTestBudget, buildTestData, buildTestTransaction, buildTestWallet } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openQuickAdd } from '@/features/quickAdd/quickAddStore';
import { createTranslator } from '@/i18n';
import { usePreferences } from '@/preferences';
import type { AuthenticationOutcome } from '@/services/biometrics';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const t = createTranslator('en');
const route = 'Settings';

test('saves a new name', async () => {
  const { getServerData } = await renderApp({ route });

  await pressText('Mona');
  fireEvent.changeText(screen.getByLabelText(t('settings.profile.name')), ' Salma ');
  await pressText(t('common.actions.save'));

  expect((await getServerData()).profile.displayName).toBe('Salma');
});

test('sends the link that changes the password to the email of the account', async () => {
  const { services } = await renderApp({ route });

  await pressText(t('settings.changePassword'));
  await pressText(t('auth.reset.send'));

  expect(services.auth.passwordResetEmails).toEqual([TEST_LOGIN.email]);
});

test('a new language applies to the app and the profile', async () => {
  const { getServerData } = await renderApp({ route });

  await pressText(t('settings.profile.language'));
  await pressText('العربية');

  expect(await screen.findByText('الإعدادات')).toBeOnTheScreen();
  expect((await getServerData()).profile.language).toBe('ar');
});

test.each([
  [t('settings.appearance.themes.dark'), { theme: 'dark' }],
  [t('settings.privacy.hideAmounts'), { areAmountsHidden: true }],
])('"%s" survives a restart', async (label, expected) => {
  const { restartApp } = await renderApp({ route });

  await pressText(label);
  await restartApp();

  expect(usePreferences.getState()).toMatchObject(expected);
});

test('saves the month start on the ledger', async () => {
  const { getServerData } = await renderApp({ route });

  await pressText(t('budgets.payPeriod.title'));
  await pressText('5');
  await pressText(t('common.actions.save'));

  expect((await getServerData()).ledger.monthStartDay).toBe(5);
});

test('a new currency converts the budget at the entered rate', async () => {
  const { getServerData } = await renderApp({ route, records: { budgets: [buildTestBudget()] } });

  await pressText(t('settings.currency.title'));
  fireEvent.changeText(screen.getByLabelText(t('common.actions.search')), 'USD');
  await pressText('US Dollar');
  fireEvent.changeText(screen.getByLabelText(t('rates.priceLabels.currency', { currency: 'USD' })), '50');
  await pressText(t('settings.currency.change'));

  expect(await getServerData()).toMatchObject({ ledger: { currency: 'USD' }, budgets: [{ monthlyLimitMinor: 60_00 }] });
});

test("switching to the phone's time zone keeps the dates of past transactions", async () => {
  const transaction = buildTestTransaction({ occurredAt: Date.parse('2026-12-31T20:30:00Z'), localDate: '2027-01-01' });
  const records = { wallets: [buildTestWallet()], transactions: [transaction] };
  const { getServerData } = await renderApp({ route, records, profile: { timeZone: 'Asia/Dubai' } });

  await pressText(t('settings.timeZone.title'));
  await pressText(t('settings.timeZone.confirm'));

  expect(await getServerData()).toMatchObject({
    ledger: { timeZone: 'Africa/Cairo' },
    transactions: [{ records: [{ localDate: '2027-01-01' }] }],
  });
});

describe('app lock', () => {
  function renderWithLock(biometricLock: boolean, outcome: AuthenticationOutcome = 'success') {
    return renderApp({
      route,
      records: { users: [{ ...buildTestData().profile, biometricLock }] },
      prepareFakes: ({ services }) => services.biometrics.setOutcome(outcome),
    });
  }

  test.each([
    [false, 'success', true],
    [false, 'cancelled', false],
    [false, 'unavailable', false],
    [true, 'success', false],
    [true, 'failed', true],
    [true, 'unavailable', false],
  ] as const)('switching from %s with the outcome %s gives %s', async (biometricLock, outcome, expected) => {
    const { services, getServerData } = await renderWithLock(biometricLock);

    services.biometrics.setOutcome(outcome);
    await pressText(t('lock.setting'));

    expect((await getServerData()).profile.biometricLock).toBe(expected);
    expect(services.screenPrivacy.isAppSwitcherProtected).toBe(expected);
  });

  test('the app starts locked and prompts once', async () => {
    const { services } = await renderWithLock(true, 'cancelled');

    expect(screen.queryByText(t('settings.title'))).toBeNull();
    expect(services.biometrics.shownPrompts).toHaveLength(1);
  });

  test('a phone with no screen lock is let in', async () => {
    await renderWithLock(true, 'unavailable');

    expect(await screen.findByText(t('settings.title'))).toBeOnTheScreen();
  });

  test('an inactive app is covered and not locked', async () => {
    const { services } = await renderWithLock(true);

    await act(async () => services.appLifecycle.setState('inactive'));

    expect(screen.queryByText(t('settings.title'))).toBeNull();
    expect(screen.queryByText(t('lock.title'))).toBeNull();
  });

  test('a link cannot turn the microphone on while the app is locked', async () => {
    const { services } = await renderWithLock(true, 'cancelled');

    act(() => openQuickAdd({ isVoice: true }));
    await flushUpdates();

    expect(services.speech.getActiveRequest()).toBeUndefined();
  });
});
