import type { Instant } from '@safi/core/calendar';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, SegmentedField } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { isOwedBalance, type WalletForm } from './walletFormSchema';

interface OpeningBalanceFieldsProps {
  control: WalletForm['control'];
  /** Undefined for a new wallet, whose opening balance is its current one. */
  openingBalanceAt?: Instant;
}

export function OpeningBalanceFields({ control, openingBalanceAt }: OpeningBalanceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const [type, currency, cardBalanceKind] = useWatch({ control, name: ['type', 'currency', 'cardBalanceKind'] });
  const isOwed = isOwedBalance({ type, cardBalanceKind });
  const texts =
    openingBalanceAt === undefined
      ? {
          label: t(isOwed ? 'wallets.form.owed' : 'wallets.form.balance'),
          hint: type === 'cash' ? undefined : t(isOwed ? 'wallets.form.owedHint' : 'wallets.form.balanceHint'),
        }
      : {
          label: t(isOwed ? 'wallets.form.openingOwed' : 'wallets.form.openingBalance'),
          hint: t('wallets.form.openingHint', { time: formatInstant(openingBalanceAt) }),
        };

  return (
    <>
      {type === 'card' && (
        <SegmentedField
          control={control}
          name="cardBalanceKind"
          label={t('wallets.form.cardKind')}
          hint={isOwed ? undefined : t('wallets.form.debitCardHint')}
          options={[
            { value: 'owed', label: t('wallets.form.creditCard') },
            { value: 'held', label: t('wallets.form.prepaidCard') },
          ]}
        />
      )}
      <AmountField control={control} name="balance" currency={currency} canBeNegative={type === 'bank'} {...texts} />
    </>
  );
}
