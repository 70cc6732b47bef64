import type { BudgetOverview } from '@safi/core/budgets';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';

import { AmountText, ItemRow, RowGroup } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';

/** The difference between the period's spending here and in Activity. */
export function ExcludedSpending({ overview: { period, excludedMinor } }: { overview: BudgetOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { currency } = useAccountData().ledger;
  if (excludedMinor === 0) return null;
  const title = t('budgets.excluded.title');

  return (
    <RowGroup>
      <ItemRow
        icon={CircleMinus}
        title={title}
        subtitle={t('budgets.excluded.hint')}
        trailing={<AmountText amountMinor={excludedMinor} currency={currency} color="secondary" />}
        onPress={() => navigation.navigate('TransactionList', { title, range: period, isExcludedFromBudget: true })}
      />
    </RowGroup>
  );
}
