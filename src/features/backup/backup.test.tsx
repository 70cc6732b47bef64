import { readBackup, writeBackup } from '@safi/core/backup';
import { runTaskSync } from '@safi/core/primitives';
import {
  buildTestBudget,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
  type TestRecords,
} from '@safi/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildInboxRecords, buildTestAlert } from '~/dev/fixtures/inboxRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const records = {
  wallets: [buildTestWallet(), buildTestWallet({ id: 'cash', name: 'Pocket' })],
  transactions: [
    buildTestTransaction({ merchant: 'Zooba' }),
    buildTestTransaction({ merchant: 'Kiosk', walletId: 'cash' }),
  ],
  budgets: [buildTestBudget({ monthlyLimitMinor: 100 })],
};
const proRecords = { ...records, entitlements: [TEST_PRO_ENTITLEMENT] };
const receiptRecords = { ...proRecords, transactions: [buildTestTransaction({ receiptPath: 'user1/receipts/a.jpg' })] };
const file = buildBackupFile(records);

function buildBackupFile(testRecords: TestRecords) {
  return runTaskSync(
    writeBackup({
      createdAt: TEST_NOW,
      userId: TEST_USER_ID,
      records: createTestAccount(testRecords).getRecords(),
      photosByFileName: new Map(),
    }),
  );
}

async function chooseFile(bytes: Uint8Array, accountRecords?: TestRecords) {
  const app = await renderApp({
    records: accountRecords,
    route: 'Backup',
    prepareFakes: ({ services }) => services.push.setPermission('granted'),
  });
  app.services.files.queueDocument('backup.zip', bytes);
  await pressText(app.t('backup.restore.chooseFile'));
  return app;
}

async function restoreFile(bytes = file) {
  const app = await chooseFile(bytes);
  await pressText(app.t('backup.restore.confirm'));
  await screen.findByText(app.t('backup.restore.done'));
  await flushUpdates();
  return app;
}

test('offers Pro on the free plan', async () => {
  const { t } = await renderApp({ records, route: 'Backup' });

  expect(screen.getByText(t('common.actions.seePro'))).toBeOnTheScreen();
});

test('shares a backup without the entitlement', async () => {
  const { t, services } = await renderApp({ records: proRecords, route: 'Backup' });

  await pressText(t('backup.create'));
  await screen.findByText(/^Last made/);

  const content = services.files.sharedFiles[0]?.content as Uint8Array;
  expect(
    runTaskSync(readBackup(content)).records.filter(({ collection }) => collection === 'transactions'),
  ).toHaveLength(2);
  expect(String.fromCharCode(...content)).not.toContain('entitlements');
});

test('renders the busy state before it reads the records', async () => {
  const { t, services } = await renderApp({ records: receiptRecords, route: 'Backup' });
  const getFile = jest.spyOn(services.mediaStore, 'getFile');

  fireEvent.press(screen.getByText(t('backup.create')));

  expect(screen.getByRole('button', { name: t('backup.create') })).toBeBusy();
  expect(getFile).not.toHaveBeenCalled();
  await screen.findByText(t('backup.omitted.title', { count: 1 }));
});

test('the preview writes nothing', async () => {
  const { t, getServerData } = await chooseFile(file);

  expect(await screen.findByText(t('backup.restore.previewTitle'))).toBeOnTheScreen();
  expect((await getServerData()).wallets).toEqual([]);
});

test('restores on the free plan', async () => {
  const { getServerData } = await restoreFile();

  expect((await getServerData()).transactions[0]?.records).toHaveLength(2);
});

test('a restore sends no budget notification', async () => {
  const { services } = await restoreFile();

  expect(services.push.shownNotifications).toEqual([]);
});

test.each(['posted', 'waiting'])('a restore shows no arrival banner for a %s bank text', async (captureState) => {
  const alert = buildTestAlert('Your card 2046 was charged EGP 140.00 at UBER');

  const { t } = await restoreFile(buildBackupFile(buildInboxRecords({ [captureState]: [alert] })));

  expect(screen.queryByText(/^(Added|New bank text:) .*Uber/)).toBeNull();
  expect(screen.getByText(t('backup.restore.done'))).toBeOnTheScreen();
});

describe('going back to a backup', () => {
  const editedRecords = {
    ...records,
    transactions: [{ ...records.transactions[0]!, amountMinor: 700 }, records.transactions[1]!],
  };

  async function chooseGoBack(accountRecords: TestRecords) {
    const app = await chooseFile(file, accountRecords);
    await pressText(app.t('backup.restore.modes.replace.title'));
    return app;
  }

  test('lists the edited amount', async () => {
    await chooseGoBack(editedRecords);

    expect(await screen.findByText(/Instead of .*7/)).toBeOnTheScreen();
  });

  test('Undo brings the edit back', async () => {
    const { t, getServerData } = await chooseGoBack(editedRecords);
    await screen.findByText(t('backup.restore.sections.changed'));
    await pressText(t('backup.restore.confirm'));

    await pressText(t('common.actions.undo'));
    await flushUpdates();

    expect((await getServerData()).transactions[0]?.records).toContainEqual(
      expect.objectContaining({ merchant: 'Zooba', amountMinor: 700 }),
    );
  });

  test('asks before it removes a transaction', async () => {
    const { t } = await chooseGoBack({ ...records, transactions: [...records.transactions, buildTestTransaction()] });
    await screen.findByText(t('backup.restore.sections.removed'));

    await pressText(t('backup.restore.confirm'));

    expect(await screen.findByText(t('backup.restore.removal.title'))).toBeOnTheScreen();
  });
});

test('names the fault of a damaged file', async () => {
  const { t } = await chooseFile(file.slice(0, 100));

  expect(await screen.findByText(t('backup.errors.damaged'))).toBeOnTheScreen();
});
