import { sumBy } from '@safi/core/primitives';
import { transactionSchema } from '@safi/core/records';
import {
  buildTestData,
  buildTestTransaction,
  buildTestWallet,
  getPropertyParameters,
  TEST_NOW,
} from '@safi/core/testing';
import fc from 'fast-check';

import { applyEntryChanges } from './applyEntryChanges';

const SPLITS = [
  { categoryId: 'food', amountMinor: 6_667 },
  { categoryId: 'gifts', amountMinor: 3_332 },
  { categoryId: 'health', amountMinor: 1 },
];

test('keeps valid splits that sum to any new amount', () => {
  const data = buildTestData({
    wallets: [buildTestWallet()],
    transactions: [buildTestTransaction({ splits: SPLITS })],
  });
  const original = data.transactions[0]!.records[0]!;

  fc.assert(
    fc.property(fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1 })), (amountMinor) => {
      const edited = transactionSchema.parse(applyEntryChanges(data, original, { amountMinor }, TEST_NOW));

      expect(sumBy(edited.splits ?? [edited], (part) => part.amountMinor)).toBe(amountMinor);
    }),
    getPropertyParameters(50),
  );
});
