import { deriveId, type AccountData, type RecordChange } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

export function isNormalMerchant(data: Pick<AccountData, 'normalMerchants'>, name = ''): boolean {
  return data.normalMerchants.some(({ merchantKey }) => merchantKey === getMerchantKey(name));
}

/** Applies to every spelling of `name`. A name without a merchant key is never flagged, so it gives no change. */
export function planSetMerchantNormal(name: string, isNormal: boolean): RecordChange[] {
  const merchantKey = getMerchantKey(name);
  if (merchantKey === '') return [];
  return [
    { collection: 'normalMerchants', record: { id: deriveId(merchantKey), merchantKey, name, deleted: !isNormal } },
  ];
}
