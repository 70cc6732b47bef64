import { resolveMoney } from './resolveMoney';

test.each([
  ['3.000', 'KWD', 3000, true],
  ['3,000', 'KWD', 3_000_000, false],
  ['3,000', 'TND', 3000, true],
  ['3,000', 'IQD', 3_000_000, true],
  ['3,000', 'EGP', 300_000, true],
  ['3.000', 'EUR', 300_000, false],
])('reads %s %s', (digits, currency, amountMinor, isCertain) => {
  expect(resolveMoney({ digits, currencies: [currency] }, [])).toEqual({ money: { amountMinor, currency }, isCertain });
});

test('settles an ambiguous currency with the local one', () => {
  expect(resolveMoney({ digits: '5', currencies: ['SAR', 'QAR'] }, ['QAR'])).toMatchObject({
    money: { currency: 'QAR' },
    isCertain: true,
  });
});

test('is uncertain when no local currency fits', () => {
  expect(resolveMoney({ digits: '5', currencies: ['SAR', 'QAR'] }, ['EGP'])).toMatchObject({ isCertain: false });
});

test('refuses a malformed number', () => {
  expect(resolveMoney({ digits: '1.2.3', currencies: ['EGP'] }, [])).toBeUndefined();
});
