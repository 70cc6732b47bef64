import type { CollectionName } from '../collections';

export const VERSION_1_SYNC_FIELDS = 'id createdBy updatedAt deviceId deleted ledgerId';

/** The field paths that version 1 knows, separated by white space. It strips every other field. Never edit this. */
export const VERSION_1_FIELDS: Partial<Record<CollectionName, string>> = {
  users: `email displayName language country createdAt autoPost biometricLock isBriefEnabled briefTime pinnedTools`,
  ledgers: `ownerId memberIds memberNames memberNames.userId memberNames.displayName isShared name currency timeZone
    monthStartDay`,
  captures: `channel rawText sender receivedAt deviceSource importId parsed parsed.direction parsed.type
    parsed.amountMinor parsed.currency parsed.billed parsed.billed.amountMinor parsed.billed.currency parsed.fee
    parsed.fee.amountMinor parsed.fee.currency parsed.last4 parsed.counterpartLast4 parsed.merchant parsed.balance
    parsed.balance.amountMinor parsed.balance.currency parsed.availableLimit parsed.availableLimit.amountMinor
    parsed.availableLimit.currency parsed.reference parsed.occurredAt parsed.institutionId parsed.categoryId
    parsed.isRefund parsed.isCardRepayment parsed.isCashDeposit parsed.isBareDebit parsed.isCreditCard parsed.spans
    parsed.spans.field parsed.spans.start parsed.spans.end confidence state duplicateOfId walletId transactionId
    previousMovement previousMovement.walletId previousMovement.type previousMovement.direction
    previousMovement.amountMinor previousMovement.currency previousMovement.occurredAt previousMovement.localDate
    previousMovement.billedCurrency previousMovement.billedMinor previousMovement.feeMinor previousMovement.fxRate
    previousMovement.fxCurrency previousMovement.counterpartWalletId previousMovement.counterpartAmountMinor
    previousMovement.isOwnTransfer previousMovement.isRefund previousMovement.refundOfId previousMovement.merchant
    isAutoPostBlocked isMatchRejected countsTowardQuota quotaMonth`,
  merchantRules: `merchantKey merchant displayName categoryId walletId isOwnName`,
  senderFormats: `sender amountPrefix amountIndex merchantPrefix merchantIndex merchantSuffix wordingHash currency
    type direction`,
  normalMerchants: `merchantKey name`,
  activeDays: ``,
  wallets: `name type currency openingBalanceMinor openingBalanceAt senderPatterns last4 archived country
    institutionId units unitHistory unitHistory.units unitHistory.endedAt karat`,
  transactions: `walletId type direction amountMinor currency categoryId occurredAt localDate source billedCurrency
    billedMinor feeMinor fxRate fxCurrency counterpartWalletId counterpartAmountMinor isOwnTransfer merchant note
    reference isRefund refundOfId isExcludedFromBudget isDoubleChargeDismissed splits splits.categoryId
    splits.amountMinor captureId matchedCaptureIds link link.kind link.id link.dueDate link.isWithdrawal
    isMatchRejected ruleEditedAt installmentPlanId tripId receiptPath receiptSourceId warrantyUntil`,
  categories: `name nameAr icon tint kind archived`,
  budgets: `categoryId monthlyLimitMinor currency startDate`,
  rates: `asset currency price date source`,
  recurringRules: `name template template.kind template.amountMinor template.currency template.categoryId
    template.walletId template.counterpartWalletId template.merchant template.isExcludedFromBudget frequency
    interval startDate anchorDay nextDate skippedDates status editedAt`,
  subscriptionDismissals: `dismissedAt`,
  installmentPlans: `name purchaseId principalMinor currency categoryId feeMinor walletId paymentCount
    priorPaymentCount startDate anchorDay`,
  trips: `name startDate endDate currency`,
  goals: `name currency createdAt targetMinor dueDate icon tint`,
  debts: `name currency createdAt direction dueDate note`,
  planEntries: `planId amountMinor occurredAt note isWriteOff`,
  circles: `name currency createdAt memberCount contributionMinor startDate payoutMonth skipsOwnContribution
    priorPaymentCount hasPriorPayout walletId organizerName memberNames`,
  zakatWorksheets: `amountOverrides amountOverrides.name amountOverrides.amountMinor amountOverrides.currency
    metalOverrides metalOverrides.metal metalOverrides.karat metalOverrides.grams reminderStartDate`,
  incomeSplits: `percents percents.needs percents.wants percents.savings needsCategoryIds monthlyIncome
    monthlyIncome.amountMinor monthlyIncome.currency returnPercent inflationPercent`,
};
