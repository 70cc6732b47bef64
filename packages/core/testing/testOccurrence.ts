import { DAY_MS, MINUTE_MS } from '@safi/core/calendar';
import { planMergeOccurrences, type Alert } from '@safi/core/capture';
import { planCatchUp } from '@safi/core/plans';
import { EMPTY_DRAFT, planQuickAdd, previewQuickAdd } from '@safi/core/quickAdd';

import { buildTestAlert, type TestInbox } from './testInbox';
import { buildTestRule, TEST_NOW } from './testRecords';

const DAY_MINUTES = DAY_MS / MINUTE_MS;
/** Two days after `TEST_NOW`. */
export const DUE_DATE = '2027-01-17';
export const DUE_AT = TEST_NOW + 2 * DAY_MS;
export const LINK = { kind: 'rule', id: 'gym', dueDate: DUE_DATE };
export const GYM_RULE = buildTestRule(
  { id: 'gym', name: 'Ironworks', startDate: DUE_DATE },
  { amountMinor: 800_00, categoryId: 'health' },
);

export function buildCharge(amount: string, dayOffset = 0, merchant = 'IRONWORKS'): Alert {
  return buildTestAlert(`Your card 7713 was charged EGP ${amount} at ${merchant}`, dayOffset * DAY_MINUTES);
}

export function postDueOccurrences(inbox: TestInbox, now = DUE_AT): void {
  inbox.commitPlan(planCatchUp, now);
  inbox.commitPlan(planMergeOccurrences, now);
}

export function getLatestCaptureId(inbox: TestInbox): string {
  return inbox.getData().captures[0]!.records[0]!.id;
}

/** Saves `text` through Quick Add. Its first entry has the id `{batchId}_0`. */
export function saveText(inbox: TestInbox, text: string, now = DUE_AT, batchId = 'typed'): void {
  inbox.commitPlan(
    (data) => planQuickAdd(data, previewQuickAdd(data, { ...EMPTY_DRAFT, text }, now), batchId, now),
    now,
  );
}
