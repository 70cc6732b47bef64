import { calculateYearlyRate } from './yearlyRate';

test.each([
  [12_000_00, 0, 12, 0],
  [12_000_00, 1_200_00, 12, 0.1797],
  [10_000_00, 1_957_15, 36, 0.12],
])(
  'a principal of %i with a fee of %i over %i months costs %f a year',
  (principalMinor, feeMinor, paymentCount, expected) => {
    expect(calculateYearlyRate({ principalMinor, feeMinor, paymentCount })).toBeCloseTo(expected, 4);
  },
);
