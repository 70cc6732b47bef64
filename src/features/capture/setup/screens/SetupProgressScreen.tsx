import { usePreventRemove } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { EmptyMessage, Screen, showToast } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useIngestContext } from '../../ingestion/hooks/useIngestContext';
import { ProgressCard } from '../components/pastTexts/ProgressCard';
import { runSetupJob, useSetupJob } from '../setupJob';

export function SetupProgressScreen({ navigation }: ScreenProps<'SetupProgress'>): ReactNode {
  const { t } = useTranslation();
  const { storage } = useServices();
  const context = useIngestContext();
  const { status, steps, completedCount, textCount, leadsToCaptureSetup } = useSetupJob();

  // Home would show partial totals, and a failure would go unseen.
  usePreventRemove(status === 'running', () => showToast({ kind: 'info', message: t('moneySetup.job.progress') }));

  const leaveScreen = useEffectEvent(() => {
    if (leadsToCaptureSetup) navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'CaptureSetup' }] });
    else navigation.popTo('Tabs', { screen: 'Home' });
    showToast({
      message: textCount > 0 ? t('moneySetup.job.doneCount', { count: textCount }) : t('moneySetup.job.done'),
    });
  });

  useEffect(() => {
    if (status === 'done') leaveScreen();
  }, [status]);

  if (status === 'failed') {
    return (
      <Screen title={t('moneySetup.job.title')}>
        <EmptyMessage
          icon={TriangleAlert}
          scene="list"
          tint="amber"
          title={t('moneySetup.job.failedTitle')}
          message={t('moneySetup.job.failedMessage')}
          action={{ label: t('common.actions.retry'), onPress: () => runSetupJob(context, storage) }}
        />
      </Screen>
    );
  }
  const footer = (
    <ProgressCard
      title={t('moneySetup.job.progress')}
      detail={textCount > 0 ? t('moneySetup.textCount', { count: textCount }) : undefined}
      ratio={steps.length === 0 ? 1 : completedCount / steps.length}
    />
  );
  return (
    <Screen title={t('moneySetup.job.title')} backButton="none" footer={footer}>
      <EmptyMessage
        icon={ListChecks}
        scene="list"
        tint="green"
        title={t('moneySetup.job.heading')}
        message={t('moneySetup.job.message')}
      />
    </Screen>
  );
}
