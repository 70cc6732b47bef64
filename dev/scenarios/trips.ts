import { buildTestTransaction, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';

import type { Scenario } from '../automation/scenario';
import { EXCLUDED_TRIP_RECORDS, TRIP_RECORDS } from '../fixtures/tripRecords';

const entitlements = [TEST_PRO_ENTITLEMENT];
const longTrip = {
  ...TRIP_RECORDS.trips[0]!,
  name: 'Umrah and two weeks in Istanbul with the whole family',
  currency: 'EGP',
};

export const scenarios: Scenario[] = [
  { name: 'list', route: 'Trips', records: { trips: TRIP_RECORDS.trips } },
  { name: 'budgetForm', route: ['TripForm', { tripId: 'dubai' }], height: 1000 },
  { name: 'homeOffer', account: 'empty', records: EXCLUDED_TRIP_RECORDS },
  { name: 'detail', route: ['TripDetail', { tripId: 'dubai' }], height: 1700 },
  {
    name: 'suggestions',
    route: ['TripDetail', { tripId: 'dubai' }],
    runSteps: ({ pressText, t }) => pressText(t('trips.suggestions.title')),
  },
  {
    name: 'missingRate',
    account: 'empty',
    records: { ...TRIP_RECORDS, entitlements },
    route: ['TripDetail', { tripId: 'trip' }],
  },
  {
    name: 'longValues',
    account: 'empty',
    records: {
      ...TRIP_RECORDS,
      entitlements,
      trips: [longTrip],
      transactions: [buildTestTransaction({ tripId: 'trip', categoryId: 'travel', amountMinor: 12_345_678_90 })],
    },
    route: ['TripDetail', { tripId: 'trip' }],
  },
  {
    name: 'noSpending',
    account: 'empty',
    records: { trips: TRIP_RECORDS.trips, entitlements },
    route: ['TripDetail', { tripId: 'trip' }],
  },
  { name: 'form', route: 'TripForm', runSteps: ({ pressText, t }) => pressText(t('common.actions.save')) },
  {
    name: 'assign',
    route: ['TransactionDetail', { transactionId: 'dubai_1' }],
    runSteps: ({ pressText, t }) => pressText(t('trips.change')),
  },
  { name: 'empty', account: 'empty', records: { entitlements }, route: 'Trips' },
  { name: 'locked', account: 'empty', route: 'Trips' },
  { name: 'lapsed', account: 'empty', records: TRIP_RECORDS, route: 'Trips' },
];
