import type { AccountData } from '@safi/core/records';
import {
  buildMonthlyCharges,
  buildTestInstallmentPlan,
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  type TestRecords,
} from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import type { AppRoute } from '~/dev/preview/appRoute';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

const RENT_DETAIL: AppRoute = ['RuleDetail', { ruleId: 'rent' }];
const PURCHASE_DETAIL: AppRoute = ['TransactionDetail', { transactionId: 'purchase' }];
const PLAN_DETAIL: AppRoute = ['InstallmentDetail', { planId: 'phonePlan' }];
const PURCHASE = buildTestTransaction({ id: 'purchase', merchant: 'Ironworks', amountMinor: 1_000_00 });

const listTransactions = (data: AccountData) => data.transactions.flatMap(({ records }) => records);

function renderRoute(route: AppRoute, records: TestRecords = {}) {
  return renderApp({ route, records: { wallets: [buildTestWallet()], ...records } });
}

describe('rules', () => {
  test('the app posts a due rule when it starts', async () => {
    const { getServerData } = await renderRoute('Recurring', {
      recurringRules: [buildTestRule({ startDate: '2026-12-15' })],
    });

    expect(listTransactions(await getServerData())).toMatchObject([
      { id: 'rent_2027-01-15' },
      { id: 'rent_2026-12-15' },
    ]);
  });

  test('an incomplete form saves nothing', async () => {
    const { t, getServerData } = await renderRoute('RuleForm');

    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('common.errors.amount.empty'))).toBeOnTheScreen();
    expect((await getServerData()).recurringRules).toEqual([]);
  });

  test('the form asks for a wallet when the ledger has none', async () => {
    const { t } = await renderRoute('RuleForm', { wallets: [] });

    expect(screen.getByText(t('transactions.form.noWalletTitle'))).toBeOnTheScreen();
  });

  test('the category follows the typed name', async () => {
    const { t } = await renderRoute('RuleForm');

    await fillField(t('recurring.form.name'), 'Rent');

    expect(screen.getByRole('button', { name: /^Category: Hous/ })).toBeOnTheScreen();
  });

  test('the form warns about the name of an existing rule', async () => {
    const { t } = await renderRoute('RuleForm', { recurringRules: [buildTestRule()] });

    await fillField(t('recurring.form.name'), 'rent');

    expect(screen.getByText(t('recurring.form.otherRule', { name: 'Rent' }))).toBeOnTheScreen();
  });

  test('Make recurring repeats a transaction from the next month', async () => {
    const { t, getServerData } = await renderRoute(PURCHASE_DETAIL, { transactions: [PURCHASE] });

    await pressControl(/^Make recurring/);
    await pressControl(t('common.actions.save'));

    const data = await getServerData();
    expect(data.recurringRules).toMatchObject([{ name: 'Ironworks', nextDate: '2027-02-15' }]);
    expect(listTransactions(data)).toMatchObject([{ link: { kind: 'rule' } }]);
  });

  test('an edit in February keeps the anchor day', async () => {
    const rule = buildTestRule({ startDate: '2027-01-31', nextDate: '2027-02-28' });
    const { t, getServerData } = await renderRoute(['RuleForm', { ruleId: 'rent' }], { recurringRules: [rule] });

    await fillField(t('recurring.form.amount'), '5000');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).recurringRules).toMatchObject([
      { anchorDay: 31, template: { amountMinor: 5_000_00 } },
    ]);
  });

  test('an occurrence can be skipped', async () => {
    const { getServerData } = await renderRoute(RENT_DETAIL, { recurringRules: [buildTestRule()] });

    await pressControl(/1 March/);
    await pressControl(/^Skip this one/);

    expect((await getServerData()).recurringRules).toMatchObject([{ skippedDates: ['2027-03-01'] }]);
  });

  test('a rule takes the amount of its last payment in one tap', async () => {
    const payment = buildTestTransaction({ amountMinor: 4_700_00, link: { kind: 'rule', id: 'rent' } });
    const { t, getServerData } = await renderRoute(RENT_DETAIL, {
      recurringRules: [buildTestRule()],
      transactions: [payment],
    });

    await pressControl(t('recurring.detail.useAmount'));

    expect((await getServerData()).recurringRules).toMatchObject([{ template: { amountMinor: 4_700_00 } }]);
  });

  test('Undo restores a deleted rule', async () => {
    const { t, getServerData } = await renderRoute(RENT_DETAIL, { recurringRules: [buildTestRule()] });
    await pressControl(/^Delete/);
    expect((await getServerData()).recurringRules).toMatchObject([{ status: 'removed' }]);

    await pressControl(t('common.actions.undo'));

    expect((await getServerData()).recurringRules).toMatchObject([{ status: 'active' }]);
  });

  test('a bill opens its rule', async () => {
    const { t } = await renderRoute('Bills', { recurringRules: [buildTestRule()] });

    await pressControl(/^Rent/);

    expect(screen.getByText(t('recurring.detail.pause'))).toBeOnTheScreen();
  });
});

describe('subscriptions', () => {
  async function openSubscription() {
    const app = await renderRoute(['Recurring', { tab: 'subscriptions' }], {
      transactions: buildMonthlyCharges([50_00, 50_00, 60_00]),
    });
    await pressControl(/^Shahid/);
    return app;
  }

  test('a dismissed subscription leaves the active list', async () => {
    const { t } = await openSubscription();

    await pressControl(/^Not a subscription/);

    expect(screen.getByText(t('recurring.subscriptions.emptyTitle'))).toBeOnTheScreen();
  });

  test("a lender's charges become an installment plan", async () => {
    const transactions = buildMonthlyCharges([700_00, 700_00, 700_00], { merchant: 'Souhoola', categoryId: 'other' });
    const { t, getServerData } = await renderRoute(['Recurring', { tab: 'subscriptions' }], { transactions });

    await pressControl(/^Souhoola/);
    await pressControl(/^Track it as installments/);
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).installmentPlans).toMatchObject([{ paymentCount: 12, priorPaymentCount: 3 }]);
  });

  test('a subscription becomes a rule at its latest price', async () => {
    const { t, getServerData } = await openSubscription();

    await pressControl(/^Add to my bills/);
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).recurringRules).toMatchObject([
      { nextDate: '2027-02-10', template: { amountMinor: 60_00 } },
    ]);
  });
});

describe('installments', () => {
  test('Other takes any count and a fee', async () => {
    const { t, getServerData } = await renderRoute(PURCHASE_DETAIL, { transactions: [PURCHASE] });
    await pressControl(t('installments.convert.other'));

    await fillField(t('installments.form.paymentCount'), '١٨');
    await fillField(/^Interest and fees/, '80');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).installmentPlans).toMatchObject([
      { purchaseId: 'purchase', paymentCount: 18, feeMinor: 80_00 },
    ]);
  });

  test('a plan with no purchase starts before its prior payments', async () => {
    const { t, getServerData } = await renderRoute('InstallmentForm');

    await fillField(t('installments.form.name'), 'Fridge');
    await fillField(t('installments.detail.price'), '24000');
    await fillField(/^Payments already made/, '5');
    await pressControl(t('common.actions.save'));

    expect((await getServerData()).installmentPlans).toMatchObject([{ startDate: '2026-09-15', priorPaymentCount: 5 }]);
  });

  test('a count out of range is refused', async () => {
    const { t } = await renderRoute(['InstallmentForm', { planId: 'phonePlan' }], {
      installmentPlans: [buildTestInstallmentPlan()],
    });

    await fillField(t('installments.form.paymentCount'), '1');
    await pressControl(t('common.actions.save'));

    expect(screen.getByText(t('installments.errors.paymentCount'))).toBeOnTheScreen();
  });

  test('a payment is recorded by hand', async () => {
    const { t, getServerData } = await renderRoute('Installments', { installmentPlans: [buildTestInstallmentPlan()] });
    await pressControl(/^Phone/);

    await pressControl(t('installments.detail.payNext', { number: 1 }));
    await pressControl(/^Paid today/);

    expect(listTransactions(await getServerData())).toMatchObject([
      { amountMinor: 83_33, link: { dueDate: '2027-02-01' } },
    ]);
  });

  test('undoing the conversion releases the purchase', async () => {
    const { t, getServerData } = await renderRoute(PLAN_DETAIL, {
      transactions: [{ ...PURCHASE, installmentPlanId: 'phonePlan' }],
      installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'purchase' })],
    });

    await pressControl(t('common.actions.more'));
    await pressControl(/^Undo installments/);

    expect(listTransactions(await getServerData()).map(({ installmentPlanId }) => installmentPlanId)).toEqual([
      undefined,
    ]);
  });
});

test('the form makes a rule wait for the bank', async () => {
  const records = { wallets: [buildTestWallet()], recurringRules: [buildTestRule()] };
  const { getServerData } = await renderApp({ records, route: ['RuleForm', { ruleId: 'rent' }] });

  await pressControl(/Wait for the bank/, 'switch');
  await pressControl('Save');

  expect((await getServerData()).recurringRules).toMatchObject([{ waitsForBank: true }]);
});
