import Big from 'big.js';

import { getCurrencyExponent } from './currency';
import { assertMinorUnits, type Money } from './money';

const RATE_SIGNIFICANT_DIGITS = 12;

/** Returns `amountMinor × numerator ÷ denominator`, rounded half away from zero, with no floating-point error. */
export function scaleAmount(amountMinor: number, numerator: number | string, denominator: number | string = 1): number {
  assertMinorUnits(amountMinor);
  // Adding 0 turns -0 into 0.
  return new Big(amountMinor).times(numerator).div(denominator).round(0, Big.roundHalfUp).toNumber() + 0;
}

/** Returns minor units of `targetCurrency`. `rate` is the price of one unit of `money.currency`. */
export function convertAmount(money: Money, targetCurrency: string, rate: string): number {
  const exponentDifference = getCurrencyExponent(targetCurrency) - getCurrencyExponent(money.currency);
  return scaleAmount(money.amountMinor, `${rate}e${exponentDifference}`);
}

/** Returns the price of one unit of `source.currency` that two equivalent amounts imply. */
export function calculateRate(source: Money, target: Money): string {
  const exponentDifference = getCurrencyExponent(source.currency) - getCurrencyExponent(target.currency);
  return new Big(`${target.amountMinor}e${exponentDifference}`)
    .div(source.amountMinor)
    .prec(RATE_SIGNIFICANT_DIGITS)
    .toFixed();
}

export function invertRate(rate: string): string {
  return new Big(1).div(rate).prec(RATE_SIGNIFICANT_DIGITS).toFixed();
}

/** Returns the rate from A to C, given the rates from A to B and from B to C. */
export function multiplyRates(firstRate: string, secondRate: string): string {
  return new Big(firstRate).times(secondRate).prec(RATE_SIGNIFICANT_DIGITS).toFixed();
}
