import { buildTestAlert, buildTestData, buildTestWallet, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { createCapture } from '../intake/createCapture';
import { isTrustedCapture } from './isTrustedCapture';

const BANK = buildTestWallet({ id: 'bank', name: 'Main', last4: ['2046'], senderPatterns: ['NovaPay'] });
const PAYMENT = 'You paid EGP 380.00 at DELTA CARE. Remaining balance EGP 120.00';
const FAMILY_TRANSFER = 'تم تحويل 1,500 جنيه لحسابك';

function isTrusted(alert: Alert, wallets = [BANK]) {
  const result = createCapture(alert, { country: 'EG' });
  if (!result.isKept) throw new Error(`the alert was rejected as ${result.reason}`);
  return isTrustedCapture(buildTestData({ wallets }), result.capture);
}

test.each([
  ['a listed bank', 'CIB', 'sms', true],
  ["a wallet's sender", 'NOVA-PAY', 'sms', true],
  ['a chosen app', 'com.example.pay', 'notification', true],
  ['a share', '', 'share', true],
  ['an unlisted sender', 'DeltaCare', 'sms', false],
  ['a personal number', '+201001234567', 'sms', false],
  ['a messenger', 'com.whatsapp', 'notification', false],
] as const)('a text from %s: %s by %s is trusted: %s', (_name, sender, channel, expected) => {
  expect(isTrusted(buildTestAlert(PAYMENT, 0, sender, channel))).toBe(expected);
});

test.each([
  ["a wallet's digits", 'Your card 2046 was charged EGP 140.00 at UBER', TEST_WALLETS, true],
  ['one wallet that it can belong to', PAYMENT, [BANK], true],
  ['several wallets that it can belong to', PAYMENT, TEST_WALLETS, false],
  ['unknown digits', 'Your card 9999 was charged EGP 140.00 at UBER', [BANK], false],
  ["a person's wording", FAMILY_TRANSFER, [BANK], false],
  ['airtime wording', 'EGP 45.00 was deducted to renew your bundle. Your balance is EGP 6.10', [BANK], false],
])('a text with no sender and %s', (_name, text, wallets, expected) => {
  expect(isTrusted(buildTestAlert(text, 0, ''), wallets)).toBe(expected);
});

test("a relative's transfer text is a question", () => {
  const inbox = replayTestAlerts([buildTestAlert(FAMILY_TRANSFER, 0, 'Mama')], { wallets: [buildTestWallet({})] });

  expect(inbox.listReviews()).toMatchObject([{ isFromUnknownSender: true, isConfident: false }]);
});

test("a shop's own receipt does not hold back the bank's text for the same payment", () => {
  const alerts = [
    buildTestAlert('Your card 2046 was charged EGP 380.00 at DELTA CARE', 0, 'DeltaCare'),
    buildTestAlert('Your card 2046 was charged EGP 380.00 at DELTA CARE', 0.5),
  ];

  expect(replayTestAlerts(alerts).getTotals().spent).toBe(380);
});
