import { buildTestWallet } from '@safi/core/testing';

import { classifyMessage } from '~/dev/fakes/fakeMessageFilter';
import { buildMessageFilters } from './buildMessageFilters';

const PURCHASE_TEXT = 'Your card 4417 was charged EGP 140.00 at UBER';

function buildFilters(overrides: Partial<Parameters<typeof buildMessageFilters>[0]> = {}) {
  const choices = { smsEnabledAt: 1, packageNames: ['com.example.bank_app'] };
  return buildMessageFilters({ platform: 'android', country: 'EG', wallets: [], choices, ...overrides });
}

test.each([
  ['a purchase from a listed bank', 'Bank-AlAhly', PURCHASE_TEXT, 'enqueueWithBanner'],
  ['an Arabic purchase with vowel marks', 'CIB', 'تم خَصْم 140 جنيهًا', 'enqueueWithBanner'],
  ['a one-time code with an amount', 'CIB', 'Your OTP for a payment of EGP 90 is 482913', 'enqueue'],
  ['a purchase with a balance', 'CIB', `${PURCHASE_TEXT}. Available balance EGP 900.00`, 'enqueueWithBanner'],
  ['a purchase with a due date', 'CIB', `${PURCHASE_TEXT}. Statement due date 25/01`, 'enqueueWithBanner'],
  ['an Arabic payment with a balance', 'CIB', 'تم دفع 90 جنيه. رصيدك 400 جنيه', 'enqueueWithBanner'],
  ['a balance', 'CIB', 'The available limit on your credit card 4417 is EGP 900.00', 'enqueue'],
  ['an Arabic balance', 'CIB', 'رصيد حسابك 4417 هو 900 جم', 'enqueue'],
  ['a card statement', 'CIB', 'Credit card 4417 statement: total EGP 900.00, minimum payment EGP 45.00', 'enqueue'],
  ['an Arabic due notice', 'CIB', 'قسطك 900 جم مستحق غدا', 'enqueue'],
  ['a purchase from an unlisted sender id', 'NewBank', PURCHASE_TEXT, 'enqueue'],
  ['a purchase from a short code', '19777', PURCHASE_TEXT, 'enqueue'],
  ['a bank greeting', 'CIB', 'Happy holidays!', 'reject'],
  ['a text from a phone number', '+20 100 123 4567', PURCHASE_TEXT, 'reject'],
  ['a text from an email address', 'omar@example.com', PURCHASE_TEXT, 'reject'],
  ['a text with no sender', '', PURCHASE_TEXT, 'reject'],
])('classifies %s on Android', (_name, sender, text, expectedResult) => {
  expect(classifyMessage(buildFilters().smsFilter, sender, text)).toBe(expectedResult);
});

test('admits no SMS on Android before the account has agreed', () => {
  const { smsFilter } = buildFilters({ choices: { packageNames: [] } });

  expect(classifyMessage(smsFilter, 'CIB', PURCHASE_TEXT)).toBe('reject');
});

test('admits a phone number that a wallet lists as its sender', () => {
  const { smsFilter } = buildFilters({ wallets: [buildTestWallet({ senderPatterns: ['+20 100 123 4567'] })] });

  expect(classifyMessage(smsFilter, '+201001234567', PURCHASE_TEXT)).toBe('enqueueWithBanner');
});

test.each([
  ['com.example.bank_app', 'enqueueWithBanner'],
  ['com.whatsapp', 'reject'],
])('admits the notifications of chosen apps only: %s', (packageName, expectedResult) => {
  expect(classifyMessage(buildFilters().notificationFilter, packageName, PURCHASE_TEXT)).toBe(expectedResult);
});

test.each([
  ['', 'enqueueWithBanner'],
  ['+1 (555) 010-4477', 'reject'],
])('classifies the sender "%s" on iOS', (sender, expectedResult) => {
  expect(classifyMessage(buildFilters({ platform: 'ios' }).smsFilter, sender, PURCHASE_TEXT)).toBe(expectedResult);
});
