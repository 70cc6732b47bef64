import { getHomeFigures, listOpenBills } from '@safi/core/home';
import { buildTestData, buildTestInstallmentPlan, buildTestWallet } from '@safi/core/testing';

const TODAY = '2027-01-15';
const OVERDUE_BILLS = [{ dueDate: '2026-11-20' }, { dueDate: '2026-12-20' }];
const data = buildTestData({
  wallets: [buildTestWallet()],
  installmentPlans: [buildTestInstallmentPlan({ startDate: '2026-11-20', paymentCount: 2 })],
});

test('Bills lists every overdue installment', () => {
  expect(listOpenBills(data, TODAY)).toMatchObject(OVERDUE_BILLS);
});

test('Home lists every overdue installment', () => {
  expect(getHomeFigures(data, TODAY).dueBills).toMatchObject(OVERDUE_BILLS);
});
