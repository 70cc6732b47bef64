import { data as currencyRecords } from 'currency-codes';

const EXPONENT_BY_CURRENCY = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES: readonly string[] = [...EXPONENT_BY_CURRENCY.keys()];

export function isCurrencyCode(code: string): boolean {
  return EXPONENT_BY_CURRENCY.has(code);
}

/** Returns the ISO 4217 count of decimals. `Intl` disagrees with the standard for IQD, LBP, SYP and YER. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CURRENCY.get(currency);
  if (exponent === undefined) throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  return exponent;
}
