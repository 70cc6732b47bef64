import {
  deriveId,
  MAX_NAME_LENGTH,
  memoizeByPartition,
  type AccountData,
  type MerchantRule,
  type RecordChange,
} from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

/** Holds only the fields that the user changed. */
export type MerchantCorrection = Pick<MerchantRule, 'displayName' | 'categoryId' | 'walletId' | 'isOwnName'>;

type RuleData = Pick<AccountData, 'merchantRules'>;

const indexRules = memoizeByPartition(
  (rules: readonly MerchantRule[]) => new Map(rules.map((rule) => [rule.merchantKey, rule])),
);

export function getRuleKey(merchant: string | undefined): string {
  return merchant === undefined ? '' : getMerchantKey(merchant).slice(0, MAX_NAME_LENGTH);
}

export function findMerchantRule(data: RuleData, merchant: string | undefined): MerchantRule | undefined {
  return data.merchantRules.length === 0 ? undefined : indexRules(data.merchantRules).get(getRuleKey(merchant));
}

/** `merchant` is the name as the bank states it. Fields that `correction` leaves out keep their earlier correction. */
export function planMerchantRule(
  data: RuleData,
  merchant: string | undefined,
  correction: MerchantCorrection,
): RecordChange[] {
  const merchantKey = getRuleKey(merchant);
  if (merchantKey === '' || Object.values(correction).every((value) => value === undefined)) return [];
  const rule = findMerchantRule(data, merchant);
  const record = {
    id: deriveId(merchantKey),
    merchantKey,
    merchant,
    displayName: correction.displayName ?? rule?.displayName,
    categoryId: correction.categoryId ?? rule?.categoryId,
    walletId: correction.walletId ?? rule?.walletId,
    isOwnName: correction.isOwnName ?? rule?.isOwnName,
  };
  return [{ collection: 'merchantRules', record }];
}
