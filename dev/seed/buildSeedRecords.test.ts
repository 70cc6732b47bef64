import { addDays, countDaysBetween, getLocalDate, getPeriod } from '@safi/core/calendar';
import { getQuotaUsage, listWaitingCaptures } from '@safi/core/capture';
import { getRangeTotals, getTransactionsInRange, getWalletBalance } from '@safi/core/ledger';
import { getBalanceStatus } from '@safi/core/wallets';

import { buildSeedAccount, buildSeedRecords } from './buildSeedRecords';
import { WALLET_IDS } from './data/wallets';
import { getSeedWallet } from './seedWallet';

const NOW = Date.parse('2027-01-08T09:41:00+02:00');

test('leaves the new account empty', () => {
  expect(buildSeedRecords('new', NOW)).toEqual([]);
});

test('is deterministic', () => {
  expect(buildSeedRecords('pro', NOW)).toEqual(buildSeedRecords('pro', NOW));
});

test('gives only the Pro account an entitlement', () => {
  expect(buildSeedAccount('pro', NOW).getData().entitlement?.plan).toBe('pro');
  expect(buildSeedAccount('free', NOW).getData().entitlement).toBeUndefined();
});

test('writes typed names in Arabic', () => {
  const { wallets } = buildSeedAccount('free', NOW, 'ar').getData();

  expect(wallets.map(({ name }) => name)).toContain('فودافون كاش');
});

describe.each([
  ['in mid-period', '2027-01-08T09:41:00+02:00'],
  ['early on payday', '2027-03-25T00:05:00+02:00'],
  ['late on the last day of the period', '2027-07-24T23:55:00+03:00'],
  ['early on the first of the month', '2028-03-01T00:30:00+02:00'],
])('%s', (_description, timestamp) => {
  const now = Date.parse(timestamp);
  const data = buildSeedAccount('free', now).getData();
  const today = getLocalDate(now, data.ledger.timeZone);
  const period = getPeriod(today, data.ledger.monthStartDay);
  const totals = getRangeTotals(data, period, 'budget');

  function getLimit(categoryId?: string) {
    return data.budgets.findLast((budget) => budget.categoryId === categoryId)?.monthlyLimitMinor ?? NaN;
  }

  test('has no transaction in the future', () => {
    expect(data.transactions[0]?.records[0]?.occurredAt).toBeLessThanOrEqual(now);
  });

  test('overdraws no wallet but the credit card', () => {
    expect(data.wallets.filter((wallet) => wallet.type !== 'card' && getWalletBalance(data, wallet)! < 0)).toEqual([]);
  });

  test('leaves three texts pending', () => {
    expect(listWaitingCaptures(data).map(({ state }) => state)).toEqual(['pending', 'pending', 'pending']);
  });

  test('uses 18 units of quota', () => {
    expect(getQuotaUsage(data, now).usedCount).toBe(18);
  });

  test.each([WALLET_IDS.bank, WALLET_IDS.mobile])('states the balance of %s in its texts', (walletId) => {
    expect(getBalanceStatus(data, getSeedWallet(data, walletId), now).matchesBank).toBe(true);
  });

  test("posts yesterday's texts as a double charge, a linked refund and one top-up", () => {
    const yesterday = addDays(today, -1);
    const transactions = getTransactionsInRange(data, { startDate: yesterday, endDate: yesterday });

    expect(transactions.filter(({ captureId }) => captureId)).toMatchObject([
      { merchant: 'Talabat' },
      { merchant: 'Talabat' },
      { merchant: 'Amazon', refundOfId: expect.any(String) },
      { amountMinor: 1_000_00, counterpartWalletId: expect.any(String) },
    ]);
  });

  test.each([
    ['groceries', 0, 0.8],
    ['transport', 0.8, 1],
    ['food', 1.001, 1.25],
  ])('uses the %s limit at a ratio from %d to %d', (categoryId, minRatio, maxRatio) => {
    const ratio = (totals.spentByCategory.get(categoryId) ?? 0) / getLimit(categoryId);

    expect(ratio).toBeGreaterThanOrEqual(minRatio);
    expect(ratio).toBeLessThan(maxRatio);
  });

  test('leaves over EGP 400 a day of the target', () => {
    const remainingDayCount = countDaysBetween(today, period.endDate) + 1;

    expect((getLimit() - totals.spentMinor) / remainingDayCount).toBeGreaterThan(400_00);
  });
});
