import type { DateRange, LocalDate } from '@safi/core/calendar';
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

const MAX_DATE = '9999-12-31';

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

export interface WalletStatement {
  wallet: Wallet;
  openingMinor: number;
  moneyInMinor: number;
  moneyOutMinor: number;
  closingMinor: number;
  lines: { entry: ExportEntry; balanceMinor: number }[];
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
export function listExportWallets(data: Pick<AccountData, 'wallets'>): Wallet[] {
  return data.wallets.filter((wallet) => !isAssetWallet(wallet));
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

/** `entries` run from the start of the range to the end of the history, so they lead back from today's balance. */
function buildStatement(
  data: AccountData,
  wallet: Wallet,
  entries: ExportEntry[],
  endDate: LocalDate,
): WalletStatement {
  const openingMinor = (getWalletBalance(data, wallet) ?? 0) - sumBy(entries, ({ changeMinor }) => changeMinor);
  let balanceMinor = openingMinor;
  const lines = entries
    .filter(({ transaction }) => transaction.localDate <= endDate)
    .map((entry) => {
      balanceMinor += entry.changeMinor;
      return { entry, balanceMinor };
    });
  return {
    wallet,
    openingMinor,
    moneyInMinor: sumBy(lines, ({ entry }) => Math.max(entry.changeMinor, 0)),
    moneyOutMinor: sumBy(lines, ({ entry }) => Math.max(-entry.changeMinor, 0)),
    closingMinor: balanceMinor,
    lines,
  };
}

export function buildExportReport(data: AccountData, { range, wallets }: ExportSelection): ExportReport {
  const transactionsSinceStart = getTransactionsInRange(data, { ...range, endDate: MAX_DATE }).reverse();
  const entriesSinceStart = listEntries(transactionsSinceStart, wallets);
  const entriesByWallet = groupBy(entriesSinceStart, ({ wallet }) => wallet);
  const entries = entriesSinceStart.filter(({ transaction }) => transaction.localDate <= range.endDate);
  const totals = calculateTotals(
    entries.filter(({ transaction, wallet }) => transaction.walletId === wallet.id).map((entry) => entry.transaction),
    data.ledger.currency,
  );
  return {
    range,
    entries,
    statements: wallets.map((wallet) => buildStatement(data, wallet, entriesByWallet.get(wallet) ?? [], range.endDate)),
    transactionCount: new Set(entries.map(({ transaction }) => transaction)).size,
    totals,
    hasMissingRate: totals.missingRateCount > 0 || entries.some(({ amountMinor }) => amountMinor === undefined),
  };
}
