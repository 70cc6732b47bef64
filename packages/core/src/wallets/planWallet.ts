import { getLocalDate, type Instant } from '@safi/core/calendar';
import { findWallet, isAssetWallet } from '@safi/core/ledger';
import type { AccountData, Draft, RecordChange, Wallet } from '@safi/core/records';

import { planCorrectBalance } from './balances/planCorrectBalance';
import { planAssetTrade } from './planAssetTrade';
import { getWalletRestriction } from './walletRestriction';

function assertUnrestricted(data: AccountData, walletId: string): void {
  const restriction = getWalletRestriction(data, walletId);
  if (restriction) throw new RangeError(`walletId "${walletId}" has the restriction "${restriction}"`);
}

/** Creates or replaces `wallet`. Changed `units` are a correction, so they apply to the past too. Throws when a restricted wallet changes currency. */
export function planSaveWallet(data: AccountData, wallet: Draft<Wallet>): RecordChange[] {
  const { currency } = findWallet(data, wallet.id) ?? wallet;
  if (currency !== wallet.currency) assertUnrestricted(data, wallet.id);
  return [{ collection: 'wallets', record: wallet }];
}

/** Archiving only hides a wallet. Its balance stays in net worth. */
export function planSetArchived(data: AccountData, walletId: string, archived: boolean): RecordChange[] {
  const wallet = findWallet(data, walletId);
  return wallet ? [{ collection: 'wallets', record: { ...wallet, archived } }] : [];
}

/** Archives the wallet and sets its balance or units to zero from `now`, which leaves past net worth unchanged. */
export function planCloseWallet(data: AccountData, walletId: string, now: Instant): RecordChange[] {
  const wallet = findWallet(data, walletId);
  const date = getLocalDate(now, data.ledger.timeZone);
  if (wallet && isAssetWallet(wallet))
    return planAssetTrade(data, { ...wallet, units: '0', archived: true }, { date }, now);
  return [...planCorrectBalance(data, { walletId, balanceMinor: 0 }, now), ...planSetArchived(data, walletId, true)];
}

/** Throws for a restricted wallet. */
export function planDeleteWallet(data: AccountData, walletId: string): RecordChange[] {
  assertUnrestricted(data, walletId);
  const wallet = findWallet(data, walletId);
  return wallet ? [{ collection: 'wallets', record: { ...wallet, deleted: true } }] : [];
}
