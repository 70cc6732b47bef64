import type { AccountData, RecordChange, Transaction } from '@safi/core/records';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { EmptyMessage, RowGroupItem, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';

export interface CandidatesProps {
  transaction: Transaction;
  query: string;
  /** `otherId` is the transaction that can remain in place of `transaction`. */
  onLink: (
    planChanges: (data: AccountData, now: number) => RecordChange[],
    message: string,
    otherId?: string,
  ) => Promise<void>;
}

interface CandidateListProps<Item> {
  items: readonly Item[];
  hasQuery: boolean;
  renderRow: (item: Item) => ReactNode;
}

export function CandidateList<Item extends { id: string }>({
  items,
  hasQuery,
  renderRow,
}: CandidateListProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyMessage
          icon={Search}
          tint="blue"
          title={t('transactions.linking.emptyTitle')}
          message={t(hasQuery ? 'transactions.linking.noResults' : 'transactions.linking.emptyMessage')}
        />
      }
    />
  );
}
