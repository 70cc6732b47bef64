import { findPlan, planSaveDebt } from '@safi/core/plans';
import { findInPartitions } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, DateTimeField, Notice, RowGroup, Screen, SegmentedField, TextField, useZodForm } from '@/components';
import { useEntryQuestions } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/session';
import { PlanAmountField, useRecordId, useScreenCommit, WalletField } from '@/shared';
import { useAccountData } from '@/storage';
import { useMovementBalanceHint } from '../../movements/useMovementBalanceHint';
import { DebtPreview } from '../components/DebtPreview';
import { createDebtFormSchema, getDebtFormValues } from '../debtForm';

const DIRECTIONS = ['owedToMe', 'iOwe'] as const;

export function DebtFormScreen({ route }: ScreenProps<'DebtForm'>): ReactNode {
  const { t } = useTranslation();
  const { debts, transactions, ledger } = useAccountData();
  const today = useToday();
  const { debtId, transactionId } = route.params ?? {};
  const debt = findPlan(debts, debtId);
  const transaction = transactionId === undefined ? undefined : findInPartitions(transactions, transactionId);
  const id = useRecordId(debt?.id);
  const { control, formState, handleSubmit, setValue } = useZodForm(
    createDebtFormSchema,
    getDebtFormValues({ debt, transaction, ledgerCurrency: ledger.currency, today }),
  );
  const [direction, currency, loanValues] = useWatch({ control, name: ['direction', 'currency', 'loan'] });
  const balanceHint = useMovementBalanceHint(loanValues?.walletId, loanValues?.date ?? today);
  const askEntryQuestions = useEntryQuestions();
  const commitAndClose = useScreenCommit(formState.isDirty);
  const saveDebt = handleSubmit(async (output) => {
    const loan = transaction ? { transactionId: transaction.id } : output.loan;
    const planChanges = await askEntryQuestions((data, now) => planSaveDebt(data, { ...output, id, loan }, now));
    if (planChanges) await commitAndClose(planChanges);
  });

  return (
    <Screen
      title={t(debt ? 'debts.edit' : 'debts.add')}
      footer={<Button label={t('common.actions.save')} onPress={saveDebt} />}
    >
      <DebtPreview control={control} debt={debt} transaction={transaction} />
      {transaction && <Notice message={t('debts.form.transactionHint')} />}
      {loanValues && (
        <SegmentedField
          control={control}
          name="direction"
          label={t('debts.form.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`debts.${value}.option`) }))}
        />
      )}
      <TextField
        control={control}
        name="name"
        label={t(`debts.${direction}.person`)}
        placeholder={t('debts.form.namePlaceholder')}
        autoCapitalize="words"
      />
      {loanValues && (
        <PlanAmountField
          control={control}
          name="loan.amountMinor"
          label={t('plans.fields.amount')}
          currency={currency}
          onChangeCurrency={(code) => setValue('currency', code, { shouldDirty: true })}
        />
      )}
      <RowGroup>
        {loanValues && (
          <WalletField
            control={control}
            name="loan.walletId"
            label={t('debts.wallet.label')}
            hint={
              balanceHint ?? t(loanValues.walletId ? 'debts.wallet.selectedHint' : `debts.${direction}.oldLoanHint`)
            }
            placeholder={t('debts.form.oldLoan')}
            isOptional
            isRow
          />
        )}
        {loanValues && (
          <DateTimeField
            control={control}
            name="loan.date"
            mode="date"
            label={t('plans.fields.date')}
            maximumDate={today}
            isRow
          />
        )}
        <DateTimeField
          control={control}
          name="dueDate"
          mode="date"
          label={t('debts.form.dueDate')}
          placeholder={t('debts.noDueDate')}
          minimumDate={loanValues?.date}
          isOptional
          isRow
        />
      </RowGroup>
      <TextField control={control} name="note" label={t('plans.fields.note')} isOptional />
      {debt && <Notice message={t('debts.form.amountHint')} />}
    </Screen>
  );
}
