import { AUTOMATIC_CASH_WALLET_ID } from '@safi/core/ledger';
import { listRules } from '@safi/core/plans';
import type { AccountData } from '@safi/core/records';

import { listRecentTransactions } from './walletHistory';

/** Why a wallet can be neither deleted nor moved to another currency. */
export type WalletRestriction = 'automaticCash' | 'referenced';

/** Covers recurring rules and every collection whose records name a wallet in a `walletId` field. */
function isWalletReferenced(data: AccountData, walletId: string): boolean {
  const lists: (readonly object[])[] = [
    ...Object.values(data).filter(Array.isArray),
    ...data.captures.map(({ records }) => records),
  ];
  return (
    listRecentTransactions(data, walletId, 1).length > 0 ||
    listRules(data).some(({ template }) => [template.walletId, template.counterpartWalletId].includes(walletId)) ||
    lists.some((records) => records.some((record) => 'walletId' in record && record.walletId === walletId))
  );
}

export function getWalletRestriction(data: AccountData, walletId: string): WalletRestriction | undefined {
  if (walletId.startsWith(`${AUTOMATIC_CASH_WALLET_ID}_`)) return 'automaticCash';
  return isWalletReferenced(data, walletId) ? 'referenced' : undefined;
}
