import { DAY_MS } from '@safi/core/calendar';
import { buildTestAlert, buildTestTransaction, replayTestAlerts, TEST_NOW, type TestInbox } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import {
  listPairSuggestions,
  planAcceptPair,
  planDismissPair,
  planMarkOwnTransfer,
  planSeparateCapture,
} from './planMatchCorrections';

const PURCHASE = buildTestAlert('Your card 7713 was charged EGP 100.00 at STARBUCKS');
const SENT = buildTestAlert('Transfer of EGP 900.00 was sent from your account 2046');
const RECEIVED = buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash');
const RECEIVED_LATE = buildTestAlert(RECEIVED.text, 180, 'VF-Cash');
const NOTIFICATION = buildTestAlert('Transfer sent\nYou sent EGP 900.00', 0.5, 'CIB', 'notification');
const PAIRED = { bank: -900, mobile: 900 };
const UNPAIRED = { spent: 900, income: 900, ...PAIRED };

function separateAlert(inbox: TestInbox, alert: Alert) {
  inbox.commitPlan((data, now) => planSeparateCapture(data, deriveCaptureId(alert), now));
  return inbox;
}

function acceptLatePair() {
  const inbox = replayTestAlerts([SENT, RECEIVED_LATE]);
  inbox.commitPlan((data, now) => planAcceptPair(data, listPairSuggestions(data, now)[0]!, now));
  return inbox;
}

test('separating a pair gives two transactions', () => {
  expect(separateAlert(replayTestAlerts([SENT, RECEIVED]), RECEIVED).getTotals()).toEqual(UNPAIRED);
});

test('a separated pair is not suggested again', () => {
  expect(listPairSuggestions(separateAlert(replayTestAlerts([SENT, RECEIVED]), RECEIVED).getData(), TEST_NOW)).toEqual(
    [],
  );
});

test('separating a duplicate keeps the pair that came after it', () => {
  const inbox = separateAlert(replayTestAlerts([SENT, NOTIFICATION, RECEIVED]), NOTIFICATION);

  expect(inbox.getTotals()).toEqual({ spent: 900, bank: -1800, mobile: 900 });
});

test('separating a text restores the typed entry', () => {
  const entry = buildTestTransaction({ occurredAt: TEST_NOW - 1000 });

  const [, restoredEntry] = separateAlert(
    replayTestAlerts([PURCHASE], { transactions: [entry] }),
    PURCHASE,
  ).listTransactions();

  expect(restoredEntry).toMatchObject({ ...entry, merchant: undefined, matchedCaptureIds: undefined });
});

test('accepting a late pair makes one movement', () => {
  expect(acceptLatePair().getTotals()).toEqual(PAIRED);
});

test('an accepted late pair can be separated', () => {
  expect(separateAlert(acceptLatePair(), RECEIVED_LATE).getTotals()).toEqual(UNPAIRED);
});

test('a dismissed pair is not suggested again', () => {
  const inbox = replayTestAlerts([SENT, RECEIVED_LATE]);

  inbox.commitPlan((data, now) => planDismissPair(data, listPairSuggestions(data, now)[0]!));

  expect(listPairSuggestions(inbox.getData(), TEST_NOW)).toEqual([]);
});

test('a transfer to an untracked own account is not spending', () => {
  const inbox = replayTestAlerts([SENT]);

  inbox.commitPlan((data, now) => planMarkOwnTransfer(data, inbox.listTransactions()[0]!.id, now));

  expect(inbox.getTotals()).toEqual({ bank: -900 });
});

test("a transfer marked as own takes the other wallet's later text", () => {
  const inbox = replayTestAlerts([SENT]);
  inbox.commitPlan((data, now) => planMarkOwnTransfer(data, inbox.listTransactions()[0]!.id, now, 'mobile'));

  inbox.receiveAlerts([RECEIVED_LATE]);

  expect(inbox.getTotals()).toEqual(PAIRED);
});

test("a transfer marked as own takes the other wallet's posted credit", () => {
  const inbox = replayTestAlerts([SENT, buildTestAlert('You received EGP 900.00 from M ADEL HASSAN', 180, 'VF-Cash')]);

  inbox.commitPlan((data, now) => planMarkOwnTransfer(data, inbox.listTransactions()[1]!.id, now, 'mobile'));

  expect(inbox.getTotals()).toEqual(PAIRED);
});

test('a pair is still suggested a year later', () => {
  const data = replayTestAlerts([SENT, RECEIVED_LATE]).getData();

  expect(listPairSuggestions(data, TEST_NOW + 365 * DAY_MS)).toHaveLength(1);
});

test('a pair whose sides are in two months is suggested', () => {
  const inbox = replayTestAlerts([
    { ...SENT, receivedAt: Date.parse('2026-09-30T12:00Z') },
    { ...RECEIVED, receivedAt: Date.parse('2026-10-01T12:00Z') },
  ]);

  expect(listPairSuggestions(inbox.getData(), TEST_NOW)).toHaveLength(1);
});
