import { getPaymentRuleKey } from '@safi/core/capture';
import type { Transaction } from '@safi/core/records';
import { listSuggestedCategories } from '@safi/core/transactions';
import { useMemo, useState, type ReactNode } from 'react';

import { Button, CategoryAvatar, Columns, joinClasses, PickerSheet, Text, Touchable, useIsStacked } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useCategoryKindOptions } from '../../hooks/useCategoryKindOptions';

/** The narrowest window in which "Entertainment" fits a third of the row. */
const MIN_WINDOW_WIDTH = 360;

interface CategoryChoicesProps {
  payment: Transaction;
  onSelect: (categoryId: string) => Promise<void>;
}

export function CategoryChoices({ payment, onSelect }: CategoryChoicesProps): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const data = useAccountData();
  const isStacked = useIsStacked(MIN_WINDOW_WIDTH);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasPayee = getPaymentRuleKey(payment) !== '';
  // Choosing Other keeps a payee there through its rule, which a payment without a payee cannot have.
  const options = useCategoryKindOptions(data, ['expense']).filter(({ value }) => value !== 'other' || hasPayee);
  const suggestions = useMemo(() => listSuggestedCategories(data, payment), [data, payment]);

  return (
    <>
      <Columns minWindowWidth={MIN_WINDOW_WIDTH}>
        {suggestions.map((category) => (
          <Touchable
            key={category.id}
            className={joinClasses(
              'grow items-center rounded-card border border-outline bg-card',
              isStacked ? 'flex-row gap-3 px-3.5 py-2' : 'gap-2 px-1 py-3.5',
            )}
            onPress={() => onSelect(category.id)}
          >
            <CategoryAvatar category={category} size="tile" />
            <Text
              variant="callout"
              weight="semibold"
              align={isStacked ? 'start' : 'center'}
              className="shrink"
              numberOfLines={2}
            >
              {formatName(category)}
            </Text>
          </Touchable>
        ))}
      </Columns>
      <Button variant="tonal" label={t('categories.sort.anotherCategory')} onPress={() => setIsPickerOpen(true)} />
      {hasPayee && (
        <Text variant="caption" align="center">
          {t('categories.sort.futureHint')}
        </Text>
      )}
      <PickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('transactions.form.category')}
        options={options}
        onSelect={onSelect}
      />
    </>
  );
}
