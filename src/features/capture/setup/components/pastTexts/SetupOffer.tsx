import { hasUnassignedHistory } from '@safi/core/capture';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePersonalAccountData } from '@/storage';

export function SetupOffer({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!hasUnassignedHistory(usePersonalAccountData())) return null;
  return (
    <View className={className}>
      <Notice
        icon={ScanSearch}
        tint="blue"
        message={t('moneySetup.sources.offer')}
        action={{ label: t('moneySetup.sources.title'), onPress: () => navigation.navigate('MoneySetup') }}
      />
    </View>
  );
}
