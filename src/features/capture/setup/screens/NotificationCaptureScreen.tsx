import type { ReactNode } from 'react';

import { Button, Screen, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { AutomationGuide } from '../components/guide/AutomationGuide';
import { BankAppList } from '../components/notifications/BankAppList';
import { NotificationAccessCard } from '../components/notifications/NotificationAccessCard';
import { IOS_NOTIFICATION_STEPS } from '../guides';
import { useOpenShortcuts } from '../hooks/useOpenShortcuts';

export function NotificationCaptureScreen(): ReactNode {
  const { t } = useTranslation();
  const { notificationAccess } = useServices().bankCapture;
  const openShortcuts = useOpenShortcuts();
  return (
    <Screen
      title={t('captureSetup.notifications.title')}
      hasOfflineBanner={false}
      footer={notificationAccess ? undefined : <Button {...openShortcuts} />}
    >
      <Text variant="callout" color="secondary">
        {t('captureSetup.notifications.intro')}
      </Text>
      {notificationAccess ? (
        <>
          <NotificationAccessCard notificationAccess={notificationAccess} />
          <BankAppList notificationAccess={notificationAccess} />
        </>
      ) : (
        <AutomationGuide stepIds={IOS_NOTIFICATION_STEPS} />
      )}
    </Screen>
  );
}
