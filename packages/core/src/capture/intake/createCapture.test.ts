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
  ['otp', 'Your card 7713 statement has a total due of EGP 900.00. Open it with the code 551209'],
  ['otp', 'Balance of account 2046: EGP 900.00. Your verification code is 551209'],
  ['empty', ' \n '],
  ['tooLong', 'x'.repeat(MAX_ALERT_LENGTH + 1)],
])('keeps nothing for the reason %s', (reason, text) => {
  expect(createCapture(buildTestAlert(text), CONTEXT)).toEqual({ isKept: false, reason });
});

test.each([
  ['balance', 'The available balance of account 2046 is EGP 900.00'],
  ['cardStatement', 'Your card 7713 statement: total due EGP 900.00, minimum EGP 45.00'],
  ['dueNotice', 'Your loan installment of EGP 900.00 is due tomorrow'],
])('keeps a notice of the kind %s as an informational capture', (kind, text) => {
  expect(createCapture(buildTestAlert(text), CONTEXT)).toMatchObject({
    capture: { state: 'informational', notice: { kind }, countsTowardQuota: false },
  });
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
