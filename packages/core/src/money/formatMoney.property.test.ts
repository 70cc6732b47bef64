import { parseAmount } from '@safi/core/language';
import { getPropertyParameters } from '@safi/core/testing';
import fc from 'fast-check';

import { CURRENCY_CODES } from './currency';
import { formatMoney } from './formatMoney';

test('parseAmount reads back every formatted amount in every currency', () => {
  const property = fc.property(fc.integer(), fc.constantFrom(...CURRENCY_CODES), (amountMinor, currency) => {
    expect(parseAmount(formatMoney(amountMinor, currency), currency)).toEqual({ isValid: true, amountMinor });
  });

  fc.assert(property, getPropertyParameters(1000));
});
