export { transactionDetailScreens, type TransactionDetailParamList } from './routes';
