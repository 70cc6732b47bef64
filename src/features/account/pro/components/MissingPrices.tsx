import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import type { StoreProducts } from '../hooks/useStoreProducts';
import { StatusCard } from './StatusCard';

/** Replaces the product options while the store has supplied no prices. */
export function MissingPrices({ status }: { status: Exclude<StoreProducts['status'], 'ready'> }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  if (status === 'loading') {
    return (
      <View accessible role="progressbar" accessibilityLabel={t('common.states.loading')} className="mt-2 gap-2.5">
        <Skeleton className="h-[68px] rounded-card" />
        <Skeleton className="h-[68px] rounded-card" />
      </View>
    );
  }
  return (
    <StatusCard
      icon={status === 'offline' ? CloudOff : Store}
      tint="neutral"
      title={t(`pro.missingPrices.${status}.title`)}
      message={t(`pro.missingPrices.${status}.message`, { store: t(`pro.stores.${billing.store}`) })}
    />
  );
}
