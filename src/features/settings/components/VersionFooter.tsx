import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Logo, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export function VersionFooter(): ReactNode {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  return (
    <View className="items-center gap-2 pt-4">
      <Logo size={32} />
      <Text variant="caption">{t('settings.version', { version: deviceInfo.appVersion })}</Text>
    </View>
  );
}
