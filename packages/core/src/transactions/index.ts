export {
  canArchiveCategory,
  findCategory,
  findDuplicateCategory,
  planArchiveCategory,
  planSaveCategory,
  type CategoryInput,
} from './categories/planCategory';
export { findDoubleCharge, hasChargeTimes, listDoubleCharges, type DoubleCharge } from './doubleCharges';
export {
  findAmountConflict,
  receivesMoreThanSent,
  type AmountConflict,
  type EntrySubject,
} from './editing/amountConflicts';
export {
  classifyEntry,
  ENTRY_KINDS,
  getEntryChanges,
  getEntryInstant,
  toTransactionEntry,
  type EntryKind,
  type TransactionEntry,
} from './editing/entry';
export { planCardPayment, planNoticePayment, type BillPayment } from './editing/planBillPayments';
export { buildNewTransaction, planCreateTransaction } from './editing/planCreateTransaction';
export { planDeleteTransactions, planRestoreTransactions } from './editing/planDeleteTransactions';
export { planCorrectEarlier, planEditTransaction } from './editing/planEditTransaction';
export {
  getCategoryKind,
  listRecategorizable,
  planRecategorize,
  planUndoRecategorize,
} from './editing/planRecategorize';
export { canChangeTransaction, planUpdateTransaction } from './editing/planUpdateTransaction';
export { getUnassignedAmount, planSplitTransaction } from './editing/splits';
export { getEntryCategoryKind, listFrequentCategories, suggestCategoryId } from './editing/suggestCategory';
export { groupShopSpellings } from './groupShopSpellings';
export { listJoinedEntries, listLinkableOccurrences, listLinkableTransactions } from './linking/linkableRecords';
export { listRecordLinkKinds, planLinkRecords, type RecordLinkKind } from './linking/planLinkRecords';
export { DATE_PRESETS, getPresetRange, type DatePreset } from './list/datePresets';
export type { TransactionFilter } from './list/filter';
export {
  calculateFilteredTotals,
  createTransactionSelector,
  type FilterResult,
  type TransactionDay,
} from './list/selectTransactions';
export { findMissingRate } from './missingRate';
export { isNormalMerchant, planSetMerchantNormal } from './normalMerchants';
export { listPossibleRefunds, planCountAsRefund } from './possibleRefunds';
export type { Household } from './projections/household';
export {
  findHouseholdQuestion,
  findProjectionSource,
  findSharedBillPayment,
  planHouseholdAnswer,
} from './projections/householdQuestions';
export { canBeMemberTransfer, matchMember, planMemberAnswer } from './projections/memberTransfers';
export { hasOwnProjections, planCommitProjections, planMonthProjections } from './projections/planProjections';
export { getProjectionChecksums } from './projections/projectionChecksums';
export { planSharedBillAnswer } from './projections/sharedBills';
export { getReceiptFileName, getReceiptPath, listExpiredReceiptPaths } from './receipts/receiptPaths';
export { canHaveWarranty, findWarranty, getPurchaseName, listWarranties, type Warranty } from './receipts/warranties';
export { getUnrefundedAmount, listRefunds } from './refunds';
export {
  canSplitWithPeople,
  getEqualShare,
  getOwnShare,
  isSameName,
  MAX_PERSON_COUNT,
  planSplitWithPeople,
  type PersonAmount,
} from './shares/planSplitWithPeople';
export { findShareSummary, type PersonShare } from './shares/shareSummary';
export { describeSortGroup, type SortGroupDetails } from './sorting/describeSortGroup';
export { getSortQueue, type SortGroup } from './sorting/getSortQueue';
export { listSuggestedCategories } from './sorting/listSuggestedCategories';
export { planSortGroup } from './sorting/planSortGroup';
export { findSortOffer } from './sorting/unsortedTransactions';
export { countSourceCaptures, isCaptured } from './sources';
export { planAssignTrip, planDeleteTrip, planSaveTrip } from './trips/planTrips';
export { findTripBudget, type TripBudget } from './trips/tripBudget';
export { getDailySpending, getTripSummary, type TripGroup, type TripSummary } from './trips/tripSummary';
export {
  canJoinTrip,
  findPurchaseTrip,
  findTrip,
  listTrips,
  MAX_TRIP_DAY_COUNT,
  suggestTripTransactions,
  type TripSuggestion,
} from './trips/tripTransactions';
