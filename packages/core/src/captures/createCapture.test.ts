import { MAX_ALERT_LENGTH } from '../records';
import { buildTestAlert } from '../testing/testInbox';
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
