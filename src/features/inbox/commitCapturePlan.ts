import { listPostedCaptureIds } from '@safi/core/captures';
import { findInPartitions, type AccountData, type Capture, type RecordChange } from '@safi/core/records';

import type { RecordStore } from '../../storage/recordStore';

export type CapturePlanner = (data: AccountData) => RecordChange[];

/** Returns the current versions of the captures with `captureIds`. */
export function findCaptures(store: RecordStore, captureIds: readonly string[]): Capture[] {
  const partitions = store.state.getState().personalData?.captures ?? [];
  return captureIds.flatMap((captureId) => findInPartitions(partitions, captureId) ?? []);
}

/** Commits to the personal ledger. Returns the captures whose state changed to `posted`. */
export async function commitCapturePlan(store: RecordStore, planChanges: CapturePlanner): Promise<Capture[]> {
  let postedIds: string[] = [];
  await store.commitPersonalChanges((data) => {
    const changes = planChanges(data);
    postedIds = listPostedCaptureIds(changes).filter((id) => findInPartitions(data.captures, id)?.state !== 'posted');
    return changes;
  });
  return findCaptures(store, postedIds);
}
