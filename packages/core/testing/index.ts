export { getPropertyParameters } from './propertyParameters';
export { importTestExport } from './testAppExport';
export { buildPounds, buildTestTexts, type TestText } from './testBankTexts';
export {
  buildTestAlert,
  createTestInbox,
  getTestTotals,
  replayTestAlerts,
  TEST_WALLETS,
  type TestInbox,
} from './testInbox';
export {
  buildCharge,
  DUE_AT,
  DUE_DATE,
  getLatestCaptureId,
  GYM_RULE,
  LINK,
  postDueOccurrences,
  saveText,
} from './testOccurrence';
export { buildTestPdf, layOutTestRows } from './testPdf';
export { createTestNetwork, createTwoPhones, type TestPhone, type TestPlanner } from './testPhones';
export {
  buildMonthlyCharges,
  buildTestBill,
  buildTestBudget,
  buildTestCircle,
  buildTestData,
  buildTestDebt,
  buildTestGoal,
  buildTestInstallmentPlan,
  buildTestPlanEntry,
  buildTestRate,
  buildTestRule,
  buildTestTransaction,
  buildTestWallet,
  createTestAccount,
  TEST_LEDGER_ID,
  TEST_NOW,
  TEST_PRO_ENTITLEMENT,
  TEST_TIME_ZONE,
  TEST_USER_ID,
  type TestRecords,
} from './testRecords';
export { buildTestRows, importTestRows } from './testRows';
export {
  createRuleAccount,
  getNoon,
  getRule,
  listDates,
  listTransactions,
  runCatchUp,
  SAVINGS_TRANSFER,
} from './testRuleAccount';
export { listTestRows, parseTestStatement } from './testStatement';
