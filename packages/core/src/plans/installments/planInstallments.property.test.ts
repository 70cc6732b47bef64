import { DAY_MS } from '@safi/core/calendar';
import { calculateTotals, type MemoryAccount } from '@safi/core/ledger';
import { findInPartitions, MAX_PAYMENT_COUNT, MIN_PAYMENT_COUNT, type InstallmentPlan } from '@safi/core/records';
import {
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  getPropertyParameters,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';
import { getNetWorth, getNetWorthTrend } from '@safi/core/wallets';
import fc from 'fast-check';

import { planSaveInstallmentPlan, proposeInstallmentPlan } from './planInstallments';

const paymentCountArbitrary = fc.integer({ min: MIN_PAYMENT_COUNT, max: MAX_PAYMENT_COUNT });
const getPurchase = (account: MemoryAccount) => findInPartitions(account.getData().transactions, 'purchase')!;

function getFigures(account: MemoryAccount) {
  const data = account.getData();
  const { spentMinor } = calculateTotals(
    data.transactions.flatMap(({ records }) => records),
    'EGP',
  );
  return { spentMinor, netWorthMinor: getNetWorth(data, TEST_NOW).totalMinor };
}

function convertPurchase(account: MemoryAccount, terms: Partial<InstallmentPlan> = {}) {
  const plan = { ...proposeInstallmentPlan(account.getData(), getPurchase(account), 12), ...terms };
  account.commitChanges(planSaveInstallmentPlan(account.getData(), plan), TEST_NOW);
  return account;
}

test('converting a purchase with no fee leaves net worth and its trend unchanged', () => {
  const caseArbitrary = fc.record({
    amountMinor: fc.integer({ min: 1, max: 1_000_000_000 }),
    billedMinor: fc.option(fc.integer({ min: 1, max: 1_000_000_000 }), { nil: undefined }),
    currency: fc.constantFrom('EGP', 'USD', 'KWD', 'JPY'),
    paymentCount: paymentCountArbitrary,
    occurredAt: fc.nat(200).map((dayCount) => TEST_NOW - dayCount * DAY_MS),
    openingBalanceAt: fc.nat(200).map((dayCount) => TEST_NOW - dayCount * DAY_MS),
    isPro: fc.boolean(),
  });
  const property = fc.property(caseArbitrary, ({ paymentCount, openingBalanceAt, isPro, ...fields }) => {
    const { currency, billedMinor } = fields;
    const account = createTestAccount({
      wallets: [buildTestWallet({ currency, openingBalanceAt })],
      rates: [buildTestRate({ asset: currency })],
      transactions: [
        buildTestTransaction({
          ...fields,
          id: 'purchase',
          ...(billedMinor && { currency: 'EUR', billedCurrency: currency }),
        }),
      ],
      entitlements: isPro ? [TEST_PRO_ENTITLEMENT] : [],
    });
    const expectedTrend = getNetWorthTrend(account.getData(), TEST_NOW);
    const { netWorthMinor } = getFigures(account);

    convertPurchase(account, { paymentCount });

    expect(getFigures(account).netWorthMinor).toBe(netWorthMinor);
    expect(getNetWorthTrend(account.getData(), TEST_NOW)).toEqual(expectedTrend);
  });

  fc.assert(property, getPropertyParameters(200));
});
