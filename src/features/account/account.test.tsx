import { ApiError } from '@safi/core/api';
import { buildTestTransaction, buildTestWallet, TEST_USER_ID } from '@safi/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTranslator } from '@/i18n';
import { TEST_LOGIN } from '~/dev/preview/previewAccounts';
import { DELETION_JOBS_PATH } from '~/functions/src/account/deletionJob';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import type { TestServices } from '~/test/components/testServices';
import { pressText } from '~/test/components/userActions';
import {
  ACCOUNT_RECORDS,
  buildSharedLedger,
  buildTransactionChange,
  findStorageKeys,
  listServerTransactions,
  reopenStore,
} from '~/test/sync/testPhone';

const t = createTranslator('en');

/** Leaves the phone with a restored account and one transaction in its outbox. */
async function queueTransaction({ services }: TestServices) {
  const store = await reopenStore(services.storage);
  await store.replica.applyRemoteRecords(ACCOUNT_RECORDS);
  await store.commitChanges([buildTransactionChange({ merchant: 'Corner Bakery' })]);
  await store.closeStore();
}

async function queueRefusedTransaction(testServices: TestServices) {
  await queueTransaction(testServices);
  testServices.backend.server.setRefusal(({ collection }) => collection === 'transactions');
}

async function submitPassword(password: string, buttonLabel: string) {
  fireEvent.changeText(screen.getByLabelText(t('auth.password')), password);
  await pressText(buttonLabel);
}

describe('sync status', () => {
  test('Home leads to a refused record, shown by its merchant', async () => {
    await renderApp({ prepareFakes: queueRefusedTransaction });

    await pressText(t('account.sync.seeRefused'));

    expect(screen.getByText(t('account.sync.refusedTitle'))).toBeOnTheScreen();
    expect(screen.getByText('Corner Bakery')).toBeOnTheScreen();
  });

  test('Retry uploads a refused record', async () => {
    const { backend } = await renderApp({ prepareFakes: queueRefusedTransaction, route: 'SyncStatus' });
    backend.server.setRefusal(() => false);

    await pressText(t('account.sync.retry'));

    expect(listServerTransactions(backend.server)).toHaveLength(1);
    expect(screen.getByText(t('account.sync.states.synced.title'))).toBeOnTheScreen();
  });

  test('discarding a refused record ends the warning', async () => {
    await renderApp({ prepareFakes: queueRefusedTransaction, route: 'SyncStatus' });

    fireEvent.press(screen.getByLabelText(t('account.discard.action', { name: 'Corner Bakery' })));
    await pressText(t('account.discard.confirm'));

    expect(await screen.findByText(t('account.sync.states.synced.title'))).toBeOnTheScreen();
  });

  test.each([
    ['background', 1],
    ['inactive', 0],
  ] as const)('a return from "%s" uploads %i refused records', async (state, uploadedCount) => {
    const { backend, services } = await renderApp({ prepareFakes: queueRefusedTransaction });
    backend.server.setRefusal(() => false);

    act(() => services.appLifecycle.setState(state));
    act(() => services.appLifecycle.setState('active'));
    await flushUpdates();

    expect(listServerTransactions(backend.server)).toHaveLength(uploadedCount);
  });

  test('signing in again after an expiry uploads the outbox', async () => {
    const { backend, services } = await renderApp({ prepareFakes: queueRefusedTransaction });
    await act(() => services.auth.signOut());
    backend.server.setRefusal(() => false);

    await pressText(t('account.signInAgain.action'));
    await submitPassword(TEST_LOGIN.password, t('auth.signIn'));

    expect(listServerTransactions(backend.server)).toHaveLength(1);
    expect(screen.queryByText(t('account.sync.states.signInExpired.title'))).toBeNull();
  });

  test('Home reports a full disk', async () => {
    const { services, sendAlert } = await renderApp();
    services.storage.setCapacityBytes(0);

    await sendAlert({ sender: 'CIB', text: 'Your card ending 4821 was charged EGP 75.00 at CORNER BAKERY' });

    expect(screen.getByText(t('account.diskFull.title'))).toBeOnTheScreen();
  });

  test('Home reports an unreadable value', async () => {
    const records = { wallets: [buildTestWallet()], transactions: [buildTestTransaction()] };
    const { services, setOnline, restartApp } = await renderApp({ records });
    findStorageKeys(services.storage, 'transactions').forEach(services.storage.failReads);
    await setOnline(false);

    await restartApp();

    expect(screen.getByText(t('account.unreadable.title'))).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('uploads the outbox before it asks', async () => {
    const { backend } = await renderApp({ route: 'Settings', prepareFakes: queueRefusedTransaction });
    backend.server.setRefusal(() => false);

    await pressText(t('account.signOut.action'));

    expect(listServerTransactions(backend.server)).toHaveLength(1);
    expect(screen.getByText(t('account.signOut.title'))).toBeOnTheScreen();
  });

  test('warns of an unsynced change', async () => {
    await renderApp({ route: 'Settings', prepareFakes: queueTransaction, isOnline: false });

    await pressText(t('account.signOut.action'));

    expect(screen.getByText(t('account.signOut.unsyncedTitle', { count: 1 }))).toBeOnTheScreen();
  });

  test('warns of a text that is still in the native queue', async () => {
    const { services, userId } = await renderApp({ route: 'Settings' });
    services.bankCapture.queue.addEntry(userId, '');

    await pressText(t('account.signOut.action'));

    expect(screen.getByText(t('account.signOut.unsyncedTitle', { count: 1 }))).toBeOnTheScreen();
  });

  test('keeps a text that is queued while the dialog is open', async () => {
    const { services, userId } = await renderApp({ route: 'Settings' });
    await pressText(t('account.signOut.action'));
    const entryId = services.bankCapture.queue.addEntry(userId, '');

    await pressText(t('account.signOut.action'));

    expect(screen.queryByText(t('account.signOut.action'))).toBeNull();
    expect(await services.bankCapture.queue.listEntryIds(userId)).toEqual([entryId]);
  });

  test('keeps the outbox when the user stays', async () => {
    const { backend, setOnline } = await renderApp({
      route: 'Settings',
      prepareFakes: queueTransaction,
      isOnline: false,
    });
    await pressText(t('account.signOut.action'));

    await pressText(t('account.signOut.stay'));
    await setOnline(true);

    expect(listServerTransactions(backend.server)).toHaveLength(1);
  });

  test('leaves nothing of the account for the next user', async () => {
    const records = { wallets: [buildTestWallet({ name: 'Salary account' })] };
    const { services } = await renderApp({ route: 'Settings', records });

    await pressText(t('account.signOut.action'));
    await pressText(t('account.signOut.action'));
    await act(() => services.auth.signUp('omar@example.com', 'long-enough'));
    await flushUpdates();

    expect(screen.getByLabelText(t('onboarding.profile.name'))).toHaveDisplayValue('');
    expect(JSON.stringify(services.storage.getEntries())).not.toMatch(/user1|mona|Salary account/);
  });
});

describe('account deletion', () => {
  async function confirmDeletion(password: string) {
    await pressText(t('account.deletion.start'));
    await submitPassword(password, t('account.deletion.confirm'));
  }

  function listDeletionJobs({ backend }: TestServices) {
    return backend.serverServices.database.listDocuments(DELETION_JOBS_PATH);
  }

  test.each([
    ['ownedLedger', buildSharedLedger([TEST_USER_ID, 'user2'])],
    ['joinedLedger', buildSharedLedger(['user2', TEST_USER_ID])],
  ] as const)('first says what happens to the %s', async (role, ledger) => {
    await renderApp({ route: 'DeleteAccount', prepareFakes: ({ backend }) => backend.server.writeRecords([ledger]) });

    expect(screen.getByText(t(`account.deletion.${role}.message`))).toBeOnTheScreen();
  });

  test('a wrong password deletes nothing', async () => {
    const app = await renderApp({ route: 'DeleteAccount' });

    await confirmDeletion('wrong');

    expect(screen.getByText(t('auth.errors.wrongPassword'))).toBeOnTheScreen();
    expect(await listDeletionJobs(app)).toEqual([]);
  });

  test('starts the job and leaves nothing of the account on the phone', async () => {
    const app = await renderApp({ route: 'DeleteAccount', prepareFakes: queueRefusedTransaction });

    await confirmDeletion(TEST_LOGIN.password);

    expect(await listDeletionJobs(app)).toHaveLength(1);
    expect(JSON.stringify(app.services.storage.getEntries())).not.toContain(TEST_USER_ID);
    expect(screen.getByText(t('account.deletion.done'))).toBeOnTheScreen();
  });

  test('a wrong password deletes nothing after a request that failed on the network', async () => {
    const app = await renderApp({ route: 'DeleteAccount' });
    jest.spyOn(app.services.serverFunctions, 'callFunction').mockRejectedValueOnce(new ApiError('network'));
    await confirmDeletion(TEST_LOGIN.password);

    await submitPassword('wrong', t('account.deletion.confirm'));

    expect(screen.getByText(t('auth.errors.wrongPassword'))).toBeOnTheScreen();
    expect(await listDeletionJobs(app)).toEqual([]);
  });

  test('a second attempt completes a deletion whose response was lost', async () => {
    const { services } = await renderApp({ route: 'DeleteAccount' });
    const { callFunction } = services.serverFunctions;
    jest.spyOn(services.serverFunctions, 'callFunction').mockImplementationOnce(async (name, request) => {
      await callFunction(name, request);
      throw new ApiError('network');
    });
    await confirmDeletion(TEST_LOGIN.password);

    await pressText(t('account.deletion.confirm'));

    expect(findStorageKeys(services.storage, TEST_USER_ID)).toEqual([]);
  });
});

describe('analytics', () => {
  test('receives route names without their parameters', async () => {
    const { services, openRoute } = await renderApp({ route: 'Privacy' });

    await openRoute(['TransactionList', { title: 'Corner Bakery' }]);

    expect(services.analytics.screenViews.slice(-3)).toEqual(['Home', 'Privacy', 'TransactionList']);
  });

  test('has a type that refuses any other string', () => {
    type ScreenName = Parameters<TestServices['services']['analytics']['trackScreenView']>[0];
    const acceptsMerchant: 'Corner Bakery' extends ScreenName ? true : false = false;

    expect(acceptsMerchant).toBe(false);
  });
});
