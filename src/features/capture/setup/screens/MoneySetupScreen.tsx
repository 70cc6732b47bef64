import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { usePersonalAccountData } from '@/storage';
import { SetupFlow } from '../components/pastTexts/SetupFlow';
import { useSetupJob } from '../setupJob';

export function MoneySetupScreen({ route, navigation }: ScreenProps<'MoneySetup'>): ReactNode {
  const { t } = useTranslation();
  const statement = useSetupJob((job) => job.statement);
  return (
    <SetupFlow
      data={usePersonalAccountData()}
      source={route.params?.source ?? { kind: 'stored' }}
      statement={route.params?.hasStatement ? statement : undefined}
      emptyAction={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
      onCancel={() => navigation.goBack()}
      onJobStart={() => navigation.replace('SetupProgress')}
    />
  );
}
