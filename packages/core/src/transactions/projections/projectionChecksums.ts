import { hasSharingChoice, listSharedSources } from '@safi/core/account';
import type { Month } from '@safi/core/calendar';
import { deriveId, type SyncedRecord } from '@safi/core/records';

import type { Household } from './household';
import { getOwnProjections } from './planProjections';

/** A prime that keeps every sum an exact integer. */
const CHECKSUM_MODULUS = 2 ** 31 - 1;

/** Independent of order. Generated records have equal `updatedAt`, so `occurredAt` and `deviceId` tell them apart. */
function calculateChecksum(records: readonly (SyncedRecord & { occurredAt?: number })[]): string {
  const sumsByDevice = new Map<string, number>();
  for (const { deviceId, updatedAt, occurredAt = 1 } of records)
    sumsByDevice.set(deviceId, ((sumsByDevice.get(deviceId) ?? 0) + updatedAt + occurredAt) % CHECKSUM_MODULUS);
  return [...sumsByDevice].sort().join();
}

/** Covers what a projection depends on besides its source. */
function getContextChecksum({ personal, shared }: Household): string {
  const records = [
    shared.ledger,
    personal.ledger,
    ...shared.categories,
    ...personal.categories,
    ...personal.trips.filter(({ isExcludedFromBudget }) => isExcludedFromBudget),
    ...shared.installmentPlans,
    ...shared.circles,
    ...shared.recurringRules.map((rule) => ({ ...rule, deviceId: '', updatedAt: rule.editedAt })),
    ...personal.sharingChoices.filter(({ isJoint }) => isJoint),
    ...personal.matchAnswers.filter(({ kind }) => kind === 'member' || kind === 'sharedBill'),
  ];
  return deriveId(calculateChecksum(records));
}

/**
 * Returns a checksum of the inputs of `planMonthProjections` for each month with something shared, newest first.
 * The projections themselves are no input, so two phones never rewrite each other's in turn.
 */
export function getProjectionChecksums(household: Household): Map<Month, string> {
  const { personal, shared } = household;
  const contextChecksum = getContextChecksum(household);
  const isSharing = hasSharingChoice(personal, shared.ledger.id);
  const months = new Set([...personal.transactions, ...shared.transactions].map(({ month }) => month));
  const checksums = new Map<Month, string>();
  for (const month of [...months].sort().reverse()) {
    const sources = isSharing ? listSharedSources(personal, shared.ledger.id, month) : [];
    if (sources.length > 0 || getOwnProjections(shared, month).size > 0)
      checksums.set(month, `${contextChecksum} ${calculateChecksum(sources)}`);
  }
  return checksums;
}
