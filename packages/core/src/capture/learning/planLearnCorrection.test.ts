import { buildTestAlert, replayTestAlerts, type TestInbox } from '@safi/core/testing';
import { planEditTransaction, type TransactionEntry } from '@safi/core/transactions';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import type { CaptureEdits } from '../posting/captureEdits';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';
import { planApplyToEarlier } from './planApplyToEarlier';
import { findLearnedSubject, listRuleOffers, planAcceptRuleOffers } from './planLearnCorrection';

function buildPurchase(minute: number, merchant = 'QX TRADING', last4 = '7713') {
  return buildTestAlert(`Your card ${last4} was charged EGP ${80 + minute}.00 at ${merchant}`, minute);
}

function acceptAlert(inbox: TestInbox, alert: Alert, edits: CaptureEdits) {
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(alert), now, edits));
}

function undoAlert(inbox: TestInbox, alert: Alert) {
  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(alert)], now));
}

function editLatest(inbox: TestInbox, fields: Partial<TransactionEntry>) {
  return inbox.commitPlan((data, now) => planEditTransaction(data, inbox.listTransactions()[0]!.id, fields, now));
}

function editAndAcceptOffers(inbox: TestInbox, fields: Partial<TransactionEntry>) {
  const original = inbox.listTransactions()[0]!;
  editLatest(inbox, fields);
  const edited = inbox.listTransactions()[0]!;
  inbox.commitPlan((data) => planAcceptRuleOffers(data, edited, listRuleOffers(data, original, edited)));
}

test('later captures follow the category of an accepted one', () => {
  const inbox = replayTestAlerts([buildPurchase(0), buildPurchase(60)], { autoPost: false });

  acceptAlert(inbox, buildPurchase(0), { categoryId: 'personal' });

  expect(inbox.listReviews()).toMatchObject([{ categoryId: 'personal' }]);
});

describe('a new name', () => {
  test('makes no rule in Review', () => {
    const inbox = replayTestAlerts([buildPurchase(0)], { autoPost: false });

    acceptAlert(inbox, buildPurchase(0), { merchant: 'Gift for Sara' });

    expect(inbox.getData().merchantRules).toEqual([]);
  });

  test('makes no rule in an edit', () => {
    const inbox = replayTestAlerts([buildPurchase(0)]);

    editLatest(inbox, { merchant: 'Gift for Sara' });

    expect(inbox.getData().merchantRules).toEqual([]);
  });

  test('is followed once its offer is accepted', () => {
    const inbox = replayTestAlerts([buildPurchase(0)]);
    editAndAcceptOffers(inbox, { merchant: 'Barber' });

    inbox.receiveAlerts([buildPurchase(60)]);

    expect(inbox.listTransactions()[0]?.merchant).toBe('Barber');
  });

  test("leaves a later correction under the bank's name", () => {
    const inbox = replayTestAlerts([buildPurchase(0)]);
    editAndAcceptOffers(inbox, { merchant: 'Barber' });

    editLatest(inbox, { categoryId: 'personal' });

    expect(inbox.getData().merchantRules).toMatchObject([{ displayName: 'Barber', categoryId: 'personal' }]);
  });
});

describe('undoing a capture', () => {
  test('removes the rule that it taught', () => {
    const inbox = replayTestAlerts([buildPurchase(0)], { autoPost: false });
    acceptAlert(inbox, buildPurchase(0), { categoryId: 'gifts' });
    editAndAcceptOffers(inbox, { merchant: 'Gift for Sara' });

    undoAlert(inbox, buildPurchase(0));

    expect(inbox.getData().merchantRules).toEqual([]);
  });

  test('restores the rule that it changed', () => {
    const inbox = replayTestAlerts([buildPurchase(0), buildPurchase(60)], { autoPost: false });
    acceptAlert(inbox, buildPurchase(0), { categoryId: 'personal' });
    acceptAlert(inbox, buildPurchase(60), { categoryId: 'gifts' });

    undoAlert(inbox, buildPurchase(60));

    expect(inbox.getData().merchantRules).toMatchObject([{ categoryId: 'personal' }]);
  });
});

describe('a chosen wallet', () => {
  test.each([
    ['unknown digits, at any merchant', buildPurchase(0, 'UBER', '9034'), buildPurchase(60, 'ZARA', '9034')],
    [
      'no digits, at the same merchant',
      buildTestAlert('Purchase of EGP 30.00 at UBER'),
      buildTestAlert('Purchase of EGP 45.00 at UBER', 60),
    ],
  ])('takes the next text with %s', (_, alert, nextAlert) => {
    const inbox = replayTestAlerts([alert]);
    acceptAlert(inbox, alert, { walletId: 'card' });

    inbox.receiveAlerts([nextAlert]);

    expect(inbox.listTransactions().map(({ walletId }) => walletId)).toEqual(['card', 'card']);
  });

  test("is not claimed as remembered against another wallet's digits", () => {
    const changes = editLatest(replayTestAlerts([buildPurchase(0)]), { walletId: 'savings' });

    expect(findLearnedSubject(changes)).toBeUndefined();
  });

  test("outranks another wallet's digits once its offer is accepted", () => {
    const inbox = replayTestAlerts([buildPurchase(0)]);
    editAndAcceptOffers(inbox, { walletId: 'savings' });

    inbox.receiveAlerts([buildPurchase(60, 'ZARA')]);

    expect(inbox.listTransactions()[0]?.walletId).toBe('savings');
  });
});

test("applies a correction to the merchant's other transactions only", () => {
  const inbox = replayTestAlerts([buildPurchase(0), buildPurchase(60, 'UBER'), buildPurchase(120)]);
  const [latest, , earliest] = inbox.listTransactions();

  const changes = inbox.commitPlan((data, now) => planApplyToEarlier(data, latest!, { categoryId: 'personal' }, now));

  expect(changes).toMatchObject([{ record: { id: earliest?.id, categoryId: 'personal' } }]);
});
