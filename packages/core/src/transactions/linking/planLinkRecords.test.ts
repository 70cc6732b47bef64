import { DAY_MS } from '@safi/core/calendar';
import { planLinkDebt, planSeparateCapture, planSeparateEntry } from '@safi/core/capture';
import { listMovements, planAddMovement } from '@safi/core/plans';
import type { Transaction } from '@safi/core/records';
import {
  buildCharge,
  buildTestAlert,
  buildTestDebt,
  buildTestTransaction,
  createTestInbox,
  getLatestCaptureId,
  GYM_RULE,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';

import { planRestoreTransactions } from '../editing/planDeleteTransactions';
import { listLinkableOccurrences, listLinkableTransactions } from './linkableRecords';
import { planLinkRecords, type RecordLinkKind } from './planLinkRecords';

const OLD_DEBIT = { id: 'old', merchant: 'Deposit', amountMinor: 900_00, occurredAt: TEST_NOW - 400 * DAY_MS };
const CREDIT = {
  id: 'credit',
  type: 'income',
  direction: 'credit',
  categoryId: 'otherIncome',
  walletId: 'savings',
  amountMinor: 900_00,
} as const;

function createInbox(transactions: Partial<Transaction>[]) {
  return createTestInbox({ transactions: transactions.map(buildTestTransaction) });
}

/** Links the newest transaction with `otherId`. */
function linkLatest(inbox: TestInbox, kind: RecordLinkKind, otherId = 'old') {
  const transactionId = inbox.listTransactions()[0]!.id;
  inbox.commitPlan((data, now) => planLinkRecords(data, { kind, transactionId, otherId }, now));
}

describe('the same payment', () => {
  function createLinkedInbox() {
    const inbox = createInbox([{ ...OLD_DEBIT, categoryId: 'gifts' }]);
    inbox.receiveAlerts([buildCharge('940.00', 0, 'CARREFOUR')]);
    linkLatest(inbox, 'samePayment');
    return inbox;
  }

  test("has the bank's amount and the user's category", () => {
    expect(createLinkedInbox().listTransactions()).toMatchObject([{ amountMinor: 940_00, categoryId: 'gifts' }]);
  });

  test('counts twice again when the entry is separated', () => {
    const inbox = createLinkedInbox();

    inbox.commitPlan((data) => planSeparateEntry(data, 'old'));

    expect(inbox.getTotals().spent).toBe(1_840);
  });

  test('joins two texts at the amount of the opened one', () => {
    const inbox = createInbox([]);
    inbox.receiveAlerts([buildCharge('3,000.00', 0, 'ZARA'), buildCharge('2,740.00', 50, 'CARREFOUR')]);

    linkLatest(inbox, 'samePayment', inbox.listTransactions()[1]!.id);

    expect(inbox.getTotals().spent).toBe(2_740);
  });
});

describe('a transfer', () => {
  test('counts only the part that did not arrive', () => {
    const inbox = createInbox([OLD_DEBIT, { ...CREDIT, amountMinor: 890_00 }]);

    linkLatest(inbox, 'transfer');

    expect(inbox.listTransactions()).toMatchObject([{ counterpartWalletId: 'savings', feeMinor: 10_00 }]);
  });

  test.each([
    ['separated', planSeparateEntry],
    ['restored', (data, entryId) => planRestoreTransactions(data, [entryId])],
  ] satisfies [string, typeof planSeparateEntry][])(
    'is spending and income again when its typed side is %s',
    (_, plan) => {
      const inbox = createInbox([OLD_DEBIT, CREDIT]);
      linkLatest(inbox, 'transfer');

      inbox.commitPlan((data) => plan(data, 'credit'));

      expect(inbox.getTotals()).toMatchObject({ spent: 900, income: 900 });
    },
  );

  test('is spending and income again when its text is separated', () => {
    const inbox = createInbox([{ ...CREDIT, occurredAt: OLD_DEBIT.occurredAt }]);
    inbox.receiveAlerts([buildCharge('900.00')]);
    linkLatest(inbox, 'transfer', 'credit');

    inbox.commitPlan((data, now) => planSeparateCapture(data, getLatestCaptureId(inbox), now));

    expect(inbox.getTotals()).toMatchObject({ spent: 900, income: 900 });
  });
});

test('a refund lowers spending', () => {
  const inbox = createInbox([OLD_DEBIT, { ...CREDIT, amountMinor: 300_00 }]);

  linkLatest(inbox, 'refund');

  expect(inbox.getTotals().spent).toBe(600);
});

test.each([
  ['samePayment', 'opposite directions', CREDIT],
  ['transfer', 'one wallet', { ...CREDIT, walletId: 'bank' }],
  ['transfer', 'a larger credit', { ...CREDIT, amountMinor: 901_00 }],
  ['refund', 'a larger credit', { ...CREDIT, amountMinor: 901_00 }],
] as const)('refuses the kind %s for %s', (kind, _, credit) => {
  expect(() => linkLatest(createInbox([OLD_DEBIT, credit]), kind)).toThrow(RangeError);
});

test('a text that is linked to a debt replaces the entry that was typed for it', () => {
  const debt = buildTestDebt({ direction: 'owedToMe' });
  const inbox = createTestInbox({ debts: [debt] });
  inbox.receiveAlerts([buildTestAlert('Transfer of EGP 700.00 was sent from your account 2046')]);
  inbox.commitPlan((data, now) =>
    planAddMovement(data, debt, { id: 'typed', isIncrease: true, amountMinor: 700_00, date: '2027-01-15' }, now),
  );

  inbox.commitPlan((data, now) => planLinkDebt(data, inbox.listTransactions()[0]!.id, debt.id, now));

  expect(listMovements(inbox.getData(), debt)).toHaveLength(1);
});

describe('the picker', () => {
  function listIds(query: string) {
    const inbox = createInbox([
      OLD_DEBIT,
      CREDIT,
      { id: 'near', merchant: 'Zara', amountMinor: 950_00, occurredAt: TEST_NOW - DAY_MS },
    ]);
    return listLinkableTransactions(inbox.getData(), inbox.listTransactions()[0]!, 'refund', query).map(({ id }) => id);
  }

  test('lists an equal amount of any age first', () => {
    expect(listIds('')).toEqual(['old', 'near']);
  });

  test('filters by the query', () => {
    expect(listIds('zara')).toEqual(['near']);
  });

  test('lists the nearest due date first', () => {
    const inbox = createTestInbox({ recurringRules: [GYM_RULE], transactions: [buildTestTransaction()] });

    expect(listLinkableOccurrences(inbox.getData(), inbox.listTransactions()[0]!)[0]?.dueDate).toBe('2027-01-17');
  });
});

describe.each(['refund', 'transfer'] as const)('a %s of a debit that was billed as EGP 500', (kind) => {
  const debit = { ...OLD_DEBIT, amountMinor: 10_00, currency: 'USD', billedCurrency: 'EGP', billedMinor: 500_00 };

  test('accepts a credit of 500', () => {
    const inbox = createInbox([debit, { ...CREDIT, amountMinor: 500_00 }]);

    linkLatest(inbox, kind);

    expect(inbox.getTotals()).toEqual({ bank: -500, savings: 500 });
  });

  test('rejects a credit of 5,000', () => {
    const inbox = createInbox([debit, { ...CREDIT, amountMinor: 5_000_00 }]);

    expect(() => linkLatest(inbox, kind)).toThrow(RangeError);
  });
});

test("a typed refund moves to the bank's record of its purchase", () => {
  const refund = { ...CREDIT, isRefund: true, refundOfId: 'old', occurredAt: OLD_DEBIT.occurredAt + DAY_MS };
  const inbox = createInbox([OLD_DEBIT, refund]);
  inbox.receiveAlerts([buildCharge('940.00', 0, 'CARREFOUR')]);

  linkLatest(inbox, 'samePayment');

  const [purchase, movedRefund] = inbox.listTransactions();
  expect(movedRefund?.refundOfId).toBe(purchase?.id);
});
