import type { TransactionEntry } from '@safi/core/transactions';
import type { ReactNode } from 'react';

import { Button, Screen, useDiscardGuard } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import type { TransactionFormValues } from '../../form/formValues';
import { useTransactionForm } from '../../hooks/useTransactionForm';
import { TransactionFields, type TransactionFieldsProps } from '../TransactionFields';

interface TransactionFormLayoutProps extends Pick<TransactionFieldsProps, 'hiddenFields' | 'categoryHint' | 'edited'> {
  title: string;
  initialValues: TransactionFormValues;
  /** The purchase that a new refund returns. */
  refundOfId?: string;
  /** Calls `closeForm` once `entry` is saved. */
  onSave: (entry: TransactionEntry, closeForm: () => void) => Promise<void>;
}

export function TransactionFormLayout({
  title,
  initialValues,
  refundOfId,
  onSave,
  ...fieldsProps
}: TransactionFormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const form = useTransactionForm(data, initialValues, fieldsProps.edited ?? { refundOfId });
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((entry) => onSave(entry, closeForm));
  return (
    <Screen
      title={title}
      overline={data.ledger.isShared ? data.ledger.name : undefined}
      footer={<Button label={t('common.actions.save')} onPress={submitForm} />}
    >
      <TransactionFields form={form} data={data} {...fieldsProps} />
    </Screen>
  );
}
