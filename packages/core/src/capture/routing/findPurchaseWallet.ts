import { listPaymentWallets } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';

import { getStatedAt, type Batch } from '../batch/batch';
import { getStatedBalance, type ParsedCapture } from '../captureFields';
import { REFUND_WINDOW_MS } from '../matching/findRefundedPurchase';
import { areNamesSimilar } from '../names/compareNames';
import { listSenderWallets } from './routeWallet';

/** For a credit with neither digits nor a balance: returns the sender's one wallet that paid that shop that amount. */
export function findPurchaseWallet(batch: Batch, credit: ParsedCapture): Wallet | undefined {
  const { direction, last4, merchant, amountMinor } = credit.parsed;
  if (direction !== 'credit' || merchant === undefined || last4 !== undefined || getStatedBalance(credit))
    return undefined;
  const statedAt = getStatedAt(batch, credit);
  const purchases = batch.texts
    .listNearest([amountMinor], statedAt, { startAt: statedAt - REFUND_WINDOW_MS, endAt: statedAt })
    .filter(({ parsed }) => parsed?.type === 'expense' && areNamesSimilar(parsed.merchant, merchant));
  const wallets = listSenderWallets(listPaymentWallets(batch.data), credit, batch.data.profile.country).filter(
    ({ id }) => purchases.some(({ walletId }) => walletId === id),
  );
  return wallets.length === 1 ? wallets[0] : undefined;
}
