import type { EntryKind, TransactionFilter } from '@safi/core/transactions';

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
  TransactionForm: TransactionFormParams | undefined;
};

export const transactionsScreens = {
  TransactionList: TransactionListScreen,
  TransactionForm: TransactionFormScreen,
};
