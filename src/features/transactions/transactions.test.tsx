import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { findInPartitions, type Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, TEST_NOW, type TestRecords } from '@safi/core/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';

import type { AppRoute } from '../../../dev/preview/appRoute';
import { flushUpdates } from '../../../test/components/flushUpdates';
import { renderApp } from '../../../test/components/renderApp';

const ACTIVITY: AppRoute = ['Tabs', { screen: 'Activity' }];
const DETAIL: AppRoute = ['TransactionDetail', { transactionId: 'lunch' }];
const EDIT_FORM: AppRoute = ['TransactionForm', { transactionId: 'lunch' }];
const LUNCH = { id: 'lunch', merchant: 'Zooba' };
const RIDE = { id: 'ride', merchant: 'Uber', categoryId: 'transport', amountMinor: 4_000, walletId: 'cash' };
const FOREIGN_LUNCH = { ...LUNCH, currency: 'USD', amountMinor: 1_000, billedCurrency: 'EGP' };

async function renderRoute(route: AppRoute, transactions: Partial<Transaction>[], records: TestRecords = {}) {
  const wallets = [buildTestWallet(), buildTestWallet({ id: 'cash', name: 'Pocket', type: 'cash' })];
  const app = await renderApp({
    route,
    records: { wallets, transactions: transactions.map(buildTestTransaction), ...records },
  });
  await flushUpdates();
  const findSaved = async (id: string) => findInPartitions((await app.getServerData()).transactions, id);
  const listSaved = async () => (await app.getServerData()).transactions.flatMap((partition) => partition.records);
  return { ...app, findSaved, listSaved };
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await flushUpdates();
}

async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

describe('Activity', () => {
  test('offers to add the first transaction', async () => {
    await renderRoute(ACTIVITY, []);

    await pressControl('Add a transaction');

    expect(screen.getByText('New transaction')).toBeOnTheScreen();
  });

  test('sums only the filtered wallet in the Spent tile', async () => {
    await renderRoute(ACTIVITY, [LUNCH, RIDE]);

    await pressControl('Wallet: All wallets');
    await pressControl(/Pocket/, 'radio');

    expect(within(screen.getByTestId('spentTile')).getByLabelText('40.00 EGP')).toBeOnTheScreen();
  });

  test("replaces a category's title when the category filter changes", async () => {
    await renderRoute(['TransactionList', { title: 'Food', categoryId: 'food' }], [LUNCH, RIDE]);

    await pressControl('Category: Food');
    await pressControl('Transport', 'radio');

    expect(screen.getByRole('heading', { name: 'Transactions' })).toBeOnTheScreen();
  });

  test('searches beyond the current month', async () => {
    await renderRoute(ACTIVITY, [LUNCH, { ...RIDE, localDate: '2025-03-01' }]);

    await pressControl('Search');
    await fillField(/Merchant, note/, 'uber');

    expect(screen.getByText('Uber')).toBeOnTheScreen();
    expect(screen.queryByText('Zooba')).toBeNull();
  });

  test('recategorizes the selected transactions', async () => {
    const { listSaved } = await renderRoute(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'longPress');
    await pressControl(/Uber/, 'checkbox');

    await pressControl('Category');
    await pressControl('Travel', 'radio');

    expect(await listSaved()).toMatchObject([{ categoryId: 'travel' }, { categoryId: 'travel' }]);
  });

  test('restores deleted transactions with Undo', async () => {
    const { listSaved } = await renderRoute(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'longPress');
    await pressControl('Select all');
    await pressControl('Delete');
    expect(await listSaved()).toHaveLength(0);

    await pressControl('Undo');

    expect(await listSaved()).toHaveLength(2);
  });

  test('deletes only the swiped transaction', async () => {
    const { listSaved } = await renderRoute(ACTIVITY, [LUNCH, RIDE]);
    fireEvent(screen.getByText('Zooba'), 'swipeableOpenStartDrag');

    fireEvent.press(screen.getByText('Delete', { includeHiddenElements: true }));

    expect(await listSaved()).toMatchObject([{ id: 'ride' }]);
  });

  test('shows the fee of a foreign purchase, which the total includes', async () => {
    await renderRoute(ACTIVITY, [{ ...FOREIGN_LUNCH, billedMinor: 51_000, feeMinor: 1_500 }]);

    expect(screen.getByText('+ 15 fee')).toBeOnTheScreen();
  });

  test('shows the fee as the amount of a row in the Fees list', async () => {
    await renderRoute(['TransactionList', { categoryId: 'fees' }], [{ ...LUNCH, feeMinor: 300 }]);

    expect(within(screen.getByRole('button', { name: /Zooba/ })).getByLabelText('3.00 EGP')).toBeOnTheScreen();
  });
});

describe('Transaction detail', () => {
  test('gives the rest of a split to the first category', async () => {
    const { findSaved } = await renderRoute(DETAIL, [LUNCH]);
    await pressControl(/Split across/);
    await pressControl('Add a category');
    await pressControl('Gifts', 'radio');
    await fillField('Gifts', '30');

    await pressControl('Save');

    expect((await findSaved('lunch'))?.splits).toEqual([
      { categoryId: 'food', amountMinor: 7_000 },
      { categoryId: 'gifts', amountMinor: 3_000 },
    ]);
  });

  test('refuses a split that exceeds the amount', async () => {
    const { t } = await renderRoute(DETAIL, [LUNCH]);
    await pressControl(/Split across/);
    await pressControl('Add a category');
    await pressControl('Gifts', 'radio');
    await fillField('Gifts', '130');

    await pressControl('Save');

    expect(screen.getByText(t('transactions.split.tooMuch'))).toBeOnTheScreen();
  });

  test('marks an offline change as not backed up', async () => {
    const { setOnline, t } = await renderRoute(DETAIL, [LUNCH]);
    await setOnline(false);

    await pressControl(/Exclude from budget/, 'switch');

    expect(screen.getByText(t('common.states.unsynced'))).toBeOnTheScreen();
  });

  test('dismisses a double charge', async () => {
    await renderRoute(DETAIL, [LUNCH, { ...LUNCH, id: 'earlier', occurredAt: TEST_NOW - HOUR_MS }]);

    await pressControl('Both are right');

    expect(screen.queryByText('Charged twice?')).toBeNull();
  });

  test('applies a corrected category to the earlier texts of the merchant', async () => {
    const transactions = [
      { ...LUNCH, captureId: 'lunchText' },
      { ...LUNCH, id: 'earlier', captureId: 'earlierText', occurredAt: TEST_NOW - 3 * DAY_MS },
    ];
    const captures: TestRecords['captures'] = transactions.map(({ id, captureId }) => ({
      id: captureId,
      transactionId: id,
      channel: 'sms',
      sender: 'CIB',
      rawText: 'EGP 100 at ZOOBA',
      receivedAt: TEST_NOW,
      parsed: {
        amountMinor: 10_000,
        currency: 'EGP',
        type: 'expense',
        direction: 'debit',
        merchant: 'ZOOBA',
        spans: [],
      },
      confidence: 1,
      state: 'posted',
      countsTowardQuota: true,
    }));
    const { findSaved } = await renderRoute(DETAIL, transactions, { captures });
    await pressControl(/Food/);
    await pressControl('Gifts', 'radio');

    await pressControl('Change all');

    expect((await findSaved('earlier'))?.categoryId).toBe('gifts');
  });

  test('links an added refund to its purchase', async () => {
    await renderRoute(DETAIL, [LUNCH]);
    await pressControl(/Add a refund/);

    await pressControl('Save');

    expect(screen.getByText('Fully refunded')).toBeOnTheScreen();
  });

  test('restores a deleted transaction', async () => {
    const { openRoute } = await renderRoute(DETAIL, [LUNCH]);
    await pressControl('Delete');
    await openRoute(DETAIL);

    await pressControl('Restore it');

    expect(screen.getByRole('heading', { name: 'Zooba' })).toBeOnTheScreen();
  });

  test('counts a foreign purchase once its rate is entered', async () => {
    const { findSaved, t } = await renderRoute(DETAIL, [FOREIGN_LUNCH]);
    await pressControl('Enter rate');
    await fillField(t('rates.priceLabels.currency', { currency: 'USD' }), '50');

    await pressControl('Save');

    expect((await findSaved('lunch'))?.billedMinor).toBe(50_000);
  });

  test("lists the merchant's other transactions", async () => {
    await renderRoute(DETAIL, [LUNCH, { ...LUNCH, id: 'earlier', localDate: '2025-03-01' }, RIDE]);

    await pressControl(/History/);

    expect(within(screen.getByTestId('spentTile')).getByLabelText('200.00 EGP')).toBeOnTheScreen();
  });

  test('reports an unknown id', async () => {
    await renderRoute(DETAIL, []);

    expect(screen.getByText('Transaction not found')).toBeOnTheScreen();
  });
});

describe('Transaction form', () => {
  test('saves an expense in the category of its merchant', async () => {
    const { listSaved } = await renderRoute('TransactionForm', []);
    await fillField('Amount', '٨٠');
    await fillField('Merchant', 'Uber');

    await pressControl('Save');

    expect(await listSaved()).toMatchObject([{ amountMinor: 8_000, merchant: 'Uber', categoryId: 'transport' }]);
  });

  test('saves a transfer with a different received amount and a fee', async () => {
    const { listSaved } = await renderRoute(['TransactionForm', { type: 'transfer', destinationWalletId: 'cash' }], []);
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
    const { findSaved } = await renderRoute(EDIT_FORM, [
      { ...FOREIGN_LUNCH, billedMinor: 51_000, fxRate: '51', fxCurrency: 'EGP' },
    ]);
    await fillField('Amount', '20');

    await pressControl('Save');

    expect(await findSaved('lunch')).toMatchObject({ amountMinor: 2_000, billedMinor: 102_000, fxRate: '51' });
  });

  test('says that a transaction before the opening balance leaves the balance alone', async () => {
    const { t } = await renderRoute(EDIT_FORM, [{ ...LUNCH, localDate: '2027-01-02' }], {
      wallets: [buildTestWallet({ openingBalanceAt: TEST_NOW })],
    });

    expect(screen.getByText(t('transactions.form.openingBalanceHint'))).toBeOnTheScreen();
  });

  test('keeps the typed text when the amount is missing', async () => {
    await renderRoute('TransactionForm', []);
    await fillField('Note', 'Birthday cake');

    await pressControl('Save');

    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Birthday cake');
  });
});

describe('Categories', () => {
  test('creates a category with the chosen icon and tint', async () => {
    const { getServerData } = await renderRoute('Categories', []);
    await pressControl('New category');
    await fillField('Name', ' Gym ');
    await pressControl('Weights', 'radio');
    await pressControl('Teal', 'radio');

    await pressControl('Save');

    expect((await getServerData()).categories).toMatchObject([{ name: 'Gym', icon: 'dumbbell', tint: 'teal' }]);
  });

  test('refuses a name that is in use', async () => {
    const { t } = await renderRoute('CategoryForm', []);
    await fillField('Name', 'food');

    await pressControl('Save');

    expect(screen.getByText(t('categories.errors.duplicate'))).toBeOnTheScreen();
  });

  test('lists an archived category with a Restore button', async () => {
    await renderRoute('Categories', []);
    await pressControl('Fuel');

    await pressControl('Archive');

    expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });
});
