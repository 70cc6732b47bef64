import { MAX_ALERT_LENGTH } from '@safi/core/records';
import { buildTestAlert } from '@safi/core/testing';

import { createCapture, deriveCaptureId } from './createCapture';

const CONTEXT = { country: 'EG' };
const PURCHASE = 'Your card 7713 was charged EGP 310.00 at SEOUDI MARKET';

test('keeps a transaction as a pending capture', () => {
  expect(createCapture(buildTestAlert(PURCHASE), CONTEXT)).toMatchObject({
    capture: { state: 'pending', parsed: { amountMinor: 31_000 }, countsTowardQuota: false },
  });
});

test.each([
  ['otp', 'Your OTP is 551209 for a purchase of EGP 310.00'],
  ['empty', ' \n '],
  ['tooLong', 'x'.repeat(MAX_ALERT_LENGTH + 1)],
])('keeps nothing for the reason %s', (reason, text) => {
  expect(createCapture(buildTestAlert(text), CONTEXT)).toEqual({ isKept: false, reason });
});

test('the id ignores surrounding whitespace', () => {
  expect(deriveCaptureId(buildTestAlert(`${PURCHASE}\n`))).toBe(deriveCaptureId(buildTestAlert(PURCHASE)));
});

describe.each([
  ['a contact name', 'Omar Hassan'],
  ['an Arabic contact name', 'ماما'],
  ['an email address', 'omar@example.com'],
  ['a phone number in direction marks', '\u202a+20\u00a0100\u2011123\u20114567\u202c'],
])('an SMS from %s', (_name, sender) => {
  test.each([
    'I paid EGP 500 to the plumber',
    'I sent the amount, EGP 750, to Sara',
    'The payment of $120 to the vet is done, love you',
    'I paid EGP 300 but the card was declined and they refunded it',
    'اشتريت الفستان ب 900 جنيه من زارا',
  ])('is not kept when it says %j', (text) => {
    expect(createCapture({ ...buildTestAlert(text), sender }, CONTEXT).isKept).toBe(false);
  });

  test("is kept when it reads like a bank's", () => {
    expect(createCapture({ ...buildTestAlert(PURCHASE), sender }, CONTEXT).isKept).toBe(true);
  });
});

test.each([
  ['sms', false],
  ['share', true],
] as const)('a narrated payment with no sender on the channel %s has isKept %s', (channel, isKept) => {
  const alert = { ...buildTestAlert('I withdrew EGP 3,000 from the ATM'), sender: '', channel };

  expect(createCapture(alert, CONTEXT).isKept).toBe(isKept);
});

test.each([
  [[], false],
  [['Nomi'], true],
])('an informal receipt from "Nomi" with walletSenders %j has isKept %s', (walletSenders, isKept) => {
  const alert = { ...buildTestAlert('دفعت 350 جنيه يا بطل'), sender: 'Nomi' };

  expect(createCapture(alert, { ...CONTEXT, walletSenders }).isKept).toBe(isKept);
});
