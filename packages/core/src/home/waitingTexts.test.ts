import { getBudgetOverview } from '@safi/core/budgets';
import { listWaitingCaptures, planAcceptCapture, planImportRows } from '@safi/core/capture';
import { changeSchedule } from '@safi/core/ledger';
import {
  buildTestAlert,
  buildTestBudget,
  buildTestData,
  buildTestInstallmentPlan,
  buildTestRule,
  buildTestTransaction,
  replayTestAlerts,
  TEST_LEDGER_ID,
  type TestInbox,
} from '@safi/core/testing';

import { listDayForecasts } from './dayForecasts';
import { getHomeFigures } from './homeFigures';
import { getWidgetTimeline } from './widgets/widgetTimeline';

const TODAY = '2027-01-15';
const PURCHASE = 'Your card 7713 was charged EGP 170.00 at GOURMET';
/** Allows 1,000 on each of the 17 remaining days. */
const budgets = [buildTestBudget({ monthlyLimitMinor: 17_000_00 })];
const options = { autoPost: false, budgets };

const getFigure = (inbox: TestInbox) => getHomeFigures(inbox.getData(), TODAY).safeToSpend;

describe('with 40 purchases of which the quota posts 25', () => {
  const alerts = Array.from({ length: 40 }, (_, index) =>
    buildTestAlert(`Your card 7713 was charged EGP ${100 + index * 3}.00 at GOURMET`, index * 5),
  );
  const data = replayTestAlerts(alerts, { budgets, isPro: false }).getData();

  test.each([
    ['Home', () => getHomeFigures(data, TODAY)],
    ['Budgets', () => getBudgetOverview(data, TODAY).current],
    ['the brief', () => listDayForecasts(data, TODAY, 1)[0]],
    ['a widget', () => getWidgetTimeline(data, TODAY).entries[0]],
  ])('%s counts all 6,340', (_surface, getFigures) => {
    expect(getFigures()?.safeToSpend).toMatchObject({
      spentMinor: 3_400_00,
      waitingMinor: 2_940_00,
      amountMinor: 627_05,
    });
  });
});

test('a waiting rent replaces its bill', () => {
  const rent = buildTestRule(
    { startDate: '2027-01-16', waitsForBank: true },
    { amountMinor: 5_100_00, walletId: 'bank', merchant: 'Hassan Ali' },
  );
  const alert = buildTestAlert('Transfer of EGP 5,100.00 from your account 2046 to HASSAN ALI');

  const inbox = replayTestAlerts([alert], { ...options, recurringRules: [rent] });

  expect(getFigure(inbox)).toMatchObject({ waitingMinor: 5_100_00, unpaidBillsMinor: 0, amountMinor: 700_00 });
});

test.each([
  [
    'a transfer between own accounts',
    [
      buildTestAlert('Transfer of EGP 4,000.00 was debited from your account 2046'),
      buildTestAlert('Transfer of EGP 4,000.00 was credited to your account 3308', 1, 'NBE'),
    ],
  ],
  ['a withdrawal', [buildTestAlert('ATM withdrawal of EGP 800.00 with your card 7713')]],
  ['a text from an unconfirmed sender', [buildTestAlert(PURCHASE, 0, 'DeltaCare')]],
  ['a purchase with no exchange rate', [buildTestAlert('Your card 7713 was charged USD 20.00 at GOURMET')]],
])('%s sets nothing aside', (_case, alerts) => {
  expect(getFigure(replayTestAlerts(alerts, options)).waitingMinor).toBe(0);
});

test('a waiting refund of a purchase in installments adds nothing', () => {
  const purchase = { id: 'purchase', merchant: 'Jumia', amountMinor: 6_000_00, installmentPlanId: 'phonePlan' };
  const alert = buildTestAlert('A refund of EGP 6,000.00 from JUMIA was credited to your card 7713', 60);

  const inbox = replayTestAlerts([alert], {
    ...options,
    transactions: [buildTestTransaction(purchase)],
    installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'purchase' })],
  });

  expect(getFigure(inbox).amountMinor).toBe(1_000_00);
});

test('a new excluded trip takes a counted text out of the figure', () => {
  const alert = buildTestAlert('Your card 7713 was charged AED 100.00 (EGP 1,400.00) at ZARA');
  const data = replayTestAlerts([alert], options).getData();
  const trip = { id: 'dubai', ledgerId: TEST_LEDGER_ID, name: 'Dubai', currency: 'AED', isExcludedFromBudget: true };
  const { trips } = buildTestData({ trips: [{ ...trip, startDate: TODAY, endDate: TODAY }] });
  getHomeFigures(data, TODAY);

  expect(getHomeFigures({ ...data, trips }, TODAY).safeToSpend.waitingMinor).toBe(0);
});

test('a waiting salary starts the period that follows it', () => {
  const data = replayTestAlerts(
    [buildTestAlert('Your salary of EGP 9,000.00 was credited to your account 2046')],
    options,
  ).getData();

  const ledger = changeSchedule(data, { kind: 'monthly', day: 18, followsSalary: true }, TODAY);

  expect(getHomeFigures({ ...data, ledger }, TODAY).safeToSpend.period.startDate).toBe(TODAY);
});

describe('after a waiting purchase of 170 was counted', () => {
  let inbox: TestInbox;

  beforeEach(() => {
    inbox = replayTestAlerts([buildTestAlert(PURCHASE)], options);
    getFigure(inbox);
  });

  test('adding it leaves the figure as it was', () => {
    inbox.commitPlan((data, now) => planAcceptCapture(data, listWaitingCaptures(data)[0]!.id, now));

    expect(getFigure(inbox)).toMatchObject({ waitingMinor: 0, amountMinor: 990_00 });
  });

  test('discarding it restores the figure', () => {
    inbox.commitPlan((data) => [
      { collection: 'captures', record: { ...listWaitingCaptures(data)[0]!, state: 'discarded' } },
    ]);

    expect(getFigure(inbox).amountMinor).toBe(1_000_00);
  });

  test('another expense counts beside it', () => {
    inbox.commitPlan(() => [{ collection: 'transactions', record: buildTestTransaction({ amountMinor: 340_00 }) }]);

    expect(getFigure(inbox)).toMatchObject({ waitingMinor: 170_00, amountMinor: 970_00 });
  });

  test('typing the same purchase counts it once', () => {
    const record = buildTestTransaction({ amountMinor: 170_00, walletId: 'bank', merchant: 'Gourmet' });

    inbox.commitPlan(() => [{ collection: 'transactions', record }]);

    expect(getFigure(inbox).amountMinor).toBe(990_00);
  });

  test('its statement row adds nothing', () => {
    const row = { date: TODAY, direction: 'debit', amountMinor: 170_00, description: 'POS GOURMET' } as const;

    inbox.commitPlan((data, now) => planImportRows(data, 'bank', [row], now).changes);

    expect(getFigure(inbox).amountMinor).toBe(990_00);
  });

  test('its waiting refund cancels it', () => {
    inbox.receiveAlerts([buildTestAlert('Refund of EGP 170.00 from GOURMET was credited to your card 7713', 60)]);

    expect(getFigure(inbox).amountMinor).toBe(1_000_00);
  });
});
