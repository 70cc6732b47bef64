import { getLocalDate } from '@safi/core/calendar';
import { TEST_NOW } from '@safi/core/testing';

import { deriveCaptureId } from './createCapture';
import { parseAlert } from '../alerts/parseAlert';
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

describe('the date 12/11/2026 in a paste', () => {
  function readFirstDate(country: string, dates: string[], pastedAt = '2027-01-08T12:00Z') {
    const text = dates.map((date) => `Your card 7713 was charged EGP 90.00 at WILLOW on ${date}`).join('\n\n');
    const [alert] = splitPastedText(text, Date.parse(pastedAt), { country });
    const result = parseAlert(alert!, { country });
    return result.isTransaction && getLocalDate(result.parsed.occurredAt!, 'UTC');
  }

  test.each([
    ['EG', '2026-11-12'],
    ['US', '2026-12-11'],
  ])('follows the order of the country %s', (country, expectedDate) => {
    expect(readFirstDate(country, ['12/11/2026'])).toBe(expectedDate);
  });

  test.each([
    ['US', '25/11/2026', '2026-11-12'],
    ['EG', '12/25/2026', '2026-12-11'],
  ])('in %s follows its neighbour %s', (country, neighbour, expectedDate) => {
    expect(readFirstDate(country, ['12/11/2026', neighbour])).toBe(expectedDate);
  });

  test('ignores a neighbour in another format', () => {
    expect(readFirstDate('EG', ['12/11/2026', '12-25-2026'])).toBe('2026-11-12');
  });

  test('is the day of the paste when it can be and has no neighbour', () => {
    expect(readFirstDate('EG', ['12/11/2026'], '2026-12-11T12:00Z')).toBe('2026-12-11');
  });
});

test('a statement in a paste is a message of its own', () => {
  const texts = [
    'Your card 7713 was charged EGP 90.00 at WILLOW',
    'Card 7713 statement: total due EGP 900.00 by 25/01/2027',
  ];

  const alerts = splitPastedText(texts.join('\n\n'), Date.parse('2027-01-08T12:00Z'), { country: 'EG' });

  expect(alerts.map(({ text }) => text)).toEqual(texts);
});

test('a receipt keeps its balance line', () => {
  const text = 'EGP 90.00 was debited from your account 2046 at WILLOW\nThe balance of account 2046 is EGP 400.00';

  expect(splitPastedText(text, Date.parse('2027-01-08T12:00Z'), { country: 'EG' })).toHaveLength(1);
});

describe('an undated text', () => {
  const buildDatedText = (date: string) => `Your card 7713 was charged EGP 64.00 at GOURMET on ${date} at 14:05`;
  const OLDER = buildDatedText('17/11/2026');
  const NEWER = buildDatedText('19/11/2026');

  function getArrivalDate(messages: string[]) {
    const alert = splitText(messages.join('\n\n'))[messages.indexOf(FIRST)]!;
    return getLocalDate(alert.receivedAt, 'Africa/Cairo');
  }

  test.each([
    ['between two dated ones', [OLDER, FIRST, NEWER]],
    ['in a paste that starts with the newest', [NEWER, FIRST, OLDER]],
    ['at the older end of the paste', [FIRST, OLDER, NEWER]],
  ])('%s takes the older date', (_name, messages) => {
    expect(getArrivalDate(messages)).toBe('2026-11-17');
  });

  test.each([
    ['at the newer end of the paste', [OLDER, NEWER, FIRST]],
    ['beside one dated text', [FIRST, OLDER]],
    ['between texts that are months apart', [buildDatedText('20/07/2026'), FIRST, NEWER]],
  ])('%s takes the date of the paste', (_name, messages) => {
    expect(getArrivalDate(messages)).toBe(getLocalDate(TEST_NOW, 'Africa/Cairo'));
  });
});
