import { buildTestData, buildTestInstallmentPlan, buildTestTransaction } from '@safi/core/testing';

import { listInstallmentProgress } from './installmentProgress';

/** Returns the unpaid installments of a plan of 500 on 1 February and 500 on 1 March. */
function listUnpaidInstallments(payments: [dueDate: string, amountMinor: number][]) {
  const data = buildTestData({
    installmentPlans: [buildTestInstallmentPlan({ paymentCount: 2 })],
    transactions: payments.map(([dueDate, amountMinor]) =>
      buildTestTransaction({ amountMinor, link: { kind: 'installment', id: 'phonePlan', dueDate } }),
    ),
  });
  return listInstallmentProgress(data)[0]!.installments.filter(({ isPaid }) => !isPaid);
}

test('the last installment absorbs a payment that differs', () => {
  expect(listUnpaidInstallments([['2027-02-01', 500_67]])).toMatchObject([{ amountMinor: 499_33 }]);
});

test('an underpaid last installment leaves the rest due a month later', () => {
  const installments = listUnpaidInstallments([
    ['2027-02-01', 500_00],
    ['2027-03-01', 100_00],
  ]);

  expect(installments).toMatchObject([{ number: 3, dueDate: '2027-04-01', amountMinor: 400_00 }]);
});

test('a rest of less than one major unit is not due', () => {
  expect(
    listUnpaidInstallments([
      ['2027-02-01', 500_00],
      ['2027-03-01', 499_01],
    ]),
  ).toEqual([]);
});

test('the rest is not due on a date that already has a payment', () => {
  const installments = listUnpaidInstallments([
    ['2027-02-01', 500_00],
    ['2027-04-01', 100_00],
  ]);

  expect(installments).toMatchObject([{ dueDate: '2027-05-01' }]);
});

test('a payment for a date outside the schedule settles the first unpaid installment', () => {
  expect(listUnpaidInstallments([['2027-02-20', 500_00]])).toMatchObject([{ number: 2, amountMinor: 500_00 }]);
});

test('two payments for one date settle two installments', () => {
  expect(
    listUnpaidInstallments([
      ['2027-02-01', 500_00],
      ['2027-02-01', 500_00],
    ]),
  ).toEqual([]);
});
