import type { Instant } from '@safi/core/calendar';
import { getPairKey, isUnconverted, type RatePair } from '@safi/core/ledger';
import { memoizeByPartition, type AccountData, type MonthPartition, type Transaction } from '@safi/core/records';
import { findMissingRate } from '@safi/core/transactions';

import { getNetWorth } from '../netWorth/netWorth';
import { orientPair } from './ratePairs';

export interface MissingRate extends RatePair {
  transactionCount: number;
  affectsNetWorth: boolean;
}

const filterUnconverted = memoizeByPartition(({ records }: MonthPartition<Transaction>, ledgerCurrency: string) =>
  records.filter((transaction) => isUnconverted(transaction, ledgerCurrency)),
);

export function listIncompleteTransactions(data: AccountData): { transaction: Transaction; pair: RatePair }[] {
  return data.transactions
    .flatMap((partition) => filterUnconverted(partition, data.ledger.currency))
    .flatMap((transaction) => {
      const pair = findMissingRate(data, transaction);
      return pair ? { transaction, pair } : [];
    });
}

/** Lists each rate or price whose absence keeps an amount out of a total. */
export function listMissingRates(data: AccountData, now: Instant): MissingRate[] {
  const entriesByPair = new Map<string, MissingRate>();
  function getEntry(pair: RatePair): MissingRate {
    const key = getPairKey(pair.asset, pair.currency);
    const entry = entriesByPair.get(key) ?? { ...orientPair(data, pair), transactionCount: 0, affectsNetWorth: false };
    entriesByPair.set(key, entry);
    return entry;
  }

  for (const { pair } of listIncompleteTransactions(data)) getEntry(pair).transactionCount += 1;
  for (const { missingRate } of getNetWorth(data, now).unpricedHoldings) {
    if (missingRate) getEntry(missingRate).affectsNetWorth = true;
  }
  return [...entriesByPair.values()];
}
