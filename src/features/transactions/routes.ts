import type { EntryKind, TransactionFilter } from '@safi/core/transactions';

import { TransactionDetailScreen } from './screens/TransactionDetailScreen';
import { TransactionFormScreen } from './screens/TransactionFormScreen';
import { TransactionListScreen } from './screens/TransactionListScreen';

/** `transactionId` edits that transaction. The other fields prefill a new one. */
interface TransactionFormParams {
  transactionId?: string;
  type?: EntryKind;
  walletId?: string;
  destinationWalletId?: string;
  refundOfId?: string;
}

export type TransactionsParamList = {
  TransactionList: TransactionFilter & { title?: string };
  TransactionDetail: { transactionId: string };
  TransactionForm: TransactionFormParams | undefined;
};

export const transactionsScreens = {
  TransactionList: TransactionListScreen,
  TransactionDetail: TransactionDetailScreen,
  TransactionForm: TransactionFormScreen,
};
