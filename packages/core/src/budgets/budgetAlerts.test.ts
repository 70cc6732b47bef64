import { buildTestBudget, buildTestData, buildTestTransaction } from '@safi/core/testing';

import { evaluateBudgetAlerts, type BudgetAlertLog } from './budgetAlerts';

const TODAY = '2027-01-15';

function buildData(amountMinor: number, monthStartDay = 1) {
  const budgets = [buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 1_000_00 })];
  return buildTestData({ budgets, transactions: [buildTestTransaction({ amountMinor })] }, { monthStartDay });
}

test.each([
  ['alerts once per state', [700_00, 800_00, 900_00, 1_050_00, 1_100_00], ['warning', 'over']],
  ['alerts only "over" when both thresholds are crossed at once', [100_00, 1_050_00], ['over']],
  ['does not warn after "over"', [1_050_00, 900_00], ['over']],
  ['warns after a typo that went over is undone', [7_000_00, 700_00, 800_00], ['over', 'warning']],
  ['alerts "over" again after falling below the limit', [1_050_00, 900_00, 1_050_00], ['over', 'over']],
])('%s', (_name, spentAmounts, expectedStates) => {
  let log: BudgetAlertLog = {};

  const states = spentAmounts.flatMap((spentMinor) => {
    const { alerts, nextLog } = evaluateBudgetAlerts(buildData(spentMinor), TODAY, log);
    log = nextLog;
    return alerts.map(({ state }) => state);
  });

  expect(states).toEqual(expectedStates);
});

test('alerts again in a new period', () => {
  const log = { food: { state: 'over', date: '2026-12-31' } } as const;

  expect(evaluateBudgetAlerts(buildData(800_00), TODAY, log).alerts).toMatchObject([{ state: 'warning' }]);
});

test('does not alert again after a change of monthStartDay', () => {
  const { nextLog } = evaluateBudgetAlerts(buildData(800_00), TODAY, {});

  expect(evaluateBudgetAlerts(buildData(800_00, 25), TODAY, nextLog).alerts).toEqual([]);
});

test('warns again at 80% of a raised limit', () => {
  const budgets = [buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 2_000_00 })];
  const buildRaisedData = (amountMinor: number) =>
    buildTestData({ budgets, transactions: [buildTestTransaction({ amountMinor })] });
  const { nextLog } = evaluateBudgetAlerts(buildRaisedData(1_050_00), TODAY, { food: { state: 'over', date: TODAY } });

  expect(evaluateBudgetAlerts(buildRaisedData(1_600_00), TODAY, nextLog).alerts).toMatchObject([{ state: 'warning' }]);
});
