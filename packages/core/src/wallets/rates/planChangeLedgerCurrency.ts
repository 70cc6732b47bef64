import type { LocalDate } from '@safi/core/calendar';
import { findPrice, getLedgerAmount, isLedgerOwner, listPrices, planRate } from '@safi/core/ledger';
import { calculateRate, convertAmount, isCurrencyCode, multiplyRates } from '@safi/core/money';
import {
  memoizeByPartition,
  type AccountData,
  type Budget,
  type RecordChange,
  type Transaction,
} from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';

import { applyRateChanges } from './planSaveRate';
import { listRatePairs } from './ratePairs';

export interface LedgerCurrencyChange {
  currency: string;
  /** Today's price of one unit of the ledger's present currency in `currency`. */
  price: string;
}

interface Conversion {
  /** Holds the present ledger and the entered rate. */
  data: AccountData;
  currency: string;
  /** Returns the price of the present currency in `currency` on `date`. */
  getPrice: (date: LocalDate) => string;
}

/** False when the user could not convert every transaction: only its author may change one. */
export function canChangeLedgerCurrency(data: AccountData): boolean {
  return (
    isLedgerOwner(data) &&
    data.transactions.every(({ records }) => records.every((transaction) => canChangeTransaction(data, transaction)))
  );
}

/** Converts the amount that was counted. A transaction that was not counted stays marked as lacking a rate. */
function planConvertTransaction({ data, currency, getPrice }: Conversion, transaction: Transaction): RecordChange[] {
  const countedMinor = getLedgerAmount(transaction, data.ledger.currency);
  // A rate left by an earlier currency change is ignored, because it may be the mistake that the user is correcting.
  const hasOriginalAmount = getLedgerAmount({ ...transaction, fxRate: undefined }, currency) !== undefined;
  if (countedMinor === undefined || hasOriginalAmount) return [];
  const price = getPrice(transaction.localDate);
  const counted = { amountMinor: countedMinor, currency: data.ledger.currency };
  const fxRate =
    transaction.currency === counted.currency ? price : multiplyRates(calculateRate(transaction, counted), price);
  return [{ collection: 'transactions', record: { ...transaction, fxRate, fxCurrency: currency } }];
}

/** A limit that still applies takes today's rate. One that was replaced takes the rate of its start date. */
function planConvertBudget({ data, currency, getPrice }: Conversion, budget: Budget, today: LocalDate): RecordChange[] {
  if (budget.currency !== data.ledger.currency) return [];
  const isReplaced = data.budgets.some(
    ({ categoryId, startDate }) =>
      categoryId === budget.categoryId && startDate > budget.startDate && startDate <= today,
  );
  const convertedMinor = convertAmount(
    { ...budget, amountMinor: budget.monthlyLimitMinor },
    currency,
    getPrice(isReplaced ? budget.startDate : today),
  );
  // A limit of 0 means "no limit", so rounding must not produce it.
  const monthlyLimitMinor = budget.monthlyLimitMinor === 0 ? 0 : Math.max(convertedMinor, 1);
  return [{ collection: 'budgets', record: { ...budget, currency, monthlyLimitMinor } }];
}

/** Quotes every third currency in the new one, for the dates after its latest direct rate. */
function planCrossRates({ data, currency, getPrice }: Conversion, today: LocalDate): RecordChange[] {
  const pairs = listRatePairs(data).filter(
    (pair) => pair.currency === data.ledger.currency && pair.asset !== currency && isCurrencyCode(pair.asset),
  );
  return pairs.flatMap((pair) => {
    const latestDirectDate = findPrice(data, pair.asset, currency, today)?.date ?? '';
    return listPrices(data, pair)
      .filter(({ date }, index, prices) => date > latestDirectDate && date !== prices[index - 1]?.date)
      .map(({ date, price }) =>
        planRate(data.ledger.id, {
          asset: pair.asset,
          currency,
          date,
          price: multiplyRates(price, getPrice(date)),
          source: 'user',
        }),
      );
  });
}

/**
 * Moves the ledger, its budgets and the counted amount of every transaction to `change.currency`, each at the rate
 * known for its date. Wallets and the original amounts keep their own currencies.
 */
export function planChangeLedgerCurrency(
  data: AccountData,
  change: LedgerCurrencyChange,
  today: LocalDate,
): RecordChange[] {
  const { ledger } = data;
  const { currency, price } = change;
  if (currency === ledger.currency) return [];
  if (!(Number(price) > 0)) throw new RangeError('change.price must be a positive decimal');
  if (!canChangeLedgerCurrency(data)) throw new RangeError(`ledger "${ledger.id}" has records of another user`);

  const rateChange = planRate(ledger.id, { asset: ledger.currency, currency, price, date: today, source: 'user' });
  const pricedData = applyRateChanges(data, [rateChange]);
  const getDatedPrice = memoizeByPartition((rateData: AccountData, date: LocalDate) =>
    findPrice(rateData, ledger.currency, currency, date),
  );
  const conversion: Conversion = {
    data: pricedData,
    currency,
    getPrice: (date) => getDatedPrice(pricedData, date)?.price ?? price,
  };
  return [
    rateChange,
    ...planCrossRates(conversion, today),
    ...data.budgets.flatMap((budget) => planConvertBudget(conversion, budget, today)),
    { collection: 'ledgers', record: { ...ledger, currency } },
    ...data.transactions.flatMap(({ records }) =>
      records.flatMap((transaction) => planConvertTransaction(conversion, transaction)),
    ),
  ];
}
