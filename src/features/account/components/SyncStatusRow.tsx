import type { ReactNode } from 'react';

import { ItemRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, icon, tint } = useSyncSummary();
  return (
    <ItemRow
      title={t('account.sync.title')}
      subtitle={title}
      icon={icon}
      tint={tint}
      hasChevron
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
