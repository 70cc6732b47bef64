import { findShortfallWarning } from '@safi/core/home';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useToday } from '@/session';
import { useAccountData } from '@/storage';
import { useEstimateFormatter } from './useEstimateFormatter';

export function ShortfallNotice(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatEstimate } = useEstimateFormatter();
  const navigation = useAppNavigation();
  const shortfall = findShortfallWarning(useAccountData(), useToday());
  if (!shortfall) return null;
  return (
    <Notice
      tint="amber"
      icon={TrendingDown}
      title={t('ahead.shortfall.title', { date: formatDate(shortfall.date) })}
      message={t('ahead.shortfall.message', { amount: formatEstimate(shortfall.amountMinor) })}
      action={{ label: t('ahead.shortfall.action'), onPress: () => navigation.navigate('Ahead') }}
    />
  );
}
