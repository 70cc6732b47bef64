import { buildTestRule, createRuleAccount, getNoon, getRule, listTransactions, runCatchUp } from '@safi/core/testing';

import { listUnpaidBills } from '../bills/listUnpaidBills';
import { planPayOccurrence } from '../schedule/planPayments';
import { planSaveRule, planUnlinkPayment, toRuleInput } from './planRule';
import { getRuleOccurrence } from './ruleOccurrences';
import { findNextOpenDate } from './ruleSummary';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

function createPassedAccount() {
  const account = createRuleAccount(buildTestRule({ waitsForBank: true }));
  runCatchUp(account, '2027-02-03');
  return account;
}

test('posts nothing on its due date', () => {
  expect(listTransactions(createPassedAccount())).toEqual([]);
});

test('advances nextDate, so the scheduled function stops loading it', () => {
  expect(getRule(createPassedAccount()).nextDate).toBe('2027-03-01');
});

test('is still a bill after its due date', () => {
  expect(listUnpaidBills(createPassedAccount().getData(), FEBRUARY)).toMatchObject([{ dueDate: '2027-02-01' }]);
});

test('has the passed date as its next open date', () => {
  const account = createPassedAccount();

  expect(findNextOpenDate(account.getData(), getRule(account))).toBe('2027-02-01');
});

test('is a bill again after its payment is unlinked', () => {
  const account = createPassedAccount();
  const now = getNoon('2027-02-03');
  const occurrence = getRuleOccurrence(account.getData(), getRule(account), '2027-02-01');
  account.commitChanges(planPayOccurrence(account.getData(), occurrence, now), now);

  account.commitChanges(planUnlinkPayment(account.getData(), listTransactions(account)[0]!.id), now);

  expect(listUnpaidBills(account.getData(), FEBRUARY)).toHaveLength(1);
});

test('an edit that keeps the schedule makes a rule wait', () => {
  const account = createRuleAccount();
  const now = getNoon('2027-01-20');
  const input = { ...toRuleInput(account.getData(), getRule(account), '2027-01-20'), waitsForBank: true };
  account.commitChanges(planSaveRule(account.getData(), 'rent', input, now), now);

  runCatchUp(account, '2027-02-03');

  expect(listTransactions(account)).toEqual([]);
});
