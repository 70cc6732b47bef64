import Check from 'lucide-react-native/icons/check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { EmptyMessage, NoResultsState } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAccountData } from '@/storage';
import type { FilterControl } from '../../hooks/useTransactionFilter';

/** Says why no transaction is listed, and offers the step that widens the list. */
export function EmptyList({ filter, updateFilter }: Omit<FilterControl, 'dates'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasHistory = useAccountData().transactions.some(({ records }) => records.length > 0);
  const noMatchProps = { icon: ListFilter, tint: 'neutral', title: t('transactions.list.noMatchTitle') } as const;

  if (filter.isRateMissing) {
    const title = t('transactions.list.allCountedTitle');
    return <EmptyMessage icon={Check} tint="green" title={title} message={t('transactions.list.allCountedMessage')} />;
  }
  if (filter.transactionIds) return <EmptyMessage {...noMatchProps} message={t('transactions.list.goneMessage')} />;
  if (!hasHistory) {
    return (
      <EmptyMessage
        icon={ReceiptText}
        title={t('transactions.list.emptyTitle')}
        message={t('transactions.list.emptyMessage')}
        action={{
          label: t('transactions.list.add'),
          onPress: () => navigation.navigate('TransactionForm', { walletId: filter.walletId }),
        }}
      />
    );
  }

  const hasChipFilter = [filter.walletId, filter.categoryId, filter.kind].some((value) => value !== undefined);
  const clearAction = {
    label: t('transactions.filters.clear'),
    onPress: () => updateFilter({ walletId: undefined, categoryId: undefined, kind: undefined }),
  };
  const allTimeAction = {
    label: t('transactions.list.showAllTime'),
    onPress: () => updateFilter({ dates: 'allTime' }),
  };
  const [action, secondaryAction] = [...(filter.range ? [allTimeAction] : []), ...(hasChipFilter ? [clearAction] : [])];

  if (filter.query) return <NoResultsState action={action} secondaryAction={secondaryAction} />;
  const message = t(hasChipFilter ? 'transactions.list.noMatchMessage' : 'transactions.list.emptyRangeMessage');
  return <EmptyMessage {...noMatchProps} message={message} action={action} secondaryAction={secondaryAction} />;
}
