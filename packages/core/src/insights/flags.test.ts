import { getRangeTotals } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';
import { buildTestData, buildTestTransaction, createTestAccount, TEST_NOW } from '@safi/core/testing';
import { listDoubleCharges, planCountAsRefund, planSetMerchantNormal } from '@safi/core/transactions';

import { listFlags } from './flags';

const TODAY = '2027-01-15';
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const buildCharge = (overrides: Partial<Transaction> = {}) =>
  buildTestTransaction({ merchant: 'Talabat', ...overrides });
const buildIncome = (overrides: Partial<Transaction> = {}) =>
  buildCharge({ id: 'income', type: 'income', direction: 'credit', categoryId: 'otherIncome', ...overrides });
const listKinds = (data: AccountData, hasPro = true) => listFlags(data, TODAY, hasPro).map(({ kind }) => kind);

describe('a merchant that is marked as normal', () => {
  function createMarkedAccount() {
    const account = createTestAccount({ transactions: [buildCharge(), buildCharge()] });
    account.commitChanges(planSetMerchantNormal(account.getData(), 'TALABAT', true), TEST_NOW);
    return account;
  }

  test('has no flag', () => {
    expect(listKinds(createMarkedAccount().getData())).toEqual([]);
  });

  test('has no double charge in Activity', () => {
    expect(listDoubleCharges(createMarkedAccount().getData(), JANUARY)).toEqual([]);
  });

  test('is flagged again once unmarked', () => {
    const account = createMarkedAccount();
    account.commitChanges(planSetMerchantNormal(account.getData(), 'Talabat', false), TEST_NOW);
    expect(listKinds(account.getData())).toEqual(['doubleCharge']);
  });
});

describe('income after a purchase', () => {
  const purchase = buildCharge({ localDate: '2027-01-05' });

  test('is flagged when the amount and merchant match', () => {
    expect(listKinds(buildTestData({ transactions: [purchase, buildIncome()] }))).toEqual(['possibleRefund']);
  });

  test.each([{ amountMinor: 1 }, { merchant: 'Uber' }, { currency: 'USD' }, { localDate: '2027-01-04' }])(
    'is not flagged with %j',
    (overrides) => {
      expect(listKinds(buildTestData({ transactions: [purchase, buildIncome(overrides)] }))).toEqual([]);
    },
  );

  test('cancels the purchase once it counts as a refund', () => {
    const account = createTestAccount({ transactions: [purchase, buildIncome()] });
    account.commitChanges(planCountAsRefund(account.getData(), 'income'), TEST_NOW);
    expect(getRangeTotals(account.getData(), JANUARY)).toMatchObject({
      incomeMinor: 0,
      spentByCategory: new Map([['food', 0]]),
    });
  });
});

describe('an unusual charge', () => {
  const history = [1, 2, 3, 4, 5, 6, 7, 8, 9].map((day) =>
    buildCharge({ localDate: `2027-01-0${day}`, amountMinor: 95_00 + day * 100 }),
  );
  const buildData = (overrides: Partial<Transaction>) =>
    buildTestData({ transactions: [...history, buildCharge(overrides)] });

  test.each([
    ['Talabat', 'merchant'],
    ['Zooba', 'category'],
  ])('at %s is compared with its %s', (merchant, basis) => {
    expect(listFlags(buildData({ merchant, amountMinor: 500_00 }), TODAY, true)).toMatchObject([
      { basis, medianMinor: 100_00, multiple: 5 },
    ]);
  });

  test('is at least three times the median', () => {
    expect(listKinds(buildData({ amountMinor: 299_00 }))).toEqual([]);
  });

  test('is not flagged on the free plan', () => {
    expect(listKinds(buildData({ amountMinor: 500_00 }), false)).toEqual([]);
  });
});
