import { buildTestTransaction, buildTestWallet, createTestAccount, TEST_LEDGER_ID, TEST_NOW } from '@safi/core/testing';

import { buildTransaction } from './buildTransaction';
import { planRate } from './rates';

const egpWallet = buildTestWallet();
const usdWallet = buildTestWallet({ id: 'dollars', currency: 'USD' });
const usdPurchase = buildTestTransaction({ amountMinor: 1000, currency: 'USD' });

function buildDataWithUsdPrices(pricesByDate: Record<string, string>) {
  const account = createTestAccount();
  const changes = Object.entries(pricesByDate).map(([date, price]) =>
    planRate(TEST_LEDGER_ID, { asset: 'USD', currency: 'EGP', price, date, source: 'user' }),
  );
  account.commitChanges(changes, TEST_NOW);
  return account.getData();
}

test('dates the transaction in the time zone of the ledger', () => {
  const input = { ...buildTestTransaction(), occurredAt: Date.parse('2027-01-15T22:30:00Z'), wallet: egpWallet };

  expect(buildTransaction(buildDataWithUsdPrices({}), input).localDate).toBe('2027-01-16');
});

test('estimates the billed amount from the latest rate on or before the date', () => {
  const data = buildDataWithUsdPrices({ '2027-01-01': '49', '2027-01-10': '50', '2027-01-20': '60' });

  expect(buildTransaction(data, { ...usdPurchase, wallet: egpWallet }).billedMinor).toBe(50_000);
});

test('leaves the billed amount and fxRate absent when no rate is known', () => {
  const transaction = buildTransaction(buildDataWithUsdPrices({}), { ...usdPurchase, wallet: egpWallet });

  expect(transaction).toMatchObject({ billedCurrency: 'EGP', billedMinor: undefined, fxRate: undefined });
});

test('keeps the fxRate of an edited transaction after the rate changes', () => {
  const data = buildDataWithUsdPrices({ '2027-01-10': '60' });

  expect(buildTransaction(data, { ...usdPurchase, fxRate: '50', fxCurrency: 'EGP', wallet: usdWallet }).fxRate).toBe(
    '50',
  );
});

test('converts the counterpart amount with the inverse of a stored rate', () => {
  const data = buildDataWithUsdPrices({ '2027-01-10': '50' });
  const input = { ...buildTestTransaction(), wallet: egpWallet, counterpartWallet: usdWallet };

  expect(buildTransaction(data, input).counterpartAmountMinor).toBe(200);
});
