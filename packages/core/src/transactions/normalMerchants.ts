import { deriveId, type AccountData, type RecordChange } from '@safi/core/records';
import { getMerchantKey } from '@safi/core/reference';

type NormalMerchantData = Pick<AccountData, 'normalMerchants'>;

function findNormalMerchant(data: NormalMerchantData, name: string): { id: string } | undefined {
  return data.normalMerchants.find((merchant) => getMerchantKey(merchant.name) === getMerchantKey(name));
}

export function isNormalMerchant(data: NormalMerchantData, name = ''): boolean {
  return findNormalMerchant(data, name) !== undefined;
}

/** Applies to every spelling of `name`. A name without a merchant key is never flagged, so it gives no change. */
export function planSetMerchantNormal(data: NormalMerchantData, name: string, isNormal: boolean): RecordChange[] {
  const merchantKey = getMerchantKey(name);
  if (merchantKey === '') return [];
  // An earlier version may have stored the merchant under the key of one branch.
  const id = findNormalMerchant(data, name)?.id ?? deriveId(merchantKey);
  return [{ collection: 'normalMerchants', record: { id, merchantKey, name, deleted: !isNormal } }];
}
