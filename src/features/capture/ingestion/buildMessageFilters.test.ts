import { buildTestWallet } from '@safi/core/testing';

import { classifyMessage } from '~/dev/fakes/fakeMessageFilter';
import { readAllAlertSamples } from '~/scripts/alertSamples';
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
  ['a purchase with a warning', 'CIB', `${PURCHASE_TEXT}. Never share your OTP`, 'enqueueWithBanner'],
  ['a declined purchase', 'CIB', 'Your purchase of EGP 90.00 at UBER was declined', 'enqueue'],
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

test.each(['+20 100 123 4567', '01001234567', '00201001234567'])(
  'admits the phone number that a wallet lists as %s',
  (number) => {
    const { smsFilter } = buildFilters({ wallets: [buildTestWallet({ senderPatterns: [number] })] });

    expect(classifyMessage(smsFilter, '+201001234567', PURCHASE_TEXT)).toBe('enqueueWithBanner');
  },
);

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

describe('the samples, each as if a listed bank sent it', () => {
  const { smsFilter } = buildFilters();
  const samples = readAllAlertSamples().map(({ text, expected }) => ({
    text,
    isTransaction: expected.isTransaction !== false,
    result: classifyMessage(smsFilter, 'CIB', text),
  }));

  function getBannerRatio(isTransaction: boolean) {
    const group = samples.filter((sample) => sample.isTransaction === isTransaction);
    return group.filter(({ result }) => result === 'enqueueWithBanner').length / group.length;
  }

  test('no transaction is rejected', () => {
    expect(samples.filter(({ isTransaction, result }) => isTransaction && result === 'reject')).toEqual([]);
  });

  test('under 10% of the other texts show a banner', () => {
    expect(getBannerRatio(false)).toBeLessThan(0.1);
  });

  test('over 85% of the transactions show a banner', () => {
    expect(getBannerRatio(true)).toBeGreaterThan(0.85);
  });
});
