import type { Transaction } from '@safi/core/records';
import { buildTestTexts, buildTestTransaction, type TestRecords } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { WALLET_IDS } from '../seed/data/wallets';

const DESCRIPTOR = 'FAWRYPF*AWLAD ABDO CAI';
const PAYMENT_DAYS_AGO = [1, 2, 3, 5, 12, 20, 31, 40, 44, 51, 58, 63, 75, 90, 101, 108, 115, 122, 135, 148];
const EVENING_HOUR_OFFSET = 8;
const UNSORTED = { walletId: WALLET_IDS.cash, categoryId: 'other' };

const SHOP_RECORDS = buildTestTexts(
  PAYMENT_DAYS_AGO.map((dayCount) => ({
    hour: EVENING_HOUR_OFFSET - dayCount * 24,
    change: -1_400.5 - dayCount,
    capture: { rawText: `${DESCRIPTOR} 20:15`, walletId: UNSORTED.walletId },
    parsed: { merchant: 'Awlad Abdo', occurredAt: 0, spans: [{ field: 'merchant', start: 0, end: DESCRIPTOR.length }] },
    transaction: { ...UNSORTED, merchant: 'Awlad Abdo' },
  })),
);

function buildPayments(...payments: Partial<Transaction>[]): TestRecords {
  return { transactions: payments.map((payment) => buildTestTransaction({ ...UNSORTED, ...payment })) };
}

export const scenarios: Scenario[] = [
  { name: 'shop', route: 'Sort', records: SHOP_RECORDS },
  {
    name: 'transfer',
    route: 'Sort',
    records: buildPayments(
      { type: 'transfer', merchant: 'Hany Adel', amountMinor: 90_000_00 },
      ...['2026-11-02', '2026-12-02', '2027-01-02'].map((localDate) => ({
        type: 'transfer' as const,
        amountMinor: 6_500_00,
        localDate,
      })),
    ),
    runSteps: ({ pressText }, { language }) => pressText(language === 'ar' ? 'سكن' : 'Housing'),
  },
  {
    name: 'unnamedPurchases',
    route: 'Sort',
    records: buildPayments({ amountMinor: 4_200_00 }, { amountMinor: 2_750_00, localDate: '2026-12-09' }),
  },
  {
    name: 'longName',
    route: 'Sort',
    records: buildPayments({ merchant: 'Madinet Nasr Arcade and Development Company', amountMinor: 1_250_000_50 }),
  },
  {
    name: 'skipped',
    account: 'empty',
    route: 'Sort',
    records: buildPayments({ merchant: 'Zahran' }, { categoryId: 'food', amountMinor: 900_00 }),
    runSteps: ({ pressText, t }) => pressText(t('categories.sort.skip')),
  },
  { name: 'finished', account: 'empty', route: 'Sort', records: buildPayments({ categoryId: 'food' }) },
  { name: 'homeOffer', records: SHOP_RECORDS },
  { name: 'insightsOffer', route: 'Insights', records: SHOP_RECORDS },
];
