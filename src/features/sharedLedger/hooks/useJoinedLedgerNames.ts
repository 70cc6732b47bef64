import type { Ledger } from '@safi/core/records';
import { useEffect } from 'react';
import { z } from 'zod';

import { createErrorReporter } from '@/diagnostics';
import { defineLocalValue, useLocalValue } from '@/preferences';
import { useRecordStore } from '@/storage';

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

export function useSaveJoinedLedgerNames(joinedLedgers: readonly Ledger[]): void {
  const { updateValue } = useLocalValue(joinedLedgerNames, useRecordStore().userId);

  useEffect(() => {
    if (joinedLedgers.length === 0) return;
    const currentNames = Object.fromEntries(joinedLedgers.map(({ id, name }) => [id, name]));
    // A failed write costs only the notice, and the next start repeats it.
    updateValue((names) => ({ ...names, ...currentNames })).catch(createErrorReporter('saveJoinedLedgerNames'));
  }, [joinedLedgers, updateValue]);
}
