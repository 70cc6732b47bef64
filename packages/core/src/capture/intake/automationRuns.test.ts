import { buildTestAlert, createTestInbox, type TestInbox } from '@safi/core/testing';

import { planIngestAlerts } from './planIngestAlerts';

const RUN_GAP_MS = 2000;

function receiveRuns(inbox: TestInbox, amount: number, runCount: number) {
  const alert = buildTestAlert(`Your card 7713 was charged EGP ${amount}.00 at GOURMET`, amount);
  const alerts = Array.from({ length: runCount }, (_, index) => ({
    ...alert,
    receivedAt: alert.receivedAt + index * RUN_GAP_MS,
    isFromAutomation: true,
  }));
  return inbox.commitPlan((data, now) => planIngestAlerts(data, alerts, now, { deviceSource: 'queue' }).changes);
}

function createInboxWithAutomations(automationCount: number) {
  const inbox = createTestInbox();
  for (const amount of [1, 2, 3, 4, 5]) receiveRuns(inbox, amount, automationCount);
  return inbox;
}

function countCaptures(inbox: TestInbox, amount: number) {
  const captures = inbox.getData().captures.flatMap(({ records }) => records);
  return captures.filter(({ parsed }) => parsed?.amountMinor === amount * 100).length;
}

test('with one automation, asks about an equal text two seconds later', () => {
  const inbox = createInboxWithAutomations(1);

  receiveRuns(inbox, 60, 2);

  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});

test('with two automations, keeps one capture of a text', () => {
  const inbox = createInboxWithAutomations(2);

  receiveRuns(inbox, 60, 2);

  expect(countCaptures(inbox, 60)).toBe(1);
});

test('detects a second automation from its first repeated text', () => {
  const inbox = createInboxWithAutomations(1);
  receiveRuns(inbox, 60, 2);

  receiveRuns(inbox, 70, 2);

  expect(countCaptures(inbox, 70)).toBe(1);
});

test.each([1, 2])('with %i automations, ingesting the same runs again changes nothing', (automationCount) => {
  const inbox = createInboxWithAutomations(automationCount);
  receiveRuns(inbox, 60, 2);

  expect(receiveRuns(inbox, 60, 2)).toEqual([]);
});
