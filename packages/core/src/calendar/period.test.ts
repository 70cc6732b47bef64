import { getPeriod, shiftPeriod } from './period';

test.each([
  ['2027-01-24', 25, '2026-12-25', '2027-01-24'],
  ['2027-01-25', 25, '2027-01-25', '2027-02-24'],
  ['2027-02-15', 1, '2027-02-01', '2027-02-28'],
  ['2027-03-01', 28, '2027-02-28', '2027-03-27'],
])('%s with month start %d is in the period %s to %s', (date, monthStartDay, startDate, endDate) => {
  expect(getPeriod(date, monthStartDay)).toEqual({ startDate, endDate });
});

test('shiftPeriod returns the previous period', () => {
  expect(shiftPeriod(getPeriod('2027-03-10', 1), -1)).toEqual({ startDate: '2027-02-01', endDate: '2027-02-28' });
});
