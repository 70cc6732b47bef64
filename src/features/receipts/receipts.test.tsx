import type { Transaction } from '@safi/core/records';
import { buildTestTransaction, buildTestWallet, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

async function openPurchase(fields: Partial<Transaction> = {}, isPro = true) {
  const app = await renderApp({
    records: {
      wallets: [buildTestWallet()],
      transactions: [buildTestTransaction({ id: 'kettle', ...fields })],
      entitlements: isPro ? [TEST_PRO_ENTITLEMENT] : [],
    },
    route: ['TransactionDetail', { transactionId: 'kettle' }],
    prepareFakes: ({ services }) => services.push.setPermission('granted'),
  });
  const { t, services } = app;
  const getPurchase = async () => (await app.getServerData()).transactions[0]?.records[0];

  async function takePhoto(byte: number) {
    services.photos.queuePhoto(Uint8Array.of(byte));
    await pressText(t('receipts.sources.camera'));
  }

  return {
    ...app,
    getPurchase,
    takePhoto,
    addPhoto: () => pressText(t('receipts.add')).then(() => takePhoto(1)),
    openPhotoMenu: async () => {
      await pressText(t('receipts.backedUpHint'));
      fireEvent.press(screen.getByRole('button', { name: t('receipts.change') }));
      await flushUpdates();
    },
    readPhoto: async () => services.mediaStore.getFile((await getPurchase())?.receiptPath ?? 'none'),
    listReminderTimes: () =>
      services.push
        .getScheduledNotifications()
        .filter(({ id }) => id.startsWith('warranty'))
        .map(({ deliverAt }) => new Date(deliverAt).toISOString()),
  };
}

test('stores a photo with its transaction', async () => {
  const { addPhoto, readPhoto } = await openPurchase();

  await addPhoto();

  expect(await readPhoto()).toEqual(Uint8Array.of(1));
});

test('replacing a photo deletes the previous file', async () => {
  const { addPhoto, openPhotoMenu, takePhoto, readPhoto, services } = await openPurchase();
  await addPhoto();

  await openPhotoMenu();
  await takePhoto(2);

  expect(await readPhoto()).toEqual(Uint8Array.of(2));
  expect(services.mediaStore.getStoredPaths()).toHaveLength(1);
});

test('a failed replacement keeps the previous photo', async () => {
  const { addPhoto, openPhotoMenu, takePhoto, readPhoto, services } = await openPurchase();
  await addPhoto();
  services.mediaStore.setDiskFull(true);

  await openPhotoMenu();
  await takePhoto(2);

  expect(await readPhoto()).toEqual(Uint8Array.of(1));
});

test('removes a photo after confirmation', async () => {
  const { t, addPhoto, openPhotoMenu, getPurchase, services } = await openPurchase();
  await addPhoto();

  await openPhotoMenu();
  await pressText(t('receipts.remove'));
  await pressText(t('common.actions.remove'));

  expect((await getPurchase())?.receiptPath).toBeUndefined();
  expect(services.mediaStore.getStoredPaths()).toEqual([]);
});

test('retries a failed write on the return to the foreground', async () => {
  const { t, addPhoto, readPhoto, services } = await openPurchase();
  services.mediaStore.setDiskFull(true);
  await addPhoto();
  expect(screen.getByText(t('receipts.pendingHint'))).toBeOnTheScreen();

  services.mediaStore.setDiskFull(false);
  act(() => services.appLifecycle.setState('background'));
  act(() => services.appLifecycle.setState('active'));
  await flushUpdates();

  expect(await readPhoto()).toEqual(Uint8Array.of(1));
});

test('a photo whose write failed survives a purge of the cache', async () => {
  const { t, addPhoto, readPhoto, services } = await openPurchase();
  services.mediaStore.setDiskFull(true);
  await addPhoto();
  services.files.deleteTemporaryFiles();
  services.mediaStore.setDiskFull(false);

  await pressText(t('common.actions.retry'));

  expect(await readPhoto()).toEqual(Uint8Array.of(1));
});

test('deletes the picked copy of a stored photo', async () => {
  const { addPhoto, services } = await openPurchase();

  await addPhoto();

  expect(services.photos.getPhotoIds()).toEqual([]);
});

test('offers the phone settings when the camera is denied', async () => {
  const { t, addPhoto, services } = await openPurchase();
  services.photos.setPermission('denied');

  await addPhoto();
  await pressText(t('common.actions.openSettings'));

  expect(services.links.settingsOpenCount).toBe(1);
});

test('says that a photo is on another phone', async () => {
  const { t } = await openPurchase({ receiptPath: 'user1/receipts/a.jpg' });

  expect(await screen.findByText(t('receipts.absentTitle'))).toBeOnTheScreen();
});

test('the free plan saves a warranty without reminders', async () => {
  const { t, getPurchase, listReminderTimes } = await openPurchase({}, false);

  await pressText(t('receipts.warranty.add'));
  await pressText('2 years');
  await pressText(t('common.actions.save'));

  expect((await getPurchase())?.warrantyUntil).toBe('2029-01-15');
  expect(listReminderTimes()).toEqual([]);
});

test('schedules the future reminders of a warranty with Pro', async () => {
  const { listReminderTimes } = await openPurchase({ warrantyUntil: '2027-02-01' });

  await waitFor(() => expect(listReminderTimes()).toEqual(['2027-01-25T08:00:00.000Z', '2027-01-31T08:00:00.000Z']));
});

test('lists a warranty with its remaining days', async () => {
  const { openRoute } = await openPurchase({ warrantyUntil: '2027-02-01' });

  await openRoute('Warranties');

  expect(await screen.findByText('17 days left')).toBeOnTheScreen();
});
