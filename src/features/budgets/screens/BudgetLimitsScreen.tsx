import { getBudgetOverview, listCategoryLimits, planSuggestedLimits } from '@safi/core/budgets';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';

import { AmountText, CategoryAvatar, ItemRow, RowGroup, Screen, SectionHeader, type Action } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { LimitSheet } from '../components/LimitSheet';
import { TargetCard } from '../components/TargetCard';

export function BudgetLimitsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatName } = useFormatter();
  const commitWithUndo = useUndoableCommit();
  const data = useAccountData();
  const today = useToday();
  const [editedLimit, setEditedLimit] = useState<{ categoryId?: string }>();

  const { currency } = data.ledger;
  const rows = listCategoryLimits(data, today);
  const canSuggest = rows.some(({ limitMinor, suggestedMinor }) => !limitMinor && suggestedMinor);
  const suggestAction: Action = {
    icon: Sparkles,
    label: t('budgets.editor.applySuggestions'),
    onPress: () =>
      commitWithUndo(
        (latestData) => planSuggestedLimits(latestData, today),
        (changes) => t('budgets.editor.suggestionsApplied', { count: changes.length }),
      ),
  };

  return (
    <Screen title={t('budgets.editor.title')}>
      <TargetCard overview={getBudgetOverview(data, today)} currency={currency} onPress={() => setEditedLimit({})} />
      <SectionHeader title={t('budgets.editor.categories')} action={canSuggest ? suggestAction : undefined} />
      <RowGroup>
        {rows.map(({ category, limitMinor, suggestedMinor }) => (
          <ItemRow
            key={category.id}
            leading={<CategoryAvatar category={category} />}
            title={formatName(category)}
            subtitle={
              suggestedMinor !== undefined &&
              t('budgets.editor.usualAmount', { amount: formatAmount(suggestedMinor, currency) })
            }
            value={limitMinor === undefined ? t('budgets.editor.notSet') : undefined}
            trailing={
              limitMinor !== undefined && <AmountText amountMinor={limitMinor} currency={currency} fraction="auto" />
            }
            hasChevron
            onPress={() => setEditedLimit({ categoryId: category.id })}
          />
        ))}
      </RowGroup>
      {editedLimit && <LimitSheet categoryId={editedLimit.categoryId} onClose={() => setEditedLimit(undefined)} />}
    </Screen>
  );
}
