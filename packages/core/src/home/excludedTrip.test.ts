import type { Trip } from '@safi/core/records';
import {
  buildTestBudget,
  buildTestData,
  buildTestInstallmentPlan,
  buildTestTransaction,
  TEST_LEDGER_ID,
} from '@safi/core/testing';
import { createTransactionSelector, findTripBudget, getTripSummary } from '@safi/core/transactions';

import { getHomeFigures } from './homeFigures';

const TODAY = '2027-01-15';
const hotel = buildTestTransaction({ id: 'hotel', tripId: 'siwa', amountMinor: 3_570_00 });

/** The target allows 315 on each of the 17 remaining days. */
function buildData(fields: Partial<Trip>, transactions = [hotel]) {
  const trip = { id: 'siwa', ledgerId: TEST_LEDGER_ID, name: 'Siwa', currency: 'EGP' };
  return buildTestData({
    budgets: [buildTestBudget({ monthlyLimitMinor: 5_355_00 })],
    trips: [{ ...trip, startDate: '2027-01-13', endDate: '2027-01-16', ...fields }],
    transactions,
  });
}

test.each([
  [false, 105_00],
  [true, 315_00],
])('with isExcludedFromBudget %s, %i is safe to spend', (isExcludedFromBudget, expectedMinor) => {
  expect(getHomeFigures(buildData({ isExcludedFromBudget }), TODAY).safeToSpend.amountMinor).toBe(expectedMinor);
});

test('a later refund of an excluded trip adds nothing to safe-to-spend', () => {
  const refund = buildTestTransaction({ type: 'income', direction: 'credit', isRefund: true, refundOfId: 'hotel' });
  const data = buildData({ isExcludedFromBudget: true }, [hotel, refund]);

  expect(getHomeFigures(data, TODAY).safeToSpend.amountMinor).toBe(315_00);
});

describe('a purchase of an excluded trip in installments', () => {
  const purchase = { ...hotel, installmentPlanId: 'phonePlan' };
  const { installmentPlans } = buildTestData({
    installmentPlans: [buildTestInstallmentPlan({ purchaseId: 'hotel', startDate: '2027-01-20' })],
  });
  const payment = buildTestTransaction({ link: { kind: 'installment', id: 'phonePlan', dueDate: '2027-01-20' } });

  test.each([
    ['its bill', [purchase]],
    ['its payment', [purchase, payment]],
  ])('keeps %s out of safe-to-spend', (_name, transactions) => {
    const data = { ...buildData({ isExcludedFromBudget: true }, transactions), installmentPlans };

    expect(getHomeFigures(data, TODAY).safeToSpend.amountMinor).toBe(315_00);
  });
});

test('the list of excluded spending has the trip', () => {
  const data = buildData({ isExcludedFromBudget: true }, [hotel, buildTestTransaction()]);

  const result = createTransactionSelector(data, { isExcludedFromBudget: true })(data.transactions);

  expect(result.listTransactions()).toMatchObject([{ id: 'hotel' }]);
});

test("spreads the rest of a trip's budget over its remaining days", () => {
  const data = buildData({ budget: { amountMinor: 5_000_00, currency: 'EGP' } });
  const trip = data.trips[0]!;

  expect(findTripBudget(data, trip, getTripSummary(data, trip), TODAY)).toMatchObject({
    remainingMinor: 1_430_00,
    dailyMinor: 715_00,
  });
});
