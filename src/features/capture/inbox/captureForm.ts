import type { Instant } from '@safi/core/calendar';
import { getStatedTransaction, type CaptureEdits } from '@safi/core/capture';
import { listPaymentWallets, planCashWallet } from '@safi/core/ledger';
import type { AccountData, Capture, Wallet } from '@safi/core/records';
import { classifyEntry, getEntryInstant, type TransactionEntry } from '@safi/core/transactions';

import {
  getBlankFormValues,
  toFormValues,
  UNTRACKED_WALLET_ID,
  type TransactionFormValues,
} from '@/features/transactions';

/** Returns `data` with the Cash wallet that accepting a withdrawal or a deposit creates, so that the form can show it. */
export function addImpliedCashWallet(
  data: AccountData,
  { parsed, createdBy, updatedAt, deviceId }: Capture,
): AccountData {
  if (parsed?.type !== 'atm' && !parsed?.isCashDeposit) return data;
  const cashWallet: Wallet = {
    ...planCashWallet(data, parsed.currency).wallet,
    createdBy,
    updatedAt,
    deviceId,
    deleted: false,
  };
  return { ...data, wallets: [...data.wallets.filter(({ id }) => id !== cashWallet.id), cashWallet] };
}

/** The wallet is left empty unless the capture determines it. */
export function getCaptureFormValues(data: AccountData, capture: Capture): TransactionFormValues {
  const routed = getStatedTransaction(data, capture);
  if (routed) return toFormValues(data, routed);

  const wallets = listPaymentWallets(data);
  const accounts = wallets.filter(({ type }) => type !== 'cash');
  // In a wallet of the fee's currency, the form shows the fee as the text states it.
  const provisionalWallet =
    accounts.find(({ currency }) => currency === capture.parsed?.fee?.currency) ?? accounts[0] ?? wallets[0];
  const provisional = getStatedTransaction(data, capture, provisionalWallet?.id);
  const values = provisional ? toFormValues(data, provisional) : getBlankFormValues(data, capture.receivedAt);
  return { ...values, walletId: '', billedAmount: '', counterpartAmount: '' };
}

/** The form of an unreadable capture starts blank, so its defaults are the user's input too. */
function isBlankForm({ amount }: TransactionFormValues): boolean {
  return amount === '';
}

function getClassificationEdits(initial: TransactionFormValues, entry: TransactionEntry): CaptureEdits {
  const { kind, counterpartWalletId } = entry;
  if (kind !== initial.kind || isBlankForm(initial)) {
    return {
      type: kind === 'refund' ? 'income' : kind,
      direction: classifyEntry(entry).direction,
      isRefund: kind === 'refund',
      isOwnTransfer: kind === 'transfer',
      counterpartWalletId,
    };
  }
  const isCounterpartChanged =
    kind === 'transfer' && (counterpartWalletId ?? UNTRACKED_WALLET_ID) !== initial.counterpartWalletId;
  return isCounterpartChanged ? { isOwnTransfer: true, counterpartWalletId } : {};
}

/** Leaves out the unchanged labels and time, which would otherwise override those of a matched transaction. */
export function getCaptureEdits(
  initial: TransactionFormValues,
  entry: TransactionEntry,
  timeZone: string,
  now: Instant,
): CaptureEdits {
  const { amountMinor, currency, walletId, billedMinor, categoryId, merchant, note } = entry;
  const isTimeChanged = entry.date !== initial.date || entry.time !== initial.time;
  return {
    ...getClassificationEdits(initial, entry),
    amountMinor,
    currency,
    walletId,
    billedMinor,
    feeMinor: entry.feeMinor ?? 0,
    note,
    categoryId: categoryId === initial.categoryId && !isBlankForm(initial) ? undefined : categoryId,
    merchant: merchant === initial.merchant ? undefined : merchant,
    occurredAt: isTimeChanged ? getEntryInstant(entry, timeZone, now) : undefined,
  };
}
