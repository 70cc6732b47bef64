import { DAY_MS } from '@safi/core/calendar';
import { buildTestData, buildTestTransaction, TEST_NOW } from '@safi/core/testing';

import { listExpiredReceiptPaths } from './receiptPaths';
import { listWarranties } from './warranties';

test('lists running warranties by end date, then expired ones', () => {
  const transactions = ['2028-01-01', '2027-01-14', '2027-01-15'].map((warrantyUntil) =>
    buildTestTransaction({ localDate: '2026-01-15', warrantyUntil }),
  );

  expect(listWarranties(buildTestData({ transactions }), '2027-01-15')).toMatchObject([
    { endDate: '2027-01-15', status: 'endingSoon' },
    { endDate: '2028-01-01', status: 'active' },
    { endDate: '2027-01-14', status: 'expired' },
  ]);
});

test('a new one-year warranty has 12 months left', () => {
  const data = buildTestData({ transactions: [buildTestTransaction({ warrantyUntil: '2028-01-15' })] });

  expect(listWarranties(data, '2027-01-15')[0]?.remainingMonthCount).toBe(12);
});

describe('listExpiredReceiptPaths', () => {
  const deleted = buildTestTransaction({ receiptPath: 'a.jpg', deleted: true });

  test.each([
    [30, []],
    [31, ['a.jpg']],
  ])('%i days after the deletion returns %j', (dayCount, expected) => {
    expect(listExpiredReceiptPaths(buildTestData({ transactions: [deleted] }), TEST_NOW + dayCount * DAY_MS)).toEqual(
      expected,
    );
  });

  test('omits a photo that another transaction uses', () => {
    const data = buildTestData({ transactions: [deleted, buildTestTransaction({ receiptPath: 'a.jpg' })] });

    expect(listExpiredReceiptPaths(data, TEST_NOW + 31 * DAY_MS)).toEqual([]);
  });
});
