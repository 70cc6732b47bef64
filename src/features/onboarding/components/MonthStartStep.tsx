import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { MonthStartPicker } from '@/shared';
import type { ProfileForm } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

export function MonthStartStep({ form, onNext }: { form: ProfileForm; onNext: () => void }): ReactNode {
  const { t } = useTranslation();
  const monthStartDay = useWatch({ control: form.control, name: 'monthStartDay' });

  return (
    <StepScreen step="monthStart" footer={<Button label={t('common.actions.continue')} onPress={onNext} />}>
      <MonthStartPicker selectedDay={monthStartDay} onSelect={(day) => form.setValue('monthStartDay', day)} />
      <Text variant="caption">{t('onboarding.monthStart.hint')}</Text>
    </StepScreen>
  );
}
