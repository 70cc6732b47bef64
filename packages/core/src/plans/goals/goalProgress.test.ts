import { listWidgetGoals } from '@safi/core/home';
import {
  buildTestData,
  buildTestGoal,
  buildTestPlanEntry,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { planAddMovement } from '../movements/planMovements';
import { calculateMonthlyAmount, canWithdrawFromGoal, listGoalProgress } from './goalProgress';
import { planSaveGoal } from './planSaveGoal';

const TODAY = '2027-01-15';
const LINK = { kind: 'goal', id: 'goal' } as const;

function getProgress(records: TestRecords) {
  return listGoalProgress(buildTestData({ goals: [buildTestGoal()], ...records }), TODAY)[0]!;
}

test('sums earmarks and transfers, less withdrawals', () => {
  const progress = getProgress({
    planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor: 5_000_00 })],
    transactions: [
      buildTestTransaction({ amountMinor: 2_000_00, link: LINK }),
      buildTestTransaction({ amountMinor: 500_00, link: { ...LINK, isWithdrawal: true } }),
    ],
  });

  expect(progress).toMatchObject({ savedMinor: 6_500_00, remainingMinor: 33_500_00 });
});

test('ignores a deleted transfer', () => {
  expect(getProgress({ transactions: [buildTestTransaction({ link: LINK, deleted: true })] }).savedMinor).toBe(0);
});

test('does not count a transfer whose exchange rate is missing', () => {
  const progress = getProgress({ transactions: [buildTestTransaction({ link: LINK, currency: 'USD' })] });

  expect(progress).toMatchObject({ savedMinor: 0, movements: [{ missingRate: { asset: 'USD', currency: 'EGP' } }] });
});

test.each([
  ['active', TODAY, 100],
  ['overdue', '2027-01-14', 39_999_99],
  ['reached', '2027-01-14', 40_000_00],
])('is %s when due on %s with %d saved', (status, dueDate, amountMinor) => {
  const records = {
    goals: [buildTestGoal({ dueDate })],
    planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor })],
  };

  expect(getProgress(records).status).toBe(status);
});

test.each([
  ['reached', 40_000_00, 40_000_00],
  ['active', 40_000_00, 10_000_00],
  ['active', 10_000_00, 10_000_00],
])('is %s after %d was saved and %d withdrawn', (status, savedMinor, withdrawnMinor) => {
  const planEntries = [
    buildTestPlanEntry({ planId: 'goal', amountMinor: savedMinor, occurredAt: TEST_NOW - 1 }),
    buildTestPlanEntry({ planId: 'goal', amountMinor: -withdrawnMinor }),
  ];

  expect(getProgress({ planEntries }).status).toBe(status);
});

test.each([
  ['divides over whole months', 15_000_00, 'EGP', '2027-06-30', 3_000_00],
  ['rounds up to a major unit', 100_000, 'KWD', '2027-04-15', 34_000],
  ['is the remainder in the last month', 250_50, 'EGP', '2027-01-20', 250_50],
])('the monthly amount %s', (_, remainingMinor, currency, dueDate, expected) => {
  expect(calculateMonthlyAmount({ remainingMinor, currency, dueDate }, TODAY)).toBe(expected);
});

test('an earmark creates no transaction', () => {
  const input = { id: 'entry', isIncrease: true, amountMinor: 100, date: TODAY };

  const changes = planAddMovement(buildTestData({ wallets: [buildTestWallet()] }), buildTestGoal(), input, TEST_NOW);

  expect(changes.map(({ collection }) => collection)).toEqual(['planEntries']);
});

test('an edit cannot change the currency', () => {
  const [change] = planSaveGoal(
    buildTestData({ goals: [buildTestGoal()] }),
    buildTestGoal({ currency: 'USD' }),
    TEST_NOW,
  );

  expect(change?.record).toMatchObject({ currency: 'EGP' });
});

test('the widget lists reached goals last', () => {
  const data = buildTestData({
    goals: [buildTestGoal({ name: 'Reached', createdAt: 1 }), buildTestGoal({ id: 'car', name: 'Car' })],
    planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor: 40_000_00 })],
  });

  expect(listWidgetGoals(data, TODAY)).toMatchObject([
    { name: 'Car', savedMinor: 0 },
    { name: 'Reached', savedMinor: 40_000_00 },
  ]);
});

test.each([
  [500_00, true],
  [500_01, false],
])('with 500 saved, canWithdrawFromGoal of amountMinor %i is %s', (amountMinor, expected) => {
  const data = buildTestData({
    goals: [buildTestGoal()],
    planEntries: [buildTestPlanEntry({ planId: 'goal', amountMinor: 500_00 })],
    transactions: [buildTestTransaction({ amountMinor })],
  });

  expect(canWithdrawFromGoal(data, data.goals[0]!, data.transactions[0]!.records[0]!)).toBe(expected);
});
