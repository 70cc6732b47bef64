import { splitIntoPayments } from './splitIntoPayments';

test.each([
  [1_000_00, 12, 83_33, 83_37],
  [1_000_00, 6, 166_67, 166_65],
  [1_000_000, 12, 83_333, 83_337],
  [54, 36, 1, 19],
])('splits %i into %i payments of %i and a last of %i', (totalMinor, paymentCount, regularMinor, lastMinor) => {
  expect(splitIntoPayments(totalMinor, paymentCount)).toEqual([
    ...Array<number>(paymentCount - 1).fill(regularMinor),
    lastMinor,
  ]);
});
