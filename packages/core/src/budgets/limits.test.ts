import { getPeriod } from '@safi/core/calendar';
import { planRate, type MemoryAccount } from '@safi/core/ledger';
import type { Ledger } from '@safi/core/records';
import { buildTestBudget, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { findLimit, findUnconvertedLimitCurrency, planBudget } from './limits';

function setTarget(account: MemoryAccount, limitMinor: number, today: string) {
  account.commitChanges(planBudget(account.getData(), { limitMinor }, today), TEST_NOW);
}

function updateLedger(account: MemoryAccount, changes: Partial<Ledger>) {
  account.commitChanges([{ collection: 'ledgers', record: { ...account.getData().ledger, ...changes } }], TEST_NOW);
}

function findTarget(account: MemoryAccount, date: string) {
  const data = account.getData();
  return findLimit(data, getPeriod(date, data.ledger.monthStartDay));
}

let account: MemoryAccount;
beforeEach(() => {
  account = createTestAccount({ budgets: [buildTestBudget({ monthlyLimitMinor: 3_000_00, startDate: '2027-01-10' })] });
});

test('a limit holds in later periods', () => {
  expect(findTarget(account, '2027-06-01')).toBe(3_000_00);
});

test('a period before the first limit has none', () => {
  expect(findTarget(account, '2026-12-31')).toBeUndefined();
});

test('an earlier period keeps the limit that it had', () => {
  setTarget(account, 4_000_00, '2027-02-01');

  expect(findTarget(account, '2027-01-31')).toBe(3_000_00);
  expect(findTarget(account, '2027-02-01')).toBe(4_000_00);
});

test('a limit of 0 removes it from the current period onward', () => {
  setTarget(account, 0, '2027-02-10');

  expect(findTarget(account, '2027-01-31')).toBe(3_000_00);
  expect(findTarget(account, '2027-02-01')).toBeUndefined();
});

test.each([5, 12, 25])('the limit survives a change of monthStartDay to %i', (monthStartDay) => {
  updateLedger(account, { monthStartDay });

  expect(findTarget(account, '2027-01-15')).toBe(3_000_00);
});

test('an edit takes effect after the period start moved before the previous edit', () => {
  updateLedger(account, { monthStartDay: 25 });
  setTarget(account, 4_000_00, '2027-01-15');

  expect(findTarget(account, '2027-01-15')).toBe(4_000_00);
});

test('an edit replaces a limit with a later date in the same period', () => {
  setTarget(account, 4_000_00, '2027-01-09');

  expect(findTarget(account, '2027-01-09')).toBe(4_000_00);
});

test('an unchanged limit plans no change', () => {
  expect(planBudget(account.getData(), { limitMinor: 3_000_00 }, '2027-02-01')).toEqual([]);
});

test('a limit in a former currency is reported and not applied while its rate is missing', () => {
  updateLedger(account, { currency: 'USD' });

  expect(findTarget(account, '2027-01-15')).toBeUndefined();
  expect(findUnconvertedLimitCurrency(account.getData(), getPeriod('2027-01-15', 1))).toBe('EGP');
});

test('a limit in a former currency is converted', () => {
  updateLedger(account, { currency: 'USD' });
  const rate = { asset: 'USD', currency: 'EGP', price: '50', date: '2027-01-15', source: 'user' } as const;
  account.commitChanges([planRate(account.getData().ledger.id, rate)], TEST_NOW);

  expect(findTarget(account, '2027-01-15')).toBe(60_00);
});
