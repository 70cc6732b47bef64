import { addDays, type PaySchedule } from '@safi/core/calendar';
import { payScheduleSchema, type AccountData } from '@safi/core/records';
import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { changeSchedule } from './changeSchedule';
import { getPayMonth, getPayPeriod } from './payPeriods';

const TODAY = '2027-01-15';
const WEEKLY: PaySchedule = { kind: 'weekly', weekCount: 1, anchorDate: '2027-01-14' };

function applySchedule(data: AccountData, schedule: PaySchedule, today = TODAY): AccountData {
  return { ...data, ledger: changeSchedule(data, schedule, today) };
}

describe('a change of schedule', () => {
  const data = buildTestData(
    { transactions: [buildTestTransaction({ localDate: '2026-11-30' })] },
    { monthStartDay: 25 },
  );

  test('is not needed for monthStartDay to apply', () => {
    expect(getPayPeriod(data, TODAY)).toEqual({ startDate: '2026-12-25', endDate: '2027-01-24' });
  });

  test('keeps the dates of past periods', () => {
    expect(getPayPeriod(applySchedule(data, WEEKLY), '2026-12-01')).toEqual({
      startDate: '2026-11-25',
      endDate: '2026-12-24',
    });
  });

  test('ends the current period before the new payday', () => {
    expect(getPayPeriod(applySchedule(data, { kind: 'monthly', day: 20 }), TODAY)).toEqual({
      startDate: '2026-12-25',
      endDate: '2027-01-19',
    });
  });

  test('leaves no gap between periods', () => {
    const changed = applySchedule(data, WEEKLY);
    const offsets = [-5, -4, -3, -2, -1, 0];

    expect(offsets.map((offset) => addDays(getPayPeriod(changed, TODAY, offset).endDate, 1))).toEqual(
      offsets.map((offset) => getPayPeriod(changed, TODAY, offset + 1).startDate),
    );
  });

  test('is reversed by choosing the old schedule on the same day', () => {
    expect(applySchedule(applySchedule(data, WEEKLY), { kind: 'monthly', day: 25 }).ledger.paySchedules).toEqual([]);
  });

  test('applies to all time while no earlier period has a transaction', () => {
    expect(getPayPeriod(applySchedule(buildTestData(), { kind: 'monthly', day: 25 }), TODAY).startDate).toBe(
      '2026-12-25',
    );
  });

  test('to weekly pay makes a month a calendar month', () => {
    expect(getPayMonth(applySchedule(data, WEEKLY), TODAY)).toEqual({ startDate: '2027-01-01', endDate: '2027-01-31' });
  });
});

describe('a period that follows a salary due on the 25th', () => {
  const buildSalary = (localDate: string, amountMinor = 20_000_00) =>
    buildTestTransaction({ type: 'income', direction: 'credit', categoryId: 'salary', localDate, amountMinor });

  function buildData(...transactions: ReturnType<typeof buildSalary>[]): AccountData {
    const data = buildTestData({ transactions });
    return applySchedule(data, { kind: 'monthly', day: 25, followsSalary: true }, '2026-01-01');
  }

  test('runs from one credit to the next', () => {
    const data = buildData(buildSalary('2026-12-18'), buildSalary('2027-01-27'));

    expect(getPayPeriod(data, TODAY)).toEqual({ startDate: '2026-12-18', endDate: '2027-01-26' });
  });

  test('continues while the salary is late', () => {
    expect(getPayPeriod(buildData(buildSalary('2026-12-25')), '2027-01-27')).toEqual({
      startDate: '2026-12-25',
      endDate: '2027-01-27',
    });
  });

  test('stops waiting after seven days', () => {
    expect(getPayPeriod(buildData(buildSalary('2026-12-25')), '2027-02-01').startDate).toBe('2027-01-25');
  });

  test('does not wait when salaries are not recorded', () => {
    expect(getPayPeriod(buildData(), '2027-01-25').startDate).toBe('2027-01-25');
  });

  test('does not start with a small advance', () => {
    const data = buildData(buildSalary('2026-12-25'), buildSalary('2027-01-18', 1_000_00));

    expect(getPayPeriod(data, '2027-01-19').startDate).toBe('2026-12-25');
  });

  test('is not moved by a later bonus', () => {
    const data = buildData(buildSalary('2026-12-25'), buildSalary('2027-01-24'), buildSalary('2027-01-28', 60_000_00));

    expect(getPayPeriod(data, '2027-01-29').startDate).toBe('2027-01-24');
  });
});

test.each([
  { kind: 'weekly', weekCount: 2 },
  { kind: 'twiceMonthly', day: 20, secondDay: 5 },
])('refuses the schedule %j', (schedule) => {
  expect(payScheduleSchema.safeParse(schedule).success).toBe(false);
});
