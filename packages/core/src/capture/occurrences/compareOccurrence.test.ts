import { DAY_MS } from '@safi/core/calendar';
import { listUnpaidBills } from '@safi/core/plans';
import {
  buildCharge,
  buildTestAlert,
  buildTestCircle,
  buildTestRule,
  createTestInbox,
  DUE_AT,
  DUE_DATE,
  postDueOccurrences,
  saveText,
  type TestInbox,
} from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import { planAutoPost, planIngestAlerts } from '../intake/planIngestAlerts';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';

const RENT = buildTestRule({ startDate: DUE_DATE }, { amountMinor: 5_000_00 });
const SALARY = buildTestRule(
  { id: 'salary', name: 'Salary', startDate: DUE_DATE },
  { kind: 'income', categoryId: 'salary', amountMinor: 20_000_00 },
);
const ELECTRICITY = buildTestRule(
  { id: 'electricity', name: 'Electricity', startDate: DUE_DATE },
  { categoryId: 'bills', amountMinor: 400_00 },
);

/** `day` counts from `DUE_DATE`. */
function buildText(text: string, day = 0, sender = 'CIB') {
  return { ...buildTestAlert(text, 0, sender), receivedAt: DUE_AT + day * DAY_MS };
}

function buildTransfer(amount: string, day = 0, payee = 'HANY FAWZY') {
  return buildText(`Transfer of EGP ${amount} was sent from your account 2046${payee && ` to ${payee}`}`, day);
}

function buildCredit(amount: string, day = 0, payer = 'DELTA TEXTILES') {
  return buildText(`You received EGP ${amount}${payer && ` from ${payer}`} in your account 2046`, day);
}

function createInbox(rule: typeof RENT, alerts: Alert[]) {
  const inbox = createTestInbox({ recurringRules: [rule] });
  inbox.receiveAlerts(alerts);
  return inbox;
}

function answerQuestion(inbox: TestInbox, alert: Alert, matchDecision: 'confirm' | 'reject') {
  inbox.commitPlan(
    (data, now) => planAcceptCapture(data, deriveCaptureId(alert), now, { matchDecision }),
    alert.receivedAt,
  );
}

function listDueDates(inbox: TestInbox) {
  return inbox.listTransactions().map(({ link }) => link?.dueDate);
}

describe.each([
  ['rent of 5,005', RENT, buildTransfer('5,005.00'), 5_005_00],
  ['rent 8 days late', RENT, buildTransfer('5,000.00', 8), 5_000_00],
  ['rent 9 days early', RENT, buildTransfer('5,000.00', -9), 5_000_00],
  ['unnamed rent 14 days late', RENT, buildTransfer('5,000.00', 14, ''), 5_000_00],
  [
    'rent from another wallet',
    RENT,
    buildText('Transfer of EGP 5,000.00 was sent from your account 3308', 0, 'NBE'),
    5_000_00,
  ],
  ['a credit of 19,850 on payday', SALARY, buildCredit('19,850.00'), 19_850_00],
  ['a credit of 32,000 on payday', SALARY, buildCredit('32,000.00'), 32_000_00],
  ['437 at FAWRY', ELECTRICITY, buildCharge('437.00', 2, 'FAWRY'), 437_00],
])('%s', (_, rule, alert, amountMinor) => {
  test('waits with a question', () => {
    expect(createInbox(rule, [alert]).listReviews()).toMatchObject([{ suggestion: { kind: 'scheduled' } }]);
  });

  test("replaces the rule's posting when it is confirmed", () => {
    const inbox = createInbox(rule, [alert]);
    postDueOccurrences(inbox);

    answerQuestion(inbox, alert, 'confirm');

    expect(inbox.listTransactions()).toMatchObject([{ amountMinor }]);
  });
});

describe('once the landlord is known', () => {
  const firstRent = buildTransfer('5,000.00');
  const clinic = buildTransfer('5,000.00', 32, 'ALSHIFA CLINIC');

  test('the same amount to a clinic is a separate expense', () => {
    const inbox = createInbox(RENT, [firstRent, clinic]);

    postDueOccurrences(inbox, clinic.receivedAt);

    expect(inbox.getTotals().spent).toBe(15_000);
  });

  test('a batch knows him from its own earlier text', () => {
    const inbox = createInbox(RENT, []);

    inbox.commitPlan((data, now) => planIngestAlerts(data, [firstRent, clinic], now).changes, clinic.receivedAt);

    expect(listDueDates(inbox)).toEqual([undefined, DUE_DATE]);
  });

  test('his namesake gets a question', () => {
    expect(createInbox(RENT, [firstRent, buildTransfer('5,000.00', 31, 'HANY SOBHY')]).listReviews()).toHaveLength(1);
  });

  test('another payee who gets the rent twice in a row gets a question', () => {
    const alerts = [31, 59].map((day) => buildTransfer('5,000.00', day, 'RANIA GABR'));

    expect(createInbox(RENT, [firstRent, ...alerts]).listReviews()).toHaveLength(1);
  });
});

describe('a new landlord who is confirmed in the second month', () => {
  const secondRent = buildTransfer('5,000.00', 59, 'RANIA GABR');

  function createAnsweredInbox() {
    const inbox = createInbox(RENT, [
      buildTransfer('5,000.00'),
      buildTransfer('5,000.00', 31, 'RANIA GABR'),
      secondRent,
    ]);
    postDueOccurrences(inbox, secondRent.receivedAt);
    answerQuestion(inbox, secondRent, 'confirm');
    return inbox;
  }

  test('also settles the first month', () => {
    expect(createAnsweredInbox().getTotals().spent).toBe(15_000);
  });

  test('is separate again in the first month after Undo', () => {
    const inbox = createAnsweredInbox();

    inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(secondRent)], now), secondRent.receivedAt);

    expect(inbox.getTotals().spent).toBe(20_000);
  });
});

describe('a circle that is paid to Nadia', () => {
  function createCircleInbox(alert: Alert) {
    const fields = { organizerName: 'Nadia', startDate: DUE_DATE, payoutMonth: 1 };
    const inbox = createTestInbox({
      circles: [buildTestCircle({ ...fields, memberCount: 10, contributionMinor: 1_000_00 })],
    });
    inbox.receiveAlerts([alert]);
    return inbox;
  }

  test.each([
    ['a transfer to Karim', buildTransfer('1,000.00', 0, 'KARIM SAMY')],
    ["an employer's credit", buildCredit('10,000.00')],
  ])('is not ticked off by %s', (_, alert) => {
    expect(
      createCircleInbox(alert)
        .listTransactions()
        .filter(({ link }) => link),
    ).toEqual([]);
  });

  test.each([
    ['a transfer to her', buildTransfer('1,000.00', 0, 'NADIA LOTFY')],
    ['her payout', buildCredit('10,000.00', 0, 'NADIA LOTFY')],
  ])('is ticked off by %s', (_, alert) => {
    expect(listDueDates(createCircleInbox(alert))).toEqual([DUE_DATE]);
  });
});

describe('an answer', () => {
  const [january, february] = [buildCharge('437.00', 2, 'FAWRY'), buildCharge('415.00', 33, 'FAWRY')];

  test.each([
    ['confirm', ['2027-02-17', DUE_DATE]],
    ['reject', [undefined, undefined]],
  ] as const)('"%s" decides an earlier text that waits', (decision, expectedDates) => {
    const inbox = createInbox(ELECTRICITY, [january, february]);

    answerQuestion(inbox, february, decision);
    inbox.commitPlan(planAutoPost, february.receivedAt);

    expect(listDueDates(inbox)).toEqual(expectedDates);
  });

  test('"reject" is stored for the payee', () => {
    const inbox = createInbox(ELECTRICITY, [january]);

    answerQuestion(inbox, january, 'reject');

    expect(inbox.getData().matchAnswers).toMatchObject([{ verdict: 'separate', targetId: 'electricity' }]);
  });

  test('is undone with its text', () => {
    const inbox = createInbox(ELECTRICITY, [january]);
    answerQuestion(inbox, january, 'reject');

    inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(january)], now), DUE_AT);

    expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'scheduled' } }]);
  });

  test('for late rent holds when it is late again', () => {
    const inbox = createInbox(RENT, [buildTransfer('5,000.00', 8)]);
    answerQuestion(inbox, buildTransfer('5,000.00', 8), 'confirm');

    inbox.receiveAlerts([buildTransfer('5,000.00', 41)]);

    expect(listDueDates(inbox)).toEqual(['2027-02-17', DUE_DATE]);
  });

  test("that separates a bonus does not separate the employer's salary", () => {
    const inbox = createInbox(SALARY, [buildCredit('32,000.00')]);
    answerQuestion(inbox, buildCredit('32,000.00'), 'reject');

    inbox.receiveAlerts([buildCredit('20,000.00', 1)]);

    expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'scheduled' } }]);
  });
});

describe('a rule that waits for the bank', () => {
  const unnamedRule = { ...RENT, waitsForBank: true, template: { ...RENT.template, categoryId: 'other' } };
  const salaryRule = { ...SALARY, waitsForBank: true, hasVaryingAmount: true };
  const template = { ...ELECTRICITY.template, merchant: 'GRIDCO' };
  const namedRule = { ...ELECTRICITY, waitsForBank: true, hasVaryingAmount: true, template };

  test.each([
    ['an unnamed transfer 5 days late', unnamedRule, buildTransfer('5,000.00', 5, '')],
    ['a higher salary', salaryRule, buildText('Your salary of EGP 26,400.00 was credited to your account 2046', -2)],
    ['a new price', { ...namedRule, hasVaryingAmount: false }, buildCharge('520.00', 2, 'GRIDCO')],
    ['an unnamed credit on payday', salaryRule, buildCredit('24,000.00', 1, '')],
    ['its payee with another amount', namedRule, buildCharge('910.00', 4, 'GRIDCO')],
  ])('is settled by %s with no question', (_, rule, alert) => {
    expect(listDueDates(createInbox(rule, [alert]))).toEqual([DUE_DATE]);
  });

  test.each([
    ['a smaller transfer', unnamedRule, buildTransfer('3,500.00', 0, '')],
    ['a purchase of the same amount', unnamedRule, buildCharge('5,000.00', 2, 'CARREFOUR')],
    ['another bill of a near amount', namedRule, buildCharge('420.00', 2, 'FAWRY')],
    ['an unnamed transfer of a near amount', namedRule, buildTransfer('430.00', 0, '')],
  ])('asks nothing about %s', (_, rule, alert) => {
    expect(listDueDates(createInbox(rule, [alert]))).toEqual([undefined]);
  });

  test('stops being a bill when its text arrives', () => {
    const inbox = createInbox(unnamedRule, []);
    postDueOccurrences(inbox);

    inbox.receiveAlerts([buildTransfer('5,000.00', 2, '')]);

    expect(listUnpaidBills(inbox.getData(), { startDate: DUE_DATE, endDate: DUE_DATE })).toEqual([]);
  });
});

describe('two months of rent among near misses', () => {
  const alerts = [
    buildTransfer('4,950.00', -2, 'OMAR ZAKI'),
    buildTransfer('5,000.00'),
    buildTransfer('5,000.00', 30, 'ALSHIFA CLINIC'),
    buildTransfer('5,200.00', 33),
  ];

  test.each([
    ['one at a time', alerts.map((alert) => [alert])],
    ['in reverse', alerts.map((alert) => [alert]).reverse()],
    ['as one batch', [alerts]],
  ])('give the same total when they arrive %s', (_, batches) => {
    const now = DUE_AT + 34 * DAY_MS;
    const inbox = createInbox({ ...RENT, template: { ...RENT.template, merchant: 'Hany Fawzy' } }, []);
    postDueOccurrences(inbox, now);

    for (const batch of batches) inbox.commitPlan((data) => planIngestAlerts(data, batch, now).changes, now);

    expect(inbox.getTotals().spent).toBe(20_150);
  });
});

test("a confirmed text gives a typed payment the bank's amount", () => {
  const inbox = createInbox(RENT, []);
  saveText(inbox, 'rent 5000');
  inbox.receiveAlerts([buildTransfer('5,300.00', 1)]);

  answerQuestion(inbox, buildTransfer('5,300.00', 1), 'confirm');

  expect(inbox.getTotals()).toEqual({ spent: 5_300, bank: -5_300 });
});
