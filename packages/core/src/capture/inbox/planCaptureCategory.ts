import { findInPartitions, type AccountData, type RecordChange } from '@safi/core/records';

import { planMerchantRule } from '../learning/merchantRules';

/** Changes a waiting capture's category and leaves it waiting. With a merchant, its other texts follow. */
export function planCaptureCategory(data: AccountData, captureId: string, categoryId: string): RecordChange[] {
  const capture = findInPartitions(data.captures, captureId);
  if (!capture?.parsed) return [];
  const ruleChanges = planMerchantRule(data, capture.parsed.merchant, { categoryId });
  if (ruleChanges.length > 0) return ruleChanges;
  return [{ collection: 'captures', record: { ...capture, parsed: { ...capture.parsed, categoryId } } }];
}
