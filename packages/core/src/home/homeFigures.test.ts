import type { DateRange } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';
import { buildTestBill, buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { listDayForecasts } from './dayForecasts';
import { getHomeFigures } from './homeFigures';

let mockBills: Bill[] = [];
jest.mock('../plans/bills/billSources', () => ({
  BILL_SOURCES: [
    (_data: unknown, range: DateRange) =>
      mockBills.filter(({ dueDate }) => dueDate >= range.startDate && dueDate <= range.endDate),
  ],
}));

const TODAY = '2027-01-30';
const data = buildTestData({ budgets: [buildTestBudget()] });

beforeEach(() => {
  mockBills = ['2026-12-28', '2027-01-31', '2027-02-06', '2027-02-07'].map((dueDate) => buildTestBill({ dueDate }));
});

test('lists overdue bills and those of the next 7 days, across the period edge', () => {
  expect(getHomeFigures(data, TODAY).dueBills.map(({ dueDate }) => dueDate)).toEqual([
    '2026-12-28',
    '2027-01-31',
    '2027-02-06',
  ]);
});

test('subtracts only the bills of the current period', () => {
  expect(getHomeFigures(data, TODAY).safeToSpend.amountMinor).toBe(1_250_00);
});

test('forecasts each day with the bills of its own period', () => {
  const amounts = listDayForecasts(data, TODAY, 3).map(({ safeToSpend }) => safeToSpend.amountMinor);

  expect(amounts).toEqual([1_250_00, 2_500_00, 71_42]);
});

test('recent activity spans months and leaves out future transactions', () => {
  const transactions = ['2027-02-02', '2027-01-03', '2026-11-20'].map((localDate) =>
    buildTestTransaction({ localDate }),
  );

  const { recentTransactions } = getHomeFigures(buildTestData({ transactions }), TODAY);

  expect(recentTransactions.map(({ localDate }) => localDate)).toEqual(['2027-01-03', '2026-11-20']);
});

test.each([
  ['counts today', ['2027-01-28', '2027-01-29', '2027-01-30'], 3],
  ['holds while today is not yet active', ['2027-01-28', '2027-01-29'], 2],
  ['is 0 after a missed day', ['2027-01-27', '2027-01-28'], 0],
  ['restarts after a missed day', ['2027-01-28', '2027-01-30'], 1],
])('the streak %s', (_name, dates, expectedCount) => {
  const activeDays = dates.map((id) => ({ id }));

  expect(getHomeFigures(buildTestData({ activeDays }), TODAY).streakDayCount).toBe(expectedCount);
});
