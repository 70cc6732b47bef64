import type { Ledger } from '@safi/core/records';
import { useEffect } from 'react';
import { z } from 'zod';

import { defineLocalValue, useLocalValue } from '../../../preferences';
import { useRecordStore } from '../../../storage';

/** By ledger id. A name outlives its erased ledger until the user has dismissed the notice of the removal. */
const joinedLedgerNames = defineLocalValue('joinedLedgerNames', z.record(z.string(), z.string()), {});

interface JoinedLedgerNames {
  namesById: Record<string, string>;
  removeName: (ledgerId: string) => Promise<void>;
}

export function useJoinedLedgerNames(): JoinedLedgerNames {
  const { value, updateValue } = useLocalValue(joinedLedgerNames, useRecordStore().userId);
  return {
    namesById: value,
    removeName: (ledgerId) =>
      updateValue((names) => Object.fromEntries(Object.entries(names).filter(([id]) => id !== ledgerId))),
  };
}

export function useSaveJoinedLedgerNames(ledgers: readonly Ledger[]): void {
  const { userId } = useRecordStore();
  const { updateValue } = useLocalValue(joinedLedgerNames, userId);

  useEffect(() => {
    const entries = ledgers.filter(({ ownerId }) => ownerId !== userId).map(({ id, name }) => [id, name] as const);
    // A failed write costs only the notice, and the next start repeats it.
    if (entries.length > 0)
      updateValue((names) => ({ ...names, ...Object.fromEntries(entries) })).catch(() => undefined);
  }, [ledgers, userId, updateValue]);
}
