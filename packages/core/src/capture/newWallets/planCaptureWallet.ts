import type { Instant } from '@safi/core/calendar';
import { findWallet, getBalanceChange } from '@safi/core/ledger';
import { findInPartitions, type AccountData, type Draft, type RecordChange, type Wallet } from '@safi/core/records';

import { addChanges, createBatch, listChanges } from '../batch/batch';
import { getOccurredAt, isParsedCapture, type ParsedCapture } from '../captureFields';
import { preparePosting } from '../posting/preparePosting';
import { processCaptures } from '../posting/processCaptures';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { routeWallet } from '../routing/routeWallet';
import { buildWallet, mergeIdentifiers } from './buildWallet';

/** Opens `wallet` at its oldest waiting text, with the balance that the bank had before that payment. */
function addOpeningBalance(data: AccountData, wallet: Draft<Wallet>, now: Instant): Draft<Wallet> {
  const batch = createBatch(data, now);
  addChanges(batch, [{ collection: 'wallets', record: wallet }]);
  const { timeZone } = data.ledger;
  const [oldestCapture] = listWaitingAlerts(data)
    .filter(isParsedCapture)
    .filter((capture) => routeWallet(batch.data, capture).wallet?.id === wallet.id)
    .sort((first, second) => getOccurredAt(first, timeZone) - getOccurredAt(second, timeZone));
  if (!oldestCapture) return wallet;
  const { parsed, transaction } = preparePosting(batch, oldestCapture);
  const balance = wallet.type !== 'card' && parsed.balance?.currency === wallet.currency ? parsed.balance : undefined;
  return {
    ...wallet,
    openingBalanceAt: getOccurredAt(oldestCapture, timeZone),
    openingBalanceMinor: balance && transaction ? balance.amountMinor - getBalanceChange(transaction, wallet.id) : 0,
  };
}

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
export function planAddWalletForCapture(data: AccountData, captureId: string, now: Instant): RecordChange[] {
  const capture = findCombinedCapture(data, captureId, now);
  if (!capture || routeWallet(data, capture).wallet) return [];
  return planWalletChange(data, addOpeningBalance(data, buildWallet(data, capture), now), now);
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
