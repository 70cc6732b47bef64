import type { AccountData, RecordChange } from '@safi/core/records';

/** The changes of a commit, with whatever else their planner reports. */
export interface CommitPlan {
  changes: readonly RecordChange[];
}

export type CommitResult<Plan extends CommitPlan = { changes: RecordChange[] }> = Plan & {
  /** The data that the changes were planned on. */
  previousData: AccountData;
};

/** Takes the changes, or a function that plans them from the latest data once earlier commits have finished. */
export interface CommitFunction {
  (changes: readonly RecordChange[]): Promise<CommitPlan>;
  (planChanges: (data: AccountData) => readonly RecordChange[]): Promise<CommitResult>;
  <Plan extends CommitPlan>(createPlan: (data: AccountData) => Plan): Promise<CommitResult<Plan>>;
}

export type CommitInput = readonly RecordChange[] | ((data: AccountData) => readonly RecordChange[] | CommitPlan);

export interface CommitGuard {
  needsApproval: (changes: readonly RecordChange[]) => boolean;
  /** Runs outside the commit queue. The changes are planned again once it resolves; if it rejects, so does the commit. */
  requestApproval: () => Promise<void>;
}

export function resolvePlan(
  input: CommitInput,
  previousData: AccountData | undefined,
): CommitPlan | CommitResult<CommitPlan> {
  if (typeof input !== 'function') return { changes: input };
  if (!previousData) throw new Error('commitChanges received a function before the profile and the ledger exist');
  const plan = input(previousData);
  return 'changes' in plan ? { ...plan, previousData } : { changes: plan, previousData };
}
