import type { PaySchedule } from '@safi/core/calendar';
import { changeSchedule } from '@safi/core/ledger';
import { previewChanges } from '@safi/core/records';
import { buildTestBudget, buildTestData, buildTestTransaction, TEST_NOW } from '@safi/core/testing';

import { getBudgetOverview } from './budgetOverview';
import { planBudget } from './limits';

const TODAY = '2027-01-15';
const WEEKLY: PaySchedule = { kind: 'weekly', weekCount: 1, anchorDate: TODAY };

/** The target is 3,100 a calendar month until the change. */
function buildData(schedule: PaySchedule) {
  const data = buildTestData({
    budgets: [buildTestBudget({ monthlyLimitMinor: 3_100_00, startDate: '2026-12-01' })],
    transactions: [buildTestTransaction({ localDate: '2026-12-10' })],
  });
  return { ...data, ledger: changeSchedule(data, schedule, TODAY) };
}

test('a monthly target becomes the weekly one with its yearly total', () => {
  expect(getBudgetOverview(buildData(WEEKLY), TODAY).target?.limitMinor).toBe(715_00);
});

test('a past month keeps its target', () => {
  expect(getBudgetOverview(buildData(WEEKLY), '2026-12-31').target?.limitMinor).toBe(3_100_00);
});

test('a target that is set after the change is per week', () => {
  const data = buildData(WEEKLY);

  const changed = previewChanges(data, planBudget(data, { limitMinor: 700_00 }, TODAY), TEST_NOW);

  expect(getBudgetOverview(changed, TODAY).current?.safeToSpend.amountMinor).toBe(100_00);
});

test('a period that the change shortens gets its share of the target', () => {
  const data = buildData({ kind: 'monthly', day: 21 });

  expect(getBudgetOverview(data, TODAY).current?.safeToSpend.targetMinor).toBe(2_000_00);
});
