import { DAY_MS, MINUTE_MS } from '../../calendar';
import { listInstallmentProgress } from '../../installments';
import { planCatchUp, planUnlinkPayment } from '../../recurring';
import { buildTestInstallmentPlan, buildTestRule, buildTestTransaction, TEST_NOW } from '../../testing';
import { buildTestAlert, createTestInbox, type TestInbox } from '../../testing/testInbox';
import {
  planAcceptCapture,
  planAutoPost,
  planDiscardCaptures,
  planImportRows,
  planAcceptAll,
  planMergeOccurrences,
  planSeparateCapture,
  planUndoCaptures,
  suggestOccurrence,
} from '../index';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
/** Two days after `TEST_NOW`. */
const DUE_DATE = '2027-01-17';
const DUE_AT = TEST_NOW + 2 * DAY_MS;
const LINK = { kind: 'rule', id: 'gym', dueDate: DUE_DATE };
const GYM_RULE = buildTestRule(
  { id: 'gym', name: 'Ironworks', startDate: DUE_DATE },
  { amountMinor: 800_00, categoryId: 'health' },
);

function buildCharge(amount: string, dayOffset = 0, merchant = 'IRONWORKS') {
  return buildTestAlert(`Your card 7713 was charged EGP ${amount} at ${merchant}`, dayOffset * DAY_MINUTES);
}

function runCatchUp(inbox: TestInbox, now = DUE_AT) {
  inbox.commitPlan(planCatchUp, now);
  inbox.commitPlan(planMergeOccurrences, now);
}

function getCaptureId(inbox: TestInbox) {
  return inbox.getData().captures[0]!.records[0]!.id;
}

describe.each([
  ['an equal amount', '800.00', 800_00],
  ['a slightly different amount', '835.50', 835_50],
])('a payment with %s', (_, amount, amountMinor) => {
  const expectedTransactions = [{ amountMinor, link: LINK, categoryId: 'health' }];

  test('settles the occurrence before it posts', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

    inbox.receiveAlerts([buildCharge(amount)]);
    runCatchUp(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });

  test('settles the occurrence after it posts', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

    runCatchUp(inbox);
    inbox.receiveAlerts([buildCharge(amount, 8)]);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });

  test('settles an occurrence that posts while the text waits in the inbox', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE], autoPost: false });
    inbox.receiveAlerts([buildCharge(amount)]);

    runCatchUp(inbox);
    inbox.commitPlan(planAutoPost, DUE_AT);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
    expect(inbox.listReviews()).toEqual([]);
  });

  test('replaces what the server posted while the phone was offline', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const serverChanges = planCatchUp(inbox.getData(), DUE_AT);
    inbox.receiveAlerts([buildCharge(amount)]);
    inbox.commitPlan(() => serverChanges);

    runCatchUp(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
    expect(planMergeOccurrences(inbox.getData(), DUE_AT)).toEqual([]);
  });

  test('settles a rule that synced after the text posted', () => {
    const inbox = createTestInbox();
    inbox.receiveAlerts([buildCharge(amount)]);
    inbox.commitPlan(() => [{ collection: 'recurringRules', record: GYM_RULE }]);

    runCatchUp(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor, link: LINK }]);
  });

  test.each([TEST_NOW, DUE_AT])('settles the occurrence as a statement row at %i', (now) => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const row = { date: '2027-01-15', direction: 'debit', amountMinor, description: 'IRONWORKS CAIRO' } as const;
    runCatchUp(inbox, now);

    inbox.commitPlan((data) => planImportRows(data, 'bank', [row], now).changes, now);
    inbox.commitPlan(planAcceptAll, now);
    runCatchUp(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });
});

test('a merge keeps the edit of the posted transaction', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  const [serverPosting] = planCatchUp(inbox.getData(), DUE_AT).filter((change) => change.collection === 'transactions');
  inbox.receiveAlerts([buildCharge('835.50')]);
  inbox.commitPlan(
    () => [{ collection: 'transactions', record: { ...serverPosting!.record, categoryId: 'personal' } }],
    DUE_AT,
  );

  runCatchUp(inbox);

  expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 835_50, categoryId: 'personal' }]);
});

test('separating the text restores the scheduled amount', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  runCatchUp(inbox);
  inbox.receiveAlerts([buildCharge('835.50', 3)]);

  inbox.commitPlan((data, now) => planSeparateCapture(data, getCaptureId(inbox), now));
  runCatchUp(inbox, DUE_AT + 2 * DAY_MS);

  expect(inbox.listTransactions().map(({ amountMinor }) => amountMinor)).toEqual([835_50, 800_00]);
});

describe('a text that is undone and discarded after the due date', () => {
  function discardText(inbox: TestInbox) {
    inbox.commitPlan((data, now) => planUndoCaptures(data, [getCaptureId(inbox)], now), DUE_AT);
    inbox.commitPlan((data, now) => planDiscardCaptures(data, [getCaptureId(inbox)], now), DUE_AT);
    runCatchUp(inbox);
  }

  test('leaves the occurrence posted', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    inbox.receiveAlerts([buildCharge('835.50')]);
    runCatchUp(inbox);

    discardText(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 800_00, link: LINK }]);
  });

  test('restores the posting of the server that it replaced', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const serverChanges = planCatchUp(inbox.getData(), DUE_AT);
    inbox.receiveAlerts([buildCharge('835.50')]);
    inbox.commitPlan(() => serverChanges);
    runCatchUp(inbox);

    discardText(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 800_00, link: LINK }]);
  });

  test('does not restore a posting that the user deleted', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    runCatchUp(inbox);
    inbox.commitPlan(() => [
      { collection: 'transactions', record: { ...inbox.listTransactions()[0]!, deleted: true } },
    ]);
    inbox.receiveAlerts([buildCharge('835.50', 2)]);

    discardText(inbox);

    expect(inbox.listTransactions()).toEqual([]);
  });
});

test('a text that is undone after the due date and accepted again counts once', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  inbox.receiveAlerts([buildCharge('835.50')]);
  runCatchUp(inbox);

  inbox.commitPlan((data, now) => planUndoCaptures(data, [getCaptureId(inbox)], now), DUE_AT);
  inbox.commitPlan((data, now) => planAcceptCapture(data, getCaptureId(inbox), now), DUE_AT);

  expect(inbox.listTransactions()).toMatchObject([{ amountMinor: 835_50, link: LINK }]);
});

test('an unlinked text is not linked again', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  inbox.receiveAlerts([buildCharge('800.00')]);

  inbox.commitPlan((data) => planUnlinkPayment(data, inbox.listTransactions()[0]!.id));
  runCatchUp(inbox);

  expect(inbox.getTotals().spent).toBe(1600);
});

test('an occurrence takes one text', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

  inbox.receiveAlerts([buildCharge('800.00'), buildCharge('800.00', 1)]);
  runCatchUp(inbox);

  expect(inbox.listTransactions().map(({ link }) => link)).toEqual([undefined, LINK]);
});

test.each([
  ['another category', buildCharge('800.00', 0, 'CARREFOUR')],
  ['a date over a week away', buildCharge('800.00', -6)],
  ['a very different amount', buildCharge('60.00')],
])('a purchase with %s is no payment', (_, alert) => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

  inbox.receiveAlerts([alert]);

  expect(inbox.listTransactions().map(({ link }) => link)).toEqual([undefined]);
});

test.each([
  ['an equal amount at an unknown merchant', buildCharge('800.00', 0, 'ZORBEX')],
  ['a clearly higher amount', buildCharge('1,050.00')],
])('%s waits for the user with a suggestion', (_, alert) => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

  inbox.receiveAlerts([alert]);

  expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'scheduled' } }]);
});

test('a confirmed payee is recognized in the next month', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
  inbox.receiveAlerts([buildCharge('800.00', 0, 'ZORBEX')]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, getCaptureId(inbox), now, { matchDecision: 'confirm' }));

  inbox.receiveAlerts([buildCharge('810.00', 31, 'ZORBEX')]);

  expect(inbox.listTransactions().map(({ link }) => link?.dueDate)).toEqual(['2027-02-17', DUE_DATE]);
});

test('a weekly text settles the nearest occurrence', () => {
  const inbox = createTestInbox({ recurringRules: [{ ...GYM_RULE, frequency: 'weekly' }] });
  runCatchUp(inbox);

  inbox.receiveAlerts([buildCharge('800.00', 8)]);

  expect(inbox.listTransactions().map(({ link }) => link?.dueDate)).toEqual(['2027-01-24', DUE_DATE]);
});

test('a salary text settles the salary rule', () => {
  const rule = buildTestRule(
    { name: 'Pay', startDate: DUE_DATE },
    { kind: 'income', categoryId: 'salary', amountMinor: 30_000_00 },
  );
  const inbox = createTestInbox({ recurringRules: [rule] });

  inbox.receiveAlerts([buildTestAlert('Your salary of EGP 29,640.00 was credited to your account 2046')]);
  runCatchUp(inbox);

  expect(inbox.getTotals()).toEqual({ income: 29_640, bank: 29_640 });
});

describe.each([
  ['before', TEST_NOW],
  ['after', DUE_AT],
])('an own transfer %s it posts', (_, catchUpAt) => {
  const rule = buildTestRule(
    { name: 'Savings', startDate: DUE_DATE },
    { kind: 'transfer', counterpartWalletId: 'savings', amountMinor: 900_00, categoryId: 'other' },
  );
  const debitAlert = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046');
  const creditAlert = buildTestAlert('You received EGP 900.00 in your account 3308', 1, 'NBE');

  test.each([
    ['the debit text', [debitAlert]],
    ['the credit text', [creditAlert]],
    ['both texts', [debitAlert, creditAlert]],
    ['both texts in reverse', [creditAlert, debitAlert]],
  ])('counts once with %s', (_, alerts) => {
    const inbox = createTestInbox({ recurringRules: [rule] });
    runCatchUp(inbox, catchUpAt);

    inbox.receiveAlerts(alerts);
    runCatchUp(inbox);

    expect(inbox.getTotals()).toEqual({ bank: -900, savings: 900 });
    expect(inbox.listReviews()).toEqual([]);
  });
});

test('a text ticks off an installment', () => {
  const inbox = createTestInbox({ installmentPlans: [buildTestInstallmentPlan({ startDate: DUE_DATE })] });

  inbox.receiveAlerts([buildTestAlert('EGP 83.33 was debited from your account 2046')]);

  expect(listInstallmentProgress(inbox.getData())).toMatchObject([{ paidCount: 1, remainingMinor: 916_67 }]);
});

test('an unlinked typed entry gets a suggestion and no automatic link', () => {
  const entry = buildTestTransaction({ amountMinor: 800_00, categoryId: 'health', merchant: 'Ironworks' });
  const data = createTestInbox({ recurringRules: [GYM_RULE], transactions: [entry] }).getData();

  expect(suggestOccurrence(data, entry)).toMatchObject({ sourceId: 'gym', dueDate: DUE_DATE });
  expect(planMergeOccurrences(data, TEST_NOW)).toEqual([]);
});
