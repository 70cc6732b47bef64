import { parseAmount, type DecimalSeparator } from '@safi/core/language';
import { getCurrencyExponent, type Money } from '@safi/core/money';

import type { AmountMention } from '../analysis/findAmounts';

export interface ResolvedMoney {
  money: Money;
  /** False when the currency or the decimal separator is a guess. */
  isCertain: boolean;
}

interface SeparatorReading {
  decimalSeparator?: DecimalSeparator;
  isCertain: boolean;
}

/** "1,250" or "1.250": the separator may group thousands or start three decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const POINT_GROUPING_CURRENCIES = new Set('EUR DZD MAD TRY IQD LBP SYP IDR BRL DKK'.split(' '));

function inferSeparator(digits: string, currency: string): SeparatorReading {
  if (!AMBIGUOUS_NUMBER.test(digits)) return { isCertain: true };
  const hasThreeDecimals = getCurrencyExponent(currency) === 3 && currency !== 'IQD';
  if (digits.includes(',')) {
    // Tunisian banks write millimes after a comma.
    return currency === 'TND' ? { decimalSeparator: ',', isCertain: true } : { isCertain: !hasThreeDecimals };
  }
  return POINT_GROUPING_CURRENCIES.has(currency)
    ? { decimalSeparator: ',', isCertain: false }
    : { isCertain: hasThreeDecimals };
}

/**
 * Returns the unsigned value of `amount`, or undefined for a malformed number.
 * `localCurrencies`, most likely first, settle a missing or ambiguous currency.
 */
export function resolveMoney(
  amount: Pick<AmountMention, 'digits' | 'currencies'>,
  localCurrencies: readonly string[],
): ResolvedMoney | undefined {
  const { digits, currencies } = amount;
  const localCurrency = localCurrencies.find((code) => currencies.length === 0 || currencies.includes(code));
  const currency = localCurrency ?? currencies[0];
  if (!currency) return undefined;
  const separator = inferSeparator(digits, currency);
  const result = parseAmount(digits, currency, separator.decimalSeparator);
  if (!result.isValid) return undefined;
  const isCurrencyCertain = localCurrency !== undefined || currencies.length === 1 || currency === 'USD';
  return { money: { amountMinor: result.amountMinor, currency }, isCertain: isCurrencyCertain && separator.isCertain };
}
