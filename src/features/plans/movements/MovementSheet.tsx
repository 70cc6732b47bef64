import { getLocalDate } from '@safi/core/calendar';
import { formatDecimal } from '@safi/core/money';
import { isDebt, planAddMovement, planDeleteEntry, planEditEntry, type BalancePlan } from '@safi/core/plans';
import type { PlanEntry } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { AmountField, DateTimeField, TextField, useZodForm } from '@/components';
import { useEntryQuestions } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { FormSheet, useFormCommit, useRecordId, WalletField } from '@/shared';
import { useAccountData } from '@/storage';
import { createMovementSchema, type MovementFormOutput, type MovementFormValues } from './movementSchema';
import { useMovementBalanceHint } from './useMovementBalanceHint';

export interface MovementRequest {
  title: string;
  isIncrease: boolean;
  initialMinor?: number;
  initialWalletId?: string;
  maxMinor?: number;
  /** The entry to edit. Absent for a new movement. */
  entry?: PlanEntry;
}

interface WalletFieldsProps {
  plan: BalancePlan;
  control: Control<MovementFormValues, unknown, MovementFormOutput>;
}

function WalletFields({ plan, control }: WalletFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [walletId, destinationId, date] = useWatch({ control, name: ['walletId', 'destinationWalletId', 'date'] });
  const balanceHint = useMovementBalanceHint(walletId, date);
  const destinationHint = useMovementBalanceHint(destinationId, date);
  const hasWallet = walletId !== '';
  const namespace = isDebt(plan) ? 'debts' : 'goals';
  return (
    <>
      <WalletField
        control={control}
        name="walletId"
        label={t(`${namespace}.wallet.label`)}
        hint={balanceHint ?? t(`${namespace}.wallet.${hasWallet ? 'selectedHint' : 'emptyHint'}`)}
        isOptional
      />
      {hasWallet && !isDebt(plan) && (
        <WalletField
          control={control}
          name="destinationWalletId"
          label={t('goals.wallet.destination')}
          hint={destinationHint}
        />
      )}
    </>
  );
}

/** Adds a movement to a goal or a debt, or edits one of its entries. */
export function MovementSheet({
  plan,
  request: { title, isIncrease, initialMinor, initialWalletId = '', maxMinor, entry },
  onClose,
}: {
  plan: BalancePlan;
  request: MovementRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useAccountData().ledger;
  const today = useToday();
  const askEntryQuestions = useEntryQuestions();
  const commitAndClose = useFormCommit(onClose);
  const id = useRecordId(entry?.id);
  const { currency } = plan;
  // A write-off that is dated before its loan would cover nothing and leave the history.
  const hasDateField = !entry?.isWriteOff;
  const { control, formState, handleSubmit } = useZodForm(
    createMovementSchema({ currency, maxMinor, needsDestination: !isDebt(plan) }),
    {
      amountMinor: initialMinor ? formatDecimal(initialMinor, currency) : '',
      date: entry ? getLocalDate(entry.occurredAt, timeZone) : today,
      note: entry?.note ?? '',
      walletId: initialWalletId,
      destinationWalletId: '',
    },
  );

  const saveMovement = handleSubmit(async (output) => {
    if (entry) return commitAndClose((data) => planEditEntry(data, entry, output));
    const planChanges = await askEntryQuestions((data, now) =>
      planAddMovement(data, plan, { ...output, id, isIncrease }, now),
    );
    if (planChanges) await commitAndClose(planChanges);
  });
  const deleteAction = entry && {
    label: t('common.actions.delete'),
    onPress: () => commitAndClose(() => planDeleteEntry(entry), t('plans.entryDeleted')),
  };

  return (
    <FormSheet
      title={title}
      subtitle={plan.name}
      hasUnsavedChanges={formState.isDirty}
      secondaryAction={deleteAction}
      onSave={saveMovement}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amountMinor"
        label={t('plans.fields.amount')}
        currency={currency}
        autoFocus={initialMinor === undefined}
        isLarge
      />
      {!entry && <WalletFields plan={plan} control={control} />}
      {hasDateField && (
        <DateTimeField control={control} name="date" mode="date" label={t('plans.fields.date')} maximumDate={today} />
      )}
      <TextField control={control} name="note" label={t('plans.fields.note')} isOptional />
    </FormSheet>
  );
}
