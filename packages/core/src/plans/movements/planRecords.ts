import type { Instant } from '@safi/core/calendar';
import type { AccountData, PlanRecord, RecordChange, RecordOf, SyncedRecord } from '@safi/core/records';

import { planDeleteEntry } from './planMovements';

export type PlanCollection = 'goals' | 'debts' | 'circles';

/** The fields of a plan that its form edits. */
export type PlanInput<Plan extends PlanRecord> = Omit<
  Plan,
  Exclude<keyof SyncedRecord, 'id'> | 'ledgerId' | 'createdAt'
>;

export function findPlan<Plan extends PlanRecord>(
  plans: readonly Plan[],
  planId: string | undefined,
): Plan | undefined {
  return plans.find(({ id }) => id === planId);
}

export function sortOldestFirst<Plan extends PlanRecord>(plans: readonly Plan[]): Plan[] {
  return [...plans].sort((first, second) => first.createdAt - second.createdAt);
}

/** Returns the fields that are set at creation. `currency` is one of them because entries are stored in it. */
export function getImmutableFields(
  data: AccountData,
  collection: PlanCollection,
  input: Pick<PlanRecord, 'id' | 'currency'>,
  now: Instant,
): Pick<PlanRecord, 'ledgerId' | 'currency' | 'createdAt'> {
  const { currency, createdAt } = findPlan<PlanRecord>(data[collection], input.id) ?? { ...input, createdAt: now };
  return { ledgerId: data.ledger.id, currency, createdAt };
}

/** Deletes the plan and its entries. Linked transactions keep their link, so no balance, spending or income changes. */
export function planDeletePlan(data: AccountData, collection: PlanCollection, planId: string): RecordChange[] {
  const plan = findPlan<RecordOf<PlanCollection>>(data[collection], planId);
  if (!plan) return [];
  const entries = data.planEntries.filter((entry) => entry.planId === planId);
  return [{ collection, record: { ...plan, deleted: true } } as RecordChange, ...entries.flatMap(planDeleteEntry)];
}
