import { TransactionDetailScreen } from './screens/TransactionDetailScreen';

export type TransactionDetailParamList = {
  TransactionDetail: { transactionId: string };
};

export const transactionDetailScreens = { TransactionDetail: TransactionDetailScreen };
