import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import { planUnlinkRefund } from '../review/planMatchCorrections';
import { planUndoCaptures } from '../review/planUndoCaptures';
import { planImportRows } from '../statementRows/planImportRows';

const TRANSFER = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046 to account 3308');
const REVERSAL = buildTestAlert('Transfer of EGP 900.00 from your account 2046 has been reversed', 30);
const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 600.00 at JUMIA');
const REFUND = buildTestAlert('A refund of EGP 600.00 from JUMIA was credited to your card 7713', 900);
const IMPLICIT_REFUND = buildTestAlert('You received EGP 600.00 from JUMIA in your account 2046', 900);

function replayAndUndo(alerts: Alert[], undoneAlert: Alert) {
  const inbox = replayTestAlerts(alerts);
  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(undoneAlert)], now));
  return inbox;
}

test.each([
  ['after', [REVERSAL, TRANSFER]],
  ['before', [TRANSFER, REVERSAL]],
])('undoing a transfer filed %s its reversal leaves the totals of the reversal alone', (_name, alerts) => {
  expect(replayAndUndo(alerts, TRANSFER).getTotals()).toEqual(replayTestAlerts([REVERSAL]).getTotals());
});

test('an implicit refund ingested before its purchase becomes a refund', () => {
  expect(replayTestAlerts([IMPLICIT_REFUND, PURCHASE]).getTotals()).toEqual({});
});

test('income that occurred before an equal purchase stays income', () => {
  const inbox = replayTestAlerts([IMPLICIT_REFUND, buildTestAlert(PURCHASE.text, 1800)]);

  expect(inbox.getTotals()).toEqual({ spent: 600, income: 600 });
});

test('undoing a purchase makes its implicit refund income again', () => {
  expect(replayAndUndo([IMPLICIT_REFUND, PURCHASE], PURCHASE).getTotals()).toEqual({ income: 600, bank: 600 });
});

test('a refund that names the merchant takes its purchase from an unnamed reversal', () => {
  const reversal = buildTestAlert('Transfer of EGP 600.00 from your account 2046 has been reversed', 3000);

  expect(replayTestAlerts([PURCHASE, reversal, IMPLICIT_REFUND]).getTotals()).toEqual({ spent: -600, bank: 600 });
});

test('a refund that the user unlinked stays income when a statement row joins the purchase', () => {
  const inbox = replayTestAlerts([PURCHASE, IMPLICIT_REFUND]);
  inbox.commitPlan((data) => planUnlinkRefund(data, inbox.listTransactions()[0]!.id));
  const row = { date: '2027-01-15', direction: 'debit', amountMinor: 60_000, description: 'POS JUMIA' } as const;

  inbox.commitPlan((data, now) => planImportRows(data, 'bank', [row], now).changes);

  expect(inbox.getTotals()).toEqual({ spent: 600, income: 600 });
});

test('a refund keeps the category that the user gave it when its purchase is ingested', () => {
  const inbox = replayTestAlerts([REFUND]);
  const record = { ...inbox.listTransactions()[0]!, categoryId: 'housing' };
  inbox.commitPlan(() => [{ collection: 'transactions', record }]);

  inbox.receiveAlerts([PURCHASE]);

  const [refund, purchase] = inbox.listTransactions();
  expect(refund).toMatchObject({ refundOfId: purchase?.id, categoryId: 'housing' });
});
