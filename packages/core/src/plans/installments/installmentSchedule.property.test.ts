import { CURRENCY_CODES, MAX_AMOUNT_MINOR } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import { MAX_PAYMENT_COUNT, MIN_PAYMENT_COUNT } from '@safi/core/records';
import { buildTestData, buildTestInstallmentPlan, getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { listInstallmentProgress } from './installmentProgress';

test('the payments are positive and sum to the total in every currency', () => {
  const termsArbitrary = fc.record({
    principalMinor: fc.oneof(
      fc.integer({ min: MAX_PAYMENT_COUNT, max: 100_000 }),
      fc.integer({ min: MAX_PAYMENT_COUNT, max: MAX_AMOUNT_MINOR }),
    ),
    feeMinor: fc.nat(10_000),
    paymentCount: fc.integer({ min: MIN_PAYMENT_COUNT, max: MAX_PAYMENT_COUNT }),
  });
  const property = fc.property(termsArbitrary, fc.constantFrom(...CURRENCY_CODES), (terms, currency) => {
    const data = buildTestData({ installmentPlans: [buildTestInstallmentPlan({ ...terms, currency })] });
    const { installments } = listInstallmentProgress(data)[0]!;

    expect(installments.filter(({ amountMinor }) => amountMinor > 0)).toHaveLength(terms.paymentCount);
    expect(sumBy(installments, ({ amountMinor }) => amountMinor)).toBe(terms.principalMinor + terms.feeMinor);
  });
  fc.assert(property, getPropertyParameters(500));
});
