import { addDays } from '@safi/core/calendar';
import { planRate } from '@safi/core/ledger';
import type { RecordChange } from '@safi/core/records';
import { planSaveTrip } from '@safi/core/transactions';

import { WALLET_IDS } from '../data/wallets';
import { getPastInstant, type SeedContext } from '../seedContext';
import { translateText } from '../seedText';
import { planSeedTransaction } from '../seedTransaction';

const START_DAYS_AGO = 76;
const NIGHT_COUNT = 3;

const PURCHASES = [
  { dayIndex: -12, merchant: 'EgyptAir', categoryId: 'travel', amountMinor: 6_850_00, currency: 'EGP' },
  { dayIndex: 0, merchant: 'Rove Downtown', categoryId: 'travel', amountMinor: 290_00, billedMinor: 3_915_00 },
  { dayIndex: 0, merchant: 'Dubai Metro', categoryId: 'transport', amountMinor: 50_00, billedMinor: 675_00 },
  { dayIndex: 1, merchant: 'Al Mallah', categoryId: 'food', amountMinor: 84_00, billedMinor: 1_134_00 },
  { dayIndex: 2, merchant: 'Bateel', categoryId: 'gifts', amountMinor: 165_00, billedMinor: 2_227_50 },
  { dayIndex: 3, merchant: 'Ravi Restaurant', categoryId: 'food', amountMinor: 62_00, billedMinor: 837_00 },
  // Unassigned, so that the trip has a suggestion.
  {
    dayIndex: 3,
    merchant: 'Dubai Duty Free',
    categoryId: 'shopping',
    amountMinor: 48_00,
    billedMinor: 648_00,
    tripId: undefined,
  },
];

export function seedTrips(context: SeedContext): RecordChange[] {
  const { data, isPro, today } = context;
  if (!isPro) return [];
  const startDate = addDays(today, -START_DAYS_AGO);
  const name = translateText({ en: 'Dubai weekend', ar: 'عطلة في دبي' }, data.profile.language);
  const trip = { id: 'dubai', name, startDate, endDate: addDays(startDate, NIGHT_COUNT), currency: 'AED' };
  return [
    ...planSaveTrip(data, { ...trip, budget: { amountMinor: 40_000_00, currency: 'EGP' }, isExcludedFromBudget: true }),
    planRate(data.ledger.id, { asset: 'AED', currency: 'EGP', price: '13.5', date: startDate, source: 'user' }),
    ...PURCHASES.map(({ dayIndex, ...purchase }, index) =>
      planSeedTransaction(data, {
        id: `${trip.id}_${index}`,
        walletId: WALLET_IDS.card,
        currency: trip.currency,
        tripId: trip.id,
        occurredAt: getPastInstant(context, START_DAYS_AGO - dayIndex, `1${index}:20`),
        ...purchase,
      }),
    ),
  ];
}
