import { DAY_MS } from '@safi/core/calendar';
import {
  buildTestBudget,
  buildTestData,
  buildTestTransaction,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_USER_ID,
  type TestRecords,
} from '@safi/core/testing';

import { parseDeepLinkUrl } from '@/navigation/deepLinks';
import type { Preferences } from '@/preferences/preferences';
import { getCurrentEntry } from '@/services/widgetSnapshot';
import { COLORS } from '@/theme/tokens';
import { DUE_NOTICE_RECORDS } from '~/dev/fixtures/cardRecords';
import { buildSnapshot } from './buildSnapshot';

const RECORDS: TestRecords = {
  entitlements: [TEST_PRO_ENTITLEMENT],
  budgets: [buildTestBudget(), buildTestBudget({ categoryId: 'food', monthlyLimitMinor: 100_000 })],
  transactions: [buildTestTransaction({ amountMinor: 130_000 })],
};
const GOAL = { name: 'Laptop', savedMinor: 250_000, targetMinor: 1_000_000, currency: 'EGP' };

function buildTestSnapshot({
  records = {} as TestRecords,
  preferences = {} as Partial<Preferences>,
  goals = [GOAL],
  ledger = {},
  profile = {},
} = {}) {
  const data = buildTestData({ ...RECORDS, ...records });
  return buildSnapshot({
    data: { ...data, ledger: { ...data.ledger, ...ledger }, profile: { ...data.profile, ...profile } },
    preferences: { language: 'en', theme: 'system', areAmountsHidden: false, ...preferences },
    goals,
    today: '2027-01-15',
  });
}

function getWidgets(options?: Parameters<typeof buildTestSnapshot>[0], now = TEST_NOW) {
  return getCurrentEntry(buildTestSnapshot(options), now).widgets;
}

test('gives a free account safe-to-spend and the spending of today', () => {
  expect(getWidgets({ records: { entitlements: [] } })).toMatchObject({
    SafeToSpend: { figure: { amount: '100' } },
    SpentToday: { figure: { amount: '1,300' } },
  });
});

test.each(['Budgets', 'Goals', 'QuickLog'] as const)('locks %s for a free account', (name) => {
  expect(getWidgets({ records: { entitlements: [] } })[name]).toMatchObject({
    message: { text: 'Unlock with Safi Pro' },
    url: 'safi://proWidgets',
  });
});

test('states an exceeded limit in words and clamps its bar', () => {
  expect(getWidgets().Budgets).toHaveProperty('rows.1', {
    name: 'Food',
    value: 'EGP\u00a0300 over',
    ratio: 1,
    tone: 'over',
  });
});

test('lists the progress of a goal', () => {
  expect(getWidgets().Goals).toMatchObject({
    rows: [{ name: 'Laptop', value: '2,500 of EGP\u00a010,000', ratio: 0.25 }],
  });
});

test('marks a goal that is reached', () => {
  const goals = [{ ...GOAL, savedMinor: 1_200_000 }];

  expect(getWidgets({ goals }).Goals).toMatchObject({ rows: [{ value: 'Reached', ratio: 1 }] });
});

test.each([
  ['SafeToSpend', 'Set a monthly target'],
  ['Budgets', 'Set your first budget'],
  ['Goals', 'Add a savings goal'],
] as const)('prompts for the missing data of %s', (name, expectedText) => {
  expect(getWidgets({ records: { budgets: [] }, goals: [] })[name]).toHaveProperty('message.text', expectedText);
});

test('warns in the caption when an exchange rate is missing', () => {
  const transactions = [buildTestTransaction({ currency: 'USD' })];

  expect(getWidgets({ records: { transactions } }).SafeToSpend).toHaveProperty('figure.caption', 'Some not counted');
});

test.each([
  ['after the last day', TEST_NOW + 7 * DAY_MS],
  ['before the first day', TEST_NOW - DAY_MS],
])('shows no figure %s', (_description, now) => {
  expect(getWidgets({}, now).SafeToSpend).toHaveProperty('message.text', 'Open Safi to update');
});

test('stores no amount while amounts are hidden', () => {
  const amountPattern = /\b(100|300|1,700|2,500|10,000)\b/;

  expect(JSON.stringify(buildTestSnapshot())).toMatch(amountPattern);
  expect(JSON.stringify(buildTestSnapshot({ preferences: { areAmountsHidden: true } }))).not.toMatch(amountPattern);
});

test('gives Siri the figures of the day', () => {
  expect(getCurrentEntry(buildTestSnapshot(), TEST_NOW).spokenAnswer).toBe(
    'You can safely spend EGP\u00a0100 today. So far you’ve spent EGP\u00a01,300.',
  );
});

test('names a shared ledger', () => {
  expect(getWidgets({ ledger: { isShared: true, name: 'Family' } }).Budgets.title).toBe('Family · Budgets');
});

describe('in a shared ledger', () => {
  const memberNames = [{ userId: TEST_USER_ID, displayName: 'Omar' }];
  const jointCharge = buildTestTransaction({ amountMinor: 20_000, otherMemberId: 'mona' });

  function getSharedWidgets(fields = {}, preferences = {}) {
    const transactions = [jointCharge, buildTestTransaction({ amountMinor: 45_000, ...fields })];
    const ledger = { isShared: true, memberNames };
    return getWidgets({ ledger, profile: { id: 'mona' }, records: { transactions }, preferences });
  }

  test.each([
    ['SafeToSpend', 'Spent: Omar\u00a0450 · Joint account\u00a0200'],
    ['SpentToday', 'Omar\u00a0450 · Joint account\u00a0200'],
  ] as const)('%s shows who spent what today', (name, expectedCaption) => {
    expect(getSharedWidgets()[name]).toHaveProperty('figure.caption', expectedCaption);
  });

  test("omits a bill payment, as today's total does", () => {
    const link = { kind: 'rule', id: 'rent', dueDate: '2027-01-15' };

    expect(getSharedWidgets({ link }).SpentToday).toMatchObject({
      figure: { amount: '200', caption: 'Joint account\u00a0200' },
    });
  });

  test("Budgets lists each member's spending of the period after the limits", () => {
    expect(getSharedWidgets({ localDate: '2027-01-10' }).Budgets).toMatchObject({
      rows: [{}, {}, { name: 'Omar', value: 'EGP\u00a0450 spent' }, { name: 'Joint account' }],
    });
  });

  test("stores no member's amount while amounts are hidden", () => {
    expect(JSON.stringify(getSharedWidgets({}, { areAmountsHidden: true }))).not.toMatch(/\b(450|200)\b/);
  });
});

test('uses Arabic text and direction', () => {
  const { direction, entries } = buildTestSnapshot({ preferences: { language: 'ar' } });

  expect(direction).toBe('rtl');
  expect(entries[0]?.widgets.Budgets).toHaveProperty('rows.1.name', 'طعام');
});

test.each([
  ['system', COLORS.light.card],
  ['dark', COLORS.dark.card],
] as const)('selects the palette of a light phone for the theme %s', (theme, expectedColor) => {
  expect(buildTestSnapshot({ preferences: { theme } }).palettes.light.backgroundStart).toBe(expectedColor);
});

test('links every widget to a valid destination', () => {
  expect(Object.values(getWidgets()).map(({ url }) => parseDeepLinkUrl(url))).not.toContain(undefined);
});

test.each([
  [0, /Due .*17.Jan.*CIB Visa/],
  [3, /Overdue: .*CIB Visa/],
])("names a card's unpaid bill %i days later", (dayCount, expectedDetail) => {
  const widgets = getWidgets({ records: DUE_NOTICE_RECORDS }, TEST_NOW + dayCount * DAY_MS);

  expect(widgets.SafeToSpend).toMatchObject({ figure: { detail: expect.stringMatching(expectedDetail) } });
});
