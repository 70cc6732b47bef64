import { getWalletBalance, isCreditWallet } from '@safi/core/ledger';
import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { AmountField, Button, createAmountSchema, SegmentedField, Sheet, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { cardBalanceKindSchema, isOwedBalance } from '../../form/walletFormSchema';
import { getSignedBalance } from '../../form/walletFormValues';
import { useWalletActions } from '../../hooks/useWalletActions';

export function CorrectBalanceSheet({ wallet, onClose }: { wallet: Wallet; onClose: () => void }): ReactNode {
  const { type, currency } = wallet;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { correctBalance } = useWalletActions(wallet);
  const data = useAccountData();
  const currentMinor = getWalletBalance(data, wallet);
  const isDebt = currentMinor ? currentMinor < 0 : isCreditWallet(data, wallet);
  const canBeNegative = type === 'bank';
  const form = useZodForm(
    z.object({
      cardBalanceKind: cardBalanceKindSchema,
      balance: createAmountSchema(currency, { canBeZero: true, canBeNegative }),
    }),
    { cardBalanceKind: isDebt ? 'owed' : 'held', balance: '' },
  );
  const { control } = form;
  const isOwed = isOwedBalance({ type, cardBalanceKind: useWatch({ control, name: 'cardBalanceKind' }) });

  const saveBalance = form.handleSubmit(async (output) => {
    await correctBalance(getSignedBalance({ ...output, type }));
    onClose();
  });

  function getSubtitle(): string | undefined {
    if (currentMinor === undefined) return undefined;
    return type === 'card' && currentMinor < 0
      ? t('wallets.correct.currentOwed', { amount: formatMoney(currentMinor, currency, { sign: 'never' }) })
      : t('wallets.correct.current', { amount: formatMoney(currentMinor, currency) });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={currentMinor === undefined ? wallet.name : t('wallets.correct.title')}
      subtitle={getSubtitle()}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={saveBalance} />}
    >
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
        label={t(isOwed ? 'wallets.form.owed' : 'wallets.correct.actual')}
        hint={t('wallets.correct.explanation')}
        canBeNegative={canBeNegative}
        isLarge
        autoFocus
      />
    </Sheet>
  );
}
