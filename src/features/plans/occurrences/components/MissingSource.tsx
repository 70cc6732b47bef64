import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { EmptyMessage, Screen } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Replaces the screen of a rule, plan or subscription that no longer exists. */
export function MissingSource({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <EmptyMessage
        icon={CalendarX}
        tint="neutral"
        scene="calendar"
        title={t('recurring.missingTitle')}
        message={t('recurring.missingMessage')}
        action={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
