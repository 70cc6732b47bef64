import { getRangeTotals } from '@safi/core/ledger';
import type { Circle } from '@safi/core/records';
import { buildTestCircle, buildTestData, buildTestTransaction, createTestAccount, TEST_NOW } from '@safi/core/testing';
import { getNetWorth } from '@safi/core/wallets';

import { listUnpaidBills } from '../bills/listUnpaidBills';
import { listCircleProgress } from './circleProgress';
import { listCircleDueDates } from './circleSchedule';
import { planSaveCircle } from './planSaveCircle';

const FIRST_QUARTER = { startDate: '2027-01-01', endDate: '2027-03-31' };
const JOINED_MIDWAY = { startDate: '2026-10-01', priorPaymentCount: 4 };

function buildPayment(dueDate: string) {
  return buildTestTransaction({
    amountMinor: 1_500_00,
    localDate: dueDate,
    link: { kind: 'circle', id: 'circle', dueDate },
  });
}

function getEditedProgress(dueDate: string, edit: Partial<Circle>) {
  const account = createTestAccount({ circles: [buildTestCircle()], transactions: [buildPayment(dueDate)] });
  account.commitChanges(planSaveCircle(account.getData(), buildTestCircle(edit), TEST_NOW), TEST_NOW);
  return listCircleProgress(account.getData())[0]!;
}

test('a circle that starts on the 31st keeps February', () => {
  expect(listCircleDueDates({ startDate: '2027-01-31', memberCount: 3 })).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('only unpaid contributions are bills', () => {
  const data = buildTestData({ circles: [buildTestCircle()], transactions: [buildPayment('2027-01-15')] });

  expect(listUnpaidBills(data, FIRST_QUARTER).map(({ dueDate }) => dueDate)).toEqual(['2027-02-15', '2027-03-15']);
});

test('a paid contribution is spending', () => {
  const data = buildTestData({ circles: [buildTestCircle()], transactions: [buildPayment('2027-01-15')] });

  expect(getRangeTotals(data, FIRST_QUARTER).spentMinor).toBe(1_500_00);
});

test('skipping the own contribution lowers the payout and the amount to pay alike', () => {
  const [progress] = listCircleProgress(buildTestData({ circles: [buildTestCircle({ skipsOwnContribution: true })] }));

  expect(progress).toMatchObject({ payout: { amountMinor: 13_500_00 }, remainingMinor: 13_500_00 });
});

test.each([
  ['savings before the payout', false, { name: 'circleSavings', amountMinor: 6_000_00 }],
  ['debt after the payout', true, { name: 'circleDebts', amountMinor: -9_000_00 }],
])('net worth shows %s', (_, hasPriorPayout, expected) => {
  const data = buildTestData({ circles: [buildTestCircle({ ...JOINED_MIDWAY, hasPriorPayout })] });

  expect(getNetWorth(data, TEST_NOW).parts).toMatchObject([expected]);
});

test('past net worth counts the prior months that were due by then', () => {
  const data = buildTestData({ circles: [buildTestCircle({ ...JOINED_MIDWAY, hasPriorPayout: true })] });

  expect(getNetWorth(data, TEST_NOW, '2026-11-30').totalMinor).toBe(3_000_00);
});

test('a payment keeps its month when the start date changes', () => {
  expect(getEditedProgress('2027-01-15', { startDate: '2027-01-20' }).nextContribution?.dueDate).toBe('2027-02-20');
});

test('a payment past the new end is unlinked', () => {
  expect(getEditedProgress('2027-10-15', { memberCount: 5 }).contributedMinor).toBe(0);
});

test.each([
  ['a second payment for one month', '2027-01-15'],
  ['a payment for a date outside the schedule', '2027-01-10'],
])('%s is listed as an extra transaction', (_, dueDate) => {
  const transactions = [buildPayment('2027-01-15'), buildPayment(dueDate)];

  const [progress] = listCircleProgress(buildTestData({ circles: [buildTestCircle()], transactions }));

  expect(progress).toMatchObject({ extraTransactions: [{ link: { dueDate } }], contributedMinor: 3_000_00 });
});

test('a second payment for one month settles no other month when the start date changes', () => {
  const transactions = [buildPayment('2027-01-15'), buildPayment('2027-01-15')];
  const account = createTestAccount({ circles: [buildTestCircle()], transactions });

  const edited = buildTestCircle({ startDate: '2026-12-15' });
  account.commitChanges(planSaveCircle(account.getData(), edited, TEST_NOW), TEST_NOW);

  expect(listCircleProgress(account.getData())[0]?.nextContribution?.monthNumber).toBe(2);
});
