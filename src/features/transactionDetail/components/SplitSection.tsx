import { getCategory } from '@safi/core/reference';
import { canChangeTransaction } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { AmountText, Card, CategoryAvatar, ItemRow, SectionHeader } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import type { SectionProps } from './sectionProps';
import { SplitBar } from './SplitBar';
import { SplitSheet } from './SplitSheet';

export function SplitSection({ transaction }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const data = useAccountData();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { splits, currency } = transaction;
  if (!splits) return null;

  const editAction = { label: t('common.actions.edit'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <SectionHeader
        title={t('transactions.split.title')}
        action={canChangeTransaction(data, transaction) ? editAction : undefined}
      />
      <Card className="gap-2.5">
        <SplitBar parts={splits} />
        {splits.map(({ categoryId, amountMinor }) => (
          <ItemRow
            key={categoryId}
            isFlush
            leading={<CategoryAvatar category={getCategory(data, categoryId)} />}
            title={formatName(getCategory(data, categoryId))}
            trailing={<AmountText amountMinor={amountMinor} currency={currency} />}
          />
        ))}
      </Card>
      {isSheetOpen && <SplitSheet transaction={transaction} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
