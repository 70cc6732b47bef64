import { formatDecimal, formatMoney } from './formatMoney';

test.each([
  [125_050, 'EGP', '1,250.50'],
  [-5, 'USD', '-0.05'],
  [3000, 'KWD', '3.000'],
  [1500, 'JPY', '1,500'],
])('formats %d %s as %s', (amountMinor, currency, expected) => {
  expect(formatMoney(amountMinor, currency)).toBe(expected);
});

test('formatDecimal leaves out grouping and a zero fraction', () => {
  expect(formatDecimal(125_000, 'EGP')).toBe('1250');
});

test('throws on a fractional amountMinor', () => {
  expect(() => formatMoney(0.5, 'EGP')).toThrow(RangeError);
});
