import { createTestAccount, TEST_NOW, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { getPlanStatus } from './planStatus';
import { listProBenefits } from './proFeatures';
import { calculateYearlySaving } from './yearlySaving';

test('lists the benefit of the tapped feature first', () => {
  expect(listProBenefits('trips')).toEqual(['records', 'capture', 'assets', 'insights', 'sharing']);
});

test.each([
  [99, 799, 0.32],
  [10, 120, 0],
  [10, 150, 0],
  [0, 0, 0],
])('%d a month against %d a year saves %d', (monthlyPrice, yearlyPrice, expectedRatio) => {
  expect(calculateYearlySaving(monthlyPrice * 1e6, yearlyPrice * 1e6)).toBe(expectedRatio);
});

test('an account without an entitlement is free', () => {
  expect(getPlanStatus({ entitlement: undefined }, TEST_NOW)).toEqual({ kind: 'free' });
});

test('Pro lapses at proExpiresAt without a server write', () => {
  const data = createTestAccount({ entitlements: [TEST_PRO_ENTITLEMENT] }).getData();
  const endsAt = TEST_PRO_ENTITLEMENT.proExpiresAt;

  expect(getPlanStatus(data, endsAt - 1).kind).toBe('active');
  expect(getPlanStatus(data, endsAt).kind).toBe('lapsed');
});
