import { listPaymentWallets } from '@safi/core/ledger';
import { findPlan, planSaveCircle } from '@safi/core/plans';
import type { Circle } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, DateTimeField, RowGroup, Screen, TextField, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { NoWalletScreen, PlanAmountField, useRecordId, useScreenCommit, WalletField } from '@/shared';
import { useAccountData } from '@/storage';
import { createCircleFormSchema, getCircleFormValues, memberCountSchema } from '../circleForm';
import { CirclePreview } from '../components/CirclePreview';
import { TurnFields } from '../components/TurnFields';

function CircleEditor({ circle }: { circle: Circle | undefined }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const id = useRecordId(circle?.id);
  const form = useZodForm(createCircleFormSchema, getCircleFormValues(data, circle, useToday()));
  const { control } = form;
  const [currency, memberCountText] = useWatch({ control, name: ['currency', 'memberCount'] });
  const memberCount = memberCountSchema.safeParse(memberCountText).data;
  const commitAndClose = useScreenCommit(form.formState.isDirty);
  const saveCircle = form.handleSubmit((output) =>
    commitAndClose((latestData, now) => planSaveCircle(latestData, { ...output, id }, now)),
  );

  return (
    <Screen
      title={t(circle ? 'circles.edit' : 'circles.add')}
      footer={<Button label={t('common.actions.save')} onPress={saveCircle} />}
    >
      <CirclePreview control={control} memberCount={memberCount} />
      <TextField
        control={control}
        name="name"
        label={t('circles.form.name')}
        placeholder={t('circles.form.namePlaceholder')}
      />
      <PlanAmountField
        control={control}
        name="contributionMinor"
        label={t('circles.form.contribution')}
        currency={currency}
        onChangeCurrency={circle ? undefined : (code) => form.setValue('currency', code, { shouldDirty: true })}
      />
      <TextField
        control={control}
        name="memberCount"
        label={t('circles.form.memberCount')}
        inputMode="numeric"
        maxLength={2}
      />
      <RowGroup>
        <DateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t('circles.form.startDate')}
          hint={t('circles.form.startDateHint')}
          isRow
        />
        <WalletField control={control} name="walletId" label={t('circles.form.wallet')} isRow />
      </RowGroup>
      {memberCount !== undefined && <TurnFields form={form} memberCount={memberCount} circle={circle} />}
      <TextField
        control={control}
        name="organizerName"
        label={t('circles.form.organizer')}
        hint={t('circles.form.organizerHint')}
        isOptional
      />
      <TextField
        control={control}
        name="memberNames"
        label={t('circles.form.members')}
        hint={t('circles.form.membersHint')}
        multiline
        isOptional
      />
    </Screen>
  );
}

export function CircleFormScreen({ route }: ScreenProps<'CircleForm'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const circle = findPlan(data.circles, route.params?.circleId);
  if (!circle && listPaymentWallets(data).length === 0) return <NoWalletScreen title={t('circles.add')} />;
  return <CircleEditor circle={circle} />;
}
