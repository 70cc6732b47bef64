import { readBackup, writeBackup } from '@safi/core/backup';
import { runTaskSync } from '@safi/core/progress';
import {
  buildTestBudget,
  buildTestTransaction,
  buildTestWallet,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
  createTestAccount,
} from '@safi/core/testing';
import { screen, waitFor } from '@testing-library/react-native';

import { flushUpdates } from '../../../test/components/flushUpdates';
import { pressText } from '../../../test/components/pressText';
import { renderApp } from '../../../test/components/renderApp';

const records = {
  wallets: [buildTestWallet(), buildTestWallet({ id: 'cash', name: 'Pocket' })],
  transactions: [
    buildTestTransaction({ merchant: 'Zooba' }),
    buildTestTransaction({ merchant: 'Kiosk', walletId: 'cash' }),
  ],
  budgets: [buildTestBudget({ monthlyLimitMinor: 100 })],
};
const proRecords = { ...records, entitlements: [TEST_PRO_ENTITLEMENT] };
const file = runTaskSync(
  writeBackup({
    createdAt: TEST_NOW,
    userId: TEST_USER_ID,
    records: createTestAccount(records).getRecords(),
    photosByFileName: new Map(),
  }),
);

async function chooseFile(bytes: Uint8Array) {
  const app = await renderApp({ route: 'Backup', prepare: ({ services }) => services.push.setPermission('granted') });
  app.services.files.queueDocument('backup.zip', bytes);
  await pressText(app.t('backup.restore.chooseFile'));
  return app;
}

async function restoreFile() {
  const app = await chooseFile(file);
  await pressText(app.t('backup.restore.confirm'));
  await screen.findByText(app.t('backup.restore.done'));
  await flushUpdates();
  return app;
}

test.each(['Export', 'Backup'] as const)('%s offers Pro on the free plan', async (route) => {
  const { t } = await renderApp({ records, route });

  expect(screen.getByText(t('common.actions.seePro'))).toBeOnTheScreen();
});

test('shares a CSV of the selected wallet', async () => {
  const { t, services } = await renderApp({ records: proRecords, route: ['Export', { walletId: 'cash' }] });

  await pressText(t('dataExport.formats.csv.name'));
  await pressText(t('dataExport.formats.csv.share'));

  await waitFor(() => expect(services.files.sharedFiles[0]?.content).toContain('Kiosk'));
  expect(services.files.sharedFiles[0]?.content).not.toContain('Zooba');
});

test('shares a PDF of the selected dates', async () => {
  const { t, services } = await renderApp({ records: proRecords, route: 'Export' });

  await pressText(t('transactions.filters.presets.lastMonth'));
  await pressText(t('dataExport.formats.pdf.share'));

  await waitFor(() => expect(services.files.sharedPdfs[0]?.name).toBe('Safi-2026-12-01-2026-12-31.pdf'));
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

test('the preview writes nothing', async () => {
  const { t, getServerData } = await chooseFile(file);

  expect(screen.getByText(t('backup.restore.previewTitle'))).toBeOnTheScreen();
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

test('names the fault of a damaged file', async () => {
  const { t } = await chooseFile(file.slice(0, 100));

  expect(screen.getByText(t('backup.errors.damaged'))).toBeOnTheScreen();
});
