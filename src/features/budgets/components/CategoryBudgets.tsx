import type { BudgetOverview } from '@safi/core/budgets';
import { getCategory } from '@safi/core/reference';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { AmountText, CategoryAvatar, ItemRow, RowGroup, SectionHeader } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import { CategoryBudgetRow } from './CategoryBudgetRow';

/** Every category with a limit or with spending, so that the rows add up to the period's total. */
export function CategoryBudgets({ overview, canEdit }: { overview: BudgetOverview; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormatter();
  const navigation = useAppNavigation();
  const data = useAccountData();
  const { period, categories, unlimitedCategories, current } = overview;
  const editAction = { label: t('common.actions.edit'), onPress: () => navigation.navigate('BudgetLimits') };

  function openTransactions(categoryId: string): void {
    const title = formatName(getCategory(data, categoryId));
    navigation.navigate('TransactionList', { title, categoryId, range: period, scope: 'budget' });
  }

  return (
    <>
      {(canEdit || categories.length > 0) && (
        <>
          <SectionHeader title={t('budgets.categories.title')} action={canEdit ? editAction : undefined} />
          <RowGroup>
            {categories.map((budget) => (
              <CategoryBudgetRow
                key={budget.categoryId}
                budget={budget}
                paceRatio={current?.paceRatioByCategory.get(budget.categoryId)}
                hasEnded={!current}
                onPress={() => openTransactions(budget.categoryId)}
              />
            ))}
            {categories.length === 0 && (
              <ItemRow
                icon={SlidersHorizontal}
                tint="green"
                title={t('budgets.categories.emptyTitle')}
                subtitle={t('budgets.categories.emptyMessage')}
                hasChevron
                onPress={editAction.onPress}
              />
            )}
          </RowGroup>
        </>
      )}
      {unlimitedCategories.length > 0 && (
        <>
          <SectionHeader title={t('budgets.categories.unlimited')} />
          <RowGroup>
            {unlimitedCategories.map(({ categoryId, amountMinor }) => (
              <ItemRow
                key={categoryId}
                leading={<CategoryAvatar category={getCategory(data, categoryId)} />}
                title={formatName(getCategory(data, categoryId))}
                trailing={<AmountText amountMinor={amountMinor} currency={data.ledger.currency} />}
                onPress={() => openTransactions(categoryId)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
