export { aiReadingSchema, type AiReading } from './aiParsing/aiReading';
export { planAiReading } from './aiParsing/planAiReading';
export type { Alert, AlertContext, AlertResult } from './alerts/alert';
export { buildApplePayAlert } from './alerts/applePay';
export { explainAlert, listAlertRuleIds } from './alerts/explainAlert';
export { resolveMoney } from './alerts/fields/resolveMoney';
export { findCandidateAmounts } from './alerts/findCandidateAmounts';
export { parseAlert, PARSER_VERSION } from './alerts/parseAlert';
export { bankPatternSchema, type BankPattern } from './alerts/patterns/bankPattern';
export type { AlertToken } from './alerts/tokens/token';
export { tokenizeAlert } from './alerts/tokens/tokenizeAlert';
export { buildBannerRule, type BannerRule } from './alerts/vocabulary/bannerRule';
export { listFinancialKeywords } from './alerts/vocabulary/keywords';
export { findAnswer, planAnswer, type AnswerKey } from './answers/matchAnswers';
export { getEntryChange, getEntryLabel, SPLIT_SEPARATOR, type AppExport } from './appExports/appExport';
export { APP_LAYOUTS } from './appExports/layouts';
export { listAppImports } from './appExports/listAppImports';
export { DEFAULT_EXPORT_CHOICES, NEW_RECORD, type ExportChoices } from './appExports/planning/choices';
export type { AccountMapping } from './appExports/planning/mapAccounts';
export { getCategoryKind, type CategoryMapping } from './appExports/planning/mapCategories';
export { planAppExport } from './appExports/planning/planAppExport';
export { previewAppExport, type AppExportPreview, type ExportMovement } from './appExports/planning/previewAppExport';
export { planUndoAppExport } from './appExports/planUndoAppExport';
export { findExportTable, isAppExportFile, readAppExport } from './appExports/readAppExport';
export { createBatch } from './batch/batch';
export { isAutomaticArrival, isMatchedCapture, isWaitingCapture } from './captureFields';
export { AUTO_POST_CONFIDENCE } from './confidence';
export { planCaptureLinks, type LinkScope } from './conflicts/planCaptureLinks';
export { planConcurrentMatches } from './conflicts/planConcurrentMatches';
export { planEntryJoins } from './conflicts/planEntryJoins';
export { planCardKind } from './creditCards/correctCreditCards';
export { createInboxIndex, type Inbox, type QuestionGroup } from './inbox/createInboxIndex';
export { getInboxQuestion, type InboxQuestion } from './inbox/inboxQuestion';
export { planCaptureCategory } from './inbox/planCaptureCategory';
export { buildAlertContext, createCapture, deriveCaptureId, derivePreviousRunId } from './intake/createCapture';
export { planAutoPost, planIngestAlerts, type AlertOutcome, type IngestOptions } from './intake/planIngestAlerts';
export { MAX_PASTE_LENGTH, splitPastedText } from './intake/splitPastedText';
export {
  findCategoryRule,
  getPaymentRuleKey,
  isShopPayment,
  planCategoryRule,
  type PaymentParty,
} from './learning/categoryRules';
export { findMerchantRule, type MerchantCorrection } from './learning/merchantRules';
export { planApplyToEarlier } from './learning/planApplyToEarlier';
export {
  findLearnedSubject,
  findSourceCapture,
  getMerchantCorrection,
  listRuleOffers,
  planAcceptRuleOffers,
  planLearnCorrection,
  type RuleOffer,
} from './learning/planLearnCorrection';
export { planTeachFormat } from './learning/planTeachFormat';
export { previewFormat, type FormatSample } from './learning/senderFormats';
export { buildLinkedRefund } from './linking/buildLinkedRefund';
export { planJoinTransactions, planSeparateEntry } from './linking/planJoinTransactions';
export { planLinkDebt } from './linking/planLinkDebt';
export { findCapturedDuplicate } from './matching/findCapturedDuplicate';
export {
  compareVerdicts,
  createsTransaction,
  hasCertainCategory,
  hasEqualAmount,
  hasKnownCategory,
  isFromStatement,
  type CaptureMatch,
  type ScheduledMatch,
} from './matching/match';
export { comparePersons } from './names/comparePersons';
export { mergeIdentifiers, needsCardKind } from './newWallets/buildWallet';
export { planAddWalletForCapture, planLinkWalletToCapture } from './newWallets/planCaptureWallet';
export { getPayeeKey } from './occurrences/comparePayees';
export { listOccurrenceCandidates, type OccurrenceCandidate } from './occurrences/findScheduledOccurrence';
export { findOccurrenceAnswerKey } from './occurrences/occurrenceEvidence';
export { planMergeOccurrences } from './occurrences/planMergeOccurrences';
export {
  planAnswerOccurrence,
  planRejectPayment,
  suggestOccurrence,
  type OccurrenceAnswer,
} from './occurrences/planPaymentAnswers';
export { matchEntries, planTypedEntries, type EntryAnswers, type EntryQuestion } from './occurrences/planTypedEntries';
export { findShareQuestion, planAnswerShare, planLinkShareRepayments } from './occurrences/postedShareRepayments';
export type { CaptureEdits } from './posting/captureEdits';
export { CaptureError } from './posting/captureError';
export { PENDING_FIELDS } from './posting/detachCapture';
export { isStatedByBank } from './posting/joinTransactions';
export { planBilledRate } from './posting/stageBilledAmount';
export { previewWaitingTexts } from './preview/previewWaitingTexts';
export { FREE_CAPTURE_LIMIT, getQuotaUsage, type QuotaUsage } from './quota';
export {
  createCaptureLookup,
  findLatestAlert,
  listArrivedCaptures,
  listRecentCaptures,
  type HandledState,
} from './review/captureHistory';
export { planAcceptAll, planAcceptCapture, planAcceptCaptures } from './review/planAcceptCapture';
export {
  listPairSuggestions,
  planAcceptPair,
  planDismissPair,
  planMarkOwnTransfer,
  planSeparateCapture,
  planUnlinkRefund,
  type PairSuggestion,
} from './review/planMatchCorrections';
export { listPostedCaptureIds, planDiscardCaptures, planUndoCaptures } from './review/planUndoCaptures';
export {
  getStatedTransaction,
  listTransactionCaptures,
  reviewCapture,
  type CaptureReview,
} from './review/reviewCapture';
export { getWaitingSummary, listWaitingCaptures } from './review/waitingCaptures';
export { findArchivedWallet } from './routing/findArchivedWallet';
export { chooseCategoryId } from './routing/routeCapture';
export { hasSenderPattern, isSameLast4, listInstitutionIds } from './routing/walletIdentity';
export { ALERTS_PER_COMMIT, listIngestSteps, type CommitStep } from './setup/ingestSteps';
export { hasUnassignedHistory, isHistoryPaste, isHistoryStatement, listPastCaptures } from './setup/pastCaptures';
export { proposeAccounts, type AccountProposal } from './setup/proposeAccounts';
export { selectBankTexts, type SelectedTexts } from './setup/selectBankTexts';
export {
  AmbiguityError,
  assertStatementSize,
  MAX_IMPORTED_ACCOUNT_COUNT,
  MAX_STATEMENT_MEGABYTES,
  MAX_STATEMENT_ROW_COUNT,
  StatementError,
  type Question,
  type QuestionOption,
  type RefusalReason,
} from './statementFiles/errors';
export { listImports, type PastImport } from './statementFiles/listImports';
export { parseTable } from './statementFiles/parseTable';
export {
  planPreviewedImport,
  previewImport,
  type ImportPreview,
  type PreviewRow,
} from './statementFiles/previewImport';
export { readStatementFile } from './statementFiles/reading/readStatementFile';
export {
  assignColumnRole,
  COLUMN_ROLES,
  DATE_ORDERS,
  ENCODINGS,
  hasRequiredRoles,
  statementSettingsSchema,
  type ColumnRole,
  type StatementSettings,
} from './statementFiles/settings';
export {
  isUnreadableRow,
  type PrintedBill,
  type Sheet,
  type SkippedRow,
  type Statement,
  type Table,
} from './statementFiles/statement';
export { findTable, getLayoutKey } from './statementFiles/table/findTable';
export type { ImportRow } from './statementRows/parseStatementRow';
export { planImportRows, type ImportPlan } from './statementRows/planImportRows';
export { planRepeatedEntries } from './statementRows/planRepeatedEntries';
export { planRepeatedRows, type RestoreSides } from './statementRows/planRepeatedRows';
export { planUndoImport } from './statementRows/planUndoImport';
export { isIgnoredCapture, isSenderInQuestion } from './trust/isTrustedCapture';
export { countUploadedSenders, listUnlistedSenders, type UnlistedSender } from './trust/listUnlistedSenders';
export { planConfirmSender, planEraseCapture, planMuteSender, planUnmuteSender } from './trust/planSenderAnswers';
export {
  deriveSenderDecisionId,
  findSenderDecision,
  listConfirmedSenders,
  planSenderDecision,
} from './trust/senderDecisions';
