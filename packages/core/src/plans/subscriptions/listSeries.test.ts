import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { listSeries } from './listSeries';

function buildPayments(amountByDate: Record<string, number>) {
  const transactions = Object.entries(amountByDate).map(([localDate, amountMinor]) =>
    buildTestTransaction({ id: localDate, localDate, occurredAt: Date.parse(`${localDate}T10:00Z`), amountMinor }),
  );
  return buildTestData({ transactions })
    .transactions.flatMap(({ records }) => records)
    .sort((first, second) => second.occurredAt - first.occurredAt);
}

test('three equal amounts that drift through the month, among other payments, are no series', () => {
  const payments = buildPayments({ '2026-10-20': 400, '2026-11-15': 400, '2026-11-25': 90, '2026-12-11': 400 });

  expect(listSeries(payments)).toEqual([]);
});

test('five monthly purchases among similar ones are no series', () => {
  const monthly = { '2026-08-10': 410, '2026-09-10': 380, '2026-10-10': 450, '2026-11-10': 360, '2026-12-10': 430 };
  const payments = buildPayments({ ...monthly, '2026-09-20': 395, '2026-10-29': 440, '2026-11-19': 370 });

  expect(listSeries(payments)).toEqual([]);
});

test('a weekly tail of a longer irregular history is no series', () => {
  const irregularDays = ['08-01', '08-03', '08-21', '09-02', '09-04', '09-29', '10-02'];
  const weeklyDays = ['11-02', '11-09', '11-16', '11-23', '11-30', '12-07'];
  const entries = [...irregularDays, ...weeklyDays].map((day, index) => [`2026-${day}`, 2 ** index]);

  expect(listSeries(buildPayments(Object.fromEntries(entries)))).toEqual([]);
});
