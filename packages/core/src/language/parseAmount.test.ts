import { parseAmount } from './parseAmount';

test.each([
  ['45', 'EGP', 4500],
  ['1,250', 'EGP', 125_000],
  ['1,250.5', 'EGP', 125_050],
  ['1.208,35', 'DZD', 120_835],
  ['1.250.000', 'EGP', 125_000_000],
  ['1,25,000.00', 'INR', 12_500_000],
  ['12,5', 'EUR', 1250],
  ['4 500.00', 'DZD', 450_000],
  ['.87', 'USD', 87],
  ['٦٢٫٤٧', 'SAR', 6247],
  ['3.000', 'KWD', 3000],
  ['0,750', 'TND', 750],
  ['1.500', 'JPY', 1500],
  ['-1.850', 'BHD', -1850],
  ['\u200e45.', 'EGP', 4500],
  ['-0', 'EGP', 0],
])('reads %s %s as %d minor units', (text, currency, amountMinor) => {
  expect(parseAmount(text, currency)).toEqual({ isValid: true, amountMinor });
});

test('follows an explicit decimal separator', () => {
  expect(parseAmount('1,250', 'TND', ',')).toEqual({ isValid: true, amountMinor: 1250 });
});

test.each([
  [' ', 'empty'],
  ['abc', 'malformed'],
  ['.', 'malformed'],
  ['1.2.3', 'malformed'],
  ['1e5', 'malformed'],
  ['1.234', 'tooPrecise'],
  ['9'.repeat(13), 'tooLarge'],
])('refuses "%s" as %s', (text, reason) => {
  expect(parseAmount(text, 'EGP')).toEqual({ isValid: false, reason });
});
