import { getPersonalLedgerId } from '@safi/core/records';
import { getProjectionChecksums, planMonthProjections, type Household } from '@safi/core/transactions';
import { z } from 'zod';

import { defineLocalValue } from '@/preferences';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { RecordStore } from '@/storage';

/** By ledger id and month. Stored, so that a start does not derive years of projections again. */
const reconciledChecksums = defineLocalValue('projectionChecksums', z.record(z.string(), z.string()), {});

function findHousehold({ getLedgerData, userId }: RecordStore, ledgerId: string): Household | undefined {
  const [personal, shared] = [getPersonalLedgerId(userId), ledgerId].map(getLedgerData);
  return personal && shared && { personal, shared };
}

/** Brings the projections up to date with what no commit of this phone wrote, in one commit per changed month. */
export async function reconcileProjections(
  store: RecordStore,
  storage: KeyValueStorage,
  ledgerId: string,
): Promise<void> {
  const savedChecksums = await reconciledChecksums.readValue(storage, store.userId);
  const household = findHousehold(store, ledgerId);
  if (!household) return;
  for (const [month, checksum] of getProjectionChecksums(household)) {
    const key = `${ledgerId}/${month}`;
    if (savedChecksums[key] === checksum || store.isClosed()) continue;
    await store.commitPersonalChanges(() => {
      const latestHousehold = findHousehold(store, ledgerId);
      return latestHousehold ? planMonthProjections(latestHousehold, month) : [];
    });
    await reconciledChecksums.updateValue(storage, store.userId, (checksums) => ({ ...checksums, [key]: checksum }));
  }
}
