import { listPaymentWallets } from '@safi/core/ledger';
import {
  findInstallmentProgress,
  getLastRecordedNumber,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
} from '@safi/core/plans';
import { findInPartitions } from '@safi/core/records';
import type { ReactNode } from 'react';

import { Button, Screen, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { NoWalletScreen, useRecordId, useScreenCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { ConversionNote } from '../components/ConversionNote';
import { InstallmentFields } from '../form/InstallmentFields';
import {
  createInstallmentFormSchema,
  DEFAULT_PAYMENT_COUNT,
  getBlankInstallmentValues,
  toInstallmentFormValues,
  type InstallmentFormValues,
} from '../form/installmentForm';
import { InstallmentPreview } from '../form/InstallmentPreview';

function InstallmentEditor({ planId, purchaseId }: { planId?: string; purchaseId?: string }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const today = useToday();
  const progress = findInstallmentProgress(data, planId);
  const purchase = purchaseId === undefined ? undefined : findInPartitions(data.transactions, purchaseId);
  const initial = progress?.plan ?? (purchase && proposeInstallmentPlan(data, purchase, DEFAULT_PAYMENT_COUNT));

  const id = useRecordId(initial?.id);
  const form = useZodForm(
    ({ currency }: InstallmentFormValues) =>
      createInstallmentFormSchema(currency, getLastRecordedNumber(progress), initial),
    initial ? toInstallmentFormValues(initial) : getBlankInstallmentValues(data, today),
  );
  const commitAndClose = useScreenCommit(form.formState.isDirty);

  const savePlan = form.handleSubmit((output) =>
    commitAndClose(
      (latestData) => planSaveInstallmentPlan(latestData, { ...output, id, ledgerId: latestData.ledger.id }),
      progress ? undefined : t('installments.convert.done', { count: output.paymentCount }),
    ),
  );

  return (
    <Screen
      title={t(progress ? 'installments.form.editTitle' : 'installments.form.newTitle')}
      footer={<Button label={t('common.actions.save')} onPress={savePlan} />}
    >
      <InstallmentPreview control={form.control} />
      {purchase && !progress && <ConversionNote purchase={purchase} />}
      <InstallmentFields
        form={form}
        hasPurchase={initial?.purchaseId !== undefined}
        isCurrencyFixed={initial !== undefined}
      />
    </Screen>
  );
}

export function InstallmentFormScreen({ route }: ScreenProps<'InstallmentForm'>): ReactNode {
  const { t } = useTranslation();
  const hasWallet = listPaymentWallets(useAccountData()).length > 0;
  const { planId, purchaseId } = route.params ?? {};
  const isBlank = planId === undefined && purchaseId === undefined;
  if (isBlank && !hasWallet) return <NoWalletScreen title={t('installments.form.newTitle')} />;
  return <InstallmentEditor planId={planId} purchaseId={purchaseId} />;
}
