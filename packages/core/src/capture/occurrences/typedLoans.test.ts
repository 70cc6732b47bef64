import { getDebtProgress, planAddMovement } from '@safi/core/plans';
import {
  buildCharge,
  buildTestAlert,
  buildTestDebt,
  createTestInbox,
  getLatestCaptureId,
  saveText,
  TEST_NOW,
  type TestInbox,
} from '@safi/core/testing';

import { planUndoCaptures } from '../review/planUndoCaptures';
import { matchEntries, type EntryAnswers } from './planTypedEntries';

const DEBT = buildTestDebt({ name: 'Karim', direction: 'owedToMe' });
const TODAY = '2027-01-15';

function buildTransfer(payee = 'KARIM SAMY', day = 0) {
  return buildTestAlert(`Transfer of EGP 700.00 was sent from your account 2046 to ${payee}`, day * 24 * 60);
}

function typeMovement(inbox: TestInbox, fields = {}, answers?: EntryAnswers) {
  const input = { id: 'typed', isIncrease: true, amountMinor: 700_00, date: TODAY, ...fields };
  const data = inbox.getData();
  const { changes, questions } = matchEntries(data, planAddMovement(data, DEBT, input, TEST_NOW), TEST_NOW, answers);
  inbox.commitPlan(() => changes);
  return questions;
}

function getProgress(inbox: TestInbox) {
  return getDebtProgress(inbox.getData(), inbox.getData().debts[0]!, TODAY);
}

describe.each([
  ['with its wallet', 'bank'],
  ['with no wallet', undefined],
])('a movement that is typed %s', (_, walletId) => {
  describe.each([
    ['a loan', true, buildTransfer(), -700],
    ['a repayment', false, buildTestAlert('You received EGP 700.00 from KARIM SAMY in your account 2046'), 700],
  ])('as %s', (_, isIncrease, alert, expectedBalance) => {
    function recordBoth(order: string) {
      const inbox = createTestInbox({ debts: [DEBT] });
      if (order === 'after') inbox.receiveAlerts([alert]);
      typeMovement(inbox, { walletId, isIncrease });
      if (order === 'before') inbox.receiveAlerts([alert]);
      return inbox;
    }

    test.each(['before', 'after'])('%s its text moves the wallet once, and no total', (order) => {
      expect(recordBoth(order).getTotals()).toEqual({ bank: expectedBalance });
    });

    test.each(['before', 'after'])('%s its text moves the debt once', (order) => {
      expect(getProgress(recordBoth(order)).movements).toHaveLength(1);
    });
  });
});

test('Quick Add joins a new loan to its text', () => {
  const inbox = createTestInbox();
  inbox.receiveAlerts([buildTransfer()]);

  saveText(inbox, 'lent Karim 700 from Main', TEST_NOW);

  expect(inbox.getTotals()).toEqual({ bank: -700 });
});

test.each([
  ['another name', buildTransfer('TAREK NOUR')],
  ['a date 4 days later', buildTransfer('KARIM SAMY', 4)],
  ['a shop', buildCharge('700.00', 0, 'CARREFOUR')],
])('a text with %s waits with a question', (_, alert) => {
  const inbox = createTestInbox({ debts: [DEBT] });
  typeMovement(inbox, { walletId: 'bank' });

  inbox.receiveAlerts([alert]);

  expect(inbox.listReviews()).toMatchObject([{ suggestion: { transaction: { id: 'typed' } } }]);
});

test('saving asks about an earlier text with another name', () => {
  const inbox = createTestInbox({ debts: [DEBT] });
  inbox.receiveAlerts([buildTransfer('TAREK NOUR')]);

  expect(typeMovement(inbox)).toMatchObject([{ kind: 'repeat', stated: { merchant: 'Tarek Nour' } }]);
});

test('a confirmed name is linked the next time', () => {
  const inbox = createTestInbox({ debts: [DEBT] });
  inbox.receiveAlerts([buildTransfer('TAREK NOUR')]);
  typeMovement(inbox, {}, { typed: 'same' });

  typeMovement(inbox, { id: 'second', date: '2027-01-25' });
  inbox.receiveAlerts([buildTransfer('TAREK NOUR', 10)]);

  expect(inbox.getTotals()).toEqual({ bank: -1_400 });
});

test('an entry counts again when its text is undone', () => {
  const inbox = createTestInbox({ debts: [DEBT] });
  typeMovement(inbox);
  inbox.receiveAlerts([buildTransfer()]);

  inbox.commitPlan((data, now) => planUndoCaptures(data, [getLatestCaptureId(inbox)], now));

  expect(getProgress(inbox).remainingMinor).toBe(700_00);
});

test('an entry takes one text', () => {
  const inbox = createTestInbox({ debts: [DEBT] });
  typeMovement(inbox);

  inbox.receiveAlerts([buildTransfer(), buildTransfer('KARIM SAMY', 1)]);

  expect(inbox.getTotals()).toEqual({ spent: 700, bank: -1_400 });
});
