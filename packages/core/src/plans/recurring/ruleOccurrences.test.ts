import { buildTestRule, createRuleAccount, runCatchUp, SAVINGS_TRANSFER } from '@safi/core/testing';

import { listUnpaidBills } from '../bills/listUnpaidBills';
import { getMonthlyRuleTotals } from './ruleSummary';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

test('an unposted expense is a bill', () => {
  expect(listUnpaidBills(createRuleAccount().getData(), FEBRUARY)).toMatchObject([
    { sourceId: 'rent', dueDate: '2027-02-01', ledgerMinor: 450_000 },
  ]);
});

test('a posted expense is no bill', () => {
  const account = createRuleAccount();
  runCatchUp(account, '2027-02-01');

  expect(listUnpaidBills(account.getData(), FEBRUARY)).toEqual([]);
});

test.each([
  ['income', buildTestRule({}, { kind: 'income' })],
  ['an own transfer', buildTestRule({}, SAVINGS_TRANSFER)],
  ['a paused rule', buildTestRule({ status: 'paused' })],
  ['a skipped date', buildTestRule({ skippedDates: ['2027-02-01'] })],
])('%s is no bill', (_, rule) => {
  expect(listUnpaidBills(createRuleAccount(rule).getData(), FEBRUARY)).toEqual([]);
});

test('fortnightly pay counts 26 times a year', () => {
  const rule = buildTestRule({ frequency: 'weekly', interval: 2 }, { kind: 'income', amountMinor: 120_000 });

  expect(getMonthlyRuleTotals(createRuleAccount(rule).getData(), '2027-01-15').incomeMinor).toBe(260_000);
});
