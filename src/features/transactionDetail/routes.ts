import { LinkTransactionScreen } from './screens/LinkTransactionScreen';
import { TransactionDetailScreen } from './screens/TransactionDetailScreen';

export type TransactionDetailParamList = {
  TransactionDetail: { transactionId: string };
  LinkTransaction: { transactionId: string };
};

export const transactionDetailScreens = {
  TransactionDetail: TransactionDetailScreen,
  LinkTransaction: LinkTransactionScreen,
};
