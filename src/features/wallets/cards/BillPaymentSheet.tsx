import { getLocalTime } from '@safi/core/calendar';
import { listPaymentWallets } from '@safi/core/ledger';
import { formatDecimal, type Money } from '@safi/core/money';
import type { AccountData, RecordChange } from '@safi/core/records';
import type { BillPayment } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  AmountField,
  Chip,
  ChipRow,
  createAmountSchema,
  DateTimeField,
  SelectField,
  useWalletOptions,
  useZodForm,
} from '@/components';
import { toErrorMessage } from '@/components/forms/toErrorMessage';
import { useFormatter, useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { FormSheet, parsePreviewAmount, useRecordId, useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';

interface BillPaymentSheetProps extends Money {
  title: string;
  minimumMinor?: number;
  /** The card that is repaid. It cannot pay itself, and its payment may come from an untracked account. */
  cardId?: string;
  defaultWalletId?: string;
  planPayment: (data: AccountData, payment: BillPayment, now: number) => RecordChange[];
  onClose: () => void;
}

/** Asks how much of a bill was paid, from which wallet and when. */
export function BillPaymentSheet(props: BillPaymentSheetProps): ReactNode {
  const { title, amountMinor, currency, minimumMinor = 0, cardId, defaultWalletId, planPayment, onClose } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  const today = useToday();
  const id = useRecordId(undefined);
  const wallets = listPaymentWallets(useAccountData()).filter((wallet) => wallet.id !== cardId);
  const defaultWallet =
    wallets.find((wallet) => wallet.id === defaultWalletId) ?? wallets.find(({ type }) => type === 'bank');
  const isWalletOptional = cardId !== undefined;
  const form = useZodForm(
    z.object({
      amount: createAmountSchema(currency),
      walletId: z
        .string()
        .refine((value) => isWalletOptional || value !== '', toErrorMessage('cards.payment.errors.wallet')),
      date: z.string().refine((date) => date <= today, toErrorMessage('cards.payment.errors.date')),
    }),
    { amount: formatDecimal(amountMinor, currency), walletId: defaultWallet?.id ?? '', date: today },
  );
  const { control } = form;
  const [amountText, walletId] = useWatch({ control, name: ['amount', 'walletId'] });
  const walletOptions = useWalletOptions(wallets, walletId);
  const presets = [
    { label: t('cards.payment.whole'), presetMinor: amountMinor },
    { label: t('cards.payment.minimum'), presetMinor: minimumMinor },
  ];

  const savePayment = form.handleSubmit(async ({ amount, date }) => {
    const now = clock.getNow();
    const payment = { id, amountMinor: amount, date, walletId: walletId || undefined };
    await commitWithUndo(
      (data) => planPayment(data, { ...payment, time: getLocalTime(now, data.ledger.timeZone) }, now),
      t('cards.payment.done', { amount: formatMoney(amount, currency) }),
    );
    onClose();
  });

  return (
    <FormSheet title={title} hasUnsavedChanges={form.formState.isDirty} onSave={savePayment} onClose={onClose}>
      <AmountField control={control} name="amount" currency={currency} label={t('cards.payment.amount')} isLarge />
      {minimumMinor > 0 && (
        <ChipRow>
          {presets.map(({ label, presetMinor }) => (
            <Chip
              key={label}
              label={label}
              isSelected={parsePreviewAmount(amountText, currency) === presetMinor}
              onPress={() => form.setValue('amount', formatDecimal(presetMinor, currency), { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
      <SelectField
        control={control}
        name="walletId"
        label={t('cards.payment.wallet')}
        options={walletOptions}
        isOptional={isWalletOptional}
        placeholder={isWalletOptional ? t('cards.payment.otherAccount') : undefined}
      />
      <DateTimeField control={control} name="date" mode="date" label={t('cards.payment.date')} />
    </FormSheet>
  );
}
