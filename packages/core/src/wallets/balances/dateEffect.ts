import { getLocalDate, type Instant } from '@safi/core/calendar';
import { findObservation, getWalletBalance, isCoveredByObservation } from '@safi/core/ledger';
import { previewChanges, type AccountData, type Transaction, type Wallet } from '@safi/core/records';

/**
 * - `covered`: the latest observation includes the entry, so today's balance stays.
 * - `becomesCovered`: the entry moves before that observation, and today's balance becomes `balanceMinor`.
 * - `becomesUncovered`: the entry moves after it, and starts to change today's balance.
 */
export type DateEffect = { kind: 'covered' | 'becomesUncovered' } | { kind: 'becomesCovered'; balanceMinor: number };

/** Returns today's balance of `wallet` once `record` is saved, or undefined when saving leaves it as it is. */
export function previewChangedBalance(data: AccountData, wallet: Wallet, record: Transaction): number | undefined {
  const preview = previewChanges(data, [{ collection: 'transactions', record }], record.updatedAt);
  const balanceMinor = getWalletBalance(preview, wallet);
  return balanceMinor === getWalletBalance(data, wallet) ? undefined : balanceMinor;
}

/** True when `wallet` is cash with no stated balance, and its assumed one takes a transfer with `otherWallet`. */
function changesAssumedCash(data: AccountData, wallet: Wallet, otherWallet: Wallet, occurredAt: Instant): boolean {
  const observation = findObservation(data, wallet);
  if (observation?.kind !== 'assumed' || wallet.openingBalanceMinor !== undefined) return false;
  return occurredAt > (findObservation(data, otherWallet, observation.observedAt)?.observedAt ?? Infinity);
}

/**
 * Says what dating a new entry, or the `edited` one, at `occurredAt` does to today's balance, where that is unusual.
 * `otherWallet` is the other side of a transfer.
 */
export function getDateEffect(
  data: AccountData,
  wallet: Wallet,
  occurredAt: Instant,
  edited?: Transaction,
  otherWallet?: Wallet,
): DateEffect | undefined {
  const localDate = getLocalDate(occurredAt, data.ledger.timeZone);
  const balanceMinor = edited && previewChangedBalance(data, wallet, { ...edited, occurredAt, localDate });
  const isCovered =
    isCoveredByObservation(data, wallet, occurredAt) &&
    !(otherWallet && changesAssumedCash(data, wallet, otherWallet, occurredAt));
  if (balanceMinor === undefined) return isCovered ? { kind: 'covered' } : undefined;
  return isCovered ? { kind: 'becomesCovered', balanceMinor } : { kind: 'becomesUncovered' };
}
