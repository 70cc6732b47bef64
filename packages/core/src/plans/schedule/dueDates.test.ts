import { getDueDate, listDueDates, listNextDueDates } from './dueDates';

test.each([
  ['monthly', 1, ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30']],
  ['monthly', 3, ['2026-11-30', '2027-02-28', '2027-05-30', '2027-08-30']],
  ['weekly', 2, ['2026-12-18', '2027-01-01', '2027-01-15', '2027-01-29']],
  ['yearly', 2, ['2028-02-29', '2030-02-28', '2032-02-29', '2034-02-28']],
] as const)('a %s schedule with interval %i keeps its anchor day', (frequency, interval, expectedDates) => {
  const [startDate] = expectedDates;

  expect(listNextDueDates({ frequency, interval, startDate }, startDate, 4)).toEqual(expectedDates);
});

test('anchorDay outranks the day of startDate', () => {
  expect(getDueDate({ frequency: 'monthly', interval: 1, startDate: '2027-02-28', anchorDay: 31 }, 1)).toBe(
    '2027-03-31',
  );
});

test('lists no date before startDate', () => {
  const schedule = { frequency: 'monthly', interval: 1, startDate: '2027-03-05' } as const;

  expect(listDueDates(schedule, { startDate: '2027-01-01', endDate: '2027-04-05' })).toEqual([
    '2027-03-05',
    '2027-04-05',
  ]);
});
