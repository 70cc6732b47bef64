import type { LocalDate } from '@safi/core/calendar';
import { findPrice, type RatePair } from '@safi/core/ledger';
import type { AccountData, MetalWeight } from '@safi/core/records';
import Big from 'big.js';

import { calculateAssetValue, PURE_GOLD_KARAT } from '../valuation';
import { getGradeKey, getWorksheet } from './worksheet';

export interface MetalLine extends MetalWeight {
  /** In the ledger's currency. 0 while the metal's price is in `missingRates`. */
  amountMinor: number;
  isOverridden: boolean;
  missingRates: RatePair[];
}

/** Returns minor units of the ledger's currency, or undefined without a usable price. */
export function getMetalValue(
  data: AccountData,
  { metal, karat, grams }: MetalWeight,
  date: LocalDate,
): number | undefined {
  if (Number(grams) === 0) return 0;
  const { currency } = data.ledger;
  const unitPrice = findPrice(data, metal, currency, date);
  return unitPrice && calculateAssetValue({ units: grams, karat, currency }, unitPrice.price);
}

function sumWalletWeights(data: AccountData): Map<string, MetalWeight> {
  const weightsByGrade = new Map<string, MetalWeight>();
  for (const { type: metal, karat = PURE_GOLD_KARAT, units = '0' } of data.wallets) {
    if ((metal !== 'gold' && metal !== 'silver') || Number(units) === 0) continue;
    const key = getGradeKey({ metal, karat });
    const grams = new Big(units).plus(weightsByGrade.get(key)?.grams ?? 0).toFixed();
    weightsByGrade.set(key, { metal, karat, grams });
  }
  return weightsByGrade;
}

/** Returns one line for each karat of gold, purest first, then one for silver. */
export function listMetalLines(data: AccountData, today: LocalDate): MetalLine[] {
  const overridesByGrade = new Map(getWorksheet(data).metalOverrides.map((weight) => [getGradeKey(weight), weight]));
  return [...new Map([...sumWalletWeights(data), ...overridesByGrade])]
    .map(([key, weight]) => {
      const amountMinor = getMetalValue(data, weight, today);
      const missingRates = amountMinor === undefined ? [{ asset: weight.metal, currency: data.ledger.currency }] : [];
      return { ...weight, amountMinor: amountMinor ?? 0, isOverridden: overridesByGrade.has(key), missingRates };
    })
    .sort((first, second) => first.metal.localeCompare(second.metal) || second.karat - first.karat);
}
