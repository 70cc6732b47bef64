import { listInstallmentProgress, planCatchUp } from '@safi/core/plans';
import {
  buildCharge,
  buildTestAlert,
  buildTestInstallmentPlan,
  buildTestRule,
  createTestInbox,
  DUE_AT,
  DUE_DATE,
  getLatestCaptureId,
  GYM_RULE,
  LINK,
  postDueOccurrences,
  TEST_NOW,
} from '@safi/core/testing';

import { planAutoPost } from '../intake/planIngestAlerts';
import { planAcceptAll, planAcceptCapture } from '../review/planAcceptCapture';
import { planImportRows } from '../statementRows/planImportRows';
import { planMergeOccurrences } from './planMergeOccurrences';

describe.each([
  ['an equal amount', '800.00', 800_00],
  ['a slightly different amount', '835.50', 835_50],
])('a payment with %s', (_, amount, amountMinor) => {
  const expectedTransactions = [{ amountMinor, link: LINK, categoryId: 'health' }];

  test('settles the occurrence before it posts', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

    inbox.receiveAlerts([buildCharge(amount)]);
    postDueOccurrences(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });

  test('settles the occurrence after it posts', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

    postDueOccurrences(inbox);
    inbox.receiveAlerts([buildCharge(amount, 8)]);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });

  test('settles an occurrence that posts while the text waits in the inbox', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE], autoPost: false });
    inbox.receiveAlerts([buildCharge(amount)]);

    postDueOccurrences(inbox);
    inbox.commitPlan(planAutoPost, DUE_AT);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
    expect(inbox.listReviews()).toEqual([]);
  });

  test('replaces what the server posted while the phone was offline', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const serverChanges = planCatchUp(inbox.getData(), DUE_AT);
    inbox.receiveAlerts([buildCharge(amount)]);
    inbox.commitPlan(() => serverChanges);

    postDueOccurrences(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
    expect(planMergeOccurrences(inbox.getData(), DUE_AT)).toEqual([]);
  });

  test('settles a rule that synced after the text posted', () => {
    const inbox = createTestInbox();
    inbox.receiveAlerts([buildCharge(amount)]);
    inbox.commitPlan(() => [{ collection: 'recurringRules', record: GYM_RULE }]);

    postDueOccurrences(inbox);

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor, link: LINK }]);
  });

  test.each([TEST_NOW, DUE_AT])('settles the occurrence as a statement row at %i', (now) => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE] });
    const row = { date: '2027-01-15', direction: 'debit', amountMinor, description: 'IRONWORKS CAIRO' } as const;
    postDueOccurrences(inbox, now);

    inbox.commitPlan((data) => planImportRows(data, 'bank', [row], now).changes, now);
    inbox.commitPlan(planAcceptAll, now);
    postDueOccurrences(inbox);

    expect(inbox.listTransactions()).toMatchObject(expectedTransactions);
  });
});

test('an occurrence takes one text', () => {
  const inbox = createTestInbox({ recurringRules: [GYM_RULE] });

  inbox.receiveAlerts([buildCharge('800.00'), buildCharge('800.00', 1)]);
  postDueOccurrences(inbox);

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
  inbox.commitPlan((data, now) =>
    planAcceptCapture(data, getLatestCaptureId(inbox), now, { matchDecision: 'confirm' }),
  );

  inbox.receiveAlerts([buildCharge('810.00', 31, 'ZORBEX')]);

  expect(inbox.listTransactions().map(({ link }) => link?.dueDate)).toEqual(['2027-02-17', DUE_DATE]);
});

test('a weekly text settles the nearest occurrence', () => {
  const inbox = createTestInbox({ recurringRules: [{ ...GYM_RULE, frequency: 'weekly' }] });
  postDueOccurrences(inbox);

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
  postDueOccurrences(inbox);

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
    postDueOccurrences(inbox, catchUpAt);

    inbox.receiveAlerts(alerts);
    postDueOccurrences(inbox);

    expect(inbox.getTotals()).toEqual({ bank: -900, savings: 900 });
    expect(inbox.listReviews()).toEqual([]);
  });
});

test('a text ticks off an installment', () => {
  const inbox = createTestInbox({ installmentPlans: [buildTestInstallmentPlan({ startDate: DUE_DATE })] });

  inbox.receiveAlerts([buildTestAlert('EGP 83.33 was debited from your account 2046')]);

  expect(listInstallmentProgress(inbox.getData())).toMatchObject([{ paidCount: 1, remainingMinor: 916_67 }]);
});
