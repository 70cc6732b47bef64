import { buildTestBill, buildTestData, TEST_LEDGER_ID } from '@safi/core/testing';

import type { BillOccurrence } from './bill';
import { listUnpaidBills } from './listUnpaidBills';

let mockOccurrences: BillOccurrence[] = [];
jest.mock('./billSources', () => ({ BILL_SOURCES: [() => mockOccurrences] }));

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('sorts the bills by due date', () => {
  mockOccurrences = [buildTestBill({ dueDate: '2027-01-20' }), buildTestBill({ dueDate: '2027-01-05' })];

  expect(listUnpaidBills(buildTestData(), JANUARY).map(({ dueDate }) => dueDate)).toEqual(['2027-01-05', '2027-01-20']);
});

test('converts a foreign bill to the ledger currency', () => {
  mockOccurrences = [buildTestBill({ amountMinor: 10_00, currency: 'USD' })];
  const rate = { id: 'usd', ledgerId: TEST_LEDGER_ID, asset: 'USD', currency: 'EGP', price: '50', date: '2027-01-01' };

  const [bill] = listUnpaidBills(buildTestData({ rates: [{ ...rate, source: 'user' }] }), JANUARY);

  expect(bill?.ledgerMinor).toBe(500_00);
});

test('lists a foreign bill with no ledger amount when the rate is missing', () => {
  mockOccurrences = [buildTestBill({ currency: 'USD' })];

  expect(listUnpaidBills(buildTestData(), JANUARY)).toMatchObject([{ currency: 'USD', ledgerMinor: undefined }]);
});
