export { createAccountData, isPartitionedCollection, type AccountData, type CollectionData } from './accountData';
export {
  COLLECTION_NAMES,
  COLLECTIONS,
  isMemberCollection,
  type CollectionDefinition,
  type CollectionName,
  type RecordOf,
  type StoredRecord,
} from './collections';
export { deriveId, isDerivedId } from './deriveId';
export { hasFieldEdits, mergeFieldEdits } from './fieldEdits';
export { countLocalOnlyCaptures, isLocalOnlyRecord } from './localOnlyRecord';
export {
  createMonthPartition,
  createMonthPartitions,
  findDeletedInPartitions,
  findInPartitions,
  getPartitionMonth,
  listMissingRecords,
  memoizeByPartition,
  type MonthPartition,
  type MonthPartitions,
} from './monthPartition';
export { planUndoChanges } from './planUndoChanges';
export { completeChange, previewChanges } from './previewChanges';
export {
  applyChange,
  GENERATED_UPDATED_AT,
  isFutureRecord,
  isGeneratedRecord,
  isNewerRecord,
  MAX_CLOCK_SKEW_MS,
  type ChangeAuthor,
  type Draft,
  type RecordChange,
} from './recordChange';
export {
  getAccountTombstonePath,
  getCollectionPath,
  getPersonalLedgerId,
  getRecordPath,
  type RecordAddress,
  type RecordFinder,
} from './recordPath';
export type { Budget } from './schemas/budget';
export {
  captureSchema,
  MAX_ALERT_LENGTH,
  MAX_OTHER_IMPORT_COUNT,
  movementSchema,
  type Capture,
  type Movement,
} from './schemas/capture';
export { categorySchema, tintSchema, type Category, type Tint } from './schemas/category';
export {
  billingPeriodSchema,
  renewalStatusSchema,
  storeNameSchema,
  type BillingPeriod,
  type Entitlement,
  type RenewalStatus,
  type StoreName,
} from './schemas/entitlement';
export {
  countrySchema,
  currencySchema,
  idSchema,
  instantSchema,
  last4Schema,
  localDateSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  nameSchema,
  noteSchema,
  positiveMinorSchema,
  SERVER_DEVICE_ID,
  syncedRecordSchema,
  type SyncedRecord,
} from './schemas/fields';
export { incomeSplitSchema, type IncomeSplit } from './schemas/incomeSplit';
export { MAX_PAYMENT_COUNT, MIN_PAYMENT_COUNT, type InstallmentPlan } from './schemas/installmentPlan';
export { intakeStatusSchema, type IntakeStatus } from './schemas/intakeStatus';
export type { MatchAnswer, MerchantRule, SenderFormat } from './schemas/learning';
export {
  ledgerSchema,
  MAX_MEMBER_COUNT,
  MAX_MEMBER_NAME_COUNT,
  MAX_MONTH_START_DAY,
  MAX_PAY_SCHEDULE_COUNT,
  MAX_PREVIOUS_CURRENCY_COUNT,
  type Ledger,
} from './schemas/ledger';
export type { ObservationRecord } from './schemas/observation';
export {
  alertNoticeSchema,
  parsedAlertSchema,
  type AlertField,
  type AlertNotice,
  type ParsedAlert,
} from './schemas/parsedAlert';
export { payScheduleSchema, type DatedSchedule } from './schemas/paySchedule';
export {
  debtSchema,
  MAX_CIRCLE_MEMBER_COUNT,
  MIN_CIRCLE_MEMBER_COUNT,
  type Circle,
  type Debt,
  type Goal,
  type PlanEntry,
  type PlanRecord,
} from './schemas/plans';
export {
  languageSchema,
  MAX_PINNED_TOOL_COUNT,
  profileSchema,
  type ActiveDay,
  type Language,
  type Profile,
} from './schemas/profile';
export {
  frequencySchema,
  MAX_RULE_INTERVAL,
  MAX_SKIPPED_DATE_COUNT,
  recurringRuleSchema,
  type Frequency,
  type RecurringRule,
  type RuleTemplate,
} from './schemas/recurring';
export type { SenderDecision } from './schemas/senderDecision';
export type { Exclusion, SharingChoice } from './schemas/sharing';
export {
  directionSchema,
  MAX_SHARE_COUNT,
  MAX_SPLIT_COUNT,
  transactionSchema,
  type Direction,
  type Share,
  type Transaction,
  type TransactionLink,
} from './schemas/transaction';
export { tripSchema, type Trip } from './schemas/trip';
export {
  MAX_CREDIT_LIMIT_COUNT,
  MAX_UNIT_HISTORY_LENGTH,
  MAX_WALLET_IDENTIFIER_COUNT,
  mergeIdentifierLists,
  rateSchema,
  walletSchema,
  type Rate,
  type Wallet,
} from './schemas/wallet';
export type { MetalWeight, ZakatLineName, ZakatWorksheet } from './schemas/zakatWorksheet';
export { isSyncedRecord, migrateRecord, parseRecord } from './versioning/migrateRecord';
export { hasSameContent, overlayRecord } from './versioning/overlayRecord';
export { FIRST_SCHEMA_VERSION, getSchemaVersion, SCHEMA_VERSION } from './versioning/schemaVersion';
export { getOriginDeviceId } from './walletOrigin';
