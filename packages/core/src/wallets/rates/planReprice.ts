import { buildTransaction, findPrice, findWallet, getPairKey, type RatePair } from '@safi/core/ledger';
import { memoizeByText } from '@safi/core/primitives';
import type { AccountData, Draft, Rate, RecordChange, Transaction } from '@safi/core/records';
import { canChangeTransaction } from '@safi/core/transactions';

/** `fxRate` is last, because it follows from `billedMinor`. */
const CONVERTED_FIELDS = ['billedMinor', 'counterpartAmountMinor', 'fxRate'] as const;
type ConvertedField = (typeof CONVERTED_FIELDS)[number];

function listTypedRates(rates: readonly Rate[], pair: RatePair): Rate[] {
  const pairKey = getPairKey(pair.asset, pair.currency);
  return rates.filter(({ asset, currency, source }) => source === 'user' && getPairKey(asset, currency) === pairKey);
}

function deriveFields(
  data: AccountData,
  transaction: Transaction,
  fields: readonly ConvertedField[],
): Draft<Transaction> {
  return buildTransaction(data, {
    ...transaction,
    ...Object.fromEntries(fields.map((field) => [field, undefined])),
    wallet: { id: transaction.walletId, currency: transaction.billedCurrency ?? transaction.currency },
    counterpartWallet: findWallet(data, transaction.counterpartWalletId),
  });
}

function hasConversion({ currency, billedCurrency, fxRate, counterpartCurrency = currency }: Transaction): boolean {
  return billedCurrency !== undefined || fxRate !== undefined || counterpartCurrency !== currency;
}

/**
 * Converts again the amounts that came from a typed rate of `pair` which was corrected or removed since `previousRates`.
 * A rate for a new date corrects nothing, and an amount that the bank or the user stated stays.
 */
export function planReprice(data: AccountData, pair: RatePair, previousRates: readonly Rate[]): RecordChange[] {
  const typedRates = listTypedRates(previousRates, pair);
  const correctedRates = listTypedRates(data.rates, pair).filter((rate) =>
    typedRates.some(({ date }) => date === rate.date),
  );
  const getPrice = (rates: Rate[], date: string): string | undefined =>
    findPrice({ rates }, pair.asset, pair.currency, date)?.price;
  const isCorrectedOn = memoizeByText(
    (date) => getPrice(typedRates, date) !== getPrice(correctedRates, date),
    Infinity,
  );
  const previousData = { ...data, rates: previousRates };

  return data.transactions
    .flatMap(({ records }) => records.filter(hasConversion))
    .filter((transaction) => isCorrectedOn(transaction.localDate) && canChangeTransaction(data, transaction))
    .flatMap((transaction): RecordChange[] => {
      const derivedFields = CONVERTED_FIELDS.filter(
        (field) => !(field === 'billedMinor' && transaction.isBilledByUser),
      ).filter((field) => deriveFields(previousData, transaction, [field])[field] === transaction[field]);
      const record = deriveFields(data, transaction, derivedFields);
      const hasChanged = derivedFields.some((field) => record[field] !== transaction[field]);
      return hasChanged ? [{ collection: 'transactions', record }] : [];
    });
}
