import { DAY_MS } from '@safi/core/calendar';
import { buildTestRule, TEST_NOW, type TestRecords } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { renderTransactions } from '~/test/components/renderTransactions';
import { fillField, pressControl, pressText } from '~/test/components/userActions';

const TRANSACTIONS = [
  { id: 'lunch', merchant: 'Zooba' },
  { id: 'old', merchant: 'Koshary', occurredAt: TEST_NOW - 500 * DAY_MS },
  {
    id: 'credit',
    merchant: 'Payback',
    type: 'income',
    direction: 'credit',
    categoryId: 'otherIncome',
    walletId: 'cash',
  },
] as const;

async function openPicker(transactionId = 'lunch', records?: TestRecords) {
  const app = await renderTransactions(['TransactionDetail', { transactionId }], [...TRANSACTIONS], records);
  await pressControl(/Link to another record/);
  return app;
}

test('joins a payment of any age', async () => {
  const { findSaved } = await openPicker();

  await pressText('Koshary');

  expect(await findSaved('old')).toBeUndefined();
});

test.each(['Undo', 'Unlink'])('%s brings the joined payment back', async (label) => {
  const { findSaved } = await openPicker();
  await pressText('Koshary');

  await pressControl(label);

  expect(await findSaved('old')).toBeDefined();
});

test('shows the transfer when the opened side is the one that is removed', async () => {
  await openPicker('credit');
  await pressControl('Transfer');

  await pressText('Zooba');

  expect(screen.getByRole('button', { name: 'Unlink' })).toBeOnTheScreen();
});

test('links a refund', async () => {
  const { findSaved } = await openPicker();
  await pressControl('Refund');

  await pressText('Payback');

  expect((await findSaved('credit'))?.refundOfId).toBe('lunch');
});

test('links a bill', async () => {
  const { findSaved } = await openPicker('lunch', { recurringRules: [buildTestRule()] });
  await pressControl('Bill or loan');

  await pressText('Rent');

  expect((await findSaved('lunch'))?.link).toMatchObject({ id: 'rent' });
});

test('says so when the search finds nothing', async () => {
  const { t } = await openPicker();

  await fillField(t('transactions.linking.search'), 'nowhere');

  expect(screen.getByText(t('transactions.linking.noResults'))).toBeOnTheScreen();
});
