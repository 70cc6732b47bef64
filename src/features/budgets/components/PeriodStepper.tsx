import { findLimit, listBudgetPeriods, prorateLimit } from '@safi/core/budgets';
import type { DateRange } from '@safi/core/calendar';
import { getRangeTotals } from '@safi/core/ledger';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Chip, PickerSheet, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useFormatPeriod } from '@/shared';

interface PeriodStepperProps {
  period: DateRange;
  /** 0 is the current period, 1 the one before it. */
  periodIndex: number;
  onSelect: (periodIndex: number) => void;
}

export function PeriodStepper({ period, periodIndex, onSelect }: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDateRange, formatDetails } = useFormatter();
  const data = useAccountData();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatPeriod = useFormatPeriod();
  const isNarrow = useIsStacked(375);
  const label = isNarrow && periodIndex === 0 ? t('budgets.period.current') : formatPeriod(period);

  function formatSpending(range: DateRange): string {
    const { currency } = data.ledger;
    const spent = formatAmount(getRangeTotals(data, range, 'budget').spentMinor, currency);
    const targetMinor = findLimit(data, range);
    if (targetMinor === undefined) return t('budgets.period.spent', { spent });
    return t('budgets.period.spentOfTarget', {
      spent,
      target: formatAmount(prorateLimit(data, range, targetMinor), currency),
    });
  }

  return (
    <View className={periodIndex === 0 ? 'max-w-[48%]' : 'max-w-[62%]'}>
      <Chip
        label={label}
        accessibilityLabel={t('budgets.period.label', { range: formatDateRange(period) })}
        trailingIcon={ChevronDown}
        isSelected={periodIndex > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          isOpen
          title={t('budgets.period.choose')}
          options={listBudgetPeriods(data, today).map((range, index) => ({
            value: index,
            label: formatDateRange(range),
            description: formatDetails(index === 0 && t('budgets.period.current'), formatSpending(range)),
          }))}
          value={periodIndex}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
