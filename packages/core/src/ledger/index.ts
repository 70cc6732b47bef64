export { getBalanceChange, getDeferredAmount, getWalletBalance } from './balances';
export { buildTransaction, type TransactionInput } from './buildTransaction';
export { planActiveDay } from './planActiveDay';
export { planNewAccount, type NewAccount } from './planNewAccount';
export { convertOnDate, findPrice, getPairKey, listPrices, planRate, type DatedPrice, type RatePair } from './rates';
export {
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
