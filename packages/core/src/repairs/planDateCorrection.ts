import { DAY_MS, getLocalDate, type Instant } from '@safi/core/calendar';
import { isLedgerOwner } from '@safi/core/ledger';
import { planRetractions } from '@safi/core/plans';
import {
  findInPartitions,
  type AccountData,
  type RecordChange,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

/** True for a statement row or a text from the SMS inbox, which an opening balance can already include. */
function isImportedHistory(data: AccountData, { source, captureId }: Transaction): boolean {
  const capture = captureId === undefined ? undefined : findInPartitions(data.captures, captureId);
  return source === 'import' || capture?.deviceSource === 'history';
}

/** Returns the latest instant up to `now` from which everything that was logged in `wallet` changes its balance. */
function estimateOpeningInstant(data: AccountData, wallet: Wallet, now: Instant): Instant {
  const oldestTransaction = data.transactions
    .flatMap(({ records }) => records)
    .filter(({ walletId, counterpartWalletId }) => walletId === wallet.id || counterpartWalletId === wallet.id)
    .findLast((transaction) => !isImportedHistory(data, transaction));
  return Math.min(now, oldestTransaction?.occurredAt ?? now);
}

/** Reverts what a clock that ran ahead of `now` left in the ledger: rule postings and the time of typed balances. */
export function planDateCorrection(data: AccountData, now: Instant): RecordChange[] {
  if (!isLedgerOwner(data)) return [];
  const today = getLocalDate(now, data.ledger.timeZone);
  const walletChanges = data.wallets
    .filter(({ openingBalanceAt }) => openingBalanceAt > now)
    .map((wallet): RecordChange => ({
      collection: 'wallets',
      record: { ...wallet, openingBalanceAt: estimateOpeningInstant(data, wallet, now) },
    }));
  const observationChanges = data.observations
    .filter(({ kind, createdBy, observedAt }) => kind === 'user' && createdBy === data.profile.id && observedAt > now)
    .map((observation): RecordChange => ({ collection: 'observations', record: { ...observation, observedAt: now } }));
  return [
    ...walletChanges,
    ...observationChanges,
    ...data.recurringRules.flatMap((rule) => planRetractions(data, rule, today)),
  ];
}

/**
 * Tolerates a day of skew between devices. A clock that is behind gives the same result as one that was ahead, so
 * the user must confirm the date before `planDateCorrection` is committed.
 */
export function needsDateCorrection(data: AccountData, now: Instant): boolean {
  return planDateCorrection(data, now + DAY_MS).length > 0;
}
