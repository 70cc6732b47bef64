import { act, screen } from '@testing-library/react-native';

import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';
import { FIRST_RETRY_DELAY_MS } from './hooks/useVerificationRetry';
import { STORE_TIMEOUT_MS } from './services/storeTimeouts';

const SUBSCRIBE_YEARLY = 'Subscribe for EGP 799.00 a year';
const UNANSWERED_REQUEST = new Promise<never>(() => undefined);

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs + 1));
  await flushUpdates();
}

beforeAll(() => jest.useFakeTimers());

test('a verification that fails once is retried with no action by the user', async () => {
  const { backend, services, getServerData } = await renderApp({ route: 'Pro' });
  const storeApi = backend.serverServices.stores[services.billing.store];
  jest.spyOn(storeApi, 'fetchSubscription').mockRejectedValueOnce(new Error('status 500'));
  await pressText(SUBSCRIBE_YEARLY);

  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect((await getServerData()).entitlement?.plan).toBe('pro');
});

test('a store that never lists its prices times out, and Retry loads them', async () => {
  const { t } = await renderApp({
    route: 'Pro',
    prepareFakes: ({ services }) =>
      void jest.spyOn(services.billing, 'getProducts').mockReturnValueOnce(UNANSWERED_REQUEST),
  });
  await advanceTime(STORE_TIMEOUT_MS);

  await pressText(t('common.actions.retry'));

  expect(await screen.findByText(SUBSCRIBE_YEARLY)).toBeOnTheScreen();
});

test('a purchase that the store never starts times out', async () => {
  const { t, services } = await renderApp({ route: 'Pro' });
  jest.spyOn(services.billing, 'getPurchases').mockReturnValueOnce(UNANSWERED_REQUEST);
  await pressText(SUBSCRIBE_YEARLY);

  await advanceTime(STORE_TIMEOUT_MS);

  expect(screen.getByText(t('pro.outcomes.failed.title'))).toBeOnTheScreen();
});
