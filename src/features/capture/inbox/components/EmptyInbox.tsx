import { findLatestAlert } from '@safi/core/capture';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { EmptyMessage } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';

export function EmptyInbox({ onPaste }: { onPaste: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const latestAlert = findLatestAlert(usePersonalAccountData());
  return (
    <EmptyMessage
      icon={Check}
      tint="green"
      title={t('inbox.empty.title')}
      message={
        latestAlert
          ? t('inbox.empty.messageWithTime', { time: formatInstant(latestAlert.receivedAt) })
          : t('inbox.empty.message')
      }
      action={{ label: t('inbox.paste.open'), onPress: onPaste }}
    />
  );
}
