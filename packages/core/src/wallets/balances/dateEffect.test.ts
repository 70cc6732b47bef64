import { DAY_MS, HOUR_MS } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import { buildTestData, buildTestTransaction, buildTestWallet, TEST_NOW } from '@safi/core/testing';

import { getDateEffect } from './dateEffect';

const YESTERDAY = TEST_NOW - DAY_MS;
const wallets = [buildTestWallet({ openingBalanceMinor: 1_000_00, openingBalanceAt: TEST_NOW - HOUR_MS })];

test.each([
  ['a new entry dated now', undefined, TEST_NOW, undefined],
  ['a new entry or loan dated yesterday', undefined, YESTERDAY, { kind: 'covered' }],
  ['moving an expense to yesterday', TEST_NOW, YESTERDAY, { kind: 'becomesCovered', balanceMinor: 1_000_00 }],
  ["moving yesterday's expense to now", YESTERDAY, TEST_NOW, { kind: 'becomesUncovered' }],
  ["moving yesterday's expense further back", YESTERDAY, YESTERDAY - DAY_MS, { kind: 'covered' }],
])('on day one, reports the effect of %s', (_description, savedAt, occurredAt, expected) => {
  const data = buildTestData({ wallets, transactions: savedAt ? [buildTestTransaction({ occurredAt: savedAt })] : [] });

  expect(getDateEffect(data, data.wallets[0]!, occurredAt, data.transactions[0]?.records[0])).toEqual(expected);
});

test.each([
  ["after its source's balance changes", TEST_NOW - HOUR_MS / 2, undefined],
  ["before its source's balance does not change", YESTERDAY, { kind: 'covered' }],
])('a transfer dated before set-up and %s cash with no starting balance', (_description, occurredAt, expected) => {
  const cash = buildTestWallet({
    id: 'cash',
    type: 'cash',
    openingBalanceMinor: undefined,
    openingBalanceAt: TEST_NOW,
  });
  const data = buildTestData({ wallets: [...wallets, cash] });
  const firstDayData = { ...data, profile: { ...data.profile, createdAt: TEST_NOW } };

  const effect = getDateEffect(
    firstDayData,
    findWallet(data, 'cash')!,
    occurredAt,
    undefined,
    findWallet(data, 'bank'),
  );

  expect(effect).toEqual(expected);
});
