import { TEST_PRO_ENTITLEMENT } from '@safi/core/testing';
import { screen } from '@testing-library/react-native';

import {
  AHEAD_RECORDS,
  SHORTFALL_RECORDS,
  UNKNOWN_BALANCE_RECORDS,
  UNSCHEDULED_SALARY_RECORDS,
} from '~/dev/fixtures/aheadRecords';
import { renderApp } from '~/test/components/renderApp';
import { pressControl, pressText } from '~/test/components/userActions';

describe('Ahead', () => {
  test.each([
    [/You’ll have about EGP.31,900 on the day before payday/, AHEAD_RECORDS],
    [/Too early to know your usual spending/, { ...AHEAD_RECORDS, transactions: [] }],
    [/until Safi knows the balance.*NBE Savings/, UNKNOWN_BALANCE_RECORDS],
  ])('says %s', async (expected, records) => {
    await renderApp({ records, route: 'Ahead' });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('ends on payday for a free account', async () => {
    await renderApp({ records: AHEAD_RECORDS, route: 'Ahead' });

    expect(screen.queryByText('Rent')).toBeNull();
  });

  test('covers 90 days with Pro', async () => {
    const { t } = await renderApp({
      records: { ...AHEAD_RECORDS, entitlements: [TEST_PRO_ENTITLEMENT] },
      route: 'Ahead',
    });

    await pressText(t('ahead.horizon.month'));
    await pressText(t('ahead.horizon.quarter'));

    expect(screen.getAllByText('Rent')).toHaveLength(3);
  });

  test('warns of no shortfall after payday while the salary has no rule', async () => {
    const { t } = await renderApp({ records: UNSCHEDULED_SALARY_RECORDS, route: 'Ahead' });

    await pressText(t('ahead.horizon.month'));
    await pressText(t('ahead.horizon.quarter'));

    expect(screen.getAllByText(/\d.? short$/).length).toBeGreaterThan(0);
    expect(screen.queryByText(t('ahead.shortfall.advice'))).toBeNull();
  });

  test('prefills a rule from the latest salary', async () => {
    const { t } = await renderApp({ records: UNSCHEDULED_SALARY_RECORDS, route: 'Ahead' });

    await pressControl(t('ahead.noIncome.action'));

    expect(screen.getByDisplayValue('Acme')).toBeOnTheScreen();
  });

  test("opens from Home's warning", async () => {
    const { t } = await renderApp({ records: SHORTFALL_RECORDS });

    await pressControl(t('ahead.shortfall.action'));

    expect(screen.getByText(/about EGP.3,710 short before payday/)).toBeOnTheScreen();
  });
});
