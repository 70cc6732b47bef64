import { listExportWallets } from '@safi/core/backup';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';

import { Chip, ChipRow, SectionHeader } from '@/components';
import { DateRangeSheet } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { ExportSelectionControl } from '../hooks/useExportSelection';

const PRESETS = ['thisMonth', 'lastMonth', 'last3Months', 'thisYear', 'allTime'] as const;

export function ExportFilters({
  filter: { dates, walletIds },
  updateFilter,
  report,
}: ExportSelectionControl): ReactNode {
  const { t } = useTranslation();
  const wallets = listExportWallets(useAccountData());
  const [isRangeOpen, setIsRangeOpen] = useState(false);

  function toggleWallet(walletId: string): void {
    const otherIds = walletIds.filter((id) => id !== walletId);
    updateFilter({ walletIds: walletIds.includes(walletId) ? otherIds : [...otherIds, walletId] });
  }

  return (
    <>
      <SectionHeader title={t('dataExport.dates')} />
      <ChipRow>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`transactions.filters.presets.${preset}`)}
            isSelected={dates === preset}
            onPress={() => updateFilter({ dates: preset })}
          />
        ))}
        <Chip
          icon={Calendar}
          label={t('transactions.filters.customRange')}
          isSelected={typeof dates !== 'string'}
          onPress={() => setIsRangeOpen(true)}
        />
      </ChipRow>
      <SectionHeader title={t('dataExport.wallets')} />
      <ChipRow>
        <Chip
          label={t('dataExport.allWallets')}
          isSelected={walletIds.length === 0}
          onPress={() => updateFilter({ walletIds: [] })}
        />
        {wallets.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={walletIds.includes(id)} onPress={() => toggleWallet(id)} />
        ))}
      </ChipRow>
      {isRangeOpen && (
        <DateRangeSheet
          initialRange={report.range}
          onApply={(range) => updateFilter({ dates: range })}
          onClose={() => setIsRangeOpen(false)}
        />
      )}
    </>
  );
}
