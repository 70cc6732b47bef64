import { getWalletBalance } from '@safi/core/ledger';
import {
  buildTestRule,
  buildTestWallet,
  createRuleAccount,
  getNoon,
  listDates,
  listTransactions,
  runCatchUp,
  SAVINGS_TRANSFER,
  TEST_NOW,
} from '@safi/core/testing';

import { MAX_POSTING_COUNT, planCatchUp } from './planPostings';

test('posts a due occurrence with a derived id and the minimum updatedAt', () => {
  const account = createRuleAccount();

  runCatchUp(account, '2027-02-01');

  expect(listTransactions(account)).toMatchObject([
    { id: 'rent_2027-02-01', updatedAt: 0, amountMinor: 450_000, source: 'recurring' },
  ]);
});

test('waits for midnight in the time zone of the ledger', () => {
  const data = createRuleAccount().getData();

  expect(planCatchUp(data, Date.parse('2027-01-31T21:59:59Z'))).toEqual([]);
  expect(planCatchUp(data, Date.parse('2027-01-31T22:00:00Z'))).not.toEqual([]);
});

test('a second run changes nothing', () => {
  const account = createRuleAccount();
  runCatchUp(account, '2027-02-01');

  expect(planCatchUp(account.getData(), getNoon('2027-02-01'))).toEqual([]);
});

test('posts a backlog on its own dates', () => {
  const account = createRuleAccount(buildTestRule({ startDate: '2027-01-31' }));

  runCatchUp(account, '2027-04-10');

  expect(listDates(account)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test('continues a backlog above MAX_POSTING_COUNT in the next run', () => {
  const account = createRuleAccount(buildTestRule({ startDate: '2022-01-07', frequency: 'weekly' }));
  runCatchUp(account, '2027-01-15');
  expect(listDates(account)).toHaveLength(MAX_POSTING_COUNT);

  runCatchUp(account, '2027-01-15');

  expect(listDates(account)).toHaveLength(263);
});

test.each([
  ['an edit', { amountMinor: 1 }],
  ['a deletion', { deleted: true }],
])('keeps %s of the transaction when an older nextDate returns', (_, fields) => {
  const account = createRuleAccount();
  runCatchUp(account, '2027-02-01');
  account.commitChanges(
    [
      { collection: 'transactions', record: { ...listTransactions(account)[0]!, ...fields } },
      { collection: 'recurringRules', record: buildTestRule() },
    ],
    getNoon('2027-02-02'),
  );

  expect(planCatchUp(account.getData(), getNoon('2027-02-02'))).toMatchObject([{ collection: 'recurringRules' }]);
});

test('a rule that is due on the day its wallet was opened changes the balance', () => {
  const wallet = buildTestWallet({ openingBalanceAt: TEST_NOW - 1 });
  const account = createRuleAccount(buildTestRule({ startDate: '2027-01-15', editedAt: TEST_NOW }), {
    wallets: [wallet],
  });

  runCatchUp(account, '2027-01-15');

  expect(getWalletBalance(account.getData(), wallet)).toBe(-450_000);
});

test('a transfer rule moves money between its wallets', () => {
  const account = createRuleAccount(buildTestRule({}, SAVINGS_TRANSFER));

  runCatchUp(account, '2027-02-01');

  const data = account.getData();
  expect(data.wallets.map((wallet) => getWalletBalance(data, wallet))).toEqual([-450_000, 450_000]);
});

test('a member of a shared ledger posts nothing', () => {
  const data = createRuleAccount().getData();

  expect(planCatchUp({ ...data, ledger: { ...data.ledger, ownerId: 'other' } }, getNoon('2027-02-01'))).toEqual([]);
});
