import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePlan } from '../hooks/usePlan';

export function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { kind, isPro, summary } = usePlan();
  return (
    <ItemRow
      title={t(isPro ? 'common.states.safiPro' : 'pro.getPro')}
      subtitle={summary}
      icon={Crown}
      tint={kind === 'gracePeriod' ? 'red' : 'amber'}
      hasChevron
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
