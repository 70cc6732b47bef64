import { TEST_PRO_ENTITLEMENT, type TestRecords } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { AHEAD_RECORDS, SHORTFALL_RECORDS, UNKNOWN_BALANCE_RECORDS } from '~/dev/fixtures/aheadRecords';
import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

async function askQuestion(records: TestRecords, question = 'Will I make it to payday?') {
  const { t } = await renderApp({ records: { ...records, entitlements: [TEST_PRO_ENTITLEMENT] }, route: 'Ask' });
  await fillField(t('ask.field'), question);
  await pressControl(t('ask.send'));
}

test.each([
  'Will I make it to payday?',
  'Do I have enough money until payday?',
  'هل سيكفيني المال حتى الراتب؟',
  'How much will I have left on payday?',
  'الفلوس هتكفيني لآخر الشهر؟',
  'فلوسي هتكفي لحد القبض؟',
])('answers "%s" from the forecast', async (question) => {
  await askQuestion(AHEAD_RECORDS, question);

  expect(screen.getByText('Yes, at your usual pace')).toBeOnTheScreen();
});

test.each([
  [/You may run short on 20 January/, SHORTFALL_RECORDS],
  [/Too early to say/, { ...AHEAD_RECORDS, transactions: [] }],
  [/can’t tell until it knows/, UNKNOWN_BALANCE_RECORDS],
])('says %s when the forecast gives no yes', async (expected, records) => {
  await askQuestion(records);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
