import type { Transaction } from '@safi/core/records';
import { canChangeTransaction, type FilterResult, type TransactionDay } from '@safi/core/transactions';
import type { FlashListRef } from '@shopify/flash-list';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, RowGroupItem, ScreenList, SwipeableRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useSyncNow } from '@/sync';
import type { Selection } from '../../hooks/useSelection';
import { useTransactionActions } from '../../hooks/useTransactionActions';
import type { FilterControl } from '../../hooks/useTransactionFilter';
import { TransactionRow } from '../TransactionRow';
import { DayHeader } from './DayHeader';
import { ListSummary } from './ListSummary';

/** The list lays out every item that it is given, so it receives a long history a page at a time. */
const PAGE_ROW_COUNT = 200;

type ListItem =
  | { type: 'header'; day: TransactionDay }
  | { type: 'row'; transaction: Transaction; isFirst: boolean; isLast: boolean };

function toListItems(day: TransactionDay): ListItem[] {
  const rows = day.transactions.map((transaction, index): ListItem => ({
    type: 'row',
    transaction,
    isFirst: index === 0,
    isLast: index === day.transactions.length - 1,
  }));
  return [{ type: 'header', day }, ...rows];
}

interface DayListProps extends Omit<FilterControl, 'dates'> {
  result: FilterResult;
  selection: Selection;
}

export function DayList({ result, filter, updateFilter, selection }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const data = useAccountData();
  const syncNow = useSyncNow();
  const { deleteTransactions } = useTransactionActions();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const items = useMemo(() => result.listDays(rowCount).flatMap(toListItems), [result, rowCount]);
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'header') return <DayHeader day={item.day} currency={data.ledger.currency} />;
    const { transaction, isFirst, isLast } = item;
    const canChange = canChangeTransaction(data, transaction);
    const toggleRow = (): void => selection.toggleId(transaction.id);
    const selectionProps = selection.isActive
      ? { isSelected: selection.isSelected(transaction.id), isDisabled: !canChange, onPress: toggleRow }
      : undefined;
    const deleteRow = (): Promise<void> => deleteTransactions([transaction.id]);
    return (
      <RowGroupItem isFirst={isFirst} isLast={isLast}>
        <SwipeableRow
          recyclingKey={transaction.id}
          isDisabled={selection.isActive || !canChange}
          actions={[{ label: t('common.actions.delete'), icon: Trash2, tint: 'red', onPress: deleteRow }]}
        >
          <TransactionRow
            transaction={transaction}
            walletId={filter.walletId}
            categoryId={result.findCountedCategoryId(transaction)}
            onLongPress={canChange ? toggleRow : undefined}
            {...selectionProps}
          />
        </SwipeableRow>
      </RowGroupItem>
    );
  }

  const footer = (
    <View className="items-center gap-3 pt-4">
      <Text variant="caption" align="center">
        {formatDetails(
          t('transactions.list.count', { count: result.transactionCount }),
          filter.scope === 'budget' && t('transactions.list.budgetOnly'),
        )}
      </Text>
      {filter.range && !filter.isRateMissing && (
        <Button
          variant="tonal"
          size="small"
          label={t('transactions.list.showAllTime')}
          onPress={() => updateFilter({ dates: 'allTime' })}
        />
      )}
    </View>
  );

  return (
    <ScreenList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      keyExtractor={(item) => (item.type === 'header' ? item.day.date : item.transaction.id)}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={filter.isRateMissing ? undefined : <ListSummary result={result} filter={filter} />}
      ListFooterComponent={footer}
      onEndReached={() => setRowCount((count) => (count < result.transactionCount ? count + PAGE_ROW_COUNT : count))}
      onEndReachedThreshold={3}
      onRefresh={syncNow}
    />
  );
}
