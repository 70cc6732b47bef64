import { addDays, addMonths, countDaysBetween } from './localDate';

test('addDays crosses a year boundary', () => {
  expect(addDays('2026-12-31', 1)).toBe('2027-01-01');
});

test.each([
  ['2027-01-31', '2027-02-28'],
  ['2028-01-31', '2028-02-29'],
])('addMonths clamps %s to the end of February', (date, expected) => {
  expect(addMonths(date, 1)).toBe(expected);
});

test('addMonths returns to the anchor day after a short month', () => {
  expect(addMonths('2027-02-28', 1, 31)).toBe('2027-03-31');
});

test('countDaysBetween counts a leap day', () => {
  expect(countDaysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
