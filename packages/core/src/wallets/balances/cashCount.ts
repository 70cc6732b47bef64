import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  getBalanceChange,
  getWalletBalance,
  isCoveredByObservation,
  listGaps,
  listWalletTransactions,
} from '@safi/core/ledger';
import {
  deriveId,
  previewChanges,
  type AccountData,
  type RecordChange,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import { planCorrectBalance, requireWallet } from './planCorrectBalance';
import { planPostGap, type GapPosting } from './planPostGap';

/** Nobody remembers what was left before an older withdrawal. */
const MAX_WITHDRAWAL_AGE_MS = 7 * DAY_MS;

/** A count of the cash in `wallet`: just before `withdrawal`, or else now. */
export interface CashCount {
  wallet: Wallet;
  withdrawal?: Transaction;
}

function getCountInstant(withdrawal: Transaction): Instant {
  return withdrawal.occurredAt - 1;
}

/** Returns what the entries say that the wallet held at the time of the count, in its currency. */
export function getExpectedCash(data: AccountData, { wallet, withdrawal }: CashCount): number {
  return getWalletBalance(data, wallet, withdrawal && getCountInstant(withdrawal)) ?? 0;
}

/** Returns the cash that left with no entry; negative when `countedMinor` is more than expected. */
export function getMissingCash(data: AccountData, count: CashCount, countedMinor: number): number {
  return getExpectedCash(data, count) - countedMinor;
}

/** Returns a count for each cash wallet that still held money before its latest withdrawal and was not counted since. */
export function listDueCashCounts(data: AccountData, now: Instant): Required<CashCount>[] {
  return data.wallets
    .filter(({ type, archived }) => type === 'cash' && !archived)
    .flatMap((wallet) => {
      const [withdrawal] = listWalletTransactions(data, wallet.id, {
        startAt: now - MAX_WITHDRAWAL_AGE_MS,
        endAt: Infinity,
      })
        .filter((transaction) => isOwnWithdrawal(data, transaction, wallet))
        .sort((first, second) => second.occurredAt - first.occurredAt);
      if (!withdrawal || isCoveredByObservation(data, wallet, getCountInstant(withdrawal))) return [];
      return getExpectedCash(data, { wallet, withdrawal }) > 0 ? { wallet, withdrawal } : [];
    });
}

/** A withdrawal that was typed is a transfer into the cash wallet. */
function isOwnWithdrawal({ profile }: AccountData, transaction: Transaction, cashWallet: Wallet): boolean {
  const { createdBy, counterpartWalletId } = transaction;
  return (
    createdBy === profile.id && counterpartWalletId !== undefined && getBalanceChange(transaction, cashWallet.id) > 0
  );
}

function planCountObservation(data: AccountData, count: CashCount, amountMinor: number, now: Instant): RecordChange[] {
  const { wallet, withdrawal } = count;
  if (!withdrawal) return planCorrectBalance(data, { walletId: wallet.id, balanceMinor: amountMinor }, now);
  // The id is not that of the day's correction, which may be the observation that this count is compared with.
  const id = deriveId('cashCount', withdrawal.id);
  const observedAt = getCountInstant(withdrawal);
  const record = { id, ledgerId: data.ledger.id, walletId: wallet.id, kind: 'user' as const, amountMinor, observedAt };
  return [{ collection: 'observations', record }];
}

/** Records `countedMinor` as an observation, and posts the cash that is missing as `kind`. A surplus stays a gap. */
export function planCashCount(
  data: AccountData,
  { countedMinor, kind, note, ...count }: CashCount & Pick<GapPosting, 'kind' | 'note'> & { countedMinor: number },
  now: Instant,
): RecordChange[] {
  const wallet = requireWallet(data, count.wallet.id);
  const changes = planCountObservation(data, count, countedMinor, now);
  const countedData = previewChanges(data, changes, now);
  const gap = listGaps(countedData, wallet, now).find(({ id }) => changes.some(({ record }) => id.endsWith(record.id)));
  if (!gap || gap.amountMinor > 0) return changes;
  return [...changes, ...planPostGap(countedData, { walletId: wallet.id, gapId: gap.id, kind, note }, now)];
}
