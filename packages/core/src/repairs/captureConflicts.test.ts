import {
  deriveCaptureId,
  listWaitingCaptures,
  planAcceptCapture,
  planDiscardCaptures,
  planSeparateCapture,
  planSeparateEntry,
  planUndoCaptures,
  type Alert,
} from '@safi/core/capture';
import { buildTestAlert, buildTestTransaction, createTwoPhones, type TestPlanner } from '@safi/core/testing';
import {
  planCreateTransaction,
  planDeleteTransactions,
  planEditTransaction,
  planLinkRecords,
  toTransactionEntry,
  type TransactionEntry,
} from '@safi/core/transactions';

const TEXT = buildTestAlert('Your card 7713 was charged EGP 500 at GOURMET');
const NOTIFICATION = buildTestAlert('Card 7713\nYou spent EGP 500 at Gourmet', 0.1, 'CIB', 'notification');
const DEBIT = buildTestAlert('Transfer of EGP 700 was sent from your account 2046');
const CREDIT = buildTestAlert('Transfer of EGP 700 was credited to your account 3308', 1, 'NBE');
const ONE_PURCHASE = { spent: 500, bank: -500 };
const ONE_TRANSFER = { bank: -700, savings: 700 };

const getTransactionId = (alert: Alert) => `capture_${deriveCaptureId(alert)}`;
const acceptAlert =
  (alert: Alert): TestPlanner =>
  (data, now) =>
    planAcceptCapture(data, deriveCaptureId(alert), now);
const editTransaction =
  (id: string, changes: Partial<TransactionEntry>): TestPlanner =>
  (data, now) =>
    planEditTransaction(data, id, changes, now);
const typePurchase: TestPlanner = (data, now) => {
  const entry = toTransactionEntry(buildTestTransaction({ amountMinor: 500_00, merchant: 'Gourmet' }), 'Africa/Cairo');
  return planCreateTransaction(data, { id: 'typed', entry }, now);
};

describe.each(['bank texts', 'typed entries'])('a transfer of two %s that one phone pairs by hand', (kind) => {
  const alerts = [
    buildTestAlert('Transfer of EGP 900 was sent from your account 2046', -10_000),
    buildTestAlert('Transfer of EGP 900 was credited to your account 3308', 0, 'NBE'),
  ] as const;
  const entries = [
    buildTestTransaction({ id: 'debit', amountMinor: 900_00 }),
    buildTestTransaction({
      id: 'credit',
      amountMinor: 900_00,
      walletId: 'savings',
      direction: 'credit',
      type: 'income',
    }),
  ];
  const isTyped = kind === 'typed entries';
  const ids = isTyped
    ? { debit: 'debit', credit: 'credit' }
    : { debit: getTransactionId(alerts[0]), credit: getTransactionId(alerts[1]) };

  function pairSides() {
    const phones = createTwoPhones({ transactions: isTyped ? entries : [] });
    phones.first.receiveAlerts(isTyped ? [] : alerts);
    phones.syncPhones();
    phones.first.commitPlan((data, now) =>
      planLinkRecords(data, { kind: 'transfer', transactionId: ids.debit, otherId: ids.credit }, now),
    );
    return phones;
  }

  test.each(['debit', 'credit'] as const)(
    'stays paired and takes the note that the other phone adds to its %s',
    (side) => {
      const { first, second, syncPhones } = pairSides();

      second.commitPlan(editTransaction(ids[side], { note: 'For the trip' }));
      syncPhones();

      expect(first.getTotals()).toEqual({ bank: -900, savings: 900 });
      expect(first.listTransactions()).toMatchObject([{ note: 'For the trip' }]);
    },
  );

  test('stays separated when the other phone adds a note to the pair', () => {
    const { first, second, syncPhones } = pairSides();
    syncPhones();

    first.commitPlan((data, now) =>
      isTyped ? planSeparateEntry(data, ids.credit) : planSeparateCapture(data, deriveCaptureId(alerts[1]), now),
    );
    second.commitPlan(editTransaction(ids.debit, { note: 'For the trip' }));
    syncPhones();

    expect(first.getTotals()).toEqual({ spent: 900, income: 900, bank: -900, savings: 900 });
  });
});

test.each([
  ['both texts', [DEBIT, CREDIT], [DEBIT, CREDIT]],
  ['one text', [DEBIT], [CREDIT]],
])('a transfer moves once when each phone has %s and accepts one side', (_name, firstAlerts, secondAlerts) => {
  const { first, second, syncPhones } = createTwoPhones({ autoPost: false });
  first.receiveAlerts(firstAlerts);
  second.receiveAlerts(secondAlerts);

  first.commitPlan(acceptAlert(DEBIT));
  second.commitPlan(acceptAlert(CREDIT));
  syncPhones();

  expect(first.getTotals()).toEqual(ONE_TRANSFER);
});

describe('a purchase whose text one phone auto-posts, and whose notification the other', () => {
  function postBoth() {
    const phones = createTwoPhones();
    phones.first.receiveAlerts([TEXT]);
    phones.second.receiveAlerts([NOTIFICATION]);
    return phones;
  }

  test('counts once', () => {
    const { first, syncPhones } = postBoth();

    syncPhones();

    expect(first.getTotals()).toEqual(ONE_PURCHASE);
  });

  test('keeps the edits of both phones', () => {
    const { first, second, syncPhones } = postBoth();

    first.commitPlan(editTransaction(getTransactionId(TEXT), { amountMinor: 450_00, note: 'My share' }));
    second.commitPlan(editTransaction(getTransactionId(NOTIFICATION), { categoryId: 'health', note: 'Vitamins' }));
    syncPhones();

    expect(first.listTransactions()).toMatchObject([
      { amountMinor: 450_00, categoryId: 'health', note: 'My share\nVitamins' },
    ]);
  });

  test('stays two payments once the user separates them', () => {
    const { first, syncPhones } = postBoth();
    syncPhones();

    for (const alert of [TEXT, NOTIFICATION])
      first.commitPlan((data, now) => planSeparateCapture(data, deriveCaptureId(alert), now));
    syncPhones();

    expect(first.getTotals()).toEqual({ spent: 1000, bank: -1000 });
  });
});

test('a purchase that one phone types and the other captures counts once', () => {
  const { first, second, syncPhones } = createTwoPhones();

  first.receiveAlerts([TEXT]);
  second.commitPlan(typePurchase);
  syncPhones();

  expect(first.getTotals()).toEqual(ONE_PURCHASE);
});

test('an entry that the user saves beside an equal text counts too', () => {
  const { first, second, syncPhones } = createTwoPhones();
  first.receiveAlerts([TEXT]);
  syncPhones();

  second.commitPlan(typePurchase);
  syncPhones();

  expect(first.getTotals()).toEqual({ spent: 1000, bank: -1000 });
});

test('a text that is discarded after another phone accepted it does not count', () => {
  const { first, second, syncPhones } = createTwoPhones({ autoPost: false });
  first.receiveAlerts([TEXT]);
  syncPhones();

  first.commitPlan(acceptAlert(TEXT));
  second.commitPlan((data, now) => planDiscardCaptures(data, [deriveCaptureId(TEXT)], now));
  syncPhones();

  expect(first.getTotals()).toEqual({});
});

test('a credit still counts when another phone undoes the debit that it was paired with', () => {
  const { first, second, syncPhones } = createTwoPhones();
  first.receiveAlerts([DEBIT]);
  syncPhones();

  second.receiveAlerts([CREDIT]);
  first.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(DEBIT)], now));
  syncPhones();

  expect(first.getTotals()).toEqual({ income: 700, savings: 700 });
});

test('a deleted transaction stays deleted when the other phone receives its text', () => {
  const { first, second, syncPhones } = createTwoPhones();
  first.receiveAlerts([TEXT]);
  first.commitPlan((data) => planDeleteTransactions(data, [getTransactionId(TEXT)]));

  second.receiveAlerts([TEXT]);
  syncPhones();

  expect(first.getTotals()).toEqual({});
});

test('a purchase waits in Review when two phones merge its text and notification into each other', () => {
  const { first, second, syncPhones } = createTwoPhones();
  first.receiveAlerts([TEXT]);
  first.pushRecords();
  second.pullRecords();
  second.receiveAlerts([NOTIFICATION]);

  first.commitPlan(({ captures }) => {
    const record = {
      ...captures[0]!.records[0]!,
      state: 'merged' as const,
      duplicateOfId: deriveCaptureId(NOTIFICATION),
      transactionId: undefined,
    };
    return [{ collection: 'captures', record }];
  });
  first.commitPlan((data) => planDeleteTransactions(data, [getTransactionId(TEXT)]));
  syncPhones();

  expect(listWaitingCaptures(first.getData())).toHaveLength(1);
});

test("a purchase is not lost when its text is undone while the other phone's upload is incomplete", () => {
  const { first, second, syncPhones } = createTwoPhones();
  first.receiveAlerts([TEXT, NOTIFICATION]);
  first.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(TEXT)], now));
  second.receiveAlerts([NOTIFICATION]);

  second.pushRecords(['transactions']);
  first.pullRecords();
  syncPhones();
  first.commitPlan(acceptAlert(TEXT));

  expect(first.getTotals()).toEqual(ONE_PURCHASE);
});
