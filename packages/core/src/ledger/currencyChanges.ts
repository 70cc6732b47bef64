import type { LocalDate } from '@safi/core/calendar';
import { calculateRate, convertAmount, multiplyRates } from '@safi/core/money';
import {
  memoizeByPartition,
  type AccountData,
  type Budget,
  type Ledger,
  type MonthPartition,
  type MonthPartitions,
  type Rate,
  type Transaction,
} from '@safi/core/records';

import { listPrices, type DatedPrice } from './rates';
import { getLedgerAmount } from './spending';

/** One change of the ledger's currency, with the price of `source` in `target` on its date. */
interface CurrencyChange extends DatedPrice {
  source: string;
  target: string;
  /** The prices known for the dates before the change, newest first. */
  earlierPrices: DatedPrice[];
}

function listCurrencyChanges(ledger: Ledger, rates: readonly Rate[]): CurrencyChange[] {
  const { previousCurrencies = [] } = ledger;
  return previousCurrencies.map(({ currency: source, price, date }, index) => {
    const target = (previousCurrencies[index + 1] ?? ledger).currency;
    const earlierPrices = listPrices({ rates }, { asset: source, currency: target })
      .filter((earlier) => earlier.date < date)
      .map((earlier) => ({ price: earlier.price, date: earlier.date }));
    return { source, target, price, date, earlierPrices };
  });
}

/** No rate from the date of the change onward is read, so a new rate never changes a converted amount. */
function getPrice(change: CurrencyChange, date: LocalDate): string {
  const prices = [change, ...change.earlierPrices];
  const earliestDate = prices.at(-1)?.date;
  return (prices.find((known) => known.date <= date || known.date === earliestDate) ?? change).price;
}

function hasStatedAmount({ currency, billedCurrency, billedMinor }: Transaction, statedCurrency: string): boolean {
  return currency === statedCurrency || (billedCurrency === statedCurrency && billedMinor !== undefined);
}

/** A rate that only an earlier change can have given is replaced, because it may be the mistake that `change` corrects. */
function needsConversion(transaction: Transaction, { source, target, date }: CurrencyChange): boolean {
  if (hasStatedAmount(transaction, target)) return false;
  return transaction.fxCurrency !== target || (hasStatedAmount(transaction, source) && transaction.localDate <= date);
}

/** Converts the amount that was counted. A transaction that was not counted stays marked as lacking a rate. */
function convertTransaction(transaction: Transaction, changes: readonly CurrencyChange[]): Transaction {
  const change = changes.at(-1);
  if (!change || !needsConversion(transaction, change)) return transaction;
  const { source, target: fxCurrency } = change;
  const price = getPrice(change, transaction.localDate);
  if (transaction.currency === source) return { ...transaction, fxRate: price, fxCurrency };

  const amountMinor = getLedgerAmount(convertTransaction(transaction, changes.slice(0, -1)), source);
  if (amountMinor === undefined) return transaction;
  const fxRate = multiplyRates(calculateRate(transaction, { amountMinor, currency: source }), price);
  return { ...transaction, fxRate, fxCurrency };
}

/** A limit that applied on the date of the change takes that day's price. One that was replaced takes that of its start. */
function convertBudget(budget: Budget, budgets: readonly Budget[], changes: readonly CurrencyChange[]): Budget {
  const change = changes.at(-1);
  if (!change || budget.currency === change.target) return budget;
  const { monthlyLimitMinor: amountMinor, currency } = convertBudget(budget, budgets, changes.slice(0, -1));
  if (currency !== change.source) return budget;

  const isReplaced = budgets.some(
    ({ categoryId, startDate }) =>
      categoryId === budget.categoryId && startDate > budget.startDate && startDate <= change.date,
  );
  const price = isReplaced ? getPrice(change, budget.startDate) : change.price;
  // A limit of 0 means "no limit", so rounding must not produce it.
  const monthlyLimitMinor = amountMinor && Math.max(convertAmount({ amountMinor, currency }, change.target, price), 1);
  return { ...budget, currency: change.target, monthlyLimitMinor };
}

/** The changes are memoization keys as JSON, so a month keeps its identity when an unrelated rate or setting changes. */
const createChangeSerializer = memoizeByPartition((ledger: Ledger) =>
  memoizeByPartition((rates: readonly Rate[]) => JSON.stringify(listCurrencyChanges(ledger, rates))),
);

const convertPartition = memoizeByPartition((partition: MonthPartition<Transaction>, changesJson: string) => {
  const changes = JSON.parse(changesJson) as CurrencyChange[];
  return { ...partition, records: partition.records.map((transaction) => convertTransaction(transaction, changes)) };
});

const convertPartitions = memoizeByPartition((partitions: MonthPartitions<Transaction>, changesJson: string) =>
  partitions.map((partition) => convertPartition(partition, changesJson)),
);

const convertBudgets = memoizeByPartition((budgets: readonly Budget[], changesJson: string) => {
  const changes = JSON.parse(changesJson) as CurrencyChange[];
  return budgets.map((budget) => convertBudget(budget, budgets, changes));
});

/**
 * Returns the snapshot with its transactions and budgets in the ledger's present currency. They are converted on
 * reading, so a change of currency rewrites none of them and conflicts with no edit on another phone.
 */
export function applyCurrencyChanges(data: AccountData): AccountData {
  if (!data.ledger.previousCurrencies) return data;
  const changesJson = createChangeSerializer(data.ledger)(data.rates);
  return {
    ...data,
    transactions: convertPartitions(data.transactions, changesJson),
    budgets: convertBudgets(data.budgets, changesJson),
  };
}
