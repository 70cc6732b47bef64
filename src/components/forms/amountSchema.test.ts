import { createAmountSchema, createOptionalAmountSchema } from './amountSchema';

test.each([
  ['1,250.5', 'EGP', 125_050],
  ['٤٥٫٥', 'EGP', 4_550],
  ['1.250', 'KWD', 1_250],
])('reads "%s" in %s as %i minor units', (text, currency, expected) => {
  expect(createAmountSchema(currency).parse(text)).toBe(expected);
});

test.each([
  ['', 'empty'],
  ['12a', 'malformed'],
  ['1.234', 'tooPrecise'],
  ['9'.repeat(20), 'tooLarge'],
  ['0', 'zero'],
  ['-5', 'negative'],
])('rejects "%s" as %s', (text, reason) => {
  const { error } = createAmountSchema('EGP').safeParse(text);

  expect(error?.issues).toMatchObject([{ message: `common.errors.amount.${reason}` }]);
});

test('accepts a negative amount when canBeNegative is set', () => {
  expect(createAmountSchema('EGP', { canBeNegative: true }).parse('-5')).toBe(-500);
});

test('the optional schema reads blank text as undefined', () => {
  expect(createOptionalAmountSchema('EGP').parse(' ')).toBeUndefined();
});
