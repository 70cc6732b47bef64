import { findWallet } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';

import { findLiveTransaction, listSourceCaptures, type Batch } from '../batch/batch';
import type { ParsedCapture } from '../captureFields';
import { stageBilledAmount } from '../posting/stageBilledAmount';
import { findBilledAmount, isWithinRateDeviation, listUnbilledNeighbours } from './findBilledAmount';

/** Gives a posted foreign payment the amount that the balances now show, unless a text, a row or the user gave one. */
export function reviseBilledAmount(batch: Batch, capture: ParsedCapture): void {
  const payment = findLiveTransaction(batch, capture.transactionId);
  const wallet = findWallet(batch.data, capture.walletId);
  if (!payment || !wallet || payment.walletId !== wallet.id || payment.isBilledByUser) return;
  if (payment.currency !== capture.parsed.currency || payment.amountMinor !== capture.parsed.amountMinor) return;
  if (listSourceCaptures(batch, payment).some(({ channel, parsed }) => channel === 'import' || parsed.billed)) return;
  const billedMinor = findBilledAmount(batch, wallet, capture);
  if (billedMinor === undefined || billedMinor === payment.billedMinor) return;
  stageBilledAmount(batch, payment, billedMinor);
  reviseUnbilledNeighbours(batch, capture);
}

function getBilledRatio(payment: Draft<Transaction> | undefined): number {
  return payment?.billedMinor ? payment.billedMinor / payment.amountMinor : 0;
}

/** The rate of a posted payment is evidence for or against the payments around it that have another rate. */
export function reviseUnbilledNeighbours(batch: Batch, capture: ParsedCapture): void {
  if (capture.walletId === undefined) return;
  const ratio = getBilledRatio(findLiveTransaction(batch, capture.transactionId));
  for (const neighbour of listUnbilledNeighbours(batch, capture.walletId, capture)) {
    if (!isWithinRateDeviation(getBilledRatio(findLiveTransaction(batch, neighbour.transactionId)), ratio))
      reviseBilledAmount(batch, neighbour);
  }
}
