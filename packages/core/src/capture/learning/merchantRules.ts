import { getTermKey } from '@safi/core/language';
import { memoizeByText } from '@safi/core/primitives';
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

/** A stored key may be that of one branch, from before its brand was known. The rule then also serves today's key. */
export const indexRules = memoizeByPartition((rules: readonly MerchantRule[]) => {
  const index = new Map(rules.map((rule) => [getRuleKey(rule.merchant), rule]));
  for (const rule of rules) index.set(rule.merchantKey, rule);
  index.delete('');
  return index;
});

const getBranchKey = memoizeByText(getTermKey);

export function getRuleKey(merchant: string | undefined): string {
  return merchant === undefined ? '' : getMerchantKey(merchant).slice(0, MAX_NAME_LENGTH);
}

export function findMerchantRule(data: RuleData, merchant: string | undefined): MerchantRule | undefined {
  if (merchant === undefined || data.merchantRules.length === 0) return undefined;
  const index = indexRules(data.merchantRules);
  return index.get(getBranchKey(merchant)) ?? index.get(getRuleKey(merchant));
}

function pickCorrection({ displayName, categoryId, walletId }: MerchantCorrection): MerchantCorrection {
  return { displayName, categoryId, walletId };
}

/** `merchant` is the name as the bank states it. Fields that `correction` leaves out keep their earlier correction. */
export function planMerchantRule(
  data: RuleData,
  merchant: string | undefined,
  correction: MerchantCorrection,
  captureId?: string,
): RecordChange[] {
  const merchantKey = getRuleKey(merchant);
  if (merchantKey === '' || Object.values(correction).every((value) => value === undefined)) return [];
  const rule = findMerchantRule(data, merchant);
  const record = {
    id: rule?.id ?? deriveId(merchantKey),
    merchantKey: rule?.merchantKey ?? merchantKey,
    merchant,
    captureId,
    previous: rule && (rule.captureId === captureId ? rule.previous : pickCorrection(rule)),
    displayName: correction.displayName ?? rule?.displayName,
    categoryId: correction.categoryId ?? rule?.categoryId,
    walletId: correction.walletId ?? rule?.walletId,
    isOwnName: correction.isOwnName ?? rule?.isOwnName,
  };
  return [{ collection: 'merchantRules', record }];
}

/** Reverses what the corrections of `captureIds` taught. */
export function planForgetMerchantRules({ merchantRules }: RuleData, captureIds: readonly string[]): RecordChange[] {
  const undoneIds = new Set<string | undefined>(captureIds);
  return merchantRules
    .filter(({ captureId }) => undoneIds.has(captureId))
    .map(({ previous, ...rule }) => ({
      collection: 'merchantRules',
      record: {
        ...rule,
        ...pickCorrection(previous ?? {}),
        captureId: undefined,
        previous: undefined,
        deleted: !previous,
      },
    }));
}
