import { countDaysBetween, type LocalDate } from '@safi/core/calendar';
import { findPrice, type DatedPrice, type RatePair } from '@safi/core/ledger';
import { scaleAmount } from '@safi/core/money';
import { sumBy } from '@safi/core/primitives';
import type { AccountData, MetalWeight } from '@safi/core/records';

import { PURE_GOLD_KARAT } from '../valuation';
import { getMetalValue, listMetalLines, type MetalLine } from './metalLines';
import { getMoneyLines, type MoneyLine } from './moneyLines';

const THRESHOLD_WEIGHT: MetalWeight = { metal: 'gold', karat: PURE_GOLD_KARAT, grams: '85' };
const ZAKAT_RATE = '0.025';
const MAX_PRICE_AGE_DAY_COUNT = 7;

/** Amounts are in the ledger's currency. */
export interface ZakatCalculation {
  assetLines: MoneyLine[];
  metalLines: MetalLine[];
  debtLine: MoneyLine;
  assetsMinor: number;
  /** Assets less debts due, floored at 0. */
  eligibleMinor: number;
  /** For one gram of 24 karat. */
  goldPrice?: DatedPrice & { isStale: boolean };
  /** Undefined without a gold price. */
  assessment?: ZakatAssessment;
  missingRates: RatePair[];
}

export interface ZakatAssessment {
  thresholdMinor: number;
  /** `eligibleMinor ÷ thresholdMinor`, at most 1. */
  thresholdRatio: number;
  isThresholdReached: boolean;
  dueMinor: number;
}

function assessZakat(eligibleMinor: number, thresholdMinor: number): ZakatAssessment {
  const isThresholdReached = eligibleMinor >= thresholdMinor;
  return {
    thresholdMinor,
    thresholdRatio: isThresholdReached ? 1 : eligibleMinor / thresholdMinor,
    isThresholdReached,
    dueMinor: isThresholdReached ? scaleAmount(eligibleMinor, ZAKAT_RATE) : 0,
  };
}

export function calculateZakat(data: AccountData, today: LocalDate): ZakatCalculation {
  const { assetLines, debtLine } = getMoneyLines(data, today);
  const metalLines = listMetalLines(data, today);
  const assetsMinor = sumBy([...assetLines, ...metalLines], ({ amountMinor }) => amountMinor);
  const eligibleMinor = Math.max(0, assetsMinor - debtLine.amountMinor);
  const price = findPrice(data, 'gold', data.ledger.currency, today);
  const thresholdMinor = getMetalValue(data, THRESHOLD_WEIGHT, today);
  return {
    assetLines,
    metalLines,
    debtLine,
    assetsMinor,
    eligibleMinor,
    goldPrice: price && { ...price, isStale: countDaysBetween(price.date, today) > MAX_PRICE_AGE_DAY_COUNT },
    assessment: thresholdMinor === undefined ? undefined : assessZakat(eligibleMinor, thresholdMinor),
    missingRates: [...assetLines, ...metalLines, debtLine].flatMap(({ missingRates }) => missingRates),
  };
}
