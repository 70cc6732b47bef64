import { getLocalDate, type Instant } from '@safi/core/calendar';
import { getWalletBalance, isCoveredByObservation } from '@safi/core/ledger';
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

/** Says what dating a new entry, or the `edited` one, at `occurredAt` does to today's balance, where that is unusual. */
export function getDateEffect(
  data: AccountData,
  wallet: Wallet,
  occurredAt: Instant,
  edited?: Transaction,
): DateEffect | undefined {
  const localDate = getLocalDate(occurredAt, data.ledger.timeZone);
  const balanceMinor = edited && previewChangedBalance(data, wallet, { ...edited, occurredAt, localDate });
  const isCovered = isCoveredByObservation(data, wallet, occurredAt);
  if (balanceMinor === undefined) return isCovered ? { kind: 'covered' } : undefined;
  return isCovered ? { kind: 'becomesCovered', balanceMinor } : { kind: 'becomesUncovered' };
}
