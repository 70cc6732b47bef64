import { findInPartitions } from '@safi/core/records';
import { buildTestTransaction, TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { findTrip } from '@safi/core/transactions';
import { fireEvent, screen } from '@testing-library/react-native';

import { EXCLUDED_TRIP_RECORDS, TRIP_RECORDS } from '~/dev/fixtures/tripRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

const entitlements = [TEST_PRO_ENTITLEMENT];
const records = { ...TRIP_RECORDS, entitlements };
const openTrip = () => renderApp({ records, route: ['TripDetail', { tripId: 'trip' }] });

test('offers Pro on the free plan', async () => {
  const { t } = await renderApp({ route: 'Trips' });

  expect(screen.getByText(t('common.actions.seePro'))).toBeOnTheScreen();
});

test.each([
  ['creates', undefined, ['Dubai', 'Siwa']],
  ['edits', 'trip', ['Siwa']],
])('%s a trip', async (_, tripId, expectedNames) => {
  const { t, getServerData } = await renderApp({ records, route: ['TripForm', { tripId }] });

  fireEvent.changeText(screen.getByLabelText(t('trips.form.name')), 'Siwa');
  await pressText(t('common.actions.save'));

  expect((await getServerData()).trips.map(({ name }) => name).sort()).toEqual(expectedNames);
});

test('saves a budget', async () => {
  const { getServerData } = await renderApp({ records, route: ['TripForm', { tripId: 'trip' }] });

  fireEvent.changeText(screen.getByLabelText(/Trip budget/), '12000');
  await pressText('Save');

  expect((await getServerData()).trips[0]?.budget).toEqual({ amountMinor: 12_000_00, currency: 'EGP' });
});

test('keeps a trip out of the month', async () => {
  const { getServerData } = await renderApp({ records, route: ['TripForm', { tripId: 'trip' }] });

  await pressText('Keep out of my month');
  await pressText('Save');

  expect((await getServerData()).trips[0]?.isExcludedFromBudget).toBe(true);
});

test('Home leads to the spending that an excluded trip still lacks', async () => {
  const { t } = await renderApp({ records: EXCLUDED_TRIP_RECORDS });

  await pressText('Add 1 payment to keep it out of your budget');

  expect(screen.getByText(t('trips.suggestions.title'))).toBeOnTheScreen();
});

test('deletes a trip', async () => {
  const { t, getServerData } = await openTrip();

  fireEvent.press(screen.getByRole('button', { name: t('trips.delete') }));
  await flushUpdates();

  expect((await getServerData()).trips).toEqual([]);
});

test('adds the suggested transactions', async () => {
  const { t, getServerData } = await openTrip();

  await pressText(t('trips.suggestions.title'));
  await pressText(t('trips.suggestions.add', { selectedCount: 1 }));

  expect(findInPartitions((await getServerData()).transactions, 'hotel')?.tripId).toBe('trip');
});

test('assigns a trip from the transaction', async () => {
  const { t, getServerData } = await renderApp({ records, route: ['TransactionDetail', { transactionId: 'hotel' }] });

  await pressText(t('trips.assign'));
  await pressText('Dubai');

  expect(findInPartitions((await getServerData()).transactions, 'hotel')?.tripId).toBe('trip');
});

test('a refund offers no change from the trip of its purchase', async () => {
  const transactions = [
    buildTestTransaction({ id: 'purchase', tripId: 'trip' }),
    buildTestTransaction({ id: 'refund', tripId: 'trip', direction: 'credit', isRefund: true, refundOfId: 'purchase' }),
  ];

  const { t } = await renderApp({
    records: { ...records, transactions },
    route: ['TransactionDetail', { transactionId: 'refund' }],
  });

  expect(screen.getByText('Dubai')).toBeOnTheScreen();
  expect(screen.queryByText(t('trips.change'))).toBeNull();
});

test('starts another trip from the transaction', async () => {
  const { t, getServerData } = await renderApp({ records, route: ['TransactionDetail', { transactionId: 'hotel' }] });

  await pressText(t('trips.assign'));
  await pressText(t('trips.create'));
  fireEvent.changeText(screen.getByLabelText(t('trips.form.name')), 'Siwa');
  await pressText(t('common.actions.save'));

  const data = await getServerData();
  expect(findTrip(data, findInPartitions(data.transactions, 'hotel')?.tripId)?.name).toBe('Siwa');
});

test('marks a total that lacks a rate', async () => {
  const { t } = await openTrip();

  expect(screen.getByText(t('trips.incompleteTotal'))).toBeOnTheScreen();
});

test('a trip stays readable without Pro', async () => {
  await renderApp({ records: TRIP_RECORDS, route: 'Trips' });

  await pressText('Dubai');

  expect(screen.getByText('Al Mallah')).toBeOnTheScreen();
});
