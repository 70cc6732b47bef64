import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { EmptyMessage, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Replaces a screen whose capture no longer waits. */
export function HandledCapture(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('inbox.bankText')}>
      <EmptyMessage
        icon={Check}
        tint="green"
        scene="message"
        title={t('inbox.edit.handledTitle')}
        message={t('inbox.edit.handledMessage')}
        action={{ label: t('inbox.edit.backToReview'), onPress: () => navigation.popTo('ReviewInbox') }}
      />
    </Screen>
  );
}
