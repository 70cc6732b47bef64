import type { CardCycle } from '@safi/core/plans';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField, SelectField } from '@/components';
import { useTranslation } from '@/i18n';
import { isOwedBalance, type WalletForm } from './walletFormSchema';

const MAX_DAY_OF_MONTH = 31;

interface CreditCardFieldsProps {
  control: WalletForm['control'];
  /** The days that the card's statements give, which apply while a field is empty. */
  learnedCycle?: CardCycle;
}

/** The limit, statement day and due day. Renders nothing unless the form describes a credit card. */
export function CreditCardFields({ control, learnedCycle = {} }: CreditCardFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [type, currency, cardBalanceKind] = useWatch({ control, name: ['type', 'currency', 'cardBalanceKind'] });
  if (!isOwedBalance({ type, cardBalanceKind })) return null;
  const dayOptions = Array.from({ length: MAX_DAY_OF_MONTH }, (_, index) => ({
    value: index + 1,
    label: t('cards.cycle.day', { day: index + 1 }),
  }));
  const getPlaceholder = (day: number | undefined): string =>
    day === undefined ? t('cards.cycle.automatic') : t('cards.cycle.learned', { day });

  return (
    <>
      <AmountField
        control={control}
        name="creditLimit"
        currency={currency}
        label={t('wallets.limit.title')}
        hint={t('wallets.limit.hint')}
      />
      {(['statementDay', 'dueDay'] as const).map((name) => (
        <SelectField
          key={name}
          control={control}
          name={name}
          label={t(`cards.cycle.${name}`)}
          placeholder={getPlaceholder(learnedCycle[name])}
          options={dayOptions}
          isOptional
        />
      ))}
    </>
  );
}
