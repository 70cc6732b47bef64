import { trimmedNameSchema } from '@safi/core/api';
import { getGivenName } from '@safi/core/home';
import { buildScheduleFields, getPaySchedule } from '@safi/core/ledger';
import { currencySchema, MAX_NAME_LENGTH } from '@safi/core/records';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';

import { Button, SelectField, Sheet, TextField, useCurrencyOptions, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { usePersonalAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import { DisplayNameField } from '../DisplayNameField';
import { ErrorNotice } from '../ErrorNotice';
import { LedgerPreview } from '../LedgerPreview';

const formSchema = z.object({ name: trimmedNameSchema, displayName: trimmedNameSchema, currency: currencySchema });

type FormValues = z.output<typeof formSchema>;

function NewLedgerPreview({ control, userId }: { control: Control<FormValues>; userId: string }): ReactNode {
  const { t } = useTranslation();
  const [typedName, displayName, currency] = useWatch({ control, name: ['name', 'displayName', 'currency'] });
  const name = typedName.trim() || t('sharedLedger.fields.namePlaceholder');
  return <LedgerPreview ledger={{ name, currency, memberIds: [userId], memberNames: [{ userId, displayName }] }} />;
}

export function CreateLedgerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { serverFunctions, idGenerator } = useServices();
  const syncNow = useSyncNow();
  const { profile, ledger } = usePersonalAccountData();
  const { currency, timeZone } = ledger;
  const { monthStartDay, paySchedules = [] } = buildScheduleFields({ ...getPaySchedule(ledger), followsSalary: false });
  const currencyOptions = useCurrencyOptions(currency);
  const [requestId] = useState(() => idGenerator.createId());
  const form = useZodForm(formSchema, { name: '', displayName: getGivenName(profile.displayName), currency });

  const creation = useMutation({
    async mutationFn(values: FormValues) {
      const request = {
        ...values,
        requestId,
        timeZone,
        monthStartDay,
        paySchedules,
        walletName: t('sharedLedger.create.walletName'),
      };
      const { ledgerId } = await serverFunctions.callFunction('createLedger', request);
      await syncNow();
      return ledgerId;
    },
  });

  function showLedger(ledgerId: string): void {
    onClose();
    navigation.navigate('SharedLedgerDetail', { ledgerId });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('sharedLedger.list.create')}
      subtitle={t('sharedLedger.create.subtitle')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button
          label={t('sharedLedger.create.submit')}
          isBusy={creation.isPending}
          onPress={form.handleSubmit((values) => creation.mutate(values, { onSuccess: showLedger }))}
        />
      }
    >
      <NewLedgerPreview control={form.control} userId={profile.id} />
      <ErrorNotice error={creation.error} />
      <TextField
        control={form.control}
        name="name"
        label={t('sharedLedger.fields.name')}
        placeholder={t('sharedLedger.fields.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
      <DisplayNameField control={form.control} name="displayName" />
      <SelectField
        control={form.control}
        name="currency"
        label={t('sharedLedger.fields.currency')}
        options={currencyOptions}
      />
    </Sheet>
  );
}
