import { readBackup, selectBackupRecords, writeBackup } from '@safi/core/backup';
import { runTaskSync } from '@safi/core/primitives';
import { COLLECTIONS, getRecordPath, type StoredRecord } from '@safi/core/records';
import {
  buildTestTransaction,
  createTestAccount,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
} from '@safi/core/testing';

import { openRecordStore } from '@/storage/openRecordStore';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import { buildSeedRecords, SEED_ACCOUNTS } from '~/dev/seed';
import { listTransactions } from '~/test/sync/testPhone';
import { collectBackup } from './collectBackup';
import { restoreBackup, undoRestore } from './restoreBackup';

const PHOTO = Uint8Array.of(1, 2, 3);
const PATHS = ['user1/receipts/old.jpg', 'user1/receipts/new.jpg'];
const entitlements = [TEST_PRO_ENTITLEMENT];
const transactions = PATHS.map((receiptPath, index) =>
  buildTestTransaction({ receiptPath, occurredAt: TEST_NOW + index }),
);
const receiptRecords = createTestAccount({ entitlements, transactions }).getRecords();

async function openDevice(records: StoredRecord[], userId = TEST_USER_ID) {
  const services = createFakeDeviceServices();
  const store = await openRecordStore(services, userId);
  await store.replica.applyRemoteRecords(records);
  return { services, store };
}

async function openDeviceWithPhotos() {
  const device = await openDevice(receiptRecords);
  for (const path of PATHS) await device.services.mediaStore.putFile(path, PHOTO);
  return device;
}

async function createBackup({ services, store }: Awaited<ReturnType<typeof openDevice>>) {
  return runTaskSync(readBackup(runTaskSync(writeBackup((await collectBackup(services, store)).backup))));
}

test('backup then restore reproduces every record', async () => {
  const { userId } = SEED_ACCOUNTS.pro;
  const records = buildSeedRecords('pro', TEST_NOW);
  const accountRecords = records.filter(({ collection }) => ['root', 'server'].includes(COLLECTIONS[collection].scope));
  const { services, store } = await openDevice(accountRecords, userId);
  const indexByPath = (list: StoredRecord[]) =>
    Object.fromEntries(
      selectBackupRecords(list, userId).map((stored) => [
        getRecordPath(stored, userId),
        { ...stored.record, deviceId: '' },
      ]),
    );

  await restoreBackup(services, store, await createBackup(await openDevice(records, userId)));

  expect(indexByPath(store.listRecords())).toEqual(indexByPath(records));
});

test('restores the photos of records that are already on the device', async () => {
  const { services, store } = await openDevice(receiptRecords);

  await restoreBackup(services, store, await createBackup(await openDeviceWithPhotos()));

  expect(await Promise.all(PATHS.map(services.mediaStore.getFile))).toEqual([PHOTO, PHOTO]);
});

test('undoing a restore deletes its photos', async () => {
  const { services, store } = await openDevice(createTestAccount({ entitlements }).getRecords());
  const result = await restoreBackup(services, store, await createBackup(await openDeviceWithPhotos()));

  await undoRestore(services, store, result);

  expect(services.mediaStore.getStoredPaths()).toEqual([]);
});

test('keeps the newest photos within the limit', async () => {
  const { services, store } = await openDeviceWithPhotos();

  const { backup, omittedPhotoCount } = await collectBackup(services, store, PHOTO.length);

  expect([...backup.photosByFileName.keys()]).toEqual(['new.jpg']);
  expect(omittedPhotoCount).toBe(1);
});

test.each(['photo', 'record'])('changes nothing when a %s cannot be written', async (failingWrite) => {
  const backup = await createBackup(await openDeviceWithPhotos());
  const { services, store } = await openDevice(createTestAccount({ entitlements }).getRecords());
  if (failingWrite === 'photo') services.mediaStore.setDiskFull(true);
  else services.storage.failAfterWrites(0);

  await expect(restoreBackup(services, store, backup)).rejects.toThrow();

  expect(store.state.getState().data?.transactions).toEqual([]);
  expect(services.mediaStore.getStoredPaths()).toEqual([]);
});

test('a second restore completes one that was killed at any write', async () => {
  const backup = await createBackup(await openDeviceWithPhotos());
  for (let writeCount = 0, isComplete = false; !isComplete; writeCount += 1) {
    const { services, store } = await openDevice(createTestAccount({ entitlements }).getRecords());
    services.storage.killAfterWrites(writeCount);
    const [result] = await Promise.allSettled([restoreBackup(services, store, backup)]);
    isComplete = result.status === 'fulfilled';
    services.storage.clearFailures();
    const restartedStore = await openRecordStore(services, TEST_USER_ID);

    await restoreBackup(services, restartedStore, backup);

    expect(listTransactions(restartedStore)).toHaveLength(transactions.length);
    expect(await Promise.all(PATHS.map(services.mediaStore.getFile))).toEqual([PHOTO, PHOTO]);
  }
});
