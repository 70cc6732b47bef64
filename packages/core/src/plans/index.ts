export { listBudgetedBills, sumBills, type Bill } from './bills/bill';
export { listOccurrences } from './bills/listOccurrences';
export { listOutstandingBills } from './bills/listOutstandingBills';
export { listUnpaidBills } from './bills/listUnpaidBills';
export { summarizePeriodBills } from './bills/periodBills';
export { getBillPaymentTotals, listBudgetedBillPayments, sumBillPayments } from './bills/sumBillPayments';
export { findCardBill, isCarriedOver, listUnpaidCardBills, type CardBill } from './cardBills/cardBill';
export { getCardCycle, getNextDateOnDay, type CardCycle } from './cardBills/cardCycle';
export { getNextCardBill } from './cardBills/nextCardBill';
export { findRepaymentWalletId } from './cardBills/repayments';
export { findNearestOccurrence, listCircleOccurrences, toCircleOccurrence } from './circles/circleOccurrences';
export {
  getCircleProgress,
  getCircleTransfers,
  listCircleProgress,
  type CircleProgress,
  type CircleTransfer,
} from './circles/circleProgress';
export { calculatePayout, countElapsedMonths, listCircleDueDates } from './circles/circleSchedule';
export { planSaveCircle, type CircleInput } from './circles/planSaveCircle';
export { getDebtProgress, listDebtProgress, type DebtProgress } from './debts/debtProgress';
export { planSaveDebt, planWriteOffDebt, suggestDebtWalletId, type DebtInput } from './debts/planDebts';
export {
  findNoticeBill,
  listNoticeBills,
  listOfferedBills,
  NOTICE_CATEGORY_ID,
  planAnswerNotice,
  type NoticeBill,
} from './dueNotices/noticeBills';
export { listNoticeOccurrences } from './dueNotices/noticeOccurrences';
export {
  calculateGoalFigures,
  canWithdrawFromGoal,
  getGoalProgress,
  getMaxWithdrawal,
  listGoalProgress,
  type GoalProgress,
} from './goals/goalProgress';
export { planSaveGoal, planSetGoalDone, type GoalInput } from './goals/planSaveGoal';
export { estimateMonthlyIncome, getInstallmentCommitment, type MonthCommitment } from './installments/commitment';
export {
  findInstallmentProgress,
  getInstallmentOccurrence,
  listInstallmentOccurrences,
  listInstallmentProgress,
  type InstallmentProgress,
} from './installments/installmentProgress';
export { getInstallmentDate, type Installment } from './installments/installmentSchedule';
export {
  canConvertToInstallments,
  getLastRecordedNumber,
  isPayoff,
  planDeleteInstallmentPlan,
  planPayOffInstallments,
  planSaveInstallmentPlan,
  proposeInstallmentPlan,
  releasePayment,
} from './installments/planInstallments';
export { getRefundablePrincipal, getSettlementIdPrefix, isRefundSettlement } from './installments/refundSettlements';
export { scaleTransaction } from './installments/scaleTransaction';
export { getPaymentTerms } from './installments/splitIntoPayments';
export { calculateYearlyRate } from './installments/yearlyRate';
export {
  getEntryDirection,
  getLoanDirection,
  isDebt,
  listMovements,
  sumMovements,
  type BalancePlan,
  type PlanMovement,
} from './movements/movements';
export { canLinkToPlan, planLinkTransaction, planUnlinkTransaction } from './movements/planLinks';
export {
  getInstantOnDate,
  planAddMovement,
  planDeleteEntry,
  planEditEntry,
  type MovementInput,
} from './movements/planMovements';
export { findPlan, planDeletePlan, type PlanCollection } from './movements/planRecords';
export { findRuleOverlap } from './recurring/findRuleOverlap';
export { getPaymentDate } from './recurring/getPaymentDate';
export { buildPassedPosting, planCatchUp, planRulePostings } from './recurring/planPostings';
export { planRetractions } from './recurring/planRetractions';
export {
  planLinkRuleOrigin,
  planSaveRule,
  planSetRuleAmount,
  planSetRuleStatus,
  planSetSkipped,
  planUnlinkPayment,
  toRuleInput,
} from './recurring/planRule';
export { canMakeRecurring, proposeRule, type RuleInput } from './recurring/proposeRule';
export { findRule, getRuleOccurrence, listRuleOccurrences, listRules } from './recurring/ruleOccurrences';
export {
  findChangedAmount,
  findNextOpenDate,
  getCurrentDueDate,
  getMonthlyRuleTotals,
  getYearlyAmount,
  listRulesByNextDate,
} from './recurring/ruleSummary';
export { isNameOfBill, isUnambiguousBillName, omitGenericBillWords } from './schedule/billNames';
export { listNextDueDates, resolveAnchorDay } from './schedule/dueDates';
export { canSettleOccurrence, getAmountDeviation, getPaidAmount, listLinkCandidates } from './schedule/linkCandidates';
export {
  getLinkKey,
  getOccurrenceId,
  getOccurrenceLink,
  MAX_TOLERANCE_DAY_COUNT,
  type Occurrence,
  type OccurrenceKey,
} from './schedule/occurrence';
export {
  findPayment,
  isBuiltFromOccurrence,
  isUnconfirmedPayment,
  listAllPayments,
  listLinkedTransactions,
  listPayments,
} from './schedule/payments';
export {
  buildOccurrenceTransaction,
  linkToOccurrence,
  planPayOccurrence,
  type PostingData,
} from './schedule/planPayments';
export { isRoundedAmount, MAX_PREPAYMENT_MS, settleShares, type LoanBalance } from './shares/settleShares';
export { listSharedTransactions } from './shares/sharedTransactions';
export { isMonthly } from './subscriptions/cadences';
export { findPayeeKind } from './subscriptions/classifySeries';
export {
  detectRepeatingCharges,
  detectRepeatingPayments,
  detectSubscriptions,
  type RepeatingPayment,
} from './subscriptions/detectRepeatingPayments';
export { getNameKey } from './subscriptions/payees';
export {
  getSuggestedPlanKind,
  listPaymentCounts,
  planTrackPayment,
  proposePlanTerm,
  proposeRepeatingRule,
  proposeRuleFromHistory,
  type PlanTerm,
} from './subscriptions/planTrackPayment';
export { listPriceChanges, planSetDismissed, sumSubscriptions } from './subscriptions/subscriptionSummary';
