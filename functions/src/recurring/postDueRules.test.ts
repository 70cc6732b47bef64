import type { Draft, RecurringRule } from '@safi/core/records';
import {
  buildTestRate,
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  type TestRecords,
} from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { indexes } from '~/firestore.indexes.json';
import { DUE_RULES_QUERY, postDueRules, RULE_PAGE_SIZE } from './postDueRules';

/** Midnight on 1 February in Cairo. */
const DUE_AT = Date.parse('2027-01-31T22:00:00Z');

function startServer(recurringRules: Draft<RecurringRule>[], records: TestRecords = {}) {
  const { server, serverServices } = createFakeBackend();
  server.writeRecords(createTestAccount({ wallets: [buildTestWallet()], recurringRules, ...records }).getRecords());
  const logFailure = jest.fn();
  return {
    database: serverServices.database,
    logFailure,
    runFunction: (now = DUE_AT) => postDueRules({ ...serverServices, logFailure, getNow: () => now }),
    listTransactions: () =>
      server
        .getRecords()
        .flatMap(({ collection, record }) => (collection === 'transactions' && !record.deleted ? record : [])),
  };
}

test('posts nothing before midnight in the time zone of the ledger', async () => {
  const { runFunction, listTransactions } = startServer([buildTestRule()]);

  await runFunction(DUE_AT - 1);

  expect(listTransactions()).toEqual([]);
});

test('posts nothing for a rule that waits for the bank', async () => {
  const { runFunction, listTransactions } = startServer([buildTestRule({ waitsForBank: true })]);

  await runFunction();

  expect(listTransactions()).toEqual([]);
});

test('pages through every due rule', async () => {
  const rules = Array.from({ length: RULE_PAGE_SIZE + 1 }, (_, index) => buildTestRule({ id: `rule${index}` }));
  const { runFunction, listTransactions } = startServer(rules);

  await runFunction();

  expect(listTransactions()).toHaveLength(rules.length);
});

test('a posted rule leaves the query', async () => {
  const { runFunction, database } = startServer([buildTestRule()]);

  await runFunction();

  expect(await database.listGroupPage({ ...DUE_RULES_QUERY, maxValue: '2027-02-28' })).toEqual([]);
});

test('posts nothing for an occurrence that a text settled', async () => {
  const payment = buildTestTransaction({ id: 'text', link: { kind: 'rule', id: 'rent', dueDate: '2027-02-01' } });
  const { runFunction, listTransactions } = startServer([buildTestRule()], { transactions: [payment] });

  await runFunction();

  expect(listTransactions()).toMatchObject([{ id: 'text' }]);
});

test('converts a foreign amount at the rate of the ledger', async () => {
  const rule = buildTestRule({}, { amountMinor: 10_00, currency: 'USD' });
  const { runFunction, listTransactions } = startServer([rule], { rates: [buildTestRate()] });

  await runFunction();

  expect(listTransactions()).toMatchObject([{ billedMinor: 500_00 }]);
});

test('an invalid rule does not stop the others', async () => {
  const { runFunction, listTransactions, database, logFailure } = startServer([buildTestRule()]);
  const invalidRule = { ...buildTestRule({ id: 'invalid', interval: 0 }), createdBy: 'user1', deleted: false };
  await database.setDocument(`ledgers/${invalidRule.ledgerId}/recurringRules/invalid`, invalidRule);

  await runFunction();

  expect(listTransactions()).toHaveLength(1);
  expect(logFailure).toHaveBeenCalledTimes(1);
});

test('the index of the query is declared', () => {
  const { collectionId, filters, orderField } = DUE_RULES_QUERY;
  const fields = [...filters.map(({ field }) => field), orderField].map((fieldPath) => ({
    fieldPath,
    order: 'ASCENDING',
  }));

  expect(indexes).toContainEqual({ collectionGroup: collectionId, queryScope: 'COLLECTION_GROUP', fields });
});
