import { DAY_MS } from '@safi/core/calendar';
import { buildTestRule, buildTestWallet, TEST_NOW } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import { renderApp } from '~/test/components/renderApp';
import { pressText } from '~/test/components/userActions';

test('confirming the date removes the rent that was posted while the clock was a year ahead', async () => {
  const { t, services, restartApp, getServerData } = await renderApp({
    records: { wallets: [buildTestWallet()], recurringRules: [buildTestRule()] },
    now: TEST_NOW + 365 * DAY_MS,
  });
  services.clock.setNow(TEST_NOW);
  await restartApp();

  await pressText(t('dateCorrection.action'));
  expect(screen.getByText(t('dateCorrection.confirmTitle', { date: '15 January 2027' }))).toBeOnTheScreen();
  await pressText(t('dateCorrection.confirm'));

  expect((await getServerData()).transactions.flatMap(({ records }) => records)).toEqual([]);
  expect(screen.queryByText(t('dateCorrection.title'))).toBeNull();
});
