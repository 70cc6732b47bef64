import type { AccountData, Draft, RecordChange, Wallet } from '@safi/core/records';

export const AUTOMATIC_CASH_WALLET_ID = 'cash';

const CASH_WALLET_NAMES = { en: 'Cash', ar: 'نقدي' };

/** Only the owner changes a ledger's wallets, rates, categories and budgets. */
export function isLedgerOwner({ ledger, profile }: Pick<AccountData, 'ledger' | 'profile'>): boolean {
  return ledger.ownerId === profile.id;
}

/** An asset wallet holds units at a price and has no transactions. */
export function isAssetWallet({ type }: Pick<Wallet, 'type'>): boolean {
  return type === 'gold' || type === 'silver' || type === 'shares' || type === 'fund';
}

export function findWallet(data: Pick<AccountData, 'wallets'>, walletId: string | undefined): Wallet | undefined {
  return data.wallets.find(({ id }) => id === walletId);
}

/** Returns the wallets that a new transaction can use. */
export function listPaymentWallets(data: Pick<AccountData, 'wallets'>): Wallet[] {
  return data.wallets.filter((wallet) => !wallet.archived && !isAssetWallet(wallet));
}

/** Returns the cash wallet in `currency`, with the change that creates it on first use. */
export function planCashWallet(
  data: Pick<AccountData, 'wallets' | 'ledger' | 'profile'>,
  currency: string,
): { wallet: Draft<Wallet>; changes: RecordChange[] } {
  const cashWallets = data.wallets.filter((wallet) => wallet.type === 'cash' && wallet.currency === currency);
  const existingWallet = cashWallets.find(({ archived }) => !archived) ?? cashWallets[0];
  if (existingWallet && !existingWallet.archived) return { wallet: existingWallet, changes: [] };

  const name = CASH_WALLET_NAMES[data.profile.language];
  const wallet: Draft<Wallet> = {
    id: `${AUTOMATIC_CASH_WALLET_ID}_${currency}`,
    ledgerId: data.ledger.id,
    name: currency === data.ledger.currency ? name : `${name} ${currency}`,
    type: 'cash',
    currency,
    openingBalanceMinor: 0,
    openingBalanceAt: data.profile.createdAt,
    senderPatterns: [],
    last4: [],
    ...existingWallet,
    archived: false,
  };
  // A generated change cannot restore a deleted record, so the app archives a cash wallet and never deletes it.
  return { wallet, changes: [{ collection: 'wallets', record: wallet, isGenerated: true }] };
}
