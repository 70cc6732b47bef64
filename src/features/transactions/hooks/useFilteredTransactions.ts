import { createTransactionSelector, type FilterResult, type TransactionFilter } from '@safi/core/transactions';
import { useMemo } from 'react';

import { useAccountData } from '@/storage';

/** `filter` must keep its identity between renders, or every render filters the whole history again. */
export function useFilteredTransactions(filter: TransactionFilter): FilterResult {
  const { ledger, categories, wallets, trips, transactions } = useAccountData();
  const selectTransactions = useMemo(
    () => createTransactionSelector({ ledger, categories, wallets, trips }, filter),
    [ledger, categories, wallets, trips, filter],
  );
  return useMemo(() => selectTransactions(transactions), [selectTransactions, transactions]);
}
