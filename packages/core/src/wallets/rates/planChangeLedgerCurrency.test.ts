import { getRangeTotals } from '@safi/core/ledger';
import {
  buildTestData,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  type TestRecords,
} from '@safi/core/testing';

import { getNetWorth } from '../netWorth/netWorth';
import { planChangeLedgerCurrency } from './planChangeLedgerCurrency';
import { planSaveRate } from './planSaveRate';

const TODAY = '2027-01-15';
const ALL_DATES = { startDate: '2026-01-01', endDate: TODAY };
const toDollars = { currency: 'USD', price: '0.02' };
const target = {
  id: 'target',
  ledgerId: TEST_LEDGER_ID,
  currency: 'EGP',
  monthlyLimitMinor: 10_000_00,
  startDate: '2026-06-01',
};
const juneRate = buildTestRate({ date: '2026-06-01', price: '40' });

function changeCurrency(records: TestRecords, changes = [toDollars]) {
  const account = createTestAccount(records);
  changes.forEach((change, index) =>
    account.commitChanges(planChangeLedgerCurrency(account.getData(), change, TODAY), TEST_NOW + index + 1),
  );
  return account.getData();
}

test.each([
  ['an expense in the old currency', {}, 2_00],
  ['a fee', { feeMinor: 50_00 }, 3_00],
  ['an expense in the new currency', { currency: 'USD', amountMinor: 7_00, fxRate: '30', fxCurrency: 'EGP' }, 7_00],
  ['an expense in a third currency', { currency: 'KWD', amountMinor: 1_500, fxRate: '160', fxCurrency: 'EGP' }, 4_80],
  [
    'a purchase billed in the old currency',
    { currency: 'EUR', amountMinor: 10_00, billedCurrency: 'EGP', billedMinor: 550_00 },
    11_00,
  ],
])('converts %s', (_, fields, spentMinor) => {
  const data = changeCurrency({ transactions: [buildTestTransaction(fields)] });

  expect(getRangeTotals(data, ALL_DATES)).toMatchObject({ spentMinor, missingRateCount: 0 });
});

test('converts a past expense at the rate of its date', () => {
  const data = changeCurrency({ rates: [juneRate], transactions: [buildTestTransaction({ localDate: '2026-06-10' })] });

  expect(getRangeTotals(data, ALL_DATES).spentMinor).toBe(2_50);
});

test('keeps a transaction without a rate marked as not counted', () => {
  const data = changeCurrency({ transactions: [buildTestTransaction({ currency: 'EUR' })] });

  expect(getRangeTotals(data, ALL_DATES)).toMatchObject({ spentMinor: 0, missingRateCount: 1 });
});

test('converts the current limit at the entered rate and a replaced one at its own', () => {
  const data = changeCurrency({
    rates: [juneRate],
    budgets: [target, { ...target, id: 'later', startDate: '2026-09-01' }],
  });

  expect(data.budgets).toMatchObject([
    { currency: 'USD', monthlyLimitMinor: 250_00 },
    { currency: 'USD', monthlyLimitMinor: 200_00 },
  ]);
});

test('keeps every wallet and asset in net worth', () => {
  const data = changeCurrency({
    entitlements: [TEST_PRO_ENTITLEMENT],
    wallets: [
      buildTestWallet({ openingBalanceMinor: 5_000_00 }),
      buildTestWallet({ id: 'euros', currency: 'EUR', openingBalanceMinor: 100_00 }),
      buildTestWallet({ id: 'bar', type: 'gold', units: '1', karat: 24 }),
    ],
    rates: [buildTestRate({ asset: 'EUR', price: '55' }), buildTestRate({ asset: 'gold', price: '4000' })],
  });

  expect(getNetWorth(data, TEST_NOW)).toMatchObject({ totalMinor: 290_00, unpricedHoldings: [] });
});

test('replaces a mistyped rate when the user changes back and tries again', () => {
  const changes = [{ currency: 'USD', price: '0.2' }, { currency: 'EGP', price: '5' }, toDollars];

  const data = changeCurrency({ transactions: [buildTestTransaction({ localDate: '2027-01-02' })] }, changes);

  expect(getRangeTotals(data, ALL_DATES).spentMinor).toBe(2_00);
});

test('writes only the ledger and new rates', () => {
  const data = buildTestData({ budgets: [target], transactions: [buildTestTransaction()] });

  const changes = planChangeLedgerCurrency(data, toDollars, TODAY);

  expect(changes.map(({ collection }) => collection)).toEqual(['rates', 'ledgers']);
});

test('converts through each earlier currency', () => {
  const data = changeCurrency({ transactions: [buildTestTransaction()] }, [
    toDollars,
    { currency: 'SAR', price: '3.75' },
  ]);

  expect(getRangeTotals(data, ALL_DATES).spentMinor).toBe(7_50);
});

test('changing back gives the original limit, whatever the rate', () => {
  const data = changeCurrency({ budgets: [target] }, [toDollars, { currency: 'EGP', price: '60' }]);

  expect(data.budgets).toMatchObject([target]);
});

test('a new rate leaves converted spending unchanged', () => {
  const account = createTestAccount({ transactions: [buildTestTransaction({ localDate: '2026-06-10' })] });
  account.commitChanges(planChangeLedgerCurrency(account.getData(), toDollars, TODAY), TEST_NOW);

  const rate = { asset: 'EGP', currency: 'USD', price: '0.01', date: TODAY };
  account.commitChanges(planSaveRate(account.getData(), rate), TEST_NOW + 1);

  expect(getRangeTotals(account.getData(), ALL_DATES).spentMinor).toBe(2_00);
});

test('refuses a user who does not own the ledger', () => {
  const data = buildTestData();
  const memberData = { ...data, ledger: { ...data.ledger, ownerId: 'user2' } };

  expect(() => planChangeLedgerCurrency(memberData, toDollars, TODAY)).toThrow('another user');
});
