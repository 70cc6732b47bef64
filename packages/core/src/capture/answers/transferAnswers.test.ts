import { MINUTE_MS } from '@safi/core/calendar';
import { planUndoChanges } from '@safi/core/records';
import { buildTestAlert, createTestInbox, replayTestAlerts, TEST_NOW, type TestInbox } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planMerchantRule } from '../learning/merchantRules';
import { planAcceptAll, planAcceptCapture } from '../review/planAcceptCapture';
import { listPairSuggestions, planAcceptPair, planDismissPair } from '../review/planMatchCorrections';
import { planUndoCaptures } from '../review/planUndoCaptures';

const WEEK_MINUTES = 7 * 24 * 60;
/** The profile has "Mona Adel". */
const ACCOUNT_HOLDER = 'NOHA ELGENDY';
const TWO_TRANSFERS = { bank: -1800, mobile: 1800 };

function buildDebit(name: string, minute: number) {
  return buildTestAlert(`Transfer of EGP 900.00 was sent from your account 2046 ${name && `to ${name}`}`, minute);
}

function buildCredit(name: string, minute: number) {
  return buildTestAlert(`You received EGP 900.00 ${name ? `from ${name}` : 'in your wallet'}`, minute, 'VF-Cash');
}

function buildNamedTransfer(week: number) {
  return [buildDebit(ACCOUNT_HOLDER, week * WEEK_MINUTES), buildCredit('', week * WEEK_MINUTES + 1)] as const;
}

function buildSlowTransfer(week: number) {
  return [buildDebit('', week * WEEK_MINUTES), buildCredit('', week * WEEK_MINUTES + 180)];
}

function listSuggestions(inbox: TestInbox) {
  return listPairSuggestions(inbox.getData(), TEST_NOW + 2 * WEEK_MINUTES * MINUTE_MS);
}

function acceptSuggestion(inbox: TestInbox) {
  return inbox.commitPlan((data, now) => planAcceptPair(data, listSuggestions(inbox)[0]!, now));
}

test.each([
  ['one unknown name on both sides', buildDebit(ACCOUNT_HOLDER, 0), buildCredit(ACCOUNT_HOLDER, 5)],
  ['one unknown name three hours apart', buildDebit(ACCOUNT_HOLDER, 0), buildCredit(ACCOUNT_HOLDER, 180)],
  ["the profile's name and another family name", buildDebit('MONA ELGENDY', 0), buildCredit('MONA ADEL', 1)],
])('sides with %s are suggested, not paired', (_name, debit, credit) => {
  expect(listSuggestions(replayTestAlerts([debit, credit]))).toHaveLength(1);
});

test.each([
  ['name two other people', buildDebit('KARIM AZIZ', 0), buildCredit('SARA FOUAD', 1)],
  ['have the credit hours before the debit', buildDebit('', 180), buildCredit('', 0)],
])('sides that %s are not suggested', (_name, debit, credit) => {
  expect(listSuggestions(replayTestAlerts([debit, credit]))).toEqual([]);
});

describe.each([
  ['name', buildNamedTransfer],
  ['slow route', buildSlowTransfer],
])('the answer about a %s', (_name, buildTransfer) => {
  test('pairs a later transfer', () => {
    const inbox = replayTestAlerts(buildTransfer(0));
    acceptSuggestion(inbox);

    inbox.receiveAlerts(buildTransfer(1));

    expect(inbox.getTotals()).toEqual(TWO_TRANSFERS);
  });

  test('pairs a transfer of months ago', () => {
    const inbox = replayTestAlerts([...buildTransfer(-20), ...buildTransfer(0)]);

    acceptSuggestion(inbox);

    expect(inbox.listTransactions()).toHaveLength(2);
  });

  test('is undone with its action', () => {
    const inbox = replayTestAlerts([...buildTransfer(0), ...buildTransfer(1)]);
    const previousData = inbox.getData();
    const changes = acceptSuggestion(inbox);

    inbox.commitPlan(() => planUndoChanges(previousData, changes));
    inbox.receiveAlerts(buildTransfer(2));

    expect(inbox.getTotals().spent).toBe(2700);
  });

  test('is not asked again after a dismissal', () => {
    const inbox = replayTestAlerts(buildTransfer(0));
    inbox.commitPlan((data) => planDismissPair(data, listSuggestions(inbox)[0]!));

    inbox.receiveAlerts(buildTransfer(1));

    expect(listSuggestions(inbox)).toEqual([]);
  });
});

describe('a possible transfer on the review card', () => {
  const [debit, credit] = buildNamedTransfer(1);

  function createInboxWithQuestion() {
    const inbox = replayTestAlerts(buildNamedTransfer(0));
    inbox.commitPlan(({ profile }) => [{ collection: 'users', record: { ...profile, autoPost: false } }]);
    inbox.receiveAlerts([debit, credit]);
    inbox.commitPlan(planAcceptAll);
    return inbox;
  }

  function confirmTransfer(inbox: TestInbox) {
    inbox.commitPlan((data, now) =>
      planAcceptCapture(data, deriveCaptureId(credit), now, { matchDecision: 'confirm' }),
    );
    return inbox;
  }

  test('is not confident', () => {
    expect(createInboxWithQuestion().listReviews()).toMatchObject([{ isConfident: false }]);
  });

  test('pairs the earlier transfer when it is confirmed', () => {
    expect(confirmTransfer(createInboxWithQuestion()).getTotals()).toEqual(TWO_TRANSFERS);
  });

  test('takes the earlier transfer apart when it is undone', () => {
    const inbox = createInboxWithQuestion();
    const totalsBefore = inbox.getTotals();
    confirmTransfer(inbox);

    inbox.commitPlan((data, now) => planUndoCaptures(data, [deriveCaptureId(credit)], now));

    expect(inbox.getTotals()).toEqual(totalsBefore);
  });
});

test('an own name in a merchant rule of format version 1 still pairs', () => {
  const inbox = createTestInbox();
  inbox.commitPlan((data) => planMerchantRule(data, ACCOUNT_HOLDER, { isOwnName: true }));

  inbox.receiveAlerts(buildNamedTransfer(0));

  expect(inbox.getTotals()).toEqual({ bank: -900, mobile: 900 });
});
