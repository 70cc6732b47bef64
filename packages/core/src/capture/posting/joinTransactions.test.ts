import { findInPartitions, type Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { createBatch, listChanges } from '../batch/batch';
import { joinTransactions } from './joinTransactions';

function getJoinedTransaction(keptFields: Partial<Transaction>, removedFields: Partial<Transaction>) {
  const kept = buildTestTransaction({ id: 'kept', ...keptFields });
  const removed = buildTestTransaction({ id: 'removed', ...removedFields });
  const account = createTestAccount({ wallets: [buildTestWallet()], transactions: [kept, removed] });
  const batch = createBatch(account.getData(), TEST_NOW);
  joinTransactions(batch, kept, removed);
  account.commitChanges(listChanges(batch), TEST_NOW);
  return findInPartitions(account.getData().transactions, 'kept');
}

test('a moved receipt names the transaction that it came from', () => {
  expect(getJoinedTransaction({}, { receiptPath: 'removed.jpg' })).toMatchObject({
    receiptPath: 'removed.jpg',
    receiptSourceId: 'removed',
  });
});

test('the receipt of the kept transaction is not replaced', () => {
  expect(getJoinedTransaction({ receiptPath: 'kept.jpg' }, { receiptPath: 'removed.jpg' })?.receiptPath).toBe(
    'kept.jpg',
  );
});

test('the warranty of the removed transaction is kept', () => {
  expect(getJoinedTransaction({}, { warrantyUntil: '2028-01-15' })?.warrantyUntil).toBe('2028-01-15');
});
