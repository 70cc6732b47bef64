import { buildTestAlert, replayTestAlerts, TEST_NOW, type TestInbox } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';
import { listPairSuggestions, planAcceptPair } from '../review/planMatchCorrections';

const WEEK_MINUTES = 7 * 24 * 60;
/** The profile has "Mona Adel". */
const ACCOUNT_HOLDER = 'MONA ELGENDY';
const FIRST_TRANSFER = [buildDebit(ACCOUNT_HOLDER, 0), buildCredit(ACCOUNT_HOLDER, 5)] as const;
const SECOND_TRANSFER = [buildDebit(ACCOUNT_HOLDER, WEEK_MINUTES), buildCredit(ACCOUNT_HOLDER, WEEK_MINUTES + 5)];

function buildDebit(name: string, minute: number) {
  return buildTestAlert(`Transfer of EGP 900.00 was sent from your account 2046 to ${name}`, minute);
}

function buildCredit(name: string, minute: number) {
  return buildTestAlert(`You received EGP 900.00 from ${name}`, minute, 'VF-Cash');
}

function acceptSuggestedPair(inbox: TestInbox) {
  inbox.commitPlan((data, now) => planAcceptPair(data, listPairSuggestions(data, now)[0]!, now));
  return inbox;
}

test.each([
  ['one name five minutes apart', buildCredit(ACCOUNT_HOLDER, 5)],
  ['one name three hours apart', buildCredit(ACCOUNT_HOLDER, 180)],
  ["the profile's name and another family name", buildCredit('MONA ADEL', 1)],
])('sides with %s are suggested, not paired', (_name, credit) => {
  const inbox = replayTestAlerts([buildDebit(ACCOUNT_HOLDER, 0), credit]);

  expect(listPairSuggestions(inbox.getData(), TEST_NOW)).toHaveLength(1);
});

test('sides that name two other people are not suggested', () => {
  const inbox = replayTestAlerts([buildDebit('KARIM AZIZ', 0), buildCredit('SARA FOUAD', 1)]);

  expect(listPairSuggestions(inbox.getData(), TEST_NOW)).toEqual([]);
});

test('after an accepted suggestion, a transfer with the same name pairs unasked', () => {
  const inbox = acceptSuggestedPair(replayTestAlerts(FIRST_TRANSFER));

  inbox.receiveAlerts(SECOND_TRANSFER);

  expect(inbox.getTotals()).toEqual({ bank: -1800, mobile: 1800 });
});

test('a suggestion confirmed on the review card stores the name', () => {
  const [debit, credit] = FIRST_TRANSFER;
  const inbox = replayTestAlerts(FIRST_TRANSFER, { autoPost: false });
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(debit), now));

  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(credit), now, { matchDecision: 'confirm' }));

  expect(inbox.getData().merchantRules).toMatchObject([{ isOwnName: true }]);
});

test('an accepted pair with one named side stores no name', () => {
  const credit = buildTestAlert('You received EGP 900.00 in your wallet', 1, 'VF-Cash');

  const inbox = acceptSuggestedPair(replayTestAlerts([buildDebit('KARIM AZIZ', 0), credit]));

  expect(inbox.getData().merchantRules).toEqual([]);
});

test('an accepted pair with only a first name stores no name', () => {
  const inbox = acceptSuggestedPair(replayTestAlerts([buildDebit('MUNA', 0), buildCredit('MUNA', 1)]));

  expect(inbox.getData().merchantRules).toEqual([]);
});

test('an accepted pair stores the name on a credit whose debit names the account', () => {
  const credit = buildTestAlert('You received EGP 900.00 from NOHA SAMIR in your account 3308', 1, 'NBE');

  const inbox = acceptSuggestedPair(replayTestAlerts([buildDebit('account 3308', 0), credit]));

  expect(inbox.getData().merchantRules).toMatchObject([{ isOwnName: true }]);
});
