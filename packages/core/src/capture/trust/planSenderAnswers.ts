import type { Instant } from '@safi/core/calendar';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';
import { getSenderKey } from '@safi/core/reference';

import { addChanges, createBatch, findLiveTransaction, listChanges, type Batch } from '../batch/batch';
import { processCaptures } from '../posting/processCaptures';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { hasSenderPattern } from '../routing/walletIdentity';
import { eraseCapture } from './eraseCapture';
import { isMutedCapture } from './isTrustedCapture';
import { reconcileSenderTrust } from './reconcileSenderTrust';
import { planSenderDecision } from './senderDecisions';

function isSameSender(first: string, second: string): boolean {
  return getSenderKey(first) === getSenderKey(second);
}

/** "Yes, it is my bank": the sender's texts sync, and those that wait are processed like any bank's. */
export function planConfirmSender(data: AccountData, sender: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  addChanges(batch, planSenderDecision(data, sender, 'confirmed'));
  reconcileSenderTrust(batch);
  processCaptures(
    batch,
    listWaitingAlerts(data).filter((capture) => isSameSender(capture.sender, sender)),
  );
  return listChanges(batch);
}

function hasTransactions(batch: Batch, wallet: Wallet): boolean {
  return batch.data.transactions.some(({ records }) =>
    records.some(
      ({ id, walletId, counterpartWalletId }) =>
        (walletId === wallet.id || counterpartWalletId === wallet.id) && findLiveTransaction(batch, id),
    ),
  );
}

/** Deletes a wallet that was named after `sender` and holds nothing else. */
function deleteSenderWallet(batch: Batch, wallet: Wallet, sender: string): void {
  const isNamedAfterSender = getSenderKey(wallet.name).replace(/••\d+$/, '') === getSenderKey(sender);
  if (!isNamedAfterSender || wallet.senderPatterns.length > 0 || hasTransactions(batch, wallet)) return;
  addChanges(batch, [{ collection: 'wallets', record: { ...wallet, name: wallet.currency, deleted: true } }]);
}

/** "No": mutes `sender` and erases its texts, the deleted ones included, with every record that names it. */
export function planMuteSender(data: AccountData, sender: string, now: Instant): RecordChange[] {
  if (getSenderKey(sender) === '') throw new RangeError('sender must not be empty');
  const batch = createBatch(data, now);
  const wallets = data.wallets
    .filter((wallet) => hasSenderPattern(wallet, sender))
    .map((wallet) => ({
      ...wallet,
      senderPatterns: wallet.senderPatterns.filter((pattern) => !isSameSender(pattern, sender)),
    }));
  const formats = data.senderFormats
    .filter((format) => isSameSender(format.sender, sender))
    .map((format) => ({ ...format, sender: '', deleted: true }));
  addChanges(batch, [
    ...planSenderDecision(data, sender, 'muted'),
    ...wallets.map((record): RecordChange => ({ collection: 'wallets', record })),
    ...formats.map((record): RecordChange => ({ collection: 'senderFormats', record })),
  ]);

  reconcileSenderTrust(batch);
  for (const capture of data.captures.flatMap(({ deletedRecords }) => deletedRecords)) {
    if (isMutedCapture(batch.data, capture)) eraseCapture(batch, capture);
  }
  for (const wallet of wallets) deleteSenderWallet(batch, wallet, sender);
  return listChanges(batch);
}

/** "No" for a text with no sender, which leaves nothing to mute. */
export function planEraseCapture(data: AccountData, captureId: string, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  const capture = batch.captures.findById(captureId);
  if (capture) eraseCapture(batch, capture);
  return listChanges(batch);
}

/** The sender's next text asks again. Erased texts return only when the phone's past texts are read again. */
export function planUnmuteSender(data: AccountData, decisionId: string): RecordChange[] {
  const decision = data.senderDecisions.find(({ id }) => id === decisionId);
  return decision ? [{ collection: 'senderDecisions', record: { ...decision, deleted: true } }] : [];
}
