import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  buildTransaction,
  findWallet,
  GAP_CANCELLATION_MS,
  getBalanceChange,
  isCreditWallet,
  isPostedGap,
  listDifferences,
  listGaps,
  rescaleSplits,
} from '@safi/core/ledger';
import { groupBy } from '@safi/core/primitives';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type MonthPartition,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';

import { requireWallet } from './planCorrectBalance';

export interface GapPosting extends Pick<Transaction, 'note'> {
  walletId: string;
  gapId: string;
  /** An `entry` is spending or income, or a credit card's repayment. An `adjustment` counts in no total. */
  kind: 'entry' | 'adjustment';
}

/** A statement older than this no longer replaces a posted gap by itself; its rows are matched as usual. */
const MAX_POSTED_GAP_AGE_MS = 366 * DAY_MS;

/** Posts an open gap under the gap's own id, so that two phones post it once. Returns no change for a closed gap. */
export function planPostGap(data: AccountData, posting: GapPosting, now: Instant): RecordChange[] {
  const wallet = requireWallet(data, posting.walletId);
  const gap = listGaps(data, wallet, now).find(({ id }) => id === posting.gapId);
  if (!gap) return [];

  const posted = findInPartitions(data.transactions, gap.id);
  const changeMinor = gap.amountMinor + (posted ? getBalanceChange(posted, wallet.id) : 0);
  const isCredit = changeMinor > 0;
  const isRepayment = posting.kind === 'entry' && isCredit && isCreditWallet(data, wallet);
  const creditType = isRepayment ? 'transfer' : 'income';
  const entryType = isCredit ? creditType : 'expense';
  const record = buildTransaction(data, {
    id: gap.id,
    wallet,
    type: posting.kind === 'entry' ? entryType : 'adjustment',
    direction: isCredit ? 'credit' : 'debit',
    amountMinor: Math.abs(changeMinor),
    currency: wallet.currency,
    occurredAt: gap.endAt,
    categoryId: isCredit ? 'otherIncome' : 'other',
    isOwnTransfer: isRepayment || undefined,
    note: posted?.note ?? posting.note,
    source: 'manual',
  });
  return [{ collection: 'transactions', record }];
}

const listPostedGaps = memoizeByPartition(({ records }: MonthPartition<Transaction>) => records.filter(isPostedGap));

/** Reduces `posted` to `unexplainedMinor`, or deletes it when nothing in its direction is left. */
function planReduction(posted: Transaction, unexplainedMinor: number): RecordChange | [] {
  const amountMinor = posted.direction === 'credit' ? unexplainedMinor : -unexplainedMinor;
  if (amountMinor >= posted.amountMinor || (amountMinor > 0 && posted.billedCurrency !== undefined)) return [];
  const record =
    amountMinor > 0 ? { ...posted, amountMinor, ...rescaleSplits(posted, amountMinor) } : { ...posted, deleted: true };
  return { collection: 'transactions', record, isGenerated: true };
}

/** Takes out of each posted gap the part that a later text, statement row or entry explains. Idempotent. */
export function planReplacePostedGaps(data: AccountData, now: Instant): RecordChange[] {
  const postedGaps = data.transactions
    .flatMap((partition) => listPostedGaps(partition))
    .filter(({ createdBy, occurredAt }) => createdBy === data.profile.id && now - occurredAt <= MAX_POSTED_GAP_AGE_MS);
  return [...groupBy(postedGaps, ({ walletId }) => walletId)].flatMap(([walletId, transactions]) => {
    const wallet = findWallet(data, walletId);
    if (!wallet) return [];
    const instants = transactions.map(({ occurredAt }) => occurredAt);
    const differences = listDifferences(data, wallet, {
      startAt: Math.min(...instants) - GAP_CANCELLATION_MS,
      endAt: Math.max(...instants) + GAP_CANCELLATION_MS,
    });
    const differenceById = new Map(differences.map((difference) => [difference.id, difference]));
    return transactions.flatMap((posted) => {
      const difference = differenceById.get(posted.id);
      // A waiting text may still be discarded, so it replaces nothing yet.
      return difference && !difference.hasWaitingText ? planReduction(posted, difference.amountMinor) : [];
    });
  });
}
