import { buildTestRule, buildTestWallet } from '@safi/core/testing';
import { act, screen } from '@testing-library/react-native';

import { settleConfirmation } from '@/components/overlays/confirmationStore';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

const records = {
  wallets: [buildTestWallet()],
  recurringRules: [
    buildTestRule({ name: 'Netflix', startDate: '2027-01-15' }, { amountMinor: 165_00, categoryId: 'entertainment' }),
  ],
};

async function saveInQuickAdd() {
  const { t, getServerData } = await renderApp({ records });
  await pressControl(t('common.tabs.add'));
  await fillField(t('quickAdd.field'), 'netflix 240');
  await pressControl(/^Save/);
  const listAmounts = async () =>
    (await getServerData()).transactions.flatMap(({ records }) => records.map(({ amountMinor }) => amountMinor));
  return { t, listAmounts, getServerData };
}

test('"yes" in Quick Add replaces the scheduled amount', async () => {
  const { t, listAmounts } = await saveInQuickAdd();

  await pressControl(t('transactions.linking.questions.same'));

  expect(await listAmounts()).toEqual([240_00]);
});

test('Undo restores the scheduled amount', async () => {
  const { t, listAmounts } = await saveInQuickAdd();
  await pressControl(t('transactions.linking.questions.same'));

  await pressControl('Undo');

  expect(await listAmounts()).toEqual([165_00]);
});

test('Undo removes the answer', async () => {
  const { t, getServerData } = await saveInQuickAdd();
  await pressControl(t('transactions.linking.questions.separate'));

  await pressControl('Undo');

  expect((await getServerData()).matchAnswers).toEqual([]);
});

test('dismissing the question keeps the typed line', async () => {
  await saveInQuickAdd();

  act(() => settleConfirmation(undefined));
  await flushUpdates();

  expect(screen.getByDisplayValue('netflix 240')).toBeOnTheScreen();
});

test('the form asks on saving', async () => {
  const { t } = await renderApp({ records, route: 'TransactionForm' });
  await fillField(t('transactions.form.amount'), '240');
  await fillField(/^Merchant/, 'Netflix');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: t('transactions.linking.questions.same') })).toBeOnTheScreen();
});
