import { findPlan, planSaveGoal } from '@safi/core/plans';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  AmountField,
  Button,
  CategoryAvatar,
  DateTimeField,
  ItemRow,
  RowGroup,
  Screen,
  Sheet,
  TextField,
  useZodForm,
} from '@/components';
import { IconPicker, TintPicker } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanAmountField, useRecordId, useScreenCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { GoalPreview } from '../components/GoalPreview';
import { createGoalFormSchema, getGoalFormValues } from '../goalForm';

export function GoalFormScreen({ route }: ScreenProps<'GoalForm'>): ReactNode {
  const { t } = useTranslation();
  const { goals, ledger } = useAccountData();
  const today = useToday();
  const goal = findPlan(goals, route.params?.goalId);
  const id = useRecordId(goal?.id);
  const [isIconSheetOpen, setIsIconSheetOpen] = useState(false);
  const { control, formState, handleSubmit, setValue } = useZodForm(
    createGoalFormSchema,
    getGoalFormValues(goal, ledger.currency),
  );
  const [icon, tint, currency] = useWatch({ control, name: ['icon', 'tint', 'currency'] });
  const commitAndClose = useScreenCommit(formState.isDirty);
  const saveGoal = handleSubmit((output) => commitAndClose((data, now) => planSaveGoal(data, { ...output, id }, now)));

  return (
    <Screen
      title={t(goal ? 'goals.edit' : 'goals.add')}
      footer={<Button label={t('common.actions.save')} onPress={saveGoal} />}
    >
      <GoalPreview control={control} goal={goal} />
      <TextField
        control={control}
        name="name"
        label={t('goals.form.name')}
        placeholder={t('goals.form.namePlaceholder')}
      />
      <PlanAmountField
        control={control}
        name="targetMinor"
        label={t('goals.form.target')}
        currency={currency}
        onChangeCurrency={goal ? undefined : (code) => setValue('currency', code, { shouldDirty: true })}
      />
      {!goal && (
        <AmountField
          control={control}
          name="openingMinor"
          label={t('goals.form.opening')}
          currency={currency}
          isOptional
        />
      )}
      <RowGroup>
        <DateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label={t('goals.form.dueDate')}
          placeholder={t('goals.detail.noDate')}
          minimumDate={today}
          isOptional
          isRow
        />
        <ItemRow
          title={t('goals.form.appearance')}
          leading={<CategoryAvatar category={{ icon, tint }} />}
          hasChevron
          onPress={() => setIsIconSheetOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isIconSheetOpen}
        onClose={() => setIsIconSheetOpen(false)}
        title={t('goals.form.appearance')}
        footer={<Button label={t('common.actions.done')} onPress={() => setIsIconSheetOpen(false)} />}
      >
        <TintPicker value={tint} onChange={(value) => setValue('tint', value, { shouldDirty: true })} />
        <IconPicker tint={tint} value={icon} onChange={(value) => setValue('icon', value, { shouldDirty: true })} />
      </Sheet>
    </Screen>
  );
}
