import { buildTestBudget, buildTestWallet } from '@safi/core/testing';
import { waitFor } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

/** EGP 200 a day for the 17 days that remain, and EGP 212 in tomorrow's brief. */
const records = { wallets: [buildTestWallet()], budgets: [buildTestBudget({ monthlyLimitMinor: 340_000 })] };
const DAILY_AMOUNT = /\b(200|212)\b/;

async function enableLock() {
  const app = await renderApp({
    records,
    route: 'Settings',
    prepareFakes: ({ services }) => services.push.setPermission('granted'),
  });
  await pressText(app.t('lock.setting'));
  return app;
}

type App = Awaited<ReturnType<typeof enableLock>>;

describe.each([
  ['widgets', ({ services }: App) => JSON.stringify(services.widgets.latestSnapshot)],
  ['morning briefs', ({ services }: App) => JSON.stringify(services.push.getScheduledNotifications())],
])('with the app lock on, %s', (_name, serializeContent) => {
  test('hold no amount', async () => {
    expect(serializeContent(await enableLock())).not.toMatch(DAILY_AMOUNT);
  });

  test('show amounts once the user allows it', async () => {
    const app = await enableLock();

    await pressText(app.t('lock.externalAmounts.title'));

    await waitFor(() => expect(serializeContent(app)).toMatch(DAILY_AMOUNT));
  });
});
