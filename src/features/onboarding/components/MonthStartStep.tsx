import { isMidPeriod } from '@safi/core/account';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, Button, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { MonthStartPicker } from '@/shared';
import type { MonthForm } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

interface MonthStartStepProps {
  form: MonthForm;
  currency: string;
  onNext: () => void;
}

export function MonthStartStep({ form, currency, onNext }: MonthStartStepProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const monthStartDay = useWatch({ control: form.control, name: 'monthStartDay' });

  function selectDay(day: number): void {
    form.setValue('monthStartDay', day);
    if (!isMidPeriod(today, day)) form.resetField('priorSpending');
  }

  return (
    <StepScreen
      step="monthStart"
      footer={<Button label={t('common.actions.continue')} onPress={form.handleSubmit(onNext)} />}
    >
      <MonthStartPicker selectedDay={monthStartDay} onSelect={selectDay} />
      <Text variant="caption">{t('onboarding.monthStart.hint')}</Text>
      {isMidPeriod(today, monthStartDay) && (
        <AmountField
          control={form.control}
          name="priorSpending"
          currency={currency}
          label={t('onboarding.monthStart.priorSpending')}
          hint={t('onboarding.monthStart.priorSpendingHint')}
          isOptional
        />
      )}
    </StepScreen>
  );
}
