import { walletSchema, type AccountData, type Wallet } from '@safi/core/records';

export interface WalletGroups {
  /** Bank accounts, cards and mobile wallets. */
  accounts: Wallet[];
  cashAndAssets: Wallet[];
  archived: Wallet[];
}

/** True for the types that a bank or provider sends texts about. */
export function hasInstitution(type: Wallet['type']): boolean {
  return type === 'bank' || type === 'card' || type === 'mobile';
}

/** Each group is sorted by type, then oldest first. */
export function groupWallets(data: Pick<AccountData, 'wallets'>): WalletGroups {
  const types = walletSchema.shape.type.options;
  const wallets = [...data.wallets].sort(
    (first, second) =>
      types.indexOf(first.type) - types.indexOf(second.type) || first.openingBalanceAt - second.openingBalanceAt,
  );
  return {
    accounts: wallets.filter(({ archived, type }) => !archived && hasInstitution(type)),
    cashAndAssets: wallets.filter(({ archived, type }) => !archived && !hasInstitution(type)),
    archived: wallets.filter(({ archived }) => archived),
  };
}
