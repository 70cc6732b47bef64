import { roundEstimate } from './roundEstimate';

test.each([
  [31_874_50, 'EGP', 31_900_00],
  [-618_40, 'EGP', -618_00],
  [40, 'EGP', 1_00],
  [12_345, 'KWD', 12_000],
  [0, 'EGP', 0],
])('rounds %i minor units of %s to %i', (amountMinor, currency, expected) => {
  expect(roundEstimate(amountMinor, currency)).toBe(expected);
});
