import { DAY_MS } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';
import {
  buildTestBill,
  buildTestBudget,
  buildTestData,
  buildTestTransaction,
  buildTestWallet,
  type TestRecords,
} from '@safi/core/testing';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { PermissionStatus } from '@/services/permission';
import { buildOverQuotaRecords } from '~/dev/fixtures/budgetRecords';
import { TRIP_RECORDS } from '~/dev/fixtures/tripRecords';
import { flushUpdates } from '~/test/components/flushUpdates';
import { renderApp } from '~/test/components/renderApp';
import { pressControl } from '~/test/components/userActions';

let mockBills: Bill[] = [];
jest.mock('~/packages/core/src/plans/bills/billSources', () => ({
  ...jest.requireActual('~/packages/core/src/plans/bills/billSources'),
  BILL_SOURCES: [() => mockBills],
}));

/** The target allows 200 on each of the 17 remaining days. */
function renderHome(records: TestRecords = {}, permission: PermissionStatus = 'granted') {
  return renderApp({
    records: { wallets: [buildTestWallet()], budgets: [buildTestBudget({ monthlyLimitMinor: 3_400_00 })], ...records },
    prepareFakes: ({ services }) => services.push.setPermission(permission),
  });
}

beforeEach(() => {
  mockBills = [];
});

describe('safe to spend', () => {
  test('is 0 with a prompt until a target is set', async () => {
    await renderHome({ budgets: [] });

    expect(screen.getByTestId('safeToSpend')).toHaveAccessibleName('0.00 EGP');
    expect(screen.getByText('Set a monthly target')).toBeOnTheScreen();
  });

  test("shows today's spending without a target", async () => {
    await renderHome({ budgets: [], transactions: [buildTestTransaction({ amountMinor: 125_00 })] });

    expect(screen.getByText('Spent today 125')).toBeOnTheScreen();
  });

  test('opens a breakdown that subtracts the bills', async () => {
    mockBills = [buildTestBill({ amountMinor: 1_700_00 })];
    await renderHome();

    await pressControl(/Safe to spend today/);

    expect(screen.getByText('−1,700.00')).toBeOnTheScreen();
  });

  test("states no second figure after spending more than the day's share", async () => {
    await renderHome({ transactions: [buildTestTransaction({ amountMinor: 340_00 })] }, 'denied');

    expect(screen.getByTestId('safeToSpend')).toHaveAccessibleName('180.00 EGP');
    expect(screen.queryByText(/EGP.200/)).toBeNull();
  });

  test('says how far spending is over the target', async () => {
    await renderHome({ transactions: [buildTestTransaction({ amountMinor: 3_500_00 })] });

    expect(screen.getByText('You’re EGP 100 over this month’s target.')).toBeOnTheScreen();
  });

  test('says that a transaction with no exchange rate is not counted', async () => {
    const { t } = await renderHome({
      transactions: [buildTestTransaction({ currency: 'USD', billedCurrency: 'EGP' })],
    });

    expect(screen.getByText(t('budgets.missingRate.transactions', { count: 1 }))).toBeOnTheScreen();
  });
});

describe('texts over the free quota', () => {
  test('are set aside', async () => {
    await renderHome(buildOverQuotaRecords(buildTestData().profile));

    expect(screen.getByText('EGP 228, already set aside')).toBeOnTheScreen();
  });

  test('have a line in the breakdown', async () => {
    await renderHome(buildOverQuotaRecords(buildTestData().profile));

    await pressControl(/Safe to spend today/);

    expect(screen.getByText('−228.00')).toBeOnTheScreen();
  });

  test('come with a notice that auto-post has stopped', async () => {
    await renderHome(buildOverQuotaRecords(buildTestData().profile));

    expect(screen.getByText('Your 25 free texts renew on 1 Feb')).toBeOnTheScreen();
  });
});

describe('bills', () => {
  test('Home lists a bill with its day and position', async () => {
    mockBills = [buildTestBill({ kind: 'circle', dueDate: '2027-01-21', sequence: { number: 4, count: 10 } })];
    await renderHome();

    expect(screen.getByText('Thursday · month 4 of 10')).toBeOnTheScreen();
  });

  test('the Bills screen separates overdue bills', async () => {
    mockBills = [buildTestBill({ dueDate: '2027-01-12' })];
    const { openRoute } = await renderHome();

    await openRoute('Bills');

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });
});

describe('tools', () => {
  test('a new account has the seven default pins', async () => {
    await renderHome();

    expect(screen.getByTestId('pinnedTools')).toHaveTextContent(
      /Insights.*Recurring.*Gam.eya.*Goals.*Installments.*Import.*All tools/,
    );
  });

  test("London gets no gam'eya pin", async () => {
    await renderHome({ users: [{ ...buildTestData().profile, country: 'GB' }] });

    expect(screen.getByTestId('pinnedTools')).not.toHaveTextContent(/Gam.eya/);
  });

  test('a tool with records is pinned', async () => {
    await renderHome({ trips: TRIP_RECORDS.trips });

    expect(screen.getByTestId('pinnedTools')).toHaveTextContent(/Trips/);
  });

  test('a tool that is opened from All tools is pinned', async () => {
    const { restartApp } = await renderHome();

    await pressControl('All tools');
    await pressControl('Rates');
    await restartApp();

    expect(within(screen.getByTestId('pinnedTools')).getByText('Rates')).toBeOnTheScreen();
  });

  test.each([
    ['Pin Rates', ['bills', 'limits', 'rates']],
    ['Unpin Bills', ['limits']],
    ['Move Limits up', ['limits', 'bills']],
  ])('"%s" saves the pins %j', async (buttonName, expectedIds) => {
    const { profile } = buildTestData();
    const { openRoute, getServerData } = await renderHome({
      users: [{ ...profile, pinnedTools: ['bills', 'limits'] }],
    });
    await openRoute('PinnedTools');

    await pressControl(buttonName);

    expect((await getServerData()).profile.pinnedTools).toEqual(expectedIds);
  });

  test('the switch returns edited pins to automatic', async () => {
    const { openRoute, getServerData } = await renderHome({ users: [{ ...buildTestData().profile, pinnedTools: [] }] });
    await openRoute('PinnedTools');

    fireEvent.press(screen.getByText('Pin my most used'));

    expect((await getServerData()).profile.pinnedTools).toBeUndefined();
  });
});

describe('morning brief', () => {
  test('saving the first target asks for the permission and schedules the briefs', async () => {
    const { t, services } = await renderHome({ budgets: [] }, 'undetermined');
    expect(await services.push.getPermission()).toBe('undetermined');

    await pressControl(/Set a monthly target/);
    fireEvent.changeText(screen.getByLabelText(t('budgets.editor.target.field')), '1600');
    await pressControl('Save');

    expect(services.push.getScheduledNotifications()[0]?.title).toBe('EGP\u00a0100 is safe to spend today');
  });

  test('is not shown on Home when notifications are allowed', async () => {
    await renderHome();

    expect(screen.queryByText('Your morning brief')).toBeNull();
  });

  test('is shown only on Home when notifications are denied', async () => {
    const { services } = await renderHome({}, 'denied');

    expect(screen.getByText(/EGP 200 is safe to spend today/)).toBeOnTheScreen();
    expect(services.push.getScheduledNotifications()).toEqual([]);
  });

  test('stays dismissed until the next day', async () => {
    const { services, restartApp } = await renderHome({}, 'denied');

    fireEvent.press(within(screen.getByTestId('inAppBrief')).getByRole('button', { name: 'Close' }));
    await flushUpdates();
    expect(screen.queryByText('Your morning brief')).toBeNull();
    services.clock.advanceTime(DAY_MS);
    await restartApp();

    expect(screen.getByText('Your morning brief')).toBeOnTheScreen();
  });

  test('is scheduled after the permission is granted in the phone settings', async () => {
    const { services } = await renderHome({}, 'denied');

    act(() => services.appLifecycle.setState('background'));
    services.push.setPermission('granted');
    act(() => services.appLifecycle.setState('active'));
    await flushUpdates();

    expect(services.push.getScheduledNotifications()).toHaveLength(14);
  });
});
