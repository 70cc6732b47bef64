import { findReceiptPath, hasPro, setReceiptPath } from '@safi/core/account';
import { findInPartitions, type RecordChange, type Transaction } from '@safi/core/records';
import { getReceiptPath, listExpiredReceiptPaths } from '@safi/core/transactions';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { createErrorReporter, reportError } from '@/diagnostics';
import { defineLocalValue } from '@/preferences/localValue';
import type { DeviceServices } from '@/services/deviceServices';
import type { RecordStore } from '@/storage/recordStore';
import { createAccountMediaStore, type MediaServices } from './accountMediaStore';

type ReceiptServices = MediaServices & Pick<DeviceServices, 'photos' | 'idGenerator' | 'clock'>;
type TransactionAddress = Pick<Transaction, 'id' | 'ledgerId'>;

/** `pending`: the write failed and will be retried. `lost`: the picked file no longer exists. */
export type SaveOutcome = 'saved' | 'pending' | 'lost';

const pickedReceiptSchema = z.object({ id: z.string(), ledgerId: z.string(), photoId: z.string() });
type PickedReceipt = z.infer<typeof pickedReceiptSchema>;

/** The picked photos whose write failed, at most one per transaction. Each is kept until a retry succeeds. */
export const pendingReceipts = defineLocalValue('pendingReceipts', z.array(pickedReceiptSchema), []);

const mutex = new Mutex();

/** Deletes the picked photo that `photoId` replaces. */
async function setPendingPhoto(
  { storage, photos }: ReceiptServices,
  store: RecordStore,
  { id, ledgerId }: TransactionAddress,
  photoId: string | undefined,
): Promise<void> {
  const previous = (await pendingReceipts.readValue(storage, store.userId)).find((receipt) => receipt.id === id);
  await pendingReceipts.updateValue(storage, store.userId, (receipts) => [
    ...receipts.filter((receipt) => receipt.id !== id),
    ...(photoId === undefined ? [] : [{ id, ledgerId, photoId }]),
  ]);
  if (previous && previous.photoId !== photoId) photos.deletePhoto(previous.photoId);
}

/** A file that cannot be deleted only wastes space, so the failure is not reported. */
async function discardFile(
  services: ReceiptServices,
  { userId }: RecordStore,
  path: string | undefined,
): Promise<void> {
  if (path === undefined) return;
  await createAccountMediaStore(services, userId).deleteFile(path).catch(createErrorReporter('deleteReceiptFile'));
}

/** Returns the path that is unused after the commit: the replaced one, or `receiptPath` if the transaction is gone. */
async function commitReceiptPath(
  { clock }: ReceiptServices,
  store: RecordStore,
  { id, ledgerId }: TransactionAddress,
  receiptPath: string | undefined,
): Promise<string | undefined> {
  const { unusedPath } = await store.commitChanges((data) => {
    const transaction = findInPartitions(store.getLedgerData(ledgerId)?.transactions ?? [], id);
    if (!transaction) return { changes: [], unusedPath: receiptPath };
    if (receiptPath !== undefined && !hasPro(data, clock.getNow())) throw new Error('setting receiptPath requires Pro');
    const changes: RecordChange[] = [{ collection: 'transactions', record: setReceiptPath(transaction, receiptPath) }];
    return { changes, unusedPath: findReceiptPath(transaction) };
  });
  return unusedPath;
}

/** The previous photo is deleted only after the new one is stored and committed. */
async function writeReceipt(
  services: ReceiptServices,
  store: RecordStore,
  receipt: PickedReceipt,
): Promise<SaveOutcome> {
  const path = getReceiptPath(store.userId, `${services.idGenerator.createId()}.jpg`);
  try {
    const bytes = await services.photos.readPhoto(receipt.photoId);
    if (!bytes) return 'lost';
    await services.mediaStore.putFile(path, bytes);
    await discardFile(services, store, await commitReceiptPath(services, store, receipt, path));
    return 'saved';
  } catch (error) {
    reportError('writeReceiptFile', error);
    await discardFile(services, store, path);
    return 'pending';
  }
}

async function attemptSave(
  services: ReceiptServices,
  store: RecordStore,
  receipt: PickedReceipt,
): Promise<SaveOutcome> {
  const outcome = await writeReceipt(services, store, receipt);
  await setPendingPhoto(services, store, receipt, outcome === 'pending' ? receipt.photoId : undefined);
  if (outcome === 'saved') services.photos.deletePhoto(receipt.photoId);
  return outcome;
}

export function saveReceipt(
  services: ReceiptServices,
  store: RecordStore,
  receipt: PickedReceipt,
): Promise<SaveOutcome> {
  return mutex.runExclusive(async () => {
    // A pending photo is replaced first, or its retry after a kill would overwrite this one.
    const receipts = await pendingReceipts.readValue(services.storage, store.userId);
    if (receipts.some(({ id }) => id === receipt.id)) await setPendingPhoto(services, store, receipt, receipt.photoId);
    return attemptSave(services, store, receipt);
  });
}

export function retryPendingReceipts(services: ReceiptServices, store: RecordStore): Promise<SaveOutcome[]> {
  return mutex.runExclusive(async () => {
    const outcomes: SaveOutcome[] = [];
    for (const receipt of await pendingReceipts.readValue(services.storage, store.userId))
      outcomes.push(await attemptSave(services, store, receipt));
    return outcomes;
  });
}

export function removeReceipt(
  services: ReceiptServices,
  store: RecordStore,
  address: TransactionAddress,
): Promise<void> {
  return mutex.runExclusive(async () => {
    await setPendingPhoto(services, store, address, undefined);
    await discardFile(services, store, await commitReceiptPath(services, store, address, undefined));
  });
}

export async function deleteExpiredReceipts(services: ReceiptServices, store: RecordStore): Promise<void> {
  const ledgers = store.state.getState().personalData?.ledgers ?? [];
  const transactions = ledgers.flatMap(({ id }) => store.getLedgerData(id)?.transactions ?? []);
  for (const path of listExpiredReceiptPaths({ transactions }, services.clock.getNow()))
    await discardFile(services, store, path);
}
