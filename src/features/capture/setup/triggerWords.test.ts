import { getCountry } from '@safi/core/reference';
import { buildTestData, buildTestWallet } from '@safi/core/testing';

import { readAlertSamples } from '~/scripts/alertSamples';
import { listTriggerWords } from './triggerWords';

const samples = readAlertSamples('institutions').filter(
  ({ channel, expected }) => channel === 'sms' && expected.isTransaction,
);

test.each(samples)('suggests a word that the text of $sender has', ({ sender, country, text }) => {
  const { currency } = getCountry(country)!;
  const { wallets } = buildTestData({ wallets: [buildTestWallet({ currency, senderPatterns: [sender] })] });

  expect(listTriggerWords(wallets, country, currency).filter((word) => text.includes(word))).not.toEqual([]);
});

test("suggests the main currency's words before the first wallet", () => {
  expect(listTriggerWords([], 'SA', 'SAR')).toEqual(['SAR', 'SR', 'ريال', 'ر.س', 'card', 'Card', 'بطاق']);
});

test.each([
  'Your card 7713 was charged TRY 840.00 at GALATA BOOKS',
  'Credit Card 7713: USD 9.99 at TUNEBOX',
  'تم خصم 25.00 EUR من بطاقتك 7713 لدى MUSEO',
])('suggests a word for the foreign purchase "%s"', (text) => {
  const { wallets } = buildTestData({ wallets: [buildTestWallet({ senderPatterns: ['CIB'] })] });

  expect(listTriggerWords(wallets, 'EG', 'EGP').filter((word) => text.includes(word))).not.toEqual([]);
});

test('suggests no Arabic word for a currency that has none', () => {
  expect(listTriggerWords([], 'GB', 'GBP')).toEqual(['£', 'GBP', 'card', 'Card']);
});
