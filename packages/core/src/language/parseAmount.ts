import { getCurrencyExponent, MAX_AMOUNT_MINOR } from '@safi/core/money';
import Big from 'big.js';

import { normalizeDigits } from './normalizeDigits';

export type DecimalSeparator = '.' | ',';
export type AmountError = 'empty' | 'malformed' | 'tooPrecise' | 'tooLarge';
export type AmountParseResult = { isValid: true; amountMinor: number } | { isValid: false; reason: AmountError };

const BIDI_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const PLAIN_NUMBER = /^[\d.,]+$/;
const SIGN = /^[-+\u2212]\s*/;
const UNGROUPED_DIGITS = /^\d*$/;
// Two-digit groups before the last are the South Asian form: 1,25,000.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\1)*\d{3}$/;

/** Returns the separator that starts the fraction, or undefined when every separator groups thousands. */
function inferDecimalSeparator(number: string, exponent: number): DecimalSeparator | undefined {
  const lastIndex = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (lastIndex < 0) return undefined;
  const separator = number[lastIndex] === '.' ? '.' : ',';
  if (!GROUPED_DIGITS.test(number)) return separator;
  const isSinglePoint = separator === '.' && number.indexOf('.') === lastIndex;
  return isSinglePoint && exponent > 0 ? '.' : undefined;
}

function cleanNumberText(text: string): string {
  return PLAIN_NUMBER.test(text) ? text : normalizeDigits(text).replace(BIDI_MARKS, '').trim();
}

/** Returns the digits on each side of the decimal separator, or undefined when the unsigned `number` is malformed. */
function splitDigits(number: string, separator?: DecimalSeparator): { whole: string; fraction: string } | undefined {
  const separatorIndex = separator ? number.indexOf(separator) : -1;
  const whole = separatorIndex < 0 ? number : number.slice(0, separatorIndex);
  const fraction = number.slice(whole.length + 1);
  if (!UNGROUPED_DIGITS.test(fraction) || whole + fraction === '') return undefined;
  if (UNGROUPED_DIGITS.test(whole)) return { whole, fraction };
  return GROUPED_DIGITS.test(whole) ? { whole: whole.replace(/\D/g, ''), fraction } : undefined;
}

/** Reads an unsigned rate or quantity as a decimal string without padding zeros. Returns undefined when malformed. */
export function parseDecimal(text: string): string | undefined {
  const number = cleanNumberText(text);
  const digits = splitDigits(number, inferDecimalSeparator(number, Infinity));
  return digits && new Big(`0${digits.whole}.${digits.fraction}0`).toFixed();
}

/**
 * Reads a signed amount in any digit script and grouping, and never rounds.
 * Without `decimalSeparator`, "1,250" is 1250 and "1.250" is 1.25.
 */
export function parseAmount(text: string, currency: string, decimalSeparator?: DecimalSeparator): AmountParseResult {
  const signedNumber = cleanNumberText(text);
  if (signedNumber === '') return { isValid: false, reason: 'empty' };

  const number = signedNumber.replace(SIGN, '');
  const exponent = getCurrencyExponent(currency);
  const digits = splitDigits(number, decimalSeparator ?? inferDecimalSeparator(number, exponent));
  if (!digits) return { isValid: false, reason: 'malformed' };
  const { whole, fraction } = digits;
  if (/[1-9]/.test(fraction.slice(exponent))) return { isValid: false, reason: 'tooPrecise' };

  const magnitude = Number(whole + fraction.slice(0, exponent).padEnd(exponent, '0'));
  if (magnitude > MAX_AMOUNT_MINOR) return { isValid: false, reason: 'tooLarge' };
  const isNegative = magnitude > 0 && /^[-\u2212]/.test(signedNumber);
  return { isValid: true, amountMinor: isNegative ? -magnitude : magnitude };
}
