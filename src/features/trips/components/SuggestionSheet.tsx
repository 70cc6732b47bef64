import { planAssignTrip, type TripSuggestion } from '@safi/core/transactions';
import { useState, type ReactNode } from 'react';

import { Button, RowGroupItem, ScreenList, Sheet } from '@/components';
import { TransactionRow } from '@/features/transactions';
import { useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';

interface SuggestionSheetProps {
  tripId: string;
  suggestions: readonly TripSuggestion[];
  onClose: () => void;
}

export function SuggestionSheet({ tripId, suggestions, onClose }: SuggestionSheetProps): ReactNode {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit();
  const [overridesById, setOverridesById] = useState<Record<string, boolean>>({});
  const rows = suggestions.map(({ transaction, isLikely }) => ({
    transaction,
    isSelected: overridesById[transaction.id] ?? isLikely,
  }));
  const selectedIds = rows.filter(({ isSelected }) => isSelected).map(({ transaction }) => transaction.id);

  async function addSelection(): Promise<void> {
    await commitWithUndo((data) => planAssignTrip(data, selectedIds, tripId), t('trips.suggestions.added'));
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      isScrollable={false}
      title={t('trips.suggestions.title')}
      subtitle={t('trips.suggestions.hint')}
      footer={
        <Button
          label={t('trips.suggestions.add', { selectedCount: selectedIds.length })}
          isDisabled={selectedIds.length === 0}
          onPress={addSelection}
        />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ transaction }) => transaction.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
            <TransactionRow
              {...item}
              hasDate
              onPress={() =>
                setOverridesById((overrides) => ({ ...overrides, [item.transaction.id]: !item.isSelected }))
              }
            />
          </RowGroupItem>
        )}
      />
    </Sheet>
  );
}
