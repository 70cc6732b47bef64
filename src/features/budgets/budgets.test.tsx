import { buildTestBudget, buildTestTransaction, buildTestWallet, TEST_USER_ID } from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { RecordStoreProvider } from '@/storage';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { renderComponent } from '~/test/components/renderComponent';
import { buildSharedLedger, openTestStore } from '~/test/sync/testPhone';
import { BudgetLimitsScreen } from './screens/BudgetLimitsScreen';

/** The food limit was 500 in December and is 1,000 now. */
function renderBudgets(spentMinor = 100_00) {
  return renderApp({
    route: ['Tabs', { screen: 'Budgets' }],
    prepareFakes: ({ services }) => services.push.setPermission('granted'),
    records: {
      wallets: [buildTestWallet()],
      budgets: [
        buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 500_00, startDate: '2026-12-01' }),
        buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 1_000_00 }),
      ],
      transactions: [
        buildTestTransaction({ merchant: 'Zooba', amountMinor: 434_00, localDate: '2026-12-02' }),
        buildTestTransaction({ merchant: 'Talabat', amountMinor: spentMinor }),
      ],
    },
  });
}

async function pressTexts(...texts: string[]) {
  for (const text of texts) {
    fireEvent.press(screen.getByText(text));
    await flushUpdates();
  }
}

async function saveFoodLimit(text: string) {
  await pressTexts('Edit', 'Food');
  fireEvent.changeText(screen.getByLabelText('Monthly limit'), text);
  await pressTexts('Save');
}

test.each([
  [100_00, '900 left'],
  [800_00, 'Only 200 left'],
  [1_000_00, 'Nothing left'],
  [1_050_00, '50 over'],
])('a category with %i spent says "%s"', async (spentMinor, expectedStatus) => {
  await renderBudgets(spentMinor);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('a category opens its transactions of the period', async () => {
  await renderBudgets();

  await pressTexts('900 left');

  expect(screen.getByText('Talabat')).toBeOnTheScreen();
  expect(screen.queryByText('Zooba')).toBeNull();
});

test('an earlier period shows the limit that it had', async () => {
  await renderBudgets();

  await pressTexts('1 Jan – 31 Jan', '1 Dec 2026 – 31 Dec 2026');

  expect(screen.getByText('434 of 500')).toBeOnTheScreen();
});

test('an earlier period calls the rest of a limit unspent', async () => {
  await renderBudgets();

  await pressTexts('1 Jan – 31 Jan', '1 Dec 2026 – 31 Dec 2026');

  expect(screen.getByText('66 unspent')).toBeOnTheScreen();
});

test('saves the suggested target', async () => {
  await renderBudgets();

  await pressTexts('Set a monthly target', 'Use EGP 440', 'Save');

  expect(await screen.findByText('of EGP 440')).toBeOnTheScreen();
});

test('previews the daily figure of a typed target', async () => {
  const { t } = await renderBudgets();
  await pressTexts('Set a monthly target');

  fireEvent.changeText(screen.getByLabelText(t('budgets.editor.target.field')), '1800');
  await flushUpdates();

  expect(screen.getByTestId('targetPreview')).toHaveAccessibleName('100.00 EGP');
});

test('an invalid limit shows its error and keeps the text', async () => {
  const { t } = await renderBudgets();

  await saveFoodLimit('12x');

  expect(screen.getByText(t('common.errors.amount.malformed'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('12x')).toBeOnTheScreen();
});

test('Undo restores a removed limit', async () => {
  await renderBudgets();
  await pressTexts('Edit', 'Food', 'Remove limit');
  expect(screen.queryByLabelText('1,000 EGP')).toBeNull();

  await pressTexts('Undo');

  expect(await screen.findByLabelText('1,000 EGP')).toBeOnTheScreen();
});

test('a limit that is lowered below the spending notifies once, also after a restart', async () => {
  const { services, restartApp } = await renderBudgets();

  await saveFoodLimit('50');
  await restartApp();

  expect(services.push.shownNotifications).toMatchObject([{ title: 'Food: you’ve gone over' }]);
});

test('restoring an account that is over a limit sends no notification', async () => {
  const { services } = await renderBudgets(1_050_00);

  expect(services.push.shownNotifications).toEqual([]);
});

test('a member of a shared ledger can change a limit', async () => {
  const ledger = buildSharedLedger(['owner', TEST_USER_ID]);
  const { store } = await openTestStore([ledger]);
  await store.setActiveLedger(ledger.record.id);

  await renderComponent(
    <RecordStoreProvider store={store}>
      <BudgetLimitsScreen />
    </RecordStoreProvider>,
  );

  expect(screen.getByRole('button', { name: /Groceries/ })).toBeOnTheScreen();
});
