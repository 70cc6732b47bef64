import { findCandidateAmounts } from './findCandidateAmounts';

test('lists stated and bare numbers in the order of the text', () => {
  expect(findCandidateAmounts('ZK 12 / USD 7.50', 'EGP')).toEqual([
    { amountMinor: 1200, currency: 'EGP', start: 3, end: 5 },
    { amountMinor: 750, currency: 'USD', start: 8, end: 16 },
  ]);
});

test('omits dates, times, masks and zero', () => {
  expect(findCandidateAmounts('03/12/26 09:15 **4410 0.00', 'EGP')).toEqual([]);
});
