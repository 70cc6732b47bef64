import { getBudgetOverview } from '@safi/core/budgets';
import { addDays, type DateRange } from '@safi/core/calendar';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction } from '@safi/core/records';
import {
  buildTestBudget,
  buildTestData,
  buildTestInstallmentPlan,
  buildTestTransaction,
  buildTestWallet,
  getPropertyParameters,
} from '@safi/core/testing';
import { createTransactionSelector, getPresetRange, type TransactionFilter } from '@safi/core/transactions';
import fc from 'fast-check';

import { listDayForecasts } from './dayForecasts';
import { getHomeFigures } from './homeFigures';

const REFUND = { type: 'income', direction: 'credit', isRefund: true } as const;
const SPLIT = {
  amountMinor: 100_01,
  splits: [
    { categoryId: 'food', amountMinor: 33_34 },
    { categoryId: 'gifts', amountMinor: 66_67 },
  ],
};
const MOVEMENTS: Partial<Transaction>[] = [
  {},
  REFUND,
  SPLIT,
  { ...REFUND, ...SPLIT },
  { type: 'income', direction: 'credit', categoryId: 'salary' },
  { type: 'atm', feeMinor: 5_00 },
  { feeMinor: 1_99 },
  { link: { kind: 'debt', id: 'loan' } },
  { link: { kind: 'rule', id: 'rent', dueDate: '2027-01-27' } },
];
const CURRENCIES: Partial<Transaction>[] = [
  {},
  { currency: 'USD', billedCurrency: 'EGP', billedMinor: 777_77 },
  { currency: 'KWD', fxCurrency: 'EGP', fxRate: '163.37' },
  { currency: 'SEK', billedCurrency: 'EGP' },
];

/** 23 January to 2 February: both sides of every generated `monthStartDay`. */
const dateArbitrary = fc.nat(10).map((dayOffset) => addDays('2027-01-23', dayOffset));
const transactionArbitrary = fc
  .tuple(
    fc.record({
      localDate: dateArbitrary,
      amountMinor: fc.integer({ min: 1, max: 900_00 }),
      categoryId: fc.constantFrom('food', 'fuel', 'fees'),
      isExcludedFromBudget: fc.boolean(),
    }),
    fc.constantFrom(...MOVEMENTS),
    fc.constantFrom(...CURRENCIES),
  )
  .map(([fields, movement, currency]) => buildTestTransaction({ ...fields, ...movement, ...currency }));

/** Runs `assertFigures` on random ledgers, on dates around a payday. */
function checkRandomLedgers(assertFigures: (data: AccountData, today: string) => void) {
  const records = {
    wallets: [buildTestWallet()],
    budgets: [buildTestBudget({ monthlyLimitMinor: 90_000_00 }), buildTestBudget({ categoryId: 'food' })],
    installmentPlans: [buildTestInstallmentPlan({ startDate: '2026-12-26' })],
  };
  const transactionsArbitrary = fc.array(transactionArbitrary, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(
      transactionsArbitrary,
      fc.constantFrom(1, 25, 28),
      dateArbitrary,
      (transactions, monthStartDay, today) =>
        assertFigures(buildTestData({ ...records, transactions }, { monthStartDay }), today),
    ),
    getPropertyParameters(40),
  );
}

function selectActivity(data: AccountData, range: DateRange | undefined, filter: TransactionFilter = {}) {
  return createTransactionSelector(data, { range, ...filter })(data.transactions);
}

test('Home and Budgets have the same safe-to-spend terms', () => {
  checkRandomLedgers((data, today) => {
    expect(getBudgetOverview(data, today).current?.safeToSpend).toEqual(getHomeFigures(data, today).safeToSpend);
  });
});

test("the brief planned on the previous day has Home's figure and bills", () => {
  checkRandomLedgers((data, today) => {
    const { safeToSpend, dueBills } = getHomeFigures(data, today);

    expect(listDayForecasts(data, addDays(today, -1), 2)[1]).toEqual({ safeToSpend, dueBills });
  });
});

test("Home's parts of the day sum to Activity's total of the day", () => {
  checkRandomLedgers((data, today) => {
    const { spentMinor, paidBillsMinor, excludedMinor } = getHomeFigures(data, today).dayProgress;
    const activity = selectActivity(data, { startDate: today, endDate: today });

    expect(spentMinor + paidBillsMinor + excludedMinor).toBe(activity.getTotals().spentMinor);
  });
});

test("Budgets has Activity's total of this month, less the excluded spending", () => {
  checkRandomLedgers((data, today) => {
    const activity = selectActivity(data, getPresetRange('thisMonth', today, data));
    const excludedMinor = activity.getExcludedAmount();

    expect(getBudgetOverview(data, today)).toMatchObject({
      spentMinor: activity.getTotals().spentMinor - excludedMinor,
      excludedMinor,
    });
  });
});

test("the category rows of Budgets sum to the period's spending", () => {
  checkRandomLedgers((data, today) => {
    const { categories, unlimitedCategories, spentMinor } = getBudgetOverview(data, today);
    const limitedMinor = sumBy(categories, (category) => category.spentMinor);

    expect(limitedMinor + sumBy(unlimitedCategories, ({ amountMinor }) => amountMinor)).toBe(spentMinor);
  });
});

test('each category row of Budgets equals the total of the list that it opens', () => {
  checkRandomLedgers((data, today) => {
    const { period, categories, unlimitedCategories } = getBudgetOverview(data, today);
    const limitedCategories = categories.map(({ categoryId, spentMinor }) => ({ categoryId, amountMinor: spentMinor }));

    for (const { categoryId, amountMinor } of [...limitedCategories, ...unlimitedCategories])
      expect(selectActivity(data, period, { categoryId, scope: 'budget' }).getTotals().spentMinor).toBe(amountMinor);
  });
});
