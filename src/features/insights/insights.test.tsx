import {
  buildMonthlyCharges,
  buildTestBudget,
  buildTestInstallmentPlan,
  buildTestTransaction,
  buildTestWallet,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { UNREADABLE_CAPTURE } from '~/dev/fixtures/inboxRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const charge = { merchant: 'Talabat', amountMinor: 280_00 };
const freeRecords = {
  wallets: [buildTestWallet()],
  transactions: [buildTestTransaction(charge), buildTestTransaction(charge)],
};
const proRecords = { ...freeRecords, entitlements: [TEST_PRO_ENTITLEMENT] };
const chargeAndCredit = [
  buildTestTransaction({ ...charge, localDate: '2027-01-05' }),
  buildTestTransaction({ ...charge, type: 'income', direction: 'credit' }),
];

async function sendQuestion(question: string) {
  await renderApp({ route: 'Ask', records: proRecords });
  fireEvent.changeText(screen.getByLabelText('Your question'), question);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await flushUpdates();
}

async function markTalabatNormal() {
  const app = await renderApp({ route: 'Insights', records: freeRecords });
  await pressText('Talabat charged 280 twice');
  await pressText('This is normal');
  return app;
}

describe('Insights', () => {
  test('a category opens a list with the same total', async () => {
    await renderApp({ route: 'Insights', records: freeRecords });
    await pressText('Food');
    expect(within(screen.getByTestId('spentTile')).getByLabelText(/^560/)).toBeOnTheScreen();
  });

  test.each([
    ['free', freeRecords, 0],
    ['Pro', proRecords, 1],
  ])('the story follows the %s plan', async (_plan, records, count) => {
    await renderApp({ route: 'Insights', records });
    expect(screen.queryAllByText('Your money story')).toHaveLength(count);
  });

  test('"This is normal" is synced', async () => {
    const { getServerData } = await markTalabatNormal();
    expect((await getServerData()).normalMerchants).toMatchObject([{ name: 'Talabat' }]);
  });

  test('a normal merchant can be flagged again', async () => {
    await markTalabatNormal();
    await pressText('Marked as normal');
    await pressText('Flag again');
    expect(await screen.findByText('Talabat charged 280 twice')).toBeOnTheScreen();
  });

  test('one tap counts matching income as a refund', async () => {
    await renderApp({ route: 'Insights', records: { ...freeRecords, transactions: chargeAndCredit } });
    await pressText('Count as a refund');
    expect(screen.getByText('Talabat refunded 280')).toBeOnTheScreen();
  });

  test('a merchant opens a list with the same total', async () => {
    const transactions = [...proRecords.transactions, buildTestTransaction({ merchant: 'Uber' })];
    await renderApp({ route: ['Merchants', { period: 'year' }], records: { ...proRecords, transactions } });
    await pressText('Talabat');
    expect(within(screen.getByTestId('spentTile')).getByLabelText(/^560/)).toBeOnTheScreen();
  });
});

describe('Ask', () => {
  test('a suggested question is answered on the free plan', async () => {
    await renderApp({ route: 'Ask', records: freeRecords });
    await pressText('How much did I spend on food this month?');
    expect(within(screen.getByTestId('answer')).getByLabelText(/^560/)).toBeOnTheScreen();
  });

  test('the free plan has no question field', async () => {
    await renderApp({ route: 'Ask', records: freeRecords });
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  test('an answer states its reading', async () => {
    await sendQuestion('talabat today');
    expect(screen.getByText(/Read as: Spending.+Talabat.+15 Jan/)).toBeOnTheScreen();
  });

  test('an unread question names the unknown word', async () => {
    await sendQuestion('how much did I spend on Bitcoin');
    expect(screen.getByText(/couldn’t work out “Bitcoin”/)).toBeOnTheScreen();
  });
});

describe('Coach', () => {
  test('a double charge opens its transaction', async () => {
    const { t } = await renderApp({ route: 'Coach', records: proRecords });
    await pressText('See both charges');
    expect(screen.getByText(t('transactions.detail.dismissDoubleCharge'))).toBeOnTheScreen();
  });

  test.each<[string, string, TestRecords]>([
    ['See bills', 'Bills', { installmentPlans: [buildTestInstallmentPlan({ startDate: '2027-01-05' })] }],
    ['Review now', 'ReviewInbox', { captures: [UNREADABLE_CAPTURE] }],
    ['Add as a bill', 'RuleForm', { transactions: buildMonthlyCharges([50_00, 50_00, 50_00]) }],
    ['See the subscription', 'SubscriptionDetail', { transactions: buildMonthlyCharges([50_00, 50_00, 60_00]) }],
    ['See what you spent', 'TransactionList', { budgets: [buildTestBudget({ monthlyLimitMinor: 100_00 })] }],
  ])('"%s" opens %s', async (label, routeName, records) => {
    await renderApp({ route: 'Coach', records: { ...proRecords, ...records } });
    await pressText(label);
    expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
  });

  test('a surplus opens a new transfer', async () => {
    const transactions = [buildTestTransaction({ type: 'income', direction: 'credit', localDate: '2027-01-01' })];
    await renderApp({ route: 'Coach', records: { ...proRecords, transactions }, now: Date.parse('2027-02-03T10:00Z') });
    await pressText('Record a transfer');
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'TransactionForm', params: { type: 'transfer' } });
  });

  test('"Count as a refund" changes the transaction', async () => {
    const { getServerData } = await renderApp({
      route: 'Coach',
      records: { ...proRecords, transactions: chargeAndCredit },
    });
    await pressText('Count as a refund');
    expect((await getServerData()).transactions[0]?.records[0]?.isRefund).toBe(true);
  });

  test('"Set a target" saves the monthly target', async () => {
    const { t, getServerData } = await renderApp({ route: 'Coach', records: proRecords });
    await pressText('Set a target');
    fireEvent.changeText(screen.getByLabelText(t('budgets.editor.target.field')), '9000');
    await pressText('Save');
    expect((await getServerData()).budgets).toMatchObject([{ monthlyLimitMinor: 9_000_00 }]);
  });

  test('the free plan is offered Pro', async () => {
    await renderApp({ route: 'Coach', records: freeRecords });
    expect(screen.getByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
  });
});
