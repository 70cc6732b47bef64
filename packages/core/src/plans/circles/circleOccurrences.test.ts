import { buildTestAlert, buildTestCircle, replayTestAlerts } from '@safi/core/testing';

import { listCircleProgress } from './circleProgress';

const RECORDS = { circles: [buildTestCircle({ payoutMonth: 1 })] };

test('a matching transfer ticks off the month', () => {
  const inbox = replayTestAlerts(
    [buildTestAlert('Transfer of EGP 1,500.00 from account 2046 sent to HODA S')],
    RECORDS,
  );

  expect(listCircleProgress(inbox.getData())).toMatchObject([{ nextContribution: { monthNumber: 2 } }]);
});

test('a transfer of another amount leaves the month unpaid', () => {
  const inbox = replayTestAlerts([buildTestAlert('Transfer of EGP 900.00 from account 2046 sent to HODA S')], RECORDS);

  expect(listCircleProgress(inbox.getData())).toMatchObject([{ nextContribution: { monthNumber: 1 } }]);
});

test('the bank text of the payout credits the wallet and is not income', () => {
  const inbox = replayTestAlerts([buildTestAlert('Transfer of EGP 15,000.00 received from HODA S to account 2046')], {
    circles: [buildTestCircle({ payoutMonth: 1, organizerName: 'Hoda' })],
  });

  expect(inbox.getTotals()).toEqual({ bank: 15_000 });
});

test("a credit of the payout's amount waits with a question while the organizer is unknown", () => {
  const inbox = replayTestAlerts(
    [buildTestAlert('Transfer of EGP 15,000.00 received from HODA S to account 2046')],
    RECORDS,
  );

  expect(inbox.listReviews()).toMatchObject([{ suggestion: { kind: 'scheduled' } }]);
});
