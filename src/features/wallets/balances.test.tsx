import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { getWalletBalance } from '@safi/core/ledger';
import { buildTestTexts, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { BALANCE_RECORDS } from '~/dev/fixtures/balanceRecords';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

const renderDetail = (walletId: string) =>
  renderApp({ records: BALANCE_RECORDS, route: ['WalletDetail', { walletId }] });
const LEFT_OUT = /Left out until Safi knows the balance.*NBE Savings.*NBE Mastercard/;

describe('An unknown balance', () => {
  test('is named under net worth', async () => {
    await renderApp({ records: BALANCE_RECORDS, route: ['Tabs', { screen: 'Wallets' }] });

    expect(screen.getByText(LEFT_OUT)).toBeOnTheScreen();
  });

  test('shows the money that was moved into it', async () => {
    const wallets = [
      buildTestWallet(),
      buildTestWallet({ id: 'added', name: 'Savings', openingBalanceMinor: undefined }),
    ];
    const transfer = buildTestTransaction({
      type: 'transfer',
      amountMinor: 1_500_00,
      counterpartWalletId: 'added',
      counterpartAmountMinor: 1_500_00,
    });

    await renderApp({ records: { wallets, transactions: [transfer] }, route: ['Tabs', { screen: 'Wallets' }] });

    expect(screen.getByText(/1,500.* moved here/)).toBeOnTheScreen();
  });

  test('is named in zakat', async () => {
    await renderApp({ records: BALANCE_RECORDS, route: 'Zakat' });

    expect(screen.getByText(LEFT_OUT)).toBeOnTheScreen();
  });

  test('is asked for on the wallet', async () => {
    const { t } = await renderDetail('unknown');

    await pressControl(t('wallets.unknown.addBalance'));
    await fillField(t('wallets.correct.actual'), '4500');
    await pressControl(t('common.actions.save'));

    expect(screen.getByLabelText('4,500.00 EGP')).toBeOnTheScreen();
  });

  test("follows from a card's limit", async () => {
    const { t } = await renderDetail('noLimit');

    await pressControl(t('wallets.unknown.addLimit'));
    await fillField(t('wallets.limit.title'), '25000');
    await pressControl(t('common.actions.save'));

    expect(screen.getByLabelText('2,759.00 EGP')).toBeOnTheScreen();
  });
});

describe('A gap', () => {
  test('becomes an expense with one tap', async () => {
    const { t, getServerData } = await renderDetail('gap');

    await pressControl(t('wallets.gap.addExpense'));

    expect(screen.getByText(t('wallets.status.matches'))).toBeOnTheScreen();
    expect((await getServerData()).transactions[0]?.records).toContainEqual(
      expect.objectContaining({ type: 'expense', amountMinor: 45_00 }),
    );
  });

  test('that was posted is removed once a text explains it', async () => {
    const { captures, transactions } = buildTestTexts([
      { hour: -9, balance: 1_000 },
      { hour: -5, change: -45 },
      { hour: -1, balance: 955 },
    ]);
    const postedGap = buildTestTransaction({ id: 'gap_text2', amountMinor: 45_00, occurredAt: TEST_NOW - HOUR_MS });

    const { getServerData } = await renderApp({
      records: { wallets: [buildTestWallet()], captures, transactions: [...transactions, postedGap] },
    });

    expect((await getServerData()).transactions[0]?.records).toMatchObject([{ id: 'capture_text1' }]);
  });

  test('in available credit closes with the proposed limit', async () => {
    const { t } = await renderDetail('limitRise');

    await pressControl(t('wallets.limit.enterNew'));
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('wallets.status.matches'))).toBeOnTheScreen();
    expect(screen.getByLabelText('3,500.00 EGP')).toBeOnTheScreen();
  });
});

describe('Merge wallets', () => {
  async function selectMergeTarget() {
    const app = await renderDetail('unknown');
    await pressControl(app.t('common.actions.more'));
    await pressControl(app.t('wallets.merge.title'));
    await pressControl('CIB Current', 'radio');
    return app;
  }

  async function mergeSavings() {
    const app = await selectMergeTarget();
    await pressControl(app.t('wallets.merge.action'));
    return app;
  }

  test('shows the resulting balance first', async () => {
    await selectMergeTarget();

    expect(screen.getByText(/CIB Current.* will show .*48,210\.75/)).toBeOnTheScreen();
  });

  test('shows the kept wallet with the moved transactions', async () => {
    await mergeSavings();

    expect(screen.getByLabelText('48,210.75 EGP')).toBeOnTheScreen();
    expect(screen.getByText('Talabat')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { t, getServerData } = await mergeSavings();

    await pressControl(t('common.actions.undo'));

    expect((await getServerData()).wallets).toHaveLength(BALANCE_RECORDS.wallets.length);
  });
});

test("an archived card's text offers to restore it", async () => {
  const wallets = [
    buildTestWallet({ senderPatterns: ['CIB'] }),
    buildTestWallet({ id: 'card', name: 'Visa', type: 'card', last4: ['5566'], archived: true }),
  ];
  const { captures } = buildTestTexts([
    { hour: -1, change: -165, parsed: { last4: '5566' }, capture: { state: 'pending', walletId: undefined } },
  ]);
  const { t, getServerData } = await renderApp({ records: { wallets, captures }, route: 'ReviewInbox' });

  await pressControl(t('wallets.archive.restoreNamed', { name: 'Visa' }));

  expect((await getServerData()).wallets.filter(({ archived }) => archived)).toEqual([]);
});

describe('Converting a purchase of 100 on day one', () => {
  const wallet = buildTestWallet({ openingBalanceMinor: 1_000_00, openingBalanceAt: TEST_NOW - HOUR_MS });

  test.each([
    ['from before the starting balance', -DAY_MS, /already includes this purchase, and won’t change/],
    ['from after it', -1, /goes back to .*1,000/],
  ])('%s says truly what happens to the balance', async (_description, offsetMs, expectedNote) => {
    const transactions = [buildTestTransaction({ id: 'purchase', occurredAt: TEST_NOW + offsetMs })];
    const { t, getServerData } = await renderApp({
      records: { wallets: [wallet], transactions },
      route: ['InstallmentForm', { purchaseId: 'purchase' }],
    });
    expect(screen.getByText(expectedNote)).toBeOnTheScreen();

    await pressControl(t('common.actions.save'));

    expect(getWalletBalance(await getServerData(), wallet)).toBe(1_000_00);
  });
});
