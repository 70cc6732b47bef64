import { isMidPeriod } from '@safi/core/account';
import { getPeriodUnit, getScheduledPeriod, type PaySchedule } from '@safi/core/calendar';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, Button, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { PaySchedulePicker } from '@/shared';
import type { MonthForm } from '../hooks/useOnboardingForms';
import { StepScreen } from './StepScreen';

interface MonthStartStepProps {
  form: MonthForm;
  country: string;
  currency: string;
  onNext: () => void;
}

export function MonthStartStep({ form, country, currency, onNext }: MonthStartStepProps): ReactNode {
  const today = useToday();
  const schedule = useWatch({ control: form.control, name: 'paySchedule' });
  const { t } = useTranslation(getPeriodUnit(schedule));

  function selectSchedule(nextSchedule: PaySchedule): void {
    form.setValue('paySchedule', nextSchedule);
    if (!isMidPeriod(today, nextSchedule)) form.resetField('priorSpending');
  }

  return (
    <StepScreen
      step="monthStart"
      footer={<Button label={t('common.actions.continue')} onPress={form.handleSubmit(onNext)} />}
    >
      <PaySchedulePicker
        schedule={schedule}
        period={getScheduledPeriod(schedule, today)}
        country={country}
        onChange={selectSchedule}
      />
      {schedule.kind === 'monthly' && <Text variant="caption">{t('onboarding.monthStart.hint')}</Text>}
      {isMidPeriod(today, schedule) && (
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
