import type { Draft, RecordChange, Transaction } from '@safi/core/records';

import type { Batch } from '../batch/batch';
import { canBeOwnTransferSide, getStatedName } from '../matching/transferSides';
import { isFullName } from '../names/compareNames';
import { getRuleKey, planMerchantRule } from './merchantRules';

/**
 * Stores the names on a pair that the user confirmed as spellings of the user's own name. A pair with one named side
 * stores none unless it names an own account, since that person may have forwarded the money.
 */
export function planLearnOwnNames(batch: Batch, first: Draft<Transaction>, second: Draft<Transaction>): RecordChange[] {
  if ([first, second].some((side) => side.merchant === undefined && side.counterpartWalletId === undefined)) return [];
  const names = [first, second]
    .filter((side) => !canBeOwnTransferSide(batch, side, side === first ? second : first))
    .map((side) => getStatedName(batch, side))
    .filter(isFullName);
  const namesByRuleKey = new Map(names.map((name) => [getRuleKey(name), name]));
  return [...namesByRuleKey.values()].flatMap((name) => planMerchantRule(batch.data, name, { isOwnName: true }));
}
