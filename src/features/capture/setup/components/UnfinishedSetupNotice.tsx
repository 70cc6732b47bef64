import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLocalValue } from '@/preferences';
import { useRecordStore } from '@/storage';
import { useSetupJob } from '../setupJob';
import { unfinishedSetupSource } from '../setupSource';

/** Warns that the totals are partial after an interrupted set-up, and reads its source again. */
export function UnfinishedSetupNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { value: source, updateValue } = useLocalValue(unfinishedSetupSource, useRecordStore().userId);
  const isRunning = useSetupJob(({ status }) => status === 'running');
  if (!source || isRunning) return null;

  return (
    <Notice
      tint="amber"
      icon={ListChecks}
      title={t('moneySetup.job.failedTitle')}
      message={t('moneySetup.job.interruptedMessage')}
      action={{ label: t('moneySetup.job.resume'), onPress: () => navigation.navigate('MoneySetup', { source }) }}
      onDismiss={() => updateValue(() => null)}
    />
  );
}
