import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { ItemRow, RowGroup, StatusPill } from '@/components';
import { useCaptureAccess } from '@/features/capture/ingestion/hooks/useCaptureAccess';
import { useCaptureChoices } from '@/features/capture/ingestion/hooks/useCaptureChoices';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function NotificationCaptureLink({ isRecommended = false }: { isRecommended?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { hasNotificationAccess, isListenerUnbound } = useCaptureAccess();
  const isAccessMissing =
    useCaptureChoices().choices.packageNames.length > 0 && (!hasNotificationAccess || isListenerUnbound);
  return (
    <RowGroup>
      <ItemRow
        icon={Bell}
        tint="purple"
        title={t('captureSetup.notifications.title')}
        subtitle={t(isRecommended ? 'captureSetup.notifications.recommended' : 'common.fields.optional')}
        trailing={isAccessMissing && <StatusPill tint="amber" label={t('captureSetup.notifications.accessOff')} />}
        hasChevron
        onPress={() => navigation.navigate('NotificationCapture')}
      />
    </RowGroup>
  );
}
