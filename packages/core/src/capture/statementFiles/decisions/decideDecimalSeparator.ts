import type { DecimalSeparator } from '@safi/core/language';
import { getCurrencyExponent } from '@safi/core/money';

import { isAmbiguousAmount, type AmountCell } from '../cells/amountCell';
import { AmbiguityError } from '../errors';

/** Returns true where the currency leaves one sensible reading: "12.500" dinars, or "1,250" beside "80" pounds. */
function isPointImplied(amounts: readonly AmountCell[], currency: string): boolean {
  const ambiguousAmounts = amounts.filter(isAmbiguousAmount);
  if (getCurrencyExponent(currency) === 3) return ambiguousAmounts.every(({ digits }) => digits.includes('.'));
  const canBePaddedDecimals = amounts.every(({ digits }) => /,\d\d0$/.test(digits));
  return !canBePaddedDecimals && ambiguousAmounts.every(({ digits }) => digits.includes(','));
}

/** Decides how amounts such as "1.250" read, from the file's other amounts. Returns undefined when it has none. */
export function decideDecimalSeparator(
  amounts: readonly AmountCell[],
  currency: string,
  answer?: DecimalSeparator,
): DecimalSeparator | undefined {
  const example = amounts.find(isAmbiguousAmount)?.digits;
  if (!example) return undefined;
  const textAmounts = amounts.filter(({ isNumericCell }) => !isNumericCell);
  const hasPoint = textAmounts.some(({ decimalSeparator }) => decimalSeparator === '.');
  const hasComma = textAmounts.some(({ decimalSeparator }) => decimalSeparator === ',');
  if (hasPoint !== hasComma) return hasPoint ? '.' : ',';
  if (answer) return answer;
  if (!hasComma && isPointImplied(textAmounts, currency)) return '.';

  const options = (['.', ','] as const).map((decimalSeparator) => ({
    answer: { decimalSeparator },
    reading: String(Number(example.replace(/[.,]/, example.includes(decimalSeparator) ? '.' : ''))),
  }));
  throw new AmbiguityError({ setting: 'decimalSeparator', example, options });
}
