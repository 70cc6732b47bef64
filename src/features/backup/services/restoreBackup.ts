import {
  listReceiptPaths,
  planRestore,
  planUndoRestore,
  type Backup,
  type RestoreOptions,
  type RestorePlan,
} from '@safi/core/backup';
import type { AccountData, RecordChange } from '@safi/core/records';

import { reportRejections } from '@/diagnostics';
import { restoreWithoutArrivalBanner } from '@/features/capture';
import { restoreWithoutBudgetNotifications } from '@/features/reminders';
import type { DeviceServices } from '@/services/deviceServices';
import type { MediaStore } from '@/services/mediaStore';
import type { RecordStore } from '@/storage/recordStore';

type RestoreServices = Pick<DeviceServices, 'mediaStore' | 'clock' | 'push' | 'storage'>;

/** What a finished restore wrote. */
type RestoreResult = Pick<RestorePlan, 'effects' | 'photos'>;

function getStoreData(store: RecordStore, key: 'data' | 'personalData'): AccountData {
  const data = store.state.getState()[key];
  if (!data) throw new Error(`store has no ${key}`);
  return data;
}

function planStoreRestore(
  { clock }: RestoreServices,
  store: RecordStore,
  backup: Backup,
  options: RestoreOptions,
): RestorePlan {
  const data = getStoreData(store, 'personalData');
  return planRestore(backup, { ...options, data, records: store.listRecords(), now: clock.getNow() });
}

async function commitWithoutBanner(store: RecordStore, planChanges: () => RecordChange[]): Promise<AccountData> {
  await restoreWithoutArrivalBanner(store, () => store.commitPersonalChanges(planChanges));
  return getStoreData(store, 'data');
}

async function deletePhotos(mediaStore: MediaStore, photos: RestorePlan['photos']): Promise<void> {
  await reportRejections(
    'deleteReceiptFile',
    photos.map(({ path }) => mediaStore.deleteFile(path)),
  );
}

/** Writes nothing. `photos` holds only the files that this device lacks. */
export async function previewRestore(
  services: RestoreServices,
  store: RecordStore,
  backup: Backup,
  options: RestoreOptions = {},
): Promise<RestorePlan> {
  const plan = planStoreRestore(services, store, backup, options);
  const uris = await Promise.all(plan.photos.map(({ path }) => services.mediaStore.getDisplayUri(path)));
  return { ...plan, photos: plan.photos.filter((_, index) => uris[index] === undefined) };
}

/** Writes the photos, then every record in one commit. If either step fails, the new photos are deleted again. */
export async function restoreBackup(
  services: RestoreServices,
  store: RecordStore,
  backup: Backup,
  options: RestoreOptions = {},
): Promise<RestoreResult> {
  const { mediaStore } = services;
  const previewedState = store.state.getState();
  let plan = await previewRestore(services, store, backup, options);
  const { photos } = plan;
  await restoreWithoutBudgetNotifications(services, async () => {
    try {
      for (const { path, bytes } of photos) await mediaStore.putFile(path, bytes);
      return await commitWithoutBanner(store, () => {
        // Sync may have changed a record while the photos were written.
        if (store.state.getState() !== previewedState) plan = planStoreRestore(services, store, backup, options);
        return plan.changes;
      });
    } catch (error) {
      await deletePhotos(mediaStore, photos);
      throw error;
    }
  });
  return { effects: plan.effects, photos };
}

/** Puts every record back, and deletes the restored photos that no transaction uses afterwards. */
export async function undoRestore(
  services: RestoreServices,
  store: RecordStore,
  { effects, photos }: RestoreResult,
): Promise<void> {
  await restoreWithoutBudgetNotifications(services, () => commitWithoutBanner(store, () => planUndoRestore(effects)));
  const usedPaths = new Set(listReceiptPaths(store.listRecords()));
  await deletePhotos(
    services.mediaStore,
    photos.filter(({ path }) => !usedPaths.has(path)),
  );
}
