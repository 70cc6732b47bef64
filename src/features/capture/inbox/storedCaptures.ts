import { createCaptureLookup, listPostedCaptureIds } from '@safi/core/capture';
import {
  findInPartitions,
  type AccountData,
  type Capture,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import type { CommitResult, RecordStore } from '@/storage';

type CapturePlanner = (data: AccountData) => RecordChange[];

/** Returns the current versions of the captures with `captureIds`. */
export function findCaptures(store: RecordStore, captureIds: readonly string[]): Capture[] {
  const findCapture = createCaptureLookup({ captures: store.state.getState().personalData?.captures ?? [] });
  return captureIds.flatMap((captureId) => findCapture(captureId) ?? []);
}

/** Returns the current version of the transaction that a posted capture created or joined. */
export function findCaptureTransaction(store: RecordStore, captureId: string): Transaction | undefined {
  const transactionId = findCaptures(store, [captureId])[0]?.transactionId;
  const partitions = store.state.getState().personalData?.transactions ?? [];
  return transactionId === undefined ? undefined : findInPartitions(partitions, transactionId);
}

/** Returns the captures whose state `commit` changed to `posted`. */
export function findPostedCaptures(store: RecordStore, { changes, previousData }: CommitResult): Capture[] {
  const findPreviousCapture = createCaptureLookup(previousData);
  const postedIds = listPostedCaptureIds(changes).filter((id) => findPreviousCapture(id)?.state !== 'posted');
  return findCaptures(store, postedIds);
}

/** Commits to the personal ledger. Returns the captures whose state changed to `posted`. */
export async function commitCapturePlan(store: RecordStore, planChanges: CapturePlanner): Promise<Capture[]> {
  return findPostedCaptures(store, await store.commitPersonalChanges(planChanges));
}
