import { previewChanges, type AccountData, type RecordChange } from '@safi/core/records';
import { buildTestAlert, buildTestWallet, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { planMerchantRule } from '../learning/merchantRules';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { createAffectedTest } from './createAffectedTest';

const ALERTS = ['140.00 at UBER', '140.00 at ZARA', '75.00 at TALABAT'].map((payment, index) =>
  buildTestAlert(`Your card 2046 was charged EGP ${payment}`, -5000 * index),
);

function listAffectedMerchants(planChanges: (data: AccountData) => RecordChange[]) {
  const previousData = replayTestAlerts(ALERTS, { autoPost: false }).getData();
  const data = previewChanges(previousData, planChanges(previousData), TEST_NOW);
  return listWaitingCaptures(data)
    .filter(createAffectedTest(previousData, data))
    .map(({ parsed }) => parsed?.merchant);
}

test('accepting a text affects the one of its amount', () => {
  expect(listAffectedMerchants((data) => planAcceptCapture(data, listWaitingCaptures(data)[0]!.id, TEST_NOW))).toEqual([
    'Zara',
  ]);
});

test("a merchant rule affects that merchant's text", () => {
  expect(listAffectedMerchants((data) => planMerchantRule(data, 'Talabat', { categoryId: 'groceries' }))).toEqual([
    'Talabat',
  ]);
});

test('a new wallet affects every text', () => {
  expect(listAffectedMerchants(() => [{ collection: 'wallets', record: buildTestWallet({ id: 'new' }) }])).toHaveLength(
    3,
  );
});
