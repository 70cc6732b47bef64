import { buildTestData, buildTestTransaction } from '@safi/core/testing';

import { planUndoChanges } from './planUndoChanges';

test('restores the fields of a transaction that was already deleted', () => {
  const purchase = buildTestTransaction({ deleted: true, installmentPlanId: 'plan' });
  const data = buildTestData({ transactions: [purchase] });

  const changes = planUndoChanges(data, [
    { collection: 'transactions', record: { ...purchase, installmentPlanId: undefined } },
  ]);

  expect(changes).toMatchObject([{ record: { deleted: true, installmentPlanId: 'plan' } }]);
});
