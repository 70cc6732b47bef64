import { addMonths, type DateRange } from '@safi/core/calendar';
import { getLedgerAmount, getMovementKind, getTransactionsInRange } from '@safi/core/ledger';
import type { AccountData, Transaction } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';
import { getUnrefundedAmount } from '@safi/core/transactions';

const HISTORY_MONTH_COUNT = 4;
/** A charge must exceed the largest earlier one by this factor. */
const MIN_RATIO_TO_LARGEST = 1.5;
const THRESHOLDS = {
  merchant: { minSampleCount: 3, minRatioToMedian: 3 },
  category: { minSampleCount: 8, minRatioToMedian: 4 },
};

export interface UnusualCharge {
  transaction: Transaction;
  /** What it was compared with: the category replaces a merchant with too few payments. */
  basis: keyof typeof THRESHOLDS;
  /** Of the earlier payments, in the ledger's currency. */
  medianMinor: number;
  /** The charge divided by `medianMinor`, rounded. */
  multiple: number;
}

interface Sample {
  amounts: number[];
  largestMinor: number;
}

function getSample(samples: Map<string, Sample>, key: string): Sample {
  const sample = samples.get(key) ?? { amounts: [], largestMinor: 0 };
  samples.set(key, sample);
  return sample;
}

function addToSample(sample: Sample, amountMinor: number): void {
  sample.amounts.push(amountMinor);
  sample.largestMinor = Math.max(sample.largestMinor, amountMinor);
}

/** Returns the median of `sample` when `amountMinor` is an outlier of it. */
function findExceededMedian(sample: Sample, amountMinor: number, basis: UnusualCharge['basis']): number | undefined {
  const { amounts, largestMinor } = sample;
  const { minSampleCount, minRatioToMedian } = THRESHOLDS[basis];
  if (amounts.length < minSampleCount || amountMinor < largestMinor * MIN_RATIO_TO_LARGEST) return undefined;
  const medianMinor = [...amounts].sort((first, second) => first - second)[Math.floor(amounts.length / 2)];
  return medianMinor !== undefined && amountMinor >= medianMinor * minRatioToMedian ? medianMinor : undefined;
}

/** Oldest first. Scheduled payments, refunded charges and charges with no merchant are left out. */
export function listUnusualCharges(data: AccountData, range: DateRange): UnusualCharge[] {
  const history = getTransactionsInRange(data, {
    ...range,
    startDate: addMonths(range.startDate, -HISTORY_MONTH_COUNT),
  });
  const merchantSamples = new Map<string, Sample>();
  const categorySamples = new Map<string, Sample>();
  const charges: UnusualCharge[] = [];

  for (const transaction of history.reverse()) {
    const amountMinor = getLedgerAmount(transaction, data.ledger.currency);
    if (!amountMinor || transaction.link || getMovementKind(transaction) !== 'spending') continue;
    const merchantKey = getMerchantKey(transaction.merchant ?? '');
    const merchantSample = getSample(merchantSamples, merchantKey);
    const categorySample = getSample(categorySamples, transaction.categoryId);
    if (merchantKey !== '' && transaction.localDate >= range.startDate) {
      const basis = merchantSample.amounts.length >= THRESHOLDS.merchant.minSampleCount ? 'merchant' : 'category';
      const medianMinor = findExceededMedian(
        basis === 'merchant' ? merchantSample : categorySample,
        amountMinor,
        basis,
      );
      if (medianMinor)
        charges.push({ transaction, basis, medianMinor, multiple: Math.round(amountMinor / medianMinor) });
    }
    addToSample(merchantSample, amountMinor);
    addToSample(categorySample, amountMinor);
  }
  return charges.filter(({ transaction }) => getUnrefundedAmount(data, transaction) > 0);
}
