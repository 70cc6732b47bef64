import { REPORT_PERIODS, type ReportPeriod } from '@safi/core/insights';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components';
import { useTranslation } from '@/i18n';

interface PeriodChipsProps {
  period: ReportPeriod;
  onSelect: (period: ReportPeriod) => void;
}

export function PeriodChips({ period, onSelect }: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      {REPORT_PERIODS.map((option) => (
        <Chip
          key={option}
          label={t(`insights.periods.${option}`)}
          isSelected={option === period}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
