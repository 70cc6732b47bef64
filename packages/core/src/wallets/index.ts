export { getBalanceStatus, type BalanceStatus, type CreditStatus } from './balances/balanceStatus';
export {
  getExpectedCash,
  getMissingCash,
  listDueCashCounts,
  planCashCount,
  type CashCount,
} from './balances/cashCount';
export { getDateEffect, previewChangedBalance } from './balances/dateEffect';
export { inferCreditLimit } from './balances/inferCreditLimit';
export { planCorrectBalance, planCreditLimit } from './balances/planCorrectBalance';
export { planPostGap, planReplacePostedGaps, type GapPosting } from './balances/planPostGap';
export { getCountedValuation } from './netWorth/countedValuation';
export { getDebtTotals } from './netWorth/debtTotals';
export {
  countsProHoldings,
  getNetWorth,
  getNetWorthTrend,
  type NetWorth,
  type NetWorthTrend,
} from './netWorth/netWorth';
export { isProWallet } from './netWorth/walletParts';
export { planAssetTrade, type AssetTrade } from './planAssetTrade';
export {
  getMergedBalance,
  isUsedByOtherMember,
  listMergeTargets,
  planMergeWallets,
  planMoveReferences,
} from './planMergeWallets';
export { getWalletSchedules, listScheduleTargets, planMoveSchedules } from './planMoveSchedules';
export { planCloseWallet, planDeleteWallet, planSaveWallet, planSetArchived } from './planWallet';
export { listMissingRates, type MissingRate } from './rates/missingRates';
export { planChangeLedgerCurrency } from './rates/planChangeLedgerCurrency';
export { planReprice } from './rates/planReprice';
export { planCompleteTransactions, planSaveRate } from './rates/planSaveRate';
export { getRateKind, invertPair, listRatePairs, orientPair } from './rates/ratePairs';
export {
  calculateAssetValue,
  getAssetPair,
  getCurrentCutoff,
  getEndOfDayCutoff,
  getPricedUnits,
  getWalletValuation,
  PURE_GOLD_KARAT,
  type Valuation,
} from './valuation';
export { groupWallets, hasInstitution, listUnknownWallets, listWalletSections } from './walletGroups';
export {
  getRecentFlows,
  getWalletTrend,
  listRecentTransactions,
  listTrendTicks,
  type TrendPoint,
} from './walletHistory';
export { createLexicon, includeCashWallet, listHintedWallets } from './walletNames';
export { getWalletRestriction, type WalletRestriction } from './walletRestriction';
export { calculateZakat, type ZakatCalculation } from './zakat/calculateZakat';
export { getNextLunarAnniversary } from './zakat/lunarYear';
export type { MetalLine } from './zakat/metalLines';
export type { MoneyLine } from './zakat/moneyLines';
export {
  getGradeKey,
  getWorksheet,
  planOverrideAmount,
  planOverrideMetal,
  planUpdateWorksheet,
  type MetalGrade,
} from './zakat/worksheet';
