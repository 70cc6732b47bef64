import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  findObservation,
  findWallet,
  listWalletTransactions,
  planObservation,
  setCreditLimit,
} from '@safi/core/ledger';
import type { AccountData, RecordChange, Wallet } from '@safi/core/records';

export function requireWallet(data: AccountData, walletId: string): Wallet {
  const wallet = findWallet(data, walletId);
  if (!wallet) throw new RangeError(`walletId "${walletId}" is unknown`);
  return wallet;
}

/** Records that the wallet holds `balanceMinor` now, in its own currency. It is neither spending nor income. */
export function planCorrectBalance(
  data: AccountData,
  { walletId, balanceMinor }: { walletId: string; balanceMinor: number },
  now: Instant,
): RecordChange[] {
  // The correction also covers what is dated later today, such as a statement's rows at noon.
  const laterTransactions = listWalletTransactions(data, walletId, { startAt: now, endAt: now + DAY_MS });
  const observedAt = Math.max(
    now,
    findObservation(data, requireWallet(data, walletId))?.observedAt ?? now,
    ...laterTransactions.map(({ occurredAt }) => occurredAt),
  );
  return [planObservation(data, { walletId, kind: 'user', amountMinor: balanceMinor, observedAt })];
}

/** Sets a card's limit or an account's overdraft from `startAt` on. Without `startAt`, it corrects the latest one. */
export function planCreditLimit(
  data: AccountData,
  { walletId, limitMinor, startAt }: { walletId: string; limitMinor: number; startAt?: Instant },
): RecordChange[] {
  const wallet = requireWallet(data, walletId);
  const record = setCreditLimit(wallet, limitMinor, startAt ?? wallet.creditLimits?.at(-1)?.startAt ?? 0);
  return [{ collection: 'wallets', record }];
}
