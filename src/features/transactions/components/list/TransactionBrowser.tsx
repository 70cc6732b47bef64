import { canChangeTransaction, type DatePreset, type TransactionFilter } from '@safi/core/transactions';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton, LinkButton, Screen, SearchInput } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFilteredTransactions } from '../../hooks/useFilteredTransactions';
import { useSelection } from '../../hooks/useSelection';
import { useTransactionFilter, type FilterControl } from '../../hooks/useTransactionFilter';
import { DayList } from './DayList';
import { EmptyList } from './EmptyList';
import { FilterBar } from './FilterBar';
import { ListMenu } from './ListMenu';
import { SelectionActions } from './SelectionActions';

/** Bounds the size of the one commit that a bulk action makes. */
const MAX_SELECT_ALL_COUNT = 500;

/** Returns whether `filter` still has the wallet and the category of `initialFilter`. */
function hasInitialScope(filter: TransactionFilter, initialFilter: TransactionFilter): boolean {
  const { walletId = filter.walletId, categoryId = filter.categoryId } = initialFilter;
  return filter.walletId === walletId && filter.categoryId === categoryId;
}

interface TransactionBrowserProps {
  /** Shown until the user replaces the wallet or the category of `initialFilter`. */
  title: string;
  initialFilter?: TransactionFilter;
  defaultPreset: DatePreset;
}

/** A screen that lists transactions by day, with search, filters and bulk actions. */
export function TransactionBrowser({ title, initialFilter = {}, defaultPreset }: TransactionBrowserProps): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const selection = useSelection();
  const filterControl = useTransactionFilter(initialFilter, defaultPreset);
  const { query } = filterControl.filter;
  // The search field and the chips respond first, and the list follows.
  const filter = useDeferredValue(filterControl.filter);
  const result = useFilteredTransactions(filter);
  const canFilter = !filter.transactionIds && !filter.isRateMissing;
  const listTitle = hasInitialScope(filter, initialFilter) ? title : t('transactions.title');

  // A bulk action must never reach a row that the filter hides.
  const updateFilter: FilterControl['updateFilter'] = (changes) => {
    selection.stopSelecting();
    filterControl.updateFilter(changes);
  };

  function selectAll(): void {
    const transactions = result.listTransactions().filter((transaction) => canChangeTransaction(data, transaction));
    selection.selectIds(transactions.map(({ id }) => id));
  }

  const selectionButtons = (
    <>
      {result.transactionCount <= MAX_SELECT_ALL_COUNT && (
        <LinkButton label={t('transactions.selection.selectAll')} onPress={selectAll} className="me-1" />
      )}
      <IconButton icon={X} accessibilityLabel={t('transactions.selection.stop')} onPress={selection.stopSelecting} />
    </>
  );
  const browsingButtons = (
    <>
      {canFilter && (
        <IconButton
          icon={query === undefined ? Search : X}
          accessibilityLabel={t(query === undefined ? 'common.actions.search' : 'transactions.list.closeSearch')}
          onPress={() => updateFilter({ query: query === undefined ? '' : undefined })}
        />
      )}
      <ListMenu
        title={listTitle}
        walletId={filter.walletId}
        canSelect={result.transactionCount > 0}
        onStartSelecting={() => selection.selectIds([])}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={
        selection.isActive ? t('transactions.selection.title', { count: selection.transactions.length }) : listTitle
      }
      backButton={selection.isActive ? 'none' : 'back'}
      actions={selection.isActive ? selectionButtons : browsingButtons}
      footer={selection.isActive && <SelectionActions selection={selection} />}
    >
      {canFilter && query !== undefined && (
        <SearchInput
          autoFocus={query === ''}
          placeholder={t('transactions.list.searchPlaceholder')}
          value={query}
          onChangeText={(text) => updateFilter({ query: text })}
        />
      )}
      {canFilter && (
        <View className="-my-1">
          <FilterBar {...filterControl} updateFilter={updateFilter} />
        </View>
      )}
      {result.transactionCount > 0 ? (
        <DayList result={result} filter={filter} updateFilter={updateFilter} selection={selection} />
      ) : (
        <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
          <EmptyList filter={filter} updateFilter={updateFilter} />
        </ScrollView>
      )}
    </Screen>
  );
}
