export * from './draft';
export { MAX_QUICK_ADD_LENGTH, type QuickAddItem } from './parsing/parseQuickAdd';
export * from './planQuickAdd';
export { getItemCurrency } from './preview/buildItemEntry';
export * from './preview/previewQuickAdd';
export { includeCashWallet } from './preview/selectWallet';
