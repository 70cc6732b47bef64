import { HOUR_MS } from '@safi/core/calendar';
import { buildTestAlert, buildTestData, replayTestAlerts, TEST_NOW } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { listArrivedCaptures, listRecentCaptures } from './captureHistory';
import { planDiscardCaptures } from './planUndoCaptures';

const OLDER = buildTestAlert('Your card 7713 was charged EGP 120.00 at GOURMET');
const NEWER = buildTestAlert('Your card 7713 was charged EGP 90.00 at UBER', 5);

test('recent captures are ordered by when the user handled them', () => {
  const inbox = replayTestAlerts([OLDER, NEWER], { autoPost: false });
  inbox.commitPlan((data, now) => planDiscardCaptures(data, [deriveCaptureId(NEWER)], now), TEST_NOW + HOUR_MS);
  inbox.commitPlan((data, now) => planDiscardCaptures(data, [deriveCaptureId(OLDER)], now), TEST_NOW + 2 * HOUR_MS);

  expect(listRecentCaptures(inbox.getData(), 'discarded')).toMatchObject([
    { rawText: OLDER.text },
    { rawText: NEWER.text },
  ]);
});

test.each([
  ['a new text', NEWER, 'queue', 1],
  ['a pasted text', { ...NEWER, channel: 'share' }, undefined, 0],
  ['a text that the receiver missed', NEWER, 'history', 1],
  ['a text that is older than the account', { ...NEWER, receivedAt: TEST_NOW - HOUR_MS }, 'history', 0],
] as const)('counts the arrivals of %s', (_, alert, deviceSource, expectedCount) => {
  const inbox = replayTestAlerts([OLDER], { users: [{ ...buildTestData().profile, createdAt: TEST_NOW }] });
  const previousData = inbox.getData();

  inbox.receiveAlerts([alert], { deviceSource });

  expect(listArrivedCaptures(previousData, inbox.getData())).toHaveLength(expectedCount);
});
