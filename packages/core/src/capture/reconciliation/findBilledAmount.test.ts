import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';

const DAY_MINUTES = 24 * 60;
const FOREIGN_TEXT = 'Your card 7713 was charged USD 10.00 at STEAM';
const FOREIGN = buildTestAlert(FOREIGN_TEXT, 10);
const REFUND = buildTestAlert('A refund of USD 10.00 from STEAM was credited to your card 7713', 9 * DAY_MINUTES);
const START = buildNotice(5000, 0);
const BILLED_AT_515 = [START, buildTestAlert(`${FOREIGN_TEXT}. Available balance EGP 4485.00`, 10)];

function buildNotice(balance: number, minute: number) {
  return buildTestAlert(`The available balance of your account 2046 is EGP ${balance}.00`, minute);
}

function buildSubscription(day: number, balance?: number) {
  const text = 'Your card 7713 was charged USD 2.00 at DROPBOX';
  return buildTestAlert(balance ? `${text}. Available balance EGP ${balance}.00` : text, day * DAY_MINUTES + 30);
}

function typeBilledAmount() {
  const inbox = replayTestAlerts([START, FOREIGN]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(FOREIGN), now, { billedMinor: 515_00 }));
  return inbox;
}

test("the text's own balance gives the billed amount", () => {
  expect(replayTestAlerts(BILLED_AT_515).getTotals().spent).toBe(515);
});

test('the billed amount teaches a rate', () => {
  expect(replayTestAlerts([...BILLED_AT_515, buildSubscription(1)]).getTotals().spent).toBe(618);
});

test('a payment with no rate and no balance waits', () => {
  expect(replayTestAlerts([START, FOREIGN]).listReviews()).toMatchObject([{ question: { kind: 'billedAmount' } }]);
});

test('the next balance posts a waiting payment', () => {
  expect(replayTestAlerts([START, FOREIGN, buildNotice(4485, DAY_MINUTES)]).getTotals().spent).toBe(515);
});

test('the next balance corrects an estimate', () => {
  const alerts = [...BILLED_AT_515, buildSubscription(1), buildNotice(4378, 2 * DAY_MINUTES)];

  expect(replayTestAlerts(alerts).getTotals().spent).toBe(622);
});

test('a text that is filed late leaves the gap', () => {
  const lateText = buildTestAlert('Your card 7713 was charged EGP 15.00 at UBER', 5);

  expect(replayTestAlerts([...BILLED_AT_515, lateText]).getTotals().spent).toBe(515);
});

test.each([0, 1])('a gap over 15%% from the rate of %i days before is not the billed amount', (day) => {
  expect(replayTestAlerts([...BILLED_AT_515, buildSubscription(day, 4000)]).getTotals().spent).toBe(618);
});

test('two payments that agree overrule a first gap that held a missing text', () => {
  const first = buildTestAlert(`${FOREIGN_TEXT}. Available balance EGP 3000.00`, 10);

  expect(
    replayTestAlerts([START, first, buildSubscription(1, 2900), buildSubscription(2, 2800)]).getTotals().spent,
  ).toBe(700);
});

test('a gap beside two foreign payments gives neither its amount', () => {
  expect(replayTestAlerts([START, FOREIGN, buildSubscription(1, 4382)]).listReviews()).toHaveLength(2);
});

test('a full refund nets to 0 after the rate has moved', () => {
  expect(replayTestAlerts([...BILLED_AT_515, buildSubscription(1, 4378), REFUND]).getTotals().spent).toBe(107);
});

describe('a typed billed amount', () => {
  test('teaches a rate', () => {
    const inbox = typeBilledAmount();

    inbox.receiveAlerts([buildSubscription(1)]);

    expect(inbox.getTotals().spent).toBe(618);
  });

  test('is what a full refund returns', () => {
    const inbox = typeBilledAmount();

    inbox.receiveAlerts([REFUND]);

    expect(inbox.getTotals()).toEqual({ bank: 5000 });
  });

  test('outranks a later balance', () => {
    const inbox = typeBilledAmount();

    inbox.receiveAlerts([buildNotice(4480, DAY_MINUTES)]);

    expect(inbox.getTotals().spent).toBe(515);
  });
});
