export { planExclusion } from './household/exclusions';
export { listSharedSources, planTransactionSharing } from './household/sharedSources';
export { getChoiceIndex, hasSharingChoice, planSharingStep, planStopSharing } from './household/sharingChoices';
export { planWalletSharing, type WalletSharing } from './household/walletSharing';
export { buildDraftAccount, isMidPeriod, planOnboarding, PRIOR_SPENDING_ID, type TypedStart } from './planOnboarding';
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
export { findMemberName, getSpendingByMember, type LedgerSpending, type MemberSpending } from './sharedLedgers/members';
