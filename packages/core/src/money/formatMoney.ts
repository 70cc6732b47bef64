import { getCurrencyExponent } from './currency';
import { assertMinorUnits } from './money';

export interface MoneyFormat {
  /** `auto` leaves out a fraction that is zero. Default: `always`. */
  fraction?: 'always' | 'auto';
  /** Default: true. */
  isGrouped?: boolean;
}

/** Formats an amount with ASCII digits and no currency label: "-1,250.50". */
export function formatMoney(amountMinor: number, currency: string, format: MoneyFormat = {}): string {
  assertMinorUnits(amountMinor);
  const exponent = getCurrencyExponent(currency);
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  const whole = digits.slice(0, digits.length - exponent);
  const fraction = digits.slice(digits.length - exponent);
  const hasFraction = exponent > 0 && (format.fraction !== 'auto' || Number(fraction) > 0);
  const groupedWhole = format.isGrouped === false ? whole : whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amountMinor < 0 ? '-' : ''}${groupedWhole}${hasFraction ? `.${fraction}` : ''}`;
}

/** Formats an amount as a plain decimal string, for files, scripts and text fields: "1250.50", "45". */
export function formatDecimal(amountMinor: number, currency: string): string {
  return formatMoney(amountMinor, currency, { fraction: 'auto', isGrouped: false });
}
