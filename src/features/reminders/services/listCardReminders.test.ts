import { DAY_MS } from '@safi/core/calendar';
import { buildTestData, TEST_NOW, TEST_TIME_ZONE } from '@safi/core/testing';

import { createFormatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';
import { parseDeepLinkUrl } from '@/navigation/deepLinks';
import { CARD_RECORDS } from '~/dev/fixtures/cardRecords';
import { listCardReminders } from './listCardReminders';

/** The bill is due on 17 January. */
function listReminders(walletId: string, { now = TEST_NOW - 3 * DAY_MS, areAmountsHidden = false } = {}) {
  const data = buildTestData({ ...CARD_RECORDS, wallets: CARD_RECORDS.wallets?.filter(({ id }) => id === walletId) });
  const formatter = createFormatter({ language: 'en', areAmountsHidden, timeZone: TEST_TIME_ZONE, getNow: () => now });
  return listCardReminders({ data, personalData: data, now, areAmountsHidden, formatter, t: createTranslator('en') });
}

test('reminds three days before the due date and on it', () => {
  expect(listReminders('due').map(({ deliverAt }) => new Date(deliverAt).toISOString())).toEqual([
    '2027-01-14T08:00:00.000Z',
    '2027-01-17T08:00:00.000Z',
  ]);
});

test('leaves out a reminder whose time has passed', () => {
  expect(listReminders('due', { now: TEST_NOW })).toHaveLength(1);
});

test('states what is left of a partly paid bill', () => {
  expect(listReminders('partlyPaid')[0]?.body).toContain('4,419.25');
});

test('has no reminder for a paid bill', () => {
  expect(listReminders('paid')).toEqual([]);
});

test('states no amount while amounts are hidden', () => {
  expect(listReminders('due', { areAmountsHidden: true })[0]?.body).toMatch(/^Pay it by/);
});

test('opens the card', () => {
  expect(parseDeepLinkUrl(listReminders('due')[0]?.url ?? '')).toMatchObject({
    route: ['WalletDetail', { walletId: 'due' }],
  });
});
