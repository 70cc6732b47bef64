import { addDays } from '@safi/core/calendar';
import { planObservation } from '@safi/core/ledger';
import {
  buildTestAlert,
  buildTestRows,
  createTestInbox,
  importTestRows,
  replayTestAlerts,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';
import { listDoubleCharges } from '@safi/core/transactions';

import { getInboxQuestion, getQuestionKey } from '../inbox/inboxQuestion';
import { planAcceptCaptures } from '../review/planAcceptCapture';
import { reviewCapture } from '../review/reviewCapture';
import { listWaitingCaptures } from '../review/waitingCaptures';
import { listImports } from '../statementFiles/listImports';
import { planUndoImport } from './planUndoImport';
import { listStoredRows } from './storedRows';

const CARD = { walletId: 'card' };
const BY_PURCHASE_DATE = buildTestRows(
  '2026-12-08 -640 JUMIA.EG GIZA',
  '2026-12-13 +2000 PAYMENT - THANK YOU',
  '2026-12-19 -1850 STEIGENBERGER LUXOR',
  '2026-12-27 +140 JUMIA.EG GIZA',
  '2027-01-01 -210 ANGHAMI',
);
const BY_POSTING_DATE = buildTestRows(
  '2026-12-09 -640 JUMIA.EG GIZA',
  '2026-12-13 +2000 PAYMENT - THANK YOU',
  '2026-12-21 -1850 STEIGENBERGER LUXOR',
  '2026-12-28 +140 JUMIA.EG GIZA',
  '2027-01-02 -210 ANGHAMI',
  '2027-01-06 -90 CILANTRO',
);

function buildDailyRows(startDate: string, dayCount: number, description = 'CILANTRO') {
  return buildTestRows(
    ...Array.from({ length: dayCount }, (_, day) => `${addDays(startDate, day)} -10 ${description}`),
  );
}

function undoImport(inbox: TestInbox, { importId }: { importId: string }) {
  inbox.commitPlan((data, now) => planUndoImport(data, importId, now));
}

function answerAll(inbox: TestInbox, matchDecision: 'confirm' | 'reject') {
  const captureIds = listWaitingCaptures(inbox.getData()).map(({ id }) => id);
  inbox.commitPlan((data, now) => planAcceptCaptures(data, captureIds, now, { matchDecision }));
}

describe('two files', () => {
  test.each([true, false])('posting dates add only the further row (first file accepted: %s)', (isAccepted) => {
    const inbox = createTestInbox();
    importTestRows(inbox, BY_PURCHASE_DATE, { ...CARD, isAccepted });

    const { rowStatuses } = importTestRows(inbox, BY_POSTING_DATE, CARD);

    expect(rowStatuses).toEqual(['imported', 'imported', 'imported', 'imported', 'imported', 'new']);
  });

  test('purchase dates after posting dates add nothing', () => {
    const inbox = createTestInbox();
    importTestRows(inbox, BY_POSTING_DATE, CARD);

    expect(new Set(importTestRows(inbox, BY_PURCHASE_DATE, CARD).rowStatuses)).toEqual(new Set(['imported']));
  });

  test('a run of daily fares that is posted two days late counts once', () => {
    const inbox = createTestInbox();
    importTestRows(inbox, [...BY_PURCHASE_DATE, ...buildDailyRows('2026-12-10', 10, 'SWVL')], CARD);

    const { rowStatuses } = importTestRows(
      inbox,
      [...BY_POSTING_DATE, ...buildDailyRows('2026-12-12', 10, 'SWVL')],
      CARD,
    );

    expect(rowStatuses.filter((status) => status !== 'imported')).toEqual(['new']);
  });

  test.each([
    ['follows', '2026-12-11', 'CILANTRO', 200],
    ['overlaps', '2026-12-06', 'CILANTRO', 150],
    ['overlaps in other words', '2026-12-06', 'POS CILANTRO CAFE', 150],
  ])('every daily coffee counts once when the second file %s', (_name, startDate, description, expectedSpent) => {
    const inbox = createTestInbox();
    importTestRows(inbox, buildDailyRows('2026-12-01', 10));

    importTestRows(inbox, buildDailyRows(startDate, 10, description));

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });

  test('one period in two languages leaves each payment waiting once', () => {
    const inbox = createTestInbox();
    const english = buildTestRows('2026-12-01 -70 KAZYON', '2026-12-05 -45 UBER', '2026-12-09 -300 SEIF PHARMACY');
    const arabic = buildTestRows('2026-12-01 -70 كازيون', '2026-12-05 -45 أوبر', '2026-12-09 -300 صيدلية سيف');

    for (const rows of [english, arabic]) importTestRows(inbox, rows, { isAccepted: false });

    expect(inbox.listReviews().map(({ isConfident }) => isConfident)).toEqual([true, true, true]);
  });

  test('a second equal payment that only the later file has needs no answer', () => {
    const inbox = createTestInbox();
    importTestRows(inbox, buildTestRows('2026-12-05 -45 UBER'));

    importTestRows(inbox, buildTestRows('2026-12-05 -45 POS UBER 1', '2026-12-05 -45 POS UBER 2'));

    expect(inbox.getTotals().spent).toBe(90);
  });
});

describe('rows that may repeat another file', () => {
  function importBothFiles() {
    const inbox = createTestInbox();
    const first = importTestRows(inbox, buildTestRows('2026-12-01 -70 HYPER NASR', '2026-12-05 -45 GAD'));
    const second = importTestRows(inbox, buildTestRows('2026-12-01 -70 NILE FOODS', '2026-12-05 -45 DELTA CATERING'));
    return { inbox, first, second };
  }

  test('share one question', () => {
    const data = importBothFiles().inbox.getData();

    const keys = listWaitingCaptures(data).map((capture) =>
      getQuestionKey(capture, getInboxQuestion(data, capture, reviewCapture(data, capture, TEST_NOW))!),
    );

    expect(keys).toEqual([keys[0], keys[0]]);
  });

  test.each([
    ['confirm', 115],
    ['reject', 230],
  ] as const)('the answer "%s" gives spending of %d', (matchDecision, expectedSpent) => {
    const { inbox } = importBothFiles();

    answerAll(inbox, matchDecision);

    expect(inbox.getTotals()).toEqual({ spent: expectedSpent, bank: -expectedSpent });
    expect(inbox.listReviews()).toEqual([]);
  });

  test.each(['first', 'second'] as const)('once confirmed, they outlive the undo of the %s file', (name) => {
    const { inbox, ...plans } = importBothFiles();
    answerAll(inbox, 'confirm');

    undoImport(inbox, plans[name]);

    expect(inbox.getTotals().spent).toBe(115);
  });
});

describe('undoing overlapping imports', () => {
  const earlierRows = buildDailyRows('2026-11-26', 10);

  function importBothFiles() {
    const inbox = createTestInbox();
    const earlier = importTestRows(inbox, earlierRows);
    const later = importTestRows(inbox, buildDailyRows('2026-12-01', 20));
    return { inbox, earlier, later };
  }

  test.each([
    ['earlier', 200],
    ['later', 100],
  ] as const)('the other file stays whole without the %s one', (name, expectedSpent) => {
    const { inbox, ...plans } = importBothFiles();

    undoImport(inbox, plans[name]);

    expect(inbox.getTotals().spent).toBe(expectedSpent);
  });

  test('the later file stays whole when version 1 imported both', () => {
    const { inbox, earlier } = importBothFiles();
    inbox.commitPlan((data) =>
      listStoredRows(data).map((row) => ({ collection: 'captures', record: { ...row, otherImportIds: undefined } })),
    );

    undoImport(inbox, earlier);

    expect(inbox.getTotals().spent).toBe(200);
  });

  test('nothing stays without both', () => {
    const { inbox, earlier, later } = importBothFiles();

    for (const plan of [earlier, later]) undoImport(inbox, plan);

    expect(inbox.listTransactions()).toEqual([]);
  });

  test('the undone file can be imported again', () => {
    const { inbox, earlier } = importBothFiles();
    undoImport(inbox, earlier);

    importTestRows(inbox, earlierRows);

    expect(inbox.getTotals().spent).toBe(250);
  });

  test('each past import counts all of its rows', () => {
    expect(listImports(importBothFiles().inbox.getData())).toMatchObject([{ rowCount: 20 }, { rowCount: 10 }]);
  });

  test('the closing balance stays with a file that ends on the same date', () => {
    const { inbox, later } = importBothFiles();
    const { importId } = importTestRows(inbox, buildDailyRows('2026-11-21', 30));
    const balance = { walletId: 'bank', kind: 'statement', amountMinor: 500, observedAt: TEST_NOW, importId } as const;
    inbox.commitPlan((data) => [planObservation(data, balance)]);

    undoImport(inbox, { importId });

    expect(inbox.getData().observations).toMatchObject([{ importId: later.importId }]);
  });
});

describe('a text of 15 January and a row', () => {
  const purchaseText = buildTestAlert('Your card 7713 was charged EGP 870.00 at DEFACTO');

  test.each([
    ['2027-01-20 -870 POS PURCHASE DEFACTO MALL', 'matched'],
    ['2027-01-23 -870 POS PURCHASE DEFACTO MALL', 'possibleDuplicate'],
    ['2027-01-26 -870 POS PURCHASE DEFACTO MALL', 'new'],
    ['2027-01-20 -870 POS PURCHASE KAZYON', 'new'],
  ])('"%s" is %s', (line, expected) => {
    expect(importTestRows(replayTestAlerts([purchaseText]), buildTestRows(line)).rowStatuses).toEqual([expected]);
  });

  test('a row that is booked five days late counts once when the text is read after it', () => {
    const inbox = createTestInbox();
    importTestRows(inbox, buildTestRows('2027-01-20 -870 POS PURCHASE DEFACTO MALL'));

    inbox.receiveAlerts([purchaseText]);

    expect(inbox.getTotals().spent).toBe(870);
  });

  test('a withdrawal after the end of the file is another withdrawal', () => {
    const inbox = replayTestAlerts([buildTestAlert('ATM cash withdrawal of EGP 600.00 from your account 2046')]);

    importTestRows(inbox, buildTestRows('2027-01-11 -600 ATM CASH WITHDRAWAL DOKKI'));

    expect(inbox.getTotals().cash_EGP).toBe(1200);
  });

  test('a row that is dated before its text matches when the file runs past the text', () => {
    const rows = buildTestRows('2027-01-14 -870 DEFACTO', '2027-01-18 -20 GAD');

    expect(importTestRows(replayTestAlerts([purchaseText]), rows).rowStatuses).toEqual(['matched', 'new']);
  });
});

describe("a credit card's statement", () => {
  const repaymentRows = buildTestRows('2026-12-13 -2000 CC PAYMENT 4000XXXX5590');

  test.each([
    ['card', 'bank'],
    ['bank', 'card'],
  ])('has one repayment and a refund, with the %s file before the %s file', (...walletIds) => {
    const inbox = createTestInbox();

    for (const walletId of walletIds)
      importTestRows(inbox, walletId === 'card' ? BY_PURCHASE_DATE : repaymentRows, { walletId });

    expect(inbox.getTotals()).toEqual({ spent: 2560, bank: -2000, card: -560 });
  });

  test('counts a reward as income', () => {
    const inbox = createTestInbox();

    importTestRows(inbox, buildTestRows('2026-12-13 +25 CASHBACK DECEMBER'), CARD);

    expect(inbox.getTotals()).toEqual({ income: 25, card: 25 });
  });
});

test.each([
  ['2026-12-04', 0],
  ['2026-12-03', 1],
])('equal rows of 3 December and %s are %d double charges', (date, expectedCount) => {
  const inbox = createTestInbox();
  importTestRows(inbox, buildTestRows('2026-12-03 -80 CILANTRO', `${date} -80 CILANTRO`));

  const doubleCharges = listDoubleCharges(inbox.getData(), { startDate: '2026-12-01', endDate: '2026-12-31' });

  expect(doubleCharges).toHaveLength(expectedCount);
});
