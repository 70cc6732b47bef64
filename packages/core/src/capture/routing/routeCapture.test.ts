import type { Draft, Wallet } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import { AUTO_POST_CONFIDENCE } from '../confidence';

const PURCHASE_WITHOUT_DIGITS = 'Purchase of EGP 90.00 at UBER';
const UNKNOWN_CARD_PURCHASE = 'Your card 4417 was charged EGP 90.00 at UBER';

function reviewText(text: string, sender: string, wallets: Draft<Wallet>[] = TEST_WALLETS) {
  return replayTestAlerts([buildTestAlert(text, 0, sender)], { wallets, autoPost: false }).listReviews()[0];
}

test.each([
  ['digits before sender', 'Your card 3308 was charged EGP 90.00 at UBER', 'CIB', 'savings'],
  ['three digits', 'Your card **590 was charged EGP 90.00 at UBER', 'CIB', 'card'],
  ['sender', PURCHASE_WITHOUT_DIGITS, 'VF-Cash', 'mobile'],
  ['sender and the words "credit card"', 'Your credit card was charged EGP 90.00 at UBER', 'CIB', 'card'],
  ['sender, a salary never to a card', 'Your salary of EGP 9,000.00 was credited', 'CIB', 'bank'],
  [
    'sender for a top-up that names its funding card',
    'Wallet top-up of EGP 400.00 with card 7713',
    'VF-Cash',
    'mobile',
  ],
])('routes by %s', (_name, text, sender, expectedWalletId) => {
  expect(reviewText(text, sender)?.wallet?.id).toBe(expectedWalletId);
});

test('routes to the only non-cash wallet in the currency', () => {
  const wallets = [
    buildTestWallet(),
    buildTestWallet({ id: 'cash', type: 'cash' }),
    buildTestWallet({ id: 'usd', currency: 'USD' }),
  ];

  expect(reviewText(UNKNOWN_CARD_PURCHASE, 'CIB', wallets)?.wallet?.id).toBe('bank');
});

test('selects by currency among wallets that share a card', () => {
  const wallets = [
    buildTestWallet({ last4: ['7713'] }),
    buildTestWallet({ id: 'usd', currency: 'USD', last4: ['7713'] }),
  ];

  expect(reviewText('Your card 7713 was charged USD 9.00 at SPOTIFY', 'CIB', wallets)?.wallet?.id).toBe('usd');
});

test('asks when the only wallet belongs to another bank', () => {
  const wallets = [buildTestWallet({ senderPatterns: ['NBE'] })];

  expect(reviewText(PURCHASE_WITHOUT_DIGITS, 'CIB', wallets)?.question?.kind).toBe('wallet');
});

test('an unsure wallet keeps the confidence under the auto-post threshold', () => {
  expect(reviewText(PURCHASE_WITHOUT_DIGITS, 'CIB')?.confidence).toBeLessThan(AUTO_POST_CONFIDENCE);
});

test('offers a new wallet for unknown digits', () => {
  expect(reviewText(UNKNOWN_CARD_PURCHASE, 'CIB')?.question).toMatchObject({
    kind: 'unknownLast4',
    newWalletName: 'CIB ••4417',
  });
});

test('never routes to an archived wallet', () => {
  expect(
    reviewText(UNKNOWN_CARD_PURCHASE, 'CIB', [buildTestWallet({ last4: ['4417'], archived: true })])?.wallet,
  ).toBeUndefined();
});

test('takes the category from the merchant', () => {
  expect(reviewText(PURCHASE_WITHOUT_DIGITS, 'CIB')?.categoryId).toBe('transport');
});

test("never routes an untracked credit card to the same bank's account", () => {
  const wallets = [buildTestWallet({ senderPatterns: ['CIB'] })];

  expect(reviewText('Your credit card 4417 was charged EGP 90.00 at UBER', 'CIB', wallets)?.question?.kind).toBe(
    'unknownLast4',
  );
});
