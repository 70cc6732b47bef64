import { changeSchedule } from '@safi/core/ledger';
import { sumBy } from '@safi/core/primitives';
import { buildTestData, buildTestTransaction } from '@safi/core/testing';
import { createTransactionSelector, type TransactionFilter } from '@safi/core/transactions';

import { getReport, getSummary } from './report';
import { getPreviousReportRange } from './reportRange';

const TODAY = '2027-01-15';
const splits = [
  { categoryId: 'groceries', amountMinor: 70_00 },
  { categoryId: 'health', amountMinor: 30_00 },
];
const data = buildTestData({
  transactions: [
    buildTestTransaction({ localDate: '2026-12-02', amountMinor: 40_00 }),
    buildTestTransaction({ localDate: '2026-12-16', amountMinor: 900_00 }),
    buildTestTransaction({ merchant: 'Carrefour', splits, feeMinor: 5_00 }),
    buildTestTransaction({ merchant: 'CARREFOUR', currency: 'USD', billedCurrency: 'EGP', billedMinor: 500_00 }),
    buildTestTransaction({ merchant: 'Amazon', direction: 'credit', isRefund: true, categoryId: 'shopping' }),
    buildTestTransaction({ type: 'atm', amountMinor: 2_000_00, feeMinor: 10_00 }),
  ],
});
const summary = getSummary(data, 'thisMonth', TODAY);
const report = getReport(data, summary, TODAY);

function getListTotal(filter: TransactionFilter) {
  return createTransactionSelector(data, { ...filter, range: summary.range })(data.transactions).getTotals().spentMinor;
}

test('the category ranking sums to the total', () => {
  expect(sumBy(summary.categories, ({ amountMinor }) => amountMinor)).toBe(515_00);
});

test.each(summary.categories)(
  'the list of the category $categoryId sums to its figure',
  ({ categoryId, amountMinor }) => {
    expect(getListTotal({ categoryId })).toBe(amountMinor);
  },
);

test.each(report.merchants)('the list of the merchant $name sums to its figure', ({ merchantKeys, amountMinor }) => {
  expect(getListTotal({ merchantKeys })).toBe(amountMinor);
});

test('the curve ends today at the total', () => {
  expect(report.curves?.current.at(-1)).toEqual({ date: TODAY, spentMinor: 515_00 });
});

test('fees include those of own movements', () => {
  expect(report.fees.amountMinor).toBe(15_00);
});

test('this month is compared with last month up to the same day', () => {
  expect(report.comparison?.changeMinor).toBe(475_00);
});

test('the same day of a shorter month is its last day', () => {
  expect(getPreviousReportRange('thisMonth', '2027-03-30', buildTestData())).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });
});

test('a period before the records begin is not compared', () => {
  expect(getReport(data, getSummary(data, 'quarter', TODAY), TODAY).comparison).toBeUndefined();
});

test('compares a week in progress with the same days of the week before', () => {
  const data = buildTestData();
  const ledger = changeSchedule(data, { kind: 'weekly', weekCount: 1, anchorDate: '2027-01-13' }, '2027-01-15');

  expect(getPreviousReportRange('thisMonth', '2027-01-15', { ...data, ledger })).toEqual({
    startDate: '2027-01-06',
    endDate: '2027-01-08',
  });
});
