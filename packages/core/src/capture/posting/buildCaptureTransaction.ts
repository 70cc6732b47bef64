import { getLocalDate } from '@safi/core/calendar';
import {
  buildTransaction,
  convertOnDate,
  findWallet,
  getOccurredAt,
  listPaymentWallets,
  planCashWallet,
} from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import type { AccountData, Direction, Draft, ParsedAlert, Transaction, Wallet } from '@safi/core/records';

import { getTransactionId, type ParsedCapture } from '../captureFields';
import type { CaptureRoute } from '../routing/routeCapture';
import { isIncomingTopUp } from '../routing/routeWallet';
import { hasLast4 } from '../routing/walletIdentity';
import type { CaptureEdits } from './captureEdits';

const SAVINGS_DESCRIPTION = /\b(?:to|from) (?:my )?savings?(?: account| pot)?$/i;

/** Two digits match a stranger's account once in a hundred transfers. */
const MIN_COUNTERPART_DIGIT_COUNT = 3;

/** Returns the own wallet that the text names or implies as the other side. A cash wallet may not exist yet. */
function findCounterpartWallet(data: AccountData, parsed: ParsedAlert, wallet: Wallet): Draft<Wallet> | undefined {
  if (parsed.type === 'atm' || parsed.isCashDeposit) return planCashWallet(data, parsed.currency).wallet;
  if (parsed.type === 'expense' || parsed.isRefund) return undefined;
  const last4 = parsed.counterpartLast4 ?? (isIncomingTopUp(parsed) ? parsed.last4 : undefined);
  if (last4 === undefined || last4.length < MIN_COUNTERPART_DIGIT_COUNT || hasLast4(wallet, last4)) return undefined;
  const wallets = listPaymentWallets(data).filter((candidate) => hasLast4(candidate, last4));
  return wallets.length === 1 ? wallets[0] : undefined;
}

/** A repayment that names only the card is a credit to that card, however the bank words it. */
function getDirection(parsed: ParsedAlert, wallet: Wallet): Direction {
  const isRepaidCard =
    parsed.isCardRepayment && parsed.isCreditCard && wallet.type === 'card' && !parsed.counterpartLast4;
  return isRepaidCard ? 'credit' : parsed.direction;
}

/** True for a transfer between two accounts that the user keeps in one wallet. */
function isWithinWallet({ type, merchant, last4, counterpartLast4 }: ParsedAlert, wallet: Wallet): boolean {
  if (type !== 'transfer' || merchant !== undefined || last4 === counterpartLast4) return false;
  return hasLast4(wallet, last4) && hasLast4(wallet, counterpartLast4);
}

/** Money that moves to or from savings stays the user's, even when no wallet tracks that account. */
function isSavingsTransfer({ type, merchant = '' }: ParsedAlert): boolean {
  return type === 'transfer' && SAVINGS_DESCRIPTION.test(merchant);
}

function getBilledMinor({ billed }: ParsedAlert, wallet: Wallet): number | undefined {
  return billed?.currency === wallet.currency && billed.amountMinor > 0 ? billed.amountMinor : undefined;
}

/** Returns the fee in the wallet's currency. */
function getFeeMinor(data: AccountData, parsed: ParsedAlert, wallet: Wallet, occurredAt: number): number | undefined {
  const { fee } = parsed;
  if (!fee || fee.amountMinor <= 0) return undefined;
  if (fee.currency === wallet.currency) return fee.amountMinor;
  const billedMinor = getBilledMinor(parsed, wallet);
  return fee.currency === parsed.currency && billedMinor
    ? scaleAmount(fee.amountMinor, billedMinor, parsed.amountMinor)
    : convertOnDate(data, fee, wallet.currency, getLocalDate(occurredAt, data.ledger.timeZone));
}

/** Returns the transaction that `capture` states on its own, before any match. */
export function buildCaptureTransaction(
  data: AccountData,
  capture: ParsedCapture,
  route: CaptureRoute & { wallet: Wallet },
  edits: CaptureEdits,
): Draft<Transaction> {
  const { parsed } = capture;
  const { wallet } = route;
  const occurredAt = edits.occurredAt ?? getOccurredAt(capture, data.ledger.timeZone);
  // The user's `isOwnTransfer` outranks the account that the text names.
  const impliedWallet = edits.isOwnTransfer === undefined ? findCounterpartWallet(data, parsed, wallet) : undefined;
  const counterpartWallet = findWallet(data, edits.counterpartWalletId) ?? impliedWallet;
  const feeMinor = edits.feeMinor ?? getFeeMinor(data, parsed, wallet, occurredAt);
  return buildTransaction(data, {
    id: getTransactionId(capture),
    captureId: capture.id,
    source: capture.channel,
    wallet,
    counterpartWallet: counterpartWallet?.id === wallet.id ? undefined : counterpartWallet,
    type: parsed.type,
    direction: edits.direction ?? getDirection(parsed, wallet),
    amountMinor: parsed.amountMinor,
    currency: parsed.currency,
    billedMinor: edits.billedMinor ?? getBilledMinor(parsed, wallet),
    isBilledByUser: edits.billedMinor === undefined ? undefined : true,
    feeMinor: feeMinor === 0 ? undefined : feeMinor,
    occurredAt,
    categoryId: edits.categoryId ?? route.categoryId,
    merchant: edits.merchant ?? route.merchant,
    note: edits.note ?? parsed.note,
    reference: parsed.reference,
    isRefund: parsed.isRefund,
    isOwnTransfer:
      edits.isOwnTransfer ?? (isWithinWallet(parsed, wallet) || isSavingsTransfer(parsed) || parsed.isCardRepayment),
  });
}
