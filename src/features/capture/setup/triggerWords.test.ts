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
  expect(listTriggerWords([], 'SA', 'SAR')).toEqual(['SAR', 'SR', 'ريال', 'ر.س']);
});
