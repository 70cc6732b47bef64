import { buildTestAlert, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { buildApplePayAlert } from '../alerts/applePay';
import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';

const TAP = buildApplePayAlert({ card: 'Platinum', merchant: 'Gourmet', amount: 'EGP 120.00', receivedAt: TEST_NOW });

test.each([-180, -1200])('a tap does not join the text of an equal payment at minute %i', (minute) => {
  const inbox = replayTestAlerts([buildTestAlert('Your card 5590 was charged EGP 120.00 at GOURMET', minute)]);

  expect(inbox.receiveAlerts([TAP])).toEqual(['pending']);
});

test('asks about a late text with another name for an accepted tap', () => {
  const inbox = replayTestAlerts([TAP]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(TAP), now, { walletId: 'card' }));

  inbox.receiveAlerts([buildTestAlert('Your card 5590 was charged EGP 120.00 at GFS RETAIL', 40)]);

  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});
