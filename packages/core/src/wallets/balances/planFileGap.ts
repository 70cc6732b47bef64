import { DAY_MS, type Instant } from '@safi/core/calendar';
import {
  buildTransaction,
  findWallet,
  GAP_CANCELLATION_MS,
  getBalanceChange,
  isCreditWallet,
  isFiledGap,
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

export interface GapFiling extends Pick<Transaction, 'note'> {
  walletId: string;
  gapId: string;
  /** An `entry` is spending or income, or a credit card's repayment. An `adjustment` counts in no total. */
  kind: 'entry' | 'adjustment';
}

/** A statement older than this no longer replaces a filed gap by itself; its rows are matched as usual. */
const MAX_FILED_GAP_AGE_MS = 366 * DAY_MS;

/** Posts an open gap under the gap's own id, so that two phones file it once. Returns no change for a closed gap. */
export function planFileGap(data: AccountData, filing: GapFiling, now: Instant): RecordChange[] {
  const wallet = requireWallet(data, filing.walletId);
  const gap = listGaps(data, wallet, now).find(({ id }) => id === filing.gapId);
  if (!gap) return [];

  const filed = findInPartitions(data.transactions, gap.id);
  const changeMinor = gap.amountMinor + (filed ? getBalanceChange(filed, wallet.id) : 0);
  const isCredit = changeMinor > 0;
  const isRepayment = filing.kind === 'entry' && isCredit && isCreditWallet(data, wallet);
  const creditType = isRepayment ? 'transfer' : 'income';
  const entryType = isCredit ? creditType : 'expense';
  const record = buildTransaction(data, {
    id: gap.id,
    wallet,
    type: filing.kind === 'entry' ? entryType : 'adjustment',
    direction: isCredit ? 'credit' : 'debit',
    amountMinor: Math.abs(changeMinor),
    currency: wallet.currency,
    occurredAt: gap.endAt,
    categoryId: isCredit ? 'otherIncome' : 'other',
    isOwnTransfer: isRepayment || undefined,
    note: filed?.note ?? filing.note,
    source: 'manual',
  });
  return [{ collection: 'transactions', record }];
}

const listFiledGaps = memoizeByPartition(({ records }: MonthPartition<Transaction>) => records.filter(isFiledGap));

/** Reduces `filed` to `unexplainedMinor`, or deletes it when nothing in its direction is left. */
function planReduction(filed: Transaction, unexplainedMinor: number): RecordChange | [] {
  const amountMinor = filed.direction === 'credit' ? unexplainedMinor : -unexplainedMinor;
  if (amountMinor >= filed.amountMinor || (amountMinor > 0 && filed.billedCurrency !== undefined)) return [];
  const record =
    amountMinor > 0 ? { ...filed, amountMinor, ...rescaleSplits(filed, amountMinor) } : { ...filed, deleted: true };
  return { collection: 'transactions', record, isGenerated: true };
}

/** Takes out of each filed gap the part that a later text, statement row or entry explains. Idempotent. */
export function planReplaceFiledGaps(data: AccountData, now: Instant): RecordChange[] {
  const filedGaps = data.transactions
    .flatMap((partition) => listFiledGaps(partition))
    .filter(({ createdBy, occurredAt }) => createdBy === data.profile.id && now - occurredAt <= MAX_FILED_GAP_AGE_MS);
  return [...groupBy(filedGaps, ({ walletId }) => walletId)].flatMap(([walletId, transactions]) => {
    const wallet = findWallet(data, walletId);
    if (!wallet) return [];
    const instants = transactions.map(({ occurredAt }) => occurredAt);
    const differences = listDifferences(data, wallet, {
      startAt: Math.min(...instants) - GAP_CANCELLATION_MS,
      endAt: Math.max(...instants) + GAP_CANCELLATION_MS,
    });
    const differenceById = new Map(differences.map((difference) => [difference.id, difference]));
    return transactions.flatMap((filed) => {
      const difference = differenceById.get(filed.id);
      // A waiting text may still be discarded, so it replaces nothing yet.
      return difference && !difference.hasWaitingText ? planReduction(filed, difference.amountMinor) : [];
    });
  });
}
