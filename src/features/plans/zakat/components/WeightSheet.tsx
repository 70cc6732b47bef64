import { planOverrideMetal, type MetalGrade, type MetalLine } from '@safi/core/wallets';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useZodForm } from '@/components';
import { createDecimalSchema, DecimalField } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { FormSheet, useFormCommit } from '@/shared';
import { useFormatGrade } from '../useFormatGrade';

const weightFormSchema = z.object({ grams: createDecimalSchema({ canBeZero: true, maxWholeDigitCount: 6 }) });

/** An existing line, or only the grade of a new one. */
export type EditedMetal = MetalGrade & Partial<MetalLine>;

export function WeightSheet({ metal, onClose }: { metal: EditedMetal; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatGrade = useFormatGrade();
  const commitAndClose = useFormCommit(onClose);
  const { control, formState, handleSubmit } = useZodForm(weightFormSchema, { grams: metal.grams ?? '' });
  const overrideWeight = (grams?: string): Promise<void> =>
    commitAndClose((data) => planOverrideMetal(data, metal, grams));
  return (
    <FormSheet
      title={formatGrade(metal)}
      hasUnsavedChanges={formState.isDirty}
      secondaryAction={metal.isOverridden ? { label: t('zakat.reset'), onPress: () => overrideWeight() } : undefined}
      onSave={handleSubmit(({ grams }) => (grams === metal.grams ? onClose() : overrideWeight(grams)))}
      onClose={onClose}
    >
      <DecimalField
        control={control}
        name="grams"
        label={t('zakat.metals.weight')}
        hint={t('zakat.metals.weightHint')}
      />
    </FormSheet>
  );
}
