import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { allocateIncome } from './shares';

test('the allocated amounts add up to the income', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(50), fc.nat(50), (incomeMinor, needs, wants) => {
      const amounts = allocateIncome(incomeMinor, { needs, wants, savings: 100 - needs - wants });

      expect(Math.abs(amounts.needs) + Math.abs(amounts.wants) + Math.abs(amounts.savings)).toBe(incomeMinor);
    }),
    getPropertyParameters(),
  );
});
