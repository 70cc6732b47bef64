import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import type { CaptureEdits } from '../posting/captureEdits';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';

const LONGER_NAME = 'MONA ADEL FAHMY';
const WEEK_MINUTES = 7 * 24 * 60;

function buildSentText(name: string, minute = 0) {
  return buildTestAlert(`Transfer of EGP 900.00 was sent from your account 2046 to ${name}`, minute);
}

function replayWithAnswer(edits: CaptureEdits) {
  const text = buildSentText(LONGER_NAME);
  const inbox = replayTestAlerts([buildSentText(LONGER_NAME, -WEEK_MINUTES), text]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(text), now, edits));
  inbox.receiveAlerts([buildSentText(LONGER_NAME, WEEK_MINUTES)]);
  return inbox;
}

describe("a transfer in the profile's name with no other side", () => {
  test('is not spending', () => {
    expect(replayTestAlerts([buildSentText('MONA ADEL')]).getTotals()).toEqual({ bank: -900 });
  });

  test('is not income', () => {
    const text = buildTestAlert('Transfer of EGP 900.00 was received to your account 2046 from MONA ADEL');

    expect(replayTestAlerts([text]).getTotals()).toEqual({ bank: 900 });
  });
});

describe('a transfer in a name that somebody else can have', () => {
  test.each([LONGER_NAME, 'MONA A***'])('is a question for %s', (name) => {
    expect(replayTestAlerts([buildSentText(name)]).listReviews()).toMatchObject([{ question: { kind: 'ownName' } }]);
  });

  test('is never spending after the answer "me"', () => {
    expect(replayWithAnswer({ isOwnName: true, isOwnTransfer: true }).getTotals()).toEqual({ bank: -2700 });
  });

  test('is always spending after the answer "someone else"', () => {
    expect(replayWithAnswer({ isOwnName: false }).getTotals()).toEqual({ spent: 2700, bank: -2700 });
  });

  test('needs no answer once its other side arrives', () => {
    const credit = buildTestAlert('Transfer of EGP 900.00 was received to your account 3308', 1, 'NBE');

    expect(replayTestAlerts([buildSentText(LONGER_NAME), credit]).getTotals()).toEqual({ bank: -900, savings: 900 });
  });
});

test.each(['FUNDS TRANSFER', 'OUTWARD REMITTANCE'])('the description "%s" names nobody else', (description) => {
  const inbox = replayTestAlerts([
    buildTestAlert(`EGP 900.00 has been debited from your account 2046 Description: ${description}`),
    buildTestAlert('Transfer of EGP 900.00 was received to your account 3308', 1, 'NBE'),
  ]);

  expect(inbox.getTotals()).toEqual({ bank: -900, savings: 900 });
});

test("a debit to the start of the user's name joins a credit from the user", () => {
  const inbox = replayTestAlerts([
    buildTestAlert('تم سحب 900 جنيه من حساب رقم 2046 الى MON##########EL'),
    buildTestAlert('Transfer of EGP 900.00 was received to your account 3308 from MONA ADEL', 1, 'NBE'),
  ]);

  expect(inbox.getTotals()).toEqual({ bank: -900, savings: 900 });
});

describe('a transfer that was posted before the answer "me"', () => {
  const earlierText = buildSentText(LONGER_NAME, -WEEK_MINUTES);
  const text = buildSentText(LONGER_NAME);

  function confirmName(earlierEdits: CaptureEdits = {}) {
    const inbox = replayTestAlerts([earlierText, text]);
    const edits = { isOwnName: true, isOwnTransfer: true };
    inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(earlierText), now, earlierEdits));
    inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(text), now, edits));
    return inbox;
  }

  test('is no longer spending', () => {
    expect(confirmName().getTotals()).toEqual({ bank: -1800 });
  });

  test('is spending again after Undo', () => {
    const inbox = confirmName();

    inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(text)], now));

    expect(inbox.getTotals()).toEqual({ spent: 900, bank: -900 });
  });

  test('stays neutral after Undo if the user had marked it as own', () => {
    const inbox = confirmName({ isOwnTransfer: true });

    inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(text)], now));

    expect(inbox.getTotals()).toEqual({ bank: -900 });
  });
});
