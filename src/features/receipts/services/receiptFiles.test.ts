import { TEST_LEDGER_ID, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import { createFakeBackend } from '~/dev/fakes/fakeBackend';
import { createFakeDeviceServices } from '~/dev/fakes/fakeDeviceServices';
import {
  buildServerRecord,
  buildTransactionChange,
  listTransactions,
  openTestStore,
  reopenStore,
} from '~/test/sync/testPhone';
import { retryPendingReceipts, saveReceipt } from './receiptFiles';

const PURCHASE = { id: 'kettle', ledgerId: TEST_LEDGER_ID };

async function openPhone() {
  const { store, storage } = await openTestStore([
    buildServerRecord(buildTransactionChange(PURCHASE)),
    buildServerRecord({ collection: 'entitlements', record: TEST_PRO_ENTITLEMENT }),
  ]);
  const services = { ...createFakeDeviceServices(), ...createFakeBackend().createClient(), storage };
  return {
    ...services,
    async savePhoto(byte: number) {
      services.photos.queuePhoto(Uint8Array.of(byte));
      await services.photos.pickPhoto('library');
      return saveReceipt(services, store, { ...PURCHASE, photoId: services.photos.getPhotoIds().at(-1)! });
    },
    async restartAndReadPhoto() {
      storage.clearFailures();
      const restartedStore = await reopenStore(storage);
      await retryPendingReceipts(services, restartedStore);
      return services.mediaStore.getFile(listTransactions(restartedStore)[0]!.receiptPath!);
    },
  };
}

test('a pending photo never replaces a newer one, after a kill at any write', async () => {
  for (let writeCount = 1, isComplete = false; !isComplete; writeCount += 1) {
    const phone = await openPhone();
    phone.mediaStore.setDiskFull(true);
    await phone.savePhoto(1);
    phone.mediaStore.setDiskFull(false);
    phone.storage.killAfterWrites(writeCount);
    isComplete = (await phone.savePhoto(2).catch(() => 'killed')) === 'saved';

    expect(await phone.restartAndReadPhoto()).toEqual(Uint8Array.of(2));
  }
});
