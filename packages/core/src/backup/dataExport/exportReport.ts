import { addDays, getInstant, type DateRange, type LocalDate } from '@safi/core/calendar';
import {
  calculateTotals,
  getBalanceChange,
  getTransactionsInRange,
  getWalletAmount,
  getWalletBalance,
  isAssetWallet,
  type Totals,
} from '@safi/core/ledger';
import { groupBy, sumBy } from '@safi/core/primitives';
import type { AccountData, Transaction, Wallet } from '@safi/core/records';

import { assignMemberWallet, listMemberWallets } from './memberWallets';

export interface ExportSelection {
  range: DateRange;
  wallets: readonly Wallet[];
}

/** One transaction's effect on one wallet, in that wallet's currency. An own transfer has an entry per wallet. */
export interface ExportEntry {
  transaction: Transaction;
  wallet: Wallet;
  /** Negative for money out, without the fee. Undefined while no exchange rate is known. */
  amountMinor: number | undefined;
  feeMinor: number;
  /** The change of the balance, fee included. */
  changeMinor: number;
}

/** Its balances are undefined while the wallet's is unknown. */
export interface WalletStatement {
  wallet: Wallet;
  openingMinor: number | undefined;
  moneyInMinor: number;
  moneyOutMinor: number;
  /** The part of the change in the balance that no line explains. */
  correctionMinor: number;
  closingMinor: number | undefined;
  lines: { entry: ExportEntry; balanceMinor: number | undefined }[];
}

export interface ExportReport {
  range: DateRange;
  /** Oldest first. */
  entries: ExportEntry[];
  statements: WalletStatement[];
  transactionCount: number;
  totals: Totals;
  hasMissingRate: boolean;
}

/** Includes archived wallets, whose history still counts. */
export function listExportWallets(data: AccountData): Wallet[] {
  return data.wallets.filter((wallet) => !isAssetWallet(wallet)).concat(listMemberWallets(data));
}

/** Returns the shortest range that contains `today` and every transaction. */
export function getFullRange(data: Pick<AccountData, 'transactions'>, today: LocalDate): DateRange {
  const partitions = data.transactions.filter(({ records }) => records.length > 0);
  const outerTransactions = [partitions[0], partitions.at(-1)].flatMap((partition) => partition?.records ?? []);
  const dates = [today, ...outerTransactions.map(({ localDate }) => localDate)].sort();
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

function buildEntry(transaction: Transaction, wallet: Wallet): ExportEntry {
  const isCounterpart = wallet.id !== transaction.walletId;
  const changeMinor = getBalanceChange(transaction, wallet.id);
  const feeMinor = isCounterpart ? 0 : (transaction.feeMinor ?? 0);
  const statedMinor = isCounterpart ? transaction.counterpartAmountMinor : getWalletAmount(transaction);
  const amountMinor = statedMinor === undefined ? undefined : changeMinor + feeMinor;
  return { transaction, wallet, amountMinor, feeMinor, changeMinor };
}

function listEntries(transactions: readonly Transaction[], wallets: readonly Wallet[]): ExportEntry[] {
  const walletsById = new Map<string | undefined, Wallet>(wallets.map((wallet) => [wallet.id, wallet]));
  const entries: ExportEntry[] = [];
  for (const transaction of transactions) {
    const wallet = walletsById.get(transaction.walletId);
    const counterpartWallet = walletsById.get(transaction.counterpartWalletId);
    if (wallet) entries.push(buildEntry(transaction, wallet));
    if (counterpartWallet && counterpartWallet !== wallet) entries.push(buildEntry(transaction, counterpartWallet));
  }
  return entries;
}

function buildStatement(data: AccountData, wallet: Wallet, entries: ExportEntry[], range: DateRange): WalletStatement {
  const getBalanceBefore = (date: LocalDate): number | undefined =>
    getWalletBalance(data, wallet, getInstant(date, '00:00', data.ledger.timeZone) - 1);
  const openingMinor = getBalanceBefore(range.startDate);
  const closingMinor = getBalanceBefore(addDays(range.endDate, 1));
  let balanceMinor = openingMinor;
  const lines = entries.map((entry) => {
    if (balanceMinor !== undefined) balanceMinor += entry.changeMinor;
    return { entry, balanceMinor };
  });
  return {
    wallet,
    openingMinor,
    moneyInMinor: sumBy(entries, ({ changeMinor }) => Math.max(changeMinor, 0)),
    moneyOutMinor: sumBy(entries, ({ changeMinor }) => Math.max(-changeMinor, 0)),
    correctionMinor: (closingMinor ?? 0) - (balanceMinor ?? 0),
    closingMinor,
    lines,
  };
}

export function buildExportReport(data: AccountData, { range, wallets }: ExportSelection): ExportReport {
  const entries = listEntries(getTransactionsInRange(data, range).map(assignMemberWallet).reverse(), wallets);
  const entriesByWallet = groupBy(entries, ({ wallet }) => wallet);
  const totals = calculateTotals(
    entries.filter(({ transaction, wallet }) => transaction.walletId === wallet.id).map((entry) => entry.transaction),
    data.ledger.currency,
  );
  return {
    range,
    entries,
    statements: wallets.map((wallet) => buildStatement(data, wallet, entriesByWallet.get(wallet) ?? [], range)),
    transactionCount: new Set(entries.map(({ transaction }) => transaction)).size,
    totals,
    hasMissingRate: totals.missingRateCount > 0 || entries.some(({ amountMinor }) => amountMinor === undefined),
  };
}
