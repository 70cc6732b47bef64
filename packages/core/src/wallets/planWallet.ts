import type { Instant } from '@safi/core/calendar';
import { findWallet, isAssetWallet } from '@safi/core/ledger';
import {
  MAX_UNIT_HISTORY_LENGTH,
  type AccountData,
  type Draft,
  type RecordChange,
  type Wallet,
} from '@safi/core/records';

import { planCorrectBalance } from './balances/planCorrectBalance';
import { getWalletRestriction } from './walletRestriction';

function assertUnrestricted(data: AccountData, walletId: string): void {
  const restriction = getWalletRestriction(data, walletId);
  if (restriction) throw new RangeError(`walletId "${walletId}" has the restriction "${restriction}"`);
}

/** Creates or replaces `wallet`. Changed `units` count from `now`. Throws when a restricted wallet changes currency. */
export function planSaveWallet(data: AccountData, wallet: Draft<Wallet>, now: Instant): RecordChange[] {
  const { currency, units, unitHistory = [] } = findWallet(data, wallet.id) ?? wallet;
  if (currency !== wallet.currency) assertUnrestricted(data, wallet.id);
  if (units === undefined || units === wallet.units) return [{ collection: 'wallets', record: wallet }];
  const nextHistory = [...unitHistory, { units, endedAt: now }].slice(-MAX_UNIT_HISTORY_LENGTH);
  return [{ collection: 'wallets', record: { ...wallet, unitHistory: nextHistory } }];
}

/** Archiving only hides a wallet. Its balance stays in net worth. */
export function planSetArchived(data: AccountData, walletId: string, archived: boolean): RecordChange[] {
  const wallet = findWallet(data, walletId);
  return wallet ? [{ collection: 'wallets', record: { ...wallet, archived } }] : [];
}

/** Archives the wallet and sets its balance or units to zero from `now`, which leaves past net worth unchanged. */
export function planCloseWallet(data: AccountData, walletId: string, now: Instant): RecordChange[] {
  const wallet = findWallet(data, walletId);
  if (wallet && isAssetWallet(wallet)) return planSaveWallet(data, { ...wallet, units: '0', archived: true }, now);
  return [...planCorrectBalance(data, { walletId, balanceMinor: 0 }, now), ...planSetArchived(data, walletId, true)];
}

/** Throws for a restricted wallet. */
export function planDeleteWallet(data: AccountData, walletId: string): RecordChange[] {
  assertUnrestricted(data, walletId);
  const wallet = findWallet(data, walletId);
  return wallet ? [{ collection: 'wallets', record: { ...wallet, deleted: true } }] : [];
}
