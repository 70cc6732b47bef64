import { createMemoryAccount } from '@safi/core/ledger';
import type { Transaction } from '@safi/core/records';
import { buildTestTransaction, TEST_NOW, TEST_USER_ID, type TestRecords } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { buildInboxRecords, buildTestAlert, INBOX_WALLETS } from '~/dev/fixtures/inboxRecords';
import type { AppRoute } from '~/dev/preview/appRoute';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressControl, pressText } from '~/test/components/userActions';
import { buildServerRecord, buildSharedLedger, buildTransactionChange } from '~/test/sync/testPhone';

const t = createTranslator('en');
const ledgerId = 'household';
const WALLET = INBOX_WALLETS[0]!;
const SHARE_LABEL = t('household.transaction.share', { name: 'Home' });
const WALLET_SWITCH_LABEL = t('household.wallets.toggle', { name: WALLET.name });
const SHARING: TestRecords = {
  sharingChoices: [
    {
      id: 'choice',
      sharedLedgerId: ledgerId,
      kind: 'spending',
      targetId: WALLET.id,
      steps: [{ startAt: 1, isShared: true }],
    },
  ],
};

function buildPayment(fields: Partial<Transaction> = {}) {
  return buildTestTransaction({
    id: 'lunch',
    walletId: WALLET.id,
    merchant: 'Zooba',
    localDate: '2027-01-14',
    ...fields,
  });
}

async function renderHousehold(records: TestRecords = {}, memberIds: [string, string] = [TEST_USER_ID, 'omar']) {
  const ledger = buildSharedLedger(memberIds);
  Object.assign(ledger.record, { memberNames: [{ userId: 'omar', displayName: 'Omar' }] });
  const dinner = buildTransactionChange({ id: 'dinner', ledgerId, merchant: 'Dinner', createdBy: 'omar' });
  const app = await renderApp({
    records: { wallets: INBOX_WALLETS, transactions: [buildPayment()], ...records },
    prepareFakes: ({ backend }) => backend.server.writeRecords([ledger, buildServerRecord(dinner, TEST_NOW)]),
  });

  async function listShared(userId = TEST_USER_ID) {
    await flushUpdates();
    const account = createMemoryAccount(TEST_USER_ID);
    account.mergeRecords(app.backend.server.getRecords());
    const transactions = account.getData(ledgerId).transactions.flatMap((partition) => partition.records);
    return transactions.filter(({ createdBy }) => createdBy === userId);
  }

  const openLedger = () => app.openRoute(['SharedLedgerDetail', { ledgerId }]);
  return { ...app, listShared, openLedger };
}

describe('a wallet', () => {
  test("shares this month's spending once it is switched on", async () => {
    const { openLedger, listShared } = await renderHousehold();
    await openLedger();

    await pressControl(WALLET_SWITCH_LABEL, 'switch');
    await pressText(t('common.actions.save'));

    expect(await listShared()).toMatchObject([{ merchant: 'Zooba' }]);
  });

  test.each([
    ['keep', 1],
    ['withdraw', 0],
  ] as const)('that is switched off with "%s" leaves %i transactions', async (answer, expectedCount) => {
    const { openLedger, listShared } = await renderHousehold(SHARING);
    await openLedger();

    await pressControl(WALLET_SWITCH_LABEL, 'switch');
    await pressText(t(`household.stop.${answer}`));

    expect(await listShared()).toHaveLength(expectedCount);
  });

  test('shares a transaction that arrives by a pull', async () => {
    const { listShared } = await renderHousehold(SHARING);

    expect(await listShared()).toMatchObject([{ merchant: 'Zooba' }]);
  });
});

test('Details shares one transaction', async () => {
  const { openRoute, listShared } = await renderHousehold();
  await openRoute(['TransactionDetail', { transactionId: 'lunch' }]);

  await pressText(SHARE_LABEL);

  expect(await listShared()).toHaveLength(1);
});

test('Details keeps a merchant private, and withdraws its past', async () => {
  const transactions = [buildPayment(), buildPayment({ id: 'earlier', localDate: '2027-01-02' })];
  const { openRoute, listShared } = await renderHousehold({ ...SHARING, transactions });
  await openRoute(['TransactionDetail', { transactionId: 'lunch' }]);

  await pressText(t('household.merchant.row', { name: 'Zooba' }));
  await pressText(t('household.merchant.private'));
  await pressText(t('household.stop.withdraw'));

  expect(await listShared()).toEqual([]);
});

test('Activity shares a selection', async () => {
  const { openRoute, listShared } = await renderHousehold();
  await openRoute(['Tabs', { screen: 'Activity' }]);
  await act(async () => fireEvent(screen.getByText('Zooba'), 'longPress'));

  await pressText(t('household.transaction.selectionAction'));
  await pressText(SHARE_LABEL);

  expect(await listShared()).toHaveLength(1);
});

describe('Review', () => {
  const WAITING = buildInboxRecords({ waiting: [buildTestAlert('Your card 2046 was charged EGP 349.00 at ZARA', -5)] });

  test('shares an accepted text of a shared wallet', async () => {
    const { openRoute, listShared } = await renderHousehold({ ...SHARING, ...WAITING, transactions: [] });
    await openRoute('ReviewInbox');

    await pressText(t('inbox.accept'));

    expect(await listShared()).toMatchObject([{ amountMinor: 349_00 }]);
  });

  test('keeps a text private before its wallet is known', async () => {
    const waiting = buildInboxRecords({ waiting: [buildTestAlert('Your card was charged EGP 349.00 at ZARA', -5)] });
    const wallets = [WALLET, { ...WALLET, id: 'second', name: 'Second', last4: [] }];
    const { openRoute, listShared } = await renderHousehold({
      ...SHARING,
      ...waiting,
      wallets,
      transactions: [],
      captures: waiting.captures?.map((capture) => ({ ...capture, walletId: undefined })),
    });
    await openRoute('ReviewInbox');
    await pressText(t('household.transaction.keepPrivate'));

    await pressText(WALLET.name);

    expect(await listShared()).toEqual([]);
  });

  test('keeps a text private before it posts', async () => {
    const { openRoute, listShared } = await renderHousehold({ ...SHARING, ...WAITING, transactions: [] });
    await openRoute('ReviewInbox');
    await pressText(t('household.transaction.shared'));
    await pressText(SHARE_LABEL);
    await pressText(t('common.actions.done'));

    await pressText(t('inbox.accept'));

    expect(await listShared()).toEqual([]);
  });
});

test('confirming a name makes its transfer one between members', async () => {
  const transactions = [buildPayment({ type: 'transfer', categoryId: 'other', merchant: 'OMAR SAID' })];
  const { openLedger } = await renderHousehold({ ...SHARING, transactions });
  await openLedger();

  await pressText(t('household.answers.yes'));

  expect(await screen.findByText(t('household.transfer.sent', { name: 'Omar' }))).toBeOnTheScreen();
});

test('a projection leads to its source', async () => {
  const { openLedger } = await renderHousehold(SHARING);
  await openLedger();
  await pressText('Zooba');

  await pressText(t('household.transaction.openSource'));

  expect(screen.getByLabelText(t('common.actions.edit'))).toBeOnTheScreen();
});

describe('the owner', () => {
  async function excludeDinner() {
    const app = await renderHousehold();
    await app.openLedger();
    await pressText('Dinner');
    await pressText(t('household.exclusion.action'));
    return app;
  }

  test("excludes a member's entry", async () => {
    const { listShared } = await excludeDinner();

    expect(await listShared('omar')).toEqual([]);
  });

  test('restores an excluded entry', async () => {
    const { listShared } = await excludeDinner();

    await pressText('Dinner');
    await pressText(t('household.exclusion.restore'));

    expect(await listShared('omar')).toHaveLength(1);
  });
});

test.each<[string, AppRoute]>([
  ['Home', ['Tabs', { screen: 'Home' }]],
  ['Budgets', ['Tabs', { screen: 'Budgets' }]],
  ['Insights', 'Insights'],
])('the shared %s shows who spent what', async (_name, route) => {
  const { openLedger, openRoute } = await renderHousehold();
  await openLedger();
  await pressText(t('sharedLedger.detail.open'));

  await openRoute(route);

  expect(screen.getByText(t('sharedLedger.detail.members'))).toBeOnTheScreen();
  expect(screen.getByText('Omar')).toBeOnTheScreen();
});

describe('a member who leaves', () => {
  async function leaveLedger(answer: 'keep' | 'withdraw') {
    const app = await renderHousehold(SHARING, ['omar', TEST_USER_ID]);
    await app.openLedger();
    await pressText(t('sharedLedger.leave.action'));
    await pressText(t('sharedLedger.leave.confirm'));
    await pressText(t(`household.stop.${answer}`));
    return app;
  }

  test('can withdraw what they shared', async () => {
    const { listShared } = await leaveLedger('withdraw');

    expect(await listShared()).toEqual([]);
  });

  test('stops sharing', async () => {
    const { getServerData } = await leaveLedger('keep');

    expect((await getServerData()).sharingChoices[0]?.steps.at(-1)).not.toHaveProperty('isShared', true);
  });
});

test.each(['Pro', 'SharedLedgers'] as const)("%s states a free member's quota before paying", async (route) => {
  await renderApp({ route });

  expect(screen.getByText(t('household.freeMembers', { limit: 25 }))).toBeOnTheScreen();
});
