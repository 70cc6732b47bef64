import { planPriorSpending, PRIOR_SPENDING_ID } from '@safi/core/account';
import { planCaptureLinks, planConcurrentMatches, planEntryJoins } from '@safi/core/capture';
import { applyCurrencyChanges } from '@safi/core/ledger';
import {
  GENERATED_UPDATED_AT,
  getRecordPath,
  memoizeByPartition,
  previewChanges,
  type AccountData,
  type Rate,
  type RecordAddress,
  type RecordChange,
  type RecordFinder,
} from '@safi/core/records';
import { planCompleteTransactions, planReplacePostedGaps } from '@safi/core/wallets';

import { planDuplicateWallets, planGuessedCurrencies } from './duplicateWallets';
import { planRefundSettlements } from './installmentRefunds';
import { planConversions, planPayoffs } from './installments';
import { canWriteChange, findDeletedRecord, type RepairContext } from './repairContext';
import { getLinkScope, listUnmatchedTransactions } from './repairScope';
import { planWalletCurrencies } from './walletCurrencies';
import { planWalletReferences } from './walletReferences';

export type RepairStep = (data: AccountData, context: RepairContext) => RecordChange[];

/** Each pair of duplicate wallets takes a step of its own. More steps than this mean that two of them undo each other. */
const MAX_STEP_COUNT = 200;
/** Sets restored records apart from those of every phone. */
const BACKUP_DEVICE_ID = 'backup';

const listUserRates = memoizeByPartition((rates: readonly Rate[]) => rates.filter(({ source }) => source === 'user'));

/** Saving a rate completes the waiting transactions of one phone. This completes those of the others. */
function planMissingRates(data: AccountData): RecordChange[] {
  const changes = planCompleteTransactions({ ...data, rates: listUserRates(data.rates) });
  return changes.map((change) => ({ ...change, isGenerated: true }));
}

/** Captures belong to the user and name only the personal ledger's records. */
function limitToPersonalLedger(step: RepairStep): RepairStep {
  return (data, context) => (data.ledger.isShared ? [] : step(data, context));
}

/** Each step may assume that those before it have nothing left to repair. */
const REPAIR_STEPS: readonly RepairStep[] = [
  planWalletReferences,
  planGuessedCurrencies,
  planDuplicateWallets,
  planWalletCurrencies,
  planConversions,
  limitToPersonalLedger((data, context) => planCaptureLinks(data, getLinkScope(data, context), context.now)),
  (data, { now }) => planEntryJoins(data, now),
  limitToPersonalLedger((data, context) =>
    planConcurrentMatches(data, listUnmatchedTransactions(data, context), context.now),
  ),
  planRefundSettlements,
  planPayoffs,
  planMissingRates,
  limitToPersonalLedger((data, context) =>
    planPriorSpending(data, findDeletedRecord(data, context, 'transactions', PRIOR_SPENDING_ID)),
  ),
  (data, { now }) => planReplacePostedGaps(data, now),
];

function planNextStep(data: AccountData, context: RepairContext): RecordChange[] {
  for (const step of REPAIR_STEPS) {
    const changes = step(data, context).filter((change) => canWriteChange(data, context, change));
    if (changes.length > 0) return changes;
  }
  return [];
}

/** Returns a finder that also sees what `changes` do to the stored records. */
function overlayChanges(findRecord: RecordFinder, changes: readonly RecordChange[], userId: string): RecordFinder {
  const draftsByPath = new Map(changes.map((change) => [getRecordPath(change, userId), change.record]));
  return (address) => {
    const stored = findRecord(address);
    const draft = draftsByPath.get(getRecordPath(address, userId));
    if (!draft) return stored;
    return { createdBy: userId, deviceId: '', updatedAt: GENERATED_UPDATED_AT, deleted: false, ...draft };
  };
}

/**
 * Restores the facts that span records and that last-write-wins can break. Deterministic and idempotent. Each change
 * raises `updatedAt` by only 1, so it loses to any later edit by the user. Each of `initialSteps` runs once, first.
 */
export function planRepairs(
  data: AccountData,
  context: RepairContext,
  initialSteps: readonly RepairStep[] = [],
): RecordChange[] {
  let changes: RecordChange[] = [];
  // A shared ledger's snapshot hides and merges transactions, which must not be written back.
  let preview = data.storedTransactions ? { ...data, transactions: data.storedTransactions } : data;
  let { findRecord } = context;
  for (let stepCount = 0; stepCount < initialSteps.length + MAX_STEP_COUNT; stepCount += 1) {
    const initialStep = initialSteps[stepCount];
    const stepChanges = (initialStep ?? planNextStep)(preview, { ...context, findRecord });
    if (stepChanges.length === 0 && initialStep) continue;
    if (stepChanges.length === 0) return changes;
    changes = changes.concat(stepChanges);
    preview = previewChanges(preview, stepChanges, GENERATED_UPDATED_AT);
    findRecord = overlayChanges(findRecord, stepChanges, data.profile.id);
  }
  throw new Error(`the repairs of ledger "${data.ledger.id}" did not converge in ${MAX_STEP_COUNT} steps`);
}

/** Returns the repairs to commit with `restoredChanges`. A backup conflicts with the account as another phone would. */
export function planBackupRepairs(
  data: AccountData,
  restoredChanges: readonly RecordChange[],
  { now, findRecord }: RepairContext,
  initialSteps: readonly RepairStep[] = [],
): RecordChange[] {
  const ledgerChanges = restoredChanges
    .filter(({ record }: RecordAddress) => (record.ledgerId ?? data.ledger.id) === data.ledger.id)
    .map(({ collection, record, updatedAt = now }) => {
      const restored = { ...record, deviceId: BACKUP_DEVICE_ID, originDeviceId: BACKUP_DEVICE_ID, updatedAt };
      return { collection, record: restored } as RecordChange;
    });
  const context = { now, findRecord: overlayChanges(findRecord, ledgerChanges, data.profile.id), repairedData: data };
  return planRepairs(applyCurrencyChanges(previewChanges(data, ledgerChanges, now)), context, initialSteps);
}
