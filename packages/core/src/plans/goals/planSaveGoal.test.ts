import type { MemoryAccount } from '@safi/core/ledger';
import { buildTestGoal, buildTestPlanEntry, createTestAccount, TEST_NOW } from '@safi/core/testing';

import { listGoalProgress } from './goalProgress';
import { planSaveGoal, planSetGoalDone } from './planSaveGoal';

const getProgress = (account: MemoryAccount) => listGoalProgress(account.getData(), '2027-01-15')[0]!;

function createAccount(isDone?: boolean) {
  const planEntries = [
    buildTestPlanEntry({ planId: 'goal', amountMinor: 40_000_00, occurredAt: TEST_NOW - 1 }),
    buildTestPlanEntry({ planId: 'goal', amountMinor: -36_800_00 }),
  ];
  return createTestAccount({ goals: [buildTestGoal({ isDone })], planEntries });
}

test('a reached goal can be marked done after most of it is withdrawn', () => {
  expect(getProgress(createAccount()).canMarkDone).toBe(true);
});

test('a goal that is marked done is reached and keeps its remaining savings', () => {
  const account = createAccount();

  account.commitChanges(planSetGoalDone(account.getData(), 'goal', true), TEST_NOW);

  expect(getProgress(account)).toMatchObject({ status: 'reached', ratio: 1, savedMinor: 3_200_00 });
});

test('renaming a goal keeps it done', () => {
  const account = createAccount(true);

  account.commitChanges(planSaveGoal(account.getData(), buildTestGoal({ name: 'Sinai' }), TEST_NOW), TEST_NOW);

  expect(getProgress(account).status).toBe('reached');
});
