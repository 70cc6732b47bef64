import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Logo, Notice, Text } from '@/components';
import { useNotificationPermission } from '@/features/reminders';
import { useTranslation } from '@/i18n';
import { useOpenSettings } from '../../hooks/useOpenSettings';

export function BannerStep(): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const { permission, requestPermission } = useNotificationPermission();
  return (
    <>
      <View aria-hidden className="flex-row items-center gap-2.5 rounded-inset bg-background p-3">
        <Logo size={34} />
        <View className="flex-1">
          <Text variant="label">{t('captureSetup.banner.title')}</Text>
          <Text variant="caption">{t('captureSetup.banner.body')}</Text>
        </View>
      </View>
      {permission === 'undetermined' && (
        <Button label={t('captureSetup.banner.allowNotifications')} size="small" onPress={requestPermission} />
      )}
      {permission === 'denied' && <Notice message={t('captureSetup.banner.denied')} action={openSettings} />}
    </>
  );
}
