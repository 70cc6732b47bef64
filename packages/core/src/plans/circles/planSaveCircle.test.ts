import type { Draft, Transaction } from '@safi/core/records';
import { buildTestCircle, buildTestTransaction, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { listCircleProgress } from './circleProgress';
import { planSaveCircle } from './planSaveCircle';

const PAYOUT_LINK = { kind: 'circlePayout', id: 'circle', dueDate: '2026-11-01' } as const;

function moveTurn(payoutMonth: number, payout?: Draft<Transaction>) {
  const circle = buildTestCircle({ startDate: '2026-11-01', payoutMonth: 1, hasPriorPayout: !payout });
  const account = createTestAccount({ circles: [circle], transactions: payout ? [payout] : [] });
  account.commitChanges(planSaveCircle(account.getData(), { ...circle, payoutMonth }, TEST_NOW), TEST_NOW);
  return listCircleProgress(account.getData())[0]!.payout;
}

test('a turn that moves to a future month is not collected', () => {
  expect(moveTurn(7).isSettled).toBe(false);
});

test('a turn that moves to another past month stays collected', () => {
  expect(moveTurn(2).isSettled).toBe(true);
});

test.each([
  ['was only marked as collected', 'circle_2026-11-01_payout', false],
  ['came from a bank text', 'text', true],
])('postponing a payout that %s', (_name, id, isSettled) => {
  expect(moveTurn(7, buildTestTransaction({ id, direction: 'credit', link: PAYOUT_LINK })).isSettled).toBe(isSettled);
});
