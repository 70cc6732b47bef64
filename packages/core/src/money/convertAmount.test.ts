import { calculateRate, convertAmount, invertRate, scaleAmount } from './convertAmount';

test('scaleAmount rounds a half away from zero', () => {
  expect(scaleAmount(1005, '0.1')).toBe(101);
});

test('convertAmount adjusts for different exponents', () => {
  expect(convertAmount({ amountMinor: 1500, currency: 'KWD' }, 'USD', '3.25')).toBe(488);
});

test('calculateRate returns the price of one source unit', () => {
  expect(calculateRate({ amountMinor: 2000, currency: 'USD' }, { amountMinor: 6140, currency: 'KWD' })).toBe('0.307');
});

test('invertRate returns a small rate without an exponent', () => {
  expect(invertRate('100000000')).toBe('0.00000001');
});
