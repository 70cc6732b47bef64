import { isLedgerOwner } from '@safi/core/ledger';
import { formatDecimal } from '@safi/core/money';
import { planOverrideAmount, type MoneyLine } from '@safi/core/wallets';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { AmountField, AmountText, createAmountSchema, ItemRow, useZodForm, WALLET_ICONS } from '@/components';
import { useTranslation } from '@/i18n';
import { FormSheet, PLAN_ICONS, useFormCommit } from '@/shared';
import { useAccountData } from '@/storage';

const LINE_ICONS = {
  cash: WALLET_ICONS.cash,
  investments: WALLET_ICONS.shares,
  receivables: PLAN_ICONS.debt,
  tradeGoods: { icon: Store, tint: 'orange' },
  debtsDue: WALLET_ICONS.card,
} as const;

function AmountSheet({
  line: { name, amountMinor, isOverridden },
  onClose,
}: {
  line: MoneyLine;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccountData().ledger;
  const commitAndClose = useFormCommit(onClose);
  const { control, formState, handleSubmit } = useZodForm(
    z.object({ amount: createAmountSchema(currency, { canBeZero: true }) }),
    { amount: formatDecimal(amountMinor, currency) },
  );
  const overrideAmount = (typedMinor?: number): Promise<void> =>
    commitAndClose((data) => planOverrideAmount(data, name, typedMinor));

  return (
    <FormSheet
      title={t(`zakat.lines.${name}.title`)}
      hasUnsavedChanges={formState.isDirty}
      secondaryAction={isOverridden ? { label: t('zakat.reset'), onPress: () => overrideAmount() } : undefined}
      onSave={formState.isDirty ? handleSubmit(({ amount }) => overrideAmount(amount)) : onClose}
      onClose={onClose}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('plans.fields.amount')}
        hint={t(`zakat.lines.${name}.hint`)}
        currency={currency}
        isLarge
      />
    </FormSheet>
  );
}

export function MoneyLineRow({ line }: { line: MoneyLine }): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const [isEditing, setIsEditing] = useState(false);
  const isOwner = isLedgerOwner(data);
  return (
    <>
      <ItemRow
        {...LINE_ICONS[line.name]}
        title={t(`zakat.lines.${line.name}.title`)}
        subtitle={t(line.isOverridden ? 'zakat.overridden' : `zakat.lines.${line.name}.source`)}
        trailing={<AmountText amountMinor={line.amountMinor} currency={data.ledger.currency} />}
        hasChevron={isOwner}
        onPress={isOwner ? () => setIsEditing(true) : undefined}
      />
      {isEditing && <AmountSheet line={line} onClose={() => setIsEditing(false)} />}
    </>
  );
}
