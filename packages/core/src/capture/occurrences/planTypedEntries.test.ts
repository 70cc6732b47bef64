import { planUnlinkPayment } from '@safi/core/plans';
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
} from '@safi/core/testing';

import { planTypedEntries } from './planTypedEntries';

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
