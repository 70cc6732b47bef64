import { TEST_NOW } from '@safi/core/testing';

import { deriveCaptureId } from './createCapture';
import { MAX_PASTE_LENGTH, splitPastedText } from './splitPastedText';

const FIRST = 'Your card 7713 was charged EGP 310.00 at SEOUDI MARKET';
const SECOND = 'تم خصم 85 جنيه من بطاقتك رقم 7713 عند كارفور';
const FIELD_LIST = 'PoS Purchase\nCard: 7713\nAmount: EGP 64\nAt: GOURMET';

function splitText(text: string) {
  return splitPastedText(text, TEST_NOW, { country: 'EG' });
}

test.each([
  ['blank lines', `${FIRST}\r\n\r\n${SECOND}`, [FIRST, SECOND]],
  ['single line breaks', `${FIRST}\n${SECOND}`, [FIRST, SECOND]],
  ['blank lines between field lists', `${FIELD_LIST}\n\n${FIELD_LIST}`, [FIELD_LIST, FIELD_LIST]],
  ['a one-time code', `${FIRST}\n\nYour OTP is 551209`, [FIRST, 'Your OTP is 551209']],
])('splits at %s', (_name, text, expected) => {
  expect(splitText(text).map((alert) => alert.text)).toEqual(expected);
});

test.each([
  ['a field list', FIELD_LIST],
  ['a balance after a blank line', `${FIRST}\n\nAvailable balance EGP 900.00`],
  ['a greeting before a blank line', `Dear customer,\n\n${FIRST}`],
  ['a fee on its own line', 'Transfer of EGP 800.00 was sent from your account 2046\nA fee of EGP 2.00 was charged'],
])('keeps a message with %s whole', (_name, text) => {
  expect(splitText(text).map((alert) => alert.text)).toEqual([text]);
});

test('equal messages get distinct capture ids', () => {
  expect(new Set(splitText(`${FIRST}\n\n${FIRST}`).map(deriveCaptureId)).size).toBe(2);
});

test('returns nothing for whitespace', () => {
  expect(splitText(' \n\n ')).toEqual([]);
});

test('refuses a text over the limit', () => {
  expect(() => splitText('x'.repeat(MAX_PASTE_LENGTH + 1))).toThrow(RangeError);
});
