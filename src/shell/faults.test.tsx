import { DAY_MS } from '@safi/core/calendar';
import type { AccountData } from '@safi/core/records';
import { buildTestRule, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const wallets = [buildTestWallet({ last4: ['4417'] })];

function listAmounts({ transactions }: AccountData) {
  return transactions.flatMap(({ records }) => records.map(({ amountMinor }) => amountMinor));
}

test('a Save on a full disk names the cause, and succeeds once there is space', async () => {
  const { t, services, getServerData } = await renderApp({ records: { wallets }, route: 'TransactionForm' });
  fireEvent.changeText(screen.getByLabelText('Amount'), '45');
  services.storage.setCapacityBytes(0);
  await pressText(t('common.actions.save'));
  expect(screen.getByText(t('account.diskFull.message'))).toBeOnTheScreen();

  services.storage.setCapacityBytes(Infinity);
  await pressText(t('common.actions.save'));

  expect(listAmounts(await getServerData())).toEqual([45_00]);
});

test('offline, rent that failed on a full disk posts on the next return to the app', async () => {
  const { services, setOnline } = await renderApp({ records: { wallets, recurringRules: [buildTestRule()] } });
  async function returnToApp() {
    act(() => services.appLifecycle.setState('background'));
    act(() => services.appLifecycle.setState('active'));
    await flushUpdates();
  }
  await setOnline(false);
  services.storage.setCapacityBytes(0);
  services.clock.advanceTime(30 * DAY_MS);
  await returnToApp();
  services.storage.setCapacityBytes(Infinity);

  await returnToApp();

  expect(Object.values(services.storage.getEntries()).join()).toContain('rent_2027-02-01');
});

test('the app restores its records when every stored value is corrupt', async () => {
  const transactions = [buildTestTransaction({ merchant: 'Koshari' })];
  const { services, restartApp } = await renderApp({ records: { wallets, transactions } });
  for (const key of await services.storage.getAllKeys()) await services.storage.setItem(key, '{"a/');
  // TanStack Query logs the lookup cache that it discards.
  for (const method of ['error', 'warn'] as const) jest.spyOn(console, method).mockImplementationOnce(() => undefined);

  await restartApp();

  expect(await screen.findByText(/Koshari/)).toBeOnTheScreen();
});

test('after 30 days closed and offline, each queued text and the rent reach the server once', async () => {
  const app = await renderApp({ records: { wallets, recurringRules: [buildTestRule()] } });
  const { t, services, userId } = app;
  await app.setOnline(false);
  for (const dayCount of [5, 25]) {
    const text = `Your card 4417 was charged EGP ${dayCount}.00 at UBER`;
    const message = { channel: 'sms', sender: 'CIB', text, receivedAt: TEST_NOW + dayCount * DAY_MS };
    services.bankCapture.queue.addEntry(userId, JSON.stringify(message));
  }
  services.clock.advanceTime(30 * DAY_MS);

  await app.restartApp();
  await app.openRoute('ReviewInbox');
  await pressText(t('inbox.acceptAll', { total: 2 }));
  await app.setOnline(true);

  expect(listAmounts(await app.getServerData())).toEqual([25_00, 4_500_00, 5_00]);
});
