import { getPayPeriod } from '@safi/core/ledger';
import { DATE_PRESETS, getPresetRange, type DatePreset } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { Chip, PickerSheet, type PickerOption } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import type { FilterControl } from '../../hooks/useTransactionFilter';
import { DateRangeSheet } from './DateRangeSheet';

export function DateFilterChip({ filter, dates, updateFilter }: FilterControl): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const data = useAccountData();
  const [openSheet, setOpenSheet] = useState<'presets' | 'custom'>();
  const label = typeof dates === 'string' ? t(`transactions.filters.presets.${dates}`) : formatDateRange(dates);

  const options: PickerOption<DatePreset | 'custom'>[] = [
    ...DATE_PRESETS.map((preset) => {
      const range = getPresetRange(preset, today, data);
      const description = range && formatDateRange(range);
      return { value: preset, label: t(`transactions.filters.presets.${preset}`), description };
    }),
    { value: 'custom', label: t('transactions.filters.customRange') },
  ];

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${t('transactions.filters.dates')}: ${label}`}
        isSelected
        onPress={() => setOpenSheet('presets')}
      />
      <PickerSheet
        isOpen={openSheet === 'presets'}
        onClose={() => setOpenSheet(undefined)}
        title={t('transactions.filters.dates')}
        options={options}
        value={typeof dates === 'string' ? dates : 'custom'}
        onSelect={(value) => (value === 'custom' ? setOpenSheet('custom') : updateFilter({ dates: value }))}
      />
      {openSheet === 'custom' && (
        <DateRangeSheet
          initialRange={filter.range ?? getPayPeriod(data, today)}
          onApply={(range) => updateFilter({ dates: range })}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
