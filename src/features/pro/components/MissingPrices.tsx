import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, IconCircle, Skeleton, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services/services';
import type { StoreProducts } from '../hooks/useStoreProducts';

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
    <Card className="mt-2 items-center gap-1">
      <IconCircle icon={status === 'offline' ? CloudOff : Store} tint="neutral" />
      <Text variant="bodyStrong" align="center" className="mt-1">
        {t(`pro.missingPrices.${status}.title`)}
      </Text>
      <Text variant="caption" align="center">
        {t(`pro.missingPrices.${status}.message`, { store: t(`pro.stores.${billing.store}`) })}
      </Text>
    </Card>
  );
}
