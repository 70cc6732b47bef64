import {
  findInstallmentProgress,
  getLastRecordedNumber,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/installments';
import { findInPartitions } from '@safi/core/records';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Screen, useDiscardGuard, useZodForm } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { useToday } from '../../../session';
import { useAccountData } from '../../../storage';
import { useUndoableCommit } from '../../undo/useUndoableCommit';
import { PlanFields } from '../form/PlanFields';
import {
  createPlanFormSchema,
  DEFAULT_PAYMENT_COUNT,
  getBlankPlanValues,
  toPlanValues,
  type PlanFormValues,
  type PlanInput,
} from '../form/planForm';
import { PlanPreview } from '../form/PlanPreview';

export function InstallmentFormScreen({ route, navigation }: ScreenProps<'InstallmentForm'>): ReactNode {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const data = useAccountData();
  const today = useToday();
  const commitUndoably = useUndoableCommit();
  const { planId, purchaseId } = route.params ?? {};
  const progress = findInstallmentProgress(data, planId);
  const purchase = purchaseId === undefined ? undefined : findInPartitions(data.transactions, purchaseId);
  const initial = progress?.plan ?? (purchase && proposeInstallmentPlan(data, purchase, DEFAULT_PAYMENT_COUNT));

  const [id] = useState(() => initial?.id ?? idGenerator.createId());
  const { control, formState, handleSubmit, setValue } = useZodForm(
    ({ currency }: PlanFormValues) => createPlanFormSchema(currency, getLastRecordedNumber(progress), initial),
    initial ? toPlanValues(initial) : getBlankPlanValues(data, today),
  );
  const { disableGuard } = useDiscardGuard(formState.isDirty);

  async function savePlan(input: PlanInput): Promise<void> {
    await commitUndoably(
      (latestData) => planSaveInstallmentPlan(latestData, { ...input, id, ledgerId: data.ledger.id }),
      progress ? t('common.states.saved') : t('installments.convert.done', { count: input.paymentCount }),
    );
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      title={t(progress ? 'installments.form.editTitle' : 'installments.form.newTitle')}
      footer={
        <View className="gap-2">
          <PlanPreview control={control} />
          <Button label={t('common.actions.save')} onPress={handleSubmit(savePlan)} />
        </View>
      }
    >
      <PlanFields
        control={control}
        purchaseMinor={initial?.purchaseId === undefined ? undefined : initial.principalMinor}
        onWalletCurrencyChange={initial ? undefined : (currency) => setValue('currency', currency)}
      />
    </Screen>
  );
}
