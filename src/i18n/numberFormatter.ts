import { formatMoney as formatDigits } from '@safi/core/money';
import type { Language } from '@safi/core/records';
import { getCurrencyLabel } from '@safi/core/reference';

import { isolateNumber } from './bidi';
import { formatCount } from './formatCount';

export const HIDDEN_AMOUNT = '••••';
export const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

export interface AmountFormat {
  /** `auto` leaves out a fraction that is zero. */
  fraction?: 'always' | 'auto';
  /** `always` adds "+" to a positive amount; `never` drops the minus sign. Default: `negative`. */
  sign?: 'negative' | 'always' | 'never';
}

export interface NumberFormatter {
  /** "EGP 1,094.50", "EGP 140". The space is U+00A0. */
  formatMoney: (amountMinor: number, currency: string, format?: AmountFormat) => string;
  /** `formatMoney` without the currency label. */
  formatAmount: (amountMinor: number, currency: string, format?: AmountFormat) => string;
  /** "50,000". A message formats its own `count`. */
  formatCount: (count: number) => string;
  /** "98%" for a `ratio` of 0.98. */
  formatPercent: (ratio: number, maxDecimalCount?: number) => string;
}

export function formatSignedDigits(amountMinor: number, currency: string, format: AmountFormat = {}): string {
  const { fraction = 'auto', sign = 'negative' } = format;
  const digits = formatDigits(Math.abs(amountMinor), currency, { fraction });
  if (amountMinor < 0 && sign !== 'never') return MINUS_SIGN + digits;
  return amountMinor > 0 && sign === 'always' ? `+${digits}` : digits;
}

export function createNumberFormatter(language: Language, areAmountsHidden: boolean): NumberFormatter {
  const formatAmount: NumberFormatter['formatAmount'] = (amountMinor, currency, format) =>
    isolateNumber(areAmountsHidden ? HIDDEN_AMOUNT : formatSignedDigits(amountMinor, currency, format), language);

  return {
    formatAmount,
    formatCount,
    formatMoney: (amountMinor, currency, format) => {
      const amount = formatAmount(amountMinor, currency, format);
      const label = getCurrencyLabel(currency, language);
      return (language === 'ar' ? [amount, label] : [label, amount]).join(NO_BREAK_SPACE);
    },
    formatPercent: (ratio, maxDecimalCount = 0) => {
      const percentage = Number((ratio * 100).toFixed(maxDecimalCount));
      return isolateNumber(`${percentage}%`.replace('-', MINUS_SIGN), language);
    },
  };
}
