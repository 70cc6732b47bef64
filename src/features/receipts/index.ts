export { ReceiptSection } from './components/ReceiptSection';
export { ReceiptTasks } from './components/ReceiptTasks';
export { receiptsScreens, type ReceiptsParamList } from './routes';
export { createAccountMediaStore } from './services/accountMediaStore';
