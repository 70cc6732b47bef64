import type { Instant } from '@safi/core/calendar';
import { findWallet } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type Draft, type RecordChange, type Wallet } from '@safi/core/records';

import { addChanges, createBatch, listChanges } from '../batch/batch';
import { isParsedCapture, type ParsedCapture } from '../captureFields';
import { preparePosting } from '../posting/preparePosting';
import { processCaptures } from '../posting/processCaptures';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { routeWallet } from '../routing/routeWallet';
import { buildWallet, mergeIdentifiers } from './buildWallet';

function planWalletChange(data: AccountData, wallet: Draft<Wallet>, now: Instant): RecordChange[] {
  const batch = createBatch(data, now);
  addChanges(batch, [{ collection: 'wallets', record: wallet }]);
  processCaptures(batch, listWaitingAlerts(data));
  return listChanges(batch);
}

/** Returns the capture with the digits that a text merged into it may have added. */
function findCombinedCapture(data: AccountData, captureId: string, now: Instant): ParsedCapture | undefined {
  const capture = findInPartitions(data.captures, captureId);
  return isParsedCapture(capture)
    ? { ...capture, parsed: preparePosting(createBatch(data, now), capture).parsed }
    : undefined;
}

/** Creates the wallet of a capture's unknown card or account. The other waiting captures follow. */
export function planAddWalletForCapture(
  data: AccountData,
  captureId: string,
  now: Instant,
  cardKind?: Wallet['cardKind'],
): RecordChange[] {
  const capture = findCombinedCapture(data, captureId, now);
  if (!capture || routeWallet(data, capture).wallet) return [];
  return planWalletChange(data, buildWallet(data, capture, cardKind), now);
}

/** Adds a capture's digits and sender to an existing wallet. The other waiting captures follow. */
export function planLinkWalletToCapture(
  data: AccountData,
  captureId: string,
  walletId: string,
  now: Instant,
): RecordChange[] {
  const capture = findCombinedCapture(data, captureId, now);
  const wallet = findWallet(data, walletId);
  return capture && wallet ? planWalletChange(data, mergeIdentifiers(wallet, buildWallet(data, capture)), now) : [];
}
