import {
  buildTestData,
  buildTestDebt,
  buildTestPlanEntry,
  buildTestRate,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  type TestRecords,
} from '@safi/core/testing';

import { calculateZakat } from './calculateZakat';
import { getNextLunarAnniversary } from './lunarYear';
import { planOverrideAmount, planOverrideMetal } from './worksheet';

const TODAY = '2027-01-15';
/** The threshold is EGP 340,000. */
const GOLD_RATE = buildTestRate({ asset: 'gold', price: '4000', date: TODAY });
const BANK = buildTestWallet({ openingBalanceMinor: 400_000_00 });
const GOLD = buildTestWallet({ id: 'gold', type: 'gold', units: '20', karat: 21 });

function createAccount(records: TestRecords) {
  return createTestAccount({ rates: [GOLD_RATE], ...records });
}

function getCalculation(records: TestRecords) {
  return calculateZakat(createAccount(records).getData(), TODAY);
}

test.each([
  ['nothing just below the threshold', 339_999_99, 0],
  ['2.5% at the threshold', 340_000_00, 8_500_00],
])('charges %s', (_, openingBalanceMinor, expected) => {
  expect(getCalculation({ wallets: [buildTestWallet({ openingBalanceMinor })] }).assessment?.dueMinor).toBe(expected);
});

test('gives no assessment without a gold price', () => {
  expect(calculateZakat(buildTestData({ wallets: [BANK] }), TODAY).assessment).toBeUndefined();
});

test('values the gold of each karat by its pure content', () => {
  const wallets = [GOLD, { ...GOLD, id: 'rings', units: '4' }, { ...GOLD, id: 'chain', karat: 18 }];

  expect(getCalculation({ wallets }).metalLines).toMatchObject([
    { karat: 21, grams: '24', amountMinor: 84_000_00 },
    { karat: 18, grams: '20', amountMinor: 60_000_00 },
  ]);
});

test('deducts card balances and loans before testing the threshold', () => {
  const calculation = getCalculation({
    wallets: [BANK, buildTestWallet({ id: 'card', type: 'card', openingBalanceMinor: -50_000_00 })],
    debts: [buildTestDebt({ direction: 'iOwe' })],
    planEntries: [buildTestPlanEntry({ planId: 'debt', amountMinor: 20_000_00 })],
  });

  expect(calculation).toMatchObject({ eligibleMinor: 330_000_00, assessment: { dueMinor: 0 } });
});

test('reports a wallet whose exchange rate is missing', () => {
  const calculation = getCalculation({ wallets: [{ ...BANK, currency: 'USD' }] });

  expect(calculation).toMatchObject({ assetsMinor: 0, missingRates: [{ asset: 'USD', currency: 'EGP' }] });
});

test('a typed amount replaces the wallets', () => {
  const account = createAccount({ wallets: [BANK] });

  account.commitChanges(planOverrideAmount(account.getData(), 'cash', 0), TEST_NOW);

  expect(calculateZakat(account.getData(), TODAY).assetsMinor).toBe(0);
});

test('a typed weight replaces the wallets of that karat', () => {
  const account = createAccount({ wallets: [GOLD] });

  account.commitChanges(planOverrideMetal(account.getData(), { metal: 'gold', karat: 21 }, '8'), TEST_NOW);

  expect(calculateZakat(account.getData(), TODAY).assetsMinor).toBe(28_000_00);
});

test.each([
  [TODAY, '2028-01-04'],
  ['2028-01-05', '2028-12-24'],
])('the first lunar anniversary from %s is %s', (minDate, expected) => {
  expect(getNextLunarAnniversary(TODAY, minDate)).toBe(expected);
});
