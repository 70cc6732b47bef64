import { DAY_MS } from '@safi/core/calendar';
import { planUnlinkPayment } from '@safi/core/plans';
import { EMPTY_DRAFT, planQuickAdd, previewQuickAdd } from '@safi/core/quickAdd';
import {
  buildTestAlert,
  buildTestRule,
  buildTestTransaction,
  createTestInbox,
  DUE_AT,
  DUE_DATE,
  postDueOccurrences,
  saveText,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';

import { matchEntries, planTypedEntries, type EntryAnswers } from './planTypedEntries';

function createRentInbox() {
  return createTestInbox({ recurringRules: [buildTestRule({ startDate: DUE_DATE }, { amountMinor: 6_500_00 })] });
}

describe.each([
  ['before', TEST_NOW],
  ['after', DUE_AT],
])('%s the rule posts', (_, typedAt) => {
  test.each([
    ['rent 6500', 6_500],
    ['إيجار 6500', 6_500],
    ['rent 6700 cash', 6_700],
    ['rent 6500, rent 6500', 13_000],
    ['rent 900', 7_400],
    ['groceries 6500', 13_000],
  ])('"%s" leaves %i spent', (text, expectedSpent) => {
    const inbox = createRentInbox();
    postDueOccurrences(inbox, typedAt);

    saveText(inbox, text, typedAt);
    postDueOccurrences(inbox);

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });
});

test('another housing expense of a near amount is not linked', () => {
  const entry = buildTestTransaction({ merchant: 'Painter', categoryId: 'housing', amountMinor: 6_200_00 });

  expect(planTypedEntries(createRentInbox().getData(), [entry], TEST_NOW)).toEqual([
    { collection: 'transactions', record: entry },
  ]);
});

test('the entry of a member of a shared ledger is not linked', () => {
  const data = createRentInbox().getData();
  const entry = buildTestTransaction({ merchant: 'Rent', categoryId: 'housing', amountMinor: 6_500_00 });

  expect(planTypedEntries({ ...data, ledger: { ...data.ledger, ownerId: 'other' } }, [entry], TEST_NOW)).toEqual([
    { collection: 'transactions', record: entry },
  ]);
});

test('a repeated save keeps the link', () => {
  const inbox = createRentInbox();

  saveText(inbox, 'rent 6500', TEST_NOW);
  saveText(inbox, 'rent 6500', TEST_NOW);

  expect(inbox.listTransactions()).toMatchObject([{ link: { id: 'rent' } }]);
});

test('a later bank text joins the linked entry', () => {
  const inbox = createRentInbox();
  saveText(inbox, 'rent 6500', TEST_NOW);

  inbox.receiveAlerts([buildTestAlert('Transfer of EGP 6,500.00 was sent from your account 2046', 24 * 60)]);
  postDueOccurrences(inbox);

  expect(inbox.getTotals()).toEqual({ spent: 6_500, bank: -6_500 });
});

test('an unlinked entry counts beside the occurrence', () => {
  const inbox = createRentInbox();
  postDueOccurrences(inbox);
  saveText(inbox, 'rent 6500');

  inbox.commitPlan((data) => planUnlinkPayment(data, 'typed_0'), DUE_AT);
  postDueOccurrences(inbox);

  expect(inbox.getTotals().spent).toBe(13_000);
});

describe('"netflix 240" against a rule of 165', () => {
  const nextDueAt = DUE_AT + 31 * DAY_MS;

  function createNetflixInbox() {
    const template = { amountMinor: 165_00, categoryId: 'entertainment' };
    return createTestInbox({ recurringRules: [buildTestRule({ name: 'Netflix', startDate: DUE_DATE }, template)] });
  }

  function saveEntry(inbox: TestInbox, now: number, answer?: EntryAnswers[string]) {
    postDueOccurrences(inbox, now);
    const data = inbox.getData();
    const rows = previewQuickAdd(data, { ...EMPTY_DRAFT, text: 'netflix 240' }, now);
    const { changes, questions } = matchEntries(data, planQuickAdd(data, rows, `${now}`, now), now, {
      [`${now}_0`]: answer,
    });
    inbox.commitPlan(() => changes, now);
    return questions;
  }

  test('raises a question', () => {
    expect(saveEntry(createNetflixInbox(), DUE_AT)).toMatchObject([{ occurrence: { name: 'Netflix' } }]);
  });

  test.each([
    ['same', 240],
    ['separate', 405],
  ] as const)('the answer "%s" leaves %i spent', (answer, expectedSpent) => {
    const inbox = createNetflixInbox();

    saveEntry(inbox, DUE_AT, answer);

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });

  test.each(['same', 'separate'] as const)('the answer "%s" is not asked for in the next month', (answer) => {
    const inbox = createNetflixInbox();
    saveEntry(inbox, DUE_AT, answer);

    expect(saveEntry(inbox, nextDueAt)).toEqual([]);
  });

  test('the answer "same" also links the entry of the month before', () => {
    const inbox = createNetflixInbox();
    saveEntry(inbox, DUE_AT);

    saveEntry(inbox, nextDueAt, 'same');

    expect(inbox.getTotals().spent).toBe(480);
  });
});

describe('rent that is typed two days after its text', () => {
  function matchLateEntry(answers?: EntryAnswers) {
    const inbox = createRentInbox();
    inbox.receiveAlerts([buildTestAlert('Transfer of EGP 6,500.00 was sent from your account 2046')]);
    const data = inbox.getData();
    const rows = previewQuickAdd(data, { ...EMPTY_DRAFT, text: 'rent 6500' }, DUE_AT);
    return { inbox, ...matchEntries(data, planQuickAdd(data, rows, 'typed', DUE_AT), DUE_AT, answers) };
  }

  test('raises a question', () => {
    expect(matchLateEntry().questions).toMatchObject([{ kind: 'repeat' }]);
  });

  test('counts once after the answer "same"', () => {
    const { inbox, changes } = matchLateEntry({ typed_0: 'same' });

    inbox.commitPlan(() => changes, DUE_AT);

    expect(inbox.getTotals().spent).toBe(6_500);
  });
});

describe.each(['carrefour 452', 'carrefour 450'])('"%s" typed after its text', (text) => {
  function saveWithAnswer(verdict: 'same' | 'separate') {
    const inbox = createRentInbox();
    inbox.receiveAlerts([buildTestAlert('Your card 7713 was charged EGP 452.00 at CARREFOUR')]);
    const data = inbox.getData();
    const entries = planQuickAdd(data, previewQuickAdd(data, { ...EMPTY_DRAFT, text }, TEST_NOW), 'typed', TEST_NOW);
    const answers = Object.fromEntries(matchEntries(data, entries, TEST_NOW).questions.map(({ id }) => [id, verdict]));
    inbox.commitPlan(() => matchEntries(data, entries, TEST_NOW, answers).changes);
    return inbox;
  }

  test('counts once, at the bank\'s amount, after the answer "same"', () => {
    expect(saveWithAnswer('same').getTotals().spent).toBe(452);
  });

  test('is a second payment after the answer "separate"', () => {
    expect(saveWithAnswer('separate').listTransactions()).toHaveLength(2);
  });
});
