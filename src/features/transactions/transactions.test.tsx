import { buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';

import type { AppRoute } from '~/dev/preview/appRoute';
import { renderTransactions } from '~/test/components/renderTransactions';
import { fillField, pressControl } from '~/test/components/userActions';

const ACTIVITY: AppRoute = ['Tabs', { screen: 'Activity' }];
const EDIT_FORM: AppRoute = ['TransactionForm', { transactionId: 'lunch' }];
const LUNCH = { id: 'lunch', merchant: 'Zooba' };
const RIDE = { id: 'ride', merchant: 'Uber', categoryId: 'transport', amountMinor: 4_000, walletId: 'cash' };
const FOREIGN_LUNCH = { ...LUNCH, currency: 'USD', amountMinor: 1_000, billedCurrency: 'EGP' };

describe('Activity', () => {
  test('offers to add the first transaction', async () => {
    await renderTransactions(ACTIVITY, []);

    await pressControl('Add a transaction');

    expect(screen.getByText('New transaction')).toBeOnTheScreen();
  });

  test('sums only the filtered wallet in the Spent tile', async () => {
    await renderTransactions(ACTIVITY, [LUNCH, RIDE]);

    await pressControl('Wallet: All wallets');
    await pressControl(/Pocket/, 'radio');

    expect(within(screen.getByTestId('spentTile')).getByLabelText('40.00 EGP')).toBeOnTheScreen();
  });

  test("replaces a category's title when the category filter changes", async () => {
    await renderTransactions(['TransactionList', { title: 'Food', categoryId: 'food' }], [LUNCH, RIDE]);

    await pressControl('Category: Food');
    await pressControl('Transport', 'radio');

    expect(screen.getByRole('heading', { name: 'Transactions' })).toBeOnTheScreen();
  });

  test('searches beyond the current month', async () => {
    await renderTransactions(ACTIVITY, [LUNCH, { ...RIDE, localDate: '2025-03-01' }]);

    await pressControl('Search');
    await fillField(/Merchant, category/, 'uber');

    expect(screen.getByText('Uber')).toBeOnTheScreen();
    expect(screen.queryByText('Zooba')).toBeNull();
  });

  test('recategorizes the selected transactions', async () => {
    const { listSaved } = await renderTransactions(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'longPress');
    await pressControl(/Uber/, 'checkbox');

    await pressControl('Category');
    await pressControl('Travel', 'radio');

    expect(await listSaved()).toMatchObject([{ categoryId: 'travel' }, { categoryId: 'travel' }]);
  });

  test('restores deleted transactions with Undo', async () => {
    const { listSaved } = await renderTransactions(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'longPress');
    await pressControl('Select all');
    await pressControl('Delete');
    expect(await listSaved()).toHaveLength(0);

    await pressControl('Undo');

    expect(await listSaved()).toHaveLength(2);
  });

  test('deletes only the swiped transaction', async () => {
    const { listSaved } = await renderTransactions(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'swipeableOpenStartDrag');

    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));

    expect(await listSaved()).toMatchObject([{ id: 'ride' }]);
  });

  test('shows the fee of a foreign purchase, which the total includes', async () => {
    await renderTransactions(ACTIVITY, [{ ...FOREIGN_LUNCH, billedMinor: 51_000, feeMinor: 1_500 }]);

    expect(screen.getByText('+ 15 fee')).toBeOnTheScreen();
  });

  test('shows the fee as the amount of a row in the Fees list', async () => {
    await renderTransactions(['TransactionList', { categoryId: 'fees' }], [{ ...LUNCH, feeMinor: 300 }]);

    expect(within(screen.getByRole('button', { name: /Zooba/ })).getByLabelText('3.00 EGP')).toBeOnTheScreen();
  });
});

describe('Transaction form', () => {
  test('saves an expense in the category of its merchant', async () => {
    const { listSaved } = await renderTransactions('TransactionForm', []);
    await fillField('Amount', '٨٠');
    await fillField('Merchant', 'Uber');

    await pressControl('Save');

    expect(await listSaved()).toMatchObject([{ amountMinor: 8_000, merchant: 'Uber', categoryId: 'transport' }]);
  });

  test('saves a transfer with a different received amount and a fee', async () => {
    const { listSaved } = await renderTransactions(
      ['TransactionForm', { type: 'transfer', destinationWalletId: 'cash' }],
      [],
    );
    await fillField('Amount', '500');
    await fillField('Amount received', '495');
    await pressControl('Add a fee');
    await fillField('Fee', '2');

    await pressControl('Save');

    expect(await listSaved()).toMatchObject([
      { walletId: 'bank', counterpartWalletId: 'cash', counterpartAmountMinor: 49_500, feeMinor: 200 },
    ]);
  });

  test('keeps the rate when the amount of a billed purchase is edited', async () => {
    const { findSaved } = await renderTransactions(EDIT_FORM, [
      { ...FOREIGN_LUNCH, billedMinor: 51_000, fxRate: '51', fxCurrency: 'EGP' },
    ]);
    await fillField('Amount', '20');

    await pressControl('Save');

    expect(await findSaved('lunch')).toMatchObject({ amountMinor: 2_000, billedMinor: 102_000, fxRate: '51' });
  });

  test('says that a transaction before the opening balance leaves the balance alone', async () => {
    const { t } = await renderTransactions(EDIT_FORM, [{ ...LUNCH, localDate: '2027-01-02' }], {
      wallets: [buildTestWallet({ openingBalanceAt: TEST_NOW })],
    });

    expect(screen.getByText(t('wallets.dateEffect.covered', { name: 'Bank' }))).toBeOnTheScreen();
  });

  test('keeps the typed text when the amount is missing', async () => {
    await renderTransactions('TransactionForm', []);
    await fillField('Note', 'Birthday cake');

    await pressControl('Save');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Birthday cake');
  });
});

describe('Categories', () => {
  test('creates a category with the chosen icon and tint', async () => {
    const { getServerData } = await renderTransactions('Categories', []);
    await pressControl('New category');
    await fillField('Name', ' Gym ');
    await pressControl('Weights', 'radio');
    await pressControl('Teal', 'radio');

    await pressControl('Save');

    expect((await getServerData()).categories).toMatchObject([{ name: 'Gym', icon: 'dumbbell', tint: 'teal' }]);
  });

  test('refuses a name that is in use', async () => {
    const { t } = await renderTransactions('CategoryForm', []);
    await fillField('Name', 'food');

    await pressControl('Save');

    expect(screen.getByText(t('categories.errors.duplicate'))).toBeOnTheScreen();
  });

  test('lists an archived category with a Restore button', async () => {
    await renderTransactions('Categories', []);
    await pressControl('Fuel');

    await pressControl('Archive');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});
