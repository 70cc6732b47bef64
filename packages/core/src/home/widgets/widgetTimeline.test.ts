import { buildTestBudget, buildTestData, buildTestTransaction, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { getHomeFigures } from '../homeFigures';
import { getWidgetTimeline, TIMELINE_DAY_COUNT } from './widgetTimeline';

const data = buildTestData({
  budgets: [buildTestBudget()],
  transactions: [buildTestTransaction({ localDate: '2027-01-22', amountMinor: 100_000 })],
});

function buildProData(proExpiresAt: number) {
  return buildTestData({ entitlements: [{ ...TEST_PRO_ENTITLEMENT, proExpiresAt }] });
}

test('starts with the figures of Home', () => {
  const { safeToSpend, dayProgress } = getHomeFigures(data, '2027-01-22');

  expect(getWidgetTimeline(data, '2027-01-22').entries[0]).toMatchObject({ safeToSpend, dayProgress });
});

test('resets the spending and recalculates safe-to-spend at midnight in the ledger time zone', () => {
  expect(getWidgetTimeline(data, '2027-01-22').entries[1]).toMatchObject({
    startsAt: Date.parse('2027-01-23T00:00:00+02:00'),
    dayProgress: { spentMinor: 0 },
    safeToSpend: { amountMinor: 22_222 },
  });
});

test('shifts the daily spending by one day at midnight', () => {
  expect(getWidgetTimeline(data, '2027-01-22').entries[1]?.dailySpentMinor).toEqual([0, 0, 0, 0, 0, 100_000, 0]);
});

test('starts the next period with unspent budgets', () => {
  expect(getWidgetTimeline(data, '2027-01-31').entries[1]).toMatchObject({
    safeToSpend: { amountMinor: 10_714 },
    budgets: [{ spentMinor: 0 }],
  });
});

test('starts a day whose midnight daylight saving skips at 01:00', () => {
  expect(getWidgetTimeline(data, '2027-04-29').entries[1]?.startsAt).toBe(Date.parse('2027-04-30T01:00:00+03:00'));
});

test('expires at the midnight after its last day', () => {
  expect(getWidgetTimeline(data, '2027-01-22').expiresAt).toBe(Date.parse('2027-01-29T00:00:00+02:00'));
});

test('adds an entry at the instant that Pro expires', () => {
  const proExpiresAt = Date.parse('2027-01-23T15:30:00+02:00');

  const { entries } = getWidgetTimeline(buildProData(proExpiresAt), '2027-01-22');

  expect(entries.find(({ isPro }) => !isPro)?.startsAt).toBe(proExpiresAt);
});

test('adds no entry when Pro expires exactly at midnight', () => {
  const { entries } = getWidgetTimeline(buildProData(Date.parse('2027-01-24T00:00:00+02:00')), '2027-01-22');

  expect(entries).toHaveLength(TIMELINE_DAY_COUNT);
});

test('lists the monthly target first and then the most used limit', () => {
  const budgets = [
    buildTestBudget({ categoryId: 'bills' }),
    buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 5_000 }),
    buildTestBudget(),
  ];

  const { entries } = getWidgetTimeline(
    buildTestData({ budgets, transactions: [buildTestTransaction()] }),
    '2027-01-15',
  );

  expect(entries[0]?.budgets.map(({ categoryId }) => categoryId)).toEqual([undefined, 'food', 'bills']);
});
