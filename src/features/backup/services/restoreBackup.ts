import { planRestore, type Backup, type RestorePlan } from '@safi/core/backup';
import type { AccountData } from '@safi/core/records';
import { planBackupRepairs } from '@safi/core/repairs';

import { reportRejections } from '@/diagnostics';
import { restoreWithoutArrivalBanner } from '@/features/capture';
import { restoreWithoutBudgetNotifications } from '@/features/reminders';
import type { DeviceServices } from '@/services/deviceServices';
import type { RecordStore } from '@/storage/recordStore';

type RestoreServices = Pick<DeviceServices, 'mediaStore' | 'clock' | 'push' | 'storage'>;

function getStoreData(store: RecordStore, key: 'data' | 'personalData'): AccountData {
  const data = store.state.getState()[key];
  if (!data) throw new Error(`store has no ${key}`);
  return data;
}

function planStoreRestore(
  { clock }: RestoreServices,
  store: RecordStore,
  backup: Backup,
  restoresDeleted: boolean,
): RestorePlan {
  const data = getStoreData(store, 'personalData');
  return planRestore(backup, { data, records: store.listRecords(), now: clock.getNow(), restoresDeleted });
}

/** Writes nothing. `photos` holds only the files that this device lacks. */
export async function previewRestore(
  services: RestoreServices,
  store: RecordStore,
  backup: Backup,
  restoresDeleted = false,
): Promise<RestorePlan> {
  const plan = planStoreRestore(services, store, backup, restoresDeleted);
  const uris = await Promise.all(plan.photos.map(({ path }) => services.mediaStore.getDisplayUri(path)));
  return { ...plan, photos: plan.photos.filter((_, index) => uris[index] === undefined) };
}

/** Writes the photos, then every record in one commit. If either step fails, the new photos are deleted again. */
export async function restoreBackup(
  services: RestoreServices,
  store: RecordStore,
  backup: Backup,
  restoresDeleted = false,
): Promise<void> {
  const { mediaStore } = services;
  const { photos } = await previewRestore(services, store, backup, restoresDeleted);
  await restoreWithoutBudgetNotifications(services, async () => {
    try {
      for (const { path, bytes } of photos) await mediaStore.putFile(path, bytes);
      // Planned again inside the commit queue, because sync may have changed a record in the meantime.
      await restoreWithoutArrivalBanner(store, () =>
        store.commitPersonalChanges((data) => {
          const { changes } = planStoreRestore(services, store, backup, restoresDeleted);
          const context = { now: services.clock.getNow(), findRecord: store.findRecord };
          return [...changes, ...planBackupRepairs(data, changes, context)];
        }),
      );
    } catch (error) {
      await reportRejections(
        'deleteReceiptFile',
        photos.map(({ path }) => mediaStore.deleteFile(path)),
      );
      throw error;
    }
    return getStoreData(store, 'data');
  });
}
