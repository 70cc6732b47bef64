import { normalizeDigits } from '@safi/core/language';

type BarcodeResult = { isValid: true; barcode: string } | { isValid: false; reason: 'length' | 'checkDigit' };

const SEPARATORS = /[\s\p{Cf}-]/gu;
const GTIN = /^(?:\d{8}|\d{12,14})$/;
const UPC_E = /^0\d{7}$/;
const EAN_8_LENGTH = 8;
const EAN_13_LENGTH = 13;

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1), 0);
  return weightedSum % 10 === 0;
}

/** The seventh digit of a UPC-E code states where the zeros of its UPC-A form were removed. */
function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Returns one form for each product: a UPC-A, a UPC-E and a zero-padded code all become the EAN-13. */
export function parseBarcode(text: string): BarcodeResult {
  const enteredDigits = normalizeDigits(text).replace(SEPARATORS, '');
  if (!GTIN.test(enteredDigits)) return { isValid: false, reason: 'length' };

  const candidates = UPC_E.test(enteredDigits) ? [expandUpcE(enteredDigits), enteredDigits] : [enteredDigits];
  const digits = candidates.find(hasValidCheckDigit);
  if (!digits) return { isValid: false, reason: 'checkDigit' };
  const barcode = digits.length === EAN_8_LENGTH ? digits : digits.replace(/^0/, '').padStart(EAN_13_LENGTH, '0');
  return { isValid: true, barcode };
}

export function isCanonicalBarcode(text: string): boolean {
  const result = parseBarcode(text);
  return result.isValid && result.barcode === text;
}
