import { listPaymentWallets } from '@safi/core/ledger';
import type { AccountData, Wallet } from '@safi/core/records';
import { includeCashWallet } from '@safi/core/wallets';

import type { EntryRow } from './previewQuickAdd';

/** Returns the wallets to choose from when the text of a transfer names no source, and otherwise none. */
export function listSourceWallets(data: AccountData, { item, transaction }: EntryRow): Wallet[] {
  if (item.kind !== 'transfer' || item.wallet || !transaction.isOwnTransfer) return [];
  return listPaymentWallets(includeCashWallet(data)).filter(
    ({ id, currency }) =>
      id === transaction.walletId || (id !== transaction.counterpartWalletId && currency === transaction.currency),
  );
}
