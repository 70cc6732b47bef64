import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, StepProgressBar, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { STEP_NAMES, type StepName } from '../steps';

interface StepScreenProps extends PropsWithChildren {
  step: StepName;
  footer: ReactNode;
}

export function StepScreen({ step, footer, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const stepNumber = STEP_NAMES.indexOf(step) + 1;
  const progressLabel = t('onboarding.progress', { stepNumber, stepCount: STEP_NAMES.length });

  return (
    <Screen overline={progressLabel} title={t(`onboarding.${step}.title`)} hasOfflineBanner={false} footer={footer}>
      <View className="gap-3.5 pb-1">
        <StepProgressBar stepCount={STEP_NAMES.length} completedCount={stepNumber} accessibilityLabel={progressLabel} />
        <Text variant="callout" color="secondary">
          {t(`onboarding.${step}.message`)}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
