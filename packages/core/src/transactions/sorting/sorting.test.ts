import { chooseCategoryId } from '@safi/core/capture';
import type { ParsedAlert, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import {
  buildTestData,
  buildTestRule,
  buildTestTransaction,
  createTestAccount,
  TEST_LEDGER_ID,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { describeSortGroup } from './describeSortGroup';
import { getSortQueue } from './getSortQueue';
import { listSuggestedCategories } from './listSuggestedCategories';
import { planSortGroup } from './planSortGroup';
import { findSortOffer } from './unsortedTransactions';

const DECEMBER = { startDate: '2026-12-01', endDate: '2026-12-31' };
const SHOP = { merchant: 'Awlad Abdo' };
const UNNAMED_TRANSFER = { type: 'transfer', amountMinor: 650_000 } as const;
const NEXT_PAYMENT: ParsedAlert = { type: 'expense', direction: 'debit', amountMinor: 100, currency: 'EGP', spans: [] };

function createAccount(payments: Partial<Transaction>[], records: TestRecords = {}) {
  const defaults = { categoryId: 'other', localDate: '2026-12-10' };
  const transactions = payments.map((payment) => buildTestTransaction({ ...defaults, ...payment }));
  return createTestAccount({ transactions, ...records });
}

function listGroups(payments: Partial<Transaction>[]) {
  return getSortQueue(createAccount(payments).getData()).groups;
}

function sortFirstGroup(payments: Partial<Transaction>[], categoryId: string, records?: TestRecords) {
  const account = createAccount(payments, records);
  const [group] = getSortQueue(account.getData()).groups;
  account.commitChanges(planSortGroup(account.getData(), group?.key ?? '', categoryId), TEST_NOW);
  return account.getData();
}

describe('getSortQueue', () => {
  test('lists the largest total first', () => {
    const groups = listGroups([{ merchant: 'Zahran', amountMinor: 15_000 }, SHOP, SHOP]);

    expect(groups.map(({ latest }) => latest.merchant)).toEqual(['Awlad Abdo', 'Zahran']);
  });

  test('joins the spellings of one shop', () => {
    expect(listGroups([SHOP, { merchant: 'Awlad Abdou Market' }])).toHaveLength(1);
  });

  test('groups unnamed transfers by amount', () => {
    const groups = listGroups([UNNAMED_TRANSFER, UNNAMED_TRANSFER, { type: 'transfer', amountMinor: 20_000 }]);

    expect(groups.map(({ totalMinor }) => totalMinor)).toEqual([1_300_000, 20_000]);
  });

  test('groups purchases without a merchant by their note', () => {
    const groups = listGroups([{}, {}, {}, { note: 'Doorman' }, { note: 'Doorman' }]);

    expect(groups.map(({ transactions }) => transactions.length)).toEqual([3, 2]);
  });

  test('subtracts a refund from the total', () => {
    const [group] = listGroups([
      SHOP,
      { ...SHOP, type: 'income', direction: 'credit', isRefund: true, amountMinor: 2_500 },
    ]);

    expect(group?.totalMinor).toBe(7_500);
  });

  test('stays below 100% while a small payment is unsorted', () => {
    const data = createAccount([SHOP, { categoryId: 'food', amountMinor: 9_000_000 }]).getData();

    expect(getSortQueue(data).sortedRatio).toBe(0.99);
  });
});

describe('planSortGroup', () => {
  test("moves the payee's past payments", () => {
    const data = sortFirstGroup([SHOP, SHOP], 'gifts');

    expect(data.transactions[0]?.records.map(({ categoryId }) => categoryId)).toEqual(['gifts', 'gifts']);
  });

  test("categorizes the payee's next payment", () => {
    expect(chooseCategoryId(sortFirstGroup([SHOP], 'gifts'), { ...NEXT_PAYMENT, ...SHOP })).toBe('gifts');
  });

  test.each([
    [650_000, 'housing'],
    [20_000, 'other'],
  ])('gives the next unnamed transfer of %d the category %s', (amountMinor, expected) => {
    const data = sortFirstGroup([UNNAMED_TRANSFER], 'housing');

    expect(chooseCategoryId(data, { ...NEXT_PAYMENT, type: 'transfer', amountMinor })).toBe(expected);
  });

  test('categorizes the recurring rule that the payments settle', () => {
    const rule = buildTestRule();
    const recurringRules = [{ ...rule, template: { ...rule.template, categoryId: 'other' } }];

    const data = sortFirstGroup([{ ...SHOP, link: { kind: 'rule', id: rule.id } }], 'gifts', { recurringRules });

    expect(data.recurringRules[0]?.template.categoryId).toBe('gifts');
  });

  test('removes a payee that stays in Other from the queue', () => {
    expect(getSortQueue(sortFirstGroup([SHOP], 'other')).groups).toEqual([]);
  });
});

describe('findSortOffer', () => {
  const SORTED = { categoryId: 'food', amountMinor: 85_000 };

  test('offers nothing at exactly 15%', () => {
    expect(findSortOffer(createAccount([SORTED, { amountMinor: 15_000 }]).getData(), DECEMBER)).toBeUndefined();
  });

  test('offers the unsorted amount above 15%', () => {
    expect(findSortOffer(createAccount([SORTED, { amountMinor: 15_100 }]).getData(), DECEMBER)?.amountMinor).toBe(
      15_100,
    );
  });

  test('counts earlier months when the period has just begun', () => {
    expect(findSortOffer(createAccount([{ localDate: '2026-11-10' }]).getData(), DECEMBER)?.amountMinor).toBe(10_000);
  });
});

test('rounds the typical amount to two digits', () => {
  const data = createAccount([9_000, 13_850, 40_000].map((amountMinor) => ({ ...SHOP, amountMinor }))).getData();

  const [details] = getSortQueue(data).groups.map((group) => describeSortGroup(data, group));

  expect(details?.typicalMinor).toBe(14_000);
});

test('does not round a fixed amount', () => {
  const data = createAccount([1, 2, 3].map(() => ({ ...SHOP, amountMinor: 145_000 }))).getData();

  const [details] = getSortQueue(data).groups.map((group) => describeSortGroup(data, group));

  expect(details?.typicalMinor).toBe(145_000);
});

test('suggests Payment plans first for a lender', () => {
  const [category] = listSuggestedCategories(buildTestData(), buildTestTransaction({ merchant: 'Souhoola' }));

  expect(category?.id).toBe('paymentPlans');
});

test('replaces an archived suggestion', () => {
  const housing = { ...getCategory(buildTestData(), 'housing'), ledgerId: TEST_LEDGER_ID, archived: true };

  const suggestions = listSuggestedCategories(buildTestData({ categories: [housing] }), {
    ...NEXT_PAYMENT,
    type: 'transfer',
  });

  expect(suggestions.map(({ id }) => id)).toEqual(['gifts', 'bills', 'food']);
});
