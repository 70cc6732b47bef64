import { getCategory } from '@safi/core/reference';
import type { ComponentProps, ReactNode } from 'react';

import { AmountText, getPersonTint, InitialAvatar, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { SectionProps } from '../components/sectionProps';

interface ShareRowProps extends ComponentProps<typeof ItemRow> {
  name: string | undefined;
  /** Selects the colour. The user has 0. */
  index: number;
  amountMinor: number;
  currency: string;
}

export function ShareRow({ name, index, amountMinor, currency, ...rowProps }: ShareRowProps): ReactNode {
  return (
    <ItemRow
      leading={<InitialAvatar name={name} tint={getPersonTint(index)} />}
      trailing={
        <AmountText amountMinor={amountMinor} currency={currency} color={amountMinor < 0 ? 'danger' : 'foreground'} />
      }
      {...rowProps}
    />
  );
}

export function OwnShareRow({
  transaction,
  ...rowProps
}: SectionProps & Pick<ShareRowProps, 'amountMinor' | 'control'>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const data = useAccountData();
  const category = formatName(getCategory(data, transaction.categoryId));
  return (
    <ShareRow
      name={data.profile.displayName}
      index={0}
      title={t('shares.you')}
      subtitle={transaction.splits ? t('shares.countsAsSpending') : t('shares.countsIn', { category })}
      currency={transaction.currency}
      {...rowProps}
    />
  );
}
