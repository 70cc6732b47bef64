import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useProFeature } from '@/features/account';
import { useNotificationPermission } from '@/features/reminders';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

export function ReminderNotice(): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const { isUnlocked, openPro } = useProFeature('warrantyReminders');
  const { permission, requestPermission } = useNotificationPermission();

  if (!isUnlocked) {
    const proAction = { label: t('common.actions.seePro'), onPress: openPro };
    return <Notice tint="amber" icon={Crown} message={t('receipts.warranty.remindersLocked')} action={proAction} />;
  }
  if (permission === undefined) return null;
  if (permission === 'granted') return <Notice icon={Bell} message={t('receipts.warranty.remindersOn')} />;

  const action =
    permission === 'denied'
      ? { label: t('common.actions.openSettings'), onPress: links.openAppSettings }
      : { label: t('receipts.warranty.allowNotifications'), onPress: requestPermission };
  return <Notice tint="amber" icon={BellOff} message={t('receipts.warranty.remindersOff')} action={action} />;
}
