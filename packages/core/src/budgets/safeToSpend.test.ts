import type { Transaction } from '@safi/core/records';
import { buildTestBill, buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { getDayProgress, getSafeToSpend } from './safeToSpend';

/** 10 days of January remain. */
const TODAY = '2027-01-22';

/** A target of 3,000, with 1,000 spent before `TODAY`. */
function buildData(...transactions: Partial<Transaction>[]) {
  return buildTestData({
    budgets: [buildTestBudget()],
    transactions: [{ localDate: '2027-01-05', amountMinor: 1_000_00 }, ...transactions].map((fields) =>
      buildTestTransaction({ localDate: TODAY, ...fields }),
    ),
  });
}

describe('getSafeToSpend', () => {
  test('divides the rest of the target by the remaining days', () => {
    expect(getSafeToSpend(buildData(), TODAY, []).amountMinor).toBe(200_00);
  });

  test.each([
    ['subtracts a bill that is due on the last day', { dueDate: '2027-01-31' }, 150_00],
    ['subtracts an overdue bill of the period', { dueDate: '2027-01-01' }, 150_00],
    ['ignores a bill of the next period', { dueDate: '2027-02-01' }, 200_00],
    ['ignores a bill that is excluded from the budget', { isExcludedFromBudget: true }, 200_00],
    ['rounds down', { amountMinor: 1 }, 199_99],
    ['returns 0 when the bills exceed the rest of the target', { amountMinor: 2_500_00 }, 0],
  ])('%s', (_name, bill, expectedMinor) => {
    expect(getSafeToSpend(buildData(), TODAY, [buildTestBill(bill)]).amountMinor).toBe(expectedMinor);
  });

  test('reports a bill with no exchange rate instead of counting it', () => {
    const bill = buildTestBill({ currency: 'USD', ledgerMinor: undefined });

    expect(getSafeToSpend(buildData(), TODAY, [bill])).toMatchObject({ amountMinor: 200_00, missingRateBills: [bill] });
  });

  test('reports a transaction with no exchange rate instead of counting it', () => {
    expect(getSafeToSpend(buildData({ currency: 'USD' }), TODAY, [])).toMatchObject({
      amountMinor: 200_00,
      missingRateCount: 1,
    });
  });

  test('ignores a transaction that is excluded from the budget', () => {
    expect(getSafeToSpend(buildData({ isExcludedFromBudget: true }), TODAY, []).amountMinor).toBe(200_00);
  });

  test('returns 0 without a target, even after a refund', () => {
    const data = buildTestData({ transactions: [buildTestTransaction({ direction: 'credit', isRefund: true })] });

    expect(getSafeToSpend(data, TODAY, [])).toMatchObject({ hasTarget: false, amountMinor: 0 });
  });

  test('gives a day of the next period the whole target', () => {
    expect(getSafeToSpend(buildData(), '2027-02-01', []).amountMinor).toBe(107_14);
  });

  test('keeps the third decimal of a dinar', () => {
    const budgets = [buildTestBudget({ monthlyLimitMinor: 100_000, currency: 'KWD' })];

    expect(getSafeToSpend(buildTestData({ budgets }, { currency: 'KWD' }), '2027-01-29', []).amountMinor).toBe(33_333);
  });

  test.each([
    ['2027-01-24', 25, 1],
    ['2027-01-25', 25, 31],
    ['2027-02-28', 28, 28],
    ['2028-02-28', 1, 2],
  ])('on %s with monthStartDay %i, %i days remain', (date, monthStartDay, expectedCount) => {
    expect(getSafeToSpend(buildTestData({}, { monthStartDay }), date, []).remainingDayCount).toBe(expectedCount);
  });
});

describe('getDayProgress', () => {
  function getProgress(...transactions: Partial<Transaction>[]) {
    const data = buildData(...transactions);
    return getDayProgress(data, getSafeToSpend(data, TODAY, []));
  }

  test("compares the day's spending with the figure", () => {
    expect(getProgress({ amountMinor: 100_00 }).spentRatio).toBeCloseTo(100 / 190);
  });

  test('does not count a bill that is paid today as the day’s spending', () => {
    const progress = getProgress({ amountMinor: 500_00, link: { kind: 'rule', id: 'internet' } });

    expect(progress).toMatchObject({ spentMinor: 0, paidBillsMinor: 500_00 });
  });

  test.each(['2026-12-28', '2027-02-01'])('counts the payment of a bill due on %s as ordinary spending', (dueDate) => {
    const progress = getProgress({ amountMinor: 500_00, link: { kind: 'rule', id: 'internet', dueDate } });

    expect(progress).toMatchObject({ spentMinor: 500_00, paidBillsMinor: 0 });
  });

  test('is full when the day starts over the target', () => {
    expect(getProgress({ localDate: '2027-01-06', amountMinor: 2_500_00 })).toMatchObject({
      spentRatio: 1,
    });
  });
});
