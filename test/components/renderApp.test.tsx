import { buildTestWallet } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';

test('opens the route in the requested language', async () => {
  const { t } = await renderApp({ language: 'ar', route: ['Tabs', { screen: 'Wallets' }] });

  expect(screen.getByRole('tab', { name: t('common.tabs.wallets') })).toBeSelected();
});

test('adds records to a seed account', async () => {
  const app = await renderApp({ account: 'pro', records: { wallets: [buildTestWallet({ id: 'added' })] } });

  expect((await app.getServerData()).wallets.map(({ id }) => id)).toContain('added');
});

test('restarts offline from the same storage', async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await app.restartApp();

  expect(screen.getByRole('tab', { name: app.t('common.tabs.home') })).toBeSelected();
});

test('passes a bank text through the intake', async () => {
  const app = await renderApp();

  await app.sendAlert({ sender: 'CIB', text: 'Your card ending 4821 was charged EGP 80.00 at CILANTRO.' });

  expect(app.backend.server.getRecords().map(({ collection }) => collection)).toContain('captures');
});
