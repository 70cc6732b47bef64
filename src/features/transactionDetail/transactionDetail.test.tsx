import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { TEST_NOW, type TestRecords } from '@safi/core/testing';
import { screen, within } from '@testing-library/react-native';

import type { AppRoute } from '~/dev/preview/appRoute';
import { renderTransactions } from '~/test/components/renderTransactions';
import { fillField, pressControl } from '~/test/components/userActions';

const DETAIL: AppRoute = ['TransactionDetail', { transactionId: 'lunch' }];
const LUNCH = { id: 'lunch', merchant: 'Zooba' };
const RIDE = { id: 'ride', merchant: 'Uber', categoryId: 'transport', amountMinor: 4_000, walletId: 'cash' };
const FOREIGN_LUNCH = { ...LUNCH, currency: 'USD', amountMinor: 1_000, billedCurrency: 'EGP' };

describe('Transaction detail', () => {
  test('gives the rest of a split to the first category', async () => {
    const { findSaved } = await renderTransactions(DETAIL, [LUNCH]);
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
    const { t } = await renderTransactions(DETAIL, [LUNCH]);
    await pressControl(/Split across/);
    await pressControl('Add a category');
    await pressControl('Gifts', 'radio');
    await fillField('Gifts', '130');

    await pressControl('Save');

    expect(screen.getByText(t('transactions.split.tooMuch'))).toBeOnTheScreen();
  });

  test('marks an offline change as not backed up', async () => {
    const { setOnline, t } = await renderTransactions(DETAIL, [LUNCH]);
    await setOnline(false);

    await pressControl(/Exclude from budget/, 'switch');

    expect(screen.getByText(t('common.states.unsynced'))).toBeOnTheScreen();
  });

  test('dismisses a double charge', async () => {
    await renderTransactions(DETAIL, [LUNCH, { ...LUNCH, id: 'earlier', occurredAt: TEST_NOW - HOUR_MS }]);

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
    const { findSaved } = await renderTransactions(DETAIL, transactions, { captures });
    await pressControl(/Food/);
    await pressControl('Gifts', 'radio');

    await pressControl('Change all');

    expect((await findSaved('earlier'))?.categoryId).toBe('gifts');
  });

  test('links an added refund to its purchase', async () => {
    await renderTransactions(DETAIL, [LUNCH]);
    await pressControl(/Add a refund/);

    await pressControl('Save');

    expect(screen.getByText('Fully refunded')).toBeOnTheScreen();
  });

  test('restores a deleted transaction', async () => {
    const { openRoute } = await renderTransactions(DETAIL, [LUNCH]);
    await pressControl('Delete');
    await openRoute(DETAIL);

    await pressControl('Restore it');

    expect(screen.getByRole('heading', { name: 'Zooba' })).toBeOnTheScreen();
  });

  test('counts a foreign purchase once its rate is entered', async () => {
    const { findSaved, t } = await renderTransactions(DETAIL, [FOREIGN_LUNCH]);
    await pressControl('Enter rate');
    await fillField(t('rates.priceLabels.currency', { currency: 'USD' }), '50');

    await pressControl('Save');

    expect((await findSaved('lunch'))?.billedMinor).toBe(50_000);
  });

  test("lists the merchant's other transactions", async () => {
    await renderTransactions(DETAIL, [LUNCH, { ...LUNCH, id: 'earlier', localDate: '2025-03-01' }, RIDE]);

    await pressControl(/History/);

    expect(within(screen.getByTestId('spentTile')).getByLabelText('200.00 EGP')).toBeOnTheScreen();
  });

  test('reports an unknown id', async () => {
    await renderTransactions(DETAIL, []);

    expect(screen.getByText('Transaction not found')).toBeOnTheScreen();
  });
});
