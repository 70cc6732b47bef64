import { normalizeDigits, parseAmount, type DecimalSeparator } from '@safi/core/language';
import type { Direction } from '@safi/core/records';

import type { Cell } from '../statement';
import { parseCurrencyName } from './currencyNames';
import { parseDirectionMark } from './labels';

export interface AmountCell {
  /** Unsigned digits with their separators. */
  digits: string;
  /** Absent for an integer, and for digits such as "1,250" that have two readings. */
  decimalSeparator?: DecimalSeparator;
  /** A number says nothing about the separators in the file's text cells. */
  isNumericCell?: boolean;
  sign?: '+' | '-';
  mark?: Direction;
  /** The ISO codes that the cell's symbol can denote. */
  currencies?: readonly string[];
}

const AFFIX = '\\D{0,24}?';
// A point after a letter ends an abbreviation, as in "Rs.50".
const DIGITS = "(?:(?<![A-Za-z\\u0621-\\u064a])[.,])?\\d(?:[\\d.,'’ ]{0,30}\\d)?";
const AMOUNT = new RegExp(`^(${AFFIX})(${DIGITS})(${AFFIX})$`);
const SCIENTIFIC_NOTATION = /^[-+]?\d(?:\.\d+)?e[-+]\d+$/i;
const BINARY_FLOAT = /^-?\d+[.,]\d{10,}$/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FRACTION = /[.,]\d{2,3}(?!\d)/;
const NEGATIVE_AFFIX = /[-\u2010-\u2014\u2212]|[()].*[()]/;
const AFFIX_PUNCTUATION = /[-+\u2010-\u2014\u2212()*\s]+/;
const PLACEHOLDER = /^(?:[$£€]? ?[-\u2010-\u2014.*]*|n\/?a|null|nil|none)$/i;
/** More decimals than any currency has, and few enough to drop the error of a binary float. */
const FLOAT_DECIMAL_COUNT = 5;

function findDecimalSeparator(digits: string): DecimalSeparator | undefined {
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (lastIndex < 0 || AMBIGUOUS_DIGITS.test(digits)) return undefined;
  const isPoint = digits[lastIndex] === '.';
  const isRepeated = digits.indexOf(isPoint ? '.' : ',') < lastIndex;
  return isPoint === isRepeated ? ',' : '.';
}

function convertNumber(value: number): AmountCell {
  const digits = Math.abs(value).toFixed(Number.isInteger(value) ? 0 : FLOAT_DECIMAL_COUNT);
  return {
    digits,
    decimalSeparator: findDecimalSeparator(digits),
    isNumericCell: true,
    sign: value < 0 ? '-' : undefined,
  };
}

function parseAffixes(affixes: string): Pick<AmountCell, 'sign' | 'mark' | 'currencies'> | undefined {
  const words = affixes.split(AFFIX_PUNCTUATION).filter(Boolean);
  const markWord = words.find((word) => !word.includes('$') && parseDirectionMark(word));
  const currencyWords = words.filter((word) => word !== markWord);
  // In "$12.00 CAD" the last word is the more specific.
  const currencyName = currencyWords.every(parseCurrencyName) ? currencyWords.at(-1) : currencyWords.join(' ');
  const currencies = currencyName ? parseCurrencyName(currencyName) : undefined;
  if (currencyName && !currencies) return undefined;
  const plusSign = affixes.includes('+') ? '+' : undefined;
  const mark = markWord ? parseDirectionMark(markWord) : undefined;
  return { sign: NEGATIVE_AFFIX.test(affixes) ? '-' : plusSign, mark, currencies };
}

/** Returns true for an empty cell, and for the dash that represents no amount. */
export function isBlankAmount(cell: Cell | undefined): boolean {
  return cell === undefined || cell === '' || (typeof cell === 'string' && PLACEHOLDER.test(cell));
}

export function parseAmountCell(cell: Cell | undefined): AmountCell | undefined {
  if (typeof cell === 'number') return convertNumber(cell);
  if (!cell) return undefined;
  if (BINARY_FLOAT.test(cell) || SCIENTIFIC_NOTATION.test(cell)) return convertNumber(Number(cell.replace(',', '.')));
  const match = AMOUNT.exec(normalizeDigits(cell));
  const digits = match?.[2];
  if (!digits) return undefined;
  const decimalSeparator = findDecimalSeparator(digits);
  const affixText = `${match[1]} ${match[3]}`.trim();
  if (affixText === '' || affixText === '-') return { digits, decimalSeparator, sign: affixText || undefined };
  const affixes = parseAffixes(affixText);
  return affixes && { digits, decimalSeparator, ...affixes };
}

/** Returns true for an amount with decimals, which a reference number is not. */
export function isPrintedAmount(text: string): boolean {
  return FRACTION.test(normalizeDigits(text)) && parseAmountCell(text) !== undefined;
}

export function isAmbiguousAmount({ digits, decimalSeparator }: AmountCell): boolean {
  return !decimalSeparator && AMBIGUOUS_DIGITS.test(digits);
}

/** Returns the signed value, or undefined when the digits are malformed or too precise for `currency`. */
export function getSignedMinor(
  amount: AmountCell,
  currency: string,
  fileSeparator?: DecimalSeparator,
): number | undefined {
  const result = parseAmount(amount.digits, currency, amount.decimalSeparator ?? fileSeparator);
  if (!result.isValid) return undefined;
  return amount.sign === '-' ? -result.amountMinor : result.amountMinor;
}

/** A balance with a debit mark is negative. */
export function getBalanceMinor(
  balance: AmountCell,
  currency: string,
  fileSeparator?: DecimalSeparator,
): number | undefined {
  return getSignedMinor(balance.mark === 'debit' ? { ...balance, sign: '-' } : balance, currency, fileSeparator);
}
