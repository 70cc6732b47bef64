import { planSaveSplit, type SplitSettings } from '@safi/core/budgets';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { toErrorMessage, useZodForm } from '@/components';
import { createDecimalSchema, DecimalField } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { FormSheet, useFormCommit } from '@/shared';

const yearlyPercentSchema = createDecimalSchema({ canBeZero: true }).refine(
  (percent) => Number(percent) <= 100,
  toErrorMessage('incomeSplit.errors.rate'),
);
const assumptionsSchema = z.object({ returnPercent: yearlyPercentSchema, inflationPercent: yearlyPercentSchema });

export function AssumptionsSheet({
  settings: { returnPercent, inflationPercent },
  onClose,
}: {
  settings: SplitSettings;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const commitAndClose = useFormCommit(onClose);
  const { control, formState, handleSubmit } = useZodForm(assumptionsSchema, { returnPercent, inflationPercent });
  return (
    <FormSheet
      title={t('incomeSplit.assumptions.title')}
      hasUnsavedChanges={formState.isDirty}
      onSave={handleSubmit((output) => commitAndClose((data) => planSaveSplit(data, output)))}
      onClose={onClose}
    >
      <DecimalField
        control={control}
        name="returnPercent"
        label={t('incomeSplit.assumptions.return')}
        hint={t('incomeSplit.assumptions.returnHint')}
      />
      <DecimalField
        control={control}
        name="inflationPercent"
        label={t('incomeSplit.assumptions.inflation')}
        hint={t('incomeSplit.assumptions.inflationHint')}
      />
    </FormSheet>
  );
}
