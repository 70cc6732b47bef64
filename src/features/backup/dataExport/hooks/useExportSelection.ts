import { buildExportReport, getFullRange, listExportWallets, type ExportReport } from '@safi/core/backup';
import type { DateRange } from '@safi/core/calendar';
import { getPresetRange, type DatePreset } from '@safi/core/transactions';
import { useDeferredValue, useMemo, useState } from 'react';

import { useToday } from '@/session';
import { useAccountData } from '@/storage';

interface ExportFilter {
  dates: DatePreset | DateRange;
  /** Empty for every wallet. */
  walletIds: readonly string[];
}

export interface ExportSelectionControl {
  filter: ExportFilter;
  updateFilter: (changes: Partial<ExportFilter>) => void;
  report: ExportReport;
  /** True while `report` still describes the previous `filter`. */
  isReportStale: boolean;
}

export function useExportSelection(initialWalletId: string | undefined): ExportSelectionControl {
  const data = useAccountData();
  const today = useToday();
  const [filter, setFilter] = useState<ExportFilter>(() => ({
    dates: 'thisMonth',
    walletIds: listExportWallets(data)
      .map(({ id }) => id)
      .filter((id) => id === initialWalletId),
  }));
  // The report of a long history blocks the thread, so the new filter and the busy state render first.
  const reportFilter = useDeferredValue(filter);
  const report = useMemo(() => {
    const { dates, walletIds } = reportFilter;
    const range = typeof dates === 'string' ? getPresetRange(dates, today, data) : dates;
    const wallets = listExportWallets(data).filter(({ id }) => walletIds.length === 0 || walletIds.includes(id));
    return buildExportReport(data, { range: range ?? getFullRange(data, today), wallets });
  }, [data, reportFilter, today]);

  return {
    filter,
    updateFilter: (changes) => setFilter({ ...filter, ...changes }),
    report,
    isReportStale: reportFilter !== filter,
  };
}
