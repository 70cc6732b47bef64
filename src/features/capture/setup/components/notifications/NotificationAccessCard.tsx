import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';

import { Button, ItemRow, RowGroup } from '@/components';
import { useCaptureAccess } from '@/features/capture/ingestion/hooks/useCaptureAccess';
import { useTranslation } from '@/i18n';
import type { NotificationAccess } from '@/services/bankCapture';
import { DisclosureSheet } from '../DisclosureSheet';

export function NotificationAccessCard({ notificationAccess }: { notificationAccess: NotificationAccess }): ReactNode {
  const { t } = useTranslation();
  const { hasNotificationAccess, isListenerUnbound } = useCaptureAccess();
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const title = t('captureSetup.notifications.access');
  return (
    <>
      <RowGroup>
        {hasNotificationAccess ? (
          <ItemRow
            icon={isListenerUnbound ? BellOff : Bell}
            tint={isListenerUnbound ? 'amber' : 'green'}
            title={title}
            subtitle={t(
              isListenerUnbound ? 'captureSetup.hints.listenerUnbound.message' : 'captureSetup.notifications.accessOn',
            )}
            hasChevron
            onPress={notificationAccess.openSettings}
          />
        ) : (
          <ItemRow
            icon={BellOff}
            tint="neutral"
            title={title}
            subtitle={t('captureSetup.notifications.accessOff')}
            control={
              <Button label={t('captureSetup.banner.allow')} size="small" onPress={() => setIsDisclosureOpen(true)} />
            }
          />
        )}
      </RowGroup>
      <DisclosureSheet
        source="notifications"
        isOpen={isDisclosureOpen}
        onClose={() => setIsDisclosureOpen(false)}
        onAgree={notificationAccess.openSettings}
      />
    </>
  );
}
