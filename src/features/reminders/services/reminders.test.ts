import { HOUR_MS } from '@safi/core/calendar';
import type { Bill } from '@safi/core/plans';
import type { AccountData, Language } from '@safi/core/records';
import { buildTestBill, buildTestBudget, buildTestData, buildTestTransaction, TEST_NOW } from '@safi/core/testing';

import { createFormatter } from '@/i18n/formatter';
import { createTranslator } from '@/i18n/translator';
import type { ScheduledNotification } from '@/services/pushService';
import { createFakePushService } from '~/dev/fakes/fakePushService';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { notifyBudgetChanges, restoreWithoutBudgetNotifications } from './budgetNotifications';
import { listBriefs } from './listBriefs';
import { applySchedule, listReminders } from './scheduler';

let mockBills: Bill[] = [];
jest.mock('~/packages/core/src/plans/bills/billSources', () => ({
  ...jest.requireActual('~/packages/core/src/plans/bills/billSources'),
  BILL_SOURCES: [() => mockBills],
}));

const { signal } = new AbortController();
const budgets = [buildTestBudget()];

interface ContextOptions {
  data?: AccountData;
  now?: number;
  language?: Language;
  areAmountsHidden?: boolean;
}

function createContext(options: ContextOptions = {}) {
  const { data = buildTestData({ budgets }), now = TEST_NOW, language = 'en', areAmountsHidden = false } = options;
  const formatter = createFormatter({ language, areAmountsHidden, timeZone: data.ledger.timeZone, getNow: () => now });
  return { data, personalData: data, now, areAmountsHidden, formatter, t: createTranslator(language) };
}

beforeEach(() => {
  mockBills = [];
});

describe('listBriefs', () => {
  test('plans 14 briefs', () => {
    expect(listBriefs(createContext())).toHaveLength(14);
  });

  test.each([
    ['2027-01-15T06:29:00Z', 'brief_2027-01-15'],
    ['2027-01-15T06:30:00Z', 'brief_2027-01-16'],
  ])('at %s the first brief is %s', (now, expectedId) => {
    expect(listBriefs(createContext({ now: Date.parse(now) }))[0]?.id).toBe(expectedId);
  });

  test('computes each brief for its own day', () => {
    const [first, second] = listBriefs(createContext());

    expect(first?.title).toBe('EGP\u00a0187.50 is safe to spend today');
    expect(second?.title).toBe('EGP\u00a0200 is safe to spend today');
  });

  test('describes the bills as of the day of the brief', () => {
    mockBills = [buildTestBill({ dueDate: '2027-01-17' })];

    expect(
      listBriefs(createContext())
        .slice(0, 3)
        .map(({ body }) => body),
    ).toEqual([
      '1 bill due in the next 7 days. EGP\u00a0500 in all. As of 15 Jan.',
      'Due today: Internet. EGP\u00a0500 in all. As of 15 Jan.',
      'No bills due in the next 7 days. As of 15 Jan.',
    ]);
  });

  test('reports an installment that is overdue from the previous period', () => {
    mockBills = [buildTestBill({ kind: 'installment', dueDate: '2026-12-28' })];

    expect(listBriefs(createContext())[0]?.body).toBe('1 bill is overdue. EGP\u00a0500 in all. As of 15 Jan.');
  });

  test('states no bill total when a rate is missing', () => {
    mockBills = [buildTestBill(), buildTestBill({ currency: 'USD' })];

    expect(listBriefs(createContext())[0]?.body).toBe('2 bills due in the next 7 days. As of 15 Jan.');
  });

  test('states no amount when amounts are hidden', () => {
    mockBills = [buildTestBill()];

    expect(listBriefs(createContext({ areAmountsHidden: true }))[0]).toMatchObject({
      title: 'Your morning brief',
      body: 'Open Safi to see what’s safe to spend today. 1 bill due in the next 7 days.',
    });
  });

  test('asks for a target when there is none', () => {
    expect(listBriefs(createContext({ data: buildTestData() }))[0]?.body).toContain('Set a monthly target');
  });

  test('uses the app language', () => {
    expect(listBriefs(createContext({ language: 'ar' }))[0]?.title).toContain('المتاح للصرف اليوم');
  });

  test.each([
    ['Africa/Cairo', '2027-04-29T06:30:00Z', '2027-04-30T05:30:00Z'],
    ['Pacific/Auckland', '2027-04-02T19:30:00Z', '2027-04-03T20:30:00Z'],
  ])('stays at 08:30 when daylight saving changes in %s', (timeZone, before, after) => {
    const context = createContext({ data: buildTestData({}, { timeZone }), now: Date.parse(before) - HOUR_MS });

    expect(listBriefs(context).slice(0, 2)).toMatchObject([
      { deliverAt: Date.parse(before) },
      { deliverAt: Date.parse(after) },
    ]);
  });
});

describe('scheduler', () => {
  function buildReminder(hourCount: number, body = 'Body'): ScheduledNotification {
    const deliverAt = TEST_NOW + hourCount * HOUR_MS;
    return { id: `hour${hourCount}`, channelId: 'reminders', title: 'Title', body, url: 'safi://home', deliverAt };
  }
  const planSchedule = (...reminders: ScheduledNotification[]) => listReminders([() => reminders], createContext());

  test('keeps the 60 earliest reminders', () => {
    const reminders = planSchedule(...Array.from({ length: 70 }, (_, index) => buildReminder(70 - index)));

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)?.deliverAt).toBe(TEST_NOW + 60 * HOUR_MS);
  });

  test('drops a reminder that is not in the future', () => {
    expect(planSchedule(buildReminder(0))).toEqual([]);
  });

  test('replaces only the reminder that changed', async () => {
    const push = createFakePushService();
    await applySchedule(push, planSchedule(buildReminder(1), buildReminder(2)), signal);
    const scheduleSpy = jest.spyOn(push, 'scheduleNotification');

    await applySchedule(push, planSchedule(buildReminder(1), buildReminder(2, 'Changed')), signal);

    expect(scheduleSpy).toHaveBeenCalledTimes(1);
    expect(push.getScheduledNotifications().map(({ body }) => body)).toEqual(['Body', 'Changed']);
  });

  test('schedules the other reminders when the phone refuses one', async () => {
    const push = createFakePushService();
    jest.spyOn(push, 'scheduleNotification').mockRejectedValueOnce(new Error('refused'));

    await applySchedule(push, planSchedule(buildReminder(1), buildReminder(2)), signal);

    expect(push.getScheduledNotifications()).toHaveLength(1);
  });

  test('schedules nothing after its signal is aborted', async () => {
    const push = createFakePushService();
    const controller = new AbortController();

    const result = applySchedule(push, planSchedule(buildReminder(1)), controller.signal);
    controller.abort();
    await result;

    expect(push.getScheduledNotifications()).toEqual([]);
  });
});

describe('budget notifications', () => {
  const overBudgetData = buildTestData({ budgets, transactions: [buildTestTransaction({ amountMinor: 3_050_00 })] });

  /** Services that have logged the ledger with nothing spent. */
  async function createServices() {
    const services = { push: createFakePushService(), storage: createFakeStorage(), clock: { getNow: () => TEST_NOW } };
    services.push.setPermission('granted');
    await notifyBudgetChanges(services, buildTestData({ budgets }), createContext(), signal);
    return services;
  }

  test.each([
    [false, 'You’ve spent EGP\u00a03,050 of EGP\u00a03,000, which is EGP\u00a050 over.'],
    [true, 'Open Safi to see where this month stands.'],
  ])('with areAmountsHidden %s the body is "%s"', async (areAmountsHidden, body) => {
    const services = await createServices();

    await notifyBudgetChanges(services, overBudgetData, createContext({ areAmountsHidden }), signal);

    expect(services.push.shownNotifications).toMatchObject([{ body }]);
  });

  test('a state that is reached during the permission prompt is notified once permission is granted', async () => {
    const services = await createServices();
    services.push.setPermission('undetermined');
    await notifyBudgetChanges(services, overBudgetData, createContext(), signal);
    services.push.setPermission('granted');

    await notifyBudgetChanges(services, overBudgetData, createContext(), signal);

    expect(services.push.shownNotifications).toHaveLength(1);
  });

  test('concurrent calls notify once', async () => {
    const services = await createServices();

    await Promise.all([1, 2].map(() => notifyBudgetChanges(services, overBudgetData, createContext(), signal)));

    expect(services.push.shownNotifications).toHaveLength(1);
  });

  test('a state that a restore brings is not notified', async () => {
    const services = await createServices();

    await restoreWithoutBudgetNotifications(services, () => Promise.resolve(overBudgetData));
    await notifyBudgetChanges(services, overBudgetData, createContext(), signal);

    expect(services.push.shownNotifications).toEqual([]);
  });
});
