import type { DateRange } from '@safi/core/calendar';
import { buildExportReport, getFullRange, listExportWallets, type ExportReport } from '@safi/core/dataExport';
import { getPresetRange, type DatePreset } from '@safi/core/transactions';
import { useMemo, useState } from 'react';

import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';

export interface ExportSelectionControl {
  report: ExportReport;
  dates: DatePreset | DateRange;
  setDates: (dates: DatePreset | DateRange) => void;
  /** Empty for every wallet. */
  walletIds: readonly string[];
  setWalletIds: (walletIds: readonly string[]) => void;
}

export function useExportSelection(initialWalletId: string | undefined): ExportSelectionControl {
  const data = useAccountData();
  const today = useToday();
  const [dates, setDates] = useState<DatePreset | DateRange>('thisMonth');
  const [walletIds, setWalletIds] = useState<readonly string[]>(initialWalletId === undefined ? [] : [initialWalletId]);
  const report = useMemo(() => {
    const range = typeof dates === 'string' ? getPresetRange(dates, today, data.ledger.monthStartDay) : dates;
    const wallets = listExportWallets(data).filter(({ id }) => walletIds.length === 0 || walletIds.includes(id));
    return buildExportReport(data, { range: range ?? getFullRange(data, today), wallets });
  }, [data, dates, today, walletIds]);
  return { report, dates, setDates, walletIds, setWalletIds };
}
