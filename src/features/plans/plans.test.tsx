import { getRangeTotals, getWalletBalance } from '@safi/core/ledger';
import type { AccountData } from '@safi/core/records';
import {
  buildTestCircle,
  buildTestDebt,
  buildTestGoal,
  buildTestPlanEntry,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { AppRoute } from '~/dev/preview/appRoute';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressText } from '~/test/components/userActions';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const RECORDS = {
  wallets: [buildTestWallet({ openingBalanceMinor: 400_000_00 }), buildTestWallet({ id: 'savings', name: 'Deposit' })],
  goals: [buildTestGoal()],
  debts: [buildTestDebt()],
  circles: [buildTestCircle()],
  planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor: 5_000_00 })],
  transactions: [
    buildTestTransaction({ id: 'loan', amountMinor: 2_000_00, link: { kind: 'debt', id: 'debt' } }),
    buildTestTransaction({
      id: 'incoming',
      type: 'transfer',
      direction: 'credit',
      amountMinor: 800_00,
      merchant: 'Omar',
    }),
  ],
};
const GOAL_ROUTE: AppRoute = ['GoalDetail', { goalId: 'goal' }];
const DEBT_ROUTE: AppRoute = ['DebtDetail', { debtId: 'debt' }];
const TRANSFER_ROUTE: AppRoute = ['TransactionDetail', { transactionId: 'incoming' }];
const PRO_RECORDS = { entitlements: [TEST_PRO_ENTITLEMENT] };

function renderRoute(route: AppRoute, records: TestRecords = {}) {
  return renderApp({ route, records: { ...RECORDS, ...records } });
}

async function pressFirstButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(0)!);
  await flushUpdates();
}

function listBalances(data: AccountData) {
  return data.wallets.map((wallet) => getWalletBalance(data, wallet));
}

describe('lists', () => {
  test.each([
    ['Plans', 'Trip'],
    ['Goals', 'Trip'],
    ['Debts', 'Karim'],
    ['Circles', 'Family'],
  ] as const)('%s shows %s', async (routeName, expected) => {
    await renderRoute(routeName);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('form previews', () => {
  test.each([
    ['GoalForm', 'goals.form.target', '1,200 EGP'],
    ['DebtForm', 'plans.fields.amount', '1,200 EGP'],
    ['CircleForm', 'circles.form.contribution', '12,000 EGP'],
    ['InstallmentForm', 'installments.detail.price', '100 EGP'],
  ] as const)('%s with 1200 in %s shows %s', async (routeName, labelKey, expected) => {
    const { t } = await renderRoute(routeName);

    await fillField(t(labelKey), '1200');

    expect(within(screen.getByTestId('planPreview')).getByLabelText(expected)).toBeOnTheScreen();
  });
});

test.each([
  ['CircleForm', 'circles.form.wallet'],
  ['InstallmentForm', 'installments.detail.wallet'],
] as const)('%s adds a first wallet and selects it', async (routeName, labelKey) => {
  const { t } = await renderApp({ route: routeName });

  await pressText(t('transactions.form.addWallet'));
  await fillField(t('wallets.form.name'), 'Payroll');
  await pressText(t('common.actions.save'));

  expect(screen.getByRole('button', { name: new RegExp(t(labelKey)) })).toHaveTextContent(/Payroll/);
});

describe('goals', () => {
  test('creates a goal', async () => {
    const { t, getServerData } = await renderRoute('GoalForm', { goals: [] });

    await fillField(t('goals.form.name'), 'Car');
    await fillField(t('goals.form.target'), '٩٠٠٠');
    await pressText(t('common.actions.save'));

    expect((await getServerData()).goals).toMatchObject([{ name: 'Car', targetMinor: 9_000_00 }]);
  });

  test('a contribution with two wallets transfers the money', async () => {
    const { t, getServerData } = await renderRoute(GOAL_ROUTE, { transactions: [] });

    await pressText(t('goals.contribute'));
    await fillField(t('plans.fields.amount'), '1000');
    await pressText(t('plans.fields.noWallet'));
    await pressText('Bank');
    await pressText(t('common.fields.choose'));
    await pressText('Deposit');
    await pressText(t('common.actions.save'));

    expect(listBalances(await getServerData())).toEqual([399_000_00, 1_000_00]);
  });

  test('refuses a withdrawal above the saved amount', async () => {
    const { t } = await renderRoute(GOAL_ROUTE);

    await pressText(t('goals.withdraw'));
    await fillField(t('plans.fields.amount'), '5000.01');
    await pressText(t('common.actions.save'));

    expect(screen.getByText(t('plans.errors.aboveBalance'))).toBeOnTheScreen();
  });

  test('edits an entry from the history', async () => {
    const { t, getServerData } = await renderRoute(GOAL_ROUTE);

    await pressText(t('goals.movements.increase'));
    await fillField(t('plans.fields.amount'), '4500');
    await pressText(t('common.actions.save'));

    expect((await getServerData()).planEntries).toMatchObject([{ amountMinor: 4_500_00 }]);
  });
});

describe('money owed', () => {
  test('creates a loan with no wallet movement', async () => {
    const { t, getServerData } = await renderRoute('DebtForm', { planEntries: [] });

    await fillField(t('debts.owedToMe.person'), 'Dina');
    await fillField(t('plans.fields.amount'), '300');
    await pressText(t('common.actions.save'));

    expect((await getServerData()).planEntries).toMatchObject([{ amountMinor: 300_00 }]);
  });

  test('a full repayment settles the debt', async () => {
    const { t } = await renderRoute(DEBT_ROUTE);

    await pressText(t('debts.settle'));
    await pressText(t('debts.repayInFull'));
    await pressText(t('common.actions.save'));

    expect(screen.getByText(t('debts.settled'))).toBeOnTheScreen();
  });

  test('a write-off has no editable date', async () => {
    const { t } = await renderRoute(DEBT_ROUTE);
    await pressText(t('debts.settle'));
    await pressText(t('debts.writeOff'));

    await pressText(t('debts.writtenOff'));

    expect(screen.getByLabelText(t('plans.fields.amount'))).toBeOnTheScreen();
    expect(screen.queryByText(t('plans.fields.date'))).toBeNull();
  });

  test('a transfer that is marked as a repayment stops being income', async () => {
    const { t, getServerData } = await renderRoute(TRANSFER_ROUTE);

    await pressText(t('plans.link.title'));
    await pressText(t('plans.link.repayment.credit', { name: 'Karim' }));

    expect(getRangeTotals(await getServerData(), JANUARY).incomeMinor).toBe(0);
  });

  test('an incoming transfer becomes a new debt of the user', async () => {
    const { t, getServerData } = await renderRoute(TRANSFER_ROUTE, { debts: [] });

    await pressText(t('plans.link.title'));
    await pressText(t('plans.link.newLoan.credit'));
    await pressText(t('common.actions.save'));

    expect((await getServerData()).debts).toMatchObject([{ name: 'Omar', direction: 'iOwe' }]);
  });

  test('Undo restores a deleted debt', async () => {
    const { t, getServerData } = await renderRoute(DEBT_ROUTE);
    await pressFirstButton(t('common.actions.delete'));
    await pressText(t('common.actions.delete'));
    expect((await getServerData()).debts).toHaveLength(0);

    await pressText(t('common.actions.undo'));

    expect((await getServerData()).debts).toHaveLength(1);
  });
});

describe('circles', () => {
  test('creates a circle', async () => {
    const { t, getServerData } = await renderRoute('CircleForm', { circles: [] });

    await fillField(t('circles.form.name'), 'Office');
    await fillField(t('circles.form.contribution'), '500');
    await fillField(t('circles.form.memberCount'), '٦');
    await pressText(t('common.actions.save'));

    expect((await getServerData()).circles).toMatchObject([{ memberCount: 6, contributionMinor: 500_00 }]);
  });

  test('recording a payment advances to the next month', async () => {
    const { t } = await renderRoute(['CircleDetail', { circleId: 'circle' }]);

    await pressText(t('circles.recordPayment', { month: 'January' }));
    await pressText(t('recurring.payment.paidToday'));

    expect(screen.getByText(t('circles.recordPayment', { month: 'February' }))).toBeOnTheScreen();
  });
});

test('refuses installments whose price and fee together exceed the largest amount', async () => {
  const { t } = await renderRoute('InstallmentForm');

  await fillField(t('installments.form.name'), 'Tower');
  await fillField(t('installments.detail.price'), '999999999999');
  await fillField(t('installments.detail.fee'), '1');
  await pressText(t('common.actions.save'));

  expect(screen.getByText(t('common.errors.amount.tooLarge'))).toBeOnTheScreen();
});

describe('zakat', () => {
  test('a free account adds typed gold to the amount due', async () => {
    const rates = [buildTestRate({ asset: 'gold', price: '4000' })];
    const { t } = await renderRoute('Zakat', { rates, transactions: [] });

    await pressText(t('zakat.metals.add'));
    await pressText(t('zakat.metals.gold', { karat: 18 }));
    await fillField(t('zakat.metals.weight'), '40');
    await pressText(t('common.actions.save'));

    expect(within(screen.getByTestId('zakatDue')).getByLabelText(/13,000/)).toBeOnTheScreen();
  });

  test('the reminder is scheduled a lunar year on', async () => {
    const { t, services } = await renderRoute('Zakat');

    await pressText(t('zakat.reminder.title'));

    await waitFor(() => {
      const reminder = services.push.getScheduledNotifications().find(({ id }) => id.startsWith('zakat'));
      expect(reminder?.deliverAt).toBe(Date.parse('2028-01-04T08:00:00Z'));
    });
  });
});

describe('income split', () => {
  test('is locked on the free plan', async () => {
    const { t } = await renderRoute('IncomeSplit');

    expect(screen.getByText(t('common.actions.seePro'))).toBeOnTheScreen();
  });

  test('does not save shares that total more than 100%', async () => {
    const { t, getServerData } = await renderRoute('IncomeSplitForm', PRO_RECORDS);

    await fillField(t('incomeSplit.form.percents.needs'), '60');
    await pressText(t('common.actions.save'));

    expect(screen.getByText(/110%/)).toBeOnTheScreen();
    expect((await getServerData()).incomeSplits).toHaveLength(0);
  });

  test('saves the return of the projection', async () => {
    const { t, getServerData } = await renderRoute('IncomeSplit', PRO_RECORDS);

    await pressText(t('incomeSplit.assumptions.title'));
    await fillField(t('incomeSplit.assumptions.return'), '12.5');
    await pressText(t('common.actions.save'));

    expect((await getServerData()).incomeSplits).toMatchObject([{ returnPercent: '12.5' }]);
  });
});
