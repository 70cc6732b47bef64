import type { Instant } from '@safi/core/calendar';
import { getBalanceChange, getWalletAmount, getWalletBalance } from '@safi/core/ledger';
import {
  findInPartitions,
  memoizeByPartition,
  type AccountData,
  type Capture,
  type Draft,
  type MonthPartition,
  type Transaction,
  type Wallet,
} from '@safi/core/records';

import type { TimeRange } from '../batch/recordIndex';
import { getOccurredAt, isParsedCapture, type ParsedCapture } from '../captureFields';
import { listWaitingAlerts } from '../review/waitingCaptures';
import { routeWallet } from '../routing/routeWallet';
import { hasSenderPattern } from '../routing/walletIdentity';
import { listBankOffsets } from './bankOffsets';

export interface BalanceCheck {
  /**
   * - `waiting`: the balances differ, but captures of the wallet still wait for review and may explain it.
   * - `rateMissing`: the difference appeared with the foreign payment `unconvertedTransactionId`.
   */
  status: 'matches' | 'differs' | 'waiting' | 'rateMissing';
  /** A transaction with no amount in the wallet's currency. */
  unconvertedTransactionId?: string;
  /** The latest alert that states a balance. */
  captureId: string;
  checkedAt: Instant;
  bankBalanceMinor: number;
  /** The bank's balance less the wallet's balance at `checkedAt`, without the part that `listBankOffsets` explains. */
  differenceMinor: number;
  /** The difference appeared after `appearedAfter` and by `appearedBy`. */
  appearedAfter: Instant;
  appearedBy: Instant;
}

interface StatedBalance {
  capture: ParsedCapture;
  occurredAt: Instant;
  balanceMinor: number;
}

/** Bounds the search for the alert at which a difference appeared. */
const MAX_COMPARED_ALERT_COUNT = 100;

const selectCaptures = memoizeByPartition(({ records }: MonthPartition<Draft<Capture>>) => {
  const captures = records.filter(isParsedCapture);
  return {
    withBalance: captures.filter(
      ({ parsed, state }) => parsed.balance && !parsed.isCreditCard && state !== 'discarded',
    ),
    pending: captures.filter(({ state }) => state === 'pending'),
  };
});

function belongsToWallet(data: AccountData, capture: ParsedCapture, wallet: Wallet): boolean {
  const walletId = capture.walletId ?? routeWallet(data, capture).wallet?.id;
  return walletId === wallet.id && !capture.isSenderUnconfirmed;
}

/** A redelivered text states the balance at the time of its original. */
function findOriginal(data: AccountData, capture: ParsedCapture): ParsedCapture | undefined {
  const original =
    capture.duplicateOfId === undefined ? capture : findInPartitions(data.captures, capture.duplicateOfId);
  return isParsedCapture(original) && original.state !== 'discarded' ? original : undefined;
}

/** Newest first. */
function listStatedBalances(data: AccountData, wallet: Wallet): StatedBalance[] {
  const balances: StatedBalance[] = [];
  for (const partition of data.captures) {
    for (const alert of selectCaptures(partition).withBalance) {
      const { balance } = alert.parsed;
      const capture = findOriginal(data, alert);
      if (!capture || balance?.currency !== wallet.currency || !belongsToWallet(data, capture, wallet)) continue;
      const occurredAt = getOccurredAt(capture, data.ledger.timeZone);
      if (occurredAt >= wallet.openingBalanceAt)
        balances.push({ capture, occurredAt, balanceMinor: balance.amountMinor });
    }
    if (balances.length >= MAX_COMPARED_ALERT_COUNT) break;
  }
  return balances.sort((first, second) => second.occurredAt - first.occurredAt).slice(0, MAX_COMPARED_ALERT_COUNT);
}

function getDifference(
  data: AccountData,
  wallet: Wallet,
  { capture, occurredAt, balanceMinor }: StatedBalance,
): number {
  // The stated balance includes the alert's own transaction, even where that has a later time.
  const transaction =
    capture.transactionId === undefined ? undefined : findInPartitions(data.transactions, capture.transactionId);
  const laterMinor = transaction && transaction.occurredAt > occurredAt ? getBalanceChange(transaction, wallet.id) : 0;
  const differenceMinor = balanceMinor - getWalletBalance(data, wallet, occurredAt) - laterMinor;
  if (differenceMinor === 0) return 0;
  const offsets = listBankOffsets(data, wallet, occurredAt);
  return offsets.includes(differenceMinor) ? 0 : differenceMinor - (offsets[0] ?? 0);
}

function hasPendingCapture(data: AccountData, wallet: Wallet, checkedAt: Instant): boolean {
  return data.captures.some((partition) =>
    selectCaptures(partition).pending.some((capture) => {
      const occurredAt = getOccurredAt(capture, data.ledger.timeZone);
      return occurredAt >= wallet.openingBalanceAt && occurredAt <= checkedAt && belongsToWallet(data, capture, wallet);
    }),
  );
}

/** True when a capture in `range` that is unreadable or has no wallet yet may come from the wallet's bank. */
function hasUnroutedCapture(data: AccountData, wallet: Wallet, { startAt, endAt }: TimeRange): boolean {
  return listWaitingAlerts(data)
    .filter(({ receivedAt }) => receivedAt >= startAt && receivedAt <= endAt)
    .filter(({ sender }) => sender === '' || hasSenderPattern(wallet, sender))
    .some((capture) => !isParsedCapture(capture) || !routeWallet(data, capture).wallet);
}

const listUnconvertedTransactions = memoizeByPartition(({ records }: MonthPartition<Transaction>) =>
  records.filter((transaction) => getWalletAmount(transaction) === undefined),
);

function findUnconvertedTransaction(
  data: AccountData,
  wallet: Wallet,
  { startAt, endAt }: TimeRange,
): Transaction | undefined {
  return data.transactions
    .flatMap((partition) => listUnconvertedTransactions(partition))
    .find(({ walletId, occurredAt }) => walletId === wallet.id && occurredAt >= startAt && occurredAt <= endAt);
}

/**
 * A credit card's "available balance" is its unused limit. A prepaid or debit card opens with money on it, or has an alert
 * whose balance equals the wallet's.
 */
function mayStateCreditLimit(data: AccountData, wallet: Wallet, balances: StatedBalance[]): boolean {
  if (wallet.type !== 'card' || wallet.openingBalanceMinor > 0) return false;
  return balances.every((balance) => getDifference(data, wallet, balance) !== 0);
}

/** Compares the balance in the wallet's latest alert with its balance at that time. Undefined without such an alert. */
export function checkBalance(data: AccountData, wallet: Wallet): BalanceCheck | undefined {
  const balances = listStatedBalances(data, wallet);
  const [latest, ...earlierBalances] = balances;
  if (!latest || mayStateCreditLimit(data, wallet, balances)) return undefined;

  const checkedAt = latest.occurredAt;
  const differenceMinor = getDifference(data, wallet, latest);
  const check = { captureId: latest.capture.id, checkedAt, bankBalanceMinor: latest.balanceMinor, differenceMinor };
  if (differenceMinor === 0) return { ...check, status: 'matches', appearedAfter: checkedAt, appearedBy: checkedAt };

  let appearedBy = checkedAt;
  let appearedAfter = wallet.openingBalanceAt;
  for (const balance of earlierBalances) {
    if (getDifference(data, wallet, balance) !== differenceMinor) {
      appearedAfter = balance.occurredAt;
      break;
    }
    appearedBy = balance.occurredAt;
  }

  // A fix would count a second time what these records already state.
  const range = { startAt: appearedAfter, endAt: appearedBy };
  if (hasPendingCapture(data, wallet, checkedAt) || hasUnroutedCapture(data, wallet, range))
    return { ...check, status: 'waiting', appearedAfter, appearedBy };
  const unconvertedTransactionId = findUnconvertedTransaction(data, wallet, range)?.id;
  const status = unconvertedTransactionId === undefined ? 'differs' : 'rateMissing';
  return { ...check, status, unconvertedTransactionId, appearedAfter, appearedBy };
}
