export {
  appendDraftText,
  changeDraftText,
  editItem,
  EMPTY_DRAFT,
  joinItems,
  retainItems,
  setItemAmount,
  type QuickAddDraft,
} from './draft';
export { findItemCategoryId } from './findItemCategoryId';
export { isBankText } from './isBankText';
export { MAX_QUICK_ADD_LENGTH } from './parsing/parseQuickAdd';
export { planQuickAdd } from './planQuickAdd';
export { getItemCurrency } from './preview/buildItemEntry';
export { listSourceWallets } from './preview/listSourceWallets';
export { previewQuickAdd, sumRows, type EntryRow, type ErrorRow, type QuickAddRow } from './preview/previewQuickAdd';
