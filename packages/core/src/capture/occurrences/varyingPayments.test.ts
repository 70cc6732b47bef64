import { DAY_MS } from '@safi/core/calendar';
import { planUnlinkPayment } from '@safi/core/plans';
import {
  buildCharge,
  buildTestRule,
  buildTestTransaction,
  createTestInbox,
  DUE_AT,
  DUE_DATE,
  postDueOccurrences,
  saveText,
  TEST_NOW,
} from '@safi/core/testing';

import { planMergeOccurrences } from './planMergeOccurrences';
import { suggestOccurrence } from './planPaymentAnswers';

const buildBillRule = (name = 'Electricity') =>
  buildTestRule({ id: 'electricity', name, startDate: DUE_DATE }, { amountMinor: 400_00, categoryId: 'bills' });

function createPostedInbox(name?: string) {
  const inbox = createTestInbox({ recurringRules: [buildBillRule(name)] });
  postDueOccurrences(inbox);
  return inbox;
}

describe.each([
  ['12 days before', DUE_AT - 12 * DAY_MS],
  ['on', DUE_AT],
  ['12 days after', DUE_AT + 12 * DAY_MS],
])('%s the due date of a bill of 400', (_, typedAt) => {
  test.each([
    ['electricity 620', 620],
    ['electricity 1350', 1_350],
    ['electricity 140', 140],
    ['paid the electric bill 620 cash', 620],
    ['كهربا 620', 620],
    ['دفعت فاتورة الكهرباء ٦٢٠', 620],
    ['electricity 50', 450],
    ['electrician 620', 1_020],
    ['shop electricity 620', 1_020],
    ['water bill 620', 1_020],
  ])('"%s" leaves %i spent', (text, expectedSpent) => {
    const inbox = createTestInbox({ recurringRules: [buildBillRule()] });
    postDueOccurrences(inbox, typedAt);

    saveText(inbox, text, typedAt);
    postDueOccurrences(inbox, Math.max(typedAt, DUE_AT));

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });
});

test('two names that share only the word for bill are different bills', () => {
  const inbox = createPostedInbox('فاتورة الكهرباء');

  saveText(inbox, 'فاتورة المياه 390');

  expect(inbox.getTotals().spent).toBe(790);
});

test('an entry does not replace a posting whose amount the user corrected', () => {
  const inbox = createPostedInbox();
  const record = { ...inbox.listTransactions()[0]!, amountMinor: 620_00 };
  inbox.commitPlan(() => [{ collection: 'transactions', record }], DUE_AT);

  saveText(inbox, 'electricity 200');

  expect(inbox.getTotals().spent).toBe(820);
});

test('an entry with one more word than the rule gets a suggestion', () => {
  const inbox = createTestInbox({ recurringRules: [buildBillRule()] });

  saveText(inbox, 'flat electricity 900', TEST_NOW);

  expect(suggestOccurrence(inbox.getData(), inbox.listTransactions()[0]!)).toMatchObject({ sourceId: 'electricity' });
});

test('a late bank text for three times the bill waits for the user with a suggestion', () => {
  const inbox = createPostedInbox();

  inbox.receiveAlerts([buildCharge('1,200.00', 12, 'SOUTH CAIRO ELECTRICITY')]);

  expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'recorded' } }]);
});

describe('an entry that was typed before its rule existed', () => {
  function createInbox(typedAt: number) {
    const inbox = createTestInbox();
    saveText(inbox, 'electricity 620', typedAt);
    inbox.commitPlan(() => [{ collection: 'recurringRules', record: buildBillRule() }], DUE_AT);
    postDueOccurrences(inbox);
    return inbox;
  }

  test.each([TEST_NOW, DUE_AT])('at %i is the only transaction', (typedAt) => {
    expect(createInbox(typedAt).listTransactions()).toMatchObject([
      { amountMinor: 620_00, link: { id: 'electricity' } },
    ]);
  });

  test('is linked once', () => {
    expect(planMergeOccurrences(createInbox(TEST_NOW).getData(), DUE_AT)).toEqual([]);
  });

  test('over a week before the first due date is an earlier bill', () => {
    expect(createInbox(DUE_AT - 10 * DAY_MS).getTotals().spent).toBe(1_020);
  });

  test('is not linked again after the user unlinks it', () => {
    const inbox = createInbox(TEST_NOW);

    inbox.commitPlan((data) => planUnlinkPayment(data, 'typed_0'), DUE_AT);
    postDueOccurrences(inbox);

    expect(inbox.getTotals().spent).toBe(1_020);
  });
});

test('an entry that is unlinked before the due date stays unlinked', () => {
  const inbox = createTestInbox({ recurringRules: [buildBillRule()] });
  saveText(inbox, 'electricity 620', TEST_NOW);

  inbox.commitPlan((data) => planUnlinkPayment(data, 'typed_0'));
  postDueOccurrences(inbox);

  expect(inbox.getTotals().spent).toBe(1_020);
});

test('an unlinked entry gets no suggestion', () => {
  const inbox = createTestInbox({ recurringRules: [buildBillRule()] });
  saveText(inbox, 'electricity 620', TEST_NOW);

  inbox.commitPlan((data) => planUnlinkPayment(data, 'typed_0'));

  expect(suggestOccurrence(inbox.getData(), inbox.listTransactions()[0]!)).toBeUndefined();
});

test('a dismissed double charge is still linked to a later rule', () => {
  const fields = { merchant: 'Electricity', categoryId: 'bills', amountMinor: 620_00 };
  const transactions = [buildTestTransaction({ ...fields, isDoubleChargeDismissed: true })];
  const inbox = createTestInbox({ recurringRules: [buildBillRule()], transactions });

  postDueOccurrences(inbox);

  expect(inbox.getTotals().spent).toBe(620);
});
