export { listExcludedTransactions, planExclusion } from './household/exclusions';
export { planKeepPrivate } from './household/planKeepPrivate';
export {
  canShareTransaction,
  hasSharedMerchantHistory,
  isCapturePrivate,
  isTransactionShared,
  listSharedSources,
  planCapturePrivacy,
  planTransactionSharing,
} from './household/sharedSources';
export {
  EARLIEST_SHARING_INSTANT,
  findSharingChoice,
  getChoiceIndex,
  hasSharingChoice,
  includeMovedChoices,
  listMerchantChoices,
  planSharingStep,
  planStopSharing,
} from './household/sharingChoices';
export {
  getWalletSharing,
  isWalletShared,
  listShareableWallets,
  planWalletSharing,
  planWithdrawWallet,
  type WalletSharing,
} from './household/walletSharing';
export { buildDraftAccount, isMidPeriod, planOnboarding, type TypedStart } from './planOnboarding';
export { planPriorSpending, PRIOR_SPENDING_ID } from './priorSpending';
export { assignTrip } from './pro/assignTrip';
export { getPlanStatus, hasPro, type PlanStatus } from './pro/planStatus';
export { listProBenefits, type ProBenefit, type ProFeature } from './pro/proFeatures';
export {
  applyDeferredProFields,
  deferProFields,
  findReceiptPath,
  listAddedProFields,
  setReceiptPath,
} from './pro/proFields';
export { calculateYearlySaving } from './pro/yearlySaving';
export {
  createInviteUrl,
  deriveInviteCode,
  formatInviteCode,
  INVITE_CODE_PATTERN,
  INVITE_LIFETIME_DAY_COUNT,
  parseInviteCode,
} from './sharedLedgers/inviteCode';
export {
  findMemberName,
  getSpendingByMember,
  listOtherMembers,
  listRecentEntries,
  type LedgerSpending,
  type MemberSpending,
} from './sharedLedgers/members';
