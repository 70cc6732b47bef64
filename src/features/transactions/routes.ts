export type TransactionsParamList = {
  TransactionList: {
    title?: string;
    range?: import('@safi/core/calendar').DateRange;
    categoryId?: string;
    walletId?: string;
    transactionIds?: string[];
  };
  TransactionDetail: { transactionId: string };
  TransactionForm: { transactionId?: string; type?: 'expense' | 'income' | 'transfer'; walletId?: string } | undefined;
};

export const transactionsScreens = {};
