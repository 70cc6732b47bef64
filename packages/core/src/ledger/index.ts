export { getBalanceChange, isPostedGap, listWalletTransactions, sumBalanceChanges } from './balanceChanges';
export { getDebitedPrincipal, getWalletBalance, isCoveredByObservation } from './balances';
export { createExclusionTest, getExclusionKey, isExcludedByTrip, listTripCandidates } from './budgetExclusion';
export { buildTransaction, type TransactionInput } from './buildTransaction';
export { completeTransaction, isUnconverted } from './completeTransaction';
export { applyCurrencyChanges } from './currencyChanges';
export {
  getSpenderId,
  getStoredTransactions,
  isEditableBy,
  isMemberTransfer,
  isProjection,
  JOINT_SPENDER_ID,
  JOINT_WALLET_ID,
  PRIVATE_WALLET_ID,
} from './household/projection';
export { resolveAccountData } from './household/resolveHousehold';
export { createMemoryAccount, type MemoryAccount } from './memoryAccount';
export {
  getAmountIn,
  getOccurredAt,
  hasClockTime,
  readBankText,
  type BankText,
  type TextWallet,
} from './observations/bankText';
export { listCardStatements, USUAL_GRACE_DAY_COUNT, type CardStatement } from './observations/cardStatements';
export {
  findAvailableCreditText,
  getCreditLimit,
  getStatedKind,
  getTextCreditLimit,
  isCreditWallet,
} from './observations/credit';
export { GAP_CANCELLATION_MS, listDifferences, type Gap } from './observations/differences';
export { listGaps } from './observations/gaps';
export { fitsEitherCardKind, isCardKindUnknown } from './observations/isCardKindUnknown';
export { isMadeFromTexts } from './observations/isMadeFromTexts';
export { findObservation, listRecordedObservations } from './observations/listObservations';
export type { Observation } from './observations/observation';
export { orderBankTexts } from './observations/orderBankTexts';
export { planObservation, setCreditLimit } from './observations/planObservation';
export { indexByTransaction, listBankTexts, listTextPartitions } from './observations/walletTexts';
export { buildScheduleFields, changeSchedule } from './payPeriods/changeSchedule';
export {
  getPayMonth,
  getPayPeriod,
  getPaySchedule,
  getPeriodCoverage,
  listEarlierPeriods,
} from './payPeriods/payPeriods';
export { planActiveDay, planRevokeActiveDay } from './planActiveDay';
export { planNewAccount, type NewAccount } from './planNewAccount';
export { convertOnDate, findPrice, getPairKey, listPrices, planRate, type DatedPrice, type RatePair } from './rates';
export { getShareAmount } from './shares';
export {
  affectsSpending,
  findActiveShares,
  getLedgerAmount,
  getMovementKind,
  getTransactionEffect,
  getWalletAmount,
  isOwnMovement,
  sumTransactionEffects,
  UNTRACKED_DEBT_ID,
  type CategoryAmount,
  type MovementKind,
} from './spending';
export { rescaleSplits, toCategoryFields } from './splits';
export {
  calculateTotals,
  getExcludedAmount,
  getPartitionsInRange,
  getRangeTotals,
  getTransactionsInRange,
  sumTotals,
  type Totals,
  type TotalsScope,
} from './totals';
export {
  AUTOMATIC_CASH_WALLET_ID,
  findWallet,
  isAssetWallet,
  isLedgerOwner,
  listPaymentWallets,
  planCashWallet,
} from './wallets';
