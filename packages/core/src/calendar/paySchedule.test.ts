import { inferPaySchedule } from './inferPaySchedule';
import { getScheduledPeriod, type PaySchedule } from './paySchedule';

const CAIRO_WEEKEND = [5, 6];
const LONDON_WEEKEND = [6, 0];

test.each<[PaySchedule, string, string, string]>([
  [{ kind: 'monthly', day: 25 }, '2027-01-24', '2026-12-25', '2027-01-24'],
  [{ kind: 'monthly', day: 1 }, '1998-12-31', '1998-12-01', '1998-12-31'],
  [{ kind: 'monthly', day: 31 }, '2027-02-27', '2027-01-31', '2027-02-27'],
  [{ kind: 'monthly', day: 31 }, '2028-02-29', '2028-02-29', '2028-03-30'],
  [{ kind: 'lastWorkingDay', weekendDays: CAIRO_WEEKEND }, '2027-05-01', '2027-04-29', '2027-05-30'],
  [{ kind: 'lastWorkingDay', weekendDays: LONDON_WEEKEND }, '2027-02-01', '2027-01-29', '2027-02-25'],
  [{ kind: 'twiceMonthly', day: 15, secondDay: 31 }, '2027-02-20', '2027-02-15', '2027-02-27'],
  [{ kind: 'twiceMonthly', day: 1, secondDay: 15 }, '2027-01-15', '2027-01-15', '2027-01-31'],
  [{ kind: 'weekly', weekCount: 1, anchorDate: '2027-01-08' }, '2027-01-07', '2027-01-01', '2027-01-07'],
  [{ kind: 'weekly', weekCount: 2, anchorDate: '2027-01-08' }, '2027-01-22', '2027-01-22', '2027-02-04'],
  [{ kind: 'weekly', weekCount: 4, anchorDate: '2027-01-08' }, '2026-12-31', '2026-12-11', '2027-01-07'],
])('%j puts %s in the period %s to %s', (schedule, date, startDate, endDate) => {
  expect(getScheduledPeriod(schedule, date)).toEqual({ startDate, endDate });
});

test.each<[string, PaySchedule]>([
  ['2027-01-25 2027-02-25 2027-03-25', { kind: 'monthly', day: 25 }],
  ['2026-09-25 2026-10-23 2026-11-25 2026-12-18', { kind: 'monthly', day: 25, followsSalary: true }],
  ['2026-10-30 2026-11-30 2026-12-31 2027-01-29', { kind: 'lastWorkingDay', weekendDays: LONDON_WEEKEND }],
  ['2026-10-31 2026-11-30 2026-12-31 2027-01-31', { kind: 'monthly', day: 31 }],
  ['2026-12-25 2027-01-01 2027-01-08', { kind: 'weekly', weekCount: 1, anchorDate: '2027-01-08' }],
  ['2026-11-27 2026-12-11 2026-12-25 2027-01-08', { kind: 'weekly', weekCount: 2, anchorDate: '2027-01-08' }],
  ['2026-11-13 2026-12-11 2027-01-08', { kind: 'weekly', weekCount: 4, anchorDate: '2027-01-08' }],
  ['2026-11-30 2026-12-15 2026-12-31 2027-01-15', { kind: 'twiceMonthly', day: 15, secondDay: 31 }],
])('salaries on %s show %j', (dates, expectedSchedule) => {
  expect(inferPaySchedule(dates.split(' '), LONDON_WEEKEND)).toEqual(expectedSchedule);
});

test.each(['2027-01-25', '2026-08-03 2026-09-21 2026-10-09 2026-12-29'])('salaries on %s show no schedule', (dates) => {
  expect(inferPaySchedule(dates.split(' '), LONDON_WEEKEND)).toBeUndefined();
});
