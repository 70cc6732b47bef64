import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type Capture, type MonthPartition } from '@safi/core/records';

import { addChanges, stageCapture, type Batch } from '../batch/batch';
import { eraseCapture } from './eraseCapture';
import { getOperatorTextKind, isMutedCapture } from './isTrustedCapture';
import { markSenderTrust } from './markSenderTrust';
import { findSenderDecision } from './senderDecisions';

function getTrustKey(capture: Capture, country: string): string {
  const { id, sender, channel, state, isSenderUnconfirmed } = capture;
  if (sender === '' && channel === 'sms' && state !== 'posted') return id;
  return [channel, isSenderUnconfirmed, getOperatorTextKind(capture, country), sender].join();
}

/** The captures of one group are trusted alike, so one of them answers for all. */
const groupByTrust = memoizeByPartition(({ records }: MonthPartition<Capture>, country: string) => [
  ...groupBy(records, (capture) => getTrustKey(capture, country)).values(),
]);

/** A wallet that gained a muted sender outranks the mute. The intake function reads no wallets, so the mute must go. */
function unmuteWalletSenders(batch: Batch): void {
  for (const sender of batch.data.wallets.flatMap(({ senderPatterns }) => senderPatterns)) {
    const decision = findSenderDecision(batch.data, sender);
    if (decision?.status === 'muted')
      addChanges(batch, [{ collection: 'senderDecisions', record: { ...decision, deleted: true } }]);
  }
}

/** Brings the stored captures in line with the wallets and answers: marks and clears them, and erases the muted ones. */
export function reconcileSenderTrust(batch: Batch): void {
  unmuteWalletSenders(batch);
  const { captures, profile } = batch.data;
  for (const group of captures.flatMap((partition) => groupByTrust(partition, profile.country))) {
    const [sample] = group;
    if (!sample) continue;
    const isMuted = isMutedCapture(batch.data, sample);
    if (!isMuted && markSenderTrust(batch.data, sample) === sample) continue;
    for (const stored of group) {
      const capture = batch.captures.findById(stored.id) ?? stored;
      if (isMuted) eraseCapture(batch, capture);
      else stageCapture(batch, capture);
    }
  }
}
