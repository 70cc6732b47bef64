import { formatPickerValue, parsePickerValues } from './pickerValue';

test.each([
  ['date', '2027-01-01'],
  ['date', '2028-02-29'],
  ['time', '00:30'],
  ['time', '23:59'],
] as const)('round-trips the %s %s', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValues({ mode, value }).value)).toBe(value);
});

test('represents a date by its local noon', () => {
  expect(parsePickerValues({ mode: 'date', value: '2027-04-30' }).value).toEqual(new Date(2027, 3, 30, 12));
});

test('includes the whole of the minimum and maximum dates', () => {
  const date = '2027-01-15';

  expect(parsePickerValues({ mode: 'date', value: date, minimumDate: date, maximumDate: date })).toMatchObject({
    minimumDate: new Date(2027, 0, 15),
    maximumDate: new Date(2027, 0, 15, 23, 59, 59, 999),
  });
});
