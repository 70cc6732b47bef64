import { findInPartitions, type Transaction } from '@safi/core/records';
import { useState } from 'react';

import { useHardwareBack } from '@/components';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';

export interface Selection {
  isActive: boolean;
  /** Without any that were deleted after the user selected them. */
  transactions: Transaction[];
  isSelected: (transactionId: string) => boolean;
  /** Also starts selecting. */
  selectIds: (transactionIds: readonly string[]) => void;
  toggleId: (transactionId: string) => void;
  stopSelecting: () => void;
}

export function useSelection(): Selection {
  const { haptics } = useServices();
  const data = useAccountData();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isActive = selectedIds !== undefined;

  const stopSelecting = (): void => setSelectedIds(undefined);
  useHardwareBack(isActive ? stopSelecting : undefined);

  function toggleId(transactionId: string): void {
    haptics.playFeedback('selection');
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(transactionId)) nextIds.add(transactionId);
      return nextIds;
    });
  }

  return {
    isActive,
    transactions: [...(selectedIds ?? [])].flatMap((id) => findInPartitions(data.transactions, id) ?? []),
    isSelected: (transactionId) => selectedIds?.has(transactionId) ?? false,
    selectIds: (transactionIds) => setSelectedIds(new Set(transactionIds)),
    toggleId,
    stopSelecting,
  };
}
