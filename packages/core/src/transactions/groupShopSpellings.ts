import { isShopPayment } from '@safi/core/capture';
import { groupBy } from '@safi/core/primitives';
import type { Transaction } from '@safi/core/records';
import { getShopIndexKey, hasDifferentTradeWords, isSameShop } from '@safi/core/reference';

interface Payee {
  latest: Transaction;
}

type Spellings<Entry> = [main: Entry, ...others: Entry[]];

function isSamePayee(first: Payee, second: Payee): boolean {
  const { merchant: name = '' } = first.latest;
  const { merchant: otherName = '' } = second.latest;
  return isSameShop(name, otherName) && !hasDifferentTradeWords(name, otherName);
}

function groupCandidates<Entry extends Payee>(candidates: readonly Entry[]): Spellings<Entry>[] {
  const groups: Spellings<Entry>[] = [];
  for (const candidate of candidates) {
    const group = groups.find(([main]) => isSamePayee(main, candidate));
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

/** Groups each of `payees` with the first earlier one of the same shop. A transfer's payee stays alone. */
export function groupShopSpellings<Entry extends Payee>(payees: readonly Entry[]): Spellings<Entry>[] {
  const candidatesByKey = groupBy(payees, ({ latest }) =>
    isShopPayment(latest) ? getShopIndexKey(latest.merchant) : latest.id,
  );
  return [...candidatesByKey.values()].flatMap(groupCandidates);
}
