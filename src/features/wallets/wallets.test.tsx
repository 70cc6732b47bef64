import { getWalletBalance } from '@safi/core/ledger';
import {
  buildTestRate,
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

const entitlements = [TEST_PRO_ENTITLEMENT];
const bank = buildTestWallet({ openingBalanceMinor: 1_000_00 });
const dollars = buildTestWallet({
  id: 'dollars',
  name: 'Dollars',
  type: 'cash',
  currency: 'USD',
  openingBalanceMinor: 100_00,
});

const renderTab = (records: TestRecords) => renderApp({ records, route: ['Tabs', { screen: 'Wallets' }] });
const renderDetail = (records: TestRecords) => renderApp({ records, route: ['WalletDetail', { walletId: 'bank' }] });

describe('Wallets tab', () => {
  test('adds a first wallet from the empty state', async () => {
    const { t } = await renderTab({});

    await pressControl(t('wallets.add'));
    await pressControl(t('common.walletTypes.cash'), 'radio');
    await fillField(t('wallets.form.balance'), '860');
    await pressControl(t('common.actions.save'));

    expect(screen.getByTestId('netWorth')).toHaveAccessibleName('860.00 EGP');
  });

  test('shows a free account what Pro would add', async () => {
    const { t } = await renderTab({ wallets: [bank, dollars], rates: [buildTestRate()] });

    expect(screen.getByTestId('netWorth')).toHaveAccessibleName('1,000.00 EGP');
    expect(screen.getByText(t('wallets.notCounted'))).toBeOnTheScreen();
    expect(screen.getByLabelText('6,000.00 EGP')).toBeOnTheScreen();
  });

  test('hides balances and asset units', async () => {
    const { t } = await renderTab({ wallets: [bank, buildTestWallet({ id: 'ring', type: 'gold', units: '37' })] });
    expect(screen.queryAllByText(/1,000|37/)).not.toHaveLength(0);

    await pressControl(t('wallets.hideAmounts'));

    expect(screen.queryAllByText(/1,000|37/)).toHaveLength(0);
  });
});

describe('Wallet form', () => {
  test('names the wrong field and keeps what was typed', async () => {
    const { t } = await renderApp({ route: 'WalletForm' });

    await fillField(t('wallets.form.balance'), '250');
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('wallets.form.errors.name'))).toBeOnTheScreen();
    expect(screen.getByDisplayValue('250')).toBeOnTheScreen();
  });

  test('saves a second set of last digits', async () => {
    const { t, getServerData } = await renderDetail({ wallets: [{ ...bank, last4: ['4417'] }] });

    await pressControl(t('wallets.edit'));
    await pressControl(t('wallets.form.addAnother'));
    await fillField(`${t('wallets.form.last4')} (2)`, '9032');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).wallets).toMatchObject([{ last4: ['4417', '9032'], openingBalanceMinor: 1_000_00 }]);
  });

  test('disables the currency of a wallet with transactions', async () => {
    const { t } = await renderDetail({ wallets: [bank], transactions: [buildTestTransaction()] });

    await pressControl(t('wallets.edit'));

    expect(screen.getByRole('button', { name: /^Currency/ })).toBeDisabled();
  });

  test('keeps the debt of a card that becomes a bank account', async () => {
    const card = buildTestWallet({ type: 'card', openingBalanceMinor: -500_00 });
    const { t, getServerData } = await renderDetail({ wallets: [card] });
    await pressControl(t('wallets.edit'));

    await pressControl(t('common.walletTypes.bank'), 'radio');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).wallets).toMatchObject([{ type: 'bank', openingBalanceMinor: -500_00 }]);
  });

  test('marks asset types as Pro on the free plan', async () => {
    const { t } = await renderApp({ route: 'WalletForm' });

    expect(screen.getByLabelText(t('wallets.form.lockedType', { type: 'Gold' }))).toBeOnTheScreen();
  });

  test('values new gold at the entered price', async () => {
    const { t } = await renderTab({ entitlements });

    await pressControl(t('wallets.add'));
    await pressControl(t('common.walletTypes.gold'), 'radio');
    await fillField(t('wallets.form.units.gold'), '8');
    await fillField(t('rates.priceLabels.gold'), '5000');
    await pressControl(t('common.actions.save'));

    expect(screen.getByTestId('netWorth')).toHaveAccessibleName('35,000.00 EGP');
  });
});

describe('Wallet detail', () => {
  test('corrects a credit card by the amount owed', async () => {
    const card = buildTestWallet({ type: 'card', openingBalanceMinor: -100_00 });
    const { t, getServerData } = await renderDetail({ wallets: [card] });

    await pressControl(t('wallets.correct.title'));
    await fillField(t('wallets.form.owed'), '340');
    await pressControl(t('common.actions.save'));

    expect(getWalletBalance(await getServerData(), card)).toBe(-340_00);
  });

  test('asks about the remaining balance before archiving', async () => {
    const { t, getServerData } = await renderDetail({ wallets: [bank] });

    await pressControl(t('common.actions.more'));
    await pressControl(t('wallets.archive.action'));
    await pressControl(t('wallets.archive.clear'));

    const data = await getServerData();
    expect(data.wallets).toMatchObject([{ archived: true }]);
    expect(getWalletBalance(data, bank)).toBe(0);
  });

  test('moves the rules of a wallet that is archived', async () => {
    const savings = buildTestWallet({ id: 'savings', name: 'Savings' });
    const { t, getServerData } = await renderDetail({ wallets: [bank, savings], recurringRules: [buildTestRule()] });
    await pressControl(t('common.actions.more'));
    await pressControl(t('wallets.archive.action'));

    await pressControl(t('wallets.archive.moveSchedules', { name: 'Savings' }));
    await pressControl(t('wallets.archive.keep'));

    expect((await getServerData()).recurringRules).toMatchObject([
      { status: 'active', template: { walletId: 'savings' } },
    ]);
  });

  test('asks why the weight of gold changed', async () => {
    const records = { entitlements, wallets: [buildTestWallet({ id: 'ring', type: 'gold', units: '37' })] };
    const { t } = await renderApp({ records, route: ['WalletForm', { walletId: 'ring' }] });
    await fillField(t('wallets.form.units.gold'), '3.7');

    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('wallets.form.trade.reasonError'))).toBeOnTheScreen();
  });

  test('offers to fix the entries that used a corrected rate', async () => {
    const rates = [buildTestRate({ price: '520', date: '2027-01-15', id: 'USD_EGP_2027-01-15_user' })];
    const transactions = [
      buildTestTransaction({ walletId: 'dollars', currency: 'USD', fxRate: '520', fxCurrency: 'EGP' }),
    ];
    const { t, getServerData } = await renderApp({
      records: { wallets: [dollars], rates, transactions },
      route: ['RateHistory', { asset: 'USD', currency: 'EGP' }],
    });
    await pressControl(t('rates.update'));
    await fillField(t('rates.priceLabels.currency', { currency: 'USD' }), '52');
    await pressControl(t('common.actions.save'));

    await pressControl(t('rates.reprice.accept'));

    expect((await getServerData()).transactions[0]?.records).toMatchObject([{ fxRate: '52' }]);
  });

  test('restores an archived wallet', async () => {
    const { t, getServerData } = await renderApp({
      records: { wallets: [{ ...bank, archived: true }] },
      route: 'ArchivedWallets',
    });

    await pressControl(bank.name);
    await pressControl(t('wallets.archive.restore'));

    expect((await getServerData()).wallets).toMatchObject([{ archived: false }]);
  });

  test('undoes the deletion of an unused wallet', async () => {
    const { t, getServerData } = await renderDetail({ wallets: [bank] });
    await pressControl(t('common.actions.more'));
    await pressControl(t('wallets.remove.action'));
    expect((await getServerData()).wallets).toHaveLength(0);

    await pressControl(t('common.actions.undo'));

    expect((await getServerData()).wallets).toHaveLength(1);
  });
});

describe('Rates', () => {
  test('completes a transaction when its missing rate is entered', async () => {
    const transactions = [buildTestTransaction({ walletId: 'dollars', currency: 'USD' })];
    const { t, getServerData } = await renderApp({ records: { wallets: [dollars], transactions }, route: 'Rates' });

    await pressControl(t('rates.enter'));
    await fillField(t('rates.priceLabels.currency', { currency: 'USD' }), '٤٩٫٥');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).transactions[0]?.records).toMatchObject([{ fxRate: '49.5', fxCurrency: 'EGP' }]);
  });

  test('removes a price from the history', async () => {
    const { t, getServerData } = await renderApp({ records: { rates: [buildTestRate()] }, route: 'Rates' });

    await pressControl('US Dollar');
    await pressControl(t('rates.remove', { date: '1 January' }));

    expect((await getServerData()).rates).toEqual([]);
  });
});
