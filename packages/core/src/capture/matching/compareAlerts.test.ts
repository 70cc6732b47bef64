import { buildTestAlert, replayTestAlerts } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { planUndoCaptures } from '../review/planUndoCaptures';

const DAY_MINUTES = 24 * 60;
const SALARY = 'Your salary of EGP 18,000.00 was credited to your account 2046';
const REPAYMENT = 'EGP 900.00 was debited from your account 2046 for your credit card payment';
const FARE = 'Your card 7713 was charged EGP 10.00 at CAIRO METRO';
const TIMED_FARE = `${FARE} on 15/01/2027 at 12:00`;

function buildNotification(text: string, minute: number) {
  return buildTestAlert(`CIB\n${text}`, minute, 'CIB', 'notification');
}

test.each([
  ["a salary's notification and its late text", buildNotification(SALARY, 0), buildTestAlert(SALARY, 11)],
  ["a purchase's notification and its text hours later", buildNotification(FARE, 0), buildTestAlert(FARE, 400)],
  ['a timed text and its copy four minutes later', buildTestAlert(TIMED_FARE), buildTestAlert(TIMED_FARE, 4)],
  ['one salary text twice', buildTestAlert(SALARY), buildTestAlert(SALARY, 200)],
  ['one repayment text twice', buildTestAlert(REPAYMENT), buildTestAlert(REPAYMENT, 20)],
])('%s are one payment', (_name, first, second) => {
  expect(replayTestAlerts([first]).receiveAlerts([second])).toEqual(['duplicate']);
});

test('one salary text three days later is a question', () => {
  const inbox = replayTestAlerts([buildTestAlert(SALARY), buildTestAlert(SALARY, 3 * DAY_MINUTES)]);

  expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }]);
});

test('two references within a minute are two payments', () => {
  const alerts = [buildTestAlert(`${FARE}. Ref 884120`), buildTestAlert(`${FARE}. Ref 884121`, 1)];

  expect(replayTestAlerts(alerts).getTotals().spent).toBe(20);
});

describe('the answer about two equal fares', () => {
  const buildFares = (day: number) => [
    buildTestAlert(FARE, day * DAY_MINUTES),
    buildTestAlert(FARE, day * DAY_MINUTES + 1),
  ];
  const answeredId = deriveCaptureId(buildFares(0)[1]!);

  function answerQuestion(matchDecision: 'confirm' | 'reject') {
    const inbox = replayTestAlerts([...buildFares(-60), ...buildFares(0)]);
    inbox.commitPlan((data, now) => planAcceptCapture(data, answeredId, now, { matchDecision }));
    return inbox;
  }

  test('decides the earlier and the later cases', () => {
    const inbox = answerQuestion('reject');

    inbox.receiveAlerts(buildFares(1));

    expect(inbox.getTotals().spent).toBe(60);
  });

  test('is undone with its action, in the earlier cases too', () => {
    const inbox = answerQuestion('confirm');

    inbox.commitPlan((data, now) => planUndoCaptures(data, [answeredId], now));

    expect(inbox.listReviews()).toMatchObject([{ isPossibleDuplicate: true }, { isPossibleDuplicate: true }]);
  });
});
