import {
  findShareQuestion,
  planAcceptCapture,
  planAnswerShare,
  planIngestAlerts,
  planUndoCaptures,
} from '@safi/core/capture';
import { sumTransactionEffects } from '@safi/core/ledger';
import { canConvertToInstallments, listDebtProgress, planDeletePlan } from '@safi/core/plans';
import { planUndoChanges } from '@safi/core/records';
import {
  buildTestAlert,
  buildTestDebt,
  buildTestPlanEntry,
  buildTestTransaction,
  createTestInbox,
  getLatestCaptureId,
  type TestInbox,
} from '@safi/core/testing';
import { getDebtTotals } from '@safi/core/wallets';

import { planDeleteTransactions, planRestoreTransactions } from '../editing/planDeleteTransactions';
import { planEditTransaction } from '../editing/planEditTransaction';
import { getEqualShare, planSplitWithPeople } from './planSplitWithPeople';
import { findShareSummary } from './shareSummary';

const TODAY = '2027-01-15';
const DINNER = buildTestTransaction({ id: 'dinner', merchant: 'Zooba', amountMinor: 1_240_00 });
const FRIENDS = ['Karim', 'Salma', 'Hoda'].map((name) => ({ name, amountMinor: 310_00 }));

function buildTransfer(sender: string, amount = '310.00', minute = 60) {
  return buildTestAlert(`You received EGP ${amount} from ${sender} in your account 2046`, minute);
}

function buildRefund(amount: string) {
  return buildTestAlert(`Refund of EGP ${amount} from ZOOBA was credited to your account 2046`, 300);
}

function splitDinner(inbox: TestInbox, people = FRIENDS, id = 'dinner') {
  return inbox.commitPlan((data, now) => planSplitWithPeople(data, id, people, now));
}

function createSplitInbox(people = FRIENDS, records = {}) {
  const inbox = createTestInbox({ transactions: [DINNER], ...records });
  splitDinner(inbox, people);
  return inbox;
}

/** In pounds by name; negative when the user owes. */
function getOwedAmounts(inbox: TestInbox) {
  return Object.fromEntries(
    listDebtProgress(inbox.getData(), TODAY).map(({ debt, direction, remainingMinor }) => [
      debt.name,
      (direction === 'iOwe' ? -remainingMinor : remainingMinor) / 100,
    ]),
  );
}

const getDinner = (inbox: TestInbox) => inbox.listTransactions().find(({ id }) => id === 'dinner')!;
const getDebtId = (inbox: TestInbox, name: string) => inbox.getData().debts.find((debt) => debt.name === name)!.id;
const listStatuses = (inbox: TestInbox) =>
  findShareSummary(inbox.getData(), getDinner(inbox))?.people.map(({ status }) => status);

describe('A split purchase', () => {
  test("debits the wallet in full and counts only the user's share as spending", () => {
    expect(createSplitInbox().getTotals()).toEqual({ spent: 310, bank: -1240 });
  });

  test("counts the user's share in a list's total", () => {
    expect(sumTransactionEffects(createSplitInbox().listTransactions(), 'EGP').spentMinor).toBe(310_00);
  });

  test('lends each person their share', () => {
    expect(getOwedAmounts(createSplitInbox())).toEqual({ Karim: 310, Salma: 310, Hoda: 310 });
  });

  test("keeps the other people's shares in net worth", () => {
    expect(getDebtTotals(createSplitInbox().getData(), TODAY).owedToMe).toBe(930_00);
  });

  test('is no spending when the user has no share', () => {
    expect(createSplitInbox([{ name: 'Karim', amountMinor: 1_240_00 }]).getTotals()).toEqual({ bank: -1240 });
  });

  test('adds to the debt that a person already has', () => {
    const planEntries = [buildTestPlanEntry({ planId: 'debt', amountMinor: 4_000_00 })];

    expect(getOwedAmounts(createSplitInbox(FRIENDS, { debts: [buildTestDebt()], planEntries })).Karim).toBe(4310);
  });

  test('is owed in the billed currency when it is foreign', () => {
    const foreignDinner = {
      ...DINNER,
      currency: 'USD',
      amountMinor: 40_00,
      billedCurrency: 'EGP',
      billedMinor: 2_000_00,
    };

    const inbox = createSplitInbox([{ name: 'Karim', amountMinor: 10_00 }], { transactions: [foreignDinner] });

    expect(getOwedAmounts(inbox)).toEqual({ Karim: 500 });
  });

  test('leaves the rounding remainder of equal shares to the user', () => {
    expect(getEqualShare(1_000_00, 2)).toBe(333_33);
  });

  test('refuses shares that exceed its amount', () => {
    expect(() => createSplitInbox([{ name: 'Karim', amountMinor: 1_240_01 }])).toThrow(RangeError);
  });

  test('refuses a repeated name', () => {
    expect(() => createSplitInbox([FRIENDS[0]!, { name: 'karim', amountMinor: 100 }])).toThrow(RangeError);
  });

  test('cannot be converted to installments', () => {
    expect(canConvertToInstallments(getDinner(createSplitInbox()))).toBe(false);
  });
});

describe("A friend's transfer", () => {
  test('is not income', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('SALMA FATHY')]);

    expect(inbox.getTotals()).toEqual({ spent: 310, bank: -930 });
  });

  test.each(['310.00', '309.00'])("of %s settles that friend's share", (amount) => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('SALMA FATHY', amount)]);

    expect(listStatuses(inbox)).toEqual(['unpaid', 'settled', 'unpaid']);
  });

  test('settles the share also when it arrived before the split', () => {
    const inbox = createTestInbox({ transactions: [DINNER] });
    inbox.receiveAlerts([buildTransfer('SALMA FATHY')]);
    splitDinner(inbox);

    expect(inbox.getTotals()).toEqual({ spent: 310, bank: -930 });
  });

  test('settles its own share among equal transfers from the others', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts(
      ['KARIM SAMY', 'SALMA FATHY', 'HODA ZAKI'].map((name, index) => buildTransfer(name, '310.00', index * 3)),
    );

    expect(inbox.getTotals()).toEqual({ spent: 310, bank: -310 });
  });

  test('waits as a possible double within two minutes of an equal one', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY', '310.00', 0), buildTransfer('SALMA FATHY', '310.00', 1)]);

    expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'duplicate' } }]);
  });

  test('settles its share once the user says that it is no double', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY', '310.00', 0), buildTransfer('SALMA FATHY', '310.00', 1)]);
    inbox.commitPlan((data, now) =>
      planAcceptCapture(data, getLatestCaptureId(inbox), now, { matchDecision: 'reject' }),
    );

    expect(listStatuses(inbox)).toEqual(['settled', 'settled', 'unpaid']);
  });

  test('stays income once the user says that it is no share', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY', '200.00')]);
    inbox.commitPlan((data, now) =>
      planAcceptCapture(data, getLatestCaptureId(inbox), now, { matchDecision: 'reject' }),
    );

    expect(inbox.getTotals().income).toBe(200);
  });

  test('settles two shares together', () => {
    const taxi = buildTestTransaction({ id: 'taxi', amountMinor: 180_00 });
    const inbox = createSplitInbox(FRIENDS, { transactions: [DINNER, taxi] });
    splitDinner(inbox, [{ name: 'Karim', amountMinor: 90_00 }], 'taxi');
    inbox.receiveAlerts([buildTransfer('KARIM SAMY', '400.00')]);

    expect(getOwedAmounts(inbox).Karim).toBe(0);
  });

  test('settles a share once when two arrive in one batch', () => {
    const inbox = createSplitInbox();
    const alerts = [buildTransfer('KARIM SAMY'), buildTransfer('KARIM SAMY', '310.00', 5000)];
    inbox.commitPlan((data, now) => planIngestAlerts(data, alerts, now).changes, alerts[1]!.receivedAt);

    expect(getOwedAmounts(inbox).Karim).toBe(0);
  });

  test.each([
    ['a part of the share', buildTransfer('KARIM SAMY', '200.00'), ['Karim']],
    ['the amount of a share from another name', buildTransfer('TAREK NABIL'), ['Hoda', 'Karim', 'Salma']],
  ])('with %s waits with a question', (_, alert, expectedNames) => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([alert]);
    const { suggestion } = inbox.listReviews()[0]!;

    expect(suggestion?.kind === 'scheduled' && suggestion.shareDebts?.map(({ name }) => name).sort()).toEqual(
      expectedNames,
    );
  });

  test('waits when its name fits two people', () => {
    const inbox = createSplitInbox(['Karim', 'Karim S'].map((name) => ({ name, amountMinor: 310_00 })));
    inbox.receiveAlerts([buildTransfer('KARIM SAMY')]);

    expect(inbox.listReviews()).toHaveLength(1);
  });

  test('settles the share of the person whom the user names in Review', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('TAREK NABIL')]);
    const edits = { matchDecision: 'confirm', shareDebtId: getDebtId(inbox, 'Salma') } as const;
    inbox.commitPlan((data, now) => planAcceptCapture(data, getLatestCaptureId(inbox), now, edits));

    expect(listStatuses(inbox)).toEqual(['unpaid', 'settled', 'unpaid']);
  });

  test('stays income when it is far more than the share', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY', '5000.00')]);

    expect(inbox.getTotals().income).toBe(5000);
  });

  test('reopens the share when its text is undone', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY')]);
    inbox.commitPlan((data, now) => planUndoCaptures(data, [getLatestCaptureId(inbox)], now));

    expect(getOwedAmounts(inbox).Karim).toBe(310);
  });
});

describe('An earlier credit from an unknown sender', () => {
  function answerQuestion(name?: string) {
    const inbox = createTestInbox({ transactions: [DINNER] });
    inbox.receiveAlerts([buildTransfer('TAREK NABIL')]);
    splitDinner(inbox);
    const creditId = findShareQuestion(inbox.getData(), getDinner(inbox))!.credit.id;
    inbox.commitPlan((data, now) => planAnswerShare(data, { creditId, debtId: name && getDebtId(inbox, name) }, now));
    return inbox;
  }

  test('settles the share of the person whom the user names', () => {
    expect(listStatuses(answerQuestion('Hoda'))).toEqual(['unpaid', 'unpaid', 'settled']);
  });

  test('is not asked about again after a rejection', () => {
    const inbox = answerQuestion();

    expect(findShareQuestion(inbox.getData(), getDinner(inbox))).toBeUndefined();
  });
});

describe('A refund of a split purchase', () => {
  test("reduces spending by the user's part", () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildRefund('400.00')]);

    expect(inbox.getTotals()).toEqual({ spent: 210, bank: -840 });
  });

  test('reduces each loan, also when it came before the split', () => {
    const inbox = createTestInbox({ transactions: [DINNER] });
    inbox.receiveAlerts([buildRefund('400.00')]);
    splitDinner(inbox);

    expect(getOwedAmounts(inbox)).toEqual({ Karim: 210, Salma: 210, Hoda: 210 });
  });

  test('is owed to a friend who has paid', () => {
    const inbox = createSplitInbox();
    inbox.receiveAlerts([buildTransfer('KARIM SAMY'), buildRefund('1240.00')]);

    expect(getOwedAmounts(inbox)).toEqual({ Karim: -310, Salma: 0, Hoda: 0 });
  });
});

describe('Changing a split purchase', () => {
  test('to another amount scales the shares', () => {
    const inbox = createSplitInbox();
    inbox.commitPlan((data, now) => planEditTransaction(data, 'dinner', { amountMinor: 1_400_00 }, now));

    expect(getOwedAmounts(inbox)).toEqual({ Karim: 350, Salma: 350, Hoda: 350 });
  });

  test('by deletion cancels the loans', () => {
    const inbox = createSplitInbox();
    inbox.commitPlan((data) => planDeleteTransactions(data, ['dinner']));

    expect(getDebtTotals(inbox.getData(), TODAY).owedToMe).toBe(0);
  });

  test('by restoring it restores the loans', () => {
    const inbox = createSplitInbox();
    inbox.commitPlan((data) => planDeleteTransactions(data, ['dinner']));
    inbox.commitPlan((data) => planRestoreTransactions(data, ['dinner']));

    expect(getDebtTotals(inbox.getData(), TODAY).owedToMe).toBe(930_00);
  });

  test('by removing the split deletes the debts that it created', () => {
    const inbox = createSplitInbox();
    splitDinner(inbox, []);

    expect(inbox.getData().debts).toEqual([]);
  });

  test('by deleting a debt leaves spending unchanged', () => {
    const inbox = createSplitInbox();
    inbox.commitPlan((data) => planDeletePlan(data, 'debts', getDebtId(inbox, 'Karim')));

    expect(inbox.getTotals().spent).toBe(310);
  });

  test('by Undo restores the purchase and the transfers that the split linked', () => {
    const inbox = createTestInbox({ transactions: [DINNER] });
    inbox.receiveAlerts([buildTransfer('SALMA FATHY')]);
    const previousData = inbox.getData();
    const changes = splitDinner(inbox);
    inbox.commitPlan(() => planUndoChanges(previousData, changes));

    expect(inbox.getTotals()).toEqual({ spent: 1240, income: 310, bank: -930 });
  });
});
