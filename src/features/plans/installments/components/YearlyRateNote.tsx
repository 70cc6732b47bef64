import { calculateYearlyRate } from '@safi/core/plans';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';

export function YearlyRateNote({ plan }: { plan: Parameters<typeof calculateYearlyRate>[0] }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (plan.feeMinor === 0) return null;
  return (
    <Notice
      icon={Percent}
      title={t('installments.yearlyRate.title', { percent: formatPercent(calculateYearlyRate(plan), 1) })}
      message={t('installments.yearlyRate.message')}
    />
  );
}
