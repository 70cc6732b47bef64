import { getDebtProgress, planAddMovement } from '@safi/core/plans';
import type { Debt } from '@safi/core/records';
import { buildTestAlert, buildTestDebt, createTestInbox } from '@safi/core/testing';

import { deriveCaptureId } from '../intake/createCapture';
import { planAcceptCapture } from '../review/planAcceptCapture';

function buildCredit(amount: number, sender = 'KARIM SAMY', minute = 0) {
  return buildTestAlert(`You received EGP ${amount}.00 from ${sender} in your account 2046`, minute);
}

function createLoanInbox(direction: Debt['direction'] = 'owedToMe') {
  const debt = buildTestDebt({ name: 'Karim', direction });
  const inbox = createTestInbox({ debts: [debt] });
  const loan = { id: 'loan', isIncrease: true, amountMinor: 700_00, date: '2027-01-02' };
  inbox.commitPlan((data, now) => planAddMovement(data, debt, loan, now));
  return inbox;
}

function answerRepayment(matchDecision: 'confirm' | 'reject') {
  const inbox = createLoanInbox();
  inbox.receiveAlerts([buildCredit(300)]);
  inbox.commitPlan((data, now) => planAcceptCapture(data, deriveCaptureId(buildCredit(300)), now, { matchDecision }));
  return inbox;
}

test.each([
  ['owedToMe', buildCredit(300)],
  ['iOwe', buildTestAlert('Transfer of EGP 300.00 was sent from your account 2046 to KARIM SAMY')],
] as const)('a partial repayment of a debt with the direction %s is a question', (direction, alert) => {
  const inbox = createLoanInbox(direction);

  inbox.receiveAlerts([alert]);

  expect(inbox.listReviews()).toMatchObject([{ isConfident: false, suggestion: { isLoanRepayment: true } }]);
});

test('a confirmed repayment lowers the debt', () => {
  const data = answerRepayment('confirm').getData();

  expect(getDebtProgress(data, data.debts[0]!, '2027-01-15').remainingMinor).toBe(400_00);
});

test("the sender's next credit is linked after a confirmation", () => {
  const inbox = answerRepayment('confirm');

  inbox.receiveAlerts([buildCredit(200, 'KARIM SAMY', 600)]);

  expect(inbox.getTotals()).toEqual({ bank: 500 });
});

test("the sender's next credit is a question again after a rejection", () => {
  const inbox = answerRepayment('reject');

  inbox.receiveAlerts([buildCredit(200, 'KARIM SAMY', 600)]);

  expect(inbox.listReviews()).toMatchObject([{ suggestion: { isLoanRepayment: true } }]);
});

test.each([
  ['from another person', 300, 'HANY FAWZY', 0],
  ['far above the debt', 5000, 'KARIM SAMY', 0],
  ['from before the loan', 300, 'KARIM SAMY', -30 * 24 * 60],
])('a credit %s is income', (_description, amount, sender, minute) => {
  const inbox = createLoanInbox();

  inbox.receiveAlerts([buildCredit(amount, sender, minute)]);

  expect(inbox.getTotals().income).toBe(amount);
});
