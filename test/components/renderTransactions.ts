import { findInPartitions, type Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, type TestRecords } from '@safi/core/testing';

import type { AppRoute } from '../../dev/preview/appRoute';
import { flushUpdates } from './flushUpdates';
import { renderApp } from './renderApp';

/** Renders `route` for an account with a bank wallet, a cash wallet and `transactions`. */
export async function renderTransactions(
  route: AppRoute,
  transactions: Partial<Transaction>[],
  records: TestRecords = {},
) {
  const wallets = [buildTestWallet(), buildTestWallet({ id: 'cash', name: 'Pocket', type: 'cash' })];
  const app = await renderApp({
    route,
    records: { wallets, transactions: transactions.map(buildTestTransaction), ...records },
  });
  await flushUpdates();
  const findSaved = async (id: string) => findInPartitions((await app.getServerData()).transactions, id);
  const listSaved = async () => (await app.getServerData()).transactions.flatMap((partition) => partition.records);
  return { ...app, findSaved, listSaved };
}
