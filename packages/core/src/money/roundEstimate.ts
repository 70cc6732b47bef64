import { getCurrencyExponent } from './currency';

/** Rounds to `digitCount` significant digits and to whole major units. Only 0 rounds to 0. */
export function roundEstimate(amountMinor: number, currency: string, digitCount = 3): number {
  if (amountMinor === 0) return 0;
  const magnitudeMinor = Math.abs(amountMinor);
  const stepMinor = 10 ** Math.max(getCurrencyExponent(currency), String(magnitudeMinor).length - digitCount);
  return Math.sign(amountMinor) * Math.max(1, Math.round(magnitudeMinor / stepMinor)) * stepMinor;
}
