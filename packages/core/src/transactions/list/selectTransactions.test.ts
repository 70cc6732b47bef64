import { getRangeTotals } from '@safi/core/ledger';
import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import type { TransactionFilter } from './filter';
import { createTransactionSelector } from './selectTransactions';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const CREDIT = { type: 'income', direction: 'credit' } as const;
const SPLITS = [
  { categoryId: 'groceries', amountMinor: 100_000 },
  { categoryId: 'food', amountMinor: 25_000 },
];

const data = buildTestData({
  transactions: [
    buildTestTransaction({ id: 'lunch', localDate: '2027-01-09', merchant: 'Café Zooba', amountMinor: 28_050 }),
    buildTestTransaction({ id: 'refund', localDate: '2027-01-09', ...CREDIT, isRefund: true, amountMinor: 5_000 }),
    buildTestTransaction({
      id: 'split',
      merchant: 'Carrefour',
      localDate: '2027-01-08',
      categoryId: 'groceries',
      amountMinor: 125_000,
      splits: SPLITS,
    }),
    buildTestTransaction({
      id: 'atm',
      localDate: '2027-01-07',
      type: 'atm',
      counterpartWalletId: 'cash',
      feeMinor: 500,
    }),
    buildTestTransaction({
      id: 'salary',
      localDate: '2027-01-06',
      ...CREDIT,
      categoryId: 'salary',
      amountMinor: 900_000,
      feeMinor: 200,
    }),
    buildTestTransaction({
      id: 'excluded',
      localDate: '2027-01-05',
      categoryId: 'health',
      note: 'أدوية الصيدلية',
      isExcludedFromBudget: true,
    }),
    buildTestTransaction({
      id: 'billed',
      localDate: '2027-01-04',
      categoryId: 'travel',
      currency: 'KWD',
      amountMinor: 1_255,
      billedCurrency: 'EGP',
      billedMinor: 20_400,
    }),
    buildTestTransaction({
      id: 'unrated',
      localDate: '2027-01-03',
      categoryId: 'travel',
      currency: 'USD',
      billedCurrency: 'EGP',
    }),
    buildTestTransaction({ id: 'december', localDate: '2026-12-31', categoryId: 'fuel' }),
  ],
});

function applyFilter(filter: TransactionFilter) {
  return createTransactionSelector(data, filter)(data.transactions);
}

function listIds(filter: TransactionFilter) {
  return applyFilter(filter)
    .listDays(Infinity)
    .flatMap(({ transactions }) => transactions.map(({ id }) => id));
}

test.each<[string, TransactionFilter, string[]]>([
  ['both ends of a range', { range: { startDate: '2026-12-31', endDate: '2027-01-03' } }, ['unrated', 'december']],
  ['the receiving wallet of a movement', { walletId: 'cash' }, ['atm']],
  ['a category, with its splits and refunds but no own movement', { categoryId: 'food' }, ['lunch', 'refund', 'split']],
  ['the fees category, with stated fees', { categoryId: 'fees' }, ['atm', 'salary']],
  ['a kind', { kind: 'income' }, ['salary']],
  ['ids', { transactionIds: ['december', 'lunch', 'unknown'] }, ['lunch', 'december']],
  ['a missing rate', { isRateMissing: true }, ['unrated']],
  ['several fields', { categoryId: 'food', kind: 'refund' }, ['refund']],
])('filters by %s', (_, filter, expectedIds) => {
  expect(listIds(filter)).toEqual(expectedIds);
});

test.each([
  ['CAFE', ['lunch']],
  ['ادويه', ['excluded']],
  ['grocer', ['split']],
  ['بقالة', ['split']],
  ['كارفور', ['split']],
  ['280', ['lunch']],
  ['٢٨٠٫٥', ['lunch']],
  ['280.00', []],
  ['1,250', ['split']],
  ['1.255', ['billed']],
  ['204', ['billed']],
  [' zooba  280 ', ['lunch']],
  ['zooba 204', []],
  ['.*', []],
])('searches for "%s"', (query, expectedIds) => {
  expect(listIds({ query })).toEqual(expectedIds);
});

test.each(['all', 'budget'] as const)('sums each category to its total in the scope %s', (scope) => {
  const { spentByCategory } = getRangeTotals(data, JANUARY, scope);

  const listTotals = [...spentByCategory.keys()].map((categoryId) => [
    categoryId,
    applyFilter({ range: JANUARY, categoryId, scope }).getTotals().spentMinor,
  ]);

  expect(listTotals).toEqual([...spentByCategory]);
});

test('sums an unfiltered range to the totals of the ledger', () => {
  expect(getRangeTotals(data, JANUARY)).toMatchObject(applyFilter({ range: JANUARY }).getTotals());
});

test('leaves the income of a transaction out of the total of its fee', () => {
  expect(applyFilter({ categoryId: 'fees' }).getTotals()).toMatchObject({ spentMinor: 700, incomeMinor: 0 });
});

test('leaves the fee of a movement out of the total of the receiving wallet', () => {
  expect(applyFilter({ walletId: 'cash' }).getTotals().spentMinor).toBe(0);
});

test('subtracts refunds from the total of their day', () => {
  expect(applyFilter({}).listDays(1)).toMatchObject([{ date: '2027-01-09', spentMinor: 23_050 }]);
});

test('lists whole days until rowCount is reached', () => {
  expect(
    applyFilter({})
      .listDays(3)
      .map(({ date }) => date),
  ).toEqual(['2027-01-09', '2027-01-08']);
});
