import type { LocalDate } from '@safi/core/calendar';
import { convertAmount, invertRate, type Money } from '@safi/core/money';
import { groupBy } from '@safi/core/primitives';
import { memoizeByPartition, type AccountData, type Rate, type RecordChange } from '@safi/core/records';

export interface DatedPrice {
  price: string;
  date: LocalDate;
}

export type RatePair = Pick<Rate, 'asset' | 'currency'>;

type RateData = Pick<AccountData, 'rates'>;

/** Both directions of a pair have the same key. */
export function getPairKey(asset: string, currency: string): string {
  return asset < currency ? `${asset} ${currency}` : `${currency} ${asset}`;
}

const indexNewestFirst = memoizeByPartition((rates: readonly Rate[]) => {
  const usableRates = rates.filter(({ price }) => Number(price) > 0);
  usableRates.sort(
    (first, second) => Date.parse(second.date) - Date.parse(first.date) || second.updatedAt - first.updatedAt,
  );
  return groupBy(usableRates, ({ asset, currency }) => getPairKey(asset, currency));
});

function getDatedPrice(rate: Rate, asset: string): DatedPrice {
  return { price: rate.asset === asset ? rate.price : invertRate(rate.price), date: rate.date };
}

/** Returns every price of `asset` in `currency` with its record, newest first. */
export function listPrices(data: RateData, { asset, currency }: RatePair): (DatedPrice & { rate: Rate })[] {
  const rates = indexNewestFirst(data.rates).get(getPairKey(asset, currency)) ?? [];
  return rates.map((rate) => ({ ...getDatedPrice(rate, asset), rate }));
}

/** Returns the latest price of `asset` in `currency` on or before `date`, else the earliest one after it. */
export function findPrice(data: RateData, asset: string, currency: string, date: LocalDate): DatedPrice | undefined {
  const rates = indexNewestFirst(data.rates).get(getPairKey(asset, currency)) ?? [];
  const earliestDate = rates.at(-1)?.date;
  const rate = rates.find((candidate) => candidate.date <= date || candidate.date === earliestDate);
  return rate && getDatedPrice(rate, asset);
}

/** Returns minor units of `targetCurrency`, or undefined when no rate is known. A missing rate is never taken as 1. */
export function convertOnDate(
  data: RateData,
  money: Money,
  targetCurrency: string,
  date: LocalDate,
): number | undefined {
  if (money.currency === targetCurrency) return money.amountMinor;
  const rate = findPrice(data, money.currency, targetCurrency, date);
  return rate && convertAmount(money, targetCurrency, rate.price);
}

/** A pair has one record per date and source. On the same date, the user's rate outranks an alert's. */
export function planRate(
  ledgerId: string,
  rate: Pick<Rate, 'asset' | 'currency' | 'price' | 'date' | 'source'>,
): RecordChange {
  const id = [rate.asset, rate.currency, rate.date, rate.source].join('_');
  return { collection: 'rates', record: { ...rate, id, ledgerId }, isGenerated: rate.source === 'alert' };
}
