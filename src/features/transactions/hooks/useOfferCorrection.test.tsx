import { buildCharge, replayTestAlerts, TEST_WALLETS } from '@safi/core/testing';

import { renderApp } from '~/test/components/renderApp';
import { fillField, pressControl } from '~/test/components/userActions';

async function renamePurchase(answerLabel: string) {
  const inbox = replayTestAlerts([buildCharge('300.00', 0, 'CARREFOUR')]);
  const transactions = inbox.listTransactions();
  const records = { wallets: TEST_WALLETS, transactions, captures: [...inbox.getData().captures[0]!.records] };
  const { getServerData } = await renderApp({
    records,
    route: ['TransactionForm', { transactionId: transactions[0]!.id }],
  });
  await fillField(/^Merchant/, 'Gift for Sara');
  await pressControl('Save');
  await pressControl(answerLabel);
  return { listRules: async () => (await getServerData()).merchantRules };
}

test('a rename for this once makes no rule', async () => {
  const { listRules } = await renamePurchase('Just this once');

  expect(await listRules()).toEqual([]);
});

test('a rename for always makes a rule', async () => {
  const { listRules } = await renamePurchase('Always');

  expect(await listRules()).toMatchObject([{ displayName: 'Gift for Sara' }]);
});

test('Undo removes that rule', async () => {
  const { listRules } = await renamePurchase('Always');

  await pressControl('Undo');

  expect(await listRules()).toEqual([]);
});
