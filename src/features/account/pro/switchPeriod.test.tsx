import { fireEvent, screen } from '@testing-library/react-native';

import { buildSubscriberRecords } from '~/dev/fixtures/proRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';

function renderMonthlyPlan() {
  const records = buildSubscriberRecords({ store: 'playStore', period: 'monthly' });
  return renderApp({ route: 'Pro', platform: 'android', records });
}

async function switchToYearly() {
  fireEvent.press(await screen.findByText('Switch to yearly'));
  await flushUpdates();
}

test('replaces the monthly subscription with one yearly subscription', async () => {
  const { t, services, getServerData } = await renderMonthlyPlan();
  services.billing.addPurchase('finished', undefined, 'monthly');

  await switchToYearly();

  await screen.findByText(t('pro.switchPeriod.done'));
  expect((await getServerData()).entitlement?.subscription).toMatchObject({ period: 'yearly', isBilledTwice: false });
});

test('starts no second subscription on a store account that has none', async () => {
  const { t, services } = await renderMonthlyPlan();

  await switchToYearly();

  await screen.findByText(t('pro.outcomes.noPurchase.title'));
  expect(services.billing.purchases).toEqual([]);
});

test('keeps the subscription of another Safi account', async () => {
  const { t, services, backend } = await renderMonthlyPlan();
  await backend.serverServices.database.setDocument('billingAccounts/otherUser', { accountToken: 'other' });
  const otherPurchase = services.billing.addPurchase('finished', 'other', 'monthly');

  await switchToYearly();

  await screen.findByText(t('pro.outcomes.otherAccount.title'));
  expect(services.billing.purchases).toEqual([otherPurchase]);
});
