import type { RecordStore } from '@/storage/recordStore';

const restoringStores = new WeakSet<RecordStore>();

export function isRestoringBackup(store: RecordStore): boolean {
  return restoringStores.has(store);
}

/** Runs `commitBackup` and announces none of its captures: the banner's Undo would delete their transactions. */
export async function restoreWithoutArrivalBanner(
  store: RecordStore,
  commitBackup: () => Promise<unknown>,
): Promise<void> {
  restoringStores.add(store);
  try {
    await commitBackup();
  } finally {
    restoringStores.delete(store);
  }
}
