import { getWalletBalance } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, Button, createAmountSchema, Notice, SegmentedField, Sheet, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { cardBalanceKindSchema, isOwedBalance } from '../../form/walletFormSchema';
import { getSignedBalance } from '../../form/walletFormValues';
import { useBalanceCheck } from '../../hooks/useBalanceCheck';
import { useWalletActions } from '../../hooks/useWalletActions';

export function AdjustBalanceSheet({ wallet, onClose }: { wallet: Wallet; onClose: () => void }): ReactNode {
  const { type, currency } = wallet;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { adjustBalance } = useWalletActions(wallet);
  const check = useBalanceCheck(wallet);
  const currentMinor = getWalletBalance(useAccountData(), wallet);
  const canBeNegative = type === 'bank';
  const form = useZodForm(
    z.object({
      cardBalanceKind: cardBalanceKindSchema,
      balance: createAmountSchema(currency, { canBeZero: true, canBeNegative }),
    }),
    { cardBalanceKind: (currentMinor || wallet.openingBalanceMinor) > 0 ? 'held' : 'owed', balance: '' },
  );
  const { control } = form;
  const isOwed = isOwedBalance({ type, cardBalanceKind: useWatch({ control, name: 'cardBalanceKind' }) });

  const saveBalance = form.handleSubmit(async (output) => {
    await adjustBalance(getSignedBalance({ ...output, type }));
    onClose();
  });

  const subtitle =
    type === 'card' && currentMinor < 0
      ? t('wallets.adjust.currentOwed', { amount: formatMoney(currentMinor, currency, { sign: 'never' }) })
      : t('wallets.adjust.current', { amount: formatMoney(currentMinor, currency) });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('wallets.detail.adjust')}
      subtitle={subtitle}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={saveBalance} />}
    >
      {check?.status === 'waiting' && <Notice tint="amber" message={t('wallets.adjust.reviewFirst')} />}
      {check?.status === 'rateMissing' && <Notice tint="amber" message={t('wallets.adjust.convertFirst')} />}
      {type === 'card' && (
        <SegmentedField
          control={control}
          name="cardBalanceKind"
          label={t('wallets.form.cardState')}
          options={[
            { value: 'owed', label: t('wallets.form.cardOwes') },
            { value: 'held', label: t('wallets.form.cardHolds') },
          ]}
        />
      )}
      <AmountField
        control={control}
        name="balance"
        currency={currency}
        label={t(isOwed ? 'wallets.form.owed' : 'wallets.adjust.actual')}
        hint={t('wallets.adjust.explanation')}
        canBeNegative={canBeNegative}
        isLarge
        autoFocus
      />
    </Sheet>
  );
}
