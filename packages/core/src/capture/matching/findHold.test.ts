import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import type { Alert } from '../alerts/alert';
import { deriveCaptureId } from '../intake/createCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';

const DAY_MINUTES = 24 * 60;
const HOLD = buildTestAlert('A pre-authorization hold of EGP 4,000.00 was placed on your credit card 5590 at SEAVIEW');
const CHARGE = buildCharge('3,650.00');
const RELEASE = buildTestAlert(
  'The pre-authorization hold of EGP 4,000.00 at SEAVIEW on your credit card 5590 has been reversed',
  5 * DAY_MINUTES,
);

function buildCharge(amount: string, merchant = 'SEAVIEW', day = 3) {
  return buildTestAlert(`Your credit card 5590 was charged EGP ${amount} at ${merchant}`, day * DAY_MINUTES);
}

function listOrders(alerts: Alert[]): Alert[][] {
  if (alerts.length === 0) return [[]];
  return alerts.flatMap((first) =>
    listOrders(alerts.filter((alert) => alert !== first)).map((rest) => [first, ...rest]),
  );
}

test('a hold counts until its charge arrives', () => {
  expect(replayTestAlerts([HOLD]).getTotals()).toEqual({ spent: 4000, card: -4000 });
});

test.each(listOrders([HOLD, CHARGE]))('the final charge replaces the hold in order %#', (...alerts) => {
  expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 3650, card: -3650 });
});

test.each(listOrders([HOLD, CHARGE, RELEASE]))(
  'a hold, its charge and its release count once in order %#',
  (...alerts) => {
    expect(replayTestAlerts(alerts).getTotals()).toEqual({ spent: 3650, card: -3650 });
  },
);

test('a released hold counts nothing', () => {
  expect(replayTestAlerts([HOLD, RELEASE]).getTotals()).toEqual({});
});

test.each([
  ['at another shop', buildCharge('3,650.00', 'IKEA')],
  ['after the hold has expired', buildCharge('3,650.00', 'SEAVIEW', 40)],
])('a charge %s is separate', (_name, charge) => {
  expect(replayTestAlerts([HOLD, charge]).getTotals().spent).toBe(7650);
});

test('a hold takes one charge', () => {
  expect(replayTestAlerts([HOLD, CHARGE, buildCharge('3,000.00', 'SEAVIEW', 9)]).getTotals().spent).toBe(6650);
});

test('a far smaller charge at the same business is a question', () => {
  expect(replayTestAlerts([HOLD, buildCharge('90.00')]).listReviews()).toMatchObject([
    { suggestion: { verdict: 'ask' } },
  ]);
});

test('undoing the charge restores the hold', () => {
  const inbox = replayTestAlerts([HOLD, CHARGE]);

  inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(CHARGE)], now));

  expect(inbox.getTotals().spent).toBe(4000);
});
