import { DAY_MS } from '@safi/core/calendar';
import {
  buildTestData,
  buildTestRate,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
} from '@safi/core/testing';

import { getNetWorth, getNetWorthTrend } from './netWorth';

const entitlements = [TEST_PRO_ENTITLEMENT];
const bank = buildTestWallet({ openingBalanceMinor: 1_000_00 });
const dollars = buildTestWallet({ id: 'dollars', name: 'Dollars', currency: 'USD', openingBalanceMinor: 100_00 });
const gold = buildTestWallet({ id: 'ring', name: 'Ring', type: 'gold', units: '10', karat: 18 });

describe('getNetWorth', () => {
  test('subtracts what is owed on a card', () => {
    const data = buildTestData({
      wallets: [bank, buildTestWallet({ id: 'card', type: 'card', openingBalanceMinor: -250_00 })],
    });

    expect(getNetWorth(data, TEST_NOW)).toMatchObject({
      totalMinor: 750_00,
      parts: [
        { name: 'money', amountMinor: 1_000_00, share: 0.8 },
        { name: 'cards', amountMinor: -250_00, share: 0.2 },
      ],
    });
  });

  test('counts the balance of an archived wallet', () => {
    expect(getNetWorth(buildTestData({ wallets: [{ ...bank, archived: true }] }), TEST_NOW).totalMinor).toBe(1_000_00);
  });

  test.each([
    ['a foreign balance', dollars, [buildTestRate()], 5_000_00],
    [
      'a three-decimal currency',
      { ...dollars, currency: 'KWD', openingBalanceMinor: 1_505 },
      [buildTestRate({ asset: 'KWD', price: '160' })],
      240_80,
    ],
    [
      'a rate that was entered in reverse',
      dollars,
      [buildTestRate({ asset: 'EGP', currency: 'USD', price: '0.02' })],
      5_000_00,
    ],
    ['gold by its karat', gold, [buildTestRate({ asset: 'gold', price: '4000' })], 30_000_00],
    [
      'foreign shares',
      buildTestWallet({ id: 'acme', type: 'shares', currency: 'USD', units: '2.5' }),
      [buildTestRate({ asset: 'acme', currency: 'USD', price: '10.1' }), buildTestRate()],
      1_262_50,
    ],
  ])('values %s for Pro', (_, wallet, rates, expectedMinor) => {
    expect(getNetWorth(buildTestData({ entitlements, wallets: [wallet], rates }), TEST_NOW).totalMinor).toBe(
      expectedMinor,
    );
  });

  test('leaves a foreign wallet out on the free plan and previews the Pro total', () => {
    const data = buildTestData({ wallets: [bank, dollars], rates: [buildTestRate()] });

    expect(getNetWorth(data, TEST_NOW)).toMatchObject({
      totalMinor: 1_000_00,
      proTotalMinor: 6_000_00,
      lockedHoldings: [{ name: 'Dollars' }],
    });
  });

  test('does not list an empty foreign wallet as locked', () => {
    const data = buildTestData({ wallets: [{ ...dollars, openingBalanceMinor: 0 }] });

    expect(getNetWorth(data, TEST_NOW).lockedHoldings).toEqual([]);
  });

  test('stops counting a foreign wallet when Pro expires', () => {
    const data = buildTestData({ entitlements, wallets: [dollars], rates: [buildTestRate()] });

    expect(getNetWorth(data, TEST_PRO_ENTITLEMENT.proExpiresAt + DAY_MS).totalMinor).toBe(0);
  });

  test('reports a missing rate instead of using 1', () => {
    expect(getNetWorth(buildTestData({ entitlements, wallets: [bank, dollars] }), TEST_NOW)).toMatchObject({
      totalMinor: 1_000_00,
      unpricedHoldings: [{ missingRate: { asset: 'USD', currency: 'EGP' } }],
    });
  });

  test('needs no rate for an empty foreign wallet', () => {
    const data = buildTestData({ entitlements, wallets: [{ ...dollars, openingBalanceMinor: 0 }] });

    expect(getNetWorth(data, TEST_NOW).unpricedHoldings).toEqual([]);
  });

  test('treats a price that overflows the largest amount as missing', () => {
    const data = buildTestData({
      entitlements,
      wallets: [{ ...gold, units: '9999999999' }],
      rates: [buildTestRate({ asset: 'gold', price: '9999999999' })],
    });

    expect(getNetWorth(data, TEST_NOW)).toMatchObject({ totalMinor: 0, unpricedHoldings: [{ name: 'Ring' }] });
  });

  test('uses the rate of the requested date', () => {
    const rates = [buildTestRate({ date: '2026-11-01', price: '40' }), buildTestRate()];

    expect(
      getNetWorth(buildTestData({ entitlements, wallets: [dollars], rates }), TEST_NOW, '2026-12-31').totalMinor,
    ).toBe(4_000_00);
  });

  test.each([
    ['Africa/Cairo', '2026-04-23', '2026-04-23T22:00:00Z'],
    ['Africa/Cairo', '2026-10-29', '2026-10-29T22:00:00Z'],
    ['Pacific/Auckland', '2026-09-27', '2026-09-27T11:00:00Z'],
  ])('ends the day at local midnight across daylight saving in %s on %s', (timeZone, date, midnight) => {
    const transactions = [-1, 0].map((offsetMs) =>
      buildTestTransaction({ occurredAt: Date.parse(midnight) + offsetMs }),
    );

    expect(getNetWorth(buildTestData({ wallets: [bank], transactions }, { timeZone }), TEST_NOW, date).totalMinor).toBe(
      900_00,
    );
  });
});

describe('getNetWorthTrend', () => {
  test('has a point at the end of five months and one today', () => {
    const { points } = getNetWorthTrend(buildTestData(), Date.parse('2028-03-31T10:00:00Z'));

    expect(points.map(({ date }) => date)).toEqual([
      '2027-10-31',
      '2027-11-30',
      '2027-12-31',
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
    ]);
  });

  test('measures the change from the end of last month', () => {
    const transactions = [
      buildTestTransaction({ localDate: '2026-12-31' }),
      buildTestTransaction({ localDate: '2027-01-01', amountMinor: 30_00 }),
    ];

    expect(getNetWorthTrend(buildTestData({ wallets: [bank], transactions }), TEST_NOW).changeMinor).toBe(-30_00);
  });

  test('measures the change from the start of the pay month', () => {
    const transactions = [
      buildTestTransaction({ localDate: '2026-12-24', amountMinor: 70_00 }),
      buildTestTransaction({ localDate: '2026-12-25', amountMinor: 30_00 }),
    ];
    const data = buildTestData({ wallets: [bank], transactions }, { monthStartDay: 25 });

    expect(getNetWorthTrend(data, TEST_NOW).changeMinor).toBe(-30_00);
  });

  test('does not show a newly added wallet as growth', () => {
    expect(
      getNetWorthTrend(buildTestData({ wallets: [{ ...bank, openingBalanceAt: TEST_NOW }] }), TEST_NOW).changeMinor,
    ).toBe(0);
  });
});
